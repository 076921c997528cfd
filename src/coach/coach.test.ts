import { estimateMinutes } from '@/training/estimate';
import { firstChoiceOf } from './model/grammar';
import { exercisesOn, finishedSession, namesOn, NOW, startChat } from './testing/conversation';

const planOf = (...items) => ({ json: { name: 'From the model', estimatedMinutes: 30, items } });
const hoursLater = hours => new Date(NOW.getTime() + hours * 3_600_000);

describe('what an engine writes', () => {
  it('drops and counts what the trainee has no equipment for, and does not recommend it', async () => {
    const script = [
      planOf(
        { exerciseName: 'Lat Pulldown Machine' },
        { exerciseName: 'Barbell Bent-Over Row' },
        { exerciseName: 'supermans' },
      ),
    ];
    const reply = await startChat({ equipment: ['bodyweight'], script }).send('back day');
    expect(namesOn(reply)).toEqual(['Superman']);
    expect(reply.card.removed).toBe(2);
    expect(reply.text).not.toMatch(/pulldown|barbell/i);
  });

  it.each([['garbage'], ['{"items":[{"exerciseName":"Push-Up","se'], [planOf({ exerciseName: 'Moon Hop' })]])(
    'answers in text only when nothing valid is left: %j',
    async output => {
      const reply = await startChat({ script: [output] }).send('chest day');
      expect(reply).toMatchObject({
        status: 'done',
        text: expect.stringContaining('couldn’t put a workout together'),
      });
      expect(reply.planDraft).toBeUndefined();
    },
  );

  it('clamps numbers, takes the low end of a range, and lets the exercise decide reps or seconds', async () => {
    const script = [
      planOf(
        { exerciseName: 'Push-Up', sets: 99, reps: '8-12', restSec: 9999 },
        { exerciseName: 'Plank', sets: 0, reps: 45, seconds: 40 },
        { exerciseName: 'push up' },
      ),
    ];
    const { planDraft, card } = await startChat({ script }).send('a workout');
    expect(planDraft.items).toMatchObject([
      { sets: 20, targetReps: 8, restSec: 600, note: 'Aim for 8-12 reps.' },
      { sets: 1, targetSeconds: 40 },
    ]);
    expect(card.removed).toBe(0);
  });

  it('states the computed minutes, not the model’s claim', async () => {
    const heavy = [
      'Barbell Back Squat',
      'Barbell Romanian Deadlift',
      'Goblet Squat',
      'Barbell Hip Thrust',
    ].map(exerciseName => ({ exerciseName, sets: 5, reps: 10, restSec: 150 }));
    const { planDraft, text } = await startChat({ script: [planOf(...heavy)] }).send('legs for 20 minutes');
    expect(estimateMinutes(planDraft.items)).toBeLessThanOrEqual(22);
    expect(text).toContain(`${estimateMinutes(planDraft.items)}-minute`);
  });

  it('shows what was understood before the model writes, then the rows one by one', async () => {
    const progress = [];
    await startChat().sendAll('30-minute leg day, easy on knees', step => progress.push(step));
    expect(progress[0]).toEqual({ understood: ['Legs', '30 min', 'Easy on knees'], items: [] });
    expect([...new Set(progress.map(step => step.items.length))].slice(0, 4)).toEqual([0, 1, 2, 3]);
  });
});

describe('a reply that does not finish', () => {
  const thenWorks = first => {
    let calls = 0;
    return ({ grammar }) => (calls++ === 0 ? first : firstChoiceOf(grammar));
  };
  async function expectEnding(chat, pending, status) {
    const reply = await pending;
    expect(reply.status).toBe(status);
    expect(reply.planDraft).toBeUndefined();
    expect(reply.text).not.toMatch(/[{"]/);
    expect((await chat.send('arms')).planDraft).toBeDefined();
  }
  const partial = '{"items":[{"exerciseName":"Push-Up"},';

  it('is an error when the engine throws', () => {
    const chat = startChat({ script: thenWorks({ text: partial, throws: new Error('lost') }) });
    jest.spyOn(console, 'error').mockImplementation(() => {});
    return expectEnding(chat, chat.send('chest day'), 'error');
  });

  it('is stopped at 800 tokens', () => {
    const chat = startChat({ script: thenWorks(partial.repeat(200)) });
    return expectEnding(chat, chat.send('chest day'), 'stopped');
  });

  it('is stopped by a Stop that comes before the first token', () => {
    const chat = startChat({ script: ({ grammar }) => ({ text: firstChoiceOf(grammar), delayMs: 5 }) });
    const pending = chat.send('chest day');
    chat.coach.stop();
    return expectEnding(chat, pending, 'stopped');
  });

  it('is an error after 90 seconds', async () => {
    jest.useFakeTimers();
    const chat = startChat({ script: thenWorks({ text: partial, delayMs: 100_000 }) });
    const pending = chat.send('chest day');
    await jest.advanceTimersByTimeAsync(90_001);
    jest.useRealTimers();
    await expectEnding(chat, pending, 'error');
  });

  it.each(['', '  ', 'x'.repeat(1001)])('is refused outside 1 to 1,000 characters', text =>
    expect(startChat().send(text)).rejects.toThrow('1 to 1000'),
  );
});

describe('limits', () => {
  it('remembers a bad knee for weeks, and lifts it when told', async () => {
    const { send, clock } = startChat();
    await send('my right knee is bad, keep that in mind');
    clock.now = hoursLater(24 * 20);
    expect((await send('leg day')).card.understood).toContain('Easy on knees');
    expect((await send("it's better now", 'a new leg workout')).card.understood).not.toContain(
      'Easy on knees',
    );
  });

  it('forgets a hotel room by the next day, but not what the trainee owns', async () => {
    const { send, clock } = startChat();
    await send('I only have dumbbells', 'hotel room workout, no equipment');
    expect((await send('give me a back workout')).card.understood).toContain('No equipment');
    clock.now = hoursLater(24);
    expect((await send('give me a chest workout')).card.understood).toContain('Dumbbells only');
  });

  it('reads limits from an imported chat that holds no notes of the coach', async () => {
    const chat = [
      {
        id: 'a',
        role: 'user',
        text: 'I have a sore lower back',
        createdAt: '2026-01-01T00:00:00.000Z',
        status: 'done',
      },
    ];
    expect((await startChat({ chat }).send('leg day')).card.understood).toContain('Easy on lower back');
  });

  it('sets no limit from a question about form', async () => {
    expect((await startChat().send('my knees cave in when I squat', 'leg day')).card.understood).toEqual([
      'Legs',
    ]);
  });

  it('never needs a bar, bench or ball on Bodyweight alone', async () => {
    const { send } = startChat({ equipment: ['bodyweight'] });
    for (let round = 0; round < 10; round++) {
      for (const area of ['back', 'arm', 'core', 'chest', 'cardio']) {
        expect(
          exercisesOn(await send(`give me a ${area} workout`)).filter(exercise => !exercise.isBodyweight),
        ).toEqual([]);
      }
    }
  });

  it('offers pull-ups once told of the bar', async () => {
    expect(
      namesOn(await startChat({ equipment: ['bodyweight'] }).send('back day, I have a pull-up bar')).join(),
    ).toMatch(/Pull-Up|Chin-Up/);
  });
});

describe('the log', () => {
  const sessions = [
    finishedSession(9, 'Barbell Bench Press', [
      [80, 8],
      [80, 8],
    ]),
    finishedSession(4, 'Barbell Bench Press', [
      [80, 8],
      [80, 8],
    ]),
    finishedSession(1, 'Barbell Back Squat', [[100, 5]]),
  ];

  it.each([
    ['what did I bench last time?', 'kg', /4 days ago.*2 sets of 80 kg for 8 reps/],
    ['my best squat', 'lb', /220\.46 lb for 5 reps/],
    ['how much should I bench next time', 'kg', /Try 82\.5 kg for 8 reps/],
    ['what weight should I squat next?', 'kg', /Try 100 kg for 5 reps/],
    ['how much should I deadlift', 'kg', /^I have no Barbell Deadlift in your log yet\. \D*$/],
    ['what did I do yesterday', 'kg', /Barbell Back Squat: 1 set of 100 kg/],
    ['how many workouts have I done in the last 7 days', 'kg', /2 workouts.*1780 kg/],
    ['log 8 reps at 60', 'kg', /can’t log sets/],
  ])('answers %j', async (text, unit, expected) => {
    expect((await startChat({ sessions, unit }).send(text)).text).toMatch(expected);
  });

  it('puts a load in the note only where the log supports one', async () => {
    const { planDraft } = await startChat({ sessions }).send('chest workout with bench press 3x8');
    expect(planDraft.items.map(item => /Try [\d.]+ kg/.exec(item.note)?.[0]).filter(Boolean)).toEqual([
      'Try 82.5 kg',
    ]);
  });

  it('rests what was trained yesterday', async () => {
    const reply = await startChat({ sessions }).send('what should I train today?');
    expect(exercisesOn(reply).map(exercise => exercise.category)).not.toContain('legs');
  });
});

it('gives a programme as one card a day, to be saved together', async () => {
  const days = await startChat().sendAll('3-day push pull legs, 30 minutes each');
  expect(days.map(day => day.planDraft.name)).toEqual([
    'PPL, Day 1: Push',
    'PPL, Day 2: Pull',
    'PPL, Day 3: Legs',
  ]);
  expect([...new Set(days.map(day => day.card.programmeId))]).toEqual([expect.any(String)]);
  expect(Math.max(...days.map(day => estimateMinutes(day.planDraft.items)))).toBeLessThanOrEqual(30);
});
