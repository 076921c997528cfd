import { applyingTo, familyOf, stepsOf } from '@/catalog/catalog';
import type { Exercise, Fault } from '@/catalog/exercise';
import { marksOf, type Sentence } from '../language/sentence';
import { unique } from '../lists';
import { askOne } from '../model/askOne';
import type { Answer, Turn } from '../turn';
import { bullets, paragraph, paragraphs } from '../words';
import { searchOver } from './retrieval';
import { linking, faultText, faultsOf, cuesOf, howTo, comparison, FACTS, tipAnswer } from './formFacts';

const PAIN =
  /\b(hurts?|hurting|pains?|painful|aches?|aching|achy|pinch\w*|sore|twinge|bothers?|kills?|killing|discomfort|tweak\w*)\b/;
const PAIN_ADVICE =
  'Go lighter or shorten the range, and stop if the pain is sharp. If it lasts more than a week or two, see a doctor or physiotherapist.';
const CANNOT_SEE =
  /\b(check|look at|watch|see|rate|review|critique|judge) (my|this|me)\b.*\b(form|video|technique|clip|photo|squat|deadlift|lift)|\bform check\b|\b(does|is) my \w*( ?form| technique) (look|ok|good|right)|\bam i doing (it|this|them) right\b/;

/** The question without the exercise's own name, which every fault would match. */
function symptomIn(sentence: Sentence): string {
  const names = marksOf(sentence, 'exercise');
  return sentence.words
    .filter((_, index) => !names.some(mark => mark.start <= index && index < mark.end))
    .join(' ');
}

const CLEAR_LEAD = 1.5;

/** Words decide when they clearly can. Otherwise the model picks among the faults that the catalog lists. */
async function faultsAsked(exercise: Exercise, describesTrouble: boolean, turn: Turn): Promise<Fault[]> {
  const faults = faultsOf(exercise);
  const hits = searchOver(faults, fault => [fault.sign, ...fault.words])(symptomIn(turn.sentence));
  if (hits.length === 0 && !describesTrouble) return [];
  if (hits.length === 1 || (hits.length > 1 && hits[0].score >= CLEAR_LEAD * hits[1].score))
    return [hits[0].entry];
  const options = hits.length > 0 ? hits.slice(0, 3).map(hit => hit.entry) : faults;
  const sign = await askOne(
    turn.model,
    turn.message,
    'Which problem is this?',
    options.map(fault => fault.sign),
  );
  return unique([options.find(fault => fault.sign === sign) ?? options[0], ...options]).slice(0, 2);
}

const ASKS_HOW =
  /\b(how (do|does|to|should|would|can) (i |you |one |we )?(properly |correctly |actually )?(do|perform|EXERCISE)|teach|explain|walk me|talk me|run me|basics|never done|show me|demo\w*|steps|whats an?|what are|tell me about|proper|correct|form|technique|cues?|tips?|pointers|advice|guide)\b/;
const WANTS_THE_STEPS =
  /\b(step by step|(talk|walk|run|take) me through(?!.*set ?up)|no idea|faintest|the steps|from (the )?(start|scratch)|(supposed|meant) to (look|be done)|(should|does) \w+( \w+)* look like|never (done|tried)|(what|whats) (on earth|the \w+) (is|are))\b/;
const DESCRIBES_TROUBLE =
  /\b(keeps?|always|wrong|cant|feel\w*|problem|trouble|issue|fix|stop|why|when i|whenever|during|struggl\w+|los(e|ing)|only (ever )?(hit|work)\w*|tends?)\b|\bmy (feet|foot|heels?|toes|hands?|head|chin|grip|shins?|balance)\b/;
const ASKS_A_DETAIL = /^(how|where|what|whats|which|should|do|does|is|are|can)\b|\?$/;

/** An answer that the catalog holds as a fact: substitutes, easier versions, breathing, muscles. */
function factAnswer(exercise: Exercise, turn: Turn): Answer | undefined {
  const { text } = turn.sentence;
  if (!PAIN.test(text))
    return WANTS_THE_STEPS.test(text)
      ? howTo(exercise)
      : FACTS.find(({ asks }) => asks.test(text))?.answer(exercise, turn);
  // With pain, only a request for another move is answered as asked.
  const [substitutes] = FACTS;
  const answer = substitutes.asks.test(text) ? substitutes.answer(exercise, turn) : undefined;
  return answer && { ...answer, text: paragraph(answer.text, 'Stop any move that gives you sharp pain.') };
}

function asksForDetail(sentence: Sentence): boolean {
  const { text } = sentence;
  if (ASKS_A_DETAIL.test(text) && !PAIN.test(text) && !/\b(why|wrong|fix|stop|keeps?|prevent)\b/.test(text))
    return true;
  return (
    !DESCRIBES_TROUBLE.test(symptomIn(sentence)) &&
    /\b(grip|stance|depth|path|setup|set up|tempo|placement|position)\b/.test(text)
  );
}

async function faultAnswer(exercise: Exercise, turn: Turn): Promise<Answer> {
  const { sentence } = turn;
  const symptom = symptomIn(sentence);
  const hurts = PAIN.test(symptom);
  const describesTrouble = hurts || DESCRIBES_TROUBLE.test(symptom) || marksOf(sentence, 'body').length > 0;
  const asksHow =
    ASKS_HOW.test(sentence.text) ||
    /^how (do|to)\b/.test(symptom) ||
    symptom.replace(/[^a-z]/g, '').length < 8;
  const faults = asksHow && !describesTrouble ? [] : await faultsAsked(exercise, describesTrouble, turn);
  if (faults.length === 0) return howTo(exercise);
  const [fault] = faults;
  const body =
    faults.length > 1
      ? `On ${exercise.name}, check these:\n${bullets(faults.map(faultText))}`
      : paragraph(
          `${exercise.name}: ${faultText(fault)}`,
          !fault.fix.includes(exercise.note) && `Main cue: ${exercise.note}`,
        );
  return linking(
    paragraphs(
      body,
      /\bfeel/.test(symptom) && `Where to feel it: ${familyOf(exercise).feel}`,
      hurts && PAIN_ADVICE,
    ),
    exercise,
  );
}

async function answerAbout([exercise, other]: readonly Exercise[], turn: Turn): Promise<Answer> {
  const { sentence } = turn;
  if (CANNOT_SEE.test(sentence.text)) {
    return linking(
      `I can’t see you, so I can’t check your form. Film a set from the side and compare it with this ${exercise.name} demo:\n${cuesOf(exercise)}`,
      exercise,
    );
  }
  if (other && /\b(vs|or|differen\w+|compare\w*|better|same as)\b/.test(sentence.text))
    return comparison(exercise, other);
  return (
    factAnswer(exercise, turn) ??
    (asksForDetail(sentence) ? tipAnswer(exercise, sentence) : undefined) ??
    faultAnswer(exercise, turn)
  );
}

const BODY_PARTS = /\b(knee|elbow|wrist|hip|heel|shoulder|neck|head|chest|hand|toe|shin|thumb|arm)(?=s?\b)/g;

/** Answers from the catalog's own sentences, with the demo. A part of the body that was asked about is never passed over. */
export async function formAnswer(exercises: readonly Exercise[], turn: Turn): Promise<Answer> {
  const answer = await answerAbout(exercises, turn);
  const [exercise] = exercises;
  const { cues, tips } = familyOf(exercise);
  const mentions = (text: string, part: string): boolean => new RegExp(`\\b${part}`, 'i').test(text);
  const passedOver = unique(symptomIn(turn.sentence).match(BODY_PARTS) ?? []).filter(
    part => !mentions(answer.text, part),
  );
  const known = [
    ...cues,
    ...applyingTo(exercise, tips).map(tip => tip.text),
    ...stepsOf(exercise),
    ...faultsOf(exercise).map(fault => fault.fix),
  ];
  const added = unique(passedOver.flatMap(part => known.filter(text => mentions(text, part)).slice(0, 2)));
  return added.length > 0 && answer.exerciseIds?.length === 1
    ? { ...answer, text: paragraphs(answer.text, bullets(added)) }
    : answer;
}
