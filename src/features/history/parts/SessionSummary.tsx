import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/kit';
import { categoryOf, workText } from '@/shared/logText';
import type { Session } from '@/training/records';
import { workByCategory } from '@/training/sessionFacts';
import type { WeightUnit } from '@/training/units';
import { t } from '@/wording';
import { sessionFigures } from '../sessionFigures';

export function SessionSummary({ session, unit }: { session: Session; unit: WeightUnit }): ReactElement {
  const breakdown = workByCategory(session.entries, categoryOf);
  return (
    <Card flush kind="charcoal" testID="summary" className="gap-4 p-5">
      <View className="flex-row flex-wrap justify-between gap-x-5 gap-y-3">
        {sessionFigures(session, unit).map(({ label, value }) => (
          <View accessible key={label} className="gap-1">
            <Text variant="overline" tone="onSlabSoft">
              {label}
            </Text>
            <Text variant="title" tone="onSlab" className="tabular-nums">
              {value}
            </Text>
          </View>
        ))}
      </View>
      {breakdown.length > 0 && (
        <View className="gap-1.5">
          <View className="mb-2 h-px bg-onSlabSoft opacity-25" />
          {breakdown.map(work => (
            <View accessible key={work.category} className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="label" tone="onSlabEmber">
                {t(`exercise.category.${work.category}`)}
              </Text>
              <Text variant="caption" tone="onSlabSoft" className="tabular-nums">
                {workText(work, unit)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
