import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Suspends a FlashList while its screen is covered. A browser gives a covered screen no size, and a list
 * whose rows all measure zero mounts every one of them.
 */
export function ListFrame({ children }: { children: ReactNode }): ReactElement {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isCovered ? 'hidden' : 'visible'}>{children}</Activity>;
}
