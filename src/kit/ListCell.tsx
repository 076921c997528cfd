import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `CellRendererComponent` for a list that can shrink. A layout event may arrive after its row has
 * gone, and FlashList then throws on the stale index, so only a mounted cell's latest handler hears it.
 */
export function ListCell({ onLayout, ...rest }: ViewProps): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => (latest.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={event => latest.current?.(event)} />;
}
