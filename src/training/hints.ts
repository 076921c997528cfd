import type { Session, SessionEntry, SetLog } from './records';
import { doneSets, wasPerformed } from './sessionFacts';
import type { SetField, SetValues } from './setFields';
import type { TrainingLog } from './trainingLog';

export type Performance = { startedAt: string; sets: SetLog[] };

function latestWith(
  log: TrainingLog,
  exerciseId: string,
): { startedAt: string; entries: SessionEntry[] } | undefined {
  const [session] = log.sessionsWith(exerciseId);
  return (
    session && {
      startedAt: session.startedAt,
      entries: session.entries.filter(entry => entry.exerciseId === exerciseId),
    }
  );
}

/** The done sets of the latest finished workout that has any for the exercise. */
export function lastPerformance(log: TrainingLog, exerciseId: string): Performance | undefined {
  const latest = latestWith(log, exerciseId);
  return (
    latest && {
      startedAt: latest.startedAt,
      sets: doneSets(latest.entries),
    }
  );
}

/** Last time's sets for one entry. An exercise that comes twice in a workout is matched first to first, second to second. */
export function previousSets(
  log: TrainingLog,
  session: Session,
  entryIndex: number,
): readonly SetLog[] | undefined {
  const { exerciseId } = session.entries[entryIndex];
  const occurrence = session.entries
    .slice(0, entryIndex)
    .filter(entry => entry.exerciseId === exerciseId).length;
  const entries = latestWith(log, exerciseId)?.entries ?? [];
  const match = entries.at(occurrence);
  return (match && wasPerformed(match) ? match : entries.findLast(wasPerformed))?.sets;
}

/**
 * What a set shows as placeholders, and what ticking writes into its blank fields: last time's set at
 * that index, or else its last set. With no such value, the plan's target, or the weight of the set before.
 */
export function hintFor(
  entry: SessionEntry,
  setIndex: number,
  previous: readonly SetLog[] | undefined,
  fields: readonly SetField[],
): SetValues {
  const sameSet = previous?.at(setIndex);
  const last = sameSet?.done ? sameSet : previous?.findLast(set => set.done);
  const setBefore = entry.sets.slice(0, setIndex).findLast(set => set.done);
  const hint: SetValues = {
    weightKg: last?.weightKg ?? setBefore?.weightKg,
    reps: last?.reps ?? entry.targetReps,
    durationSec: last?.durationSec ?? entry.targetSeconds,
    distanceM: last?.distanceM,
  };
  return Object.fromEntries(
    fields.filter(field => hint[field] !== undefined).map(field => [field, hint[field]]),
  );
}
