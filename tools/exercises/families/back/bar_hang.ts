import type { FamilySource } from '../../family';
import { deadHang, flexedArmHang } from '../../motions/verticalPulls';

export const family: FamilySource = {
  name: 'Bar hang',
  summary:
    'You hold still while hanging from a bar. It builds the grip and shoulder control that pull-ups need.',
  feel: 'You should feel your forearms and the muscles under your armpits, with no pinching in the shoulders.',
  cues: [
    'Grip hard and hang still.',
    'Keep your ribs down and legs together.',
    'Step down before your grip fails.',
  ],
  breathing: 'Breathe slowly and evenly throughout.',
  faults: [
    {
      sign: 'Your grip goes within seconds.',
      fix: 'Keep your toes on a step to take some weight, and add a few seconds each workout.',
      words: ['slipping', "can't hold", 'hands hurt', 'calluses'],
    },
    {
      sign: 'You swing.',
      fix: 'Step into the hang instead of jumping, and tighten your belly.',
      words: ['swaying', 'rocking'],
    },
    {
      sign: 'Your shoulders pinch.',
      fix: 'Draw them down a little and take some weight on your feet. Stop if it goes on.',
      words: ['shoulder hurts', 'shoulder pain'],
    },
  ],
  tips: [
    { topic: 'grip', text: 'Wrap your thumbs around the bar, with your hands about shoulder-width apart.' },
  ],
  tags: {
    category: 'back',
    pattern: 'verticalPull',
    primaryMuscles: ['forearms', 'lats'],
    position: 'hanging',
    loads: ['shoulder', 'elbow'],
    traits: ['overhead'],
    alsoNeeds: ['pullUpBar'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Dead Hang',
      aliases: ['passive hang', 'hanging from a bar'],
      pattern: 'forearm',
      secondaryMuscles: ['upperBack'],
      steps: [
        'From a step, grip a bar overhand at shoulder width.',
        'Take your feet off and hang with straight arms.',
        'Hold for the time, then step down.',
      ],
      motion: deadHang(),
    },
    {
      name: 'Flexed-Arm Hang',
      aliases: ['chin up hold', 'pull up hold', 'bent arm hang'],
      level: 2,
      staple: 1,
      primaryMuscles: ['lats', 'biceps'],
      secondaryMuscles: ['forearms', 'upperBack'],
      steps: [
        'Use a step to get your chin above the bar, with your palms facing you.',
        'Take your feet off and hold, with your elbows tight to your ribs.',
        'Lower slowly when the time is up.',
      ],
      motion: flexedArmHang(),
    },
  ],
};
