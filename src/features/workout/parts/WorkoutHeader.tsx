import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, ProgressBar, Text } from '@/kit';
import { clockText } from '@/shared/logText';
import type { Session } from '@/training/records';
import { elapsedSeconds, setCounts } from '@/training/workout';
import { t } from '@/wording';
import { useNow } from '../useNow';
import { progressText } from '../workoutText';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

/** Two lines at most, since the keyboard and the rest bar leave a small phone little room for the sets. */
export function WorkoutHeader({
  session,
  onFinish,
}: {
  session: Session;
  onFinish: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const now = useNow(session.startedAt);
  const { done, total } = setCounts(session);
  return (
    <View className="gap-1.5 px-5 pt-1.5 pb-2">
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          className="-ml-3"
        />
        <View className="flex-1">
          <Text variant="heading" role="heading" aria-level={1} {...ONE_LINE}>
            {session.name}
          </Text>
          <Text variant="caption" className="tabular-nums" {...ONE_LINE}>
            {`${clockText(elapsedSeconds(session, now))} · ${progressText(session)}`}
          </Text>
        </View>
        <Button
          small
          kind={done === total ? 'accent' : 'raised'}
          label={t('workout.finish')}
          onPress={onFinish}
        />
      </View>
      <ProgressBar label={t('workout.progressLabel')} fraction={done / Math.max(1, total)} />
    </View>
  );
}
