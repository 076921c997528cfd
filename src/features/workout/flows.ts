import { findExercise } from '@/catalog/catalog';
import { haptic } from '@/device/haptics';
import { choose, confirm, showToast } from '@/kit';
import { dayText, timeText } from '@/shared/timeText';
import { trainingLog } from '@/state/history';
import { beginWorkout, changeWorkout, discardWorkout, finishWorkout, getWorkout } from '@/state/workout';
import { hintFor, previousSets } from '@/training/hints';
import type { Session } from '@/training/records';
import { fieldsOf } from '@/training/setFields';
import {
  hasDoneSet,
  idleSince,
  type Routine,
  setCounts,
  switchRoutine,
  tickSet,
  typedSets,
} from '@/training/workout';
import { t } from '@/wording';
import { progressText } from './workoutText';

export type Ending = 'finished' | 'discarded' | 'continued';

function withTypedSetsTicked(session: Session, at: string): Session {
  return typedSets(session).reduce((ticked, place) => {
    const entry = ticked.entries[place.entryIndex];
    const previous = previousSets(trainingLog, ticked, place.entryIndex);
    const hint = hintFor(entry, place.setIndex, previous, fieldsOf(findExercise(entry.exerciseId), entry));
    return tickSet(ticked, place, hint, at);
  }, session);
}

/** Undefined if the trainee would rather carry on. */
async function settleTypedSets(session: Session, at: string): Promise<Session | undefined> {
  const count = typedSets(session).length;
  if (count === 0) return session;
  const answer = await choose({
    title: t('workout.typed.title', { count }),
    message: t('workout.typed.message'),
    choices: [
      { value: 'count', label: t('workout.typed.count') },
      { value: 'leave', label: t('workout.typed.leave') },
    ],
    cancelLabel: t('workout.keepGoing'),
  });
  return answer && (answer === 'count' ? withTypedSetsTicked(session, at) : session);
}

async function chooseEnd(lastSetAt: string, now: string): Promise<string | undefined> {
  const time = timeText(lastSetAt);
  return choose({
    title: t('workout.idle.title'),
    message: t('workout.idle.message', { day: dayText(lastSetAt), time }),
    choices: [
      { value: lastSetAt, label: t('workout.idle.then', { time }) },
      { value: now, label: t('workout.idle.now') },
    ],
  });
}

async function confirmDiscard(message: string): Promise<Ending> {
  const isSure = await confirm({
    title: t('workout.discardTitle'),
    message,
    confirmLabel: t('workout.discard'),
    cancelLabel: t('workout.keepGoing'),
    danger: true,
  });
  return isSure && discardWorkout() ? 'discarded' : 'continued';
}

export function askToDiscard(session: Session): Promise<Ending> {
  return confirmDiscard(t('workout.discardMessage', { count: setCounts(session).done }));
}

/** Asks whatever is still open, then files the workout. Nothing is stored until every question is answered. */
export async function askToFinish(session: Session): Promise<Ending> {
  const now = new Date().toISOString();
  const lastSetAt = idleSince(session, Date.parse(now));
  const settled = await settleTypedSets(session, lastSetAt ?? now);
  if (!settled) return 'continued';
  if (!hasDoneSet(settled)) return confirmDiscard(t('workout.nothingDone'));
  const endedAt = lastSetAt ? await chooseEnd(lastSetAt, now) : now;
  if (!endedAt || !finishWorkout(settled, endedAt)) return 'continued';
  haptic('success');
  return 'finished';
}

/** True when there is a workout to show: the new one, or the one that was under way. */
export async function askToStart(routine: Routine): Promise<boolean> {
  const current = getWorkout();
  if (!current) return beginWorkout(routine);

  const forDoneSets = [
    { value: 'switch', label: t('workout.busy.switch') },
    { value: 'finish', label: t('workout.busy.finish') },
  ] as const;
  const isLogged = hasDoneSet(current) || typedSets(current).length > 0;
  const answer = await choose({
    title: t('workout.busy.title'),
    message: t('workout.busy.message', {
      name: current.name,
      progress: progressText(current),
    }),
    choices: [
      { value: 'resume', label: t('workout.busy.resume') },
      ...(isLogged ? forDoneSets : []),
      { value: 'discard', label: t('workout.busy.discard') },
    ],
  });
  switch (answer) {
    case undefined:
      return false;
    case 'resume':
      return true;
    case 'switch':
      return changeWorkout(session => switchRoutine(session, routine));
    case 'finish':
      if ((await askToFinish(current)) === 'finished')
        showToast(t('workout.savedToHistory', { name: current.name }));
      return beginWorkout(routine);
    case 'discard':
      if (isLogged) await askToDiscard(current);
      else discardWorkout();
      return beginWorkout(routine);
  }
}
