import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

type ChartFrameProps = { height: number; children: (width: number) => ReactNode };

/**
 * A drawing as wide as its parent, hidden from screen readers, which get the text beside it.
 * Victory's own container is left out, since it takes the touches that should scroll the page.
 */
export function ChartFrame({ height, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const frame = useRef<View>(null);
  // The first layout event comes a frame late, which would show the page without its charts.
  useLayoutEffect(() => setWidth(frame.current?.offsetWidth ?? 0), []);
  return (
    <View
      ref={frame}
      aria-hidden
      testID="chart"
      style={{ height, pointerEvents: 'none' }}
      // A covered page measures 0 in a browser.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
