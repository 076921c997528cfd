import type { FamilySource } from '../../family';
import { pushPress } from '../../motions/shoulderPress';
import { LEANING_BACK, PRESSING_FORWARD } from '../../wording/pressing';
import { oneArm } from '../../motions/oneArm';

const DIP = 'Dip a few inches by bending your knees, keeping your chest upright.';
const DRIVE = 'Straighten your legs fast and carry that drive into a press overhead.';
const LOWER = 'Lower to your shoulders and reset before the next rep.';

export const family: FamilySource = {
  name: 'Push press',
  summary:
    'An overhead press started with a short dip and drive from the legs. You lift more than in a strict press, and unlike a jerk, your knees stay straight after the drive.',
  feel: 'As a quick push from your thighs that your shoulders and triceps finish.',
  cues: [
    'Dip straight down, then drive straight up.',
    'Legs first, arms second.',
    'Finish tall with your arms beside your ears.',
  ],
  breathing: 'Breathe in and brace before the dip, and breathe out at the top.',
  faults: [
    {
      sign: 'Your chest tips forward or your heels lift in the dip.',
      fix: 'Keep the dip shallow with your whole foot down, as if sliding your back down a wall.',
      words: ['lean forward', 'heels lift', 'dip too deep', 'lose balance'],
    },
    {
      sign: 'Your arms start before your legs finish.',
      fix: 'Keep the weight at your shoulders until your legs are straight, and do not pause at the bottom of the dip.',
      words: ['press early', 'timing', 'no leg drive', 'all arms'],
    },
    LEANING_BACK,
    PRESSING_FORWARD,
  ],
  tips: [
    { topic: 'range', text: 'The dip is about a quarter squat at most.' },
    {
      topic: 'stance',
      text: 'Stand with your feet hip-width apart, and let your knees track over your toes.',
    },
  ],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['triceps', 'quads', 'glutes'],
    position: 'standing',
    loads: ['shoulder', 'neck', 'lowBack', 'knee'],
    traits: ['overhead', 'explosive'],
    level: 2,
  },
  variants: [
    {
      name: 'Barbell Push Press',
      aliases: ['push press'],
      implement: 'barbell',
      loads: ['shoulder', 'neck', 'lowBack', 'knee', 'wrist'],
      steps: [
        'Stand with the bar at the front of your shoulders and your hands just outside them.',
        DIP,
        DRIVE,
        LOWER,
      ],
      easier: ['Barbell Overhead Press', 'Dumbbell Push Press'],
      harder: ['Barbell Push Jerk'],
      motion: pushPress('barbell'),
    },
    {
      name: 'Dumbbell Push Press',
      aliases: ['db push press'],
      implement: 'dumbbell',
      steps: ['Stand with a dumbbell at each shoulder, palms facing each other.', DIP, DRIVE, LOWER],
      motion: pushPress('neutralDumbbells'),
    },
    {
      name: 'One-Arm Kettlebell Push Press',
      aliases: ['kettlebell push press', 'kb push press'],
      implement: 'kettlebell',
      isOneSided: true,
      steps: [
        'Stand with a kettlebell at one shoulder, the bell on the back of your forearm.',
        DIP,
        DRIVE,
        'Lower to your shoulder. Finish your reps, then change arms.',
      ],
      motion: oneArm(pushPress('kettlebells')),
    },
  ],
};
