import { createContext, use } from 'react';

/** The few words that the kit's own controls need. */
export type KitLabels = Record<'back' | 'cancel' | 'close' | 'clearSearch' | 'delete', string>;

export const KitLabelsContext = createContext<KitLabels | undefined>(undefined);

export function useKitLabels(): KitLabels {
  const labels = use(KitLabelsContext);
  if (!labels) throw new Error('Kit controls must be rendered inside KitProvider.');
  return labels;
}
