import type { FamilySource } from '../../family';
import { SCAPULAR_PUSH_UP } from '../../motions/chestPushUp';
import { SHRUGGING, SORE_WRISTS_ON_PALMS } from '../../wording/pressing';

export const family: FamilySource = {
  name: 'Scapular push-up',
  summary:
    'A small push-up done with straight arms, moving only your shoulder blades. It trains the muscles along your ribs that steady the blades when you press.',
  feel: 'Along the sides of your ribs, below your armpits, and around your shoulder blades.',
  cues: [
    'Keep your elbows straight.',
    'Sink between your shoulders, then push tall.',
    'Keep your hips and head still.',
  ],
  breathing: 'Breathe in as you sink and out as you push away.',
  faults: [
    {
      sign: 'Your elbows bend or your hips bob.',
      fix: 'Make the move smaller; your chest travels only an inch or two. Learn it against a wall if you need to.',
      words: ['elbows bend', 'hips sag', 'head bobs', "can't feel it"],
    },
    SHRUGGING,
    SORE_WRISTS_ON_PALMS,
  ],
  tips: [],
  tags: {
    category: 'chest',
    pattern: 'scapular',
    primaryMuscles: ['chest', 'upperBack'],
    secondaryMuscles: ['frontDelts', 'abs'],
    position: 'plank',
    loads: ['wrist'],
  },
  variants: [
    {
      name: 'Scapular Push-Up',
      aliases: ['scap push-up', 'serratus push-up', 'push-up plus'],
      steps: [
        'Start in a high plank with your hands under your shoulders.',
        'With straight arms, let your chest sink as your shoulder blades draw together.',
        'Push the floor away until your shoulder blades spread wide.',
      ],
      motion: SCAPULAR_PUSH_UP,
    },
  ],
};
