import type { Fault } from '@/catalog/exercise';

export const ELBOW_DRIFTS: Fault = {
  sign: 'Your elbow drifts away from your side.',
  fix: 'Tuck a rolled towel between your elbow and ribs and keep it there.',
  words: ['elbow lifts', 'elbow moves', 'elbow flares', 'arm straightens'],
};

export const TRUNK_TURNS: Fault = {
  sign: 'Your body twists or your wrist bends to gain range.',
  fix: 'Use less effort and accept a smaller turn, with your chest square and your wrist straight.',
  words: ['twisting', 'body turns', 'wrist bends', 'cheating', 'too heavy'],
};

export const TURN_HURTS: Fault = {
  sign: 'Your shoulder hurts as you turn.',
  fix: 'Use less resistance and stay in the range that feels easy. Stop if it still hurts, and have lasting pain checked.',
  words: ['shoulder hurts', 'shoulder pain', 'pinch', 'clicking'],
};
