import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact, IconButton, Text } from '@/kit';
import { exerciseName } from '@/shared/exerciseText';
import { MarkedLine } from '@/shared/MarkedLine';
import { PlanItemLine } from '@/shared/PlanItemLine';
import { planSizeText } from '@/shared/planText';
import { useOpenExercise } from '@/shared/useOpenExercise';
import { cardsSavedWith } from '@/state/chatCards';
import { useSettings } from '@/state/settings';
import type { ChatMessage, Plan } from '@/training/records';
import { t } from '@/wording';
import { CardActions } from './CardActions';
import { CardFrame, CardRow, UnderstoodChips } from './CardFrame';
import { ReplyText } from './ReplyText';

const UNBROKEN_TIMES = '\u00a0×\u00a0';

type PlanCardProps = {
  message: ChatMessage;
  plan: Plan;
  /** The replies of the same turn, among which are the other days of a programme. */
  siblings: readonly ChatMessage[];
  onSwap: (itemIndex: number) => void;
};

export function PlanCard({ message, plan, siblings, onSwap }: PlanCardProps): ReactElement {
  const { equipment } = useSettings();
  const openExercise = useOpenExercise();
  const days = cardsSavedWith(message, siblings);

  // Only the opening paragraph stands above the exercises, so that they are in view at once.
  const [opening, ...advice] = message.text.split('\n\n');

  const head = (
    <>
      <View className="gap-0.5">
        {days.length > 1 && (
          <Text variant="overline" tone="onSlabEmber">
            {t('coach.card.day', { day: days.indexOf(message) + 1, days: days.length })}
          </Text>
        )}
        <Text variant="title" tone="onSlab" role="heading" aria-level={2}>
          {plan.name}
        </Text>
        <Text testID="plan-size" variant="label" tone="onSlabSoft">
          {planSizeText(plan.items)}
        </Text>
      </View>
      <UnderstoodChips labels={message.card?.understood ?? []} />
      <CardActions message={message} plan={plan} days={days} />
    </>
  );

  return (
    <CardFrame testID="plan-card" head={head}>
      <CardNotes message={{ ...message, text: opening }} />
      {plan.items.map((item, index) => (
        <CardRow key={index} isFirst={index === 0}>
          <PlanItemLine
            item={item}
            owned={equipment}
            onPress={() => openExercise(item.exerciseId)}
            trailing={
              <IconButton
                icon="swap"
                label={t('coach.swap.open', { name: exerciseName(item.exerciseId) })}
                onPress={() => onSwap(index)}
                className="-mr-2.5"
              />
            }
          />
        </CardRow>
      ))}
      {advice.length > 0 && (
        <View className="mx-2.5 border-t border-rule py-3">
          <ReplyText text={advice.join('\n\n')} status="done" />
        </View>
      )}
    </CardFrame>
  );
}

/** What the coach says of the plan, what it left out, and what changed. */
function CardNotes({ message: { text, status, card } }: { message: ChatMessage }): ReactElement | null {
  const { removed = 0, trimmed = 0, changes = [] } = card ?? {};
  if (!text && status === 'done' && removed + trimmed + changes.length === 0) return null;
  return (
    <View className="gap-2.5 px-2.5 py-2">
      <ReplyText text={text} status={status} />
      {removed + trimmed > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {removed > 0 && (
            <Fact kind="caution" icon="alert" label={t('coach.card.removed', { count: removed })} />
          )}
          {trimmed > 0 && <Fact icon="clock" label={t('coach.card.trimmed', { count: trimmed })} />}
        </View>
      )}
      {changes.length > 0 && (
        <View testID="plan-changes" className="gap-1 rounded-tile bg-emberWash p-3">
          <Text variant="overline" tone="emberText">
            {t('coach.card.changes')}
          </Text>
          {changes.map((change, index) => (
            <MarkedLine key={index} text={change.replaceAll(' × ', UNBROKEN_TIMES)} />
          ))}
        </View>
      )}
    </View>
  );
}
