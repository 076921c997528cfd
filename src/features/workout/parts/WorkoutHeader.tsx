import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, ProgressBar, Text } from '@/kit';
import { clockText } from '@/shared/timeText';
import { elapsedSeconds } from '@/training/workout';
import { t } from '@/wording';
import { useNow } from '../useNow';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

type WorkoutHeaderProps = {
  name: string;
  startedAt: string;
  done: number;
  total: number;
  onFinish: () => void;
};

/** Two lines at most, since the keyboard and the rest bar leave a small phone little room for the sets. */
export const WorkoutHeader = memo(function WorkoutHeader(props: WorkoutHeaderProps): ReactElement {
  const { name, startedAt, done, total, onFinish } = props;
  const now = useNow(startedAt);

  return (
    <View className="gap-1.5 px-5 pt-1.5 pb-2">
      <View className="flex-row items-center gap-1">
        <BackButton />
        <View className="flex-1">
          <Text variant="heading" role="heading" aria-level={1} {...ONE_LINE}>
            {name}
          </Text>
          <Text variant="caption" className="tabular-nums" {...ONE_LINE}>
            {`${clockText(elapsedSeconds(startedAt, now))} · ${t('workout.progress', { done, total })}`}
          </Text>
        </View>
        <FinishButton isDue={done === total} onFinish={onFinish} />
      </View>
      <ProgressBar label={t('workout.progressLabel')} fraction={done / Math.max(1, total)} />
    </View>
  );
});

// The buttons are memoised, as the rest of the header changes every second and at every tick.
const BackButton = memo(function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} className="-ml-3" />
  );
});

type FinishButtonProps = { isDue: boolean; onFinish: () => void };

const FinishButton = memo(function FinishButton({ isDue, onFinish }: FinishButtonProps): ReactElement {
  return <Button small kind={isDue ? 'accent' : 'raised'} label={t('workout.finish')} onPress={onFinish} />;
});
