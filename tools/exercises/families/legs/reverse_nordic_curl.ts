import type { FamilySource } from '../../family';
import { reverseNordic } from '../../motions/legs/knees';

export const family: FamilySource = {
  name: 'Reverse Nordic curl',
  summary:
    'From tall kneeling you lean back with straight hips and pull yourself upright again. It strengthens your quads at a long length.',
  feel: 'A stretch and effort down the front of your thighs, not in your lower back.',
  cues: [
    'Lean back in one line from knees to head.',
    'Squeeze your glutes.',
    'Go only as far as you can return from.',
  ],
  breathing: 'Breathe in as you lean back and out as you come up.',
  faults: [
    {
      sign: 'Your lower back arches.',
      fix: 'Tuck your tailbone, pull your ribs down and lean less far.',
      words: ['back arches', 'lower back hurts'],
    },
    {
      sign: 'You sit toward your heels.',
      fix: 'Keep your hips pushed forward so that only your knees bend.',
      words: ['hips bend', 'sit back'],
    },
    {
      sign: 'Your knees hurt.',
      fix: 'Kneel on thick padding and shorten the range. Stop if the pain is sharp.',
      words: ['knee pain', 'kneecap', 'sore knees'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'legExtension',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['hipFlexors', 'abs'],
    position: 'kneeling',
    loads: ['knee', 'ankle'],
    traits: ['kneels'],
    level: 2,
  },
  variants: [
    {
      name: 'Reverse Nordic Curl',
      aliases: ['reverse nordic', 'kneeling lean-back'],
      steps: [
        'Kneel tall on a mat with your knees hip-width apart and your arms folded across your chest.',
        'Keeping your hips straight, lean back slowly from your knees.',
        'Press your shins into the floor to come upright.',
      ],
      motion: reverseNordic,
    },
  ],
};
