import type { FamilySource } from '../../family';
import {
  chairBandRow,
  floorBandRow,
  highBandRow,
  oneArmBandRow,
  standingBandRow,
  wideBandRow,
} from '../../motions/bandRows';

const ROW = 'Pull your hands to your lower ribs with your elbows close to your sides.';
const RETURN = 'Straighten your arms slowly.';

export const family: FamilySource = {
  name: 'Band row',
  summary:
    'You keep your trunk upright and pull a band toward you from in front, as on a cable row. With no bent-over position to hold, it is an easy row to learn.',
  feel: 'You should feel it between your shoulder blades and down the sides of your back, most of all at the end of the pull.',
  cues: [
    'Stay tall and drive your elbows back.',
    'Squeeze your shoulder blades for a second.',
    "Return slowly; don't let the band snap back.",
  ],
  breathing: 'Breathe out as you pull and in as you return.',
  faults: [
    {
      sign: 'You lean back to finish the pull.',
      fix: 'Use a lighter band or give it more slack, and keep your ribs over your hips.',
      words: ['rocking', 'swinging', 'arching', 'lower back hurts'],
    },
    {
      sign: 'Your shoulders creep up.',
      fix: 'Drop your shoulders before each rep and keep your neck long.',
      words: ['shrugging', 'neck hurts', 'feel it in my neck'],
    },
    {
      sign: 'The start of the pull feels empty.',
      fix: 'Move back or grip the band shorter, so that it is already taut with your arms straight.',
      words: ['slack', 'too easy', 'no tension'],
    },
    {
      sign: 'You feel it only in your arms.',
      fix: 'Start by drawing your shoulder blades back, loosen your grip and lead with your elbows.',
      words: ['biceps take over', "can't feel my back"],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Check the band for nicks and tug on it before you start. Anchor it on a door that closes toward you, or around your arches where it cannot slip.',
    },
    {
      topic: 'range',
      text: 'Reach until your arms are straight, and pull until your elbows are just behind your trunk.',
    },
  ],
  tags: {
    category: 'back',
    pattern: 'row',
    primaryMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['biceps', 'rearDelts'],
    position: 'standing',
    loads: [],
    implement: 'band',
  },
  variants: [
    {
      name: 'Standing Band Row',
      aliases: ['band row', 'resistance band row', 'standing row'],
      staple: 3,
      steps: [
        'Anchor a band at lower-chest height and face it with an end in each hand.',
        'Step back until it is taut, and stand tall with soft knees.',
        ROW,
        RETURN,
      ],
      easier: ['Chair Band Row'],
      harder: ['Standing One-Arm Band Row', 'Band Bent-Over Row'],
      substitutes: ['Seated Band Row', 'One-Arm Dumbbell Row', 'Doorway Row'],
      motion: standingBandRow(),
    },
    {
      name: 'Seated Band Row',
      aliases: ['seated row', 'floor band row'],
      staple: 3,
      position: 'floorSeated',
      steps: [
        'Sit on the floor with your legs out and your knees slightly bent.',
        'Loop a band around the arches of both feet, hold an end in each hand and sit tall.',
        ROW,
        RETURN,
      ],
      easier: ['Chair Band Row'],
      harder: ['Band Bent-Over Row'],
      substitutes: ['Standing Band Row', 'Chest-Supported Dumbbell Row', 'Seated Towel Row'],
      motion: floorBandRow(),
    },
    {
      name: 'Chair Band Row',
      aliases: ['chair row'],
      position: 'seated',
      steps: [
        'Anchor a band at the height of your seated ribs, and sit tall on a chair facing it.',
        'Hold an end in each hand with your arms straight and your feet flat.',
        ROW,
        RETURN,
      ],
      motion: chairBandRow(),
    },
    {
      name: 'Standing One-Arm Band Row',
      aliases: ['single arm band row', 'one arm band row'],
      isOneSided: true,
      steps: [
        'Anchor a band at lower-chest height and hold it in one hand, with the opposite foot forward.',
        'Pull your hand to your ribs without letting your trunk turn.',
        'Straighten your arm slowly. Finish your reps, then change sides.',
      ],
      motion: oneArmBandRow(),
    },
    {
      name: 'Wide Band Row',
      aliases: ['wide grip band row', 'elbows out band row'],
      primaryMuscles: ['upperBack', 'rearDelts'],
      secondaryMuscles: ['lats', 'biceps'],
      steps: [
        'Anchor a band at chest height and face it with an end in each hand, palms down.',
        'Pull your elbows back and out wide, a little below shoulder height.',
        RETURN,
      ],
      motion: wideBandRow(),
    },
    {
      name: 'Half-Kneeling Band High Row',
      aliases: ['band high row', 'high row', 'high to low row'],
      position: 'kneeling',
      traits: ['kneels'],
      loads: ['knee'],
      primaryMuscles: ['lats', 'upperBack'],
      steps: [
        'Anchor a band above head height and kneel on one knee facing it.',
        'Hold an end in each hand, with your arms reaching up toward the anchor.',
        'Pull your elbows down and back until your hands reach your ribs.',
        RETURN,
      ],
      motion: highBandRow(),
    },
  ],
};
