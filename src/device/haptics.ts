import * as Haptics from 'expo-haptics';

const SIGNALS = {
  /** A choice or a toggle. */
  select: () => Haptics.selectionAsync(),
  /** A step taken: a message sent, a set ticked. */
  step: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  /** A gesture that has caught: a swipe, a lifted row. */
  arm: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Never throws: a device that cannot vibrate must not interrupt the action itself. */
export function haptic(signal: keyof typeof SIGNALS): void {
  SIGNALS[signal]().catch(() => undefined);
}
