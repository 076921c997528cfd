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
  const caption = t('library.shown', { shown: browser.shown.length, total: EXERCISES.length });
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
