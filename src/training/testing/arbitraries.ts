import fc from 'fast-check';
import { EQUIPMENT } from '../equipment';
import { PLAN_LIMITS, SET_LIMITS } from '../limits';
import { renumbered } from '../order';
import {
  addSet,
  editSet,
  endRest,
  setSkipped,
  shiftRest,
  switchRoutine,
  tickSet,
  untickSet,
} from '../workout';

export const SEEDED = { seed: 2026, numRuns: 60 };

const maybe = arbitrary => fc.option(arbitrary, { nil: undefined });
const list = (arbitrary, key, minLength = 0) =>
  fc.array(arbitrary, { minLength, maxLength: 4 }).map(items => renumbered(items, key));
const unique = (arbitrary, maxLength) => fc.uniqueArray(arbitrary, { selector: item => item.id, maxLength });
const decimal = ({ max }) => fc.double({ min: 0, max, noNaN: true });

// Few enough ids that two backups overlap, and some that would trouble a key or a plain object.
const id = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', '__proto__', 'index');
const exerciseId = fc.constantFrom('squat', 'push_up', 'plank', 'constructor', 'Back\\Squat/2', 'ü');
const text = fc.string({ unit: 'binary', maxLength: 12 });
const moment = fc
  .integer({ min: Date.parse('2024-12-01'), max: Date.parse('2027-02-01') })
  .map(time => new Date(time).toISOString());

const planItem = fc.record({
  exerciseId,
  order: fc.constant(0),
  sets: fc.integer({ min: 1, max: 4 }),
  targetReps: maybe(fc.integer(PLAN_LIMITS.reps)),
  targetSeconds: maybe(fc.integer(PLAN_LIMITS.seconds)),
  restSec: fc.integer(PLAN_LIMITS.restSec),
  note: maybe(text),
});

export const anyPlan = fc.record({
  id,
  name: text.map(name => `P${name}`),
  kind: fc.constantFrom('plan', 'favorites'),
  source: fc.constantFrom('coach', 'manual', 'session'),
  items: list(planItem, 'order', 1),
  createdAt: moment,
  updatedAt: moment,
});

const valueFields = {
  weightKg: maybe(decimal(SET_LIMITS.weightKg)),
  reps: maybe(fc.integer(SET_LIMITS.reps)),
  durationSec: maybe(fc.integer(SET_LIMITS.durationSec)),
  distanceM: maybe(decimal(SET_LIMITS.distanceM)),
};
const anyValues = fc.record(valueFields, { requiredKeys: [] });

const setLog = fc.record({
  index: fc.constant(0),
  ...valueFields,
  done: fc.boolean(),
  completedAt: maybe(moment),
});

const sessionWith = status =>
  fc.record({
    id,
    planId: maybe(id),
    name: text,
    startedAt: moment,
    endedAt: maybe(moment),
    status,
    entries: list(fc.record({ exerciseId, order: fc.constant(0), sets: list(setLog, 'index') }), 'order'),
  });

export const anyPastSession = sessionWith(fc.constantFrom('finished', 'finished', 'finished', 'discarded'));

const message = fc.record({
  id,
  role: fc.constantFrom('user', 'coach'),
  text,
  planDraft: maybe(anyPlan),
  createdAt: moment,
  status: fc.constantFrom('done', 'stopped', 'error'),
  memory: maybe(fc.record({ limits: fc.array(text), minutes: fc.option(fc.nat()) })),
});

export const anyBackup = fc.record({
  schemaVersion: fc.constant(1),
  exportedAt: moment,
  settings: fc.record({
    equipment: fc.subarray([...EQUIPMENT], { minLength: 1 }),
    unit: fc.constantFrom('kg', 'lb'),
    onboarded: fc.boolean(),
    schemaVersion: fc.constant(1),
  }),
  plans: unique(anyPlan, 3),
  sessions: unique(fc.oneof(anyPastSession, anyPastSession, sessionWith(fc.constant('active'))), 6),
  chat: unique(message, 4),
});

const STEPS = {
  type: (session, place, { values }) => editSet(session, place, values),
  tick: (session, place, { values, at }) => tickSet(session, place, values, at),
  untick: (session, place) => untickSet(session, place),
  addSet: (session, place) => addSet(session, place.entryIndex),
  skip: (session, place) => setSkipped(session, place.entryIndex, !session.entries[place.entryIndex].skipped),
  restLonger: session => shiftRest(session, 15),
  endRest: session => endRest(session),
  switch: (session, place, { plan }) => switchRoutine(session, plan),
};

/** Anything that a trainee can do in a workout, for `applyStep`. */
export const anyStep = fc.record({
  name: fc.constantFrom('tick', 'tick', ...Object.keys(STEPS)),
  entry: fc.nat(),
  set: fc.nat(),
  values: anyValues,
  at: moment,
  plan: anyPlan,
});

export function applyStep(session, step) {
  const entryIndex = step.entry % session.entries.length;
  const setIndex = step.set % session.entries[entryIndex].sets.length;
  return STEPS[step.name](session, { entryIndex, setIndex }, step);
}
