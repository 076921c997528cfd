import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, Section, Segmented, Tap, Text } from '@/kit';
import { exerciseName } from '@/shared/exerciseText';
import { Thumbnail } from '@/shared/Thumbnail';
import { newest, type Trend, TREND_PAGE, trendsOf } from '@/training/progress';
import type { SetField } from '@/training/setFields';
import type { TrainingLog } from '@/training/trainingLog';
import type { WeightUnit } from '@/training/units';
import { t } from '@/wording';
import { trendFigures, trendSummary } from '../progressText';
import { TrendChart } from './TrendChart';

type BestSetsProps = { log: TrainingLog; exerciseId: string; unit: WeightUnit; onChoose: () => void };

export function BestSets({ log, exerciseId, unit, onChoose }: BestSetsProps): ReactElement {
  const [count, setCount] = useState(TREND_PAGE);
  const [field, setField] = useState<SetField>();
  const { sessions, hasMore } = useMemo(
    () => newest(log.sessionsWith(exerciseId), count),
    [log, exerciseId, count],
  );
  const trends = useMemo(() => trendsOf(sessions, exerciseId), [sessions, exerciseId]);
  const trend = trends.find(each => each.field === field) ?? trends.at(0);
  const name = exerciseName(exerciseId);

  return (
    <Section title={t('progress.bestSet')}>
      <Card className="gap-4">
        <Tap
          flat
          label={t('progress.choose', { name })}
          onPress={onChoose}
          className="flex-row items-center gap-3 rounded-field bg-recess p-1.5 pr-3"
        >
          <Thumbnail exerciseId={exerciseId} className="size-11 rounded-tile" />
          <Text variant="bodyBold" className="flex-1">
            {name}
          </Text>
          <Icon name="down" tone="soft" />
        </Tap>
        {trend ? (
          <TrendView trend={trend} unit={unit} isWhole={!hasMore} />
        ) : (
          <Text tone="soft">{t('progress.noValues')}</Text>
        )}
        {trend && trends.length > 1 && (
          <Segmented
            label={t('progress.measure')}
            options={trends.map(each => ({ value: each.field, label: t(`log.field.${each.field}`) }))}
            value={trend.field}
            onChange={setField}
          />
        )}
        {hasMore && (
          <Button small kind="link" label={t('progress.earlier')} onPress={() => setCount(count * 2)} />
        )}
      </Card>
    </Section>
  );
}

type TrendViewProps = { trend: Trend; unit: WeightUnit; isWhole: boolean };

function TrendView({ trend, unit, isWhole }: TrendViewProps): ReactElement {
  const figures = trendFigures(trend, unit);
  const labels = { latest: t('progress.latest'), best: t(isWhole ? 'progress.best' : 'progress.bestShown') };
  return (
    <>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2 px-1">
        {(['latest', 'best'] as const).map(name => (
          <View accessible key={name}>
            <Text variant="overline">{labels[name]}</Text>
            <Text variant="figure" tone={name === 'latest' ? 'strong' : 'faint'}>
              {figures[name]}
            </Text>
          </View>
        ))}
      </View>
      <TrendChart trend={trend} unit={unit} />
      <Text variant="caption" tone="soft" className="px-1">
        {trendSummary(trend, unit)}
      </Text>
    </>
  );
}
