import type { FamilySource } from '../../family';
import { plyometricPushUp } from '../../motions/chestPushUp';
import { SORE_WRISTS_ON_PALMS } from '../../wording/pressing';

const LOWER = 'From a high plank, lower your chest toward the floor with your body straight.';
const LAND = 'Land on soft elbows and sink into the next rep.';

export const family: FamilySource = {
  name: 'Plyometric push-up',
  summary:
    'A push-up driven so fast that your hands leave the floor. It trains pressing power, in short sets with full rest.',
  feel: 'As a quick, hard effort in your chest and triceps, with a quiet landing.',
  cues: ['Push fast and land softly.', 'Keep your body in one line.', 'End the set when you slow down.'],
  breathing: 'Breathe in as you lower and out sharply as you drive up.',
  faults: [
    {
      sign: 'You land on locked arms.',
      fix: 'Meet the floor with your elbows slightly bent and let them fold to absorb the landing.',
      words: ['hard landing', 'elbows hurt', 'jarring', 'locked elbows'],
    },
    {
      sign: 'Your hips buck or sag to get you airborne.',
      fix: 'Brace harder and settle for less height. Build to about 20 strict push-ups first.',
      words: ['hips sag', 'piking', "can't get high enough", 'lower back hurts'],
    },
    SORE_WRISTS_ON_PALMS,
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Do these early in a workout, for three to six reps, on a surface with some give.',
    },
  ],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts', 'abs'],
    position: 'plank',
    loads: ['wrist', 'shoulder', 'elbow'],
    level: 3,
    staple: 1,
    impact: 'high',
    traits: ['explosive'],
  },
  variants: [
    {
      name: 'Plyometric Push-Up',
      aliases: ['plyo push-up', 'explosive push-up', 'power push-up'],
      steps: [LOWER, 'Drive up so hard that both hands leave the floor.', LAND],
      easier: ['Push-Up'],
      harder: ['Clap Push-Up'],
      motion: plyometricPushUp(false),
    },
    {
      name: 'Clap Push-Up',
      aliases: ['clapping push-up', 'clap press-up'],
      steps: [LOWER, 'Drive off the floor and clap once under your chest.', LAND],
      easier: ['Plyometric Push-Up'],
      motion: plyometricPushUp(true),
    },
  ],
};
