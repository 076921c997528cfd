import type { ReactElement } from 'react';
import { EmptyState, StackPage } from '@/kit';
import type { ScreenProps } from '@/shell/routes';
import { useTrainingLog } from '@/state/history';
import { useSettings } from '@/state/settings';
import { mainExerciseOf } from '@/training/progress';
import { t } from '@/wording';
import { BestSets } from './parts/BestSets';
import { RecentVolume } from './parts/RecentVolume';

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>): ReactElement {
  const log = useTrainingLog();
  const { unit } = useSettings();
  const [last] = log.sessions();
  const exerciseId = route.params?.exerciseId ?? (last && mainExerciseOf(last)) ?? log.exerciseIds().at(0);

  return (
    <StackPage title={t('progress.title')}>
      {exerciseId === undefined ? (
        <EmptyState icon="chart" title={t('progress.empty')} />
      ) : (
        <>
          <BestSets
            key={exerciseId}
            log={log}
            exerciseId={exerciseId}
            unit={unit}
            onChoose={() => navigation.navigate('ExercisePicker', { purpose: 'progress' })}
          />
          <RecentVolume log={log} unit={unit} />
        </>
      )}
    </StackPage>
  );
}
