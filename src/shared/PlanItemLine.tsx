import type { ReactElement, ReactNode } from 'react';
import { findExercise } from '@/catalog/catalog';
import { Fact, Text } from '@/kit';
import type { Equipment } from '@/training/equipment';
import type { PlanItem } from '@/training/records';
import { doseText, restText } from './dose';
import { ExerciseRow } from './ExerciseRow';
import { missingEquipmentText } from './exerciseText';

type PlanItemLineProps = {
  item: PlanItem;
  /** The equipment in Settings. An item that needs more is flagged, never hidden. */
  owned: readonly Equipment[];
  onPress?: () => void;
  trailing?: ReactNode;
};

export function PlanItemLine({ item, owned, onPress, trailing }: PlanItemLineProps): ReactElement {
  const exercise = findExercise(item.exerciseId);
  const [dose, rest] = [doseText(item), restText(item)];
  const missing = exercise && missingEquipmentText(exercise, owned);
  const spokenHint = [dose, rest, missing, item.note].filter(Boolean).join('. ');
  return (
    <ExerciseRow exerciseId={item.exerciseId} onPress={onPress} spokenHint={spokenHint} trailing={trailing}>
      <Text variant="label" tone="emberText">
        {dose}
        {rest && <Text variant="caption" tone="soft">{`  ·  ${rest}`}</Text>}
      </Text>
      {item.note ? <Text variant="caption">{item.note}</Text> : null}
      {missing && <Fact kind="caution" icon="alert" label={missing} />}
    </ExerciseRow>
  );
}
