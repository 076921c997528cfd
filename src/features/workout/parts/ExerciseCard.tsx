import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { findExercise } from '@/catalog/catalog';
import { haptic } from '@/device/haptics';
import { Button, Card, Icon, Tap, Text } from '@/kit';
import { DemoPlayer } from '@/shared/DemoPlayer';
import { doseText, restText } from '@/shared/dose';
import { exerciseName } from '@/shared/exerciseText';
import { conventionText } from '@/shared/logText';
import { Thumbnail } from '@/shared/Thumbnail';
import { changeWorkout } from '@/state/workout';
import { hintFor } from '@/training/hints';
import type { SessionEntry, SetLog } from '@/training/records';
import { fieldsOf } from '@/training/setFields';
import type { WeightUnit } from '@/training/units';
import { addSet, canAddSet, setSkipped } from '@/training/workout';
import { t } from '@/wording';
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

/** Memoised, so that a keystroke redraws one exercise and not the whole workout. */
export const ExerciseCard = memo(function ExerciseCard(props: ExerciseCardProps): ReactElement {
  const { entry, previous, unit, currentSetIndex, isDemoOpen } = props;
  const { exerciseId, order: entryIndex, skipped } = entry;
  const name = exerciseName(exerciseId);
  const fields = fieldsOf(findExercise(exerciseId), entry);
  const convention = conventionText(exerciseId, fields);
  const isComplete = entry.sets.every(set => set.done);

  const change = (step: Parameters<typeof changeWorkout>[0]): void => {
    haptic('select');
    changeWorkout(step);
  };

  return (
    <Card flush kind={currentSetIndex === undefined ? 'plain' : 'lifted'} className="gap-1 p-2">
      <Band {...props} />
      {isDemoOpen && <Demo exerciseId={exerciseId} />}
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
      <View className="flex-row flex-wrap justify-between">
        {!skipped && (
          <Button
            small
            kind="link"
            icon="add"
            label={t('workout.addSet')}
            spokenLabel={t('workout.addSetTo', { name })}
            disabled={!canAddSet(entry)}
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
    </Card>
  );
});

function Band({ entry, currentSetIndex, isDemoOpen, onDemo }: ExerciseCardProps): ReactElement {
  const { exerciseId, skipped, restSec = 0 } = entry;
  const name = exerciseName(exerciseId);
  const dose = { ...entry, sets: entry.sets.length, restSec };
  const target = skipped
    ? t('workout.skipped')
    : [doseText(dose), restText(dose)].filter(Boolean).join(' · ');
  return (
    <Tap
      flat
      label={t('workout.showDemo', { name })}
      accessibilityHint={target}
      aria-expanded={isDemoOpen}
      disabled={!findExercise(exerciseId)}
      onPress={() => onDemo(isDemoOpen ? undefined : entry.order)}
      className="flex-row items-center gap-3 p-2"
    >
      <View>
        <Thumbnail exerciseId={exerciseId} />
        <View className="absolute -right-1 -bottom-1 size-6 items-center justify-center rounded-full border-2 border-panel bg-slab">
          <Icon
            name={isDemoOpen ? 'up' : 'play'}
            size={isDemoOpen ? 14 : 10}
            tone="onSlab"
            filled={!isDemoOpen}
          />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{name}</Text>
        <Text variant="label" tone={currentSetIndex === undefined ? 'faint' : 'emberText'}>
          {target}
        </Text>
      </View>
    </Tap>
  );
}

function Demo({ exerciseId }: { exerciseId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-2 px-1 pb-2">
      <DemoPlayer exerciseId={exerciseId} className="aspect-[5/4] max-h-80 w-full rounded-field" />
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          kind="tint"
          icon="chat"
          label={t('workout.askCoach')}
          className="grow"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Coach', params: { askAbout: exerciseId } }, { pop: true })
          }
        />
        <Button
          small
          kind="sunken"
          label={t('workout.howTo')}
          className="grow"
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
        />
      </View>
    </View>
  );
}
