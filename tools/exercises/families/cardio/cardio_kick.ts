import type { FamilySource } from '../../family';
import { frontKick, seatedKick, sideKick } from '../../motions/cardio/boxing';
import { WOBBLES } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Kicking',
  summary: 'Controlled kicks at the air, one leg after the other, as in a kickboxing class.',
  feel: 'In your thighs and hips, and in your breathing.',
  cues: [
    'Lift your knee first, then kick.',
    'Stop short of locking your knee.',
    'Kick only as high as you can control.',
  ],
  breathing: 'Breathe out with each kick.',
  faults: [
    {
      sign: 'Your knee snaps straight.',
      fix: 'Push the foot out smoothly and keep a slight bend at the end.',
      words: ['knee hurts', 'hyperextend', 'knee locks'],
    },
    WOBBLES,
    {
      sign: 'Your back rounds to get the leg up.',
      fix: 'Kick lower. Shin height works as well for your heart.',
      words: ['tight hamstrings', 'lower back hurts', 'slouch'],
    },
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'standing',
    primaryMuscles: ['quads', 'hipFlexors'],
    secondaryMuscles: ['abs', 'glutes'],
    loads: ['hip'],
    impact: 'low',
    isOneSided: true,
    traits: ['unsteady'],
  },
  variants: [
    {
      name: 'Front Kick',
      aliases: ['kickboxing', 'push kick', 'cardio kickboxing'],
      easier: ['Seated Kick', 'March in Place'],
      steps: [
        'Stand with your fists by your chin.',
        'Lift one knee, then push the foot forward.',
        'Bend the knee again, step down and change sides.',
      ],
      motion: frontKick,
    },
    {
      name: 'Side Kick',
      aliases: ['standing side kick'],
      level: 2,
      primaryMuscles: ['abductors', 'glutes', 'quads'],
      secondaryMuscles: ['obliques'],
      steps: [
        'Stand with your fists by your chin.',
        'Lift one knee, lean away and push the heel out to the side.',
        'Draw the knee back in, step down and change sides.',
      ],
      motion: sideKick,
    },
    {
      name: 'Seated Kick',
      aliases: ['chair kick'],
      position: 'seated',
      impact: 'none',
      loads: [],
      traits: [],
      level: 1,
      secondaryMuscles: ['abs'],
      steps: [
        'Sit tall near the front of a sturdy chair, with your feet flat.',
        'Kick one foot forward as the opposite hand reaches toward it.',
        'Set it down and change sides briskly.',
      ],
      motion: seatedKick,
    },
  ],
};
