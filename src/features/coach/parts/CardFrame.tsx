import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/kit';

type CardFrameProps = { head: ReactNode; children: ReactNode; testID: string };

/** The shape that a plan has both while it streams in and when it is finished. */
export function CardFrame({ head, children, testID }: CardFrameProps): ReactElement {
  return (
    <View testID={testID} className="rounded-hero bg-panel p-1.5 shadow-card">
      <View className="gap-3 rounded-card bg-slab p-4">{head}</View>
      <View className="py-1">{children}</View>
    </View>
  );
}

export function CardRow({ isFirst, children }: { isFirst: boolean; children: ReactNode }): ReactElement {
  return (
    <View testID="plan-item" className={`mx-2.5 py-0.5 ${isFirst ? '' : 'border-t border-rule'}`}>
      {children}
    </View>
  );
}

export function UnderstoodChips({ labels }: { labels: readonly string[] }): ReactElement | null {
  if (labels.length === 0) return null;
  return (
    <View testID="understood" className="flex-row flex-wrap gap-1.5">
      {labels.map(label => (
        <Fact key={label} kind="onSlab" label={label} />
      ))}
    </View>
  );
}
