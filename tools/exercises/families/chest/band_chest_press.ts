import type { FamilySource } from '../../family';
import { CHAIR, STANDING } from '../../motions/armWork';
import { anchoredPress, wrapAroundPress } from '../../motions/uprightChest';
import { BAND_SNAPS_BACK, CHECK_BAND, LEANING_BACK, SHRUGGING } from '../../wording/pressing';
import { oneArm } from '../../motions/oneArm';

const STEP_OUT =
  'Face away with an end in each hand beside your chest, and step into a staggered stance until the band is taut.';
const PRESS = 'Press straight ahead until your arms are long.';
const RETURN = 'Bring your hands slowly back beside your chest.';

export const family: FamilySource = {
  name: 'Band chest press',
  summary:
    'Standing or seated, you press a band away from your chest. It trains the same muscles as a bench press with no lying down, and gets harder as your arms straighten.',
  feel: 'In your chest and triceps, most of all at the end of the press.',
  cues: [
    'Press to straight arms and return slowly.',
    'Keep your elbows below your shoulders.',
    'Brace so your body stays still.',
  ],
  breathing: 'Breathe out as you press and in as you return.',
  faults: [
    BAND_SNAPS_BACK,
    SHRUGGING,
    LEANING_BACK,
    {
      sign: 'The band rubs your arms or rides up.',
      fix: 'Keep your forearms in line with the band, and run it under your arms instead of over them.',
      words: ['band rubs', 'band slips', 'rides up', 'chafes'],
    },
  ],
  tips: [
    { topic: 'setup', text: 'For more resistance, shorten the band or move farther from the anchor.' },
    {
      topic: 'range',
      text: 'Come back until your hands are beside your chest, with your elbows just behind your ribs.',
    },
    CHECK_BAND,
  ],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'frontDelts'],
    position: 'standing',
    loads: [],
    implement: 'band',
  },
  variants: [
    {
      name: 'Standing Band Chest Press',
      aliases: ['band chest press', 'resistance band chest press', 'banded chest press'],
      staple: 3,
      steps: ['Anchor a band at chest height.', STEP_OUT, PRESS, RETURN],
      easier: ['Seated Band Chest Press', 'Wall Push-Up'],
      harder: ['One-Arm Band Chest Press', 'Band Push-Up'],
      substitutes: ['Band Floor Press', 'Push-Up', 'Dumbbell Floor Press', 'Dumbbell Bench Press'],
      motion: anchoredPress('level'),
    },
    {
      name: 'Seated Band Chest Press',
      aliases: ['chair band chest press', 'seated chest press'],
      position: 'seated',
      steps: [
        'Sit tall on a chair and pass a band behind your upper back.',
        'Hold an end in each hand beside your chest.',
        PRESS,
        RETURN,
      ],
      motion: wrapAroundPress(CHAIR),
    },
    {
      name: 'Wrap-Around Band Chest Press',
      aliases: ['no-anchor band chest press', 'behind-the-back band press'],
      steps: [
        'Stand tall and pass a band behind your upper back and under your arms.',
        'Hold an end in each hand beside your chest.',
        PRESS,
        RETURN,
      ],
      motion: wrapAroundPress(STANDING),
    },
    {
      name: 'One-Arm Band Chest Press',
      aliases: ['single-arm band chest press'],
      isOneSided: true,
      secondaryMuscles: ['triceps', 'frontDelts', 'obliques'],
      steps: [
        'Anchor a band at chest height and face away in a staggered stance.',
        'Hold it in one hand beside your chest, with your other hand on your hip.',
        'Press straight ahead without letting your body turn.',
        'Return slowly. Finish your reps, then change arms.',
      ],
      motion: oneArm(anchoredPress('level')),
    },
    {
      name: 'Standing Band Incline Press',
      aliases: ['band incline press', 'incline band chest press', 'low-to-high band press'],
      pattern: 'inclinePress',
      staple: 3,
      primaryMuscles: ['chest', 'frontDelts'],
      secondaryMuscles: ['triceps'],
      loads: ['shoulder'],
      steps: [
        'Anchor a band at about knee height.',
        STEP_OUT,
        'Press forward and up until your hands are at forehead height.',
        RETURN,
      ],
      easier: ['Standing Band Chest Press'],
      substitutes: ['Incline Dumbbell Bench Press', 'Decline Push-Up', 'Low-to-High Band Fly'],
      motion: anchoredPress('incline'),
    },
    {
      name: 'Standing Band Decline Press',
      aliases: ['band decline press', 'high-to-low band press'],
      steps: [
        'Anchor a band above head height.',
        STEP_OUT,
        'Press forward and down until your hands are at waist height.',
        RETURN,
      ],
      motion: anchoredPress('decline'),
    },
  ],
};
