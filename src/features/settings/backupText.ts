import { format } from 'date-fns/format';
import { type BackupFault, type DataCounts, MAX_BACKUP_BYTES } from '@/training/backup';
import { t } from '@/wording';

export function backupFileName(now: Date): string {
  return `chalkline-backup-${format(now, 'yyyy-MM-dd')}.json`;
}

export function faultText(fault: BackupFault): string {
  switch (fault.kind) {
    case 'newerVersion':
      return t('settings.fault.newerVersion', fault);
    case 'badField':
      return t('settings.fault.badField', fault);
    case 'repeatedId':
      return t('settings.fault.repeatedId', fault);
    default:
      return t(`settings.fault.${fault.kind}`, { megabytes: MAX_BACKUP_BYTES / 1e6 });
  }
}

/** "2 plans, 14 workouts and 6 chat messages". */
export function contentsText({ plans, workouts, messages }: DataCounts): string {
  return t('settings.contents', {
    plans: t('settings.plans', { count: plans }),
    workouts: t('log.workouts', { count: workouts }),
    messages: t('settings.messages', { count: messages }),
  });
}
