import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptic } from '@/device/haptics';
import { Button, choose, showToast } from '@/kit';
import { basePlanOf, saveCards, savedPlanOf } from '@/state/chatCards';
import { usePlans } from '@/state/plans';
import { requestWorkout } from '@/state/workout';
import type { ChatMessage, Plan } from '@/training/records';
import { t } from '@/wording';

type CardActionsProps = { message: ChatMessage; plan: Plan; days: readonly ChatMessage[] };

function askHowToSave({ name }: Plan): Promise<'update' | 'asNew' | undefined> {
  return choose({
    title: t('coach.card.updateTitle', { name }),
    message: t('coach.card.updateMessage'),
    choices: [
      { value: 'update', label: t('coach.card.update') },
      { value: 'asNew', label: t('coach.card.keepBoth') },
    ],
  });
}

export function CardActions({ message, plan, days }: CardActionsProps): ReactElement {
  const navigation = useNavigation();
  const plans = usePlans();
  const saved = savedPlanOf(message, plans);
  const unsaved = days.filter(day => !savedPlanOf(day, plans));
  const { name, items } = plan;
  const showPlans = (): void => navigation.navigate('Tabs', { screen: 'Plans' });

  const save = async (): Promise<void> => {
    const [base] = unsaved.flatMap(day => basePlanOf(day, plans) ?? []);
    const mode = base ? await askHowToSave(base) : 'asNew';
    if (!mode || !saveCards(unsaved, mode)) return;
    haptic('success');
    showToast(
      mode === 'update'
        ? t('coach.card.updatedToast', { name: base.name })
        : t('coach.card.savedToast', { count: unsaved.length }),
    );
    showPlans();
  };

  const saveLabels =
    unsaved.length > 1
      ? { label: t('coach.card.saveAll', { count: unsaved.length }) }
      : { label: t('common.save'), spokenLabel: t('coach.card.save', { name }) };
  const saveButton = saved
    ? ({
        icon: 'saved',
        label: t('coach.card.saved'),
        spokenLabel: t('coach.card.savedSpoken', { name }),
        onPress: showPlans,
      } as const)
    : ({ icon: 'save', ...saveLabels, onPress: save } as const);

  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      <Button
        small
        kind="accentOnSlab"
        icon="play"
        iconFilled
        label={t('common.start')}
        spokenLabel={t('coach.card.start', { name })}
        onPress={() => requestWorkout({ name, items, planId: saved?.id })}
        className="min-w-28 grow"
      />
      <Button small kind="onSlab" {...saveButton} className="min-w-28 grow" />
    </View>
  );
}
