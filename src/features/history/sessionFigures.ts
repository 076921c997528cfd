import { categoryOf, volumeText } from '@/shared/logText';
import { durationText } from '@/shared/timeText';
import type { Session } from '@/training/records';
import { doneSets, durationSeconds, volumeKg } from '@/training/sessionFacts';
import type { WeightUnit } from '@/training/units';
import { t } from '@/wording';

export type Figure = { label: string; value: string };

export function sessionFigures(session: Session, unit: WeightUnit): Figure[] {
  return [
    { label: t('log.duration'), value: durationText(durationSeconds(session)) },
    { label: t('log.sets'), value: String(doneSets(session.entries).length) },
    {
      label: t('log.volume'),
      value: volumeText(volumeKg(session.entries, categoryOf), unit) ?? t('log.none'),
    },
  ];
}
