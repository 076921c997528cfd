import { applyingTo, familyOf, stepsOf } from '@/catalog/catalog';
import type { Exercise, Fault, Tip } from '@/catalog/exercise';
import { marksOf } from '../language/sentence';
import { unique } from '../lists';
import { isHardOn } from '../planning/eligibility';
import type { Detail } from '../reader/labels';
import { type Answer, type Turn } from '../turn';
import { bullets, JOINT_NAMES, muscleList, paragraph, paragraphs } from '../words';

export const CANNOT_DO_ONE = /\b(cannot|can.t) (do|hold|get|pull)\b/i;
const TIP_LEADS: Record<Tip['topic'], string> = {
  grip: 'Hands and grip',
  stance: 'Feet and stance',
  range: 'Depth and range',
  path: 'Path',
  tempo: 'Tempo',
  setup: 'Set-up',
  safety: 'Safety',
};

export const linking = (text: string, ...exercises: Exercise[]): Answer => ({
  text,
  exerciseIds: unique(exercises.map(exercise => exercise.id)),
});
export const faultText = ({ sign, fix }: Fault): string => `${sign.replace(/\.$/, '')}? ${fix}`;
export const faultsOf = (exercise: Exercise): Fault[] => applyingTo(exercise, familyOf(exercise).faults);
const cuesOf = (exercise: Exercise): string => bullets(familyOf(exercise).cues);

export function howTo(exercise: Exercise): Answer {
  const steps = stepsOf(exercise)
    .map((step, index) => `${index + 1}. ${step}`)
    .join('\n');
  return linking(paragraphs(`${exercise.name}:\n${steps}`, `Keep in mind:\n${cuesOf(exercise)}`), exercise);
}

export function comparison(first: Exercise, second: Exercise): Answer {
  const isOneFamily = first.familyId === second.familyId;
  const about = (exercise: Exercise): string =>
    `${exercise.name}: ${isOneFamily ? stepsOf(exercise)[0] : familyOf(exercise).summary} It mainly works your ${muscleList(exercise.primaryMuscles)}.`;
  const loads =
    first.implement !== second.implement &&
    [first, second].some(({ implement }) => implement === 'barbell') &&
    'A barbell lets you load more, while the other is easier to learn and to set up.';
  const [easier] = [first, second].filter(exercise => exercise.level < Math.max(first.level, second.level));
  return linking(
    paragraphs(
      about(first),
      about(second),
      isOneFamily && loads ? loads : easier && `If you are new to both, start with ${easier.name}.`,
    ),
    first,
    second,
  );
}

function musclesWorked(exercise: Exercise): Answer {
  const helpers =
    exercise.secondaryMuscles.length > 0
      ? `, with help from your ${muscleList(exercise.secondaryMuscles)}`
      : '';
  return linking(
    paragraph(
      `${exercise.name} mainly works your ${muscleList(exercise.primaryMuscles)}${helpers}.`,
      `Where to feel it: ${familyOf(exercise).feel}`,
      `Main cue: ${exercise.note}`,
    ),
    exercise,
  );
}

function commonFaults(exercise: Exercise): Answer {
  const faults = faultsOf(exercise).filter(fault => !CANNOT_DO_ONE.test(fault.sign));
  return linking(
    `Common faults in ${exercise.name}:\n${bullets(faults.slice(0, 3).map(faultText))}`,
    exercise,
  );
}

export type FormAnswers = Partial<Record<Detail<'form'>, (exercise: Exercise, turn: Turn) => Answer>>;

/** What the catalog holds as a plain fact, by what was asked. */
export const FACTS: FormAnswers = {
  how: howTo,
  breathe: exercise => linking(`${exercise.name}: ${familyOf(exercise).breathing}`, exercise),
  muscles: musclesWorked,
  mistakes: commonFaults,
  check: exercise =>
    linking(
      `I can’t see you, so I can’t check your form. Film a set from the side and compare it with this ${exercise.name} demo:\n${cuesOf(exercise)}`,
      exercise,
    ),
};

/** "Are squats bad for your knees?" */
export function jointSafety(exercise: Exercise, { sentence }: Turn): Answer | undefined {
  const joint = marksOf(sentence, 'body').find(mark => mark.joint)?.joint;
  if (!joint) return undefined;
  const verdict = isHardOn(joint, exercise)
    ? `${exercise.name} does load your ${JOINT_NAMES[joint]}. That is safe for a healthy joint when you build up gradually with good form. If you have pain there, go lighter, shorten the range, or ask me for an alternative.`
    : `${exercise.name} puts little strain on your ${JOINT_NAMES[joint]} and is safe for most people. Stop if it hurts.`;
  return linking(paragraphs(verdict, `Keep in mind:\n${cuesOf(exercise)}`), exercise);
}

const KNEES_PAST_TOES = /\bknees?\b.*\b(past|over|beyond|in front of) (my |the |your )?toes\b/;

export function kneesPastToes(exercise: Exercise, { sentence }: Turn): Answer | undefined {
  if (KNEES_PAST_TOES.test(sentence.text)) {
    return linking(
      `It is fine for your knees to pass your toes in ${exercise.name}, as long as your heel stays down, each knee points the same way as its toes, and it does not hurt.`,
      exercise,
    );
  }
  return undefined;
}

/** One question may ask for two details: "grip and stance?" */
const ALSO_ASKED = 0.15;

export function tipAnswer(exercise: Exercise, { gist }: Turn): Answer | undefined {
  const odds = gist.details('form');
  const tips = applyingTo(exercise, familyOf(exercise).tips).filter(
    ({ topic }) => odds[topic === 'safety' ? 'safe' : topic] > ALSO_ASKED,
  );
  const text = paragraph(
    ...tips.map(({ topic, text }, index) =>
      topic === tips[index - 1]?.topic ? text : `${TIP_LEADS[topic]}: ${text}`,
    ),
  );
  // Setting up starts with the first step, and staying safe with good form.
  const groundwork = paragraphs(
    odds.setup > ALSO_ASKED && `To start: ${stepsOf(exercise).slice(0, 2).join(' ')}`,
    odds.safe > ALSO_ASKED && `Keep in mind:\n${cuesOf(exercise)}`,
  );
  return tips.length > 0 ? linking(paragraphs(`${exercise.name}. ${text}`, groundwork), exercise) : undefined;
}
