import { FINISH_THEN_SWITCH, ON_ALL_FOURS } from '../../advice/core';
import { RANGE_FORCED } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Trunk rotation drill',
  summary: 'A moving twist that loosens your mid-back and waist before training.',
  feel: 'You should feel easy turning through your ribs and waist, with no wrench in your lower back.',
  cues: ['Turn smoothly.', 'Keep your spine long.', 'Let the range grow gradually.'],
  breathing: 'Breathe out as you turn and in as you come back.',
  faults: [
    {
      sign: 'Your arm or head moves but your ribs do not.',
      fix: 'Think of turning your breastbone, and let the rest follow.',
      words: ['only arms', 'stiff', 'not turning'],
    },
    {
      sign: 'Your lower back pinches.',
      fix: 'Turn less far and tighten your stomach lightly so the turn comes from higher up.',
      words: ['lower back hurts', 'pinch'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['upperBack', 'obliques'],
    secondaryMuscles: ['lowerBack'],
    position: 'standing',
    loads: [],
    traits: ['twistsSpine'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Torso Twist',
      aliases: ['torso twist', 'trunk twist', 'standing twist'],
      staple: 3,
      primaryMuscles: ['obliques', 'upperBack'],
      steps: [
        'Stand with your feet shoulder-width apart and your arms bent in front of your chest.',
        'Turn your chest to one side, letting your hips follow a little.',
        'Turn to the other side in an easy rhythm.',
      ],
    },
    {
      name: 'Quadruped Thoracic Rotation',
      aliases: ['thoracic rotation', 't-spine rotation'],
      position: 'allFours',
      loads: ['wrist'],
      traits: ['twistsSpine', 'kneels'],
      steps: [
        ON_ALL_FOURS,
        'Put one hand behind your head and point that elbow at the floor.',
        'Turn your chest to lift the elbow toward the ceiling.',
        FINISH_THEN_SWITCH,
      ],
    },
    {
      name: 'Open Book',
      aliases: ['open book stretch', 'side-lying thoracic rotation'],
      position: 'sideLying',
      secondaryMuscles: ['chest'],
      steps: [
        'Lie on your side with your knees bent and your arms straight out in front, palms together.',
        'Sweep the top arm up and over behind you, following it with your eyes and keeping your knees down.',
        FINISH_THEN_SWITCH,
      ],
    },
    {
      name: 'Thread the Needle',
      position: 'allFours',
      loads: ['wrist', 'shoulder'],
      traits: ['twistsSpine', 'kneels'],
      secondaryMuscles: ['rearDelts'],
      steps: [
        ON_ALL_FOURS,
        'Reach one arm up toward the ceiling.',
        'Slide it under your other arm, lowering that shoulder toward the floor.',
        FINISH_THEN_SWITCH,
      ],
    },
    {
      name: 'Lying Knee Roll',
      aliases: ['lower trunk rotation', 'knee rock', 'lumbar rotation'],
      position: 'supine',
      primaryMuscles: ['lowerBack', 'obliques'],
      secondaryMuscles: [],
      steps: [
        'Lie on your back with your knees bent and together, your feet down and your arms out wide.',
        'Let your knees roll partway to one side.',
        'Bring them back and roll to the other side.',
      ],
    },
  ],
};
