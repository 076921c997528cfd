import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Sheet } from '@/kit';
import { planSizeText } from '@/shared/planText';
import { PlanItemLine } from '@/shared/PlanItemLine';
import { useOpenExercise } from '@/shared/useOpenExercise';
import { requestWorkout } from '@/state/workout';
import type { Equipment } from '@/training/equipment';
import type { Plan } from '@/training/records';
import { t } from '@/wording';
import { askToDelete, duplicatePlan } from '../planActions';

type PlanPreviewSheetProps = {
  plan: Plan | undefined;
  owned: readonly Equipment[];
  onEdit: (plan: Plan) => void;
  onClose: () => void;
};

export function PlanPreviewSheet({ plan, owned, onEdit, onClose }: PlanPreviewSheetProps): ReactElement {
  const openExercise = useOpenExercise();
  const closeAnd = (act: (chosen: Plan) => unknown) => (): void => {
    onClose();
    if (plan) act(plan);
  };
  return (
    <Sheet
      open={plan !== undefined}
      onClose={onClose}
      title={plan?.name ?? ''}
      caption={plan && planSizeText(plan.items)}
    >
      {/* The actions come first, since a long plan would push them out of reach. */}
      <View className="gap-2">
        <Button
          icon="play"
          iconFilled
          label={t('common.start')}
          disabled={plan?.items.length === 0}
          onPress={closeAnd(requestWorkout)}
        />
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            kind="sunken"
            icon="edit"
            label={t('plans.edit')}
            onPress={closeAnd(onEdit)}
            className="grow"
          />
          <Button
            small
            kind="sunken"
            icon="copy"
            label={t('plans.duplicate')}
            onPress={closeAnd(duplicatePlan)}
            className="grow"
          />
          <Button
            small
            kind="sunken"
            icon="delete"
            label={t('common.delete')}
            onPress={closeAnd(askToDelete)}
            className="grow"
          />
        </View>
      </View>
      <View>
        {plan?.items.map(item => (
          <PlanItemLine
            key={item.order}
            item={item}
            owned={owned}
            onPress={closeAnd(() => openExercise(item.exerciseId))}
          />
        ))}
      </View>
    </Sheet>
  );
}
