import type { FamilySource } from '../../family';
import { BAND_UNDER_FEET, CHAIR, DUMBBELLS, HANGING_KETTLEBELLS } from '../../motions/armWork';
import { BENT_ARM_LATERAL_RAISE, lateralRaise, LEANING_LATERAL_RAISE } from '../../motions/shoulderRaise';
import { BAND_SNAPS_BACK, CHECK_BAND, SHRUGGING, SWINGING } from '../../wording/pressing';
import { oneArm } from '../../motions/oneArm';

const RAISE = 'With soft elbows, lift your arms out to the sides until they are level with your shoulders.';
const LOWER = 'Lower them slowly.';
const RAISE_ONE = 'With a soft elbow, lift that arm out to the side to shoulder height.';
const LOWER_ONE = 'Lower slowly. Finish your reps, then change sides.';

export const family: FamilySource = {
  name: 'Lateral raise',
  summary:
    'You lift your arms out to the sides to shoulder height without changing the bend in your elbows. It singles out the side of the shoulder and needs very little weight.',
  feel: 'On the outer cap of your shoulders, not in your neck or as a pinch on top of the joint.',
  cues: [
    'Lead with your elbows and reach wide.',
    'Stop at shoulder height.',
    'Keep your shoulders away from your ears.',
    'Lower slowly.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    SHRUGGING,
    SWINGING,
    {
      sign: 'The top of your shoulder pinches or clicks.',
      fix: 'Bring your arms a little forward, turn your thumbs slightly up and stop below shoulder height. Leave it out if it still hurts.',
      words: ['shoulder hurts', 'shoulder pain', 'pinch', 'clicking', 'popping'],
    },
    {
      sign: 'Your hands rise above your elbows and the front of the shoulder takes over.',
      fix: 'Go lighter and lift from the elbows, keeping them level with your wrists at the top.',
      words: ['elbows drop', 'front delts', "can't feel side delts", 'feel it in my biceps'],
    },
    {
      sign: 'Your forearms or wrists tire first.',
      fix: 'Keep your wrists straight and your grip just firm enough.',
      words: ['wrists hurt', 'forearms', 'grip gives out', 'elbows hurt'],
    },
    BAND_SNAPS_BACK,
  ],
  tips: [
    {
      topic: 'range',
      text: 'Lift until your upper arms are level with the floor. There is no need to go higher.',
    },
    { topic: 'path', text: 'Raise your arms slightly in front of your body instead of dead to the side.' },
    {
      topic: 'grip',
      text: 'Keep your palms facing down at the top. Do not tip your thumbs toward the floor.',
    },
    { topic: 'setup', text: 'Choose a resistance that you can lift 12 to 15 times without swinging.' },
    CHECK_BAND,
    {
      topic: 'tempo',
      text: 'Lift in about a second and lower in two, with a slight, fixed bend in your elbows.',
    },
  ],
  tags: {
    category: 'shoulders',
    pattern: 'lateralRaise',
    primaryMuscles: ['sideDelts'],
    secondaryMuscles: ['frontDelts', 'traps'],
    position: 'standing',
    loads: ['shoulder'],
  },
  variants: [
    {
      name: 'Dumbbell Lateral Raise',
      aliases: [
        'lateral raise',
        'side raise',
        'lat raise',
        'side lateral raise',
        'db lateral raise',
        'side delt raise',
      ],
      implement: 'dumbbell',
      staple: 3,
      steps: ['Stand with a light dumbbell at each side, palms facing in.', RAISE, LOWER],
      easier: ['Bent-Arm Dumbbell Lateral Raise', 'Standing Side Arm Raise'],
      harder: ['Seated Dumbbell Lateral Raise', 'Leaning Dumbbell Lateral Raise'],
      substitutes: [
        'Band Lateral Raise',
        'Dumbbell Scaption',
        'One-Arm Kettlebell Lateral Raise',
        'Standing Side Arm Raise',
      ],
      motion: lateralRaise(DUMBBELLS),
    },
    {
      name: 'Seated Dumbbell Lateral Raise',
      aliases: ['seated lateral raise', 'seated side raise'],
      implement: 'dumbbell',
      position: 'seated',
      steps: ['Sit tall on a chair or bench with a dumbbell hanging at each side.', RAISE, LOWER],
      motion: lateralRaise(DUMBBELLS, CHAIR),
    },
    {
      name: 'One-Arm Dumbbell Lateral Raise',
      aliases: ['single-arm lateral raise'],
      implement: 'dumbbell',
      isOneSided: true,
      steps: ['Stand with a dumbbell at one side and your free hand on your hip.', RAISE_ONE, LOWER_ONE],
      motion: oneArm(lateralRaise(DUMBBELLS)),
    },
    {
      name: 'Leaning Dumbbell Lateral Raise',
      aliases: ['lean-away lateral raise', 'egyptian lateral raise'],
      implement: 'dumbbell',
      isOneSided: true,
      level: 2,
      staple: 1,
      steps: [
        'Hold a fixed post with one hand, set your feet near its base and lean away.',
        'Let a dumbbell hang from your other hand.',
        RAISE_ONE,
        LOWER_ONE,
      ],
      motion: LEANING_LATERAL_RAISE,
    },
    {
      name: 'Bent-Arm Dumbbell Lateral Raise',
      aliases: ['bent-elbow lateral raise', 'l lateral raise'],
      implement: 'dumbbell',
      steps: [
        'Stand with your elbows at your sides, bent to a right angle, and a dumbbell in each hand.',
        'Lift your elbows out to shoulder height, keeping the right angle.',
        LOWER,
      ],
      motion: BENT_ARM_LATERAL_RAISE,
    },
    {
      name: 'One-Arm Kettlebell Lateral Raise',
      aliases: ['kettlebell lateral raise'],
      implement: 'kettlebell',
      isOneSided: true,
      level: 2,
      steps: [
        'Stand with a very light kettlebell at one side and your free hand on your hip.',
        RAISE_ONE,
        LOWER_ONE,
      ],
      motion: oneArm(lateralRaise(HANGING_KETTLEBELLS)),
    },
    {
      name: 'Band Lateral Raise',
      aliases: ['resistance band lateral raise', 'band side raise', 'banded lateral raise'],
      implement: 'band',
      staple: 3,
      steps: ['Stand on the middle of a band with an end in each hand at your sides.', RAISE, LOWER],
      easier: ['Standing Side Arm Raise'],
      harder: ['Dumbbell Lateral Raise'],
      substitutes: ['Dumbbell Lateral Raise', 'Band Scaption', 'Standing Side Arm Raise'],
      motion: lateralRaise(BAND_UNDER_FEET),
    },
    {
      name: 'Seated Band Lateral Raise',
      aliases: ['chair band lateral raise'],
      implement: 'band',
      position: 'seated',
      steps: ['Sit tall on a chair with a band under your feet and an end in each hand.', RAISE, LOWER],
      motion: lateralRaise(BAND_UNDER_FEET, CHAIR),
    },
    {
      name: 'Standing Side Arm Raise',
      aliases: ['bodyweight lateral raise', 'side arm raise', 'lateral arm raise'],
      staple: 3,
      loads: [],
      steps: [
        'Stand tall with your arms at your sides.',
        RAISE,
        'Pause for a second, then lower them slowly.',
      ],
      harder: ['Band Lateral Raise', 'Dumbbell Lateral Raise', 'Standing T Arm Hold'],
      substitutes: ['Standing Scaption Raise', 'Band Lateral Raise', 'Dumbbell Lateral Raise'],
      motion: lateralRaise(),
    },
    {
      name: 'Seated Side Arm Raise',
      aliases: ['chair lateral raise', 'chair side arm raise'],
      position: 'seated',
      loads: [],
      steps: [
        'Sit tall on a chair with your arms hanging at your sides.',
        RAISE,
        'Pause for a second, then lower them slowly.',
      ],
      motion: lateralRaise(undefined, CHAIR),
    },
  ],
};
