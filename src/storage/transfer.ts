import { type Backup, SCHEMA_VERSION, type Session } from '@/training/records';
import { closeSession } from '@/training/workout';
import type { Database } from './database';

export type MergeCounts = { added: number; skipped: number };

function oldestFirst<Item>(items: readonly Item[], timeOf: (item: Item) => string): Item[] {
  return items
    .map(item => ({ item, time: Date.parse(timeOf(item)) }))
    .sort((first, second) => first.time - second.time)
    .map(({ item }) => item);
}

export function exportBackup(database: Database, exportedAt: string): Backup {
  const workout = database.workout();
  // Sorted by id first, so that the same data always gives the same file.
  const sessions = [...database.history.all(), ...(workout ? [workout] : [])].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings: database.settings(),
    plans: [...database.plans()],
    sessions: oldestFirst(sessions, session => session.startedAt),
    chat: database.chat.messages(),
  };
}

/** Only one workout can be under way: the local one, or else the newest that arrives. */
function addSessions(database: Database, sessions: readonly Session[]): void {
  const active = sessions.filter(session => session.status === 'active');
  const resumed = database.workout() ? undefined : oldestFirst(active, session => session.startedAt).at(-1);
  if (resumed) database.saveWorkout(resumed);
  database.history.addAll(
    sessions
      .filter(session => session !== resumed)
      .map(session => (session.status === 'active' ? closeSession(session) : session)),
  );
}

export function replaceWithBackup(database: Database, backup: Backup): void {
  const { store } = database;
  store.transact(() => {
    for (const key of store.keysUnder('')) store.write(key, undefined);
    database.saveSettings(backup.settings);
    database.savePlans(backup.plans);
    database.chat.append(backup.chat);
    addSessions(database, backup.sessions);
  });
}

/** Adds the records whose ids are new. Local records and settings win. */
export function mergeBackup(database: Database, backup: Backup): MergeCounts {
  const local = exportBackup(database, backup.exportedAt);
  const missing = <Item extends { id: string }>(own: readonly Item[], incoming: readonly Item[]): Item[] => {
    const ids = new Set(own.map(item => item.id));
    return incoming.filter(item => !ids.has(item.id));
  };
  const plans = missing(local.plans, backup.plans);
  const sessions = missing(local.sessions, backup.sessions);
  const chat = missing(local.chat, backup.chat);

  database.store.transact(() => {
    if (plans.length > 0) database.savePlans([...local.plans, ...plans]);
    if (sessions.length > 0) addSessions(database, sessions);
    if (chat.length > 0) {
      database.chat.clear();
      database.chat.append(oldestFirst([...local.chat, ...chat], message => message.createdAt));
    }
  });
  const added = plans.length + sessions.length + chat.length;
  return { added, skipped: backup.plans.length + backup.sessions.length + backup.chat.length - added };
}
