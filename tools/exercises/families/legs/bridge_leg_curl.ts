import type { FamilySource } from '../../family';
import { ballLegCurl, hamstringWalkout, slidingLegCurl } from '../../motions/legs/bridges';

export const family: FamilySource = {
  name: 'Bridge leg curl',
  summary:
    'From a bridge on your back, you move your heels away and draw them in again with your hips off the floor. Your hamstrings work at the hip and the knee at once.',
  feel: 'Strongly in the backs of your thighs, with your glutes holding your hips up.',
  cues: ['Keep your hips up as your heels move.', 'Dig your heels down.', 'Go out slowly.'],
  breathing: 'Breathe in as your legs lengthen and out as you pull them in.',
  faults: [
    {
      sign: 'Your hips sag.',
      fix: 'Squeeze your glutes and take your heels out only as far as you can stay lifted.',
      words: ['hips drop', "can't keep hips up", 'too hard'],
    },
    {
      sign: 'Your hamstrings cramp.',
      fix: 'Shorten the range and do fewer reps. Rest your hips on the floor for the way back until you are stronger.',
      words: ['cramp', 'spasm', "can't do one"],
    },
    {
      sign: 'Your lower back aches.',
      fix: 'Pull your ribs down and hold your hips a little lower.',
      words: ['lower back hurts', 'back arches'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'legCurl',
    primaryMuscles: ['hamstrings'],
    secondaryMuscles: ['glutes', 'calves'],
    position: 'supine',
    loads: [],
    level: 2,
  },
  variants: [
    {
      name: 'Sliding Leg Curl',
      aliases: ['slider leg curl', 'towel leg curl', 'slider hamstring curl', 'towel hamstring curl'],
      staple: 3,
      loads: ['knee'],
      steps: [
        'Lie on your back on a smooth floor with your knees bent and your heels on a towel.',
        'Lift your hips into a bridge.',
        'Slide your heels away until your legs are almost straight.',
        'Pull them back in, keeping your hips up.',
      ],
      easier: ['Hamstring Walkout', 'Feet-Elevated Glute Bridge'],
      harder: ['Nordic Hamstring Curl'],
      substitutes: ['Stability Ball Leg Curl', 'Band Lying Leg Curl', 'Hamstring Walkout'],
      motion: slidingLegCurl,
    },
    {
      name: 'Hamstring Walkout',
      aliases: ['bridge walkout', 'glute bridge walkout'],
      steps: [
        'Lie on your back with your knees bent and lift your hips into a bridge.',
        'Walk your heels away in small steps until your legs are nearly straight.',
        'Walk them back in without letting your hips touch down.',
      ],
      motion: hamstringWalkout(),
    },
    {
      name: 'Stability Ball Leg Curl',
      aliases: ['swiss ball leg curl', 'ball hamstring curl', 'exercise ball leg curl'],
      alsoNeeds: ['stabilityBall'],
      steps: [
        'Lie on your back with your heels on a stability ball and your arms on the floor.',
        'Lift your hips until your body is straight.',
        'Bend your knees to roll the ball toward you, lifting your hips with it.',
        'Roll it back out slowly.',
      ],
      motion: ballLegCurl,
    },
  ],
};
