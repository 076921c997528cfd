import type { FamilySource } from '../../family';
import { uprightRow } from '../../motions/shoulderRaise';
import { CHECK_BAND, SWINGING } from '../../wording/pressing';

const PULL = 'Lead with your elbows and pull up close to your body until they are level with your shoulders.';
const LOWER = 'Lower slowly until your arms are straight.';

export const family: FamilySource = {
  name: 'Upright row',
  summary:
    'Standing tall, you pull a load straight up the front of your body with your elbows leading out to the sides. It works the side shoulders and upper traps together.',
  feel: 'In the sides of your shoulders and your upper traps, never as a pinch in the joint.',
  cues: [
    'Lead with your elbows, no higher than your shoulders.',
    'Keep your hands close to your body.',
    'Stand tall and lower slowly.',
  ],
  breathing: 'Breathe out as you pull and in as you lower.',
  faults: [
    {
      sign: 'Your shoulders pinch at the top.',
      fix: 'Stop with your elbows below shoulder height and widen your grip if you can. If it still hurts, do scaption or face pulls instead.',
      words: ['shoulder hurts', 'shoulder pain', 'pinch', 'impingement', 'clicking'],
    },
    {
      sign: 'Your wrists hurt.',
      fix: 'Pull less high and take a wider grip, or use dumbbells or a band so your hands can move apart.',
      words: ['wrists hurt', 'wrist pain', 'wrists bend'],
    },
    SWINGING,
    {
      sign: 'You feel it mostly in your biceps.',
      fix: 'Keep your elbows above your hands and think of your hands as hooks.',
      words: ['feel it in my biceps', 'forearms', 'elbows drop'],
    },
  ],
  tips: [
    {
      topic: 'grip',
      text: 'A shoulder-width or wider grip is kinder to the shoulders and wrists than a narrow one.',
      only: ['barbell', 'smith'],
    },
    {
      topic: 'range',
      text: 'Stop around your lower chest, when your elbows reach shoulder height. There is no need to reach your chin.',
    },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'uprightRow',
    primaryMuscles: ['sideDelts', 'traps'],
    secondaryMuscles: ['frontDelts', 'biceps'],
    position: 'standing',
    loads: ['shoulder', 'wrist', 'neck'],
  },
  variants: [
    {
      name: 'Barbell Upright Row',
      aliases: ['upright row', 'bb upright row'],
      implement: 'barbell',
      level: 2,
      steps: [
        'Stand with a bar at your thighs, hands overhand and just outside your shoulders.',
        PULL,
        LOWER,
      ],
      motion: uprightRow('barbell'),
    },
    {
      name: 'Dumbbell Upright Row',
      aliases: ['db upright row'],
      implement: 'dumbbell',
      steps: ['Stand with dumbbells in front of your thighs, palms facing you.', PULL, LOWER],
      motion: uprightRow('dumbbells'),
    },
    {
      name: 'Kettlebell Upright Row',
      aliases: ['kb upright row'],
      implement: 'kettlebell',
      steps: [
        'Stand holding a kettlebell by the handle in both hands, in front of your thighs.',
        PULL,
        LOWER,
      ],
      motion: uprightRow('kettlebell'),
    },
    {
      name: 'Band Upright Row',
      aliases: ['resistance band upright row'],
      implement: 'band',
      steps: [
        'Stand on the middle of a band with an end in each hand, palms facing your thighs.',
        PULL,
        LOWER,
      ],
      motion: uprightRow('band'),
    },
    {
      name: 'Smith Machine Upright Row',
      aliases: ['smith upright row'],
      implement: 'smith',
      level: 2,
      steps: [
        'Set the bar at thigh height, grip it overhand just outside your shoulders and unhook it.',
        PULL,
        LOWER,
      ],
      motion: uprightRow('smith'),
    },
  ],
};
