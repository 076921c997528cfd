import { exportBackup, mergeBackup, type MergeCounts, replaceWithBackup } from '@/storage/transfer';
import { type DataCounts, textOfBackup } from '@/training/backup';
import type { Backup } from '@/training/records';
import { inSlices } from '@/training/steps';
import { abandonReply } from './coach';
import { announce, database, useStored } from './database';

/** A reply under way would land in the new data, so it is dropped first. */
async function swapData(change: () => unknown): Promise<boolean> {
  abandonReply();
  try {
    await change();
  } catch {
    announce('saveFailed');
    return false;
  }
  database.store.scrub();
  return true;
}

export async function currentBackupText(now: Date): Promise<string> {
  return inSlices(textOfBackup(await inSlices(exportBackup(database, now.toISOString()))));
}

export function currentCounts(): DataCounts {
  return {
    plans: database.plans().length,
    workouts: database.history.count(),
    messages: database.chat.length(),
  };
}

export function replaceAllData(backup: Backup): Promise<boolean> {
  return swapData(() => inSlices(replaceWithBackup(database, backup)));
}

/** Undefined if it could not be stored. */
export async function mergeIntoData(backup: Backup): Promise<MergeCounts | undefined> {
  let counts: MergeCounts | undefined;
  await swapData(async () => (counts = await inSlices(mergeBackup(database, backup))));
  return counts;
}

export function deleteAllData(): Promise<boolean> {
  return swapData(() => database.store.erase());
}

export function useDamagedText(): string | undefined {
  return useStored(() => database.store.damagedText());
}
