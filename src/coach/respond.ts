import { cardAnswer } from './answers/cardAnswer';
import { formAnswer } from './answers/formAnswer';
import { howTo } from './answers/formFacts';
import { lastDiscussed, unknownNameOf } from './answers/formSubject';
import { historyAnswer } from './answers/historyAnswer';
import { limitsNoted } from './answers/limitsAnswer';
import { questionAnswer } from './answers/questionAnswer';
import { OFF_TOPIC } from './answers/smallTalk';
import { type Focus, laidOver, OPEN_BRIEF } from './brief';
import { change } from './editing/change';
import { changeProgramme } from './editing/changeProgramme';
import { type Subject, subjectInView } from './editing/subject';
import { undo } from './editing/undo';
import { marksOf, parseSentence } from './language/sentence';
import { kindOf } from './model/label';
import { focusOf } from './planning/areas';
import { newPlan } from './planning/newPlan';
import { newProgramme } from './planning/programme';
import { suggestFocus } from './planning/settle';
import { contextOf } from './reading/context';
import type { Intent } from './reading/intent';
import { reread } from './reading/reread';
import { likeliest } from './reader/gist';
import { readBrief } from './reading/readBrief';
import { readLimits } from './reading/readLimits';
import { readProgramme } from './reading/readProgramme';
import type { Answer, Turn } from './turn';
import { nameList, paragraphs } from './words';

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

/** "What should I do tomorrow?" rests what today's card trains. */
function areasJustPlanned({ sentence, situation }: Turn): Focus[] {
  if (!/\b(tomorrow|next day|day after)\b/.test(sentence.text) || contextOf(situation) !== 'card') return [];
  return (subjectInView(situation)?.brief.focus ?? []).flatMap(area =>
    area === 'push' ? ['chest', 'shoulders'] : area === 'pull' ? 'back' : area === 'fullBody' ? [] : area,
  );
}

async function plan(turn: Turn, newId: () => string, earlier?: Subject): Promise<Answer[]> {
  const hinted = focusReferredTo(turn);
  const { sentence, memory, situation } = turn;
  const read = laidOver(
    { ...(earlier?.brief ?? OPEN_BRIEF), focus: [], wanted: [] },
    readBrief(sentence, readLimits(sentence, memory.today, 'workout')),
  );
  const brief =
    read.focus.length > 0
      ? read
      : { ...read, focus: hinted ? [hinted] : [], skipped: [...read.skipped, ...areasJustPlanned(turn)] };
  if (memory.alarm) brief.effort = 'gentle';
  const days = readProgramme(sentence, brief);
  if (days)
    return (await newProgramme(days, brief, turn, newId())).map(({ text, card }) => ({
      text,
      card: card && { ...card, undoesTo: earlier?.reference },
    }));
  const offersChoice =
    brief.focus.length > 1 && marksOf(sentence, 'body', 'wanted').some(mark => mark.before === 'or');
  const settled = offersChoice ? suggestFocus(brief, situation, brief.focus) : { brief };
  return [await newPlan(settled.brief, turn, { reason: settled.reason })];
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
      return [await change(intent, turn)];
    case 'programme':
      return changeProgramme(intent, turn, newId());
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
      return [limitsNoted(turn)];
    case 'question':
      return [await questionAnswer(turn)];
    case 'offTopic':
      return offTopic(turn, newId);
  }
}
