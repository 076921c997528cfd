import { estimateMinutes } from '@/training/estimate';
import type { Plan } from '@/training/records';
import { t } from '@/wording';

export function cardSummary({ name, items }: Plan): string {
  const exercises = t('common.exercises', { count: items.length });
  return t('coach.card.spoken', { name, exercises, minutes: Math.max(1, estimateMinutes(items)) });
}
