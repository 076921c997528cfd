import { exerciseName } from '@/shared/exerciseText';
import type { Session } from '@/training/records';
import { currentSet, setCounts } from '@/training/workout';
import { t } from '@/wording';

export function progressText(session: Session): string {
  return t('workout.progress', setCounts(session));
}

export function nextText(session: Session): string {
  const place = currentSet(session);
  if (!place) return t('workout.allDone');
  const name = exerciseName(session.entries[place.entryIndex].exerciseId);
  return t('workout.nextSet', { name, number: place.setIndex + 1 });
}
