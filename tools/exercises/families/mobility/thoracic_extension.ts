import { RANGE_FORCED, RIBS_FLARE } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { HANDS_BEHIND_HEAD, merge, ON_CHAIR, SUPINE_KNEES_BENT } from '../../poses';

const OVER_ROLLER = merge(SUPINE_KNEES_BENT, HANDS_BEHIND_HEAD, {
  y: 9,
  pitch: -58,
  hold: { 'midBack.y': 12.5 },
  free: ['pitch'],
  arms: { pole: [1, 0.3, 0.6], wrist: -30 },
});

export const family: FamilySource = {
  name: 'Upper back extension drill',
  summary:
    'You arch your upper back over a support or lift your chest while your lower back stays quiet. It undoes the rounded shape of long sitting.',
  feel: 'You should feel movement between your shoulder blades and a stretch across your chest.',
  cues: ['Support your head with your hands.', 'Lift your breastbone.', 'Keep your lower ribs down.'],
  breathing: 'Breathe in as you open and out as you return.',
  faults: [
    RIBS_FLARE,
    {
      sign: 'Your neck bends instead of your back.',
      fix: 'Cradle your head and keep your chin gently tucked.',
      words: ['neck hurts', 'head drops'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['upperBack'],
    secondaryMuscles: ['chest'],
    position: 'seated',
    loads: [],
  },
  variants: [
    {
      name: 'Chair Thoracic Extension',
      aliases: ['thoracic extension', 'seated upper back opener'],
      steps: [
        'Sit on a chair with your hands behind your head and your elbows forward.',
        'Lift your chest, open your elbows and arch your upper back.',
        'Return to upright and repeat.',
      ],
      motion: reps(
        merge(ON_CHAIR, HANDS_BEHIND_HEAD),
        [
          { curl: 14, neck: 6, arms: { pole: [0.8, 0, 1], wrist: -40 } },
          { bend: -6, curl: -26, protract: -8, arms: { pole: [1, 0.3, 0.1] } },
        ],
        [112, 10],
        { tempo: 'even', seconds: 3.6, props: [{ kind: 'chair' }] },
      ),
    },
    {
      name: 'Foam Roller Thoracic Extension',
      aliases: ['roller back opener'],
      position: 'supine',
      implement: 'roller',
      steps: [
        'Lie back with a roller under your shoulder blades, your knees bent and your hands behind your head.',
        'Keeping your hips down, lean back over the roller.',
        'Come up, and move the roller an inch every few reps.',
      ],
      motion: reps(
        OVER_ROLLER,
        [
          { curl: 14, neck: 12 },
          { bend: -12, curl: -22, neck: 10 },
        ],
        [86, 8],
        { tempo: 'even', seconds: 4, props: [{ kind: 'roller', at: [0, 7.5, -32] }] },
      ),
    },
  ],
};
