import { RANGE_FORCED, RIBS_FLARE } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { type Key, type Motion } from '../../poses';

const PASS = 'With straight arms, lift it overhead and on behind you as far as is comfortable.';
const RETURN = 'Bring it back over to the front.';

const OVER_AND_BEHIND: Key[] = [
  { arms: { raise: 47, plane: 66, roll: 0 } },
  { arms: { raise: 90, plane: 42, roll: -10 } },
  { arms: { raise: 138, plane: 90, roll: 65 } },
  { protract: -14, arms: { raise: 106, plane: 133, roll: 110 } },
];
const passThrough = (kind: 'band' | 'strap'): Motion =>
  reps({ arms: { hand: 'fist', elbow: 4, turn: 60 } }, OVER_AND_BEHIND, [32, 12], {
    seconds: 4.4,
    tempo: 'even',
    props: [{ kind, through: ['gripL', 'gripR'] }],
  });

export const family: FamilySource = {
  name: 'Shoulder pass-through',
  summary:
    'With a very wide grip you take your straight arms from in front of you to behind you, which opens your chest and shoulders.',
  feel: 'You should feel a moving stretch across your chest and the fronts of your shoulders.',
  cues: ['Start very wide.', 'Keep your elbows straight.', 'Keep your ribs down.'],
  breathing: 'Breathe in as your arms rise and out as they lower.',
  faults: [
    {
      sign: 'Your elbows bend or your shoulders get stuck.',
      fix: 'Widen your grip, and turn back before any pinch.',
      words: ['elbows bend', 'stuck', 'pinch', 'shoulder hurts'],
    },
    RIBS_FLARE,
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['frontDelts', 'chest'],
    secondaryMuscles: ['rotatorCuff', 'upperBack'],
    position: 'standing',
    loads: ['shoulder'],
  },
  variants: [
    {
      name: 'Band Pass-Through',
      aliases: ['shoulder dislocate', 'band dislocate', 'pass-through'],
      implement: 'band',
      steps: [
        'Stand holding a light band in front of your thighs with a very wide overhand grip.',
        PASS,
        RETURN,
      ],
      motion: passThrough('band'),
    },
    {
      name: 'Strap Pass-Through',
      aliases: ['strap dislocate'],
      implement: 'strap',
      steps: [
        'Stand holding a strap taut in front of your thighs with a very wide overhand grip.',
        PASS,
        RETURN,
      ],
      motion: passThrough('strap'),
    },
  ],
};
