import type { FamilySource } from '../../family';
import { reps, stillHold } from '../../motions/floorWork';
import { type Key, merge } from '../../poses';

const STANCE: Key = {
  free: ['y', 'z'],
  hold: { kneeL: 8, 'com.z': -1 },
  legs: { at: [25, 0, 0], out: 28, kneeOut: 4 },
};
const BOTTOM: Key = { y: 34, z: -22, pitch: 20, bend: 14, neck: -22, hold: { kneeL: 144, 'com.z': -2 } };
const PALMS_TOGETHER: Key = {
  arms: {
    hand: 'flat',
    from: 'sternum',
    to: [0.8, 16, 25],
    palm: [-1, 0, 0],
    fingers: [0, 1, 0.5],
    handAxes: 'chest',
    pole: [0.45, -1, 0.3],
  },
};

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
      motion: stillHold(merge(STANCE, PALMS_TOGETHER, BOTTOM), [24, 8]),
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
      motion: reps(
        merge(STANCE, { arms: { axes: 'world', raise: 12, plane: 20 } }),
        [
          {},
          { y: 88, z: -20, pitch: 80, bend: 36, arms: { raise: -6, plane: 20 }, hold: { kneeL: 32 } },
          merge(BOTTOM, { pitch: 20, arms: { raise: 13, plane: -20 }, hold: { kneeL: 138 } }),
        ],
        [52, 8],
        { tempo: 'even', seconds: 5.6 },
      ),
    },
  ],
};
