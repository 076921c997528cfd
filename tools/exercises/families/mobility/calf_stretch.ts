import { BREATHE_STRETCHING, HOLD_AND_SWITCH, HOLD_TIME, STRETCH_HURTS } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold, palmOnWall } from '../../motions/floorWork';
import { FLOOR_SEATED, type Key, merge } from '../../poses';

const stepBack = (back: number, front: number, wall: number): Key => ({
  legL: { at: [12, 0, back], out: 0 },
  legR: { at: [12, 0, front] },
  arms: palmOnWall([23, 136, wall]),
});
const HOLDING_STRAP = merge(FLOOR_SEATED, {
  legL: { axes: 'world', hip: 90.5, knee: 3 },
  arms: { hand: 'fist', from: 'world', pole: [0.4, -0.5, -1], turn: 0 },
});
const pulled = (point: number, z: number): Key => ({
  legL: { point },
  armL: { to: [20, 28, z] },
  armR: { to: [0, 28, z] },
});

export const family: FamilySource = {
  name: 'Calf stretch',
  summary:
    'A held stretch that brings your toes toward your shin. A straight knee reaches the upper calf, and a bent knee the lower calf.',
  feel: 'You should feel it in your calf, with no sharp pull at the heel.',
  cues: ['Reach through your heel.', 'Keep your foot pointing straight.', 'Ease in slowly.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your heel lifts.',
      fix: 'Shorten your stance or ease off until the heel stays down.',
      words: ['heel lifts', 'heel comes up'],
    },
    {
      sign: 'Your foot turns out or your arch collapses.',
      fix: 'Line your toes up with your knee.',
      words: ['foot turns out', 'arch drops', 'feel nothing'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['calves'],
    position: 'standing',
    loads: [],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Wall Calf Stretch',
      aliases: ['calf stretch', 'gastrocnemius stretch', 'standing calf stretch'],
      staple: 3,
      steps: [
        'Put your hands on a wall and step one foot well back.',
        'Keep that leg straight and its heel down as you bend the front knee.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(stepBack(-40, 28, 66), { y: 88, hold: { kneeL: 4 }, free: ['y'] }),
        [
          { z: -9, pitch: 16 },
          { z: 4, pitch: 22, neck: -10 },
        ],
        [100, 6],
        { tint: 'L', props: [{ kind: 'wall', z: 66 }] },
      ),
    },
    {
      name: 'Wall Soleus Stretch',
      aliases: ['soleus stretch', 'bent-knee calf stretch', 'achilles stretch'],
      loads: ['ankle'],
      steps: [
        'Put your hands on a wall and take a short step back with one foot.',
        'Bend both knees, keeping the back heel down.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        stepBack(-16, 18, 52),
        [
          { y: 93, z: -6, pitch: 6 },
          { y: 81, z: -8, pitch: 10 },
        ],
        [100, 6],
        { tint: 'L', props: [{ kind: 'wall', z: 52 }] },
      ),
    },
    {
      name: 'Strap Calf Stretch',
      aliases: ['seated calf stretch', 'towel calf stretch'],
      position: 'floorSeated',
      implement: 'strap',
      steps: [
        'Sit on the floor with your legs straight and a strap around the ball of one foot.',
        'Sit tall and pull your toes toward you.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(HOLDING_STRAP, [pulled(30, 46), pulled(-18, 34)], [84, 12], {
        tint: 'L',
        props: [
          {
            kind: 'strap',
            through: [
              'gripL',
              { at: 'ballL', offset: [6, 0, 3] },
              { at: 'ballL', offset: [-6, 0, 3] },
              'gripR',
            ],
          },
        ],
      }),
    },
  ],
};
