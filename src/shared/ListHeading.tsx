import type { ReactElement } from 'react';
import { Text } from '@/kit';

/** A section's title as a row of a virtualised list. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" role="heading" aria-level={2} className="px-1 pt-3 pb-2">
      {title}
    </Text>
  );
}
