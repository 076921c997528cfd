import { PLAN_LIMITS } from './limits';
import { renumbered } from './order';
import { DEFAULT_REST_SEC } from './plans';
import type { PlanItem, Session, SessionEntry, SetLog, Stamp } from './records';
import { doneSets, lastActivityAt, wasPerformed } from './sessionFacts';
import { hasValues, recordsWork, SET_FIELDS, type SetValues } from './setFields';

/** What a workout starts from: a saved plan, a coach's card, the Builder's draft or an earlier workout. */
export type Routine = { name: string; items: readonly PlanItem[]; planId?: string };

export type SetPlace = { entryIndex: number; setIndex: number };

/** After this long without a ticked set, the workout was probably left running by mistake. */
const IDLE_GAP_MS = 60 * 60 * 1000;

const blankSets = (length: number): SetLog[] =>
  Array.from({ length }, (_, index) => ({ index, done: false }));
const toEntry = ({ sets, ...item }: PlanItem): SessionEntry => ({ ...item, sets: blankSets(sets) });
const later = (moment: string, seconds: number): string =>
  new Date(Date.parse(moment) + seconds * 1000).toISOString();

export function startSession({ name, items, planId }: Routine, stamp: Stamp): Session {
  return {
    id: stamp.id,
    planId,
    name,
    startedAt: stamp.at,
    status: 'active',
    entries: renumbered(items.map(toEntry), 'order'),
  };
}

function withEntry(
  session: Session,
  entryIndex: number,
  change: (entry: SessionEntry) => SessionEntry,
): Session {
  return { ...session, entries: session.entries.with(entryIndex, change(session.entries[entryIndex])) };
}

function withSet(
  session: Session,
  { entryIndex, setIndex }: SetPlace,
  change: (set: SetLog) => SetLog,
): Session {
  return withEntry(session, entryIndex, entry => ({
    ...entry,
    sets: entry.sets.with(setIndex, change(entry.sets[setIndex])),
  }));
}

const unticked = (set: SetLog): SetLog => ({ ...set, done: false, completedAt: undefined });

/** A done set whose reps or time are erased is no longer done. */
export function editSet(session: Session, place: SetPlace, values: SetValues): Session {
  return withSet(session, place, set => {
    const edited = { ...set, ...values };
    return recordsWork(edited) ? edited : unticked(edited);
  });
}

/** The set with its blank fields taken from the hint. */
export function filledFrom(set: SetLog, hint: SetValues): SetLog {
  const blanks = SET_FIELDS.filter(field => set[field] === undefined && hint[field] !== undefined);
  return { ...set, ...Object.fromEntries(blanks.map(field => [field, hint[field]])) };
}

/** Marks the set done and starts the rest. A set with nothing to record stays as it is. */
export function tickSet(session: Session, place: SetPlace, hint: SetValues, at: string): Session {
  const { sets, restSec = DEFAULT_REST_SEC } = session.entries[place.entryIndex];
  const filled = filledFrom(sets[place.setIndex], hint);
  if (!recordsWork(filled)) return session;
  const ticked = withSet(session, place, () => ({ ...filled, done: true, completedAt: at }));
  return { ...ticked, rest: restSec > 0 ? { startedAt: at, endsAt: later(at, restSec) } : undefined };
}

/** Keeps the set's values, and ends the rest if this set began it. */
export function untickSet(session: Session, place: SetPlace): Session {
  const { completedAt } = session.entries[place.entryIndex].sets[place.setIndex];
  return {
    ...withSet(session, place, unticked),
    rest: session.rest?.startedAt === completedAt ? undefined : session.rest,
  };
}

export function canAddSet(entry: SessionEntry): boolean {
  return entry.sets.length < PLAN_LIMITS.sets.max;
}

export function addSet(session: Session, entryIndex: number): Session {
  return withEntry(session, entryIndex, entry =>
    canAddSet(entry) ? { ...entry, sets: [...entry.sets, { index: entry.sets.length, done: false }] } : entry,
  );
}

export function removeSet(session: Session, { entryIndex, setIndex }: SetPlace): Session {
  return withEntry(session, entryIndex, entry => ({
    ...entry,
    sets: renumbered(entry.sets.toSpliced(setIndex, 1), 'index'),
  }));
}

/** Sets that are already done still count. */
export function setSkipped(session: Session, entryIndex: number, skipped: boolean): Session {
  return withEntry(session, entryIndex, entry => ({ ...entry, skipped: skipped || undefined }));
}

export function shiftRest(session: Session, seconds: number): Session {
  const { rest } = session;
  return rest ? { ...session, rest: { ...rest, endsAt: later(rest.endsAt, seconds) } } : session;
}

export function endRest(session: Session): Session {
  return { ...session, rest: undefined };
}

/** Never more than the whole rest, though the clock's last reading may be from just before it began. */
export function restSecondsLeft(rest: NonNullable<Session['rest']>, nowMs: number): number {
  const fromMs = Math.max(nowMs, Date.parse(rest.startedAt));
  return Math.max(0, Math.ceil((Date.parse(rest.endsAt) - fromMs) / 1000));
}

export function elapsedSeconds(startedAt: string, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(startedAt)) / 1000));
}

/** The sets still to do, in order. */
export function openSets(session: Session): SetPlace[] {
  return session.entries.flatMap((entry, entryIndex) =>
    entry.skipped ? [] : entry.sets.flatMap((set, setIndex) => (set.done ? [] : [{ entryIndex, setIndex }])),
  );
}

/** The sets of a skipped exercise leave the total. */
export function setCounts(session: Session): { done: number; total: number } {
  const done = doneSets(session.entries).length;
  return { done, total: done + openSets(session).length };
}

/** The next set of the exercise being worked on, which need not be the first one left open. */
export function currentSet(session: Session): SetPlace | undefined {
  const lastAt = lastActivityAt(session);
  const lastEntry = session.entries.findLastIndex(entry =>
    entry.sets.some(set => set.done && set.completedAt === lastAt),
  );
  const open = openSets(session);
  return open.find(place => place.entryIndex >= lastEntry) ?? open.at(0);
}

/** Sets with a typed value and no tick, which Finish asks about. */
export function typedSets(session: Session): SetPlace[] {
  return session.entries.flatMap((entry, entryIndex) =>
    entry.sets.flatMap((set, setIndex) => (!set.done && hasValues(set) ? [{ entryIndex, setIndex }] : [])),
  );
}

/** The time of the last set, if the workout has stood idle long enough to offer that as its end. */
export function idleSince(session: Session, nowMs: number): string | undefined {
  const lastAt = lastActivityAt(session);
  return nowMs - Date.parse(lastAt) > IDLE_GAP_MS ? lastAt : undefined;
}

export function finishSession(session: Session, at: string): Session {
  // The clock may have been set back since the start.
  const endedAt = Date.parse(at) < Date.parse(session.startedAt) ? session.startedAt : at;
  return { ...endRest(session), status: 'finished', endedAt };
}

/** Closes a workout that arrives in a backup while another is under way. */
export function closeSession(session: Session): Session {
  const finished = finishSession(session, lastActivityAt(session));
  return hasDoneSet(session) ? finished : { ...finished, status: 'discarded' };
}

/** Carries on with another routine, such as the coach's answer to "the bench is taken". No ticked or typed set is lost. */
export function switchRoutine(session: Session, routine: Routine): Session {
  const isLogged = (set: SetLog): boolean => set.done || hasValues(set);
  const unmatched = session.entries.filter(entry => entry.sets.some(isLogged));
  const planned = routine.items.map(item => {
    const match = unmatched.findIndex(entry => entry.exerciseId === item.exerciseId);
    if (match < 0) return toEntry(item);
    const [{ sets }] = unmatched.splice(match, 1);
    const length = Math.max(item.sets, sets.findLastIndex(isLogged) + 1);
    return { ...toEntry(item), sets: blankSets(length).map((blank, index) => sets[index] ?? blank) };
  });
  const left = unmatched.map(entry => ({ ...entry, sets: renumbered(entry.sets.filter(isLogged), 'index') }));
  return {
    ...session,
    name: routine.name,
    planId: routine.planId,
    entries: renumbered([...left, ...planned], 'order'),
  };
}

export function hasDoneSet(session: Session): boolean {
  return session.entries.some(wasPerformed);
}
