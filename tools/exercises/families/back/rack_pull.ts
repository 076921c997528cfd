import type { FamilySource } from '../../family';
import { rackPull } from '../../motions/floorPulls';

const GRIP = 'Push your hips back with soft knees and a flat back, and grip the bar just outside your legs.';
const PULL = 'Brace and drive your hips forward until you stand tall.';

export const family: FamilySource = {
  name: 'Rack pull',
  summary:
    'The top half of a deadlift: the bar starts from a dead stop at about knee height. The short range asks less of your legs and lets your back handle more weight.',
  feel: 'Your upper and lower back, glutes and grip do the work. You should feel no pinch in your spine.',
  cues: [
    'Brace, then drive your hips to the bar.',
    'Keep the bar against your thighs.',
    'Set it down gently between reps.',
  ],
  breathing: 'Breathe in and brace while the bar rests, and breathe out at the top.',
  faults: [
    {
      sign: 'Your back rounds.',
      fix: 'Take weight off and lift your chest before every rep. A short range is no reason to lose a flat back.',
      words: ['rounding', 'back hurts', 'hunch'],
    },
    {
      sign: 'You hitch the bar up your thighs.',
      fix: 'Keep your shins upright and finish in one smooth hip drive. If your knees slide under the bar, it is too heavy.',
      words: ['hitching', 'ramping', 'knees rebend'],
    },
    {
      sign: 'You lean back at the top.',
      fix: 'Stop when you stand straight, with your glutes tight and ribs down.',
      words: ['overextend', 'arching', 'lockout'],
    },
  ],
  tips: [
    { topic: 'setup', text: 'Set the pins or stops so that the bar rests just below your kneecaps.' },
    { topic: 'grip', text: 'Grip just outside your thighs. Use straps if your hands fail before your back.' },
  ],
  tags: {
    category: 'back',
    pattern: 'hinge',
    primaryMuscles: ['lowerBack', 'traps', 'glutes'],
    secondaryMuscles: ['hamstrings', 'lats', 'forearms'],
    position: 'standing',
    loads: ['lowBack'],
    level: 2,
  },
  variants: [
    {
      name: 'Barbell Rack Pull',
      aliases: ['rack pull', 'block pull', 'partial deadlift', 'rack deadlift'],
      implement: 'barbell',
      steps: [
        'Rest the bar on rack pins just below your knees and stand close to it.',
        GRIP,
        PULL,
        'Slide the bar down your thighs to a full stop on the pins.',
      ],
      motion: rackPull('barbell'),
    },
    {
      name: 'Smith Machine Rack Pull',
      implement: 'smith',
      staple: 1,
      steps: [
        'Set the safety stops so that the bar rests just below your knees, and stand close to it.',
        GRIP,
        PULL,
        'Slide the bar down your thighs to the stops.',
      ],
      motion: rackPull('smith'),
    },
  ],
};
