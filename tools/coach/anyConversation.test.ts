import fc from 'fast-check';
import { exercisesOn, finishedSession, itemOf, savedPlan, startChat } from '@/coach/testing/conversation';
import { EQUIPMENT, passesEquipment } from '@/training/equipment';
import { chatMessageSchema } from '@/training/records';
import { exampleLines } from '../reader/examples';

const lines = exampleLines();
const message = fc.nat(lines.length - 1).map(index => lines[index].replace(/^[^|]*\| *|\{.|\}/g, ''));
const opening = fc.constantFrom(
  'leg day',
  '3-day push pull legs',
  'show me Push A',
  'what can I do instead of squats',
);
const plans = [savedPlan('Push A', [itemOf('Barbell Bench Press'), itemOf('Dumbbell Lateral Raise')])];
const sessions = [finishedSession(2, 'Barbell Back Squat', [[100, 5]])];

it('gives a sound reply to any run of the messages that the reader learned from', async () => {
  const chats = [
    fc.uniqueArray(fc.constantFrom(...EQUIPMENT), { minLength: 1 }),
    opening,
    fc.array(message, { minLength: 4, maxLength: 4 }),
  ];
  await fc.assert(
    fc.asyncProperty(...chats, async (equipment, first, others) => {
      const { sendAll } = startChat({ equipment, plans, sessions });
      for (const text of [first, ...others]) {
        const replies = await sendAll(text);
        expect(replies.length).toBeGreaterThan(0);
        for (const reply of replies) {
          expect(chatMessageSchema.safeParse(reply).error).toBeUndefined();
          expect(reply.text).not.toMatch(/^$|undefined|NaN|\bfalse\b|\[object/);
          const exercises = reply.planDraft ? exercisesOn(reply) : [];
          expect(new Set(exercises).size).toBe(exercises.length);
          expect(exercises.filter(exercise => !passesEquipment(exercise, equipment))).toEqual([]);
        }
      }
    }),
    { seed: 20270106, numRuns: 100 },
  );
}, 120_000);
