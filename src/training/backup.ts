import { z } from 'zod';
import { inOrder } from './order';
import {
  type Backup,
  type ChatMessage,
  chatMessageSchema,
  type Plan,
  planSchema,
  SCHEMA_VERSION,
  type Session,
  sessionSchema,
  settingsSchema,
} from './records';
import { atOnce, mapInSteps, type Steps } from './steps';

export const MAX_BACKUP_BYTES = 200_000_000;

export type BackupFault =
  | { kind: 'empty' | 'notJson' | 'notBackup' | 'tooLarge' }
  | { kind: 'newerVersion'; version: number }
  | { kind: 'badField'; path: string; problem: string }
  | { kind: 'repeatedId'; path: string; id: string };

export type BackupReading = { ok: true; backup: Backup } | { ok: false; fault: BackupFault };

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

const outlineSchema = z.object({
  exportedAt: planSchema.shape.createdAt,
  settings: settingsSchema,
  plans: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
  chat: z.array(z.unknown()),
});

class Refusal extends Error {
  constructor(readonly fault: BackupFault) {
    super(fault.kind);
  }
}

function check<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal({
    kind: 'badField',
    path: z.core.toDotPath([...path, ...issue.path]),
    problem: issue.message,
  });
}

/** Record by record, so that a long file of bad records is refused at the first. */
function checkList<Item extends { id: string }>(
  name: string,
  schema: z.ZodType<Item>,
  list: unknown[],
  ordered: (item: Item) => Item,
): Steps<Item[]> {
  const seen = new Set<string>();
  return mapInSteps(list, (value, position) => {
    const item = check(schema, value, [name, position]);
    if (seen.has(item.id))
      throw new Refusal({ kind: 'repeatedId', path: `${name}[${position}]`, id: item.id });
    seen.add(item.id);
    return ordered(item);
  });
}

function parseJson(text: string): unknown {
  // trim() also drops a byte-order mark.
  const json = text.trim();
  if (json === '') throw new Refusal({ kind: 'empty' });
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal({ kind: 'notJson' });
  }
}

// The app takes a record's position for its order, while other writers may count from 1 or leave gaps.
const orderedPlan = (plan: Plan): Plan => ({ ...plan, items: inOrder(plan.items, 'order') });
const orderedSession = (session: Session): Session => ({
  ...session,
  entries: inOrder(session.entries, 'order').map(entry => ({ ...entry, sets: inOrder(entry.sets, 'index') })),
});
const orderedMessage = (message: ChatMessage): ChatMessage =>
  message.planDraft ? { ...message, planDraft: orderedPlan(message.planDraft) } : message;

function* toBackup(json: unknown): Steps<Backup> {
  if (typeof json !== 'object' || json === null || !('schemaVersion' in json)) {
    throw new Refusal({ kind: 'notBackup' });
  }
  const { schemaVersion } = check(versionSchema, json, []);
  if (schemaVersion > SCHEMA_VERSION) throw new Refusal({ kind: 'newerVersion', version: schemaVersion });
  const { exportedAt, settings, plans, sessions, chat } = check(outlineSchema, json, []);
  return {
    schemaVersion,
    exportedAt,
    settings,
    plans: yield* checkList('plans', planSchema, plans, orderedPlan),
    sessions: yield* checkList('sessions', sessionSchema, sessions, orderedSession),
    chat: yield* checkList('chat', chatMessageSchema, chat, orderedMessage),
  };
}

/** Checks every record of a backup file's text. */
export function* checkBackup(text: string): Steps<BackupReading> {
  try {
    return { ok: true, backup: yield* toBackup(parseJson(text)) };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, fault: error.fault };
    throw error;
  }
}

export function readBackup(text: string): BackupReading {
  return atOnce(checkBackup(text));
}

/** The same text as `JSON.stringify` gives, a record at a time. */
export function* textOfBackup({ sessions, chat, ...outline }: Backup): Steps<string> {
  const sessionTexts = yield* mapInSteps(sessions, session => JSON.stringify(session));
  const messageTexts = yield* mapInSteps(chat, message => JSON.stringify(message));
  return `${JSON.stringify(outline).slice(0, -1)},"sessions":[${sessionTexts.join()}],"chat":[${messageTexts.join()}]}`;
}

export type DataCounts = { plans: number; workouts: number; messages: number };

export function countsOf({ plans, sessions, chat }: Backup): DataCounts {
  const workouts = sessions.filter(session => session.status === 'finished').length;
  return { plans: plans.length, workouts, messages: chat.length };
}
