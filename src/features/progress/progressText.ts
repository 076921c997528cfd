import { valueText, volumeText } from '@/shared/logText';
import { dateText } from '@/shared/timeText';
import type { Trend } from '@/training/progress';
import type { CategoryWork } from '@/training/sessionFacts';
import type { WeightUnit } from '@/training/units';
import { t } from '@/wording';

export function trendFigures({ field, points }: Trend, unit: WeightUnit): { latest: string; best: string } {
  const values = points.map(point => point.value);
  return {
    latest: valueText(field, values[values.length - 1], unit),
    best: valueText(field, Math.max(...values), unit),
  };
}

/** The line chart in words. */
export function trendSummary(trend: Trend, unit: WeightUnit): string {
  const { field, points } = trend;
  const { latest, best } = trendFigures(trend, unit);
  const lastDay = dateText(points[points.length - 1].startedAt);
  if (points.length === 1) return t('progress.onePoint', { value: latest, day: lastDay });
  return t('progress.trend', {
    workouts: t('log.workouts', { count: points.length }),
    first: valueText(field, points[0].value, unit),
    firstDay: dateText(points[0].startedAt),
    last: latest,
    lastDay,
    best,
  });
}

/** The bar chart in words. `work` has the most volume first. */
export function volumeSummary(work: readonly CategoryWork[], workoutCount: number, unit: WeightUnit): string {
  const workouts = t('log.workouts', { count: workoutCount });
  const sets = t('common.sets', { count: work.reduce((sum, each) => sum + each.sets, 0) });
  const volume = volumeText(
    work.reduce((sum, each) => sum + each.volumeKg, 0),
    unit,
  );
  if (!volume) return t('progress.setsSummary', { workouts, sets });
  return t('progress.volumeSummary', {
    workouts,
    sets,
    volume,
    category: t(`exercise.category.${work[0].category}`),
  });
}
