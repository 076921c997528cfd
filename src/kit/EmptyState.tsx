import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

type EmptyStateProps = { icon: IconName; title: string; message?: string; action?: ReactNode };

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center rounded-hero border border-dashed border-edge px-6 py-10">
      <IconTile large name={icon} />
      <Text variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="soft" className="mt-1.5 text-center">
          {message}
        </Text>
      ) : null}
      {action ? <View className="mt-6 max-w-full">{action}</View> : null}
    </View>
  );
}
