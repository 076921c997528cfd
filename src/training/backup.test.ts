import fc from 'fast-check';
import { readBackup, textOfBackup } from './backup';
import { atOnce } from './steps';
import { anyBackup, SEEDED } from './testing/arbitraries';
import { exampleBackup, exampleMessage, examplePlan, exampleSession, lift, MOMENT } from './testing/examples';

const session = exampleSession(MOMENT, [['no_such_exercise', [lift(100, 5), lift(90, 5)]]]);
const backup = exampleBackup({
  plans: [examplePlan('Push A', [['push_up']])],
  sessions: [session],
  chat: [exampleMessage('Hi')],
});
const text = JSON.stringify(backup);
const changed = changes => JSON.stringify({ ...backup, ...changes });

it('reads back whatever was written', () => {
  fc.assert(
    fc.property(anyBackup, written => {
      expect(readBackup(atOnce(textOfBackup(written)))).toEqual({ ok: true, backup: written });
    }),
    SEEDED,
  );
});

it('reads null in an optional field as absent', () => {
  fc.assert(
    fc.property(anyBackup, written => {
      const withNulls = JSON.stringify(written, (key, value) => value ?? null);
      expect(readBackup(withNulls)).toEqual({ ok: true, backup: written });
    }),
    SEEDED,
  );
});

it.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['indentation and CRLF', `${JSON.stringify(backup, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
  ['extra fields', text.replaceAll('{', '{"extra":[1],')],
  [
    'numbering from 1',
    text
      .replace('"index":1', '"index":2')
      .replace('"index":0', '"index":1')
      .replaceAll('"order":0', '"order":1'),
  ],
  [
    'sets out of order',
    changed({
      sessions: [
        { ...session, entries: [{ ...session.entries[0], sets: session.entries[0].sets.toReversed() }] },
      ],
    }),
  ],
])('reads a file with %s as the clean one', (name, variant) => {
  expect(variant).not.toBe(text);
  expect(readBackup(variant)).toEqual({ ok: true, backup });
});

it.each(['2026-03-10T23:30:00+05:30', '2026-03-10T18:00:00Z', '2026-03-10T18:00:00.123456'])(
  'accepts the time %s',
  startedAt => {
    expect(readBackup(changed({ sessions: [{ ...session, startedAt }] })).ok).toBe(true);
  },
);

it.each([
  ['an empty file', ' \n', { kind: 'empty' }],
  ['CSV', 'date,exercise\n2026-01-01,squat', { kind: 'notJson' }],
  ['half a backup', text.slice(0, text.length / 2), { kind: 'notJson' }],
  ['null', 'null', { kind: 'notBackup' }],
  ['a list', '[]', { kind: 'notBackup' }],
  ['a newer version, whatever its shape', '{"schemaVersion":2}', { kind: 'newerVersion', version: 2 }],
  ['no chat', changed({ chat: undefined }), { path: 'chat' }],
  ['a null workout', changed({ sessions: [null] }), { path: 'sessions[0]' }],
  [
    'a weight past the limit',
    text.replace('"weightKg":90', '"weightKg":1001'),
    { path: 'sessions[0].entries[0].sets[1].weightKg' },
  ],
  [
    'a weight as text',
    text.replace('"weightKg":90', '"weightKg":"90"'),
    { path: 'sessions[0].entries[0].sets[1].weightKg' },
  ],
  [
    'a day that does not exist',
    changed({ sessions: [{ ...session, startedAt: '2026-02-30T10:00:00Z' }] }),
    { path: 'sessions[0].startedAt' },
  ],
  ['one id twice', changed({ sessions: [session, session] }), { kind: 'repeatedId', path: 'sessions[1]' }],
])('refuses %s and names the cause', (name, bad, fault) => {
  expect(readBackup(bad)).toMatchObject({ ok: false, fault });
});
