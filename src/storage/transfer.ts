import { type Backup, type ChatMessage, SCHEMA_VERSION, type Session } from '@/training/records';
import { mapInSteps, type Steps } from '@/training/steps';
import { closeSession } from '@/training/workout';
import type { Database } from './database';

export type MergeCounts = { added: number; skipped: number };

const startOf = (session: Session): string => session.startedAt;

function* oldestFirst<Item>(
  items: readonly Item[],
  timeOf: (item: Item) => string,
  breakTie: (first: Item, second: Item) => number = () => 0,
): Steps<Item[]> {
  const timed = yield* mapInSteps(items, item => ({ item, time: Date.parse(timeOf(item)) }));
  return timed
    .sort((first, second) => first.time - second.time || breakTie(first.item, second.item))
    .map(({ item }) => item);
}

export function* exportBackup(database: Database, exportedAt: string): Steps<Backup> {
  const past = yield* database.history.readAll();
  const chat = yield* database.chat.readAll();
  const workout = database.workout();
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings: database.settings(),
    plans: [...database.plans()],
    // A tie goes by id, so that the same data always gives the same file.
    sessions: yield* oldestFirst(workout ? [...past, workout] : past, startOf, (first, second) =>
      first.id < second.id ? -1 : 1,
    ),
    chat,
  };
}

/** Only one workout can be under way: the local one, or else the newest that arrives. */
function* addSessions(database: Database, sessions: readonly Session[]): Steps {
  const active = yield* oldestFirst(
    sessions.filter(session => session.status === 'active'),
    startOf,
  );
  const resumed = database.workout() ? undefined : active.at(-1);
  if (resumed) database.saveWorkout(resumed);
  yield* database.history.addAll(
    sessions
      .filter(session => session !== resumed)
      .map(session => (session.status === 'active' ? closeSession(session) : session)),
  );
}

function* addMessages(database: Database, messages: readonly ChatMessage[]): Steps {
  for (const message of messages) yield database.chat.append([message]);
}

function* replace(database: Database, backup: Backup): Steps {
  const { store } = database;
  for (const key of store.keysUnder('')) yield store.write(key, undefined);
  database.saveSettings(backup.settings);
  database.savePlans(backup.plans);
  database.chat.clear();
  yield* addMessages(database, backup.chat);
  yield* addSessions(database, backup.sessions);
}

function missingFrom<Item extends { id: string }>(own: readonly Item[], incoming: readonly Item[]): Item[] {
  const ids = new Set(own.map(item => item.id));
  return incoming.filter(item => !ids.has(item.id));
}

function* merge(database: Database, backup: Backup): Steps<MergeCounts> {
  const local = yield* exportBackup(database, backup.exportedAt);
  const plans = missingFrom(local.plans, backup.plans);
  const sessions = missingFrom(local.sessions, backup.sessions);
  const chat = missingFrom(local.chat, backup.chat);

  if (plans.length > 0) database.savePlans([...local.plans, ...plans]);
  if (sessions.length > 0) yield* addSessions(database, sessions);
  if (chat.length > 0) {
    database.chat.clear();
    yield* addMessages(database, yield* oldestFirst([...local.chat, ...chat], message => message.createdAt));
  }
  const added = plans.length + sessions.length + chat.length;
  return { added, skipped: backup.plans.length + backup.sessions.length + backup.chat.length - added };
}

export function replaceWithBackup(database: Database, backup: Backup): Steps {
  return database.store.transactInSteps(replace(database, backup));
}

/** Adds the records whose ids are new. Local records and settings win. */
export function mergeBackup(database: Database, backup: Backup): Steps<MergeCounts> {
  return database.store.transactInSteps(merge(database, backup));
}
