import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { findExercise } from '@/catalog/catalog';
import { Button, Icon, Tap, Text } from '@/kit';
import { DemoPlayer } from '@/shared/DemoPlayer';
import { exerciseName } from '@/shared/exerciseText';
import { Thumbnail } from '@/shared/Thumbnail';
import { useOpenExercise } from '@/shared/useOpenExercise';
import { t } from '@/wording';

type ExerciseBandProps = {
  exerciseId: string;
  entryIndex: number;
  /** "3 × 8 · 90 s rest". */
  target: string;
  isCurrent: boolean;
  isDemoOpen: boolean;
  onDemo: (entryIndex: number | undefined) => void;
};

/** The head of an exercise, which unfolds its demo. */
export const ExerciseBand = memo(function ExerciseBand(props: ExerciseBandProps): ReactElement {
  const { exerciseId, entryIndex, target, isCurrent, isDemoOpen, onDemo } = props;
  const name = exerciseName(exerciseId);
  return (
    <>
      <Tap
        flat
        label={t('workout.showDemo', { name })}
        accessibilityHint={target}
        aria-expanded={isDemoOpen}
        disabled={!findExercise(exerciseId)}
        onPress={() => onDemo(isDemoOpen ? undefined : entryIndex)}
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
          <Text variant="label" tone={isCurrent ? 'emberText' : 'faint'}>
            {target}
          </Text>
        </View>
      </Tap>
      {isDemoOpen && <Demo exerciseId={exerciseId} />}
    </>
  );
});

function Demo({ exerciseId }: { exerciseId: string }): ReactElement {
  const navigation = useNavigation();
  const openExercise = useOpenExercise();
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
          onPress={() => openExercise(exerciseId)}
        />
      </View>
    </View>
  );
}
