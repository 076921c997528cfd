import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { findExercise } from '@/catalog/catalog';
import { haptic } from '@/device/haptics';
import { Button, Card, Text } from '@/kit';
import { doseText, restText } from '@/shared/dose';
import { exerciseName } from '@/shared/exerciseText';
import { conventionText } from '@/shared/logText';
import { changeWorkout } from '@/state/workout';
import { hintFor } from '@/training/hints';
import { DEFAULT_REST_SEC } from '@/training/plans';
import type { SessionEntry, SetLog } from '@/training/records';
import { fieldsOf } from '@/training/setFields';
import type { WeightUnit } from '@/training/units';
import { addSet, canAddSet, setSkipped } from '@/training/workout';
import { t } from '@/wording';
import { ExerciseBand } from './ExerciseBand';
import { SetRow } from './SetRow';

type ExerciseCardProps = {
  entry: SessionEntry;
  /** Last time's sets, for the hints. */
  previous: readonly SetLog[] | undefined;
  unit: WeightUnit;
  /** Given when the set to do now is one of this exercise. */
  currentSetIndex: number | undefined;
  isDemoOpen: boolean;
  onDemo: (entryIndex: number | undefined) => void;
};

/** It and its parts are memoised, so that a keystroke redraws one row and not the whole workout. */
export const ExerciseCard = memo(function ExerciseCard(props: ExerciseCardProps): ReactElement {
  const { entry, previous, unit, currentSetIndex, isDemoOpen, onDemo } = props;
  const { exerciseId, order: entryIndex, skipped } = entry;
  const name = exerciseName(exerciseId);
  const fields = fieldsOf(findExercise(exerciseId), entry);
  const convention = conventionText(exerciseId, fields);
  const dose = { ...entry, sets: entry.sets.length, restSec: entry.restSec ?? DEFAULT_REST_SEC };
  const target = skipped
    ? t('workout.skipped')
    : [doseText(dose), restText(dose)].filter(Boolean).join(' · ');

  return (
    <Card flush kind={currentSetIndex === undefined ? 'plain' : 'lifted'} className="gap-1 p-2">
      <ExerciseBand
        exerciseId={exerciseId}
        entryIndex={entryIndex}
        target={target}
        isCurrent={currentSetIndex !== undefined}
        isDemoOpen={isDemoOpen}
        onDemo={onDemo}
      />
      {!skipped && (entry.note || convention) ? (
        <View className="gap-0.5 px-2 pb-1">
          {entry.note ? (
            <Text variant="caption" tone="soft">
              {entry.note}
            </Text>
          ) : null}
          {convention ? <Text variant="caption">{convention}</Text> : null}
        </View>
      ) : null}
      {entry.sets.map(
        (set, setIndex) =>
          (set.done || !skipped) && (
            <SetRow
              // Text typed in one unit must not be read in the other.
              key={`${setIndex} ${unit}`}
              set={set}
              place={{ entryIndex, setIndex }}
              exercise={name}
              fields={fields}
              hint={set.done ? {} : hintFor(entry, setIndex, previous, fields)}
              unit={unit}
              isCurrent={setIndex === currentSetIndex}
            />
          ),
      )}
      <Actions
        entryIndex={entryIndex}
        name={name}
        skipped={skipped}
        isFull={!canAddSet(entry)}
        isComplete={entry.sets.every(set => set.done)}
      />
    </Card>
  );
});

type ActionsProps = {
  entryIndex: number;
  name: string;
  skipped?: boolean;
  isFull: boolean;
  isComplete: boolean;
};

const Actions = memo(function Actions({
  entryIndex,
  name,
  skipped,
  isFull,
  isComplete,
}: ActionsProps): ReactElement {
  const change = (step: Parameters<typeof changeWorkout>[0]): void => {
    haptic('select');
    changeWorkout(step);
  };
  return (
    <View className="flex-row flex-wrap justify-between">
      {!skipped && (
        <Button
          small
          kind="link"
          icon="add"
          label={t('workout.addSet')}
          spokenLabel={t('workout.addSetTo', { name })}
          disabled={isFull}
          onPress={() => change(session => addSet(session, entryIndex))}
        />
      )}
      {(skipped || !isComplete) && (
        <Button
          small
          kind="plain"
          icon={skipped ? 'undo' : 'skip'}
          label={t(skipped ? 'workout.unskip' : 'workout.skip')}
          spokenLabel={t(skipped ? 'workout.unskipName' : 'workout.skipName', { name })}
          onPress={() => change(session => setSkipped(session, entryIndex, !skipped))}
        />
      )}
    </View>
  );
});
