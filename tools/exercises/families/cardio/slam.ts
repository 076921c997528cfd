import type { FamilySource } from '../../family';
import { ballSlam, bandSkiPull } from '../../motions/cardio/thrusters';
import { OUT_OF_BREATH } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Slam',
  summary: 'Reaching tall, then driving both arms down hard as the hips fold.',
  feel: 'In your stomach, the sides of your back and your breathing.',
  cues: [
    'Reach tall, then drive down with your whole body.',
    'Bend your hips and knees, not your back.',
    'Keep your arms long.',
  ],
  breathing: 'Breathe in as you reach and out hard as you drive down.',
  faults: [
    {
      sign: 'Only your arms work.',
      fix: 'Drop your hips and tighten your stomach as your hands come down.',
      words: ['shoulders tire', 'no power'],
    },
    {
      sign: 'Your lower back aches.',
      fix: 'Keep your ribs down overhead, and bend your knees more at the bottom.',
      words: ['back rounds', 'back arches', 'back hurts'],
    },
    OUT_OF_BREATH,
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'conditioning',
    position: 'standing',
    primaryMuscles: ['lats', 'abs'],
    secondaryMuscles: ['quads', 'triceps', 'glutes'],
    loads: ['lowBack', 'shoulder', 'knee'],
    traits: ['explosive', 'overhead'],
    level: 2,
  },
  variants: [
    {
      name: 'Medicine Ball Slam',
      aliases: ['ball slam', 'slam ball', 'med ball slam'],
      alsoNeeds: ['medicineBall'],
      steps: [
        'Hold a ball that does not bounce, with your feet shoulder-width apart.',
        'Lift it overhead and rise onto your toes.',
        'Slam it down in front of your feet as you drop into a squat.',
        'Pick it up with a flat back and go again.',
      ],
      motion: ballSlam,
    },
    {
      name: 'Band Ski Pull',
      aliases: ['band skier', 'band ski erg', 'band slam'],
      implement: 'band',
      level: 1,
      loads: ['lowBack', 'shoulder'],
      traits: [],
      steps: [
        'Anchor a band high, face it and hold an end in each hand with your arms up.',
        'Hinge at your hips and sweep both hands down past your thighs.',
        'Stand and let your arms rise, keeping a quick rhythm.',
      ],
      motion: bandSkiPull,
    },
  ],
};
