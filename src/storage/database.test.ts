import fc from 'fast-check';
import { newest } from '@/training/progress';
import { DEFAULT_SETTINGS } from '@/training/records';
import { anyPastSession, anyPlan, anyStep, applyStep, SEEDED } from '@/training/testing/arbitraries';
import {
  exampleBackup,
  exampleMessage,
  examplePlan,
  exampleSession,
  lift,
  minutesAfter,
  MOMENT,
} from '@/training/testing/examples';
import { logOf } from '@/training/trainingLog';
import { finishSession, startSession } from '@/training/workout';
import { Database } from './database';
import { contentsOf, dyingDisk, launch, sizeOf, smallDisk, textsHolding, watchedDisk } from './testing/disks';

const squat = [['squat', [lift(100, 5)]]];
const backup = exampleBackup({
  plans: [examplePlan('A', [['squat']]), examplePlan('B', [['row']])],
  sessions: [
    exampleSession('2025-12-30T10:00:00Z', squat, { id: 'old' }),
    exampleSession('2026-01-02T10:00:00Z', squat, { id: 'new' }),
    exampleSession(MOMENT, squat, { id: 'now', status: 'active' }),
  ],
  chat: [exampleMessage('One'), exampleMessage('Two')],
});
const whole = contentsOf(launch(textsHolding(backup)));

it('carries any workout through a restart at any point', () => {
  fc.assert(
    fc.property(
      anyPlan,
      fc.array(fc.tuple(anyStep, fc.boolean()), { maxLength: 20, size: 'max' }),
      (plan, steps) => {
        const texts = new Map();
        let database = launch(texts);
        let expected = startSession(plan, { id: 'today', at: MOMENT });
        database.saveWorkout(expected);
        for (const [step, restarts] of steps) {
          expected = applyStep(expected, step);
          database.saveWorkout(applyStep(database.workout(), step));
          if (restarts) database = launch(texts);
        }
        expect(launch(texts).workout()).toEqual(expected);
      },
    ),
    SEEDED,
  );
});

it('has a workout either under way or in the history, whenever Finish is cut short', () => {
  const outcomes = new Set();
  for (let writes = 0; writes < 12; writes++) {
    const texts = textsHolding(backup);
    const database = new Database(dyingDisk(texts, writes));
    try {
      database.fileWorkout(finishSession(database.workout(), MOMENT));
    } catch {
      // Killed.
    }
    const next = launch(texts);
    outcomes.add(`${next.workout()?.id} ${contentsOf(next).finished}`);
  }
  expect([...outcomes]).toEqual(['now new,old', 'undefined now,new,old']);
});

it('lists the history as a plain search of it would, after any saves and deletions', () => {
  const change = fc.record({
    session: anyPastSession,
    removes: fc.constantFrom(false, false, true),
    restarts: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(change, { maxLength: 15, size: 'max' }), changes => {
      const [texts, kept] = [new Map(), new Map()];
      let database = launch(texts);
      for (const { session, removes, restarts } of changes) {
        if (removes) database.history.remove(session.id);
        else database.history.save(session);
        kept.delete(session.id);
        if (!removes) kept.set(session.id, session);
        if (restarts) database = launch(texts);
      }
      const [log, plain] = [database.history, logOf([...kept.values()])];
      const times = sessions => [...sessions].map(session => session.startedAt);
      const lastTimes = each => each.exerciseIds().map(id => times(each.sessionsWith(id))[0]);
      expect(times(log.sessions())).toEqual(times(plain.sessions()));
      expect(log.count()).toBe([...plain.sessions()].length);
      expect(lastTimes(log)).toEqual(lastTimes(plain));
      for (const id of plain.exerciseIds())
        expect(times(log.sessionsWith(id))).toEqual(times(plain.sessionsWith(id)));
    }),
    SEEDED,
  );
});

it('touches as many keys with ten years of history and chat as with one', () => {
  const keysTouched = days => {
    const moments = Array.from({ length: days }, (_, day) => minutesAfter(MOMENT, -(day + 1) * 24 * 60));
    const disk = watchedDisk(
      textsHolding(
        exampleBackup({
          sessions: moments.map(at => exampleSession(at, squat)),
          chat: moments.map(at => exampleMessage('Hi', at)),
        }),
      ),
    );
    const database = new Database(disk);
    const [earliest] = database.chat.wholeTurns(20);
    database.chat.update([database.chat.find(earliest.id)]);
    database.chat.append([exampleMessage('Legs')]);
    newest(database.history.sessionsWith('squat'), 40);
    database.fileWorkout(exampleSession(MOMENT, squat));
    return disk.touched.size;
  };
  expect(keysTouched(3650)).toBe(keysTouched(365));
});

it('leaves the revisions of the chat and the history alone while a set is typed', () => {
  const database = launch(textsHolding(backup));
  const revisions = () => [database.chat.revision(), database.history.revision()];
  const changedBy = act => {
    const before = revisions();
    act();
    return revisions().map((revision, position) => revision !== before[position]);
  };
  expect(changedBy(() => database.saveWorkout({ ...database.workout(), name: 'Typed' }))).toEqual([
    false,
    false,
  ]);
  expect(changedBy(() => database.chat.update([{ ...backup.chat[0], text: 'Changed' }]))).toEqual([
    true,
    false,
  ]);
  expect(changedBy(() => database.history.remove('old'))).toEqual([false, true]);
  expect(changedBy(() => database.store.erase())).toEqual([true, true]);
});

it('refuses a record that it could not read back', () => {
  const database = launch(new Map());
  expect(() => database.savePlans([examplePlan('', [])])).toThrow();
  expect(database.plans()).toEqual([]);
});

it('updates a message in its place, and clears every one', () => {
  const texts = textsHolding(backup);
  launch(texts).chat.update([{ ...backup.chat[0], text: 'Changed' }]);
  expect(
    launch(texts)
      .chat.messages()
      .map(message => message.text),
  ).toEqual(['Changed', 'Two']);
  launch(texts).chat.clear();
  expect([...texts.values()].join()).not.toMatch(/Changed|Two/);
});

describe('damage', () => {
  const damage = key => {
    const texts = textsHolding(backup);
    const raw = texts.get(key).slice(0, -1) + '#';
    const onDamage = jest.fn();
    return { texts, raw, onDamage, database: launch(texts.set(key, raw), onDamage) };
  };

  it.each([
    ['settings', { settings: DEFAULT_SETTINGS }],
    ['plans', { plans: [] }],
    ['chat/0', { chat: [backup.chat[1]] }],
    ['workout', { sessions: backup.sessions.slice(0, 2) }],
    ['sessions/old', { sessions: backup.sessions.slice(1), finished: ['new'], lists: [['squat', ['new']]] }],
  ])('to %s costs that value alone, and its text is kept', (key, loss) => {
    const { texts, raw, onDamage, database } = damage(key);
    expect(contentsOf(database)).toEqual({ ...whole, ...loss });
    expect(contentsOf(launch(texts, onDamage))).toEqual({ ...whole, ...loss });
    expect(database.store.damagedText()).toContain(raw);
    expect(onDamage).toHaveBeenCalledTimes(1);
  });

  it.each(['index', 'index/2025/', 'index/2026/squat', 'chat', 'schemaVersion'])(
    'to %s costs nothing',
    key => {
      const { onDamage, database } = damage(key);
      expect(contentsOf(database)).toEqual(whole);
      expect(onDamage).not.toHaveBeenCalled();
    },
  );

  it('to a list is repaired in the middle of Finish', () => {
    const { texts, database } = damage('index/2026/squat');
    database.fileWorkout(finishSession(database.workout(), MOMENT));
    expect(contentsOf(launch(texts)).lists).toEqual([['squat', ['now', 'new', 'old']]]);
  });

  it('to one plan keeps the others', () => {
    const texts = textsHolding(backup);
    const database = launch(texts.set('plans', texts.get('plans').replace('"sets":3', '"sets":"three"')));
    expect(database.plans()).toEqual([backup.plans[1]]);
    expect(database.store.damagedText()).toContain('"three"');
  });

  it('is never overwritten while there is no room to keep its text', () => {
    const { texts, raw } = damage('plans');
    const database = new Database(smallDisk(texts, sizeOf(texts)));
    expect(() => database.savePlans([...database.plans()])).toThrow();
    expect(texts.get('plans')).toBe(raw);
  });
});

it('never changes the data of a newer version', () => {
  const texts = textsHolding(backup).set('schemaVersion', '2').set('plans', '{"new":"shape"}');
  const before = new Map(texts);
  const database = launch(texts);
  contentsOf(database);
  expect(() => database.saveSettings(DEFAULT_SETTINGS)).toThrow();
  expect(() => database.store.erase()).toThrow();
  expect(database.store.isNewer).toBe(true);
  expect(texts).toEqual(before);
});
