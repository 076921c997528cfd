import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type SectionProps = { title: string; footnote?: string; children: ReactNode };

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="overline" role="heading" aria-level={2} className="px-1">
        {title}
      </Text>
      {children}
      {footnote ? (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
