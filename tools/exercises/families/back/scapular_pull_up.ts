import type { FamilySource } from '../../family';
import { scapularPullUp } from '../../motions/verticalPulls';

export const family: FamilySource = {
  name: 'Scapular pull-up',
  summary:
    'From a hang, you lift your body an inch or two using only your shoulder blades. It teaches the first part of a pull-up.',
  feel: 'You should feel it below your shoulder blades and under your armpits.',
  cues: ['Pull your shoulders down with straight arms.', 'Pause at the top.', 'Sink back slowly.'],
  breathing: 'Breathe out as you rise and in as you sink.',
  faults: [
    {
      sign: 'Your elbows bend.',
      fix: 'Keep them locked and accept a small movement.',
      words: ['arms bend', 'biceps take over'],
    },
    {
      sign: 'Nothing seems to move.',
      fix: 'Keep your toes on a step to take some weight, and think of making your neck long.',
      words: ["can't feel it", 'too hard'],
    },
    {
      sign: 'You drop into the bottom.',
      fix: 'Take two seconds to sink, and keep your legs still.',
      words: ['swinging', 'jerking', 'shoulder hurts'],
    },
  ],
  tips: [],
  tags: {
    category: 'back',
    pattern: 'scapular',
    primaryMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['forearms'],
    position: 'hanging',
    loads: ['shoulder'],
    traits: ['overhead'],
    alsoNeeds: ['pullUpBar'],
  },
  variants: [
    {
      name: 'Scapular Pull-Up',
      aliases: ['scap pull', 'scap pull up', 'active hang'],
      steps: [
        'Hang from a bar overhand and let your shoulders rise toward your ears.',
        'With straight arms, pull your shoulder blades down so that your body lifts a little.',
        'Pause, then sink back slowly.',
      ],
      easier: ['Dead Hang'],
      harder: ['Negative Pull-Up', 'Band-Assisted Pull-Up'],
      motion: scapularPullUp(),
    },
  ],
};
