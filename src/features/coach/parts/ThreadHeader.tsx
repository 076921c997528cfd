import type { ReactElement } from 'react';
import { View } from 'react-native';
import { confirm, IconButton, Text } from '@/kit';
import { clearChat } from '@/state/coach';
import { t } from '@/wording';

async function confirmAndClear(): Promise<void> {
  const question = { title: t('coach.clearTitle'), message: t('coach.clearMessage') };
  if (await confirm({ ...question, confirmLabel: t('coach.clearConfirm'), danger: true })) clearChat();
}

/** Slimmer than a tab's header, since it stays in view above the thread. */
export function ThreadHeader({ caption }: { caption?: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 border-b border-rule py-1.5 pr-3 pl-5">
      <Text variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.5}>
        {t('coach.title')}
      </Text>
      <Text variant="caption" numberOfLines={1} className="flex-1">
        {caption}
      </Text>
      <IconButton icon="delete" label={t('coach.clear')} onPress={confirmAndClear} />
    </View>
  );
}
