import type { FamilySource } from '../../family';
import { closeUp } from '../../motions/armLoads';
import {
  kneelingPulldown,
  oneArmPulldown,
  seatedPulldown,
  standingPulldown,
} from '../../motions/verticalPulls';

const PULL = 'Pull your elbows down to your sides until your hands are at shoulder height.';
const RETURN = 'Let your arms rise slowly until they are straight.';

export const family: FamilySource = {
  name: 'Lat pulldown',
  summary:
    "You pull from overhead down to your shoulders while your body stays put. It is the pull-up's movement with a load light enough for anyone.",
  feel: 'You should feel it below your armpits and down the sides of your back, not in your neck.',
  cues: [
    'Pull your elbows down toward your back pockets.',
    'Keep your chest up and ribs down.',
    'Reach all the way up between reps.',
  ],
  breathing: 'Breathe out as you pull down and in as you reach up.',
  faults: [
    {
      sign: 'You feel it only in your arms.',
      fix: 'Draw your shoulders down first, then lead with your elbows and pause at the bottom.',
      words: ['biceps take over', "can't feel my lats", "can't feel my back"],
    },
    {
      sign: 'You lean far back or arch.',
      fix: 'Tighten your belly and use less resistance. A slight lean is enough.',
      words: ['swinging', 'arching', 'lower back hurts', 'momentum'],
    },
    {
      sign: 'Your shoulders stay up by your ears.',
      fix: 'Let them rise only as you reach, and finish each rep with a long neck.',
      words: ['shrugging', 'neck hurts', 'traps take over'],
    },
  ],
  tips: [
    { topic: 'path', text: 'Pull in front of your face to the top of your chest, never behind your neck.' },
    {
      topic: 'safety',
      text: "Check the band for nicks, test any anchor with a tug, and keep your face out of the band's line.",
      only: ['band'],
    },
  ],
  tags: {
    category: 'back',
    pattern: 'verticalPull',
    primaryMuscles: ['lats'],
    secondaryMuscles: ['biceps', 'upperBack'],
    position: 'kneeling',
    loads: ['shoulder'],
    traits: ['overhead'],
  },
  variants: [
    {
      name: 'Band Lat Pulldown',
      aliases: ['lat pulldown', 'pulldown', 'band pulldown', 'kneeling band pulldown'],
      implement: 'band',
      staple: 3,
      traits: ['overhead', 'kneels'],
      loads: ['shoulder', 'knee'],
      steps: [
        'Anchor a band at the top of a door and kneel facing it.',
        'Hold an end in each hand with your arms stretched overhead, palms forward.',
        PULL,
        RETURN,
      ],
      easier: ['Standing Band Pulldown', 'Standing Towel Pulldown'],
      harder: ['One-Arm Band Lat Pulldown', 'Band-Assisted Pull-Up'],
      substitutes: ['Seated Band Lat Pulldown', 'Pull-Up', 'Dumbbell Floor Lat Pullover'],
      motion: kneelingPulldown('overhand'),
    },
    {
      name: 'Seated Band Lat Pulldown',
      aliases: ['chair lat pulldown'],
      implement: 'band',
      staple: 3,
      position: 'seated',
      steps: [
        'Anchor a band at the top of a door and sit tall on a chair facing it.',
        'Hold an end in each hand with your arms stretched overhead, palms forward.',
        PULL,
        RETURN,
      ],
      easier: ['Standing Towel Pulldown'],
      harder: ['One-Arm Band Lat Pulldown', 'Band-Assisted Pull-Up'],
      substitutes: ['Band Lat Pulldown', 'Standing Band Pulldown', 'Pull-Up'],
      motion: seatedPulldown(),
    },
    {
      name: 'Underhand Band Lat Pulldown',
      aliases: ['reverse grip pulldown', 'close grip pulldown'],
      implement: 'band',
      traits: ['overhead', 'kneels'],
      loads: ['shoulder', 'knee', 'elbow'],
      steps: [
        'Anchor a band at the top of a door and kneel facing it.',
        'Hold the ends overhead at shoulder width, with your palms facing you.',
        'Pull your elbows down in front of you to your ribs.',
        RETURN,
      ],
      motion: closeUp(kneelingPulldown('underhand'), [104, 8]),
    },
    {
      name: 'One-Arm Band Lat Pulldown',
      aliases: ['single arm pulldown', 'half kneeling pulldown'],
      implement: 'band',
      isOneSided: true,
      traits: ['overhead', 'kneels'],
      loads: ['shoulder', 'knee'],
      steps: [
        'Anchor a band at the top of a door and face it on one knee.',
        'Reach up and hold the band with the hand on your kneeling side.',
        'Pull your elbow down to your ribs without twisting.',
        'Reach up slowly. Finish your reps, then change sides.',
      ],
      motion: oneArmPulldown(),
    },
    {
      name: 'Standing Band Pulldown',
      aliases: ['no anchor band pulldown', 'overhead band pulldown'],
      implement: 'band',
      position: 'standing',
      steps: [
        'Stand holding a band overhead, with your hands a little wider than your shoulders.',
        'Pull your elbows down and out, stretching the band until it reaches the top of your chest.',
        RETURN,
      ],
      motion: standingPulldown('band'),
    },
    {
      name: 'Standing Towel Pulldown',
      aliases: ['towel pulldown', 'towel lat pulldown', 'bodyweight lat pulldown'],
      staple: 3,
      position: 'standing',
      note: 'Keep pulling the towel apart as you lower it.',
      steps: [
        'Stand holding a towel overhead, with your hands well outside your shoulders.',
        'Pull it apart hard and keep it taut.',
        'Draw your elbows down until the towel reaches the top of your chest.',
        RETURN,
      ],
      easier: ['Wall Angel'],
      harder: ['Superman Pulldown', 'Band Lat Pulldown'],
      substitutes: ['Standing Band Pulldown', 'Doorway Row'],
      motion: standingPulldown('towel'),
    },
  ],
};
