import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Exercise } from '@/catalog/exercise';
import { Card, Fact, Section, Text } from '@/kit';
import { setText } from '@/shared/logText';
import { dayText } from '@/shared/timeText';
import { useLastPerformance } from '@/state/history';
import { useSettings } from '@/state/settings';
import { t } from '@/wording';

export function LastPerformance({ exercise }: { exercise: Exercise }): ReactElement | null {
  const performance = useLastPerformance(exercise.id);
  const { unit } = useSettings();
  if (!performance) return null;
  return (
    <Section title={t('library.detail.last')}>
      <Card className="gap-2">
        <Text variant="bodyBold">{dayText(performance.startedAt)}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          {performance.sets.map((set, index) => (
            <Fact key={index} label={setText(set, unit)} />
          ))}
        </View>
      </Card>
    </Section>
  );
}
