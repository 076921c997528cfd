import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const SURFACES = {
  plain: 'border border-rule bg-panel',
  lifted: 'bg-panel shadow-row',
  charcoal: 'bg-slab',
} as const;

type CardProps = ViewProps & {
  kind?: keyof typeof SURFACES;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
};

export function Card({ kind = 'lifted', flush, className = '', ...rest }: CardProps): ReactElement {
  return <View className={`rounded-card ${SURFACES[kind]} ${flush ? '' : 'p-4'} ${className}`} {...rest} />;
}
