import { memo, type ReactElement, useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useScreenAwake } from '@/device/keepAwake';
import { Button, LIST_PROPS, PageFrame } from '@/kit';
import type { ScreenProps } from '@/shell/routes';
import { useTrainingLog } from '@/state/history';
import { useSettings } from '@/state/settings';
import { getWorkout, useWorkout } from '@/state/workout';
import { previousSets } from '@/training/hints';
import type { Session } from '@/training/records';
import { currentSet, setCounts } from '@/training/workout';
import { t } from '@/wording';
import { askToDiscard, askToFinish, type Ending } from './flows';
import { ExerciseCard } from './parts/ExerciseCard';
import { RestBar } from './parts/RestBar';
import { WorkoutHeader } from './parts/WorkoutHeader';
import { useFollowCurrent } from './useFollowCurrent';
import { nextText } from './workoutText';

export function WorkoutScreen({ navigation }: ScreenProps<'Workout'>): ReactElement {
  const session = useWorkout();
  useScreenAwake();

  const end = useCallback(
    async (ask: (current: Session) => Promise<Ending>) => {
      const current = getWorkout();
      if (!current) return;
      const ending = await ask(current);
      if (ending === 'finished')
        navigation.replace('SessionDetail', { sessionId: current.id, isSummary: true });
      if (ending === 'discarded') navigation.goBack();
    },
    [navigation],
  );
  const finish = useCallback(() => end(askToFinish), [end]);
  const discard = useCallback(() => end(askToDiscard), [end]);

  // The workout is gone a moment before the screen is.
  if (!session) return <PageFrame>{null}</PageFrame>;
  return (
    <PageFrame>
      <WorkoutHeader
        name={session.name}
        startedAt={session.startedAt}
        {...setCounts(session)}
        onFinish={finish}
      />
      <Exercises session={session}>
        <EndButtons onFinish={finish} onDiscard={discard} />
      </Exercises>
      {session.rest && <RestBar rest={session.rest} next={nextText(session)} />}
    </PageFrame>
  );
}

type EndButtonsProps = { onFinish: () => void; onDiscard: () => void };

const EndButtons = memo(function EndButtons({ onFinish, onDiscard }: EndButtonsProps): ReactElement {
  return (
    <View className="mt-3 gap-1">
      <Button kind="charcoal" icon="finish" label={t('workout.finishWorkout')} onPress={onFinish} />
      <Button kind="plain" label={t('workout.discardWorkout')} onPress={onDiscard} />
    </View>
  );
});

function Exercises({ session, children }: { session: Session; children: ReactElement }): ReactElement {
  const { unit } = useSettings();
  const log = useTrainingLog();
  const [demoIndex, setDemoIndex] = useState<number>();
  const current = currentSet(session);
  const { scrollProps, onCardLayout } = useFollowCurrent(current?.entryIndex);
  return (
    <ScrollView {...LIST_PROPS} {...scrollProps} className="flex-1">
      <View className="gap-3 pt-1">
        {session.entries.map((entry, entryIndex) => (
          <View key={`${entryIndex} ${entry.exerciseId}`} onLayout={event => onCardLayout(entryIndex, event)}>
            <ExerciseCard
              entry={entry}
              previous={previousSets(log, session, entryIndex)}
              unit={unit}
              currentSetIndex={current?.entryIndex === entryIndex ? current.setIndex : undefined}
              isDemoOpen={demoIndex === entryIndex}
              onDemo={setDemoIndex}
            />
          </View>
        ))}
        {children}
      </View>
    </ScrollView>
  );
}
