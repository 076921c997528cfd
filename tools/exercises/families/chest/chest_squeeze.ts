import type { FamilySource } from '../../family';
import { CHAIR, STANDING } from '../../motions/armWork';
import { elbowSqueeze, palmSqueeze } from '../../motions/uprightChest';
import { SHRUGGING } from '../../wording/pressing';

const PALMS = 'Put your palms together in front of your breastbone with your elbows out.';
const HOLD = 'Push your hands into each other firmly and hold, breathing steadily.';
const ARMS_OPEN =
  'Raise your elbows out to the sides, just below shoulder height, with your forearms upright.';
const CLOSE = 'Bring your forearms together in front of you and squeeze your chest for a second.';
const OPEN = 'Open your arms slowly, only as wide as is comfortable.';

export const family: FamilySource = {
  name: 'Chest squeeze',
  summary:
    'You draw your arms toward each other and tense your chest, with no weight at all. It is a gentle way to work the chest without getting on the floor or leaning on your hands.',
  feel: 'As a firm tightening across your chest, not in your neck.',
  cues: [
    'Think of drawing your upper arms together.',
    'Keep your chest up and your shoulders down.',
    'Build the squeeze gradually.',
  ],
  breathing: 'Keep breathing as you squeeze; counting aloud stops you from holding your breath.',
  faults: [
    {
      sign: 'You cannot feel your chest working.',
      fix: 'Squeeze from the upper arms instead of the hands, and build up to about three quarters of your strength.',
      words: ["can't feel my chest", 'too easy', 'feel nothing', 'only arms'],
    },
    {
      sign: 'You hold your breath.',
      fix: 'Ease the squeeze until you can talk through it.',
      words: ['holding breath', 'dizzy', 'red face', 'lightheaded'],
    },
    SHRUGGING,
  ],
  tips: [],
  tags: {
    category: 'chest',
    pattern: 'chestFly',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Standing Isometric Chest Squeeze',
      aliases: ['chest squeeze', 'isometric chest squeeze', 'palm press', 'prayer squeeze'],
      isTimed: true,
      loads: ['wrist'],
      steps: ['Stand tall with your feet hip-width apart.', PALMS, HOLD],
      motion: palmSqueeze(STANDING),
    },
    {
      name: 'Seated Isometric Chest Squeeze',
      aliases: ['chair chest squeeze', 'seated palm press'],
      isTimed: true,
      position: 'seated',
      loads: ['wrist'],
      steps: ['Sit tall on a chair with your feet flat.', PALMS, HOLD],
      motion: palmSqueeze(CHAIR),
    },
    {
      name: 'Standing Elbow Squeeze',
      aliases: ['bodyweight chest fly', 'standing pec squeeze', 'elbow clap'],
      staple: 3,
      steps: ['Stand tall with your feet hip-width apart.', ARMS_OPEN, CLOSE, OPEN],
      harder: ['Wall Push-Up', 'Standing Band Chest Fly'],
      substitutes: ['Standing Prayer Press', 'Standing Band Chest Fly', 'Dumbbell Floor Fly'],
      motion: elbowSqueeze(STANDING),
    },
    {
      name: 'Seated Elbow Squeeze',
      aliases: ['chair chest fly', 'seated pec squeeze'],
      position: 'seated',
      steps: ['Sit tall on a chair with your feet flat.', ARMS_OPEN, CLOSE, OPEN],
      motion: elbowSqueeze(CHAIR),
    },
  ],
};
