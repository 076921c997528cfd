import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptic } from '@/device/haptics';
import { getWorkout, useRestEnd, useWorkoutRequest } from '@/state/workout';
import { t } from '@/wording';
import { askToStart } from './flows';

/** A timer that was held up while the phone slept must not buzz long after the rest has ended. */
const LATEST_SIGNAL_MS = 3000;

function useRestSignal(): void {
  const endsAt = useRestEnd();
  useEffect(() => {
    const msLeft = (): number => Date.parse(endsAt ?? '') - Date.now();
    if (!(msLeft() > 0)) return;
    const timer = setTimeout(() => {
      if (msLeft() < -LATEST_SIGNAL_MS) return;
      haptic('success');
      AccessibilityInfo.announceForAccessibility(t('workout.rest.over'));
    }, msLeft());
    return () => clearTimeout(timer);
  }, [endsAt]);
}

/** Stays mounted under every screen: it resumes a workout at launch, answers each Start, and signals the end of a rest. */
export function WorkoutHost(): null {
  const navigation = useNavigation();
  useRestSignal();

  useEffect(() => {
    if (getWorkout()) navigation.navigate('Workout');
    return useWorkoutRequest.subscribe(async ({ routine }) => {
      if (!routine || !(await askToStart(routine))) return;
      haptic('step');
      // Leaving the workout then leads to the tabs, where the resume bar is.
      navigation.navigate('Tabs', undefined, { pop: true });
      navigation.navigate('Workout');
    });
  }, [navigation]);

  return null;
}
