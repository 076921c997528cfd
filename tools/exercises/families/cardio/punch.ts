import type { FamilySource } from '../../family';
import { bandPunch, dumbbellPunch, hook, jabCross, seatedPunch, uppercut } from '../../motions/cardio/boxing';

export const family: FamilySource = {
  name: 'Punching',
  summary:
    'Boxing punches thrown at the air, one hand after the other. It raises your pulse with almost no load on the legs.',
  feel: 'In your shoulders, your waist and your breathing.',
  cues: [
    'Turn your body into each punch.',
    'Bring your hand straight back to your chin.',
    'Stop just short of locking your elbow.',
  ],
  breathing: 'Breathe out sharply with each punch.',
  faults: [
    {
      sign: 'Your elbows ache.',
      fix: 'Stop each punch while the elbow is still slightly bent, and pull back as fast as you punch.',
      words: ['elbow snaps', 'hyperextend', 'elbow hurts'],
    },
    {
      sign: 'Your shoulders and neck tire first.',
      fix: 'Drop your shoulders, loosen your fists and let the turn of your body throw the arm.',
      words: ['neck tight', 'shoulders burn', 'tense'],
    },
    {
      sign: 'Your wrists bend.',
      fix: 'Keep a straight line from your forearm to your knuckles.',
      words: ['wrists hurt', 'floppy wrist'],
    },
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'standing',
    primaryMuscles: ['frontDelts', 'obliques'],
    secondaryMuscles: ['triceps', 'chest'],
    loads: [],
    impact: 'none',
    isOneSided: true,
    traits: ['twistsSpine'],
  },
  variants: [
    {
      name: 'Shadow Boxing',
      aliases: ['jab cross', 'boxing', 'punch', 'air punch', 'shadowboxing'],
      staple: 3,
      easier: ['Seated Punch'],
      harder: ['Dumbbell Punch'],
      steps: [
        'Stand with one foot forward, your knees soft and your fists by your chin.',
        'Punch straight out with your front hand and snap it back.',
        'Turn your hips and punch with your back hand.',
        'Keep alternating at a brisk pace.',
      ],
      motion: jabCross,
    },
    {
      name: 'Hook Punch',
      aliases: ['hook', 'boxing hook'],
      loads: ['shoulder'],
      secondaryMuscles: ['chest'],
      steps: [
        'Stand with your feet wide and your fists by your chin.',
        'Lift one elbow to shoulder height and turn your body to sweep the fist across.',
        'Return to your guard and change sides.',
      ],
      motion: hook,
    },
    {
      name: 'Uppercut',
      aliases: ['uppercut punch'],
      secondaryMuscles: ['biceps', 'quads'],
      steps: [
        'Stand with your feet wide and your fists by your chin.',
        'Dip your knees and drop one fist to your ribs.',
        'Turn and drive it up to chin height, palm toward you, then change sides.',
      ],
      motion: uppercut,
    },
    {
      name: 'Seated Punch',
      aliases: ['chair boxing', 'seated boxing', 'seated shadow boxing'],
      staple: 3,
      position: 'seated',
      impact: 'none',
      loads: [],
      traits: [],
      level: 1,
      steps: [
        'Sit tall near the front of a sturdy chair, with your feet flat.',
        'Bring your fists to your chin.',
        'Punch forward with one hand after the other, turning your shoulders a little.',
      ],
      motion: seatedPunch,
    },
    {
      name: 'Dumbbell Punch',
      aliases: ['weighted punch', 'dumbbell shadow boxing'],
      implement: 'dumbbell',
      pattern: 'conditioning',
      level: 2,
      loads: ['shoulder', 'elbow'],
      steps: [
        'Stand with your feet wide and a very light dumbbell in each hand by your chin.',
        'Turn and punch one forward under control.',
        'Draw it back and change sides.',
      ],
      motion: dumbbellPunch,
    },
    {
      name: 'Band Punch',
      aliases: ['resistance band boxing'],
      implement: 'band',
      pattern: 'conditioning',
      loads: ['shoulder'],
      steps: [
        'Anchor a band behind you at about knee height, and hold an end in each hand with the band under your arms.',
        'Step forward into a split stance with your fists up.',
        'Punch forward with one hand after the other, controlling the return.',
      ],
      motion: bandPunch,
    },
  ],
};
