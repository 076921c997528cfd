import { applyingTo, familyOf, findExercise, stepsOf } from '@/catalog/catalog';
import type { Exercise, Fault, Tip } from '@/catalog/exercise';
import { OPEN_BRIEF } from '../brief';
import type { Sentence } from '../language/sentence';
import { unique } from '../lists';
import { standInsFor, stepsFrom } from '../planning/wanted';
import { readLimits } from '../reading/readLimits';
import { type Answer, chooserFor, type Turn } from '../turn';
import { bullets, listed, MUSCLE_NAMES, paragraph, paragraphs } from '../words';

const CANNOT_DO_ONE = /\b(cannot|can.t) (do|hold|get|pull)\b/i;
const MOST_LINKS = 3;
const TIP_ASKS: Record<Tip['topic'], RegExp> = {
  grip: /\b(grip|hands? (placement|position|go|be)|(put|place) my hands|overhand|underhand|thumbs?|palms|hold (the|a|it)|how (wide|far apart)(?!.*\b(feet|stance|stand)\b))/,
  stance:
    /\b(stance|(feet|foot|toes) (placement|position|go|be|point|pointed|width)|(put|place) my feet|how (wide|far)\b.*\b(feet|foot|stand|step)|toes (out|forward)|past (my |the )?toes|over (my |the )?toes)\b/,
  range:
    /\b(how (deep|low|high|far)|depth|range of motion|touch\w*|all the way|parallel|lock ?out|lock my|full range|to the (floor|chest|ground))\b/,
  path: /\b(path|travel|straight line|elbows (be|go|point)|pull (it |the bar )?to|tuck\w*|elbow angle)\b/,
  tempo: /\b(tempo|how (fast|slow|quickly)|speed|pause|how long)\b/,
  setup:
    /\b(set ?up|start(ing)? position|(bar|bench) (position|placement|sit|rest|go|height|angle)|where (should|does|do) (i put )?the (bar|band|bench)|(?<!elbow )angle|how steep|unrack|anchor|arch|high bar|low bar)\b/,
  safety: /\b(safe|safely|dangerous|bad for|risky|spotter|bail|alone|fail a)\b/,
};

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
export const cuesOf = (exercise: Exercise): string => bullets(familyOf(exercise).cues);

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

type Asked = { asks: RegExp; answer: (exercise: Exercise, turn: Turn) => Answer | undefined };

export const FACTS: readonly Asked[] = [
  {
    asks: /\b(instead(?! of (in )?(my |the )?(abs|glutes|chest|lats|quads|hamstrings|core|back(?! squat)|shoulders|triceps|biceps)\b(?! (fly|press|curl|extension|dip)))|alternatives?|substitut\w+|replace\w*|swap|in place of|similar to|sub for|other than|what else)\b/,
    answer: (exercise, turn) => otherVersions(exercise, 'instead', turn),
  },
  {
    asks: /\b(easier|regress\w*|too (hard|difficult|weak)|(cant|unable to|couldnt) (even |quite |yet )?(do|manage|get|hold|complete)(?! (my|the|deep|low|down|depth|enough|it in)\b)|not strong enough|work (my way )?up to|build up to|(get|do) my first|get better at|beginner|wall or knees|modif\w+|scale)\b/,
    answer: (exercise, turn) => otherVersions(exercise, 'easier', turn),
  },
  {
    asks: /\b(harder|too easy|progress\w*|more (difficult|challenging|advanced)|next step|level up|gotten easy|got easy)\b/,
    answer: (exercise, turn) => otherVersions(exercise, 'harder', turn),
  },
  {
    asks: /\bknees?\b.*\b(past|over|beyond|in front of) (my |the |your )?toes\b/,
    answer: exercise =>
      linking(
        `It is fine for your knees to pass your toes in ${exercise.name}, as long as your heel stays down, each knee points the same way as its toes, and it does not hurt.`,
        exercise,
      ),
  },
  {
    asks: /\b(breath\w*|inhale|exhale)\b/,
    answer: exercise => linking(`${exercise.name}: ${familyOf(exercise).breathing}`, exercise),
  },
  {
    asks: /\b((what|which) (\w+ )?(muscles?|body parts?|parts?)|muscles? (worked|used|does|do)|(what|whats) (do|does|are|is)? ?.*\b(work|works|working|target|targets|hit|train|good for|for)( \?)?$|(where|what) (should|do|am) i (supposed to |meant to |be )?feel\w*|(supposed|meant) to feel|benefits?|point of|^(do|does|is|are) .*\b(work|target|hit|train|build|good for)\b)/,
    answer: exercise =>
      linking(
        paragraph(
          `${exercise.name} mainly works your ${muscleList(exercise.primaryMuscles)}${exercise.secondaryMuscles.length > 0 ? `, with help from your ${muscleList(exercise.secondaryMuscles)}` : ''}.`,
          `Where to feel it: ${familyOf(exercise).feel}`,
        ),
        exercise,
      ),
  },
  {
    asks: /\b(mistakes?|errors?|faults?|watch (out )?for|avoid|pitfalls?|get wrong)\b/,
    answer: exercise =>
      linking(
        `Common faults in ${exercise.name}:\n${bullets(
          faultsOf(exercise)
            .filter(fault => !CANNOT_DO_ONE.test(fault.sign))
            .slice(0, 3)
            .map(faultText),
        )}`,
        exercise,
      ),
  },
];

export function tipAnswer(exercise: Exercise, { text }: Sentence): Answer | undefined {
  const topics = (Object.keys(TIP_ASKS) as Tip['topic'][]).filter(topic => TIP_ASKS[topic].test(text));
  const tips = applyingTo(exercise, familyOf(exercise).tips).filter(tip => topics.includes(tip.topic));
  if (tips.length > 0)
    return linking(
      `${exercise.name}. ${paragraph(...tips.map(tip => `${TIP_LEADS[tip.topic]}: ${tip.text}`))}`,
      exercise,
    );
  return topics.length > 0 ? howTo(exercise) : undefined;
}
