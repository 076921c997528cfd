import { z } from 'zod';
import { type Session, sessionSchema } from '@/training/records';
import { wasPerformed } from '@/training/sessionFacts';
import { atOnce, mapInSteps, type Steps } from '@/training/steps';
import type { TrainingLog } from '@/training/trainingLog';
import type { Store } from './store';

// Each past workout has a key of its own. They are found through lists, one of all finished workouts and
// one for each exercise, cut into a page a year so that no read or write grows with the history.
// The lists are derived: when one is damaged, all are rebuilt from the workouts.

const SESSION_PREFIX = 'sessions/';
const DIRECTORY_KEY = 'index';
const ALL = '';

/** Start time and id, newest first. */
const pageSchema = z.array(z.tuple([z.number(), z.string()]));
type Page = z.infer<typeof pageSchema>;

/** Each list, with the newest start time on each of its pages, newest first. */
const directorySchema = z.array(z.tuple([z.string(), z.array(z.number())]));
type Directory = z.infer<typeof directorySchema>;

const yearOf = (time: number): number => new Date(time).getUTCFullYear();
const rowOf = (session: Session): Page[number] => [Date.parse(session.startedAt), session.id];
const descending = (first: number, second: number): number => second - first;
const newestFirst = (first: Page[number], second: Page[number]): number =>
  second[0] - first[0] || (first[1] < second[1] ? 1 : -1);

/** An imported exercise id may hold any character, and a key may not. */
const pageKey = (list: string, year: number): string =>
  `${DIRECTORY_KEY}/${year}/${list.replace(/\W/g, character => `%${character.charCodeAt(0)};`)}`;

function listsOf(session: Session): string[] {
  if (session.status !== 'finished') return [];
  return [ALL, ...new Set(session.entries.filter(wasPerformed).map(entry => entry.exerciseId))];
}

/** Workouts that are over, finished or discarded. */
export class History implements TrainingLog {
  constructor(private readonly store: Store) {}

  find(id: string): Session | undefined {
    return this.store.read(SESSION_PREFIX + id, sessionSchema);
  }

  sessions(): Iterable<Session> {
    return this.walk(ALL);
  }

  sessionsWith(exerciseId: string): Iterable<Session> {
    return exerciseId === ALL ? [] : this.walk(exerciseId);
  }

  exerciseIds(): readonly string[] {
    return this.directory()
      .filter(([list]) => list !== ALL)
      .sort(([, first], [, second]) => second[0] - first[0])
      .map(([list]) => list);
  }

  /** Finished workouts, counted from the lists alone. */
  count(): number {
    return this.headsOf(ALL).reduce((sum, newest) => sum + this.page(ALL, yearOf(newest)).length, 0);
  }

  /** Changes identity whenever a workout is added, edited or removed. */
  revision(): object {
    return this.store.revision('sessions');
  }

  /** Reads every workout, in no particular order. */
  *readAll(): Steps<Session[]> {
    const keys = this.store.keysUnder(SESSION_PREFIX);
    const found = yield* mapInSteps(keys, key => this.store.read(key, sessionSchema));
    return found.filter(session => session !== undefined);
  }

  save(session: Session): void {
    sessionSchema.parse(session);
    this.store.transact(() => {
      this.remove(session.id);
      this.store.write(SESSION_PREFIX + session.id, session);
      this.editPages(session, page => [...page, rowOf(session)]);
    });
  }

  remove(id: string): void {
    const session = this.find(id);
    if (!session) return;
    this.store.transact(() => {
      this.store.write(SESSION_PREFIX + id, undefined);
      this.editPages(session, page => page);
    });
  }

  /** For an import's transaction, whose records are already checked: one rebuild costs less than an edit for each. */
  *addAll(sessions: readonly Session[]): Steps {
    for (const session of sessions) yield this.store.write(SESSION_PREFIX + session.id, session);
    yield* this.writeLists();
  }

  private *walk(list: string): Generator<Session> {
    for (const newest of this.headsOf(list)) {
      for (const [, id] of this.page(list, yearOf(newest))) {
        const session = this.find(id);
        if (session && listsOf(session).includes(list)) yield session;
      }
    }
  }

  private directory(): Directory {
    const read = (): Directory | undefined => this.store.readDerived(DIRECTORY_KEY, directorySchema);
    if (!read()) this.rebuild();
    return read() ?? [];
  }

  private headsOf(list: string): number[] {
    return this.directory().find(([name]) => name === list)?.[1] ?? [];
  }

  private page(list: string, year: number): Page {
    if (!this.headsOf(list).some(newest => yearOf(newest) === year)) return [];
    const read = (): Page | undefined => this.store.readDerived(pageKey(list, year), pageSchema);
    if (!read()) this.rebuild();
    return read() ?? [];
  }

  /** Passes each page that the workout belongs on, without the workout, through the edit. */
  private editPages(session: Session, edit: (page: Page) => Page): void {
    const year = yearOf(Date.parse(session.startedAt));
    for (const list of listsOf(session)) {
      const page = edit(this.page(list, year).filter(([, id]) => id !== session.id)).sort(newestFirst);
      const heads = this.headsOf(list).filter(newest => yearOf(newest) !== year);
      if (page.length > 0) heads.push(page[0][0]);
      const directory = this.directory().filter(([name]) => name !== list);
      if (heads.length > 0) directory.push([list, heads.sort(descending)]);
      this.store.write(pageKey(list, year), page.length > 0 ? page : undefined);
      this.store.write(DIRECTORY_KEY, directory);
    }
  }

  private rebuild(): void {
    this.store.repair(() => atOnce(this.writeLists()));
  }

  private *writeLists(): Steps {
    const lists = new Map<string, Map<number, Page>>();
    for (const session of yield* this.readAll()) {
      const row = rowOf(session);
      const year = yearOf(row[0]);
      for (const name of listsOf(session)) {
        const pages = lists.get(name) ?? new Map<number, Page>();
        const page = pages.get(year) ?? [];
        page.push(row);
        lists.set(name, pages.set(year, page));
      }
      yield;
    }
    for (const key of this.store.keysUnder(`${DIRECTORY_KEY}/`)) this.store.write(key, undefined);
    const directory: Directory = [];
    for (const [name, pages] of [...lists].sort(([first], [second]) => (first < second ? -1 : 1))) {
      for (const [year, page] of pages) yield this.store.write(pageKey(name, year), page.sort(newestFirst));
      directory.push([name, [...pages.values()].map(page => page[0][0]).sort(descending)]);
    }
    this.store.write(DIRECTORY_KEY, directory);
  }
}
