import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/kit';
import { clockText } from '@/shared/timeText';
import { useWorkout } from '@/state/workout';
import type { Session } from '@/training/records';
import { elapsedSeconds, restSecondsLeft } from '@/training/workout';
import { t } from '@/wording';
import { useNow } from './useNow';
import { nextText, progressText } from './workoutText';

/** The workout under way, above the tabs. */
export function ResumeBar(): ReactElement | undefined {
  const session = useWorkout();
  const isCovered = !useIsFocused();
  return session && <Bar session={session} isCovered={isCovered} />;
}

type BarProps = { session: Session; isCovered: boolean };

/** Under the workout's own screen it would be drawn again, unseen, at every keystroke and tick. */
const Bar = memo(LiveBar, (_before, { isCovered }) => isCovered);

function LiveBar({ session }: BarProps): ReactElement {
  const { name, startedAt, rest } = session;
  const facts = `${progressText(session)} · ${nextText(session)}`;
  const navigation = useNavigation();
  const now = useNow(rest?.endsAt ?? startedAt);
  const restLeft = rest ? restSecondsLeft(rest, now) : 0;
  return (
    <View className="w-full max-w-180 self-center px-3 py-2">
      <Tap
        flat
        label={t('workout.resumeName', { name })}
        accessibilityHint={facts}
        onPress={() => navigation.navigate('Workout')}
        className="flex-row items-center gap-3 rounded-card bg-slab py-2.5 pr-3 pl-4"
      >
        <View className="flex-1">
          <Text variant="label" tone="onSlab" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          <Text variant="caption" tone="onSlabSoft" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {facts}
          </Text>
        </View>
        <Text variant="label" tone="onSlabEmber" className="tabular-nums" maxFontSizeMultiplier={1.5}>
          {restLeft > 0
            ? `${t('workout.rest.title')} ${clockText(restLeft)}`
            : clockText(elapsedSeconds(startedAt, now))}
        </Text>
        <Icon name="up" tone="onSlab" />
      </Tap>
    </View>
  );
}
