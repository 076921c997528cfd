import { FINISH_THEN_SWITCH } from '../../wording/core';
import type { FamilySource } from '../../family';
import { handsAround, reps } from '../../motions/floorWork';
import { HALF_KNEELING, type Key, KNEELING, merge, type Motion } from '../../poses';

const HOLD_BAND =
  'Hold the band in both hands at your breastbone, far enough from the anchor that it is taut.';
const PRESS = 'Press your hands straight ahead and pause, without letting the band turn you.';

const press = (stance: Key, height: number): Motion =>
  reps(
    merge(stance, { arms: { hand: 'fist', pole: [0.5, -1, -0.3], turn: 0 } }),
    [handsAround([0, -3, 11]), handsAround([0, 0, 47])],
    [42, 12],
    { seconds: 3, props: [{ kind: 'band', anchor: [-105, height, (stance.z ?? 0) + 42], to: ['hands'] }] },
  );

export const family: FamilySource = {
  name: 'Pallof press',
  summary:
    'A band pulls you sideways while you press it straight ahead. Your waist works to prevent a twist, so your spine stays still.',
  feel: 'You should feel the sides of your waist and your outer hips, more than your arms.',
  cues: ['Keep your hips and shoulders square.', 'Press in a straight line.', 'Keep your ribs down.'],
  breathing: 'Breathe out as you press and in as your hands come back.',
  faults: [
    {
      sign: 'The band turns you toward the anchor.',
      fix: 'Move closer to the anchor or use a lighter band, and keep your hands in line with your breastbone.',
      words: ['twisting', 'hands drift', 'pulled sideways'],
    },
    {
      sign: 'You lean away from the band.',
      fix: 'Stack your shoulders over your hips and squeeze your glutes.',
      words: ['leaning', 'hips shift', 'lose balance'],
    },
    {
      sign: 'You feel it only in your arms.',
      fix: 'Drop your shoulders, move farther from the anchor and pause longer with your arms straight.',
      words: ['shoulders tire', 'not feeling abs', 'too easy'],
    },
  ],
  tips: [{ topic: 'stance', text: 'A narrower base makes it harder.' }],
  tags: {
    category: 'core',
    pattern: 'rotation',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'glutes'],
    position: 'standing',
    loads: [],
    implement: 'band',
    isOneSided: true,
  },
  variants: [
    {
      name: 'Band Pallof Press',
      aliases: ['pallof press', 'pallof', 'anti-rotation press'],
      staple: 3,
      steps: [
        'Anchor a band at chest height and stand side-on to it with your feet shoulder-width apart.',
        HOLD_BAND,
        PRESS,
        FINISH_THEN_SWITCH,
      ],
      substitutes: ['Side Plank', 'Dumbbell Suitcase Carry', 'Bird Dog'],
      motion: press({ y: 92, z: -9, pitch: 5, legs: { at: [21, 0, 0], out: 10 } }, 127),
    },
    {
      name: 'Half-Kneeling Band Pallof Press',
      aliases: ['half-kneeling pallof press'],
      position: 'kneeling',
      traits: ['kneels'],
      steps: [
        'Kneel on one knee, side-on to a band anchored at chest height, with the near knee down.',
        HOLD_BAND,
        PRESS,
        FINISH_THEN_SWITCH,
      ],
      motion: press(HALF_KNEELING, 85),
    },
    {
      name: 'Tall-Kneeling Band Pallof Press',
      aliases: ['kneeling pallof press'],
      position: 'kneeling',
      traits: ['kneels'],
      staple: 1,
      steps: [
        'Kneel upright on both knees, side-on to a band anchored at chest height.',
        HOLD_BAND,
        PRESS,
        FINISH_THEN_SWITCH,
      ],
      motion: press(KNEELING, 85),
    },
  ],
};
