import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findExercise } from '@/catalog/catalog';
import { Card, Fact, IconButton, SwipeToDelete, Tap, Text } from '@/kit';
import { namesText, planSizeText } from '@/shared/logText';
import { requestWorkout } from '@/state/workout';
import { type Equipment, passesEquipment } from '@/training/equipment';
import type { Plan } from '@/training/records';
import { t } from '@/wording';
import { askToDelete } from '../planActions';

type PlanRowProps = { plan: Plan; owned: readonly Equipment[]; onOpen: () => void };

export function PlanRow({ plan, owned, onOpen }: PlanRowProps): ReactElement {
  const { name, items } = plan;
  const size = planSizeText(items);
  const unavailable = items
    .flatMap(item => findExercise(item.exerciseId) ?? [])
    .filter(exercise => !passesEquipment(exercise, owned));
  const warning = unavailable.length > 0 ? t('plans.unavailable', { count: unavailable.length }) : undefined;
  return (
    <View className="pb-3">
      <SwipeToDelete onDelete={() => askToDelete(plan)}>
        <Card flush className="flex-row items-center pr-4">
          <Tap
            flat
            label={t('plans.open', { name })}
            accessibilityHint={[size, warning].filter(Boolean).join('. ')}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && askToDelete(plan)
            }
            onPress={onOpen}
            className="flex-1 gap-1 p-4"
          >
            <Text variant="heading">{name}</Text>
            <Text variant="caption" numberOfLines={2}>
              {namesText(items)}
            </Text>
            <View className="mt-1.5 flex-row flex-wrap gap-1.5">
              <Fact icon="clock" label={size} />
              {warning && <Fact kind="caution" icon="alert" label={warning} />}
            </View>
          </Tap>
          <IconButton
            icon="play"
            iconFilled
            kind="accent"
            label={t('plans.startName', { name })}
            disabled={items.length === 0}
            onPress={() => requestWorkout(plan)}
          />
        </Card>
      </SwipeToDelete>
    </View>
  );
}
