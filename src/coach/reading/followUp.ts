import { findExercise } from '@/catalog/catalog';
import type { ChatMessage } from '@/training/records';
import { lastDiscussed } from '../answers/formSubject';
import { exerciseNameIn } from '../editing/changes';
import { itemsTakenOut, subjectInView } from '../editing/subject';
import { marksOf, outlineOf, parseSentence, type Sentence, wordsOfMark } from '../language/sentence';
import { latestProgramme, memoryOf } from '../memory';
import type { Trainee } from '../types';

const JUST_A_NAME =
  /^((oh|ok|and|also|same for|ditto|what about|how about|,) )+(the |my )?(EXERCISE|POSITION)( too| as well| please| [.?])*$|^(the )?(EXERCISE|POSITION) (too|as well)( \.)?$/;
const VERB_BY_CHANGE = new Map(Object.entries({ Removed: 'remove', Swapped: 'swap', Added: 'add' }));
/** How many messages back a run of "and squats?" may have begun. */
const LONGEST_RUN = 10;

const isJustAName = (sentence: Sentence): boolean => JUST_A_NAME.test(outlineOf(sentence));

function latestChanges(chat: readonly ChatMessage[]): string[] {
  const asked = chat.findLastIndex(message => message.role === 'user');
  const replies = chat.slice(asked + 1);
  const changes = replies.flatMap(reply => reply.card?.changes ?? []);
  // An edit that changed nothing leaves the one before it in mind.
  const isIdle =
    changes.length === 0 && asked > 0 && replies[0]?.planDraft?.name === chat[asked - 1].planDraft?.name;
  return isIdle && replies[0]?.planDraft ? (chat[asked - 1].card?.changes ?? []) : changes;
}

/** "And squats?" asks the last question again, and "the flyes too" does again what the last edit did. */
function withLastRepeated(message: string, { chat }: Trainee): string {
  const [change] = latestChanges(chat);
  const followsCard = chat.at(-1)?.planDraft !== undefined;
  if (followsCard && !change) return message;
  const sentence = parseSentence(message);
  if (!isJustAName(sentence) || (followsCard && /\babout\b/.test(sentence.text))) return message;
  const name = wordsOfMark(sentence, sentence.marks[0]);
  const verb = VERB_BY_CHANGE.get(change?.split(' ')[0]);
  if (verb) return `${verb} the ${name}`;
  const earlier = chat
    .slice(-LONGEST_RUN)
    .flatMap(({ role, text }) => (role === 'user' ? parseSentence(text) : []))
    .findLast(asked => !isJustAName(asked));
  const [move, other] = earlier ? marksOf(earlier, 'exercise') : [];
  return earlier && move && !other
    ? earlier.words.toSpliced(move.start, move.end - move.start, name).join(' ')
    : message;
}

/** The one move that the trainee's last message named. */
function lastNamed(chat: readonly ChatMessage[]): string | undefined {
  const [asked, reply] = chat.slice(-2);
  const isNewCard = reply?.planDraft && !memoryOf(reply)?.undoesTo;
  const [move, other] = reply && !isNewCard ? marksOf(parseSentence(asked.text), 'exercise') : [];
  return other ? undefined : move?.mention.name;
}

/** Each takes the words before the pronoun. "It" is as often the whole workout, so it counts in fewer places. */
const ROW_PRONOUNS = {
  plain:
    /\b(swap|replace|change|switch|remove|drop|ditch|skip|take|move|put|add|keep|on|like|do i do) (?:them|those|that one)\b(?! all\b)/i,
  alone:
    /\b(swap|replace|remove|ditch|skip|move|put|take|add) (?:it|that)\b(?=\W*$| (?:out|first|last|back in|(?:at|to) the (?:end|start|top|bottom))\b|(?<=add \w+) back)/i,
  discussed: /\b(swap|replace|change|switch) (?:it|that)\b(?= (?:for|with)\b)/i,
  added: /\b(make) (?:it|them|that)\b(?= \d+ ?(?:x|sets|reps|each))/i,
};

/** "Swap it" after advice on a move, or "put them first" after adding one, means that move. */
function withPronounNamed(message: string, { chat }: Trainee): string {
  const changes = latestChanges(chat);
  const discussed = lastDiscussed(chat);
  const pattern = [
    ROW_PRONOUNS.plain,
    ROW_PRONOUNS.alone,
    ...(discussed
      ? [ROW_PRONOUNS.discussed, ROW_PRONOUNS.added]
      : changes[0]?.startsWith('Added')
        ? [ROW_PRONOUNS.added]
        : []),
  ].find(pronoun => pronoun.test(message));
  if (!pattern) return message;
  const name =
    discussed?.name ??
    (changes.length === 1 ? exerciseNameIn(changes[0]) : changes.length === 0 ? lastNamed(chat) : undefined);
  if (!name) return message;
  const namesItsOwn = /EXERCISE|POSITION/.test(
    outlineOf(parseSentence(message.slice(0, message.search(pattern)))),
  );
  return namesItsOwn ? message : message.replace(pattern, `$1 the ${name}`);
}

const BRINGS_BACK =
  /\b(?:add|put|bring|want|get) ((?:\S+ ){1,6}?)back(?: in(?! my)| again)?\b(?! (?:to|squat|ext))|\bkeep (.+?)(?: though| after all| in)?\W*$/i;

/** "Add the lunges back" means the very row that went, and no back exercise. */
function withRowRestored(message: string, trainee: Trainee): string {
  const [words, broughtBack, kept] = BRINGS_BACK.exec(message) ?? [];
  if (!words) return message;
  const named = broughtBack ?? kept;
  const subject = subjectInView(trainee);
  const sentence = parseSentence(named);
  if (!subject || !/^(the |my )?EXERCISE$/.test(outlineOf(sentence))) return message;
  const { matches } = marksOf(sentence, 'exercise')[0].mention;
  const item = itemsTakenOut(subject, trainee).find(({ exerciseId }) =>
    matches.some(({ id }) => id === exerciseId),
  );
  if (kept && !item) return message;
  const name = findExercise(item?.exerciseId ?? '')?.name;
  const swapped = latestChanges(trainee.chat).find(change => change.startsWith(`Swapped ${name} for`));
  if (swapped) return message.replace(words, () => `swap ${exerciseNameIn(swapped)} for ${name}`);
  const dose =
    item &&
    `${item.sets}x${item.targetReps ?? `${item.targetSeconds} seconds`} with ${item.restSec} seconds rest`;
  return message.replace(words, () => (item ? `add ${name} ${dose}` : `add ${named}`));
}

const TAKES_OFFER =
  /^((ok|okay|yes|yeah|sure|please|lets|ill|use|do|take|try|go|with|the|that|it|[,.]) ?)*(POSITION)?( (please|then|[,.]))*$/;

/** "The second one", after stand-ins for a row were offered, swaps it in. */
function withOfferTaken(message: string, trainee: Trainee): string {
  const reply = trainee.chat.at(-1);
  const outgoing = findExercise(memoryOf(reply)?.subjectId ?? '');
  if (!outgoing) return message;
  const sentence = parseSentence(message);
  const [place] =
    marksOf(sentence, 'position').at(0)?.rows ??
    (/\b(yes|yeah|sure|do|use)\b/.test(sentence.text) ? [0] : []);
  const incoming = place === undefined ? undefined : findExercise(reply?.exerciseIds?.at(place) ?? '');
  const isOnCard = subjectInView(trainee)?.plan.items.some(item => item.exerciseId === outgoing.id);
  return incoming && isOnCard && TAKES_OFFER.test(outlineOf(sentence))
    ? `swap ${outgoing.name} for ${incoming.name}`
    : message;
}

const WANTS_ANOTHER =
  /^(no|nope|nah|not that( one)?|hmm)\W+(a different one|something else|another( one)?)\W*$|^i don.?t like (that|it)( one)?( either)?\W*$/i;
const ONLY_NUMBERS = /^(and )?(with )?SCHEME( \.)?$/;

/** These say more about the one row that the last edit touched. */
function withRowKept(message: string, { chat }: Trainee): string {
  const [change, other] = latestChanges(chat);
  const name = change && !other && !change.startsWith('Removed') && exerciseNameIn(change);
  if (!name) return message;
  if (WANTS_ANOTHER.test(message) && /^(Added|Swapped)/.test(change)) return `swap the ${name}`;
  const carriesOn = change.startsWith('Added') || /^and\b/i.test(message);
  return carriesOn && ONLY_NUMBERS.test(outlineOf(parseSentence(message)))
    ? `${name}: ${message.replace(/^and (with )?/i, '')}`
    : message;
}

function withPreferenceUndone(message: string): string {
  return /^\W*(actually\W+|no\W+)?(the )?(first|previous|old|other|last) (one|version|workout|plan) was better\W*$/i.test(
    message,
  )
    ? 'undo that'
    : message;
}

function withDayNamed(message: string, { chat }: Trainee): string {
  const changed = latestProgramme(chat).flatMap(({ card }, index) => (card?.changes.length ? index + 1 : []));
  return changed.length === 1
    ? message.replace(/\b(that|this|the same) day\b/i, `day ${changed[0]}`)
    : message;
}

/** A message that leans on the turn before it, as it would be said alone. */
export function spelledOut(message: string, trainee: Trainee): string {
  if (trainee.chat.length === 0) return message;
  return [
    withPreferenceUndone,
    withOfferTaken,
    withRowKept,
    withLastRepeated,
    withPronounNamed,
    withRowRestored,
    withDayNamed,
  ].reduce((text, spell) => spell(text, trainee), message);
}
