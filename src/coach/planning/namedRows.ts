import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { mentionOf } from '../language/mentions';
import { MOST_ROWS } from './blueprint';
import { exercisesOf, isLoaded, levelOf, type Row, rowFor, withScheme } from './dose';
import { obstacleToNamed } from './eligibility';
import type { Chooser } from './ranking';
import { grant, type Granted } from './wanted';

/** Sets stop at this share of the most that the trainee can do. */
const WORKING_SHARE = 0.7;
const FEW_REPS = 6;

/** Sets that the trainee can really do, and easier versions while those are few or none. */
function withinAbility(exercise: Exercise, mostReps: number, { brief, equipment }: Chooser): Row[] {
  const steps = exercise.easier
    .flatMap(id => findExercise(id) ?? [])
    .filter(step => !obstacleToNamed(step, equipment, brief.limits))
    .slice(0, mostReps === 0 ? 2 : Number(mostReps < FEW_REPS))
    .map(step => rowFor(step, brief));
  const reps = Math.max(1, Math.floor(WORKING_SHARE * mostReps));
  return mostReps === 0
    ? steps
    : [withScheme(rowFor(exercise, brief), { reps, sets: reps < 3 ? 4 : undefined }), ...steps];
}

/** The rows for the exercises that the request names. */
export function grantWanted(chooser: Chooser): { grants: Granted[]; rows: Row[] } {
  const { brief } = chooser;
  const grants: Granted[] = [];
  const rows: Row[] = [];
  for (const { name, scheme, mostReps, isHint } of brief.wanted.slice(0, MOST_ROWS)) {
    const mention = mentionOf(name);
    const taken = exercisesOf(rows);
    if (!mention) continue;
    const granted = grant(mention, chooser, taken);
    const { asked, given } = granted;
    if (isHint && (!given || granted.obstacle || given.level > levelOf(brief))) continue;
    // In "warm-up for squats" the lift only names the area.
    const isForArea = brief.style !== 'training' && asked.category !== 'mobility' && !asked.isCardio;
    grants.push(isForArea ? { asked } : granted);
    if (isForArea || !given) continue;
    const isSelfLimited = mostReps !== undefined && !isLoaded(given) && !given.isTimed;
    const own = isSelfLimited
      ? withinAbility(given, mostReps, chooser)
      : [withScheme(rowFor(given, brief), brief.scheme)];
    rows.push(
      ...own
        .filter(row => !taken.includes(row.exercise))
        .map(row => ({ ...withScheme(row, scheme), isKept: true })),
    );
  }
  return { grants, rows: rows.slice(0, MOST_ROWS) };
}
