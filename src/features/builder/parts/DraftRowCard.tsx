import { memo, type ReactElement, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { findExercise } from '@/catalog/catalog';
import { haptic } from '@/device/haptics';
import { Button, Card, Fact, Field, Icon, IconButton, showToast, Text, textRoom } from '@/kit';
import { ExerciseRow } from '@/shared/ExerciseRow';
import { exerciseName, missingEquipmentText } from '@/shared/exerciseText';
import { conventionText } from '@/shared/logText';
import { useNumberFields } from '@/shared/useNumberFields';
import { useOpenExercise } from '@/shared/useOpenExercise';
import { changeDraft } from '@/state/draft';
import { type DraftRow, withoutRow, withRowAt, withRowChanged, withRowMoved } from '@/training/draft';
import type { Equipment } from '@/training/equipment';
import { PLAN_LIMITS } from '@/training/limits';
import type { NumberRule } from '@/training/numberInput';
import { t } from '@/wording';

const RULES = {
  sets: { bounds: PLAN_LIMITS.sets, kind: 'whole', isRequired: true },
  targetReps: { bounds: PLAN_LIMITS.reps, kind: 'whole', isRequired: true },
  targetSeconds: { bounds: PLAN_LIMITS.seconds, kind: 'seconds', isRequired: true },
  restSec: { bounds: PLAN_LIMITS.restSec, kind: 'seconds', isRequired: true },
} as const satisfies Record<string, NumberRule>;

const FIELD_WIDTHS = { sets: 60, targetReps: 64, targetSeconds: 88, restSec: 80 };
const LONGEST_NOTE = 500;

/** How long the handle is held before its row lifts. */
export const LIFT_MS = 150;

type DraftRowCardProps = {
  row: DraftRow;
  position: number;
  isLast: boolean;
  owned: readonly Equipment[];
  /** The keys of rows that hold refused text, which Save and Start look at. */
  invalidKeys: Set<number>;
};

export const DraftRowCard = memo(function DraftRowCard(props: DraftRowCardProps): ReactElement {
  const { row, owned, invalidKeys } = props;
  const openExercise = useOpenExercise();
  const { exerciseId, key } = row;
  const exercise = findExercise(exerciseId);
  const name = exerciseName(exerciseId);
  const isTimed = exercise?.isTimed ?? row.targetSeconds !== undefined;
  const fields = ['sets', isTimed ? 'targetSeconds' : 'targetReps', 'restSec'] as const;
  const missing = exercise && missingEquipmentText(exercise, owned);
  const convention = conventionText(exerciseId, []);
  const [wantsNote, setWantsNote] = useState(false);
  const hasNote = wantsNote || row.note !== undefined;

  const change = (values: Partial<DraftRow>): void =>
    void changeDraft(draft => withRowChanged(draft, key, values));
  const inputs = useNumberFields(RULES, row, (field, value) => change({ [field]: value }));
  useEffect(() => {
    if (inputs.isInvalid) invalidKeys.add(key);
    return () => void invalidKeys.delete(key);
  }, [inputs.isInvalid, invalidKeys, key]);

  return (
    <View className="pb-3">
      <Card flush className="gap-2 px-4 pt-2 pb-1">
        <ExerciseRow
          exerciseId={exerciseId}
          onPress={() => openExercise(exerciseId)}
          trailing={<DragHandle />}
        />
        {missing && <Fact kind="caution" icon="alert" label={missing} />}
        <View className="flex-row flex-wrap gap-2">
          {fields.map(field => (
            <View key={field} style={textRoom(FIELD_WIDTHS[field])}>
              <Field
                {...inputs.inputOf(field)}
                label={t(`builder.field.${field}`)}
                spokenLabel={t(`builder.spokenField.${field}`, { name })}
                unit={RULES[field].kind === 'seconds' ? t('log.fieldUnit.durationSec') : undefined}
                error={inputs.errorOf(field)}
              />
            </View>
          ))}
        </View>
        {convention ? (
          <Text variant="caption" className="px-1">
            {convention}
          </Text>
        ) : null}
        {hasNote && (
          <Field
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            autoFocus={wantsNote && row.note === undefined}
            label={t('builder.field.note')}
            spokenLabel={t('builder.spokenField.note', { name })}
            value={row.note ?? ''}
            maxLength={LONGEST_NOTE}
            onChangeText={note => change({ note })}
          />
        )}
        <RowActions {...props} onAddNote={hasNote ? undefined : () => setWantsNote(true)} />
      </Card>
    </View>
  );
});

/** Screen readers and keyboards use the move buttons instead. */
function DragHandle(): ReactElement {
  const drag = useReorderableDrag();
  const lift = (): void => {
    haptic('arm');
    drag();
  };
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      delayLongPress={LIFT_MS}
      onLongPress={lift}
      className="-mr-2 size-11 items-center justify-center"
    >
      <Icon name="grip" tone="faint" />
    </Pressable>
  );
}

function RowActions({
  row,
  position,
  isLast,
  onAddNote,
}: DraftRowCardProps & { onAddNote?: () => void }): ReactElement {
  const name = exerciseName(row.exerciseId);
  const moveBy = (step: number): void => {
    haptic('select');
    changeDraft(draft => withRowMoved(draft, position, position + step));
  };
  const remove = (): void => {
    if (!changeDraft(draft => withoutRow(draft, row.key))) return;
    const undo = (): void => void changeDraft(draft => withRowAt(draft, row, position));
    showToast(t('builder.removed', { name }), { action: { label: t('builder.undo'), onPress: undo } });
  };
  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        icon="up"
        label={t('builder.moveUp', { name })}
        disabled={position === 0}
        onPress={() => moveBy(-1)}
      />
      <IconButton
        icon="down"
        label={t('builder.moveDown', { name })}
        disabled={isLast}
        onPress={() => moveBy(1)}
      />
      <View className="flex-1 items-end">
        {onAddNote && (
          <Button
            small
            kind="plain"
            label={t('builder.addNote')}
            spokenLabel={t('builder.addNoteTo', { name })}
            onPress={onAddNote}
          />
        )}
      </View>
      <IconButton icon="delete" label={t('builder.remove', { name })} onPress={remove} />
    </View>
  );
}
