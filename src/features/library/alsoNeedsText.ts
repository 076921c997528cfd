import type { Exercise } from '@/catalog/exercise';
import { t } from '@/wording';

export function alsoNeedsText({ alsoNeeds }: Exercise): string | undefined {
  if (alsoNeeds.length === 0) return undefined;
  return t('library.alsoNeeds', { extras: alsoNeeds.map(extra => t(`exercise.extra.${extra}`)).join(', ') });
}
