import { EXERCISES, FAMILIES, findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { singular } from '@/catalog/nameTokens';
import { passesEquipment } from '@/training/equipment';
import type { ChatMessage } from '@/training/records';
import { rowsOf } from '../editing/draft';
import { rowsNamed } from '../editing/targets';
import { closeMatches, tokensOf } from '../language/mentions';
import type { Mark } from '../language/roles';
import { type MarkOf, marksOf, type Sentence } from '../language/sentence';
import { bestFirst, lazy, unique } from '../lists';
import { memoryOf, recentCards } from '../memory';
import { isBeside } from '../reading/readSections';
import type { Trainee } from '../types';
import { A_PAIR_OF_WORDS, searchOver } from './retrieval';

/** Words that may stand before an exercise's name without being part of it. */
const PLAIN_DESCRIPTIONS =
  /^(proper|properly|good|perfect|correct|correctly|regular|normal|basic|standard|strict|single|one|first|better|full|real|decent|simple|classic|conventional|traditional|plain|clean|safe|safely|solid|deep|deeper|weighted|paused?|slow|tempo|more|my|your|the|these|those|that|this|doing|do|right|best|ideal|ordinary|typical|usual)$/;

/** "Push-ups on your knees" names the knee push-up. */
const VARIANT_WORDS = new Set(['knee', 'wall', 'chair', 'floor', 'towel', 'incline', 'one']);

/** The exercise that the latest reply was about, which "it" then means. */
export function lastDiscussed(chat: readonly ChatMessage[]): Exercise | undefined {
  const reply = chat.findLast(message => message.role === 'coach');
  const id = memoryOf(reply)?.subjectId ?? reply?.exerciseIds?.[0];
  return id === undefined ? undefined : findExercise(id);
}

/** "Cable row" and "leg curl machine" name a version that the library lacks. */
export function machineNameOf(mark: MarkOf<'exercise'>, sentence: Sentence): string | undefined {
  const machine = marksOf(sentence, 'gym').find(other => other.machine && isBeside(other, mark));
  return (
    machine &&
    sentence.words.slice(Math.min(machine.start, mark.start), Math.max(machine.end, mark.end)).join(' ')
  );
}

/** "Flying zebra curl" holds a known word, but is not a curl that the library has. */
export function unknownNameOf(mark: MarkOf<'exercise'>, sentence: Sentence): string | undefined {
  const lead =
    /\b(?:(?:whats|teach me|show me|explain|tell me about|(?:tips|form|technique|cues) (?:for|on)) (?:an?|the)|how (?:do (?:i|you)|to) (?:do|perform)) ((?:[a-z]+ ?){1,4})$/.exec(
      mark.before,
    )?.[1];
  const strange =
    lead?.split(' ').filter(word => !PLAIN_DESCRIPTIONS.test(word) && !/^(an?)$/.test(word)) ?? [];
  const isSentence = strange.some(word =>
    /^(of|for|to|in|on|with|between|and|when|while|i|way|form|grip|stance|point|difference|bar|technique)$/.test(
      word,
    ),
  );
  const named = sentence.words.slice(mark.start, mark.end).join(' ');
  return (
    machineNameOf(mark, sentence) ??
    (strange.length > 0 && !isSentence ? `${strange.join(' ')} ${named}` : undefined)
  );
}

function meantBy(mark: MarkOf<'exercise'>, sentence: Sentence, { chat, settings }: Trainee): Exercise {
  const rows = rowsOf(recentCards(chat).at(0)?.planDraft.items ?? []);
  const close = closeMatches(mark.mention);
  const onCard = rowsNamed(mark.mention, rows)
    .map(index => rows[index].exercise)
    .find(exercise => close.includes(exercise));
  const gear = marksOf(sentence, 'gear')
    .filter(gearMark => gearMark.role === 'wanted' || /never/.test(gearMark.before))
    .flatMap(({ gear: kinds }) => kinds);
  const withGear = close.find(exercise => gear.some(kind => kind === exercise.implement));
  const isLoose = !mark.mention.name.includes(' ');
  const atHand =
    isLoose && !/\b(bar|heavy)\b/.test(sentence.text)
      ? close.find(exercise => passesEquipment(exercise, settings.equipment) && exercise.staple === 3)
      : undefined;
  const described =
    sentence.words
      .slice(mark.end)
      .join(' ')
      .match(/\b(?:on|against|from|with|off|using) (?:an? |the |my |your )?(\w+)/g)
      ?.map(phrase => singular(phrase.split(' ').at(-1) ?? '')) ?? [];
  const asDescribed = close.find(exercise =>
    tokensOf(exercise).some(token => VARIANT_WORDS.has(token) && described.includes(token)),
  );
  return asDescribed ?? withGear ?? onCard ?? atHand ?? close[0];
}

/** In "do I swing on curls" the first word for a move is only a verb. */
export function movesNamed(sentence: Sentence): MarkOf<'exercise'>[] {
  const marks = marksOf(sentence, 'exercise');
  const isVerb = (mark: Mark, index: number): boolean =>
    mark.end - mark.start === 1 &&
    /\b(i|to|hips?|knees?|body|elbows?|wrists?)$/.test(mark.before) &&
    /\b(on|in|during|when|doing)\b/.test(marks[index + 1]?.before ?? '');
  return marks.filter((mark, index) => !isVerb(mark, index));
}

/** "Dumbbells or barbell for bench?" */
function versionsCompared({ mention }: MarkOf<'exercise'>, sentence: Sentence): Exercise[] {
  const gear = /\b(or|vs)\b/.test(sentence.text) ? marksOf(sentence, 'gear').flatMap(mark => mark.gear) : [];
  return gear.flatMap(kind => closeMatches(mention).find(exercise => exercise.implement === kind) ?? []);
}

/** The exercises that a question names or points at on the latest card. */
export function subjectsOf(sentence: Sentence, trainee: Trainee): Exercise[] {
  const items = recentCards(trainee.chat).at(0)?.planDraft.items ?? [];
  // Their own move, else the fuller name, is the subject: "bench angle for incline press" is about the incline press.
  const marks = /\b(instead|vs|or|than)\b/.test(sentence.text)
    ? movesNamed(sentence)
    : bestFirst(
        movesNamed(sentence),
        mark => 2 * Number(/\bmy$/.test(mark.before)) + Number(mark.end - mark.start > 1),
      );
  const versions = marks.length === 1 ? versionsCompared(marks[0], sentence) : [];
  const named = versions.length === 2 ? versions : marks.map(mark => meantBy(mark, sentence, trainee));
  const pointed = marksOf(sentence, 'position').flatMap(mark =>
    mark.rows.flatMap(row => findExercise(items.at(row)?.exerciseId ?? '') ?? []),
  );
  return unique(named.length > 0 ? named : pointed);
}

const bestKnown = lazy(() => {
  const plainest = new Map(
    bestFirst(EXERCISES, exercise => -exercise.staple).map(exercise => [exercise.familyId, exercise]),
  );
  const big = FAMILIES.filter(family => family.faults.length >= 5);
  return searchOver(
    big.flatMap(family =>
      family.faults.map(fault => ({
        fault,
        exercise: EXERCISES.find(({ familyId }) => familyId === family.id) ?? plainest.get(family.id)!,
      })),
    ),
    ({ fault }) => [fault.sign, ...fault.words],
  );
});

/** The well-known exercise that a symptom belongs to, when none is named: "butt wink". */
export function subjectOfSymptom({ text }: Sentence): Exercise | undefined {
  const hits = bestKnown()(text).filter(hit => hit.shared >= A_PAIR_OF_WORDS);
  return bestFirst(hits, hit => hit.score * (hit.entry.exercise.pattern === 'squat' ? 1.3 : 1)).at(0)?.entry
    .exercise;
}
