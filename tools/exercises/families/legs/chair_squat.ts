import type { FamilySource } from '../../family';
import { chairSquat, sitToStand } from '../../motions/legs/squats';
import { KNEES_CAVE } from '../../wording/legs';

const FRONT_OF_SEAT =
  'Sit near the front of a sturdy chair with your feet hip-width apart, slightly behind your knees.';
const SIT_SLOWLY = 'Reach your hips back and sit down slowly.';

export const family: FamilySource = {
  name: 'Chair squat',
  summary:
    'You lower to a chair and stand up again. The seat sets the depth and catches you, so it builds the strength for everyday sitting and standing.',
  feel: 'In the front of your thighs and your glutes. It should be comfortable on your knees.',
  cues: [
    'Lean forward, nose over toes, and push through your feet.',
    'Reach back with your hips.',
    'Lower slowly onto the seat.',
  ],
  breathing: "Breathe out as you stand and in as you sit. Don't hold your breath.",
  faults: [
    {
      sign: 'You drop onto the seat.',
      fix: 'Lean forward as your hips reach back and count three on the way down. A firm cushion shortens the distance.',
      words: ['plop', 'flop', 'fall into the chair', 'drop too fast'],
    },
    {
      sign: "You can't get up without rocking.",
      fix: 'Move to the front of the seat, draw your feet back and lean farther forward. Push on your thighs or use a higher seat until you are stronger.',
      words: ["can't stand up", "can't do one", 'rocking', 'too hard', 'momentum'],
    },
    KNEES_CAVE,
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Use a firm chair without wheels, with its back against a wall. A higher seat is easier.',
    },
    { topic: 'safety', text: 'If you feel dizzy on standing, sit back down and rest.' },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    position: 'seated',
    loads: ['hip'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Chair Sit-to-Stand',
      aliases: ['sit-to-stand', 'chair stand', 'chair rise'],
      staple: 3,
      steps: [
        FRONT_OF_SEAT,
        'Fold your arms across your chest and lean forward from your hips.',
        'Push through your feet and stand up tall.',
        SIT_SLOWLY,
      ],
      easier: ['Assisted Chair Sit-to-Stand', 'Chair-Supported Mini Squat'],
      harder: ['Chair Squat', 'Bodyweight Squat'],
      substitutes: ['Chair-Supported Mini Squat', 'Seated Leg Extension'],
      motion: sitToStand('crossed'),
    },
    {
      name: 'Assisted Chair Sit-to-Stand',
      aliases: ['assisted sit-to-stand', 'sit-to-stand with hands'],
      steps: [
        FRONT_OF_SEAT,
        'Put your hands on your thighs and lean forward from your hips.',
        'Push with your legs and hands together to stand up.',
        SIT_SLOWLY,
      ],
      harder: ['Chair Sit-to-Stand'],
      motion: sitToStand('onThighs'),
    },
    {
      name: 'Chair Squat',
      aliases: ['squat to chair', 'bodyweight box squat', 'chair tap squat'],
      position: 'standing',
      loads: ['knee', 'hip'],
      note: 'Touch the seat lightly and stand straight back up.',
      steps: [
        'Stand just in front of a sturdy chair with your feet shoulder-width apart.',
        'Reach your arms forward and sit back until you just touch the seat.',
        'Without resting on it, push through your feet and stand.',
      ],
      easier: ['Chair Sit-to-Stand'],
      harder: ['Bodyweight Squat'],
      motion: chairSquat('loose'),
    },
    {
      name: 'Dumbbell Chair Squat',
      aliases: ['goblet box squat', 'dumbbell box squat'],
      implement: 'dumbbell',
      position: 'standing',
      loads: ['knee', 'hip'],
      note: 'Touch the seat lightly and stand straight back up.',
      steps: [
        'Stand just in front of a sturdy chair, holding one dumbbell upright at your chest.',
        'Sit back until you just touch the seat.',
        'Without resting on it, push through your feet and stand.',
      ],
      motion: chairSquat('goblet'),
    },
  ],
};
