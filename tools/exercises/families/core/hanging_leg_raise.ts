import { HIP_FLEXORS_TAKE_OVER } from '../../wording/core';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { hanging, type Key, merge, type Motion } from '../../poses';

const HANG = 'Hang from a pull-up bar with an overhand grip, hands about shoulder-width apart.';
const LOWER = 'Lower slowly to a still hang.';

const hangAndLift = (top: Key, seconds: number): Motion =>
  reps(merge(hanging(25), { legs: { axes: 'world' } }), [{ z: -2 }, top], [58, 4], {
    seconds,
    props: [{ kind: 'pullUpBar' }],
  });

export const family: FamilySource = {
  name: 'Hanging leg raise',
  summary:
    'You lift your legs while hanging from a bar. Curling your pelvis up at the top is what makes it an ab exercise as well as a hip one.',
  feel: 'You should feel your abs, the fronts of your hips and your grip.',
  cues: ['Start each rep from a still hang.', 'Curl your pelvis up at the top.', 'Lower slowly.'],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'You swing back and forth.',
      fix: 'Lower your legs slowly and stop them slightly in front of you. Wait until you are still before the next rep.',
      words: ['swinging', 'momentum', 'kipping', 'rocking'],
    },
    {
      sign: 'Your grip gives out first.',
      fix: 'Wrap your thumbs and do shorter sets, then finish with reverse crunches on the floor.',
      words: ['grip', 'hands slip', 'forearms tire'],
    },
    HIP_FLEXORS_TAKE_OVER,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'legRaise',
    primaryMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['obliques', 'forearms'],
    position: 'hanging',
    loads: ['shoulder', 'lowBack', 'hip', 'elbow'],
    traits: ['overhead', 'deepHipBend'],
    alsoNeeds: ['pullUpBar'],
  },
  variants: [
    {
      name: 'Hanging Knee Raise',
      aliases: ['hanging knee tuck', 'knee raise'],
      level: 2,
      steps: [HANG, 'Draw your knees up above hip height.', LOWER],
      motion: hangAndLift({ z: 2, pitch: -26, bend: 22, legs: { hip: 118, knee: 112 } }, 2.8),
    },
    {
      name: 'Hanging Leg Raise',
      aliases: ['hanging straight-leg raise'],
      level: 3,
      steps: [HANG, 'Lift your straight legs until they are at least level with your hips.', LOWER],
      motion: hangAndLift({ z: -1, pitch: -28, bend: 24, legs: { hip: 98, knee: 5 } }, 3.2),
    },
    {
      name: 'Toes-to-Bar',
      aliases: ['t2b', 'ttb'],
      level: 3,
      staple: 1,
      traits: ['overhead', 'deepHipBend', 'roundsSpine'],
      secondaryMuscles: ['obliques', 'forearms', 'lats'],
      steps: [HANG, 'Press down on the bar and lift your legs until your toes reach it.', LOWER],
      motion: hangAndLift(
        {
          y: 138,
          z: 14,
          pitch: -78,
          bend: 42,
          neck: 6,
          legs: { hip: 180, knee: 8, point: 10 },
          hold: { 'toeL.z': 3.5 },
          free: ['legs.hip'],
        },
        3.4,
      ),
    },
  ],
};
