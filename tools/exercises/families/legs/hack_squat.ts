import type { FamilySource } from '../../family';
import { barbellHackSquat } from '../../motions/legs/hinges';
import { smithHackSquat } from '../../motions/legs/squats';
import { KNEES_CAVE, SMITH_BAR_ON_BACK, SQUAT_KNEES_ACHE } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Hack squat',
  summary:
    'A squat with the load behind your legs, which shifts the work toward the front of your thighs. A barbell hangs behind you; in a Smith machine you walk your feet forward of the bar.',
  feel: 'Mostly in the front of your thighs, not inside your knees.',
  cues: ['Keep your chest up and push with your thighs.', 'Keep your heels down.', 'Lower under control.'],
  breathing: 'Breathe in on the way down and out on the way up.',
  faults: [
    KNEES_CAVE,
    SQUAT_KNEES_ACHE,
    {
      sign: 'The bar catches on the backs of your legs.',
      fix: 'Keep your arms long and push your hips forward as soon as the bar passes your knees.',
      words: ['bar hits legs', 'bar catches', 'scrapes calves'],
      only: ['barbell'],
    },
    {
      sign: 'Your hips drift forward from under the bar.',
      fix: 'Keep your hips beneath your shoulders, as if sliding along a wall.',
      words: ['hips forward', 'lower back hurts', 'arch'],
      only: ['smith'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Wear shoes that grip, and set the stops just below your lowest position.',
      only: ['smith'],
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['glutes'],
    position: 'standing',
    loads: ['knee', 'hip', 'lowBack'],
    traits: ['deepHipBend'],
    level: 2,
  },
  variants: [
    {
      name: 'Smith Machine Hack Squat',
      aliases: ['hack squat', 'smith hack squat', 'feet-forward smith squat'],
      implement: 'smith',
      loads: ['knee', 'hip', 'lowBack', 'neck'],
      steps: [
        SMITH_BAR_ON_BACK,
        'Lean into the bar and walk your feet about a foot and a half forward, hip-width apart.',
        'Slide straight down with an upright back until your thighs are level.',
        'Push through your feet to rise.',
      ],
      motion: smithHackSquat,
    },
    {
      name: 'Barbell Hack Squat',
      aliases: ['behind-the-back deadlift'],
      implement: 'barbell',
      level: 3,
      staple: 1,
      secondaryMuscles: ['glutes', 'hamstrings', 'forearms'],
      steps: [
        'Stand with a loaded bar on the floor just behind your heels.',
        'Squat and grip it outside your legs, palms facing back.',
        'Stand up, keeping the bar close to the backs of your legs.',
        'Squat to lower it the same way.',
      ],
      motion: barbellHackSquat,
    },
  ],
};
