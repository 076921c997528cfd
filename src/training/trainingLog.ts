import type { Session } from './records';
import { wasPerformed } from './sessionFacts';

/** Finished workouts, newest first. Readers take only as many as they need, so no read grows with the history. */
export type TrainingLog = {
  sessions(): Iterable<Session>;
  /** Only workouts with a done set of that exercise. */
  sessionsWith(exerciseId: string): Iterable<Session>;
  /** Exercises with a done set, most recently performed first. */
  exerciseIds(): readonly string[];
};

/** The log of workouts that are already in memory, such as those of a backup. */
export function logOf(all: readonly Session[]): TrainingLog {
  const finished = all
    .filter(session => session.status === 'finished')
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
  const byExercise = new Map<string, Set<Session>>();
  for (const session of finished) {
    for (const { exerciseId } of session.entries.filter(wasPerformed)) {
      byExercise.set(exerciseId, (byExercise.get(exerciseId) ?? new Set<Session>()).add(session));
    }
  }
  return {
    sessions: () => finished,
    sessionsWith: exerciseId => byExercise.get(exerciseId) ?? [],
    exerciseIds: () => [...byExercise.keys()],
  };
}
