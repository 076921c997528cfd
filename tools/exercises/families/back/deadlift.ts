import type { FamilySource } from '../../family';
import {
  barbellDeadlift,
  deadliftAtSides,
  deficitDeadlift,
  kettlebellDeadlift,
  smithDeadlift,
  snatchGripDeadlift,
} from '../../motions/floorPulls';

const STAND_UP = 'Brace, then push the floor away until you stand tall with straight arms.';
const LOWER_BAR = 'Push your hips back, then bend your knees to lower the bar along your legs.';

export const family: FamilySource = {
  name: 'Deadlift',
  summary:
    'You lift from a dead stop near the floor to standing, with your feet about hip-width apart and both hips and knees bending. It uses more knee bend than a Romanian deadlift, which starts from the top, and higher hips than a squat.',
  feel: 'Your glutes, hamstrings and whole back work together. The muscles beside your spine will tire, but you should feel nothing sharp or pinching there.',
  cues: [
    'Push the floor away and keep your back flat.',
    'Take the slack out before you pull.',
    'Keep the load close to your legs.',
    'Finish tall without leaning back.',
  ],
  breathing: 'Breathe in and brace your belly before each pull, and breathe out as you reach the top.',
  faults: [
    {
      sign: 'Your lower back rounds or hurts.',
      fix: 'Go lighter, brace, and lift your chest until your back is flat before you pull. If you cannot get flat at the bottom, start from a higher point, and stop if the pain is sharp.',
      words: ['rounding', 'back hurts', 'back pain', 'hunch', 'cat back', 'sore lower back'],
    },
    {
      sign: 'Your hips shoot up before your chest.',
      fix: 'Start with your hips a little higher and pull the slack out first. Push with your legs so that hips and shoulders rise together.',
      words: ['hips rise first', 'butt comes up', 'stripper pull', 'legs straighten early'],
    },
    {
      sign: 'The bar drifts away from your legs.',
      fix: 'Start with it over the middle of your feet and squeeze your armpits shut, so that it brushes your legs all the way.',
      words: ['bar swings out', 'drifts forward', 'pulled forward', 'on my toes'],
      only: ['barbell'],
    },
    {
      sign: 'Your grip gives out first.',
      fix: 'Use chalk and hold the last rep for a few seconds to build your grip. Straps are fine for your heaviest sets.',
      words: ['grip fails', 'slipping', 'hands give out', 'forearms tire', 'calluses'],
    },
    {
      sign: 'You lean back at the top.',
      fix: 'The lift is over when your hips and knees are straight. Squeeze your glutes and keep your ribs down.',
      words: ['overextend', 'hyperextend', 'arching', 'lockout'],
    },
    {
      sign: 'The bar scrapes your shins or hits your knees.',
      fix: 'Start with your hips higher, so that your shins are nearly upright. On the way down, push your hips back and bend your knees only once the bar has passed them.',
      words: ['bruised shins', 'bloody shins', 'bangs knees', 'squatting it'],
      only: ['barbell', 'smith'],
    },
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Stand with your feet about hip-width apart, toes turned out a little, and your weight over the middle of each foot.',
    },
    {
      topic: 'grip',
      text: 'Hold the bar overhand just outside your legs, or much wider for the snatch grip. Change to a mixed or hook grip only when your hands limit you, and keep your elbows straight.',
      only: ['barbell', 'smith'],
    },
    {
      topic: 'setup',
      text: 'Set the bar over the middle of your feet, about an inch from your shins. Raise small plates on blocks so that the bar starts at mid-shin.',
      only: ['barbell'],
    },
    { topic: 'path', text: 'The load travels straight up and down, over the middle of your feet.' },
    {
      topic: 'range',
      text: 'Start as low as you can with a flat back, and finish with hips and knees straight. Come to a stop at the bottom instead of bouncing.',
    },
    {
      topic: 'safety',
      text: 'End the set when your back starts to round. Lower the load with the same care that you lifted it.',
    },
  ],
  tags: {
    category: 'back',
    pattern: 'hinge',
    primaryMuscles: ['lowerBack', 'glutes', 'hamstrings'],
    secondaryMuscles: ['quads', 'traps', 'lats', 'forearms'],
    position: 'standing',
    loads: ['lowBack', 'hip'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Barbell Deadlift',
      aliases: ['deadlift', 'conventional deadlift', 'dl', 'deads', 'regular deadlift'],
      implement: 'barbell',
      level: 2,
      staple: 3,
      steps: [
        'Stand with your feet hip-width apart and the bar over the middle of your feet.',
        'Hinge, bend your knees until your shins meet the bar, and grip it just outside your legs.',
        'Lift your chest to flatten your back, and pull the slack out of the bar.',
        STAND_UP,
        LOWER_BAR,
      ],
      easier: ['Kettlebell Deadlift', 'Dumbbell Deadlift', 'Barbell Rack Pull'],
      harder: ['Deficit Barbell Deadlift', 'Snatch-Grip Barbell Deadlift'],
      substitutes: [
        'Barbell Romanian Deadlift',
        'Dumbbell Deadlift',
        'Kettlebell Deadlift',
        'Smith Machine Deadlift',
        'Band Deadlift',
      ],
      motion: barbellDeadlift(),
    },
    {
      name: 'Dumbbell Deadlift',
      aliases: ['db deadlift'],
      implement: 'dumbbell',
      staple: 3,
      steps: [
        'Stand with your feet hip-width apart and a dumbbell at each side.',
        'Push your hips back and bend your knees, with a flat back, until the dumbbells reach mid-shin.',
        STAND_UP,
      ],
      easier: ['Kettlebell Deadlift', 'Band Deadlift'],
      harder: ['Barbell Deadlift'],
      substitutes: ['Kettlebell Deadlift', 'Barbell Deadlift', 'Band Deadlift'],
      motion: deadliftAtSides('dumbbell'),
    },
    {
      name: 'Kettlebell Deadlift',
      aliases: ['kb deadlift'],
      implement: 'kettlebell',
      staple: 3,
      steps: [
        'Stand with your feet just wider than your hips and a kettlebell between your ankles.',
        'Push your hips back, bend your knees and take the handle in both hands, with a flat back.',
        STAND_UP,
        'Hinge to set the bell down where it started.',
      ],
      easier: ['Band Deadlift'],
      harder: ['Dumbbell Deadlift', 'Barbell Deadlift'],
      substitutes: ['Dumbbell Deadlift', 'Band Deadlift', 'Barbell Deadlift'],
      motion: kettlebellDeadlift(),
    },
    {
      name: 'Band Deadlift',
      implement: 'band',
      staple: 3,
      steps: [
        'Stand on the middle of a band with your feet hip-width apart.',
        'Push your hips back, bend your knees and grip the band short on each side, with a flat back.',
        STAND_UP,
        'Hinge back down slowly against the pull.',
      ],
      harder: ['Kettlebell Deadlift', 'Dumbbell Deadlift'],
      substitutes: ['Dumbbell Deadlift', 'Kettlebell Deadlift'],
      motion: deadliftAtSides('band'),
    },
    {
      name: 'Smith Machine Deadlift',
      implement: 'smith',
      level: 2,
      steps: [
        'Set the bar at mid-shin and stand with it over the middle of your feet.',
        'Hinge, bend your knees and grip it just outside your legs, with a flat back.',
        STAND_UP,
        LOWER_BAR,
      ],
      motion: smithDeadlift(),
    },
    {
      name: 'Deficit Barbell Deadlift',
      aliases: ['deficit deadlift', 'deficit pull'],
      implement: 'barbell',
      level: 3,
      staple: 1,
      loads: ['lowBack', 'hip', 'knee'],
      steps: [
        'Stand on a firm platform one to three inches high, with the bar over the middle of your feet.',
        'Bend your knees a little more than usual and grip the bar just outside your legs, with a flat back.',
        STAND_UP,
        LOWER_BAR,
      ],
      motion: deficitDeadlift(),
    },
    {
      name: 'Snatch-Grip Barbell Deadlift',
      aliases: ['snatch grip deadlift', 'wide grip deadlift'],
      implement: 'barbell',
      level: 3,
      staple: 1,
      loads: ['lowBack', 'hip', 'knee'],
      primaryMuscles: ['lowerBack', 'upperBack', 'glutes'],
      secondaryMuscles: ['hamstrings', 'quads', 'traps', 'forearms'],
      steps: [
        'Stand with the bar over the middle of your feet and take a very wide overhand grip.',
        'Sink your hips lower than for a regular deadlift and lift your chest.',
        STAND_UP,
        LOWER_BAR,
      ],
      motion: snatchGripDeadlift(),
    },
  ],
};
