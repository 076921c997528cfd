import { mainExerciseOf, newest, recentSessions, trendsOf } from './progress';
import { volumeKg, workByCategory } from './sessionFacts';
import { exampleSession, lift, MOMENT } from './testing/examples';
import { logOf } from './trainingLog';

const categoryOf = id => ({ squat: 'legs', push_up: 'chest', run: 'cardio' })[id];
const valuesOf = (sessions, id) =>
  trendsOf([...logOf(sessions).sessionsWith(id)], id).map(({ field, points }) => [
    field,
    points.map(point => point.value),
  ]);

it('sums weight × reps over done sets, with none for cardio and a set count for all', () => {
  const { entries } = exampleSession(MOMENT, [
    ['squat', [lift(100, 5), lift(80, 10), { ...lift(200, 5), done: false }]],
    ['push_up', [{ reps: 12 }]],
    ['run', [{ durationSec: 600, ...lift(5, 5) }]],
    ['unknown', [lift(10, 10)]],
  ]);
  expect(volumeKg(entries, categoryOf)).toBe(1400);
  expect(workByCategory(entries, categoryOf)).toEqual([
    { category: 'chest', volumeKg: 0, sets: 1 },
    { category: 'legs', volumeKg: 1300, sets: 2 },
    { category: 'cardio', volumeKg: 0, sets: 1 },
  ]);
});

it('plots the heaviest done set once a workout, even for two entries or two workouts in a day', () => {
  const sessions = [
    exampleSession('2026-03-01T08:00:00Z', [
      ['squat', [lift(100, 5)]],
      ['squat', [lift(70, 10), { ...lift(150, 1), done: false }]],
    ]),
    exampleSession('2026-03-01T18:00:00Z', [['squat', [lift(105, 3)]]]),
  ];
  expect(valuesOf(sessions, 'squat')[0]).toEqual(['weightKg', [100, 105]]);
});

it('plots reps for push-ups, not zeros', () => {
  const sessions = [8, 10, 12].map((reps, day) =>
    exampleSession(`2026-03-0${day + 1}T08:00:00Z`, [['push_up', [lift(0, reps)]]]),
  );
  expect(valuesOf(sessions, 'push_up')).toEqual([['reps', [8, 10, 12]]]);
});

it('opens on the first lift with a weight, not the warm-up', () => {
  expect(
    mainExerciseOf(
      exampleSession(MOMENT, [
        ['push_up', [{ reps: 5 }]],
        ['squat', [lift(60, 5)]],
      ]),
    ),
  ).toBe('squat');
});

it('counts 28 local days, today included, across a clock change', () => {
  const times = [
    [2, 4, 23, 59],
    [2, 5, 0, 0],
    [3, 1, 23, 59],
    [3, 2, 0, 0],
  ];
  const sessions = times.map(time =>
    exampleSession(new Date(2026, ...time).toISOString(), [['squat', [lift(1, 1)]]]),
  );
  expect(recentSessions(logOf(sessions), new Date(2026, 3, 1, 0, 30))).toEqual([sessions[2], sessions[1]]);
});

it('reads one workout past those that it takes, and no more', () => {
  let read = 0;
  function* endless() {
    for (;;) yield read++;
  }
  expect(newest(endless(), 3)).toEqual({ sessions: [0, 1, 2], hasMore: true });
  expect(read).toBe(4);
});
