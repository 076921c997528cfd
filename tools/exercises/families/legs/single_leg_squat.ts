import type { FamilySource } from '../../family';
import { oneLegChairSquat, pistolSquat, skaterSquat } from '../../motions/legs/squats';
import { SWITCH_SIDES } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Single-leg squat',
  summary:
    'You squat on one leg with the other held off the floor. It loads the leg heavily without weights and demands balance and ankle mobility.',
  feel: 'In the thigh and glute of your standing leg.',
  cues: [
    'Lower slowly with your knee over your toes.',
    'Keep your standing heel down.',
    'Reach forward to balance.',
  ],
  breathing: 'Breathe in on the way down and out as you push up.',
  faults: [
    {
      sign: 'Your standing knee dives inward.',
      fix: 'Shorten the range and aim your kneecap at your middle toes, with your hips level.',
      words: ['knee caves', 'valgus', 'knee wobbles'],
    },
    {
      sign: 'You fall backward or your heel lifts.',
      fix: 'Reach your arms and chest farther forward. A thin wedge under your heel helps stiff ankles.',
      words: ['lose balance', 'fall back', 'heel lifts', 'ankle mobility'],
    },
    {
      sign: "You drop at the bottom and can't get up.",
      fix: 'Squat to a high seat on one leg, and lower the seat over the weeks.',
      words: ["can't do one", 'stuck', 'collapse', 'too hard'],
    },
  ],
  tips: [{ topic: 'safety', text: 'Practice near a wall or door frame that you can grab.' }],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['abductors', 'abs'],
    position: 'standing',
    loads: ['knee', 'hip', 'ankle'],
    traits: ['deepHipBend', 'unsteady'],
    isOneSided: true,
    level: 3,
  },
  variants: [
    {
      name: 'Pistol Squat',
      aliases: ['pistol', 'single-leg squat', 'one-leg squat'],
      traits: ['deepHipBend', 'unsteady', 'roundsSpine'],
      steps: [
        'Stand on one leg with the other straight out in front and your arms forward.',
        'Squat as low as you can, keeping the free heel off the floor.',
        'Push through your whole foot to stand.',
        SWITCH_SIDES,
      ],
      easier: ['Single-Leg Chair Squat', 'Skater Squat', 'Bulgarian Split Squat'],
      substitutes: ['Skater Squat', 'Bulgarian Split Squat'],
      motion: pistolSquat,
    },
    {
      name: 'Single-Leg Chair Squat',
      aliases: ['single-leg box squat', 'box pistol squat', 'single-leg sit-to-stand'],
      level: 2,
      steps: [
        'Stand on one leg just in front of a sturdy chair, the other leg and both arms held forward.',
        'Sit back slowly until you touch the seat.',
        'Lean forward and stand up on the same leg.',
        SWITCH_SIDES,
      ],
      easier: ['Split Squat', 'Chair Squat'],
      harder: ['Skater Squat', 'Pistol Squat'],
      motion: oneLegChairSquat,
    },
    {
      name: 'Skater Squat',
      aliases: ['airborne lunge', 'airborne squat'],
      steps: [
        'Stand on one leg with the other knee bent and its foot behind you.',
        'Lean and reach forward as you lower the back knee toward the floor, keeping that foot in the air.',
        'Push through your standing foot to rise.',
        SWITCH_SIDES,
      ],
      motion: skaterSquat,
    },
  ],
};
