import type { ReactElement } from 'react';
import { EXERCISES } from '@/catalog/catalog';
import { PageFrame, TabHeader } from '@/kit';
import { useOpenExercise } from '@/shared/useOpenExercise';
import { t } from '@/wording';
import { ExerciseGrid } from './parts/ExerciseGrid';
import { useBrowser } from './useBrowser';

export function LibraryScreen(): ReactElement {
  const browser = useBrowser();
  const openExercise = useOpenExercise();
  const [shown, total] = [browser.shown.length, EXERCISES.length];
  const caption =
    shown === total ? t('common.exercises', { count: total }) : t('library.shown', { shown, total });
  return (
    <PageFrame inTabs>
      <ExerciseGrid
        browser={browser}
        header={<TabHeader title={t('library.title')} caption={caption} />}
        onPress={({ id }) => openExercise(id)}
      />
    </PageFrame>
  );
}
