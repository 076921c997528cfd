import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Fact, MOTION_MS, Text, useColor, type Tone } from '@/kit';
import { PlanItemLine } from '@/shared/PlanItemLine';
import { useReplyProgress } from '@/state/coach';
import { useSettings } from '@/state/settings';
import { t } from '@/wording';
import { CardFrame, CardRow, UnderstoodChips } from './CardFrame';
import { COACH_BUBBLE } from './TextReply';

/** A bubble with what was understood, which becomes a card once its first row arrives. */
export function PendingReply(): ReactElement {
  const { understood, items } = useReplyProgress();
  const { equipment } = useSettings();

  if (items.length === 0) {
    return (
      <View testID="pending-reply" className={`max-w-[92%] gap-2.5 self-start px-4 py-3 ${COACH_BUBBLE}`}>
        <Generating tone="soft" dots="emberText" />
        {understood.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {understood.map(label => (
              <Fact key={label} kind="accent" label={label} />
            ))}
          </View>
        )}
      </View>
    );
  }
  return (
    <CardFrame
      testID="pending-reply"
      head={
        <>
          <Generating tone="onSlab" dots="onSlabEmber" />
          <UnderstoodChips labels={understood} />
        </>
      }
    >
      {items.map((item, index) => (
        <CardRow key={index} isFirst={index === 0}>
          <PlanItemLine item={item} owned={equipment} />
        </CardRow>
      ))}
    </CardFrame>
  );
}

function Generating({ tone, dots }: { tone: Tone; dots: Tone }): ReactElement {
  const color = useColor(dots);
  return (
    <View className="flex-row items-center gap-2.5">
      <View aria-hidden className="flex-row gap-1">
        {[0, 1, 2].map(place => (
          <PulsingDot key={place} color={color} delayMs={place * MOTION_MS.quick} />
        ))}
      </View>
      <Text variant="bodyBold" tone={tone}>
        {t('coach.generating')}
      </Text>
    </View>
  );
}

/** Reanimated holds it still under reduced motion. */
function PulsingDot({ color, delayMs }: { color: string; delayMs: number }): ReactElement {
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: MOTION_MS.slow }), -1, true)));
  }, [opacity, delayMs]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ width: 6, height: 6, borderRadius: 3, backgroundColor: color }, pulse]} />;
}
