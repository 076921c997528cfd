import { exportBackup, mergeBackup, type MergeCounts, replaceWithBackup } from '@/storage/transfer';
import type { DataCounts } from '@/training/backup';
import type { Backup } from '@/training/records';
import { commit, database, useStored } from './database';

export type DataSwapListener = {
  /** Stop whatever might still write, such as a reply being generated. */
  before(): void;
  /** Read the stored data again. Called even when the change failed. */
  after(): void;
};

const listeners = new Set<DataSwapListener>();

/** Listens for an import or Delete all. */
export function onDataSwap(listener: DataSwapListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function swapData(change: () => void): boolean {
  for (const listener of listeners) listener.before();
  const isDone = commit(change);
  if (isDone) database.store.scrub();
  for (const listener of listeners) listener.after();
  return isDone;
}

export function currentBackup(now: Date): Backup {
  return exportBackup(database, now.toISOString());
}

export function currentCounts(): DataCounts {
  return {
    plans: database.plans().length,
    workouts: database.history.count(),
    messages: database.chat.length(),
  };
}

export function replaceAllData(backup: Backup): boolean {
  return swapData(() => replaceWithBackup(database, backup));
}

export function mergeIntoData(backup: Backup): MergeCounts | undefined {
  let counts: MergeCounts | undefined;
  return swapData(() => (counts = mergeBackup(database, backup))) ? counts : undefined;
}

export function deleteAllData(): boolean {
  return swapData(() => database.store.erase());
}

export function useDamagedText(): string | undefined {
  return useStored(() => database.store.damagedText());
}
