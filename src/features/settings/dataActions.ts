import { haptic } from '@/device/haptics';
import { clearSharedFiles, pickFile, shareFile } from '@/device/userFiles';
import type { TextFile } from '@/device/userFileTypes';
import { choose, showToast, whileBusy } from '@/kit';
import {
  currentBackupText,
  currentCounts,
  deleteAllData,
  mergeIntoData,
  replaceAllData,
} from '@/state/allData';
import { getWorkout } from '@/state/workout';
import { type BackupReading, checkBackup, MAX_BACKUP_BYTES } from '@/training/backup';
import type { Backup } from '@/training/records';
import { inSlices } from '@/training/steps';
import { t } from '@/wording';
import { backupFileName, contentsText } from './backupText';

async function share(file: TextFile | Promise<TextFile>): Promise<void> {
  try {
    await shareFile(await file);
  } catch {
    showToast(t('settings.exportFailed'), { isError: true });
  }
}

async function backupFile(): Promise<TextFile> {
  const now = new Date();
  return { name: backupFileName(now), text: await currentBackupText(now), mimeType: 'application/json' };
}

export function exportBackup(): Promise<void> {
  return share(whileBusy(t('settings.busy.export'), backupFile));
}

export function shareDamagedText(text: string): Promise<void> {
  return share({ name: 'chalkline-damaged-data.txt', text, mimeType: 'text/plain' });
}

/** Undefined if no file was picked, or it could not be read. */
export async function pickBackup(): Promise<BackupReading | undefined> {
  try {
    const file = await pickFile(MAX_BACKUP_BYTES);
    if (file.kind === 'text')
      return await whileBusy(t('settings.busy.check'), () => inSlices(checkBackup(file.text)));
    return file.kind === 'tooLarge' ? { ok: false, fault: { kind: 'tooLarge' } } : undefined;
  } catch {
    showToast(t('settings.readFailed'), { isError: true, detail: t('settings.nothingChanged') });
    return undefined;
  }
}

/** Names what will be lost, and asks again after "Export first". */
async function confirmLoss(title: string, confirmLabel: string): Promise<boolean> {
  const loss = t('settings.loss', { contents: contentsText(currentCounts()) });
  const answer = await choose({
    title,
    message: getWorkout() ? `${loss} ${t('settings.lossOfWorkout')}` : loss,
    choices: [
      { value: 'export', label: t('settings.exportFirst'), kind: 'outline' },
      { value: 'erase', label: confirmLabel, kind: 'danger' },
    ],
  });
  if (answer !== 'export') return answer === 'erase';
  await exportBackup();
  return confirmLoss(title, confirmLabel);
}

function reportErased(message: string): void {
  haptic('success');
  showToast(message);
  clearSharedFiles();
}

export async function askToReplace(backup: Backup): Promise<void> {
  const isSure = await confirmLoss(t('settings.replaceTitle'), t('settings.replace'));
  if (isSure && (await whileBusy(t('settings.busy.import'), () => replaceAllData(backup))))
    reportErased(t('settings.replaced'));
}

export async function askToDeleteAll(): Promise<void> {
  const isSure = await confirmLoss(t('settings.deleteTitle'), t('settings.deleteConfirm'));
  if (isSure && (await deleteAllData())) reportErased(t('settings.deleted'));
}

export async function merge(backup: Backup): Promise<void> {
  const counts = await whileBusy(t('settings.busy.import'), () => mergeIntoData(backup));
  if (!counts) return;
  haptic('success');
  showToast(t('settings.merged'), { detail: t('settings.mergeCounts', counts) });
}
