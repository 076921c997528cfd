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

describe('what the trainee says of themselves', () => {
  it.each(['stretches for lower back pain', 'exercises for knee pain', 'yoga for neck pain'])(
    'takes %j for an ordinary request',
    async text => {
      const reply = await startChat().send(text);
      expect(reply.planDraft).toBeDefined();
      expect(reply.text).not.toMatch(/emergency|don’t train/);
    },
  );

  it('asks for no more reps than they can do', async () => {
    const reply = await startChat().send('chest workout with push ups, I can only do 5');
    expect(reply.planDraft.items[namesOn(reply).indexOf('Push-Up')].targetReps).toBe(3);
    expect(namesOn(reply)).not.toContain('Decline Push-Up');
  });

  it('leads up to a move that they cannot do yet', async () => {
    const names = namesOn(await startChat().send('a workout to get my first pull up'));
    expect(names).not.toContain('Pull-Up');
    expect(names.join()).toMatch(/Pull-Up/);
  });

  it('leaves out an area that is not to grow', async () => {
    expect(await understood('glutes without growing my quads')).toContain('No quads');
  });

  it('does not take on the limits of others', async () => {
    expect(await understood('my wife has bad knees but mine are fine, leg day')).not.toContain(
      'Easy on knees',
    );
    const { send, clock } = startChat();
    expect((await send('upper body for my girlfriend, she has a bad wrist')).card.understood).toContain(
      'Easy on wrists',
    );
    clock.now = new Date('2027-01-09T12:00:00');
    expect((await send('push day')).card.understood).not.toContain('Easy on wrists');
  });
});
