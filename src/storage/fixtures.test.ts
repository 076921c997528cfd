import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findExercise } from '@/catalog/catalog';
import { readBackup } from '@/training/backup';
import { shownWeight } from '@/training/units';
import { backupOf, launch, textsHolding } from './testing/disks';

// Version 1 of the app wrote both files. They never change, and every later version must open them whole.
const fixture = name => readFileSync(join(__dirname, 'fixtures', name), 'utf8');
const written = JSON.parse(fixture('backup-v1.json'));
const storedTexts = () => new Map(Object.entries(JSON.parse(fixture('stored-v1.json'))));

it.each([
  ['backup', () => textsHolding(readBackup(fixture('backup-v1.json')).backup)],
  ['stored state', storedTexts],
])('opens the version 1 %s with every field', (name, texts) => {
  const onDamage = jest.fn();
  const database = launch(texts(), onDamage);
  const { settings, plans, sessions, chat } = written;
  const { schemaVersion, ...choices } = settings;

  expect(backupOf(database)).toMatchObject({
    settings: choices,
    plans,
    sessions,
    chat,
  });
  const [{ entries }] = database.history.sessionsWith('barbell_back_squat');
  expect(entries[0].sets.filter(set => set.done).map(set => shownWeight(set.weightKg, 'lb'))).toEqual([
    135, 225,
  ]);
  expect(database.workout().entries[0].sets.map(set => set.done)).toEqual([true, false]);
  expect(onDamage).not.toHaveBeenCalled();
});

it('opens the version 1 draft', () => {
  expect(launch(storedTexts()).draft().rows).toMatchObject([
    { exerciseId: 'push_up', sets: 3, targetReps: 10 },
  ]);
});

it('still has the exercises that version 1 stored', () => {
  const ids = written.plans.flatMap(plan => plan.items.map(item => item.exerciseId));
  expect(ids.map(id => findExercise(id)?.id)).toEqual(ids);
});
