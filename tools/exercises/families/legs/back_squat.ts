import type { FamilySource } from '../../family';
import { boxSquat, lowBarSquat, smithSquat, squat } from '../../motions/legs/squats';
import {
  BAR_HURTS_NECK,
  BAR_ON_BACK,
  BUTT_WINK,
  HEELS_LIFT,
  KNEES_CAVE,
  SMITH_BAR_ON_BACK,
  SQUAT_DOWN,
  SQUAT_KNEES_ACHE,
  SQUAT_STANCE,
  SQUAT_UP,
} from '../../wording/legs';

const SIT_TO_BOX = 'Sit back under control until you rest lightly on the bench, keeping your trunk tight.';

export const family: FamilySource = {
  name: 'Back squat',
  summary:
    'With a bar across your upper back, you bend your hips and knees together until your thighs are about level, then stand. It lets you lift more than a front squat, with a little more forward lean.',
  feel: 'In the front of your thighs and your glutes, with your trunk working to stay stiff. Your knees and lower back should not hurt.',
  cues: [
    'Brace, sit down between your hips and drive up.',
    'Keep the bar over the middle of your feet.',
    'Point your knees the same way as your toes.',
    'Lift your chest and hips together.',
  ],
  breathing:
    'Breathe into your belly and brace at the top, stay tight on the way down, and breathe out as you pass the hardest part.',
  faults: [
    KNEES_CAVE,
    HEELS_LIFT,
    BUTT_WINK,
    {
      sign: 'Your hips shoot up first and your chest falls forward.',
      fix: 'Drive your upper back into the bar as you leave the bottom, so that hips and shoulders rise together. Take some weight off until they do.',
      words: [
        'lean forward',
        'fall forward',
        'hips rise first',
        'good morning squat',
        'chest drops',
        'fold over',
        'folding chair',
        'taco',
      ],
    },
    SQUAT_KNEES_ACHE,
    BAR_HURTS_NECK,
    {
      sign: 'Your wrists, elbows or shoulders hurt.',
      fix: 'Widen your grip and keep your wrists straight. Your back carries the bar; your hands only pin it there.',
      words: ['wrists hurt', 'elbows hurt', 'shoulders hurt', "can't reach the bar"],
    },
    {
      sign: 'You shift to one side or the bar comes up crooked.',
      fix: 'Check that your hands and feet are even, then use a lighter load and push equally through both feet. Split squats help the weaker leg catch up.',
      words: ['lopsided', 'uneven', 'hip shift', 'bar tilts', 'one side'],
    },
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Start with your heels about shoulder-width apart and your toes out 15 to 30 degrees, then adjust until you can reach depth with your heels down.',
    },
    {
      topic: 'grip',
      text: 'Hold the bar evenly, a little wider than your shoulders, and pull it down into your back.',
    },
    {
      topic: 'range',
      text: 'Aim for your hip crease to reach the height of your knees. Go deeper only while your heels stay down and your back keeps its shape. Your knees may pass your toes.',
    },
    {
      topic: 'path',
      text: 'Seen from the side, the bar travels straight down and up over the middle of your feet.',
    },
    {
      topic: 'setup',
      text: 'Set the bar at about armpit height, so that you can lift it off without rising onto your toes.',
    },
    {
      topic: 'safety',
      text: 'Set the safety arms or stops just below your lowest bar position. If you get stuck, sit down until they take the bar.',
    },
    {
      topic: 'setup',
      text: 'A high bar sits on top of your traps and keeps you more upright. A low bar sits two inches lower and needs more forward lean. Look ahead or slightly down.',
    },
    {
      topic: 'tempo',
      text: 'Go down under control in about two seconds, then stand up as fast as you can keep your shape.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'lowerBack'],
    position: 'standing',
    loads: ['knee', 'lowBack', 'hip', 'neck'],
    traits: ['deepHipBend'],
    implement: 'barbell',
    level: 2,
  },
  variants: [
    {
      name: 'Barbell Back Squat',
      aliases: ['squat', 'back squat', 'barbell squat', 'high-bar squat', 'bb squat'],
      staple: 3,
      steps: [BAR_ON_BACK, SQUAT_STANCE, 'Take a breath and brace your stomach.', SQUAT_DOWN, SQUAT_UP],
      easier: ['Goblet Squat', 'Smith Machine Squat', 'Barbell Box Squat'],
      harder: ['Barbell Front Squat'],
      substitutes: [
        'Goblet Squat',
        'Smith Machine Squat',
        'Barbell Front Squat',
        'Dumbbell Squat',
        'Band Squat',
        'Bodyweight Squat',
      ],
      motion: squat('barbell', { lean: 38 }),
    },
    {
      name: 'Barbell Low-Bar Squat',
      aliases: ['low-bar squat', 'powerlifting squat'],
      staple: 1,
      level: 3,
      secondaryMuscles: ['hamstrings', 'adductors', 'lowerBack'],
      loads: ['knee', 'lowBack', 'hip', 'shoulder', 'wrist'],
      note: 'Hips back, chest angled down, bar over mid-foot.',
      steps: [
        'Take the bar from a rack across the backs of your shoulders, about two inches lower than usual.',
        'Set your feet a little wider than your shoulders, toes turned out.',
        'Push your hips back and lean forward as you squat until your thighs are level.',
        'Drive your hips and chest up together to stand.',
      ],
      motion: lowBarSquat,
    },
    {
      name: 'Barbell Box Squat',
      aliases: ['box squat'],
      needsBench: true,
      note: 'Sit back softly, stay tight and stand without rocking.',
      steps: [
        BAR_ON_BACK,
        'Stand just in front of a bench with your feet a little wider than your shoulders.',
        SIT_TO_BOX,
        SQUAT_UP,
      ],
      motion: boxSquat('barbell'),
    },
    {
      name: 'Smith Machine Squat',
      aliases: ['smith squat', 'smith back squat'],
      implement: 'smith',
      staple: 3,
      level: 1,
      steps: [
        SMITH_BAR_ON_BACK,
        'Set your feet shoulder-width apart and slightly ahead of the bar.',
        SQUAT_DOWN,
        SQUAT_UP,
        'Turn the bar to hook it after your last rep.',
      ],
      easier: ['Goblet Squat', 'Smith Machine Box Squat'],
      harder: ['Barbell Back Squat', 'Smith Machine Front Squat'],
      substitutes: ['Barbell Back Squat', 'Goblet Squat', 'Dumbbell Squat'],
      motion: smithSquat,
    },
    {
      name: 'Smith Machine Box Squat',
      aliases: ['smith box squat'],
      implement: 'smith',
      needsBench: true,
      level: 1,
      staple: 1,
      note: 'Sit back softly, stay tight and stand without rocking.',
      steps: ['Place a bench just behind where you will stand.', SMITH_BAR_ON_BACK, SIT_TO_BOX, SQUAT_UP],
      motion: boxSquat('smith'),
    },
  ],
};
