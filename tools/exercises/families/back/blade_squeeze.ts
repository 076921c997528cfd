import type { FamilySource } from '../../family';
import { seatedWSqueeze, standingBladeSqueeze } from '../../motions/backRaises';

const RELEASE = 'Hold for two or three seconds, then release.';

export const family: FamilySource = {
  name: 'Shoulder blade squeeze',
  summary:
    'You draw your shoulder blades together with no load. It is the gentlest upper-back exercise, and teaches the finish of every row.',
  feel: 'You should feel a firm squeeze between your shoulder blades, with a relaxed neck.',
  cues: [
    'Squeeze your shoulder blades back and down.',
    'Hold for two or three seconds.',
    'Stay tall without arching.',
  ],
  breathing: 'Breathe out as you squeeze and in as you release.',
  faults: [
    {
      sign: 'Your shoulders rise.',
      fix: 'Let them drop first, then aim your shoulder blades at your back pockets.',
      words: ['shrugging', 'neck tight', 'neck hurts'],
    },
    {
      sign: 'Your lower back arches.',
      fix: 'Keep your ribs over your hips and make the movement smaller.',
      words: ['ribs flare', 'leaning back'],
    },
    {
      sign: 'Your chin pokes forward.',
      fix: 'Look straight ahead and keep the back of your neck long.',
      words: ['head forward', 'craning'],
    },
  ],
  tips: [],
  tags: {
    category: 'back',
    pattern: 'scapular',
    primaryMuscles: ['upperBack'],
    secondaryMuscles: ['rearDelts'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Standing Shoulder Blade Squeeze',
      aliases: ['shoulder blade squeeze', 'scapular retraction', 'scap squeeze'],
      steps: [
        'Stand tall with your elbows bent at your sides.',
        'Draw your elbows back and squeeze your shoulder blades together.',
        RELEASE,
      ],
      harder: ['Wall Elbow Press', 'Doorway Row'],
      motion: standingBladeSqueeze(),
    },
    {
      name: 'Seated W Squeeze',
      aliases: ['chair w squeeze', 'seated shoulder blade squeeze'],
      position: 'seated',
      steps: [
        'Sit tall near the front of a chair with your elbows bent and your hands up in front of your shoulders.',
        'Open your arms into a W and squeeze your shoulder blades together.',
        RELEASE,
      ],
      motion: seatedWSqueeze(),
    },
  ],
};
