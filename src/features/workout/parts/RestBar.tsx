import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { haptic } from '@/device/haptics';
import { IconButton, Tap, Text } from '@/kit';
import { secondsText } from '@/shared/dose';
import { clockText } from '@/shared/timeText';
import { changeWorkout } from '@/state/workout';
import type { Session } from '@/training/records';
import { endRest, restSecondsLeft, shiftRest } from '@/training/workout';
import { t } from '@/wording';
import { useNow } from '../useNow';

const STEP_SECONDS = 15;

type RestBarProps = { rest: NonNullable<Session['rest']>; next: string };

const dismiss = (): void => void changeWorkout(endRest);

/** Narrower than a Button, so that the bar stays one line high with large text. */
function Step({ seconds }: { seconds: number }): ReactElement {
  const [direction, count] = [seconds < 0 ? 'shorter' : 'longer', Math.abs(seconds)] as const;
  const shift = (): void => {
    haptic('select');
    changeWorkout(session => shiftRest(session, seconds));
  };
  return (
    <Tap
      label={t(`workout.rest.spoken.${direction}`, { count })}
      onPress={shift}
      className="items-center justify-center rounded-full border border-onSlabSoft px-1.5"
    >
      <Text variant="label" tone="onSlab" maxFontSizeMultiplier={1.5}>
        {t(`workout.rest.${direction}`, { count })}
      </Text>
    </Tap>
  );
}

const Controls = memo(function Controls(): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Step seconds={-STEP_SECONDS} />
      <Step seconds={STEP_SECONDS} />
      <IconButton icon="skip" kind="onSlab" label={t('workout.rest.skip')} onPress={dismiss} />
    </View>
  );
});

export const RestBar = memo(function RestBar({ rest, next }: RestBarProps): ReactElement {
  const left = restSecondsLeft(rest, useNow(rest.endsAt));
  const whole = restSecondsLeft(rest, Date.parse(rest.startedAt));

  return (
    <View className="mx-3 my-2 rounded-card bg-slab">
      {left > 0 ? (
        <View className="min-h-19 flex-row flex-wrap content-center items-center gap-1 pt-2.5 pr-3 pb-5 pl-4">
          <View
            accessible
            role="timer"
            aria-label={t('workout.rest.left', { time: secondsText(left) })}
            className="grow"
          >
            <Text variant="overline" tone="onSlabSoft" maxFontSizeMultiplier={1.5}>
              {t('workout.rest.title')}
            </Text>
            <Text variant="title" tone="onSlab" className="tabular-nums" maxFontSizeMultiplier={1.5}>
              {clockText(left)}
            </Text>
          </View>
          <Controls />
          <View className="absolute right-4 bottom-2.5 left-4 h-1 overflow-hidden rounded-full bg-white/10">
            <View
              className="h-full rounded-full bg-onSlabEmber"
              style={{ width: `${(100 * left) / whole}%` }}
            />
          </View>
        </View>
      ) : (
        <View className="min-h-19 flex-row items-center gap-2 py-2.5 pr-3 pl-4">
          <View className="flex-1">
            <Text variant="heading" tone="onSlabEmber" maxFontSizeMultiplier={1.5}>
              {t('workout.rest.over')}
            </Text>
            <Text variant="caption" tone="onSlabSoft" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {next}
            </Text>
          </View>
          <IconButton icon="close" kind="onSlab" label={t('workout.rest.dismiss')} onPress={dismiss} />
        </View>
      )}
    </View>
  );
});
