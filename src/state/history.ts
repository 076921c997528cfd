import { useMemo } from 'react';
import { lastPerformance, type Performance } from '@/training/hints';
import type { Session } from '@/training/records';
import type { TrainingLog } from '@/training/trainingLog';
import { commit, database, useStored } from './database';

/** Always current, and reads only the workouts that are asked for. */
export const trainingLog: TrainingLog = database.history;

const logsByRevision = new WeakMap<object, TrainingLog>();

function currentLog(): TrainingLog {
  const revision = database.history.revision();
  const log = logsByRevision.get(revision) ?? {
    sessions: () => trainingLog.sessions(),
    sessionsWith: exerciseId => trainingLog.sessionsWith(exerciseId),
    exerciseIds: () => trainingLog.exerciseIds(),
  };
  logsByRevision.set(revision, log);
  return log;
}

/** A new object after every change to the history and after no other, so it serves as a memo's dependency. */
export function useTrainingLog(): TrainingLog {
  return useStored(currentLog);
}

export function useLastPerformance(exerciseId: string): Performance | undefined {
  const log = useTrainingLog();
  return useMemo(() => lastPerformance(log, exerciseId), [log, exerciseId]);
}

export function usePastSession(id: string): Session | undefined {
  return useStored(() => database.history.find(id));
}

export function savePastSession(session: Session): boolean {
  return commit(() => database.history.save(session));
}

export function deletePastSession(id: string): boolean {
  return commit(() => database.history.remove(id));
}
