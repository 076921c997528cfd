import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/kit';
import { useCanSend, useIsGenerating } from '@/state/coach';
import { t } from '@/wording';
import { ask } from '../ask';
import { followUpsOf, isUnfinished, type Turn } from '../thread';
import { PendingReply } from './PendingReply';
import { PlanCard } from './PlanCard';
import { RequestBubble } from './RequestBubble';
import type { SwapTarget } from './SwapSheet';
import { TextReply } from './TextReply';

type TurnViewProps = { turn: Turn; isLatest: boolean; onSwap: (target: SwapTarget) => void };

export function TurnView({ turn, isLatest, onSwap }: TurnViewProps): ReactElement {
  const { request, replies } = turn;
  const isPending = useIsGenerating() && isLatest;
  const canSend = useCanSend();
  return (
    <View testID={isLatest ? 'latest-turn' : undefined} className="gap-3">
      {request && <RequestBubble text={request.text} />}
      {replies.map(reply =>
        reply.planDraft ? (
          <PlanCard
            key={reply.id}
            message={reply}
            plan={reply.planDraft}
            siblings={replies}
            onSwap={itemIndex => onSwap({ message: reply, itemIndex })}
          />
        ) : (
          <TextReply key={reply.id} message={reply} autoPlay={isLatest} />
        ),
      )}
      {isPending && replies.length === 0 && <PendingReply />}
      {/* A request is stored before the coach starts, so one with no reply was cut off when the app closed. */}
      {!isPending && replies.length === 0 && (
        <TextReply message={{ text: t('coach.cutOff'), status: 'stopped' }} />
      )}
      {isLatest && canSend && (
        <View className="flex-row flex-wrap gap-2">
          {request && isUnfinished(turn) && (
            <Chip icon="repeat" label={t('common.tryAgain')} onPress={() => ask(request.text)} />
          )}
          {followUpsOf(turn).map(key => (
            <Chip
              key={key}
              icon={key === 'undo' ? 'undo' : undefined}
              label={t(`coach.followUp.${key}`)}
              onPress={() => ask(t(`coach.followUp.${key}`))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
