import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { OPEN_BRIEF } from '../brief';
import { exerciseNamed } from '../language/mentions';
import { marksOf, wordsOfMark } from '../language/sentence';
import { unique } from '../lists';
import { reasonAgainst } from '../planning/describe';
import { isLoaded } from '../planning/dose';
import { bodyObstacleTo, isHardOn, obstacleTo } from '../planning/eligibility';
import type { Chooser } from '../planning/ranking';
import { standInsFor, stepsFrom } from '../planning/wanted';
import { readLimits } from '../reading/readLimits';
import { type Answer, chooserFor, type Turn } from '../turn';
import { EXTRA_NAMES, JOINT_NAMES, listed, muscleList, nameList, paragraph } from '../words';
import { CANNOT_DO_ONE, faultsOf, type FormAnswers, linking } from './formFacts';
import { machineNameOf } from './formSubject';

const MOST_LINKS = 3;

function chooserOf({ sentence, memory, situation }: Turn): Chooser {
  const limits = { ...readLimits(sentence, memory.today, 'workout'), avoided: memory.today.avoided };
  return { ...chooserFor({ ...OPEN_BRIEF, limits }, situation), seen: new Set() };
}

/** The library's own links still teach something when the trainee's equipment allows none. */
function toShow(
  found: readonly Exercise[],
  links: readonly string[],
): { shown: Exercise[]; caveat?: string } {
  const shown = unique(found.length > 0 ? found : links.flatMap(id => findExercise(id) ?? [])).slice(
    0,
    MOST_LINKS,
  );
  const needs = unique(shown.flatMap(exercise => exercise.alsoNeeds.map(extra => EXTRA_NAMES[extra])));
  return found.length === 0 && shown.length > 0
    ? {
        shown,
        caveat:
          needs.length > 0
            ? `These need a ${listed(needs, 'or')}: tell me if you have one.`
            : 'These go beyond your current equipment or limits.',
      }
    : { shown };
}

/** With `machine`, the exercise is only the library's nearest to what was named, and so is a stand-in itself. */
function standIns(exercise: Exercise, turn: Turn, machine?: string): Answer {
  const chooser = chooserOf(turn);
  const others = standInsFor(exercise, [], chooser).filter(
    other => other.familyId !== exercise.familyId || other.implement !== exercise.implement,
  );
  const listedFirst = exercise.substitutes
    .flatMap(id => others.find(other => other.id === id) ?? [])
    .filter(other => isLoaded(other) || !isLoaded(others[0]));
  const itself = machine && !obstacleTo(exercise, chooser.equipment, chooser.brief.limits) ? [exercise] : [];
  const ranked = [...itself, ...listedFirst.slice(0, 2), ...others];
  const oneOfEach = ranked.filter(
    (move, index) => ranked.findIndex(other => other.familyId === move.familyId) === index,
  );
  const { shown, caveat } = toShow(oneOfEach, exercise.substitutes);
  if (shown.length === 0) return easierVersions(exercise, turn);
  const spared = chooser.brief.limits.joints
    .filter(joint => isHardOn(joint, exercise))
    .map(joint => JOINT_NAMES[joint]);
  const work = shown.length > 1 ? 'They also work' : 'It also works';
  const answer = linking(
    paragraph(
      machine && 'My library has no machine or cable moves.',
      `Instead of ${machine ? `the ${machine}` : exercise.name}, try ${nameList(shown, 'or')}.`,
      spared.length > 0 && !caveat
        ? `That is easier on your ${listed(spared)}.`
        : `${work} your ${exercise.isCardio ? 'heart and lungs' : muscleList(exercise.primaryMuscles.slice(0, 1))}.`,
      caveat,
    ),
    ...shown,
  );
  return { ...answer, subjectId: exercise.id };
}

function harderVersions(exercise: Exercise, turn: Turn): Answer {
  const { shown, caveat } = toShow(stepsFrom(exercise, 'harder', chooserOf(turn)), exercise.harder);
  const lead =
    shown.length > 0
      ? `To make ${exercise.name} harder, move on to ${nameList(shown, 'or')}.`
      : `${exercise.name} has no harder version in my library.`;
  return linking(
    paragraph(lead, caveat, 'You can also add reps or load, or lower more slowly.'),
    ...shown,
    exercise,
  );
}

export function easierVersions(exercise: Exercise, turn: Turn): Answer {
  const { shown, caveat } = toShow(stepsFrom(exercise, 'easier', chooserOf(turn)), exercise.easier);
  const lead =
    shown.length > 0
      ? `For an easier ${exercise.name}, start with ${nameList(shown, 'or')}.`
      : `To make ${exercise.name} easier, shorten the range, use less load or hold on to a support.`;
  const ladder = faultsOf(exercise).find(fault => CANNOT_DO_ONE.test(fault.sign))?.fix;
  return linking(
    paragraph(lead, caveat, ladder ?? 'Move up once you can do 3 sets with good form and a little to spare.'),
    ...shown,
    exercise,
  );
}

/** Why the trainee's own limits rule a move out, if they do. */
export function warningAbout(exercise: Exercise, turn: Turn): string | undefined {
  const { brief, equipment } = chooserOf(turn);
  const obstacle = bodyObstacleTo(exercise, brief.limits);
  return obstacle
    ? `${exercise.name} ${reasonAgainst(exercise, obstacle, equipment)}, so I would leave it out for now, unless your doctor or physiotherapist has said that it is fine.`
    : undefined;
}

function allowed(exercise: Exercise, turn: Turn): Answer {
  const warning = warningAbout(exercise, turn);
  if (!warning)
    return linking(
      `Nothing that you have told me rules out ${exercise.name}. Start easy, and stop if it hurts. Main cue: ${exercise.note}`,
      exercise,
    );
  const others = standIns(exercise, turn);
  const fits = others.exerciseIds?.every(id => !warningAbout(findExercise(id) ?? exercise, turn));
  return fits ? { ...others, text: paragraph(warning, others.text) } : { text: warning };
}

export const OTHER_VERSIONS: FormAnswers = {
  instead: (exercise, turn) =>
    standIns(
      exercise,
      turn,
      marksOf(turn.sentence, 'exercise')
        .map(mark => machineNameOf(mark, turn.sentence))
        .at(0),
    ),
  allowed,
  easier: (exercise, turn) => ({ ...easierVersions(exercise, turn), subjectId: exercise.id }),
  harder: (exercise, turn) => ({ ...harderVersions(exercise, turn), subjectId: exercise.id }),
};

/** What does the job of a machine that has a name of its own, such as the leg press. */
export function inPlaceOfMachine(turn: Turn): Answer | undefined {
  const machine = marksOf(turn.sentence, 'gym').find(mark => mark.nearest);
  const nearest = machine?.nearest && exerciseNamed(machine.nearest);
  return nearest ? standIns(nearest, turn, wordsOfMark(turn.sentence, machine)) : undefined;
}
