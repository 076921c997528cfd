import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findExercise } from '@/catalog/catalog';
import { Button, Card, Fact, SwipeToDelete, Tap, Text } from '@/kit';
import { namesText, planSizeText } from '@/shared/planText';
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
        <Card flush>
          <Tap
            flat
            label={t('plans.open', { name })}
            accessibilityHint={namesText(items)}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && askToDelete(plan)
            }
            onPress={onOpen}
            className="gap-1 px-4 pt-4 pb-2"
          >
            <Text variant="heading">{name}</Text>
            <Text variant="caption" numberOfLines={2}>
              {namesText(items)}
            </Text>
          </Tap>
          <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pb-3">
            <View className="shrink gap-1.5">
              <Fact icon="clock" label={size} />
              {warning && <Fact kind="caution" icon="alert" label={warning} />}
            </View>
            <Button
              small
              kind="tint"
              icon="play"
              iconFilled
              label={t('common.start')}
              spokenLabel={t('plans.startName', { name })}
              disabled={items.length === 0}
              onPress={() => requestWorkout(plan)}
            />
          </View>
        </Card>
      </SwipeToDelete>
    </View>
  );
}
