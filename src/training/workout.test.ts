import fc from 'fast-check';
import { performedItems } from './plans';
import { planItemSchema, sessionSchema } from './records';
import { doneSets, durationSeconds } from './sessionFacts';
import { recordsWork } from './setFields';
import { anyPlan, anyStep, applyStep, SEEDED } from './testing/arbitraries';
import { examplePlan, lift, minutesAfter, MOMENT } from './testing/examples';
import {
  addSet,
  currentSet,
  editSet,
  finishSession,
  idleSince,
  restSecondsLeft,
  setCounts,
  setSkipped,
  startSession,
  switchRoutine,
  tickSet,
  typedSets,
  untickSet,
} from './workout';

const start = rows => startSession(examplePlan('Today', rows), { id: 'today', at: MOMENT });
const at = (entryIndex, setIndex) => ({ entryIndex, setIndex });
const anyWorkout = fc
  .tuple(anyPlan, fc.array(anyStep, { maxLength: 25, size: 'max' }))
  .map(([plan, steps]) => steps.reduce(applyStep, startSession(plan, { id: 'today', at: MOMENT })));

describe('ticking a set', () => {
  it('keeps typed values, zero included, and takes the rest from the hint', () => {
    const typed = editSet(start([['squat']]), at(0, 0), { weightKg: 0 });
    expect(tickSet(typed, at(0, 0), lift(100, 5), MOMENT).entries[0].sets[0]).toEqual({
      index: 0,
      ...lift(0, 5),
      done: true,
      completedAt: MOMENT,
    });
  });

  it('needs no weight, but does need reps or time', () => {
    const session = start([['push_up']]);
    expect(tickSet(session, at(0, 0), { reps: 12 }, MOMENT).entries[0].sets[0].done).toBe(true);
    expect(tickSet(session, at(0, 0), { weightKg: 20 }, MOMENT)).toBe(session);
  });

  it('counts the rest down to its end time, however long the phone was locked', () => {
    const { rest } = tickSet(start([['squat', { restSec: 90 }]]), at(0, 0), { reps: 5 }, MOMENT);
    expect([-1, 0, 60, 120].map(locked => restSecondsLeft(rest, Date.parse(MOMENT) + locked * 1000))).toEqual(
      [90, 90, 30, 0],
    );
  });

  it('starts no timer for a rest of 0', () => {
    expect(tickSet(start([['squat', { restSec: 0 }]]), at(0, 0), { reps: 5 }, MOMENT).rest).toBeUndefined();
  });

  it('ends the rest when that very set is unticked', () => {
    const first = tickSet(start([['squat']]), at(0, 0), { reps: 5 }, MOMENT);
    const second = tickSet(first, at(0, 1), { reps: 5 }, minutesAfter(MOMENT, 2));
    expect(untickSet(second, at(0, 0)).rest).toEqual(second.rest);
    expect(untickSet(second, at(0, 1)).rest).toBeUndefined();
  });
});

it('follows the trainee to an exercise done out of order, and back to what is left', () => {
  const session = tickSet(
    start([['squat'], ['row', { sets: 2 }]]),
    at(1, 0),
    { reps: 5 },
    minutesAfter(MOMENT, 1),
  );
  expect(currentSet(session)).toEqual(at(1, 1));
  expect(currentSet(tickSet(session, at(1, 1), { reps: 5 }, minutesAfter(MOMENT, 2)))).toEqual(at(0, 0));
});

it('keeps the done sets of a skipped exercise, and drops the rest from the count', () => {
  const session = setSkipped(tickSet(start([['squat'], ['row']]), at(0, 0), { reps: 5 }, MOMENT), 0, true);
  expect(setCounts(session)).toEqual({ done: 1, total: 4 });
  expect(currentSet(session)).toEqual(at(1, 0));
});

it('adds sets up to the limit of a plan', () => {
  const session = addSet(addSet(start([['squat', { sets: 19 }]]), 0), 0);
  expect(session.entries[0].sets).toHaveLength(20);
});

it('finds the sets that were typed and never ticked', () => {
  expect(typedSets(editSet(start([['squat']]), at(0, 2), { weightKg: 60 }))).toEqual([at(0, 2)]);
});

it('offers the last set as the end of a workout left overnight, but not after a long rest', () => {
  const lastSetAt = minutesAfter(MOMENT, 40);
  const session = tickSet(start([['squat']]), at(0, 0), { reps: 5 }, lastSetAt);
  expect(idleSince(session, Date.parse(minutesAfter(lastSetAt, 14 * 60)))).toBe(lastSetAt);
  expect(idleSince(session, Date.parse(minutesAfter(lastSetAt, 20)))).toBeUndefined();
});

it('has no negative duration when the clock was set back', () => {
  expect(durationSeconds(finishSession(start([['squat']]), minutesAfter(MOMENT, -30)))).toBe(0);
});

it('keeps the logged bench sets when the rest of the workout switches to another plan', () => {
  let session = start([['bench'], ['row']]);
  session = tickSet(tickSet(session, at(0, 0), lift(60, 8), MOMENT), at(1, 0), lift(40, 8), MOMENT);
  const { entries } = switchRoutine(
    session,
    examplePlan('No bench', [['floor_press'], ['row', { sets: 4 }]]),
  );
  expect(entries.map(({ exerciseId, sets }) => [exerciseId, sets.map(set => set.weightKg)])).toEqual([
    ['bench', [60]],
    ['floor_press', [undefined, undefined, undefined]],
    ['row', [40, undefined, undefined, undefined]],
  ]);
});

describe('after any steps', () => {
  it('the workout is a valid record, in order, whose done sets all record work', () => {
    fc.assert(
      fc.property(anyWorkout, session => {
        sessionSchema.parse(session);
        session.entries.forEach((entry, order) => {
          expect([entry.order, ...entry.sets.map(set => set.index)]).toEqual([order, ...entry.sets.keys()]);
        });
        expect(doneSets(session.entries).every(recordsWork)).toBe(true);
      }),
      SEEDED,
    );
  });

  it('switching plans loses no done or typed set', () => {
    fc.assert(
      fc.property(anyWorkout, anyPlan, (session, plan) => {
        const switched = switchRoutine(session, plan);
        expect([setCounts(switched).done, typedSets(switched).length]).toEqual([
          setCounts(session).done,
          typedSets(session).length,
        ]);
      }),
      SEEDED,
    );
  });

  it('a repeat has the performed exercises with their done set counts, as valid plan items', () => {
    fc.assert(
      fc.property(anyWorkout, session => {
        const items = performedItems(session).map(item => planItemSchema.parse(item));
        const performed = session.entries
          .map(entry => [entry.exerciseId, doneSets([entry]).length])
          .filter(([, count]) => count > 0);
        expect(items.map(item => [item.exerciseId, item.sets])).toEqual(performed);
      }),
      SEEDED,
    );
  });
});
