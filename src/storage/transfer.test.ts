import fc from 'fast-check';
import { readBackup, textOfBackup } from '@/training/backup';
import { atOnce } from '@/training/steps';
import { anyBackup, SEEDED } from '@/training/testing/arbitraries';
import {
  exampleBackup,
  exampleMessage,
  examplePlan,
  exampleSession,
  lift,
  minutesAfter,
  MOMENT,
} from '@/training/testing/examples';
import { Database } from './database';
import { backupOf, contentsOf, dyingDisk, launch, sizeOf, smallDisk, textsHolding } from './testing/disks';
import { mergeBackup, replaceWithBackup } from './transfer';

const IMPORTS = [
  ['Replace', replaceWithBackup],
  ['Merge', mergeBackup],
];
const replace = (database, backup) => atOnce(replaceWithBackup(database, backup));
const merge = (database, backup) => atOnce(mergeBackup(database, backup));
const squat = [['squat', [lift(100, 5)]]];

it('restores everything after export, delete and replace', () => {
  fc.assert(
    fc.property(anyBackup, original => {
      const texts = textsHolding(original);
      const database = launch(texts);
      const before = contentsOf(database);
      const file = atOnce(textOfBackup(backupOf(database)));
      database.store.erase();
      expect(texts.size).toBe(0);
      replace(database, readBackup(file).backup);

      expect(contentsOf(database)).toEqual(before);
      expect(JSON.stringify(backupOf(launch(texts)))).toBe(JSON.stringify(readBackup(file).backup));
      expect(before).toMatchObject({
        settings: original.settings,
        plans: { length: original.plans.length },
        sessions: { length: original.sessions.length },
      });
      expect([before.plans, before.chat]).toEqual([original.plans, original.chat]);
    }),
    SEEDED,
  );
});

it('leaves nothing of the old data after Replace', () => {
  fc.assert(
    fc.property(anyBackup, anyBackup, (old, incoming) => {
      const texts = textsHolding(old)
        .set('damaged', 'old text')
        .set('draft', '{"name":"x","kind":"plan","rows":[]}');
      replace(launch(texts), incoming);
      expect(texts).toEqual(textsHolding(incoming));
    }),
    SEEDED,
  );
});

it('keeps every local record in a merge, adds the rest, and changes nothing the second time', () => {
  fc.assert(
    fc.property(anyBackup, anyBackup, (own, incoming) => {
      const texts = textsHolding(own);
      const before = contentsOf(launch(texts));
      const { added, skipped } = merge(launch(texts), incoming);
      const after = contentsOf(launch(texts));

      expect(after.settings).toEqual(before.settings);
      for (const list of ['plans', 'sessions', 'chat']) {
        expect(after[list]).toEqual(expect.arrayContaining(before[list]));
        expect(after[list].map(({ id }) => id).sort()).toEqual(
          [...new Set([...own[list], ...incoming[list]].map(({ id }) => id))].sort(),
        );
      }
      expect(after.sessions.filter(session => session.status === 'active').length).toBeLessThanOrEqual(1);

      const once = new Map(texts);
      expect(merge(launch(texts), incoming)).toEqual({ added: 0, skipped: added + skipped });
      expect(texts).toEqual(once);
    }),
    SEEDED,
  );
});

it('keeps the local workout under way, and closes one that arrives at its last set', () => {
  const own = exampleSession(MOMENT, squat, { status: 'active' });
  const begun = exampleSession('2026-01-01T10:00:00.000Z', squat, { status: 'active' });
  const empty = exampleSession('2026-01-02T10:00:00.000Z', [['squat', [{ done: false }]]], {
    status: 'active',
  });
  const database = launch(textsHolding(exampleBackup({ sessions: [own] })));
  merge(database, exampleBackup({ sessions: [begun, empty] }));

  expect(database.workout()).toEqual(own);
  expect([...database.history.sessions()]).toEqual([
    { ...begun, status: 'finished', endedAt: '2026-01-01T10:01:00.000Z' },
  ]);
  expect(database.history.find(empty.id).status).toBe('discarded');
});

it('sorts a merged chat by time', () => {
  const [first, second, third] = [0, 1, 2].map(minute => exampleMessage('Hi', minutesAfter(MOMENT, minute)));
  const database = launch(textsHolding(exampleBackup({ chat: [first, third] })));
  merge(database, exampleBackup({ chat: [second] }));
  expect(database.chat.messages()).toEqual([first, second, third]);
});

describe.each(IMPORTS)('%s is all or nothing', (name, importSteps) => {
  const runImport = (database, backup) => atOnce(importSteps(database, backup));
  const backupOn = day =>
    exampleBackup({
      plans: [examplePlan(day, [['squat']])],
      sessions: [
        exampleSession(`${day}T10:00:00Z`, squat),
        exampleSession(`${day}T18:00:00Z`, squat, { status: 'active' }),
      ],
      chat: [exampleMessage(day, `${day}T09:00:00Z`)],
    });
  const [stored, incoming] = [textsHolding(backupOn('2026-02-01')), backupOn('2025-06-01')];
  const before = contentsOf(launch(new Map(stored)));
  const whole = launch(new Map(stored));
  runImport(whole, incoming);

  const succeeds = act => {
    try {
      act();
      return true;
    } catch {
      return false;
    }
  };

  it('when the app is killed at any write, and again while it recovers', () => {
    let writes = 0;
    for (let isDone = false; !isDone; writes++) {
      const texts = new Map(stored);
      isDone = succeeds(() => runImport(new Database(dyingDisk(texts, writes)), incoming));
      succeeds(() => new Database(dyingDisk(texts, writes % 7)));
      expect(contentsOf(launch(texts))).toEqual(isDone ? contentsOf(whole) : before);
    }
    expect(writes).toBeGreaterThan(8);
  });

  it('to a reader at any step, who cannot write meanwhile', () => {
    const after = contentsOf(whole);
    const stepCount = [...importSteps(launch(new Map(stored)), incoming)].length;
    for (let pauseAt = 1; pauseAt <= stepCount; pauseAt++) {
      // The reader has to repair a list, and must not write that either.
      const texts = new Map(stored).set('index/2026/squat', '#');
      const database = launch(texts);
      const steps = importSteps(database, incoming);
      for (let step = 0; step < pauseAt; step++) steps.next();

      expect([database.plans(), database.workout()]).toEqual([before.plans, before.sessions[1]]);
      expect(database.chat.messages()).toEqual(before.chat);
      expect([...database.history.sessionsWith('squat')]).toEqual([before.sessions[0]]);
      expect(() => database.savePlans([])).toThrow();
      expect(contentsOf(launch(new Map(texts)))).toEqual(before);
      atOnce(steps);
      expect([contentsOf(database), contentsOf(launch(texts))]).toEqual([after, after]);
    }
    expect(stepCount).toBeGreaterThan(20);
  });

  it('when the disk fills up at any point', () => {
    let refusals = 0;
    for (let room = 0, isDone = false; !isDone; room += 40) {
      const texts = new Map(stored);
      const database = new Database(smallDisk(texts, sizeOf(stored) + room));
      isDone = succeeds(() => runImport(database, incoming));
      expect(contentsOf(database)).toEqual(isDone ? contentsOf(whole) : before);
      if (!isDone) expect(texts).toEqual(stored);
      refusals += Number(!isDone);
    }
    expect(refusals).toBeGreaterThan(8);
  });
});
