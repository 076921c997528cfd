import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { VictoryArea, VictoryAxis, VictoryScatter } from 'victory-native';
import { FONTS, Text, useColor } from '@/kit';
import { dateText } from '@/shared/logText';
import type { Trend } from '@/training/progress';
import { shownWeight, type WeightUnit } from '@/training/units';
import { ticksFor } from '../chartScale';
import { ChartFrame } from './ChartFrame';

const HEIGHT = 180;
const DIGIT_WIDTH = 8;
/** With more points than this, their dots would hide the line. */
const MOST_DOTS = 30;

type DotProps = { x?: number; y?: number; index?: number; count: number; line: string; fill: string };

/** Victory passes the position in. */
function Dot({ x, y, index, count, line, fill }: DotProps): ReactElement | null {
  const isLast = index === count - 1;
  if (!isLast && count > MOST_DOTS) return null;
  return (
    <Circle
      testID="chart-point"
      cx={x}
      cy={y}
      r={isLast ? 4.5 : 3}
      stroke={line}
      strokeWidth={2}
      fill={isLast ? line : fill}
    />
  );
}

/** Workouts are spaced evenly, so that two on one day stay apart. */
export function TrendChart({ trend, unit }: { trend: Trend; unit: WeightUnit }): ReactElement {
  const [ember, rule, faint, panel] = [
    useColor('ember'),
    useColor('rule'),
    useColor('faint'),
    useColor('panel'),
  ];
  const { field, points } = trend;
  const values = points.map(({ value }) => (field === 'weightKg' ? shownWeight(value, unit) : value));
  const ticks = ticksFor(values);
  const [floor, ceiling] = [ticks[0], ticks[ticks.length - 1]];
  const isSingle = points.length === 1;
  const data = values.map((y, position) => ({ x: isSingle ? 0.5 : position, y, y0: floor }));
  const domain = {
    x: [0, Math.max(1, points.length - 1)] as [number, number],
    y: [floor, ceiling] as [number, number],
  };
  const padding = { top: 10, right: 8, bottom: 8, left: 12 + DIGIT_WIDTH * String(ceiling).length };

  return (
    <View className="gap-1">
      <ChartFrame height={HEIGHT}>
        {width => {
          const plot = { standalone: false, width, height: HEIGHT, padding, domain };
          return (
            <>
              <VictoryAxis
                {...plot}
                dependentAxis
                crossAxis={false}
                tickValues={ticks}
                tickFormat={tick => String(tick)}
                style={{
                  axis: { stroke: 'none' },
                  grid: { stroke: rule },
                  tickLabels: { fill: faint, fontFamily: FONTS.medium, fontSize: 12, padding: 8 },
                }}
              />
              {!isSingle && (
                <VictoryArea
                  {...plot}
                  data={data}
                  style={{
                    data: {
                      fill: ember,
                      fillOpacity: 0.1,
                      stroke: ember,
                      strokeWidth: 2.6,
                      strokeLinejoin: 'round',
                    },
                  }}
                />
              )}
              <VictoryScatter
                {...plot}
                data={data}
                dataComponent={<Dot count={data.length} line={ember} fill={panel} />}
              />
            </>
          );
        }}
      </ChartFrame>
      <View
        aria-hidden
        className={`flex-row flex-wrap gap-x-3 ${isSingle ? 'justify-center' : 'justify-between'}`}
        style={{ paddingLeft: padding.left }}
      >
        {!isSingle && <Text variant="caption">{dateText(points[0].startedAt)}</Text>}
        <Text variant="caption">{dateText(points[points.length - 1].startedAt)}</Text>
      </View>
    </View>
  );
}
