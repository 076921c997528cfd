import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from './Button';
import { useKitLabels } from './labels';
import { Text } from './Text';

export type HeaderProps = { title: string; caption?: string; action?: ReactNode };

/** A tab's big title, a caption that states a live fact, and one action. */
export function TabHeader({ title, caption, action }: HeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 pt-4">
      <View className="shrink grow basis-36">
        <Text variant="display" role="heading" aria-level={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {action}
    </View>
  );
}

export type StackHeaderProps = HeaderProps & {
  /** Shows Cancel in place of the back arrow. */
  modal?: boolean;
  /** Defaults to going back. */
  onLeave?: () => void;
};

export function StackHeader({ title, caption, action, modal, onLeave }: StackHeaderProps): ReactElement {
  const labels = useKitLabels();
  const navigation = useNavigation();
  const leave = onLeave ?? (() => navigation.goBack());
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-rule py-1.5 pr-3 pl-2">
      {modal ? (
        <Button small kind="plain" label={labels.cancel} onPress={leave} />
      ) : (
        <IconButton icon="back" label={labels.back} onPress={leave} />
      )}
      <View className={`flex-1 ${modal ? 'items-center' : ''}`}>
        <Text variant="heading" role="heading" aria-level={1} numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" className="tabular-nums" maxFontSizeMultiplier={1.5}>
            {caption}
          </Text>
        ) : null}
      </View>
      {action ?? (modal && <View className="w-19" />)}
    </View>
  );
}
