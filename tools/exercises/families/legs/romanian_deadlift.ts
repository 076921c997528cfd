import type { FamilySource } from '../../family';
import { kickstandDeadlift, romanianDeadlift } from '../../motions/legs/hinges';
import {
  GRIP_GIVES_OUT,
  HINGE_BACK_ROUNDS,
  HINGE_BECOMES_SQUAT,
  LEANS_BACK_AT_TOP,
  SWITCH_SIDES,
} from '../../wording/legs';

const HINGE = 'Unlock your knees and push your hips back, keeping your back flat.';
const LOWER =
  'Lower your hands close to your legs until you feel a strong stretch, just below your knees or at mid-shin.';
const STAND = 'Drive your hips forward and stand tall.';

export const family: FamilySource = {
  name: 'Romanian deadlift',
  summary:
    'You start standing and push your hips back with only a slight knee bend, lowering the load to about mid-shin. Unlike a deadlift it does not start from or touch the floor, and your hamstrings do more.',
  feel: 'A strong stretch in the backs of your thighs, then your glutes as you stand. Your lower back works to stay still but should not hurt.',
  cues: [
    'Push your hips back and keep your back flat.',
    'Keep a soft, fixed bend in your knees.',
    'Keep your hands close to your legs.',
    'Squeeze your glutes to stand.',
  ],
  breathing: 'Breathe in and brace at the top, stay tight as you lower, and breathe out as you stand.',
  faults: [
    HINGE_BACK_ROUNDS,
    {
      sign: 'You feel it in your lower back instead of your hamstrings.',
      fix: 'Lead with your hips going back, not your chest going down, and keep the load against your legs. Go lighter and stop just below your knees.',
      words: ['lower back hurts', 'feel it in my back', 'back pain', "can't feel hamstrings"],
    },
    HINGE_BECOMES_SQUAT,
    {
      sign: 'The load drifts away from your legs.',
      fix: 'Squeeze your armpits shut and slide your hands down your thighs and shins.',
      words: ['bar drifts', 'bar swings out', 'away from body', 'tip forward'],
    },
    LEANS_BACK_AT_TOP,
    GRIP_GIVES_OUT,
    {
      sign: 'Your neck aches.',
      fix: 'Let your gaze follow your chest down to the floor instead of looking ahead.',
      words: ['neck hurts', 'looking up', 'feel it in my neck'],
    },
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Stand hip-width with your toes forward, and unlock your knees by 15 to 20 degrees.',
    },
    {
      topic: 'grip',
      text: 'Hold the bar overhand, just outside your thighs, with straight arms.',
      only: ['barbell', 'smith'],
    },
    {
      topic: 'range',
      text: "Lower until your hips stop moving back, usually between just below the knee and mid-shin. You don't need to reach the floor.",
    },
    {
      topic: 'path',
      text: 'Your hands travel straight down and up over the middle of your feet, close to your legs.',
    },
    { topic: 'tempo', text: "Take two to three seconds to lower, and don't bounce out of the stretch." },
    {
      topic: 'safety',
      text: 'Pick the load up and put it down with bent knees and a flat back, and end the set when your back starts to round.',
    },
    {
      topic: 'setup',
      text: 'Start from standing tall. Keep your neck in line with your back, so that you look at the floor at the bottom.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['lowerBack', 'forearms'],
    position: 'standing',
    loads: ['lowBack'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Barbell Romanian Deadlift',
      aliases: ['rdl', 'romanian deadlift', 'barbell rdl', 'romanian'],
      implement: 'barbell',
      staple: 3,
      level: 2,
      steps: [
        'Stand with your feet hip-width apart, holding the bar overhand against your thighs.',
        HINGE,
        LOWER,
        STAND,
      ],
      easier: ['Dumbbell Romanian Deadlift', 'Standing Hip Hinge'],
      harder: ['Barbell Stiff-Leg Deadlift'],
      substitutes: [
        'Dumbbell Romanian Deadlift',
        'Smith Machine Romanian Deadlift',
        'Barbell Good Morning',
        'Barbell Hip Thrust',
        'Band Romanian Deadlift',
      ],
      motion: romanianDeadlift('barbell'),
    },
    {
      name: 'Dumbbell Romanian Deadlift',
      aliases: ['dumbbell rdl', 'db rdl'],
      implement: 'dumbbell',
      staple: 3,
      steps: [
        'Stand with your feet hip-width apart and a dumbbell in each hand in front of your thighs.',
        HINGE,
        LOWER,
        STAND,
      ],
      easier: ['Standing Hip Hinge', 'Glute Bridge'],
      harder: ['Barbell Romanian Deadlift', 'Dumbbell Single-Leg Romanian Deadlift'],
      substitutes: [
        'Barbell Romanian Deadlift',
        'Kettlebell Romanian Deadlift',
        'Band Romanian Deadlift',
        'Dumbbell Hip Thrust',
      ],
      motion: romanianDeadlift('dumbbells'),
    },
    {
      name: 'Kettlebell Romanian Deadlift',
      aliases: ['kettlebell rdl', 'kb rdl'],
      implement: 'kettlebell',
      staple: 3,
      steps: [
        'Stand with your feet hip-width apart, holding a kettlebell by its handle with both hands.',
        HINGE,
        LOWER,
        STAND,
      ],
      easier: ['Standing Hip Hinge'],
      harder: ['Kettlebell Swing', 'Kettlebell Single-Leg Romanian Deadlift'],
      substitutes: ['Dumbbell Romanian Deadlift', 'Band Romanian Deadlift'],
      motion: romanianDeadlift('kettlebell'),
    },
    {
      name: 'Band Romanian Deadlift',
      aliases: ['band rdl', 'banded rdl'],
      implement: 'band',
      staple: 3,
      steps: [
        'Stand on the middle of a long band, feet hip-width apart, and hold it short enough to stay taut at shin height.',
        HINGE,
        LOWER,
        STAND,
      ],
      easier: ['Standing Hip Hinge'],
      harder: ['Band Single-Leg Romanian Deadlift'],
      substitutes: ['Dumbbell Romanian Deadlift', 'Band Good Morning', 'Band Pull-Through'],
      motion: romanianDeadlift('band'),
    },
    {
      name: 'Smith Machine Romanian Deadlift',
      aliases: ['smith rdl', 'smith machine rdl'],
      implement: 'smith',
      staple: 3,
      steps: [
        'Stand with the Smith bar against your thighs, grip it overhand and unhook it.',
        HINGE,
        LOWER,
        STAND,
      ],
      easier: ['Standing Hip Hinge'],
      harder: ['Barbell Romanian Deadlift'],
      substitutes: ['Barbell Romanian Deadlift', 'Dumbbell Romanian Deadlift'],
      motion: romanianDeadlift('smith'),
    },
    {
      name: 'Dumbbell B-Stance Romanian Deadlift',
      aliases: ['b-stance rdl', 'kickstand rdl', 'staggered-stance rdl', 'kickstand deadlift'],
      implement: 'dumbbell',
      level: 2,
      isOneSided: true,
      note: 'Keep nearly all of your weight on the front leg.',
      steps: [
        'Hold a dumbbell in each hand and set one foot half a step back, on its toes.',
        'With your weight on your front leg, push your hips back and keep your back flat.',
        LOWER,
        STAND,
        SWITCH_SIDES,
      ],
      motion: kickstandDeadlift(),
    },
  ],
};
