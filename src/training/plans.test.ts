import { EXERCISES, findExercise } from '@/catalog/catalog';
import {
  draftOf,
  EMPTY_DRAFT,
  hasUnsavedWork,
  planOf,
  withExercise,
  withoutRow,
  withRowAt,
  withRowChanged,
  withRowMoved,
} from './draft';
import { defaultItem, fittedName, isFavorite, performedItems, withFavoriteToggled } from './plans';
import { planItemSchema } from './records';
import { fieldsOf } from './setFields';
import { examplePlan, exampleSession, lift, MOMENT } from './testing/examples';

const STAMP = { id: 'new', at: '2026-04-01T09:00:00.000Z' };
const [pushUp, plank, row] = ['push_up', 'plank', 'one_arm_dumbbell_row'].map(findExercise);

it('gives every exercise a valid default whose target its set row can log', () => {
  for (const exercise of EXERCISES) {
    const item = planItemSchema.parse(defaultItem(exercise, 0));
    expect(fieldsOf(exercise, item)).toContain(item.targetSeconds ? 'durationSec' : 'reps');
  }
});

it('logs a plank in seconds alone, and a band-assisted pull-up in reps alone', () => {
  expect(fieldsOf(plank, {})).toEqual(['durationSec']);
  expect(fieldsOf(findExercise('band_assisted_pull_up'), {})).toEqual(['reps']);
});

it('counts one-sided work as the total of both sides', () => {
  expect([pushUp, row].map(exercise => defaultItem(exercise, 0).targetReps)).toEqual([10, 20]);
});

it('takes the targets of an imported workout from its sets, within the limits of a plan', () => {
  const session = exampleSession(MOMENT, [
    ['squat', [lift(20, 300)]],
    ['plank', [{ durationSec: 45 }]],
  ]);
  expect(performedItems(session)).toMatchObject([{ targetReps: 100 }, { targetSeconds: 45 }]);
});

it('does not cut an emoji in half', () => {
  expect(fittedName(`${'a'.repeat(52)}💪`, ' (copy)')).toBe(`${'a'.repeat(52)} (copy)`);
});

it('keeps one Favorites list, made on first use and gone when empty', () => {
  const own = examplePlan('Stretches', [['plank']], { kind: 'favorites' });
  const plans = [pushUp, row].reduce((all, exercise) => withFavoriteToggled(all, exercise, STAMP), [own]);
  expect(plans.map(plan => [plan.name, plan.items.length])).toEqual([
    ['Stretches', 1],
    ['Favorites', 2],
  ]);
  expect([pushUp, plank].map(({ id }) => isFavorite(plans, id))).toEqual([true, false]);
  expect([pushUp, row].reduce((all, exercise) => withFavoriteToggled(all, exercise, STAMP), plans)).toEqual([
    own,
  ]);
});

describe('the draft', () => {
  const saved = examplePlan('Push A', [['push_up'], ['plank', { targetSeconds: 45 }]], { source: 'coach' });

  it('saves moved rows in their new order, in the place of the edited plan', () => {
    const plan = planOf(withRowMoved(draftOf(saved), 1, 0), [saved], STAMP);
    expect(plan).toMatchObject({ id: saved.id, source: 'coach', createdAt: MOMENT, updatedAt: STAMP.at });
    expect(plan.items.map(item => [item.order, item.exerciseId])).toEqual([
      [0, 'plank'],
      [1, 'push_up'],
    ]);
  });

  it('saves as a new plan when the edited one has been deleted', () => {
    expect(planOf(draftOf(saved), [], STAMP).id).toBe('new');
  });

  it('keeps keys apart when a removal is undone after another addition', () => {
    const draft = draftOf(saved);
    const { rows } = withRowAt(withExercise(withoutRow(draft, 1), row), draft.rows[1], 1);
    expect(new Set(rows.map(each => each.key)).size).toBe(3);
  });

  it('is unsaved only when it differs from what is stored', () => {
    const drafts = [
      EMPTY_DRAFT,
      draftOf(saved),
      withRowChanged(draftOf(saved), 0, { sets: 4 }),
      withExercise(EMPTY_DRAFT, plank),
    ];
    expect(drafts.map(draft => hasUnsavedWork(draft, [saved]))).toEqual([false, false, true, true]);
  });
});
