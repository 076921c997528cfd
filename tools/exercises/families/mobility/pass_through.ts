import { RANGE_FORCED, RIBS_FLARE } from '../../advice/mobility';
import type { FamilySource } from '../../family';

const PASS = 'With straight arms, lift it overhead and on behind you as far as is comfortable.';
const RETURN = 'Bring it back over to the front.';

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
    },
  ],
};
