import type { FamilySource } from '../../family';
import { floorElbowPress, wallElbowPress } from '../../motions/bodyRows';

export const family: FamilySource = {
  name: 'Elbow press',
  summary:
    'You drive your elbows back into a wall or the floor to lift your upper back off it. It is a short row that needs no grip and no equipment.',
  feel: 'You should feel it between your shoulder blades and behind your shoulders.',
  cues: [
    'Drive your elbows back and lift your chest.',
    'Keep your head in line with your trunk.',
    'Pause, then lower slowly.',
  ],
  breathing: 'Breathe out as you press and in as you lower.',
  faults: [
    {
      sign: 'Your head leads the way.',
      fix: 'Keep your chin lightly tucked and let your elbows do the lifting.',
      words: ['neck hurts', 'craning', 'crunching'],
    },
    {
      sign: 'Your lower back arches.',
      fix: 'Keep your belly tight and accept a small lift. An inch or two is enough.',
      words: ['back hurts', 'ribs flare'],
    },
    {
      sign: 'Your elbows are sore from the surface.',
      fix: 'Pad them with a folded towel and press with the backs of your upper arms.',
      words: ['elbows hurt', 'bruised'],
    },
  ],
  tips: [],
  tags: {
    category: 'back',
    pattern: 'row',
    primaryMuscles: ['upperBack', 'rearDelts'],
    secondaryMuscles: ['lats'],
    position: 'standing',
    loads: ['elbow'],
  },
  variants: [
    {
      name: 'Wall Elbow Press',
      aliases: ['wall reverse push up', 'wall row'],
      steps: [
        'Lean your upper back on a wall with your heels about a foot from it and your body straight.',
        'Bend your elbows and rest them on the wall, a little out from your sides.',
        'Press them into the wall to push your back away from it.',
        'Pause, then ease back.',
      ],
      easier: ['Standing Shoulder Blade Squeeze'],
      harder: ['Floor Elbow Press', 'Doorway Row'],
      motion: wallElbowPress(),
    },
    {
      name: 'Floor Elbow Press',
      aliases: ['reverse elbow push up', 'back widow'],
      position: 'supine',
      level: 2,
      loads: ['elbow', 'neck', 'shoulder'],
      steps: [
        'Lie on your back with your knees bent, elbows out from your sides and forearms pointing up.',
        'Press your elbows into the floor to lift your head and shoulder blades.',
        'Pause, then lower slowly.',
      ],
      easier: ['Wall Elbow Press'],
      harder: ['Inverted Row'],
      motion: floorElbowPress(),
    },
  ],
};
