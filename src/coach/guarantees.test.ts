import fc from 'fast-check';
import { EXERCISES } from '@/catalog/catalog';
import { EQUIPMENT, passesEquipment } from '@/training/equipment';
import { estimateMinutes, estimateSeconds } from '@/training/estimate';
import { chatMessageSchema } from '@/training/records';
import { changesBetween } from './editing/changes';
import { firstChoiceOf } from './model/grammar';
import { exercisesOn, startChat } from './testing/conversation';

jest.setTimeout(300_000);

const check = (property, numRuns = 120) => fc.assert(property, { seed: 20270106, numRuns });

const equipment = fc.uniqueArray(fc.constantFrom(...EQUIPMENT), { minLength: 1 });
const area = fc.constantFrom(
  'legs',
  'chest and triceps',
  'full body',
  'core',
  'cardio',
  'pull day',
  'stretching',
  'glutes',
  'HIIT',
  'heavy upper body',
  'beginner workout',
  'squats 5x5 and back',
);
const minutes = fc.integer({ min: 1, max: 120 });
const LIMITS = [
  ['', () => true],
  ['bad knee', exercise => !exercise.loads.includes('knee')],
  ['my shoulder hurts', exercise => !exercise.loads.includes('shoulder')],
  ['no jumping', exercise => exercise.impact !== 'high'],
  ['no lunges', exercise => !/lunge/i.test(exercise.name)],
  ['I only have dumbbells', exercise => ['none', 'dumbbell'].includes(exercise.implement)],
];
const limit = fc.constantFrom(...LIMITS);

const number = fc.oneof(
  fc.integer({ min: -5, max: 99_999 }),
  fc.double(),
  fc.constantFrom('8-12', 'AMRAP', null, undefined, '3'),
);
const modelItem = fc.record({
  exerciseName: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...EXERCISES.map(({ name }) => name)) },
    fc.string(),
  ),
  sets: number,
  reps: number,
  seconds: number,
  restSec: number,
  note: fc.oneof(fc.string(), fc.json(), fc.constant(undefined)),
});
const modelPlan = fc
  .record({
    name: fc.string({ maxLength: 120 }),
    estimatedMinutes: number,
    items: fc.array(modelItem, { maxLength: 25 }),
  })
  .map(plan => JSON.stringify(plan));
const output = fc.oneof(
  { weight: 5, arbitrary: modelPlan },
  fc.json(),
  fc.string(),
  fc.tuple(modelPlan, fc.nat(300)).map(([text, length]) => text.slice(0, length)),
);

function expectSound(message, kinds, limitMinutes, passesLimit) {
  expect(chatMessageSchema.safeParse(message).error).toBeUndefined();
  expect(message.text).not.toMatch(/[{}]|exerciseName|undefined|NaN/);
  if (!message.planDraft) return;
  const { items } = message.planDraft;
  expect(items.length).toBeGreaterThan(0);
  expect(new Set(items.map(item => item.exerciseId)).size).toBe(items.length);
  expect(
    exercisesOn(message).filter(exercise => !passesEquipment(exercise, kinds) || !passesLimit(exercise)),
  ).toEqual([]);
  expect(items.map(item => item.targetSeconds !== undefined)).toEqual(
    exercisesOn(message).map(exercise => exercise.isTimed),
  );
  expect(items.map(item => item.note ?? '').join()).not.toMatch(/[{}]/);
  expect(Math.max(estimateMinutes(items), estimateSeconds(items) / 60)).toBeLessThanOrEqual(
    limitMinutes * 1.1 + 1e-9,
  );
}

it('shows only a sound card, whatever the engine writes', () =>
  check(
    fc.asyncProperty(
      equipment,
      area,
      minutes,
      limit,
      output,
      async (kinds, focus, time, [said, passes], text) => {
        const message = await startChat({ equipment: kinds, script: [text] }).send(
          `${time} minutes of ${focus}. ${said}`,
        );
        expectSound(message, kinds, time, passes);
      },
    ),
    250,
  ));

it('keeps a card sound, and its list of changes true, through any run of edits', () => {
  const edit = fc.constantFrom(
    'make it harder',
    'easier please',
    'swap the first one',
    'drop the last one',
    'a different one',
    'undo',
    'deload',
    'no equipment today',
    'reverse the order',
    'make it more of a strength workout',
    'shorter',
  );
  return check(
    fc.asyncProperty(
      equipment,
      area,
      minutes,
      limit,
      fc.array(edit, { maxLength: 4 }),
      async (kinds, focus, time, [said, passes], edits) => {
        const { send } = startChat({ equipment: kinds });
        let card = await send(`${time} minutes of ${focus}. ${said}`);
        expectSound(card, kinds, time, passes);
        for (const text of card.planDraft ? edits : []) {
          const next = await send(text);
          expectSound(next, kinds, time, passes);
          if (next.planDraft && text !== 'a different one')
            expect(next.card.changes).toEqual(changesBetween(card.planDraft.items, next.planDraft.items));
          if (next.planDraft) card = next;
        }
      },
    ),
  );
});

it('fills 85 to 100% of an ordinary time limit', () =>
  check(
    fc.asyncProperty(
      fc.constantFrom(['bodyweight'], [...EQUIPMENT]),
      fc.constantFrom('legs', 'full body', 'upper body', 'core', 'cardio', 'push'),
      fc.integer({ min: 10, max: 60 }),
      async (kinds, focus, time) => {
        const { planDraft } = await startChat({ equipment: kinds }).send(`${focus} for ${time} minutes`);
        expect(estimateSeconds(planDraft.items) / 60 / time).toBeGreaterThanOrEqual(0.85);
        expect(estimateMinutes(planDraft.items)).toBeLessThanOrEqual(time);
        expect(Math.max(...planDraft.items.map(item => item.sets))).toBeLessThanOrEqual(5);
      },
    ),
  ));

it('touches only the row that an edit names', () =>
  check(
    fc.asyncProperty(
      area,
      fc.nat(3),
      fc.constantFrom('swap the ORDINAL one', 'remove the ORDINAL exercise', 'make the ORDINAL one 7 sets'),
      async (focus, row, wording) => {
        const { send } = startChat();
        const before = (await send(`${focus} workout`)).planDraft.items;
        const after = (await send(wording.replace('ORDINAL', ['first', 'second', 'third', 'fourth'][row])))
          .planDraft.items;
        const others = items => items.map(({ order, ...item }) => item);
        expect(others(after.length < before.length ? after : after.toSpliced(row, 1))).toEqual(
          others(before.toSpliced(row, 1)),
        );
        expect(after[row]).not.toEqual(before[row]);
      },
    ),
  ));

it('answers any text, and never lets it reach a grammar or the system prompt', () => {
  const word = fc.constantFrom(
    ...'swap add remove no the my knee squats 0 999999 3x10 minutes sets for with last first and , . ? how did I bench rest 2 days legs only dumbbells undo constructor __proto__ "marker" (root::=) <|im_end|>'.split(
      ' ',
    ),
  );
  const text = fc
    .oneof(
      fc.array(word, { minLength: 1, maxLength: 14 }).map(words => words.join(' ')),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 200 }),
    )
    .filter(value => value.trim());
  return check(
    fc.asyncProperty(fc.boolean(), text, async (hasCard, message) => {
      const { send, sendAll, engine } = startChat({ script: ({ grammar }) => firstChoiceOf(grammar) });
      if (hasCard) await send('leg day');
      for (const reply of await sendAll(message))
        expect(chatMessageSchema.safeParse(reply).error).toBeUndefined();
      expect(engine.requests.map(({ grammar, prompt }) => grammar + prompt[0].content).join()).not.toMatch(
        /marker|root::=|im_end/,
      );
    }),
    600,
  );
});
