import { useMemo, useState, type ReactElement } from 'react';
import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { haptic } from '@/device/haptics';
import { Button, StackPage } from '@/kit';
import type { ScreenProps } from '@/shell/routes';
import { addToDraft } from '@/state/draft';
import { useTrainingLog } from '@/state/history';
import { t } from '@/wording';
import { ExerciseGrid } from './parts/ExerciseGrid';
import { useBrowser } from './useBrowser';

type PickerProps = ScreenProps<'ExercisePicker'>;

export function ExercisePickerScreen(props: PickerProps): ReactElement {
  return props.route.params.purpose === 'builder' ? (
    <DraftPicker {...props} />
  ) : (
    <ProgressPicker {...props} />
  );
}

/** Any number of exercises, added in the order that they were tapped. */
function DraftPicker({ navigation }: PickerProps): ReactElement {
  const browser = useBrowser();
  const [picked, setPicked] = useState<readonly Exercise[]>([]);

  const toggle = (exercise: Exercise): void => {
    haptic('select');
    setPicked(before =>
      before.includes(exercise) ? before.filter(other => other !== exercise) : [...before, exercise],
    );
  };
  const add = (): void => {
    const notAdded = picked.filter(exercise => !addToDraft(exercise));
    setPicked(notAdded);
    if (notAdded.length === 0) navigation.goBack();
  };

  const label =
    picked.length > 0 ? t('library.picker.add', { count: picked.length }) : t('library.picker.choose');
  return (
    <StackPage
      modal
      hasList
      title={t('library.picker.builder')}
      footer={<Button label={label} disabled={picked.length === 0} onPress={add} />}
    >
      <ExerciseGrid browser={browser} picked={picked} onPress={toggle} />
    </StackPage>
  );
}

/** One of the exercises that have been logged. */
function ProgressPicker({ navigation }: PickerProps): ReactElement {
  const log = useTrainingLog();
  const logged = useMemo(() => log.exerciseIds().flatMap(id => findExercise(id) ?? []), [log]);
  const browser = useBrowser(logged);
  return (
    <StackPage modal hasList title={t('library.picker.progress')}>
      <ExerciseGrid
        browser={browser}
        onPress={({ id }) => navigation.popTo('Progress', { exerciseId: id })}
      />
    </StackPage>
  );
}
