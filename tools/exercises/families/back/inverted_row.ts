import type { FamilySource } from '../../family';
import { invertedRow } from '../../motions/bodyRows';

const PULL = 'Pull until your lower chest reaches the bar.';
const LOWER = 'Lower yourself until your arms are straight.';
const HANG_STRAIGHT = 'Walk your feet out and hang with your body straight and your heels on the floor.';

export const family: FamilySource = {
  name: 'Inverted row',
  summary:
    'You hang face up under a fixed bar with your feet supported, and pull your chest to it. It is the horizontal partner of the pull-up, and easier the more upright you are.',
  feel: 'You should feel your upper back, lats and biceps, with your glutes and abs holding you straight.',
  cues: [
    'Keep your body straight and pull your chest to the bar.',
    'Squeeze your shoulder blades together.',
    'Lower until your arms are straight.',
  ],
  breathing: 'Breathe out as you pull up and in as you lower.',
  faults: [
    {
      sign: 'Your hips sag.',
      fix: 'Squeeze your glutes and keep one line from shoulders to knees. Bend your knees if you cannot hold it.',
      words: ['hips drop', 'sagging', 'lower back hurts'],
    },
    {
      sign: 'You cannot reach the bar.',
      fix: 'Raise the bar or bend your knees until you can touch it on every rep.',
      words: ["can't do one", 'half reps', 'too hard'],
    },
    {
      sign: 'Your chin pokes toward the bar.',
      fix: 'Look at the ceiling and lead with your chest.',
      words: ['neck hurts', 'craning', 'head forward'],
    },
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Lie so that the bar meets your lower chest at the top. A higher bar makes it easier.',
    },
    {
      topic: 'safety',
      text: 'Make sure that the bar cannot roll or lift out of its hooks before you hang from it.',
    },
  ],
  tags: {
    category: 'back',
    pattern: 'row',
    primaryMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['biceps', 'rearDelts', 'abs'],
    position: 'hanging',
    loads: [],
    alsoNeeds: ['lowBar'],
    level: 2,
  },
  variants: [
    {
      name: 'Inverted Row',
      aliases: ['australian pull up', 'bodyweight row', 'body row', 'horizontal pull up'],
      staple: 3,
      steps: [
        'Grip a waist-high bar overhand from below, just wider than your shoulders.',
        HANG_STRAIGHT,
        PULL,
        LOWER,
      ],
      easier: ['Bent-Knee Inverted Row', 'Doorway Row'],
      harder: ['Feet-Elevated Inverted Row', 'Pull-Up'],
      substitutes: ['Smith Machine Inverted Row', 'One-Arm Dumbbell Row', 'Standing Band Row'],
      motion: invertedRow('straight'),
    },
    {
      name: 'Bent-Knee Inverted Row',
      aliases: ['beginner inverted row'],
      level: 1,
      steps: [
        'Grip a waist-high bar overhand from below, just wider than your shoulders.',
        'Plant your feet with your knees bent, and lift your hips in line with your knees and shoulders.',
        PULL,
        LOWER,
      ],
      easier: ['Doorway Row'],
      harder: ['Inverted Row'],
      motion: invertedRow('bent'),
    },
    {
      name: 'Underhand Inverted Row',
      aliases: ['australian chin up'],
      loads: ['elbow'],
      primaryMuscles: ['lats', 'upperBack', 'biceps'],
      secondaryMuscles: ['rearDelts', 'abs'],
      steps: [
        'Grip a waist-high bar from below at shoulder width, palms toward your head.',
        HANG_STRAIGHT,
        PULL,
        LOWER,
      ],
      motion: invertedRow('straight', 'underhand'),
    },
    {
      name: 'Feet-Elevated Inverted Row',
      level: 3,
      staple: 1,
      steps: [
        'Grip a waist-high bar overhand from below.',
        'Put your heels on a sturdy chair and lift your hips until your body is straight.',
        PULL,
        LOWER,
      ],
      motion: invertedRow('raised'),
    },
    {
      name: 'Smith Machine Inverted Row',
      implement: 'smith',
      alsoNeeds: [],
      steps: [
        'Lock the Smith bar at waist height and grip it overhand from below.',
        HANG_STRAIGHT,
        PULL,
        LOWER,
      ],
      motion: invertedRow('straight', 'overhand', 'smith'),
    },
  ],
};
