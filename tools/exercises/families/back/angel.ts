import type { FamilySource } from '../../family';
import { floorAngel, reverseSnowAngel, wallAngel } from '../../motions/backRaises';

export const family: FamilySource = {
  name: 'Angel',
  summary:
    'You sweep your arms up and down in the plane of your back, as if making a snow angel. It trains the shoulder blades to move fully while your ribs stay still.',
  feel: 'You should feel the muscles between your shoulder blades working, and perhaps a stretch across your chest.',
  cues: [
    'Move slowly and keep your ribs down.',
    'Keep your arms as far back as is comfortable.',
    'Draw your shoulder blades down as your arms return.',
  ],
  breathing: 'Breathe out as your arms go overhead and in as they return.',
  faults: [
    {
      sign: 'Your lower back arches.',
      fix: 'Tighten your belly and reach only as far as your ribs stay still.',
      words: ['ribs flare', 'back comes off', 'back hurts'],
    },
    {
      sign: "Your arms won't stay back.",
      fix: "Don't force them. Work in the range that you have, and it will grow over weeks.",
      words: ["can't touch the wall", 'hands come off', 'tight shoulders', 'stiff'],
    },
    {
      sign: 'Your neck tightens.',
      fix: 'Keep your chin lightly tucked and shorten the reach.',
      words: ['shrugging', 'neck hurts', 'head forward'],
    },
  ],
  tips: [],
  tags: {
    category: 'back',
    pattern: 'scapular',
    primaryMuscles: ['upperBack'],
    secondaryMuscles: ['traps', 'frontDelts', 'sideDelts', 'rearDelts', 'rotatorCuff'],
    position: 'standing',
    loads: ['shoulder'],
  },
  variants: [
    {
      name: 'Wall Angel',
      aliases: ['standing angel'],
      staple: 3,
      steps: [
        'Stand with your hips, upper back and head against a wall, and your feet a little forward.',
        'Put your arms on the wall in a W.',
        'Slide them up into a Y without arching your back.',
        'Pull your elbows back down.',
      ],
      easier: ['Floor Angel', 'Standing Shoulder Blade Squeeze'],
      harder: ['Reverse Snow Angel'],
      substitutes: ['Prone Y Raise', 'Standing Band Y Raise'],
      motion: wallAngel(),
    },
    {
      name: 'Floor Angel',
      aliases: ['supine angel', 'floor slide'],
      position: 'supine',
      steps: [
        'Lie on your back with your knees bent and your arms on the floor in a W.',
        'Slide your arms past your head, keeping your ribs down.',
        'Pull your elbows back toward your sides.',
      ],
      motion: floorAngel(),
    },
    {
      name: 'Reverse Snow Angel',
      aliases: ['prone snow angel', 'prone angel', 'snow angel'],
      position: 'prone',
      level: 2,
      loads: ['shoulder', 'lowBack'],
      secondaryMuscles: ['rearDelts', 'lowerBack', 'lats'],
      steps: [
        'Lie face down with your arms by your sides and your palms down.',
        'Lift your head and hands just off the floor.',
        'Sweep your straight arms out and past your head.',
        'Sweep them back to your hips without touching down.',
      ],
      motion: reverseSnowAngel(),
    },
  ],
};
