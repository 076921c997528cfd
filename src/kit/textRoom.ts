import { PixelRatio, Platform, type ViewStyle } from 'react-native';

const NORMAL_REM = 16;

/** How much larger than normal the trainee has set their text. */
export function textScale(): number {
  if (Platform.OS !== 'web') return PixelRatio.getFontScale();
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_REM;
}

/** For a child of a wrapping row: it asks for this many points at normal text size, and more as text grows. */
export function textRoom(points: number): ViewStyle {
  return { flexBasis: points * textScale(), flexGrow: 1, flexShrink: 1 };
}
