import { hintFor, lastPerformance, previousSets } from './hints';
import { examplePlan, exampleSession, lift, MOMENT } from './testing/examples';
import { logOf } from './trainingLog';
import { startSession, tickSet } from './workout';

const LIFT = ['weightKg', 'reps'];
const start = rows => startSession(examplePlan('Today', rows), { id: 'today', at: MOMENT });

function hints(history, session, entryIndex = 0, fields = LIFT) {
  const previous = previousSets(logOf(history), session, entryIndex);
  const entry = session.entries[entryIndex];
  return entry.sets.map(set => hintFor(entry, set.index, previous, fields));
}

it('hints the matching set, and the last set beyond that', () => {
  const history = [
    exampleSession('2026-03-01T10:00:00Z', [['squat', [lift(100, 5), lift(90, 6), lift(80, 8)]]]),
  ];
  expect(hints(history, start([['squat', { sets: 4 }]]))).toEqual([
    lift(100, 5),
    lift(90, 6),
    lift(80, 8),
    lift(80, 8),
  ]);
});

it('passes over other routines, skipped exercises, unticked sets and discarded workouts', () => {
  const history = [
    exampleSession('2026-03-01T10:00:00Z', [['squat', [{ ...lift(1, 1), done: false }, lift(100, 5)]]]),
    exampleSession('2026-03-02T10:00:00Z', [['stretch', [{ durationSec: 30 }]]]),
    exampleSession('2026-03-03T10:00:00Z', [
      ['squat', [{ ...lift(140, 5), done: false }]],
      ['row', [lift(40, 8)]],
    ]),
    exampleSession('2026-03-04T10:00:00Z', [['squat', [lift(20, 5)]]], { status: 'discarded' }),
  ];
  expect(hints(history, start([['squat', { sets: 2 }]]))).toEqual([lift(100, 5), lift(100, 5)]);
  expect(lastPerformance(logOf(history), 'squat')).toMatchObject({
    startedAt: '2026-03-01T10:00:00Z',
    sets: [lift(100, 5)],
  });
});

it('keeps the hints of an exercise that comes twice apart', () => {
  const history = [
    exampleSession('2026-03-01T10:00:00Z', [
      ['squat', [lift(120, 5)]],
      ['squat', [lift(70, 10)]],
    ]),
  ];
  const session = start([['squat', { sets: 1 }], ['row'], ['squat', { sets: 1 }], ['squat', { sets: 1 }]]);
  expect([0, 2, 3].flatMap(entryIndex => hints(history, session, entryIndex))).toEqual([
    lift(120, 5),
    lift(70, 10),
    lift(70, 10),
  ]);
});

it('hints the target the first time, and carries the weight on from set to set', () => {
  const session = start([['squat', { sets: 2, targetReps: 12 }]]);
  expect(hints([], session)).toEqual([{ reps: 12 }, { reps: 12 }]);
  expect(hints([], tickSet(session, { entryIndex: 0, setIndex: 0 }, lift(60, 12), MOMENT))[1]).toEqual(
    lift(60, 12),
  );
});

it('never hints a value that the row has no field for', () => {
  const history = [exampleSession('2026-03-01T10:00:00Z', [['plank', [{ reps: 45, distanceM: 3 }]]])];
  expect(hints(history, start([['plank', { sets: 1, targetSeconds: 45 }]]), 0, ['durationSec'])).toEqual([
    { durationSec: 45 },
  ]);
});
