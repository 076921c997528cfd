import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Text as SvgText } from 'react-native-svg';
// The package's root would load every kind of chart.
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { CAPTION_FONT, Text, useColor } from '@/kit';
import { dateText } from '@/shared/timeText';
import type { Trend } from '@/training/progress';
import { shownWeight, type WeightUnit } from '@/training/units';
import { ticksFor } from '../chartScale';
import { ChartFrame } from './ChartFrame';

const HEIGHT = 180;
const MARGIN = 10;
const DIGIT_WIDTH = 8;
/** With more points than this, their dots would hide the line. */
const MOST_DOTS = 30;

/** Workouts are spaced evenly, so that two on one day stay apart. */
export function TrendChart({ trend, unit }: { trend: Trend; unit: WeightUnit }): ReactElement {
  const { field, points } = trend;
  const values = points.map(({ value }) => (field === 'weightKg' ? shownWeight(value, unit) : value));
  const ticks = ticksFor(values);
  const left = 12 + DIGIT_WIDTH * String(ticks.at(-1)).length;
  const isSingle = points.length === 1;

  return (
    <View className="gap-1">
      <ChartFrame height={HEIGHT}>
        {width => <Plot values={values} ticks={ticks} left={left} width={width} />}
      </ChartFrame>
      <View
        aria-hidden
        className={`flex-row flex-wrap gap-x-3 ${isSingle ? 'justify-center' : 'justify-between'}`}
        style={{ paddingLeft: left }}
      >
        {!isSingle && <Text variant="caption">{dateText(points[0].startedAt)}</Text>}
        <Text variant="caption">{dateText(points[points.length - 1].startedAt)}</Text>
      </View>
    </View>
  );
}

type PlotProps = { values: number[]; ticks: number[]; left: number; width: number };

/** The grid and dots are plain shapes: Victory's axis and scatter take longer to load and lay out than the line. */
function Plot({ values, ticks, left, width }: PlotProps): ReactElement {
  const [ember, rule, faint, panel] = [
    useColor('ember'),
    useColor('rule'),
    useColor('faint'),
    useColor('panel'),
  ];
  const [floor, ceiling] = [ticks[0], ticks[ticks.length - 1]];
  const last = values.length - 1;
  const xOf = (position: number): number =>
    left + (width - MARGIN - left) * (last > 0 ? position / last : 0.5);
  const yOf = (value: number): number =>
    MARGIN + ((HEIGHT - 2 * MARGIN) * (ceiling - value)) / (ceiling - floor);

  return (
    <>
      {ticks.map(tick => (
        <Fragment key={tick}>
          <Line x1={left} x2={width - MARGIN} y1={yOf(tick)} y2={yOf(tick)} stroke={rule} />
          <SvgText
            x={left - 8}
            y={yOf(tick) + 4}
            textAnchor="end"
            fill={faint}
            fontFamily={CAPTION_FONT}
            fontSize={12}
          >
            {tick}
          </SvgText>
        </Fragment>
      ))}
      {last > 0 && (
        <VictoryArea
          standalone={false}
          groupComponent={<G />}
          width={width}
          height={HEIGHT}
          padding={{ top: MARGIN, right: MARGIN, bottom: MARGIN, left }}
          domain={{ x: [0, last], y: [floor, ceiling] }}
          data={values.map((y, x) => ({ x, y, y0: floor }))}
          style={{
            data: { fill: ember, fillOpacity: 0.1, stroke: ember, strokeWidth: 2.6, strokeLinejoin: 'round' },
          }}
        />
      )}
      {values.map(
        (value, position) =>
          (position === last || values.length <= MOST_DOTS) && (
            <Circle
              key={position}
              testID="chart-point"
              cx={xOf(position)}
              cy={yOf(value)}
              r={position === last ? 4.5 : 3}
              stroke={ember}
              strokeWidth={2}
              fill={position === last ? ember : panel}
            />
          ),
      )}
    </>
  );
}
