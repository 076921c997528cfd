import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { create } from 'zustand';
import { useOverlay } from './overlays';
import { useColor } from './palette';
import { Text } from './Text';
import { MOTION_MS } from './theme';

export const useBusyLabel = create<{ label?: string }>(() => ({}));

/** Covers the app until the task is done. */
export async function whileBusy<Result>(label: string, task: () => Promise<Result>): Promise<Result> {
  useBusyLabel.setState({ label });
  AccessibilityInfo.announceForAccessibility(label);
  try {
    // The cover is drawn before the task takes the thread.
    await new Promise(resolve => setTimeout(resolve));
    return await task();
  } finally {
    useBusyLabel.setState({ label: undefined });
  }
}

/** It takes every touch and Android's back button at once, but shows only if the task lasts, so it never flashes. */
export function BusyCover({ label }: { label: string }): ReactElement {
  useOverlay(true, () => undefined);
  const ember = useColor('ember');
  const opacity = useSharedValue(0);
  useEffect(
    () => opacity.set(withDelay(MOTION_MS.base, withTiming(1, { duration: MOTION_MS.quick }))),
    [opacity],
  );
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    // iOS passes touches through a transparent view, so the one that fades is inside.
    <View collapsable={false} role="alertdialog" aria-modal aria-label={label} className="absolute inset-0">
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <View className="flex-1 items-center justify-center bg-scrim px-6">
          <View className="max-w-96 items-center gap-4 rounded-hero bg-panel px-8 py-7 shadow-float">
            <ActivityIndicator size="large" color={ember} aria-label={label} />
            <Text variant="heading" role="heading" aria-level={1} className="text-center">
              {label}
            </Text>
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
