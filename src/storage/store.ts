import { z } from 'zod';
import { SCHEMA_VERSION } from '@/training/records';

/** The part of MMKV that the store uses. */
export type Disk = {
  getString(key: string): string | undefined;
  set(key: string, text: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
  clearAll(): void;
  trim(): void;
};

const VERSION_KEY = 'schemaVersion';
const UNDO_KEY = 'undo';
const DAMAGED_KEY = 'damaged';

/** Keys with their text, or null where they hold none. */
const textsSchema = z.array(z.tuple([z.string(), z.string().nullable()]));
type Texts = z.infer<typeof textsSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Checked JSON values on a key-value disk, with all-or-nothing changes. A value is parsed once and then
 * keeps its identity until it is written, so React can subscribe to the store directly.
 */
export class Store {
  /** A later version of the app wrote this disk. It then reads as empty and refuses every write. */
  readonly isNewer: boolean;
  private readonly cache = new Map<string, unknown>();
  private readonly revisions = new Map<string, object>();
  private readonly listeners = new Set<() => void>();
  /** Damaged text that there was no room to copy yet. Its key must not be overwritten until there is. */
  private readonly uncopied = new Map<string, string>();
  private pending: Map<string, unknown> | undefined;

  constructor(
    private readonly disk: Disk,
    private readonly onDamage: () => void = () => {},
  ) {
    this.isNewer = Number(disk.getString(VERSION_KEY)) > SCHEMA_VERSION;
    if (!this.isNewer) this.rollBack();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** A damaged value reads as missing, once its text has been set aside. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    return this.load(
      key,
      text => schema.safeParse(parseJson(text)).data ?? this.setAside(key, text, undefined),
    );
  }

  /** A bad record is set aside, and the good ones stay. */
  readList<Item>(key: string, schema: z.ZodType<Item>): readonly Item[] | undefined {
    return this.load(key, text => {
      const list = parseJson(text);
      if (!Array.isArray(list)) return this.setAside(key, text, undefined);
      const good = list.flatMap(item => schema.safeParse(item).data ?? []);
      return good.length === list.length ? good : this.setAside(key, text, good);
    });
  }

  /** For a value that can be worked out again, whose damage costs nothing. */
  readDerived<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    return this.load(key, text => schema.safeParse(parseJson(text)).data);
  }

  /** An object that is replaced whenever a key in that folder, such as `chat` or `chat/7`, is written. */
  revision(folder: string): object {
    const revision = this.revisions.get(folder) ?? {};
    this.revisions.set(folder, revision);
    return revision;
  }

  /** Visits every key on the disk, so it is for export, import and repair alone. */
  keysUnder(prefix: string): string[] {
    const all = new Set([...(this.isNewer ? [] : this.disk.getAllKeys()), ...(this.pending?.keys() ?? [])]);
    const isRemoved = (key: string): boolean =>
      !!this.pending?.has(key) && this.pending.get(key) === undefined;
    return [...all].filter(key => key.startsWith(prefix) && key !== VERSION_KEY && !isRemoved(key));
  }

  /** Undefined removes the key. Throws if the disk refuses, and then nothing has changed. */
  write(key: string, value: unknown): void {
    this.transact(() => this.pending?.set(key, value));
  }

  /** Every write inside lands, or none does, even if the app dies midway. */
  transact(change: () => void): void {
    if (this.pending) return change();
    const changes = this.collect(change);
    this.commit(changes);
    this.remember(changes);
    this.notify();
  }

  /** Rewrites derived values in the middle of a read, which must succeed even when the disk is full. */
  repair(change: () => void): void {
    if (this.pending) return change();
    const changes = this.collect(change);
    this.remember(changes);
    try {
      this.commit(changes);
    } catch {
      // The next launch repairs them again.
    }
  }

  /** The raw text of everything that was found damaged. */
  damagedText(): string | undefined {
    return this.disk.getString(DAMAGED_KEY);
  }

  /** MMKV appends, so removed text lingers in its file. This compacts the file, though fragments may survive. */
  scrub(): void {
    this.disk.trim();
  }

  erase(): void {
    this.refuseIfNewer();
    this.disk.clearAll();
    this.cache.clear();
    this.revisions.clear();
    this.uncopied.clear();
    // Inside a transaction the listeners hear of it at the end.
    if (!this.pending) this.notify();
  }

  private load<Value>(key: string, parse: (text: string) => Value | undefined): Value | undefined {
    if (this.pending?.has(key)) return this.pending.get(key) as Value | undefined;
    if (!this.cache.has(key)) {
      const text = this.isNewer ? undefined : this.disk.getString(key);
      this.cache.set(key, text === undefined ? undefined : parse(text));
    }
    return this.cache.get(key) as Value | undefined;
  }

  private collect(change: () => void): Map<string, unknown> {
    const changes = new Map<string, unknown>();
    this.pending = changes;
    try {
      change();
    } finally {
      this.pending = undefined;
    }
    return changes;
  }

  private commit(changes: Map<string, unknown>): void {
    this.refuseIfNewer();
    this.rollBack();
    const before: Texts = [];
    const after: Texts = [];
    for (const [key, value] of changes) {
      this.copyDamaged(key);
      const [oldText, newText] = [
        this.disk.getString(key) ?? null,
        value === undefined ? null : JSON.stringify(value),
      ];
      if (oldText === newText) continue;
      before.push([key, oldText]);
      after.push([key, newText]);
    }
    if (after.length === 0) return;
    if (this.disk.getString(VERSION_KEY) !== String(SCHEMA_VERSION))
      this.disk.set(VERSION_KEY, String(SCHEMA_VERSION));
    if (after.length === 1) return this.put(after);

    this.disk.set(UNDO_KEY, JSON.stringify(before));
    try {
      this.put(after);
      this.disk.remove(UNDO_KEY);
    } catch (error) {
      this.rollBack();
      throw error;
    }
  }

  /** Removals go first, to make room on a nearly full disk. */
  private put(texts: Texts): void {
    for (const [key, text] of texts) if (text === null) this.disk.remove(key);
    for (const [key, text] of texts) if (text !== null) this.disk.set(key, text);
  }

  /** Undoes a change that was cut short. It can itself be cut short and run again. */
  private rollBack(): void {
    const text = this.disk.getString(UNDO_KEY);
    if (text === undefined) return;
    const before = textsSchema.safeParse(parseJson(text)).data;
    if (!before) return this.setAside(UNDO_KEY, text, undefined);
    for (const [key] of before) this.disk.remove(key);
    this.put(before);
    this.disk.remove(UNDO_KEY);
  }

  private setAside<Rest>(key: string, text: string, rest: Rest): Rest {
    this.uncopied.set(key, text);
    try {
      this.copyDamaged(key);
      this.put([[key, rest === undefined ? null : JSON.stringify(rest)]]);
    } catch {
      // The disk is full, so the text stays where it is.
    }
    this.onDamage();
    return rest;
  }

  private copyDamaged(key: string): void {
    const text = this.uncopied.get(key);
    if (text === undefined) return;
    this.disk.set(DAMAGED_KEY, `${this.damagedText() ?? ''}--- ${key}\n${text}\n`);
    this.uncopied.delete(key);
  }

  private remember(changes: Map<string, unknown>): void {
    for (const [key, value] of changes) {
      this.cache.set(key, value);
      this.revisions.delete(key.split('/', 1)[0]);
    }
  }

  private notify(): void {
    for (const listener of this.listeners) listener();
  }

  private refuseIfNewer(): void {
    if (this.isNewer) throw new Error('The stored data belongs to a newer version of the app.');
  }
}
