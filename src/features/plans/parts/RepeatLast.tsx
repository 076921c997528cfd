import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/kit';
import { dayText } from '@/shared/timeText';
import { useTrainingLog } from '@/state/history';
import { requestWorkout } from '@/state/workout';
import { performedItems } from '@/training/plans';
import { t } from '@/wording';

export function RepeatLast(): ReactElement {
  const [last] = useTrainingLog().sessions();
  const items = last ? performedItems(last) : [];
  const isOff = items.length === 0;
  const caption = isOff ? t('plans.repeatNone') : `${last.name} · ${dayText(last.startedAt)}`;
  return (
    <Tap
      flat
      label={t('plans.repeat')}
      accessibilityHint={caption}
      disabled={isOff}
      onPress={() => requestWorkout({ name: last.name, items, planId: last.planId })}
      className={`flex-row items-center gap-4 rounded-card px-5 py-4 ${isOff ? 'bg-recess' : 'bg-slab'}`}
    >
      <Icon name="repeat" size={24} tone={isOff ? 'strong' : 'onSlabEmber'} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" tone={isOff ? 'strong' : 'onSlab'}>
          {t('plans.repeat')}
        </Text>
        <Text variant="caption" tone={isOff ? 'strong' : 'onSlabSoft'}>
          {caption}
        </Text>
      </View>
    </Tap>
  );
}
