import { atOnce } from '@/training/steps';
import { MOMENT } from '@/training/testing/examples';
import { Database } from '../database';
import { memoryDisk } from '../memoryDisk';
import { exportBackup, replaceWithBackup } from '../transfer';

/** Opens the texts as a new launch of the app would. */
export const launch = (texts, onDamage) => new Database(memoryDisk(texts), onDamage);

export function textsHolding(backup) {
  const texts = new Map();
  atOnce(replaceWithBackup(launch(texts), backup));
  return texts;
}

export const backupOf = database => atOnce(exportBackup(database, MOMENT));

/** Everything that a launch can see, through the lists as well as the records. */
export function contentsOf(database) {
  const { history } = database;
  const idsOf = sessions => [...sessions].map(session => session.id);
  const lists = [...history.exerciseIds()].sort().map(id => [id, idsOf(history.sessionsWith(id))]);
  return {
    ...backupOf(database),
    draft: database.draft(),
    finished: idsOf(history.sessions()),
    lists,
  };
}

/** Nothing more reaches the texts after that many writes, as when the app is killed. */
export function dyingDisk(texts, writes) {
  const disk = memoryDisk(texts);
  const counted =
    write =>
    (...values) => {
      if (writes-- <= 0) throw new Error('Killed');
      return write(...values);
    };
  return { ...disk, set: counted(disk.set), remove: counted(disk.remove) };
}

export const sizeOf = texts => [...texts].reduce((sum, [key, text]) => sum + key.length + text.length, 0);

/** Refuses a write that would take it past its capacity, as a browser's storage does. */
export function smallDisk(texts, capacity) {
  const disk = memoryDisk(texts);
  const set = (key, text) => {
    if (sizeOf(new Map(texts).set(key, text)) > capacity) throw new Error('Full');
    disk.set(key, text);
  };
  return { ...disk, set };
}

/** Notes the keys that are read and written. Listing all keys counts as reading them. */
export function watchedDisk(texts) {
  const disk = memoryDisk(texts);
  const touched = new Set();
  return {
    ...disk,
    touched,
    getString: key => (touched.add(key), disk.getString(key)),
    set: (key, text) => (touched.add(key), disk.set(key, text)),
    getAllKeys: () => disk.getAllKeys().filter(key => touched.add(key)),
  };
}
