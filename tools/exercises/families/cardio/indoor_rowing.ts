import type { FamilySource } from '../../family';
import { rowing } from '../../motions/cardio/machines';

export const family: FamilySource = {
  name: 'Indoor rowing',
  summary:
    'Strokes on a rowing machine: legs, then body, then arms, and back in the reverse order. It works most of the body with no impact.',
  feel: 'Mostly in your legs and your breathing, then in your upper back.',
  cues: [
    'Legs, body, arms; then arms, body, legs.',
    'Drive hard and slide back slowly.',
    'Keep your back long.',
  ],
  breathing: 'Breathe out on the drive and in as you slide forward.',
  faults: [
    {
      sign: 'Your arms tire before your legs.',
      fix: 'Keep your arms straight until your legs are nearly flat.',
      words: ['arms burn', 'pulling early', 'forearms'],
    },
    {
      sign: 'Your lower back aches.',
      fix: 'Tip forward from your hips with your chest up, and stop when your shins are upright.',
      words: ['back rounds', 'hunched', 'back hurts'],
    },
    {
      sign: 'The handle has to hop over your knees.',
      fix: 'Send your hands past your knees before you bend them.',
      words: ['hits knees', 'rushing the slide'],
    },
  ],
  tips: [{ topic: 'tempo', text: 'About 20 to 26 strokes a minute suits steady work.' }],
  tags: {
    category: 'cardio',
    pattern: 'steadyCardio',
    primaryMuscles: ['quads', 'lats'],
    secondaryMuscles: ['glutes', 'upperBack', 'biceps'],
    position: 'seated',
    loads: ['lowBack', 'knee'],
    alsoNeeds: ['rower'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Indoor Rowing',
      aliases: ['rowing machine', 'rower', 'erg', 'ergometer'],
      substitutes: ['Cycling', 'Running', 'Power Walking'],
      steps: [
        'Strap in your feet and slide forward with straight arms until your shins are upright.',
        'Push with your legs, then lean back slightly.',
        'Pull the handle to your lower ribs.',
        'Straighten your arms, tip forward, then bend your knees to slide back.',
      ],
      motion: rowing,
    },
  ],
};
