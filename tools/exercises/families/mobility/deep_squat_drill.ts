import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Deep squat stretch',
  summary: 'Time spent at the bottom of an unloaded squat, which opens your hips and ankles for squatting.',
  feel: 'You should feel your inner thighs, hips and ankles stretch, with no pinch in the knees.',
  cues: [
    'Keep your heels down.',
    'Point your knees the same way as your toes.',
    'Lift your chest at the bottom.',
  ],
  breathing: 'Breathe slowly and evenly.',
  faults: [
    {
      sign: 'Your heels lift or you tip backward.',
      fix: 'Widen your stance, put a folded towel under your heels or hold a door frame.',
      words: ['heels lift', 'fall backward', 'tight ankles'],
    },
    {
      sign: 'Your knees or hips pinch.',
      fix: 'Stay higher and try turning your toes out a little more.',
      words: ['knee hurts', 'hip pinch'],
    },
    {
      sign: 'Your knees fall inward.',
      fix: 'Use your elbows to guide them out over your toes.',
      words: ['knees cave', 'knees in'],
    },
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['adductors', 'glutes'],
    secondaryMuscles: ['calves', 'lowerBack'],
    position: 'standing',
    loads: ['knee', 'hip', 'ankle'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Deep Squat Hold',
      aliases: ['yogi squat', 'malasana', 'garland pose', 'squat stretch'],
      isTimed: true,
      steps: [
        'Stand a little wider than your shoulders with your toes turned out.',
        'Sink as low as you can with your heels down and bring your hands together.',
        'Hold with your elbows inside your knees, then stand slowly.',
      ],
    },
    {
      name: 'Squat to Stand',
      aliases: ['toe touch squat', 'bootstrapper'],
      pattern: 'dynamicMobility',
      primaryMuscles: ['hamstrings', 'adductors'],
      secondaryMuscles: ['glutes'],
      loads: ['knee', 'hip', 'ankle', 'lowBack'],
      traits: ['deepHipBend', 'roundsSpine'],
      steps: [
        'Stand shoulder-width apart, fold forward and reach for your feet.',
        'Keeping your hands low, pull your hips down into a deep squat and lift your chest.',
        'Raise your hips again, then stand and repeat.',
      ],
    },
  ],
};
