const AT = '2026-03-02T18:00:00.000Z';

export const item = (exerciseId, order = 0) => ({ exerciseId, order, sets: 3, targetReps: 10, restSec: 60 });

export const samplePlan = (changes = {}) => ({
  id: 'plan',
  name: 'Push A',
  kind: 'plan',
  source: 'manual',
  items: ['barbell_bench_press', 'push_up', 'dumbbell_lateral_raise'].map(item),
  createdAt: AT,
  updatedAt: AT,
  ...changes,
});

export const sampleSession = () => ({
  id: 'session',
  name: 'Monday Push',
  status: 'finished',
  startedAt: AT,
  endedAt: '2026-03-02T18:45:00.000Z',
  entries: [
    { exerciseId: 'barbell_bench_press', order: 0, sets: [{ index: 0, weightKg: 80, reps: 5, done: true }] },
  ],
});

export const userMessage = (id, text) => ({ id, role: 'user', text, createdAt: AT, status: 'done' });

export const coachMessage = (id, text, extra = {}) => ({ ...userMessage(id, text), role: 'coach', ...extra });

export const cardMessage = (id, name, facts = {}) =>
  coachMessage(id, 'Here is your workout.', {
    planDraft: samplePlan({ id: `draft-${id}`, name, source: 'coach' }),
    card: { removed: 0, trimmed: 0, understood: ['Push'], changes: [], ...facts },
  });
