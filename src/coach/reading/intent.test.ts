import { namesOn, startChat } from '../testing/conversation';

const understood = async (...messages) => (await startChat().send(...messages)).card?.understood;

describe('a plain message', () => {
  it('keeps every move of a long list', async () => {
    const reply = await startChat().send('full body with squats, lunges, dips, chin-ups and rows');
    expect(namesOn(reply).join()).toMatch(/(?=.*Squat)(?=.*Lunge)(?=.*Dip)(?=.*Chin-Up)(?=.*Row)/);
  });

  it.each([
    ['everything except legs, 1 hour', 'No legs'],
    ['5 exercises 4 sets each 10 reps legs', 'Legs'],
    ['58f, new, bands', 'Beginner'],
    ["never lifted, can't manage one push-up, where do I begin", 'Beginner'],
    ['one hour: 40 mins lifting 20 mins cardio', '60 min'],
  ])('reads %j', async (text, chip) => expect(await understood(text)).toContain(chip));

  it.each([
    ['dodgy knee', 'Easy on knees'],
    ['no squats or lunges', 'No lunge'],
    ["baby's asleep", 'No jumping'],
  ])('remembers %j', async (text, chip) => expect(await understood(text, 'leg day')).toContain(chip));

  it.each([
    ['love deadlifts, hate rows. back', 'No deadlift'],
    ['4-week block', 'Pregnancy'],
    ['stretches for my stiff shoulder', 'Easy on shoulders'],
  ])('reads no limit into %j', async (text, chip) => expect(await understood(text)).not.toContain(chip));

  it('has nothing to change without a card', async () => {
    expect((await startChat().send('undo that and remove the second one')).planDraft).toBeUndefined();
  });
});

describe('unusual wording', () => {
  it.each([
    ['lunges are my nemesis. leg day', 'No lunge'],
    ['grass is soaking and I am in my work clothes, 15 minutes of legs', 'No floor work'],
    ['leg session then a stretch, 45 all in', '45 min'],
  ])('reads %j', async (text, chip) => expect(await understood(text)).toContain(chip));

  it.each([
    ['I could do that in my sleep', /3 × 10 → 4 × 10/],
    ['that’s a lot, just 4 of them', /^Removed/],
    ['squats out, step ups in', /Step-Up/],
    ['no way I recover that fast between sets', /rest 90 → 120/],
  ])('takes %j as an edit', async (text, change) => {
    expect((await startChat().send('leg day', text)).card.changes).toContainEqual(
      expect.stringMatching(change),
    );
  });

  it('takes the verb in a question for no exercise', async () => {
    expect((await startChat().send('is it ok to swing on curls')).exerciseIds).toEqual([
      expect.stringContaining('curl'),
    ]);
  });

  it('asks the model nothing but its choice of exercises when the message is clear', async () => {
    const { send, engine } = startChat();
    await send('leg day with squats, no lunges');
    expect(engine.requests).toHaveLength(1);
  });
});
