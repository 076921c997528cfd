import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  SHOULDERS_CREEP_UP,
  STRETCH_HURTS,
} from '../../wording/mobility';
import { cosine, sine } from '../../../demos/math';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { type Key, type Triple } from '../../poses';

const ARM_OUT: Key = {
  twist: 16,
  neckTurn: -12,
  armL: { hand: 'open', raise: 82, plane: -34, elbow: 4, roll: -20 },
  armR: { hand: 'cupped', from: 'otherGrip', pole: [0.8, -1, 0], fingers: [-0.94, 0, 0.35] },
};

/** The left fingers point `tilt` degrees above level. The right hand wraps them, or the back of a hand that drops. */
function bentWrist(tilt: number): Key {
  // Along the fingers, out of the palm and towards the far edge of the left hand, in the right arm's axes.
  const inLeftHand = (along: number, out: number, across = 0): Triple => {
    const ahead = along * cosine(tilt) + out * sine(tilt);
    return [
      0.35 * ahead - 0.94 * across,
      along * sine(tilt) - out * cosine(tilt),
      0.94 * ahead + 0.35 * across,
    ];
  };
  const mirrored = ([x, y, z]: Triple): Triple => [-x, y, z];
  return {
    armL: { fingers: mirrored(inLeftHand(1, 0)), palm: mirrored(inLeftHand(0, 1)) },
    armR:
      tilt > 0
        ? { to: inLeftHand(4.5, -2, 3.5), palm: inLeftHand(0, -1) }
        : { to: inLeftHand(-0.5, -3.6, 3.5), palm: inLeftHand(0, 1) },
  };
}

export const family: FamilySource = {
  name: 'Wrist stretch',
  summary: 'A held stretch in which one hand bends the other wrist to lengthen the muscles of your forearm.',
  feel: 'You should feel it along your forearm, and no pinch in the wrist.',
  cues: ['Use light pressure.', 'Keep your shoulders relaxed.', 'Ease in slowly.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You bend only your fingers.',
      fix: 'Spread the pressure over your whole hand so the bend comes from the wrist.',
      words: ['fingers hurt', 'feel nothing'],
    },
    SHOULDERS_CREEP_UP,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['forearms'],
    position: 'standing',
    loads: ['wrist'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Wrist Flexor Stretch',
      aliases: ['wrist stretch', 'forearm stretch'],
      steps: [
        'Hold one arm straight in front of you with your palm facing away and your fingers up.',
        'Use your other hand to ease the fingers and palm back toward you.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(ARM_OUT, [bentWrist(44), bentWrist(70)], [72, 8], { tint: 'L', closeUp: 'upper' }),
    },
    {
      name: 'Wrist Extensor Stretch',
      aliases: ['forearm extensor stretch'],
      steps: [
        'Hold one arm straight in front of you, palm down, and let the hand drop.',
        'Use your other hand to ease the back of that hand toward you.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(ARM_OUT, [bentWrist(-35), bentWrist(-72)], [72, 8], { tint: 'L', closeUp: 'upper' }),
    },
    {
      name: 'Prayer Stretch',
      aliases: ['prayer wrist stretch'],
      isOneSided: false,
      steps: [
        'Press your palms together in front of your chin, fingers up.',
        'Lower your hands and let your elbows spread, keeping your palms together.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        {
          arms: {
            hand: 'flat',
            from: 'sternum',
            palm: [-1, 0, 0],
            fingers: [0, 1, 0.45],
            pole: [1, -0.7, 0.2],
          },
        },
        [{ arms: { to: [0.8, 19, 17] } }, { arms: { to: [0.8, 2, 17] } }],
        [24, 6],
        { closeUp: 'upper' },
      ),
    },
  ],
};
