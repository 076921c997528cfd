import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findExercise } from '@/catalog/catalog';
import { Icon, Tap, Text } from '@/kit';
import { DemoPlayer } from '@/shared/DemoPlayer';
import { ExerciseRow } from '@/shared/ExerciseRow';
import { useOpenExercise } from '@/shared/useOpenExercise';
import type { ChatMessage } from '@/training/records';
import { t } from '@/wording';
import { ReplyText } from './ReplyText';

type TextReplyProps = { message: Pick<ChatMessage, 'text' | 'status' | 'exerciseIds'>; autoPlay?: boolean };

export const COACH_BUBBLE = 'rounded-card rounded-tl-[8px] bg-panel shadow-row';

export function TextReply({ message, autoPlay }: TextReplyProps): ReactElement {
  const openExercise = useOpenExercise();
  const [featured, ...others] = [...new Set(message.exerciseIds)].flatMap(id => findExercise(id) ?? []);
  return (
    <View testID="reply" className={`${COACH_BUBBLE} ${featured ? '' : 'max-w-[92%] self-start'}`}>
      <View className="px-4 py-3">
        <ReplyText text={message.text} status={message.status} />
      </View>
      {featured && (
        <View className="px-2 pb-1">
          <DemoPlayer exerciseId={featured.id} autoPlay={autoPlay} className="h-60 rounded-field" />
          <Tap
            flat
            label={t('exercise.open', { name: featured.name })}
            onPress={() => openExercise(featured.id)}
            className="min-h-12 flex-row items-center gap-2 px-2"
          >
            <Text variant="bodyBold" className="flex-1">
              {featured.name}
            </Text>
            <Icon name="forward" size={18} tone="faint" />
          </Tap>
          {others.map(({ id }) => (
            <View key={id} className="mx-2 border-t border-rule">
              <ExerciseRow exerciseId={id} onPress={() => openExercise(id)} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
