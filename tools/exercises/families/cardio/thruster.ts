import type { FamilySource } from '../../family';
import {
  bandThruster,
  barbellThruster,
  dumbbellThruster,
  kettlebellThruster,
  squatToReach,
} from '../../motions/cardio/thrusters';
import { KNEES_CAVE } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Thruster',
  summary:
    'A squat that flows straight into an overhead press or reach. The drive of your legs sends your hands up.',
  feel: 'In your thighs, glutes, shoulders and breathing.',
  cues: [
    'Stand up fast and let your legs start the press.',
    'Keep your chest up in the squat.',
    'Finish with your arms by your ears.',
  ],
  breathing: 'Breathe in on the way down and out as your arms go up.',
  faults: [
    {
      sign: 'You stand, pause and then press.',
      fix: 'Make it one movement: your hands leave your shoulders just as your hips finish.',
      words: ['shoulders tire', 'two movements', 'pressing early'],
    },
    {
      sign: 'You tip forward in the squat.',
      fix: 'Keep your elbows up and your heels down, and go lighter or less deep.',
      words: ['heels lift', 'elbows drop', 'chest falls'],
    },
    {
      sign: 'Your lower back arches at the top.',
      fix: 'Squeeze your glutes and keep your ribs down as your arms rise.',
      words: ['lower back hurts', 'leaning back'],
    },
    KNEES_CAVE,
  ],
  tips: [{ topic: 'stance', text: 'Stand shoulder-width apart with your toes slightly out.' }],
  tags: {
    category: 'cardio',
    pattern: 'conditioning',
    position: 'standing',
    primaryMuscles: ['quads', 'frontDelts'],
    secondaryMuscles: ['glutes', 'triceps'],
    loads: ['knee', 'hip', 'shoulder', 'lowBack', 'neck'],
    traits: ['overhead', 'deepHipBend'],
    level: 2,
  },
  variants: [
    {
      name: 'Dumbbell Thruster',
      aliases: ['thruster', 'squat to press', 'dumbbell squat to press', 'squat and press'],
      implement: 'dumbbell',
      staple: 3,
      easier: ['Squat to Reach', 'Band Thruster'],
      harder: ['Barbell Thruster'],
      substitutes: ['Kettlebell Thruster', 'Band Thruster', 'Squat to Reach'],
      steps: [
        'Hold a dumbbell at each shoulder, palms facing in.',
        'Squat until your thighs are about level.',
        'Stand up fast and press the dumbbells overhead.',
        'Lower them to your shoulders and squat again.',
      ],
      motion: dumbbellThruster,
    },
    {
      name: 'Barbell Thruster',
      implement: 'barbell',
      level: 3,
      loads: ['knee', 'hip', 'shoulder', 'lowBack', 'neck', 'wrist'],
      steps: [
        'Rest the bar on the front of your shoulders with your elbows forward.',
        'Squat until your thighs are about level.',
        'Stand up fast and press the bar overhead, moving your head out of its way.',
        'Lower it to your shoulders and squat again.',
      ],
      motion: barbellThruster,
    },
    {
      name: 'Kettlebell Thruster',
      aliases: ['double kettlebell thruster'],
      implement: 'kettlebell',
      steps: [
        'Hold two kettlebells at your chest, resting on your forearms.',
        'Squat until your thighs are about level.',
        'Stand up fast and press both overhead.',
        'Lower them to your chest and squat again.',
      ],
      motion: kettlebellThruster,
    },
    {
      name: 'Band Thruster',
      aliases: ['band squat to press'],
      implement: 'band',
      level: 1,
      staple: 3,
      loads: ['knee', 'hip', 'shoulder'],
      steps: [
        'Stand on a band and hold its ends at your shoulders.',
        'Squat until your thighs are about level.',
        'Stand up fast and press your hands overhead.',
        'Lower them to your shoulders and squat again.',
      ],
      motion: bandThruster,
    },
    {
      name: 'Squat to Reach',
      aliases: ['bodyweight thruster', 'low-impact jump squat', 'squat and reach'],
      pattern: 'cardioDrill',
      level: 1,
      impact: 'low',
      loads: ['knee', 'shoulder'],
      traits: [],
      primaryMuscles: ['quads', 'glutes'],
      secondaryMuscles: ['calves', 'frontDelts'],
      harder: ['Jump Squat'],
      steps: [
        'Stand with your hands at your shoulders.',
        'Squat as low as is comfortable.',
        'Stand up fast, rising onto your toes and reaching overhead.',
      ],
      motion: squatToReach,
    },
  ],
};
