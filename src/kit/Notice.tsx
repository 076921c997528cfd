import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeProps = { title: string; message?: string; icon?: IconName; children?: ReactNode };

/** Something that the trainee should know, which stays until it is no longer true. */
export function Notice({ title, message, icon = 'alert', children }: NoticeProps): ReactElement {
  return (
    <View role="alert" className="flex-row gap-3 rounded-card border border-rule bg-panel p-4">
      <Icon name={icon} tone="caution" />
      <View className="flex-1 gap-1">
        <Text variant="bodyBold">{title}</Text>
        {message ? (
          <Text variant="caption" tone="soft">
            {message}
          </Text>
        ) : null}
        {children ? <View className="mt-2 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
