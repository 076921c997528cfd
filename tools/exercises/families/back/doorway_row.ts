import type { FamilySource } from '../../family';
import { doorwayRow, oneArmDoorwayRow, postTowelRow } from '../../motions/bodyRows';

const LEAN = 'Lean back with your body in one line until your arms are straight.';

export const family: FamilySource = {
  name: 'Doorway row',
  summary:
    'You hold something fixed, lean back on straight arms and pull yourself upright. It is a real row that needs no equipment, and your foot position sets the load.',
  feel: 'You should feel it between your shoulder blades and in your lats, with some work in your grip and biceps.',
  cues: [
    'Lean back in one line and pull your chest forward.',
    'Lead with your elbows.',
    'Lower yourself slowly.',
  ],
  breathing: 'Breathe out as you pull and in as you lean back.',
  faults: [
    {
      sign: 'It feels too easy.',
      fix: 'Move your feet farther forward so that you lean back more, take three seconds to lower, or use one arm.',
      words: ['no resistance', "can't feel it", 'too light'],
    },
    {
      sign: 'Your hips sag or thrust.',
      fix: 'Tighten your glutes and belly so that your body moves as one piece.',
      words: ['hips drop', 'bending', 'momentum'],
    },
    {
      sign: 'Your fingers slip.',
      fix: 'Dry your hands and stand more upright until your grip catches up.',
      words: ['grip gives out', 'sliding', 'fingers hurt'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: "Test your hold before you lean on it. Use a solid frame or post, never loose trim, and don't do it in socks on a smooth floor.",
    },
  ],
  tags: {
    category: 'back',
    pattern: 'row',
    primaryMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['biceps', 'rearDelts', 'forearms'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Doorway Row',
      aliases: ['door frame row', 'door row'],
      staple: 3,
      steps: [
        'Face one side of a door frame with your toes near its base, and grip it with both hands at lower-chest height.',
        LEAN,
        'Pull your chest toward the frame, squeezing your shoulder blades.',
        'Lean back again slowly.',
      ],
      easier: ['Standing Shoulder Blade Squeeze', 'Wall Elbow Press'],
      harder: ['One-Arm Doorway Row', 'Standing Towel Row', 'Inverted Row'],
      substitutes: ['Standing Towel Row', 'Standing Band Row', 'Chair-Supported Dumbbell Row'],
      motion: doorwayRow(),
    },
    {
      name: 'One-Arm Doorway Row',
      aliases: ['single arm door frame row'],
      level: 2,
      isOneSided: true,
      steps: [
        'Face one side of a door frame with your toes near its base, and grip it with one hand at lower-chest height.',
        'Lean back until your arm is straight, keeping your shoulders square.',
        'Pull yourself up until your hand is by your ribs.',
        'Lower slowly. Finish your reps, then change sides.',
      ],
      easier: ['Doorway Row'],
      harder: ['Inverted Row'],
      motion: oneArmDoorwayRow(),
    },
    {
      name: 'Standing Towel Row',
      aliases: ['towel row', 'towel door row'],
      steps: [
        'Wrap a strong towel around a solid post at chest height and hold an end in each hand.',
        'Set your feet near the post.',
        LEAN,
        'Pull until your hands reach your ribs, then lower slowly.',
      ],
      easier: ['Doorway Row'],
      harder: ['One-Arm Doorway Row', 'Inverted Row'],
      motion: postTowelRow(),
    },
  ],
};
