import type { z } from 'zod';
import { SCHEMA_VERSION } from '@/training/records';
import { atOnce, type Steps } from '@/training/steps';
import type { Disk } from './diskType';
import { rollBack, UNDO_KEY, writeAll } from './journal';
import { parseJson } from './parseJson';

const VERSION_KEY = 'schemaVersion';
const DAMAGED_KEY = 'damaged';

type Changes = Map<string, unknown>;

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
  private pending: Changes | undefined;
  /** While a change is made in steps: the former text of the keys that it writes, which is what others still read. */
  private former: Map<string, string | null> | undefined;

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
    const all = new Set([
      ...(this.isNewer ? [] : this.disk.getAllKeys()),
      ...(this.former?.keys() ?? []),
      ...(this.pending?.keys() ?? []),
    ]);
    const isRemoved = (key: string): boolean =>
      this.pending?.has(key) ? this.pending.get(key) === undefined : this.former?.get(key) === null;
    return [...all].filter(key => key.startsWith(prefix) && key !== VERSION_KEY && !isRemoved(key));
  }

  /** Undefined removes the key. Throws if the disk refuses, and then nothing has changed. */
  write(key: string, value: unknown): void {
    this.transact(() => this.pending?.set(key, value));
  }

  /** Every write inside lands, or none does, even if the app dies midway. */
  transact(change: () => void): void {
    if (this.pending) return change();
    const changes: Changes = new Map();
    this.collect(changes, change);
    this.commitNow(changes);
    this.remember(changes);
    this.notify();
  }

  /** The same for a long change. Between its steps everyone else reads the data as it was, and cannot write. */
  *transactInSteps<Result>(change: Steps<Result>): Steps<Result> {
    this.refuseUnlessWritable();
    this.rollBack();
    this.former = new Map();
    try {
      const changes: Changes = new Map();
      for (;;) {
        const step = this.collect(changes, () => change.next());
        if (step.done) {
          yield* this.commit(changes, this.former);
          return step.value;
        }
        yield;
      }
    } finally {
      this.former = undefined;
      // Also drops whatever a reader has repaired meanwhile, in memory, from the former data.
      this.forget();
      this.notify();
    }
  }

  /** Rewrites derived values in the middle of a read, which must succeed even when the disk is full. */
  repair(change: () => void): void {
    if (this.pending) return change();
    const changes: Changes = new Map();
    this.collect(changes, change);
    this.remember(changes);
    try {
      this.commitNow(changes);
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
    this.refuseUnlessWritable();
    this.disk.clearAll();
    this.forget();
    this.uncopied.clear();
    this.notify();
  }

  private load<Value>(key: string, parse: (text: string) => Value | undefined): Value | undefined {
    if (this.pending?.has(key)) return this.pending.get(key) as Value | undefined;
    if (!this.cache.has(key)) {
      const text = this.isNewer ? undefined : this.textOf(key);
      this.cache.set(key, text === undefined ? undefined : parse(text));
    }
    return this.cache.get(key) as Value | undefined;
  }

  private textOf(key: string): string | undefined {
    return this.former?.has(key) ? (this.former.get(key) ?? undefined) : this.disk.getString(key);
  }

  private collect<Result>(changes: Changes, change: () => Result): Result {
    this.pending = changes;
    try {
      return change();
    } finally {
      this.pending = undefined;
    }
  }

  private commitNow(changes: Changes): void {
    this.refuseUnlessWritable();
    this.rollBack();
    atOnce(this.commit(changes, new Map()));
  }

  /** Fills `before` with the text that it replaces. */
  private *commit(changes: Changes, before: Map<string, string | null>): Steps {
    const after = new Map<string, string | null>();
    for (const [key, value] of changes) {
      this.copyDamaged(key);
      const oldText = this.disk.getString(key) ?? null;
      const newText = value === undefined ? null : JSON.stringify(value);
      if (oldText !== newText) {
        before.set(key, oldText);
        after.set(key, newText);
      }
      yield;
    }
    if (after.size === 0) return;
    if (this.disk.getString(VERSION_KEY) !== String(SCHEMA_VERSION))
      this.disk.set(VERSION_KEY, String(SCHEMA_VERSION));
    yield* writeAll(this.disk, before, after);
  }

  private rollBack(): void {
    const unusable = atOnce(rollBack(this.disk));
    if (unusable !== undefined) this.setAside(UNDO_KEY, unusable, undefined);
  }

  private setAside<Rest>(key: string, text: string, rest: Rest): Rest {
    this.uncopied.set(key, text);
    try {
      this.refuseUnlessWritable();
      this.copyDamaged(key);
      if (rest === undefined) this.disk.remove(key);
      else this.disk.set(key, JSON.stringify(rest));
    } catch {
      // The disk is full or busy, so the text stays where it is.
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

  private remember(changes: Changes): void {
    for (const [key, value] of changes) {
      this.cache.set(key, value);
      this.revisions.delete(key.split('/', 1)[0]);
    }
  }

  private forget(): void {
    this.cache.clear();
    this.revisions.clear();
  }

  private notify(): void {
    for (const listener of this.listeners) listener();
  }

  private refuseUnlessWritable(): void {
    if (this.isNewer) throw new Error('The stored data belongs to a newer version of the app.');
    if (this.former) throw new Error('Another change is under way.');
  }
}
