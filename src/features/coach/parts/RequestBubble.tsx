import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tap, Text } from '@/kit';
import { t } from '@/wording';

const FOLD = { characters: 240, lines: 5 };

/** A long request is folded, or it would push its reply out of view. */
export function RequestBubble({ text }: { text: string }): ReactElement {
  const [isFolded, setFolded] = useState(
    text.length > FOLD.characters || text.split('\n').length > FOLD.lines,
  );
  return (
    <View className="max-w-[85%] self-end rounded-card rounded-br-[8px] bg-slab px-4 py-2.5">
      <Text selectable tone="onSlab" numberOfLines={isFolded ? FOLD.lines : undefined}>
        {text}
      </Text>
      {isFolded && (
        <Tap
          flat
          label={t('coach.showAll')}
          onPress={() => setFolded(false)}
          className="-mb-2 justify-center"
        >
          <Text variant="label" tone="onSlabEmber">
            {t('coach.showAll')}
          </Text>
        </Tap>
      )}
    </View>
  );
}
