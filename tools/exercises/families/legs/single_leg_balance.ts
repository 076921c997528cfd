import type { FamilySource } from '../../family';
import { clockReach, singleLegStand, supportedSingleLegStand } from '../../motions/legs/balance';
import { BEHIND_CHAIR, SWITCH_SIDES } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Single-leg balance',
  summary:
    'You stand on one leg and stay steady. It trains the small, quick corrections at your ankle and hip that keep you from stumbling.',
  feel: 'In the foot, ankle and outer hip of your standing leg. Small wobbles are the exercise working.',
  cues: [
    'Stand tall and fix your eyes on one spot.',
    'Keep your standing knee soft.',
    'Keep your hips level.',
  ],
  breathing: 'Breathe slowly and evenly.',
  faults: [
    {
      sign: 'You keep putting your foot down.',
      fix: 'Rest a fingertip on a chair or counter, and use it less as you improve.',
      words: ['lose balance', 'wobble', 'fall over', "can't balance"],
    },
    {
      sign: 'Your hip drops or juts out.',
      fix: 'Grow tall through your standing leg and tighten that glute.',
      words: ['hip drops', 'lean'],
    },
    {
      sign: 'Your toes claw and your foot cramps.',
      fix: 'Spread your toes and share your weight between your heel and the ball of your foot.',
      words: ['cramp', 'foot hurts', 'toes grip'],
    },
  ],
  tips: [{ topic: 'safety', text: 'Practice on a clear, firm floor, within reach of something solid.' }],
  tags: {
    category: 'legs',
    pattern: 'balance',
    primaryMuscles: ['abductors', 'calves'],
    secondaryMuscles: ['glutes'],
    position: 'standing',
    loads: ['ankle'],
    traits: ['unsteady'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Single-Leg Stand',
      aliases: ['single-leg balance', 'one-leg stand', 'flamingo stand', 'stork stand'],
      isTimed: true,
      steps: [
        'Stand tall near a wall with your arms a little out from your sides.',
        'Lift one knee in front of you and balance on the other leg.',
        'Hold steady, and change legs halfway through the time.',
      ],
      easier: ['Chair-Supported Single-Leg Stand'],
      harder: ['Single-Leg Clock Reach'],
      motion: singleLegStand,
    },
    {
      name: 'Chair-Supported Single-Leg Stand',
      aliases: ['supported single-leg balance', 'supported balance'],
      isTimed: true,
      staple: 3,
      loads: [],
      traits: [],
      steps: [
        BEHIND_CHAIR,
        'Lift one foot behind you and balance, holding on as lightly as you safely can.',
        'Hold steady, and change legs halfway through the time.',
      ],
      easier: ['Chair-Supported Tandem Stand'],
      harder: ['Single-Leg Stand'],
      substitutes: ['Chair-Supported Tandem Stand', 'Standing Weight Shift'],
      motion: supportedSingleLegStand,
    },
    {
      name: 'Single-Leg Clock Reach',
      aliases: ['clock reach', 'star balance', 'star excursion', 'three-way reach'],
      level: 2,
      loads: ['ankle', 'knee'],
      secondaryMuscles: ['glutes', 'quads'],
      steps: [
        'Stand on one leg with the knee slightly bent.',
        'Reach your free foot forward, just above the floor, and bring it back.',
        'Reach it to the side and then behind you in the same way.',
        SWITCH_SIDES,
      ],
      motion: clockReach,
    },
  ],
};
