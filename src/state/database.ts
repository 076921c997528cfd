import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { Database } from '@/storage/database';
import { openDisk } from '@/storage/disk';

type StorageNotice = { kind: 'saveFailed' | 'damaged' };

/** The latest thing to tell the trainee about their data. */
export const useStorageNotice = create<{ notice?: StorageNotice }>(() => ({}));

export function announce(kind: StorageNotice['kind']): void {
  // Damage is found during a render, when no other component may be updated.
  void Promise.resolve().then(() => useStorageNotice.setState({ notice: { kind } }));
}

export const database = new Database(openDisk(), () => announce('damaged'));

/** True when a later version of the app wrote the data, which this one must then leave alone. */
export const dataIsNewer = database.store.isNewer;

/** Follows one stored value. `read` must return a primitive, or a value as the database holds it. */
export function useStored<Value>(read: () => Value): Value {
  return useSyncExternalStore(database.store.subscribe, read);
}

/** Makes a change, all or nothing. If it fails, the trainee is told and the result is false. */
export function commit(change: () => void): boolean {
  try {
    database.store.transact(change);
    return true;
  } catch {
    announce('saveFailed');
    return false;
  }
}
