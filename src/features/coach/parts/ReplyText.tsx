import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact, Text } from '@/kit';
import { MarkedLine } from '@/shared/MarkedLine';
import type { ChatMessage } from '@/training/records';
import { t } from '@/wording';
import { linesOf } from '../thread';

export function ReplyText({ text, status }: Pick<ChatMessage, 'text' | 'status'>): ReactElement {
  return (
    <View className="gap-1.5">
      {status !== 'done' && <Fact kind="caution" icon="alert" label={t(`coach.status.${status}`)} />}
      {linesOf(text).map((line, index) => (
        <View key={index} className={line.startsParagraph ? 'mt-1.5' : ''}>
          {line.marker ? (
            <MarkedLine marker={line.marker} text={line.text} />
          ) : (
            <Text selectable>{line.text}</Text>
          )}
        </View>
      ))}
    </View>
  );
}
