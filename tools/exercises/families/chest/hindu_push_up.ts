import type { FamilySource } from '../../family';
import { HINDU_PUSH_UP } from '../../motions/chestPushUp';
import { SORE_WRISTS_ON_PALMS } from '../../wording/pressing';

export const family: FamilySource = {
  name: 'Hindu push-up',
  summary:
    'A flowing push-up that starts with your hips high, swoops your chest between your hands and ends with your chest lifted. It works the chest and shoulders through a long range.',
  feel: 'In your chest, shoulders and triceps, with a stretch down the front of your body at the finish.',
  cues: [
    'Swoop as if ducking under a low fence.',
    'Keep your elbows close.',
    'Squeeze your glutes as your chest lifts.',
  ],
  breathing: 'Breathe in as you swoop forward and out as you push your hips back up.',
  faults: [
    {
      sign: 'Your lower back pinches at the finish.',
      fix: 'Squeeze your glutes, keep your hips a little higher and lift your chest less.',
      words: ['lower back hurts', 'pinch', 'arching'],
    },
    {
      sign: 'You collapse in the middle of the swoop.',
      fix: 'Stay higher off the floor, and build strength with ordinary and pike push-ups.',
      words: ['collapse', 'too hard', "can't do one", 'belly hits the floor'],
    },
    SORE_WRISTS_ON_PALMS,
  ],
  tips: [],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest', 'frontDelts', 'triceps'],
    position: 'plank',
    loads: ['wrist', 'shoulder', 'lowBack'],
    level: 2,
    staple: 1,
    traits: ['overhead'],
  },
  variants: [
    {
      name: 'Hindu Push-Up',
      aliases: ['dand', 'judo push-up', 'swooping push-up'],
      steps: [
        'Start on your hands and feet with your hips high, like an upside-down V.',
        'Bend your elbows and swoop your head, then your chest, low between your hands.',
        'Straighten your arms and lift your chest, with your hips low.',
        'Keep your arms straight as you push your hips back up.',
      ],
      easier: ['Push-Up'],
      motion: HINDU_PUSH_UP,
    },
  ],
};
