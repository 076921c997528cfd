import { useMemo, useState } from 'react';
import type { Exercise } from '@/catalog/exercise';
import { useSettings } from '@/state/settings';
import { browse, type Filters } from './browse';

export type Browser = ReturnType<typeof browse> & {
  filters: Filters;
  change: (change: Partial<Filters>) => void;
  /** A choice among given exercises has no equipment filter. */
  hasEquipmentFilter: boolean;
};

export function useBrowser(within?: readonly Exercise[]): Browser {
  const { equipment } = useSettings();
  const [filters, setFilters] = useState<Filters>({ query: '', onlyMine: !within });
  // Not deferred: FlashList drops its layouts while it renders, and throws if that render is then held back.
  const result = useMemo(() => browse(filters, equipment, within), [filters, equipment, within]);
  const change = (changed: Partial<Filters>): void => setFilters(current => ({ ...current, ...changed }));
  return { ...result, filters, change, hasEquipmentFilter: !within };
}
