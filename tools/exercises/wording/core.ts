import type { Fault } from '@/catalog/exercise';

export const LIE_KNEES_BENT = 'Lie on your back with your knees bent and your feet flat, hip-width apart.';
export const LIE_TABLETOP =
  'Lie on your back with your knees over your hips and your shins level with the floor.';
export const ON_ALL_FOURS =
  'Get on all fours with your hands under your shoulders and your knees under your hips.';
export const SIT_ON_CHAIR = 'Sit tall near the front of a sturdy chair with your feet flat on the floor.';
export const STAND_TALL = 'Stand tall with your feet hip-width apart and your knees soft.';
export const FINISH_THEN_SWITCH = 'Return slowly. Finish your reps, then switch sides.';

export const BREATHE_BRACED =
  'Take steady, even breaths while you keep your stomach firm. Do not hold your breath.';
export const BREATHE_CURLING = 'Breathe out as you curl up and in as you lower.';

export const HIPS_SAG: Fault = {
  sign: 'Your hips sag or your lower back aches.',
  fix: 'Squeeze your glutes and tuck your tailbone, as if pulling your belt buckle toward your ribs. End the set when you can no longer hold that line.',
  words: [
    'sag',
    'hips drop',
    'lower back hurts',
    'back arches',
    'back pain',
    'dip',
    'banana',
    'hammock',
    'belly drops',
  ],
};
export const BACK_LIFTS: Fault = {
  sign: 'Your lower back arches off the surface or aches.',
  fix: 'Breathe out, press your lower back down and move only as far as you can keep it there. Bending your knees more makes that easier.',
  words: [
    'back arches',
    'lower back hurts',
    'back lifts',
    'back pain',
    'gap under back',
    'banana',
    'ribs flare',
  ],
};
export const NECK_STRAINS: Fault = {
  sign: 'You feel it in your neck.',
  fix: 'Keep a fist-sized gap under your chin and lift with your ribs instead of your head. Never pull on your head, and rest it when your neck tires.',
  words: ['neck hurts', 'neck pain', 'neck strain', 'pulling head', 'sore neck'],
};
export const HIP_FLEXORS_TAKE_OVER: Fault = {
  sign: 'You feel it in the front of your hips more than in your abs.',
  fix: 'Some hip work is normal here. Tighten your abs before you move, slow down and shorten the range until your abs tire first.',
  words: ['hip flexors', 'thighs burn', 'hips click', 'not feeling abs', 'feel it in my legs'],
};
export const WRISTS_ACHE: Fault = {
  sign: 'Your wrists hurt when your weight is on your hands.',
  fix: 'Spread your fingers and press through your whole hand, with your wrists under your shoulders. If they still hurt, choose a move that keeps your weight off your hands.',
  words: ['wrists hurt', 'wrist pain', 'sore wrists', 'hands hurt'],
};
export const HIPS_ROCK: Fault = {
  sign: 'Your hips rock or tip as you move.',
  fix: 'Widen your base, slow down and make the movement smaller. Imagine a glass of water standing on your lower back.',
  words: ['hips rock', 'wobble', 'sway', 'hips twist', 'lose balance', 'rocking', 'seesaw'],
};
export const MOMENTUM: Fault = {
  sign: 'You swing or jerk to get through the reps.',
  fix: 'Take about two seconds each way and come to a stop between reps. Do fewer reps or an easier version if you need to.',
  words: ['momentum', 'swinging', 'jerking', 'too fast', 'rushing', 'rocking', 'cheating'],
};
export const BREATH_HELD: Fault = {
  sign: 'You hold your breath.',
  fix: 'Brace only as hard as you can while still talking. Counting out loud keeps the air moving.',
  words: ['hold breath', 'cannot breathe', 'red face', 'lightheaded'],
};
