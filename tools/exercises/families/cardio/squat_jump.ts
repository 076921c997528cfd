import type { FamilySource } from '../../family';
import { boxJump, broadJump, dumbbellJumpSquat, jumpSquat, tuckJump } from '../../motions/cardio/jumps';
import { KNEES_CAVE, LANDS_HARD } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Jump',
  summary:
    'Dipping at the hips and knees, then leaving the floor with both feet as powerfully as you can. It trains leg power and landing.',
  feel: 'In your thighs, glutes and calves. Landings should feel springy, not jarring.',
  cues: [
    'Land softly, with your knees over your toes.',
    'Push the floor away hard.',
    'Straighten your hips fully as you take off.',
  ],
  breathing: 'Breathe in as you dip and out as you jump.',
  faults: [
    LANDS_HARD,
    KNEES_CAVE,
    {
      sign: 'Your jumps get lower and sloppier.',
      fix: 'End the set there and rest longer. Power is trained by fresh, crisp jumps.',
      words: ['tired', 'legs burn', 'no height'],
    },
    {
      sign: 'You tip forward as you land.',
      fix: 'Keep your chest up, sit your hips back and let your heels come down.',
      words: ['lose balance', 'fall forward', 'land on toes'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Warm up first, and be comfortable with bodyweight squats before you add a jump.',
    },
  ],
  tags: {
    category: 'cardio',
    pattern: 'jump',
    position: 'standing',
    loads: ['knee', 'ankle', 'hip'],
    impact: 'high',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'hamstrings'],
    level: 2,
    traits: ['explosive'],
  },
  variants: [
    {
      name: 'Jump Squat',
      aliases: ['squat jump', 'vertical jump'],
      staple: 3,
      easier: ['Squat to Reach', 'Squat Jack'],
      harder: ['Tuck Jump', 'Dumbbell Jump Squat'],
      substitutes: ['Squat to Reach', 'Box Jump', 'Kettlebell Swing'],
      steps: [
        'Stand with your feet shoulder-width apart.',
        'Squat and swing your arms back.',
        'Jump straight up as your arms swing overhead.',
        'Land softly and sink into the next squat.',
      ],
      motion: jumpSquat,
    },
    {
      name: 'Tuck Jump',
      aliases: ['knee tuck jump'],
      level: 3,
      secondaryMuscles: ['calves', 'hipFlexors', 'abs'],
      traits: ['explosive', 'deepHipBend'],
      steps: [
        'Stand tall with your feet hip-width apart.',
        'Dip and jump as high as you can.',
        'Pull both knees toward your chest.',
        'Put your feet back under you and land softly.',
      ],
      motion: tuckJump,
    },
    {
      name: 'Broad Jump',
      aliases: ['standing long jump', 'forward jump'],
      traits: ['explosive', 'travels'],
      steps: [
        'Stand with your feet hip-width apart and clear floor ahead.',
        'Dip and swing your arms back.',
        'Throw your arms forward and jump as far as you can.',
        'Land on both feet in a squat, then stand.',
      ],
      motion: broadJump,
    },
    {
      name: 'Box Jump',
      aliases: ['plyo box jump'],
      alsoNeeds: ['plyoBox'],
      traits: ['explosive', 'unsteady'],
      steps: [
        'Stand a short step from a stable box.',
        'Dip and swing your arms back.',
        'Jump and land softly with both feet fully on the box.',
        'Stand tall, then step down one foot at a time.',
      ],
      motion: boxJump,
    },
    {
      name: 'Dumbbell Jump Squat',
      aliases: ['weighted jump squat'],
      implement: 'dumbbell',
      level: 3,
      loads: ['knee', 'ankle', 'hip', 'lowBack'],
      steps: [
        'Stand with a light dumbbell in each hand at your sides.',
        'Lower into a half squat.',
        'Jump straight up, keeping your arms long.',
        'Land softly and reset.',
      ],
      motion: dumbbellJumpSquat,
    },
  ],
};
