import { applyingTo, familyOf, findExercise, stepsOf } from '@/catalog/catalog';
import type { Exercise, Fault, Tip } from '@/catalog/exercise';
import { OPEN_BRIEF } from '../brief';
import { unique } from '../lists';
import { standInsFor, stepsFrom } from '../planning/wanted';
import type { Detail } from '../reader/labels';
import { readLimits } from '../reading/readLimits';
import { type Answer, chooserFor, type Turn } from '../turn';
import { bullets, listed, MUSCLE_NAMES, paragraph, paragraphs } from '../words';

const CANNOT_DO_ONE = /\b(cannot|can.t) (do|hold|get|pull)\b/i;
const MOST_LINKS = 3;
const TIP_LEADS: Record<Tip['topic'], string> = {
  grip: 'Hands and grip',
  stance: 'Feet and stance',
  range: 'Depth and range',
  path: 'Path',
  tempo: 'Tempo',
  setup: 'Set-up',
  safety: 'Safety',
};

const nameList = (exercises: readonly Exercise[]): string =>
  listed(
    exercises.map(exercise => exercise.name),
    'or',
  );
const muscleList = (muscles: Exercise['primaryMuscles']): string =>
  listed(muscles.map(muscle => MUSCLE_NAMES[muscle]));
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

function otherVersions(
  exercise: Exercise,
  way: 'easier' | 'harder' | 'instead',
  { sentence, memory, situation }: Turn,
): Answer {
  const limits = readLimits(sentence, memory.today, 'workout');
  const chooser = {
    ...chooserFor({ ...OPEN_BRIEF, limits: { ...limits, avoided: memory.today.avoided } }, situation),
    seen: new Set<string>(),
  };
  const isOtherMove = (other: Exercise): boolean =>
    other.familyId !== exercise.familyId || other.implement !== exercise.implement;
  const standIns = standInsFor(exercise, [], chooser).filter(isOtherMove);
  const listedFirst = exercise.substitutes.flatMap(id => standIns.find(other => other.id === id) ?? []);
  const found = unique(
    way === 'instead' ? [...listedFirst.slice(0, 2), ...standIns] : stepsFrom(exercise, way, chooser),
  );
  // The library's own links still teach something when the trainee's equipment allows none.
  const shown = (
    found.length > 0
      ? found
      : exercise[way === 'instead' ? 'substitutes' : way].flatMap(id => findExercise(id) ?? [])
  ).slice(0, MOST_LINKS);
  const caveat =
    found.length === 0 && shown.length > 0 && 'These go beyond your current equipment or limits.';
  if (way === 'instead' && shown.length > 0) {
    return linking(
      paragraph(
        `Instead of ${exercise.name}, try ${nameList(shown)}. ${shown.length > 1 ? 'They' : 'It'} also work${shown.length > 1 ? '' : 's'} your ${muscleList(exercise.primaryMuscles.slice(0, 1))}.`,
        caveat,
      ),
      ...shown,
    );
  }
  if (way === 'harder') {
    const lead =
      shown.length > 0
        ? `To make ${exercise.name} harder, move on to ${nameList(shown)}.`
        : `${exercise.name} has no harder version in my library.`;
    return linking(
      paragraph(lead, caveat, 'You can also add reps or load, or lower more slowly.'),
      ...shown,
      exercise,
    );
  }
  const lead =
    shown.length > 0
      ? `For an easier ${exercise.name}, start with ${nameList(shown)}.`
      : `To make ${exercise.name} easier, shorten the range, use less load or hold on to a support.`;
  const ladder = faultsOf(exercise).find(fault => CANNOT_DO_ONE.test(fault.sign))?.fix;
  return linking(
    paragraph(lead, caveat, ladder ?? 'Move up once you can do 3 sets with good form and a little to spare.'),
    ...shown,
    exercise,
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

/** What the catalog holds as a plain fact, by what was asked. */
export const FACTS: Partial<Record<Detail<'form'>, (exercise: Exercise, turn: Turn) => Answer>> = {
  how: howTo,
  instead: (exercise, turn) => otherVersions(exercise, 'instead', turn),
  easier: (exercise, turn) => otherVersions(exercise, 'easier', turn),
  harder: (exercise, turn) => otherVersions(exercise, 'harder', turn),
  breathe: exercise => linking(`${exercise.name}: ${familyOf(exercise).breathing}`, exercise),
  muscles: musclesWorked,
  mistakes: commonFaults,
  check: exercise =>
    linking(
      `I can’t see you, so I can’t check your form. Film a set from the side and compare it with this ${exercise.name} demo:\n${cuesOf(exercise)}`,
      exercise,
    ),
};

const KNEES_PAST_TOES = /\bknees?\b.*\b(past|over|beyond|in front of) (my |the |your )?toes\b/;
/** One question may ask for two details: "grip and stance?" */
const ALSO_ASKED = 0.15;

export function tipAnswer(exercise: Exercise, { sentence, gist }: Turn): Answer | undefined {
  if (KNEES_PAST_TOES.test(sentence.text)) {
    return linking(
      `It is fine for your knees to pass your toes in ${exercise.name}, as long as your heel stays down, each knee points the same way as its toes, and it does not hurt.`,
      exercise,
    );
  }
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
