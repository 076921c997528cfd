import { PixelRatio, Platform, type DimensionValue, type ViewStyle } from 'react-native';

/** For a child of a wrapping row: it asks for this many points at normal text size, and more as text grows. */
export function textRoom(points: number): ViewStyle {
  const flexBasis =
    Platform.OS === 'web' ? (`${points / 16}rem` as DimensionValue) : points * PixelRatio.getFontScale();
  return { flexBasis, flexGrow: 1, flexShrink: 1 };
}
