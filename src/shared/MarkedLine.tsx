import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/kit';

/** One line of a list, whose text wraps clear of its bullet or number. */
export function MarkedLine({ marker = '•', text }: { marker?: string; text: string }): ReactElement {
  const isBullet = marker === '•';
  return (
    <View className="flex-row gap-2">
      <Text
        variant="bodyBold"
        tone="emberText"
        aria-hidden={isBullet}
        className={isBullet ? '' : 'tabular-nums'}
      >
        {marker}
      </Text>
      <Text selectable className="shrink">
        {text}
      </Text>
    </View>
  );
}
