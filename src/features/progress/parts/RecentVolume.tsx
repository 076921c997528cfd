import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { Card, Section, Text, useColor } from '@/kit';
import { categoryOf, workText } from '@/shared/logText';
import { recentSessions } from '@/training/progress';
import { type CategoryWork, workByCategory } from '@/training/sessionFacts';
import type { TrainingLog } from '@/training/trainingLog';
import type { WeightUnit } from '@/training/units';
import { t } from '@/wording';
import { volumeSummary } from '../progressText';
import { ChartFrame } from './ChartFrame';

const BAR_HEIGHT = 10;

export function RecentVolume({ log, unit }: { log: TrainingLog; unit: WeightUnit }): ReactElement {
  const sessions = recentSessions(log, new Date());
  const work = workByCategory(
    sessions.flatMap(session => session.entries),
    categoryOf,
  ).sort((first, second) => second.volumeKg - first.volumeKg || second.sets - first.sets);
  const sizeOf = (each: CategoryWork): number => (work[0].volumeKg > 0 ? each.volumeKg : each.sets);

  return (
    <Section title={t('progress.volume')} footnote={t('progress.volumeNote')}>
      <Card className="gap-4">
        {work.map(each => (
          <View accessible key={each.category} className="gap-1.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="label">{t(`exercise.category.${each.category}`)}</Text>
              <Text variant="caption" tone="soft" className="tabular-nums">
                {workText(each, unit)}
              </Text>
            </View>
            <Bar fraction={sizeOf(each) / sizeOf(work[0])} />
          </View>
        ))}
        <Text variant="caption" tone="soft">
          {sessions.length > 0 ? volumeSummary(work, sessions.length, unit) : t('progress.noRecent')}
        </Text>
      </Card>
    </Section>
  );
}

/** One bar a row, so that its label is real text that follows the system's text size. */
function Bar({ fraction }: { fraction: number }): ReactElement {
  const fill = useColor('ember');
  return (
    <View className="overflow-hidden rounded-full bg-recess">
      <ChartFrame height={BAR_HEIGHT}>
        {width =>
          fraction > 0 && (
            <VictoryBar
              horizontal
              standalone={false}
              width={width}
              height={BAR_HEIGHT}
              padding={0}
              domain={{ x: [0, 2], y: [0, 1] }}
              data={[{ x: 1, y: Math.max(fraction, BAR_HEIGHT / width) }]}
              barWidth={BAR_HEIGHT}
              cornerRadius={{ top: BAR_HEIGHT / 2 }}
              style={{ data: { fill, strokeWidth: 0 } }}
            />
          )
        }
      </ChartFrame>
    </View>
  );
}
