import { applyingTo, familyOf, stepsOf } from '@/catalog/catalog';
import type { Exercise, Fault } from '@/catalog/exercise';
import { marksOf, parseSentence, type Sentence } from '../language/sentence';
import { unique } from '../lists';
import { askOne } from '../model/askOne';
import type { Answer, Turn } from '../turn';
import { LIKELY, likeliest } from '../reader/gist';
import type { Detail } from '../reader/labels';
import { bullets, paragraph, paragraphs } from '../words';
import { MOVE_TRAINING, onOneDay } from './moveTraining';
import { PAINLESS_CLICKING } from './narrowNotes';
import { OTHER_VERSIONS, warningAbout } from './otherVersions';
import { searchOver } from './retrieval';
import { TRAINING_NOTES } from './trainingNotes';
import {
  linking,
  faultText,
  faultsOf,
  howTo,
  comparison,
  FACTS,
  jointSafety,
  kneesPastToes,
  tipAnswer,
} from './formFacts';

const PAIN =
  /\b(hurts?|hurting|pains?|painful|aches?|aching|achy|pinch\w*|sore|twinge|bothers?|kills?|killing|discomfort|tweak\w*)\b/;
const IS_PAINLESS = /\b(no pain|painless|(doesnt|dont|not) (hurt|painful))\b/;
const IF_IT_HURTS = 'Go lighter or shorten the range, and stop if the pain is sharp.';
const IF_IT_LASTS = 'If it lasts more than a week or two, see a doctor or physiotherapist.';
/** The question without the exercise's own name, which every fault would match. */
function symptomIn(sentence: Sentence): string {
  const names = marksOf(sentence, 'exercise');
  return sentence.words
    .filter((_, index) => !names.some(mark => mark.start <= index && index < mark.end))
    .join(' ');
}

const ANSWERS = { ...FACTS, ...OTHER_VERSIONS, ...MOVE_TRAINING };

const CLEAR_LEAD = 1.5;

/** Words decide when they clearly can. Otherwise the model picks among the faults that the catalog lists. */
async function faultsAsked(exercise: Exercise, describesTrouble: boolean, turn: Turn): Promise<Fault[]> {
  const faults = faultsOf(exercise);
  const hits = searchOver(faults, fault => [fault.sign, ...fault.words])(symptomIn(turn.sentence)).filter(
    hit => describesTrouble || hit.shared > 1 || marksOf(turn.sentence, 'body').length === 0,
  );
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

async function faultAnswer(exercise: Exercise, describesTrouble: boolean, turn: Turn): Promise<Answer> {
  const faults = await faultsAsked(exercise, describesTrouble, turn);
  if (faults.length === 0) return howTo(exercise);
  const [fault] = faults;
  const body =
    faults.length > 1
      ? `On ${exercise.name}, check these:\n${bullets(faults.map(faultText))}`
      : paragraph(
          `${exercise.name}: ${faultText(fault)}`,
          !fault.fix.includes(exercise.note) && `Main cue: ${exercise.note}`,
        );
  const feels = /\bfeel/.test(turn.sentence.text) && `Where to feel it: ${familyOf(exercise).feel}`;
  return linking(paragraphs(body, feels), exercise);
}

function sentencesOn(exercise: Exercise): string[] {
  const { cues, tips } = familyOf(exercise);
  return [
    ...cues,
    ...applyingTo(exercise, tips).map(tip => tip.text),
    ...stepsOf(exercise),
    ...faultsOf(exercise).map(fault => fault.fix),
  ];
}

/** Whether the tip already has every word of the question that the other sentence has. */
function isCoveredBy(tip: string, other: string, sentence: Sentence): boolean {
  const shared = (text: string): number =>
    searchOver([text], entry => [entry])(symptomIn(sentence)).at(0)?.shared ?? 0;
  return shared(tip) >= shared(other);
}

/** A question of fact, and the word that it turns on. */
const ASKS_A_FACT =
  /^(?:where (?:should|do|does) (?:i|the bar|my \w+)|should i|is it (?:ok|okay|bad|wrong|normal|fine) to|do i (?:need|have) to|am i supposed to|is(?= \w+ing)) (\w{4})|^(high|low) bar\b/;

/** "Should I arch my back?" describes no fault, and a tip that speaks of it is the answer. */
function tipAsked(exercise: Exercise, { sentence }: Turn): Answer | undefined {
  const word = ASKS_A_FACT.exec(sentence.text)?.slice(1).find(Boolean);
  const tips = applyingTo(exercise, familyOf(exercise).tips).filter(
    ({ text }) => word && new RegExp(`\\b${word}`, 'i').test(text),
  );
  const [tip = tips[0]] = searchOver(tips, ({ text }) => [text])(symptomIn(sentence)).map(hit => hit.entry);
  return tip && linking(`${exercise.name}: ${tip.text}`, exercise);
}

/** A tip covers a topic, and the very point that was asked may stand elsewhere. */
function withNearestSentence(
  tip: Answer | undefined,
  exercise: Exercise,
  { sentence }: Turn,
): Answer | undefined {
  const [nearest] = searchOver(sentencesOn(exercise), text => [text])(symptomIn(sentence));
  return tip &&
    nearest &&
    !tip.text.includes(nearest.entry) &&
    !isCoveredBy(tip.text, nearest.entry, sentence)
    ? { ...tip, text: paragraphs(tip.text, nearest.entry) }
    : tip;
}

/** Where it is unclear what is asked, a fault that the words match is the answer, and else the whole move is. */
async function answerTo(
  asked: Detail<'form'>,
  isClear: boolean,
  exercise: Exercise,
  turn: Turn,
): Promise<Answer> {
  const { fault, pain } = turn.gist.details('form');
  if (asked === 'allowed') return ANSWERS.allowed!(exercise, turn);
  const describesTrouble =
    asked === 'fault' ||
    asked === 'pain' ||
    fault + pain > LIKELY ||
    (asked === 'safe' && marksOf(turn.sentence, 'body', 'hurting').length > 0);
  const tip =
    (!ANSWERS[asked] || asked === 'how') &&
    !PAIN.test(turn.sentence.text) &&
    (describesTrouble || !tipAnswer(exercise, turn) || asked === 'safe') &&
    tipAsked(exercise, turn);
  if (tip) return tip;
  if (describesTrouble || !isClear) return faultAnswer(exercise, describesTrouble, turn);
  return (
    ANSWERS[asked]?.(exercise, turn) ??
    (asked === 'safe' ? jointSafety(exercise, turn) : undefined) ??
    withNearestSentence(tipAnswer(exercise, turn), exercise, turn) ??
    howTo(exercise)
  );
}

async function answerAbout([exercise, other]: readonly Exercise[], turn: Turn): Promise<Answer> {
  const odds = turn.gist.details('form');
  // Someone who can't do a move has no use for its steps.
  const asked = likeliest({ ...odds, easier: 2 * odds.easier, compare: other ? odds.compare : 0 });
  if (asked === 'compare') return comparison(exercise, other);
  if (asked === 'often' && other) return onOneDay(exercise, other);
  const { text } = turn.sentence;
  if (/\b(click|pop|crack|crunch|creak)\w*/.test(symptomIn(turn.sentence)) && IS_PAINLESS.test(text))
    return linking(PAINLESS_CLICKING, exercise);
  if (
    /\b(hands|palms|callus\w*|blisters?)\b/.test(text) &&
    asked === 'pain' &&
    !/wrist/.test(text) &&
    exercise.implement !== 'none'
  )
    return linking(TRAINING_NOTES.hands.text, exercise);
  const answer =
    kneesPastToes(exercise, turn) ??
    (await answerTo(asked, odds[asked] + odds.how * Number(asked !== 'how') > LIKELY, exercise, turn));
  const hurts = asked === 'pain' || (asked !== 'how' && PAIN.test(symptomIn(turn.sentence)));
  // A limit that stands from earlier is recalled. One that this message states is what it asks about.
  const recalled =
    !hurts &&
    !['allowed', 'instead', 'easier'].includes(asked) &&
    warningAbout(exercise, { ...turn, sentence: parseSentence('') });
  return {
    ...answer,
    text: paragraphs(
      answer.text,
      recalled,
      hurts &&
        !IS_PAINLESS.test(text) &&
        paragraph(!answer.text.includes('sharp') && IF_IT_HURTS, IF_IT_LASTS),
    ),
  };
}

const BODY_PARTS = /\b(knee|elbow|wrist|hip|heel|shoulder|neck|head|chest|hand|toe|shin|thumb|arm)(?=s?\b)/g;

/** Answers from the catalog's own sentences, with the demo. A part of the body that was asked about is never passed over. */
export async function formAnswer(exercises: readonly Exercise[], turn: Turn): Promise<Answer> {
  const answer = await answerAbout(exercises, turn);
  const mentions = (text: string, part: string): boolean => new RegExp(`\\b${part}`, 'i').test(text);
  const passedOver = unique(symptomIn(turn.sentence).match(BODY_PARTS) ?? []).filter(
    part => !mentions(answer.text, part),
  );
  const known = sentencesOn(exercises[0]);
  const added = unique(passedOver.flatMap(part => known.filter(text => mentions(text, part)).slice(0, 2)));
  return added.length > 0 && answer.exerciseIds?.length === 1 && answer.text !== PAINLESS_CLICKING
    ? { ...answer, text: paragraphs(answer.text, bullets(added)) }
    : answer;
}
