import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { haptic } from '@/device/haptics';
import { Button, confirm, IconButton, PageFrame, StackPage } from '@/kit';
import { exerciseName } from '@/shared/exerciseText';
import { setText } from '@/shared/logText';
import { dateText, dayText, timeText } from '@/shared/timeText';
import type { ScreenProps } from '@/shell/routes';
import { deletePastSession, savePastSession, usePastSession } from '@/state/history';
import { getPlans, saveAsNewPlan } from '@/state/plans';
import { useSettings } from '@/state/settings';
import { fittedName, performedItems } from '@/training/plans';
import type { Session } from '@/training/records';
import { wasPerformed } from '@/training/sessionFacts';
import type { WeightUnit } from '@/training/units';
import { hasDoneSet, removeSet, type SetPlace } from '@/training/workout';
import { t } from '@/wording';
import { LoggedExercise } from './parts/LoggedExercise';
import { SessionSummary } from './parts/SessionSummary';

function confirmDelete(title: string, message: string): Promise<boolean> {
  return confirm({ title, message, confirmLabel: t('common.delete'), danger: true });
}

async function askToDeleteWorkout(session: Session, message: string): Promise<void> {
  if (await confirmDelete(t('history.deleteWorkoutTitle'), message)) deletePastSession(session.id);
}

async function askToDeleteSet(session: Session, place: SetPlace, unit: WeightUnit): Promise<void> {
  const without = removeSet(session, place);
  if (!hasDoneSet(without)) return askToDeleteWorkout(session, t('history.lastSetMessage'));
  const { exerciseId, sets } = session.entries[place.entryIndex];
  const message = t('history.deleteSetMessage', {
    exercise: exerciseName(exerciseId),
    values: setText(sets[place.setIndex], unit),
  });
  if (await confirmDelete(t('history.deleteSetTitle'), message)) savePastSession(without);
}

/** Also the summary that Finish leads to, where a slip can be corrected at once. */
export function SessionDetailScreen({ navigation, route }: ScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId, isSummary } = route.params;
  const session = usePastSession(sessionId);
  const { unit } = useSettings();
  useEffect(() => {
    if (!session) navigation.goBack();
  }, [session, navigation]);
  if (!session) return <PageFrame>{null}</PageFrame>;

  const when = `${dayText(session.startedAt)}, ${timeText(session.startedAt)}`;
  return (
    <StackPage
      title={isSummary ? t('history.finished') : session.name}
      caption={isSummary ? `${session.name} · ${when}` : when}
      action={
        isSummary ? undefined : (
          <IconButton
            icon="delete"
            label={t('history.deleteWorkout')}
            onPress={() => askToDeleteWorkout(session, t('history.deleteWorkoutMessage'))}
          />
        )
      }
      footer={
        isSummary && (
          <View className="flex-row flex-wrap gap-3">
            <SaveAsPlan session={session} />
            <Button
              label={t('history.done')}
              className="grow"
              onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
            />
          </View>
        )
      }
    >
      <View className="gap-3">
        <SessionSummary session={session} unit={unit} />
        {session.entries.filter(wasPerformed).map(({ order }) => (
          <LoggedExercise
            key={order}
            session={session}
            entryIndex={order}
            unit={unit}
            onDeleteSet={place => askToDeleteSet(session, place, unit)}
          />
        ))}
        {!isSummary && <SaveAsPlan session={session} />}
      </View>
    </StackPage>
  );
}

function SaveAsPlan({ session }: { session: Session }): ReactElement {
  const [isSaved, setSaved] = useState(false);
  const save = (): void => {
    const plain = session.name.trim() || t('workout.unnamed');
    // The plan that the workout came from usually has its name.
    const isTaken = getPlans().some(plan => plan.name === plain);
    const name = fittedName(plain, isTaken ? ` (${dateText(session.startedAt)})` : '');
    if (!saveAsNewPlan({ name, kind: 'plan', source: 'session', items: performedItems(session) })) return;
    haptic('success');
    setSaved(true);
  };
  return (
    <Button
      kind="outline"
      icon={isSaved ? 'saved' : 'save'}
      label={t(isSaved ? 'history.savedAsPlan' : 'history.saveAsPlan')}
      disabled={isSaved || !hasDoneSet(session)}
      onPress={save}
      className="grow"
    />
  );
}
