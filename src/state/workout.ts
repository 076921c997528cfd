import { create } from 'zustand';
import { newStamp } from '@/device/ids';
import type { Plan, Session } from '@/training/records';
import { finishSession, type Routine, startSession } from '@/training/workout';
import { commit, database, useStored } from './database';

export function getWorkout(): Session | undefined {
  return database.workout();
}

export function useWorkout(): Session | undefined {
  return useStored(getWorkout);
}

export function useRestEnd(): string | undefined {
  return useStored(() => getWorkout()?.rest?.endsAt);
}

/** The routine that the trainee asked to start. The workout feature starts it, or first asks about the one under way. */
export const useWorkoutRequest = create<{ routine?: Routine }>(() => ({}));

/** What every Start button calls. */
export function requestWorkout(source: Plan | Routine): void {
  const planId = 'id' in source ? source.id : source.planId;
  const isSaved = database.plans().some(plan => plan.id === planId);
  useWorkoutRequest.setState({
    routine: { name: source.name, items: source.items, planId: isSaved ? planId : undefined },
  });
}

/** Never overwrites a workout that is under way. */
export function beginWorkout(routine: Routine): boolean {
  return !getWorkout() && commit(() => database.saveWorkout(startSession(routine, newStamp())));
}

/** Written through at once, so a force-close loses nothing. */
export function changeWorkout(change: (session: Session) => Session): boolean {
  const session = getWorkout();
  return session !== undefined && commit(() => database.saveWorkout(change(session)));
}

export function finishWorkout(session: Session, endedAt: string): boolean {
  return commit(() => database.fileWorkout(finishSession(session, endedAt)));
}

export function discardWorkout(): boolean {
  return commit(() => database.saveWorkout(undefined));
}
