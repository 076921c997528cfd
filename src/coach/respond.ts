import { cardAnswer } from './answers/cardAnswer';
import { formAnswer } from './answers/formAnswer';
import { howTo } from './answers/formFacts';
import { lastDiscussed, unknownNameOf } from './answers/formSubject';
import { historyAnswer } from './answers/historyAnswer';
import { questionAnswer } from './answers/questionAnswer';
import { OFF_TOPIC } from './answers/smallTalk';
import { type Brief, type Focus, OPEN_BRIEF } from './brief';
import { adjust } from './editing/adjust';
import { reissued } from './editing/reissue';
import { limitsFor, type Subject } from './editing/subject';
import { undo } from './editing/undo';
import { marksOf, parseSentence } from './language/sentence';
import { without } from './lists';
import { kindOf } from './model/label';
import { focusOf } from './planning/areas';
import { limitChips } from './planning/describe';
import { newPlan } from './planning/newPlan';
import { newProgramme, readProgramme } from './planning/programme';
import { suggestFocus } from './planning/settle';
import type { Change, Intent } from './reading/intent';
import { reread } from './reading/reread';
import { likeliest } from './reader/gist';
import { readBrief } from './reading/readBrief';
import { readLimits } from './reading/readLimits';
import type { Answer, Turn } from './turn';
import { listed, nameList, paragraph, paragraphs } from './words';

const MAY_BE_A_REQUEST = 0.3;

/** After a question about an area, "give me a workout for that" or "the second one" means that area. */
function focusReferredTo({ sentence, situation: { chat } }: Turn): Focus | undefined {
  const [asked, answered] = chat.slice(-2);
  const position = marksOf(sentence, 'position').at(0)?.rows[0];
  if (
    !answered ||
    answered.planDraft ||
    (position === undefined && !/\b(for|on|around|with) (that|those|it|them)\b/.test(sentence.text))
  )
    return undefined;
  const areas = marksOf(parseSentence(asked.text), 'body', 'wanted').flatMap(mark => mark.focus ?? []);
  const discussed = lastDiscussed(chat);
  return areas.at(position ?? 0) ?? (discussed && focusOf(discussed));
}

/** An earlier request, with whatever this message says laid over it. */
function laidOver(earlier: Brief, said: Brief): Brief {
  const fields = Object.entries(said).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(OPEN_BRIEF[key as keyof Brief]),
  );
  const otherArea = said.focus.length > 0 ? { wanted: [], skipped: [], style: said.style } : {};
  return { ...earlier, ...otherArea, ...Object.fromEntries(fields), limits: said.limits };
}

async function plan(turn: Turn, newId: () => string, earlier = OPEN_BRIEF): Promise<Answer[]> {
  const hinted = focusReferredTo(turn);
  const { sentence, memory, situation } = turn;
  const read = laidOver(earlier, readBrief(sentence, readLimits(sentence, memory.today, 'workout')));
  const brief = hinted && read.focus.length === 0 ? { ...read, focus: [hinted] } : read;
  const days = readProgramme(sentence, brief);
  if (days) return newProgramme(days, brief, turn, newId());
  const offersChoice =
    brief.focus.length > 1 && marksOf(sentence, 'body', 'wanted').some(mark => mark.before === 'or');
  const settled = offersChoice ? suggestFocus(brief, situation, brief.focus) : { brief };
  return [await newPlan(settled.brief, turn, { reason: settled.reason })];
}

async function replan(subject: Subject, turn: Turn): Promise<Answer> {
  const said = readBrief(
    turn.sentence,
    readLimits(turn.sentence, limitsFor(subject, turn.memory.today), 'workout'),
  );
  const brief = laidOver(subject.brief, said);
  const answer = await newPlan(brief, turn, { stale: subject.plan.items.map(item => item.exerciseId) });
  return { ...answer, card: answer.card && { ...answer.card, undoesTo: subject.reference } };
}

async function changed(change: Change, turn: Turn): Promise<Answer> {
  return change.kind === 'edit' ? adjust(change.subject, change.reading, turn) : replan(change.subject, turn);
}

async function programme(
  { days }: Extract<Intent, { kind: 'programme' }>,
  turn: Turn,
  id: string,
): Promise<Answer[]> {
  const answered: { subject: Subject; answer?: Answer }[] = [];
  for (const { subject, change } of days)
    answered.push({
      subject,
      answer: change && (await changed(change, { ...turn, sentence: change.sentence })),
    });
  return reissued(answered, id);
}

function remember({ sentence, memory }: Turn): Answer {
  const [before, after] = [memory.today, readLimits(sentence, memory.today, 'today')].map(limitChips);
  const quote = (chips: string[]): string => listed(chips.map(chip => `“${chip}”`));
  const [added, lifted] = [without(after, before), without(before, after)];
  const isSore = sentence.marks.some(mark => mark.role === 'hurting');
  return {
    text: paragraph(
      added.length > 0 && `Noted: ${quote(added)}. I’ll plan around that; tell me when it changes.`,
      lifted.length > 0 && `I’ve lifted ${quote(lifted)}.`,
      added.length + lifted.length === 0 && 'Noted.',
      isSore && 'If pain is sharp or lasts more than a week or two, see a doctor or physiotherapist.',
      'What would you like to train?',
    ),
  };
}

async function form(intent: Extract<Intent, { kind: 'form' }>, turn: Turn): Promise<Answer> {
  const unknown = marksOf(turn.sentence, 'exercise')
    .map(mark => unknownNameOf(mark, turn.sentence))
    .find(Boolean);
  if (!unknown || likeliest(turn.gist.details('form')) === 'instead')
    return formAnswer(intent.exercises, turn);
  const nearest = howTo(intent.exercises[0]);
  return {
    ...nearest,
    text: paragraphs(
      `I don’t have “${unknown}” in my library. The nearest name that I do have is below, but it may be a different move.`,
      nearest.text,
    ),
  };
}

/** Where the reader could barely tell, the model has the last word before a message is turned away. */
async function offTopic(turn: Turn, newId: () => string): Promise<Answer[]> {
  const { gist, model, message, memory } = turn;
  const isWorkout =
    gist.acts.plan > MAY_BE_A_REQUEST && !memory.alarm && (await kindOf(model, message)) === 'workout';
  return isWorkout
    ? plan({ ...turn, sentence: reread(turn.sentence, gist, false) }, newId)
    : [{ text: OFF_TOPIC }];
}

/** The messages that answer a turn. */
export async function respond(intent: Intent, turn: Turn, newId: () => string): Promise<Answer[]> {
  switch (intent.kind) {
    case 'say':
      return [{ text: intent.text }];
    case 'plan':
      return plan(turn, newId, intent.earlier);
    case 'replan':
    case 'edit':
      return [await changed(intent, turn)];
    case 'programme':
      return programme(intent, turn, newId());
    case 'about':
      return [cardAnswer(intent.subjects, turn)];
    case 'undo':
      return undo(turn, newId);
    case 'whichPlan':
      return [
        {
          text: `Which plan do you mean: ${nameList(intent.plans, 'or')}?`,
          isQuestion: true,
        },
      ];
    case 'form':
      return [await form(intent, turn)];
    case 'history':
      return [historyAnswer(intent.exercises, intent.asked, turn)];
    case 'remember':
      return [remember(turn)];
    case 'question':
      return [await questionAnswer(turn)];
    case 'offTopic':
      return offTopic(turn, newId);
  }
}
