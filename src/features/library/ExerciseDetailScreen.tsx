import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { haptic } from '@/device/haptics';
import { Button, EmptyState, Fact, IconButton, showToast, StackPage, toggleState } from '@/kit';
import { DemoPlayer } from '@/shared/DemoPlayer';
import { EQUIPMENT_ICONS } from '@/shared/equipmentIcons';
import type { ScreenProps } from '@/shell/routes';
import { addToDraft } from '@/state/draft';
import { toggleFavorite, useIsFavorite } from '@/state/plans';
import { t } from '@/wording';
import { alsoNeedsText } from './alsoNeedsText';
import { FormGuide } from './parts/FormGuide';
import { LastPerformance } from './parts/LastPerformance';
import { MuscleMap } from './parts/MuscleMap';
import { RelatedExercises } from './parts/RelatedExercises';

export function ExerciseDetailScreen({ route, navigation }: ScreenProps<'ExerciseDetail'>): ReactElement {
  const exercise = findExercise(route.params.exerciseId);
  if (!exercise) {
    return (
      <StackPage title={t('exercise.unknown')}>
        <EmptyState icon="noMatch" title={t('library.detail.unknownMessage')} />
      </StackPage>
    );
  }

  const askCoach = (): void =>
    navigation.popTo('Tabs', { screen: 'Coach', params: { askAbout: exercise.id } });
  const add = (): void => {
    if (!addToDraft(exercise)) return;
    haptic('step');
    const onPress = (): void => navigation.navigate('Builder', undefined, { pop: true });
    showToast(t('library.detail.added'), { action: { label: t('library.detail.openBuilder'), onPress } });
  };

  return (
    <StackPage
      title={exercise.name}
      action={<FavoriteButton exercise={exercise} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button kind="outline" label={t('library.detail.ask')} onPress={askCoach} className="grow" />
          <Button label={t('library.detail.add')} onPress={add} className="grow" />
        </View>
      }
    >
      <View className="gap-3">
        <DemoPlayer exerciseId={exercise.id} />
        <Facts exercise={exercise} />
      </View>
      <LastPerformance exercise={exercise} />
      <FormGuide exercise={exercise} />
      <MuscleMap exercise={exercise} />
      <RelatedExercises exercise={exercise} />
    </StackPage>
  );
}

function FavoriteButton({ exercise }: { exercise: Exercise }): ReactElement {
  const isFavorite = useIsFavorite(exercise.id);
  return (
    <IconButton
      icon="star"
      kind={isFavorite ? 'link' : 'plain'}
      iconFilled={isFavorite}
      label={t('library.detail.favorite')}
      {...toggleState(isFavorite)}
      onPress={() => toggleFavorite(exercise) && haptic('select')}
    />
  );
}

function Facts({ exercise }: { exercise: Exercise }): ReactElement {
  const alsoNeeds = alsoNeedsText(exercise);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Fact kind="accent" label={t(`exercise.category.${exercise.category}`)} />
      <Fact label={t(`exercise.level.${exercise.level}`)} />
      {exercise.equipment.map(kind => (
        <Fact key={kind} icon={EQUIPMENT_ICONS[kind]} label={t(`exercise.equipment.${kind}`)} />
      ))}
      {alsoNeeds && <Fact kind="caution" label={alsoNeeds} />}
      {exercise.isOneSided && <Fact label={t('library.detail.oneSided')} />}
      {exercise.isTimed && <Fact icon="timer" label={t('library.detail.timed')} />}
    </View>
  );
}
