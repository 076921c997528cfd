import { type Goal, type Limits, NO_LIMITS } from '../brief';
import type { Sentence } from '../language/sentence';
import { unique } from '../lists';
import { limitChips } from '../planning/describe';
import { exercisesOf, isHeavyRow, type Row } from '../planning/dose';
import { bodyObstacleTo } from '../planning/eligibility';
import { readGoal } from '../reading/readBrief';
import { readLimits } from '../reading/readLimits';
import { counted, listed, nameList, paragraph } from '../words';
import { quotedChips } from './limitsAnswer';

const ENOUGH_SETS = 8;
const TOO_MANY_SETS = 28;

function forBody(
  name: string,
  rows: readonly Row[],
  sentence: Sentence,
  standing: Limits,
): string | undefined {
  const { joints, conditions } = readLimits(
    sentence,
    /\b(safe|for me)\b/.test(sentence.text) ? standing : NO_LIMITS,
    'workout',
  );
  const asked = sentence.marks.flatMap(mark =>
    mark.kind === 'body' && mark.joint && /\b(on|my|bad)$/.test(mark.before) ? mark.joint : [],
  );
  const limits = { ...NO_LIMITS, joints: unique([...joints, ...asked]), conditions };
  const wording = quotedChips(limitChips(limits));
  if (!wording) return undefined;
  const unfit = exercisesOf(rows).filter(exercise => bodyObstacleTo(exercise, limits));
  return unfit.length > 0
    ? `Not as it stands: for ${wording} I would leave out ${nameList(unfit)}. Tell me that this applies to you, and I’ll swap ${unfit.length > 1 ? 'them' : 'it'}.`
    : `Everything in ${name} fits ${wording}. Stop any move that hurts.`;
}

function forBeginner(name: string, rows: readonly Row[]): string {
  const demanding = exercisesOf(rows).filter(exercise => exercise.level > 1);
  return demanding.length > 0
    ? `${nameList(demanding)} ${demanding.length > 1 ? 'take' : 'takes'} some practice, so start very light, or ask me for a beginner workout.`
    : `Every move in ${name} suits a beginner. Start light, and do 2 sets of each in your first week or two.`;
}

function forGoal(goal: Goal | undefined, rows: readonly Row[]): string | undefined {
  const advice: Partial<Record<Goal, string>> = {
    fatLoss:
      'It helps with fat loss by keeping your muscle, but the loss itself comes from eating a little less than you burn.',
    size: 'It will build muscle if you end each set 1 to 3 reps short of failure and add reps or weight over the weeks.',
    strength: rows.some(isHeavyRow)
      ? 'Its heavy sets suit strength.'
      : 'It builds some strength. For more, say “make it a strength workout”.',
  };
  return goal && advice[goal];
}

function onVolume(name: string, rows: readonly Row[]): string {
  const sets = rows.reduce((sum, row) => sum + row.sets, 0);
  const verdict =
    sets < ENOUGH_SETS
      ? 'a light session, and far better than none'
      : sets > TOO_MANY_SETS
        ? 'a lot for one session'
        : 'a sound amount for one session';
  return `${name} has ${counted(sets, 'working set')} over ${counted(rows.length, 'exercise')}, which is ${verdict}. Aim at about 10 hard sets a muscle over the week.`;
}

const BIG_AREAS = ['chest', 'back', 'legs'] as const;

function onBalance(name: string, rows: readonly Row[]): string {
  const trained = unique(rows.map(row => row.exercise.category));
  const missing = BIG_AREAS.filter(area => !trained.includes(area));
  return missing.length > 0
    ? `${name} trains ${listed(trained)}. For a balanced week, train ${listed(missing)} on another day.`
    : `${name} has pushing, pulling and leg work, so it covers the big muscles.`;
}

/** Whether a workout is enough, or suits the joint, level or goal that the question names. */
export function verdictOn(name: string, rows: readonly Row[], sentence: Sentence, standing: Limits): string {
  const isBeginner = readLimits(sentence, NO_LIMITS, 'workout').level === 1 || /\bsafe\b/.test(sentence.text);
  const isLifting = rows.some(({ exercise }) => !exercise.isCardio && exercise.category !== 'mobility');
  return (
    paragraph(
      forBody(name, rows, sentence, standing),
      isLifting && /\b(balanced|missing|rounded)\b/.test(sentence.text) && onBalance(name, rows),
      isBeginner && forBeginner(name, rows),
      isLifting && forGoal(readGoal(sentence), rows),
    ) ||
    (isLifting
      ? onVolume(name, rows)
      : `${name} is a fair session of its kind. Add strength work on 2 days a week.`)
  );
}
