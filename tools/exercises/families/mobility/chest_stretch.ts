import { SIT_ON_CHAIR } from '../../wording/core';
import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  RIBS_FLARE,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold, palmOnSideWall } from '../../motions/floorWork';
import { merge, ON_CHAIR } from '../../poses';

export const family: FamilySource = {
  name: 'Chest stretch',
  summary:
    'A held stretch that takes your arm behind your trunk to lengthen your chest and the front of your shoulder and arm.',
  feel: 'You should feel a broad pull across your chest or upper arm, and no pinch inside the shoulder.',
  cues: ['Keep your shoulders down and back.', 'Lift your breastbone.', 'Ease into it.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You feel it in the shoulder joint instead of the muscle.',
      fix: 'Lower your arm a little and draw your shoulder blade back before you stretch.',
      words: ['shoulder hurts', 'pinch', 'shoulder rolls forward'],
    },
    RIBS_FLARE,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    position: 'standing',
    loads: ['shoulder'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Doorway Chest Stretch',
      aliases: ['chest stretch', 'pec stretch', 'doorway stretch', 'wall chest stretch'],
      staple: 3,
      isOneSided: true,
      steps: [
        'Stand in a doorway and put one forearm on the frame, with your elbow at shoulder height.',
        'Ease forward and turn your chest away from that arm.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        {
          y: 92,
          legL: { at: [5, 0, -18] },
          legR: { at: [19, 0, 24] },
          armL: { hand: 'open', axes: 'world', raise: 86, plane: 108, roll: 106, elbow: 88, turn: 50 },
          hold: { 'elbowL.x': 37.6, 'elbowL.z': 0 },
          free: ['x', 'z'],
        },
        [{ armL: { plane: 92, roll: 90 } }, { pitch: 3, yaw: -6, twist: -14, neckTurn: -14 }],
        [-24, 6],
        { tint: 'L', props: [{ kind: 'doorFrame' }] },
      ),
    },
    {
      name: 'Standing Chest Opener',
      aliases: ['chest opener', 'hands-behind-back stretch'],
      secondaryMuscles: ['frontDelts', 'biceps'],
      steps: [
        'Stand tall and bring your hands together behind your back.',
        'Straighten your arms, squeeze your shoulder blades and lift your hands a little.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        { arms: { hand: 'fist', from: 'sacrum', pole: [1, 0, -0.7], turn: 10 } },
        [
          { arms: { to: [3.5, -10, -9] } },
          {
            protract: -16,
            curl: -12,
            arms: { to: [3.5, -5, -38] },
            hold: { elbowL: 12 },
            free: ['arms.to.2'],
          },
        ],
        [64, 6],
      ),
    },
    {
      name: 'Chair Chest Stretch',
      aliases: ['seated chest stretch'],
      position: 'seated',
      loads: [],
      steps: [
        SIT_ON_CHAIR,
        'Open your arms out and back, below shoulder height, with your palms forward.',
        'Lift your chest.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        merge(ON_CHAIR, { arms: { hand: 'open' } }),
        [
          { arms: { raise: 30, plane: 60 } },
          { protract: -16, curl: -12, arms: { raise: 66, plane: 120, roll: 70, elbow: 6, turn: -30 } },
        ],
        [28, 10],
        { props: [{ kind: 'chair' }] },
      ),
    },
    {
      name: 'Wall Biceps Stretch',
      aliases: ['biceps stretch', 'bicep stretch'],
      isOneSided: true,
      primaryMuscles: ['biceps'],
      secondaryMuscles: ['chest', 'frontDelts'],
      steps: [
        'Stand beside a wall and put your palm on it behind you, with your arm straight and just below shoulder height.',
        'Turn your chest away from the wall.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        {
          y: 96,
          armL: { ...palmOnSideWall([48, 132, -58]), fingers: [0, 0.2, -1], pole: [0, -1, 0] },
          hold: { elbowL: 8 },
          free: ['z'],
        },
        [{ twist: 24 }, { twist: -12, neckTurn: -35 }],
        [-100, 24],
        { tint: 'L', props: [{ kind: 'wall', x: 48, centre: -35, width: 110 }] },
      ),
    },
  ],
};
