import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { haptic } from '@/device/haptics';
import { EmptyState, Sheet } from '@/kit';
import { ExerciseRow } from '@/shared/ExerciseRow';
import { exerciseName } from '@/shared/exerciseText';
import { alternativesFor, swapItem } from '@/state/coach';
import type { ChatMessage } from '@/training/records';
import { t } from '@/wording';

export type SwapTarget = { message: ChatMessage; itemIndex: number };

export function SwapSheet({ target, onClose }: { target?: SwapTarget; onClose: () => void }): ReactElement {
  const alternatives = useMemo(
    () => (target ? alternativesFor(target.message, target.itemIndex) : []),
    [target],
  );
  const current = target?.message.planDraft?.items[target.itemIndex];

  const swapIn = (exerciseId: string): void => {
    if (target && swapItem(target.message, target.itemIndex, exerciseId)) haptic('step');
    onClose();
  };

  return (
    <Sheet
      open={current !== undefined}
      onClose={onClose}
      title={current ? t('coach.swap.open', { name: exerciseName(current.exerciseId) }) : ''}
      caption={alternatives.length > 0 ? t('coach.swap.caption') : undefined}
    >
      {alternatives.length > 0 ? (
        <View>
          {alternatives.map(({ id, name }) => (
            <View key={id} className="border-t border-rule">
              <ExerciseRow
                exerciseId={id}
                spokenLabel={t('coach.swap.choose', { name })}
                icon="swap"
                onPress={() => swapIn(id)}
              />
            </View>
          ))}
        </View>
      ) : (
        <EmptyState icon="noMatch" title={t('coach.swap.none')} message={t('coach.swap.noneMessage')} />
      )}
    </Sheet>
  );
}
