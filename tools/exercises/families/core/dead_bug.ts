import { BACK_LIFTS, HIP_FLEXORS_TAKE_OVER, LIE_KNEES_BENT, LIE_TABLETOP } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, TABLETOP } from '../../motions/floorWork';
import { type Key, merge, type Motion, SUPINE_KNEES_BENT } from '../../poses';

const FLATTEN = 'Breathe out and press your lower back gently into the floor.';

const ARMS_UP: Key = { arms: { hand: 'open', raise: 90, plane: 0, elbow: 5, turn: 0 } };
const GRIPS_UP = merge(ARMS_UP, { arms: { hand: 'fist' } });
const LEG_OUT: Key = { legL: { hip: 12, knee: 4 } };
const VIEW: Motion['view'] = [72, 28];

export const family: FamilySource = {
  name: 'Dead bug',
  summary:
    'You lie on your back and move your limbs slowly while your trunk stays still. Your head stays down and your hands take no body weight, so it suits sore necks and wrists.',
  feel: 'You should feel your abs working low and deep, and nothing in your back or neck.',
  cues: ['Keep your lower back on the floor.', 'Move slowly.', 'Keep your ribs down.', 'Rest your head.'],
  breathing: 'Breathe out as a leg moves away from its starting place and in as it returns.',
  faults: [
    BACK_LIFTS,
    {
      sign: 'You mix up which limb moves.',
      fix: 'Start with your legs only and pause between reps. Add your arms once that feels automatic.',
      words: ['coordination', 'confusing', 'same side', 'wrong arm'],
    },
    HIP_FLEXORS_TAKE_OVER,
    {
      sign: 'It feels too easy.',
      fix: 'Take three seconds on the way out and empty your lungs as you go. Speed hides the work.',
      words: ['too easy', 'feel nothing', 'too fast'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'Reach only as far as you can without your back lifting. The range grows with practice.',
    },
    {
      topic: 'setup',
      text: 'Start with your hips and knees bent to right angles, and your lower back resting on the floor.',
    },
    {
      topic: 'path',
      text: 'When arms and legs both move, lower the opposite arm and leg together and keep the other two still.',
    },
    { topic: 'tempo', text: 'Take two or three seconds to reach out, and as long to return.' },
  ],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['obliques', 'hipFlexors'],
    position: 'supine',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Dead Bug',
      aliases: ['dying bug'],
      staple: 3,
      steps: [
        LIE_TABLETOP,
        'Reach both arms to the ceiling.',
        FLATTEN,
        'Lower one arm overhead and straighten the opposite leg until both hover above the floor.',
        'Return and alternate sides.',
      ],
      easier: ['Supine Toe Tap', 'Supine March'],
      harder: ['Dumbbell Dead Bug', 'Hollow Hold'],
      substitutes: ['Bird Dog', 'Plank'],
      motion: alternating(merge(TABLETOP, ARMS_UP), [{}, merge(LEG_OUT, { armR: { raise: 170 } })], VIEW, {
        seconds: 5.2,
      }),
    },
    {
      name: 'Supine Toe Tap',
      aliases: ['pilates toe tap', 'dead bug heel tap', 'tabletop toe tap'],
      steps: [
        LIE_TABLETOP,
        FLATTEN,
        'Keeping the knee bent, lower one foot to tap the floor.',
        'Lift it back and alternate legs.',
      ],
      motion: alternating(
        TABLETOP,
        [{}, { legL: { hip: 50, point: 35 }, hold: { soleL: 0.3 }, free: ['legL.hip'] }],
        VIEW,
      ),
    },
    {
      name: 'Supine March',
      aliases: ['lying march', 'bent-knee march'],
      steps: [
        LIE_KNEES_BENT,
        FLATTEN,
        'Lift one bent leg until the knee is over your hip.',
        'Set it down softly and alternate legs.',
      ],
      motion: alternating(SUPINE_KNEES_BENT, [{}, { legL: { hip: 92, knee: 95, point: 20 } }], VIEW),
    },
    {
      name: 'Dumbbell Dead Bug',
      aliases: ['weighted dead bug'],
      implement: 'dumbbell',
      level: 2,
      steps: [
        LIE_TABLETOP,
        'Hold a dumbbell in each hand with your arms straight over your chest.',
        FLATTEN,
        'Straighten one leg until it hovers above the floor, keeping the weights still.',
        'Return and alternate legs.',
      ],
      motion: alternating(merge(TABLETOP, GRIPS_UP), [{}, LEG_OUT], VIEW, { props: [{ kind: 'dumbbell' }] }),
    },
    {
      name: 'Band Dead Bug',
      aliases: ['banded dead bug'],
      implement: 'band',
      secondaryMuscles: ['obliques', 'hipFlexors', 'lats'],
      steps: [
        'Anchor a band low behind your head and lie on your back with your knees over your hips.',
        'Pull the band until your straight arms are over your chest, and keep them there.',
        'Straighten one leg until it hovers above the floor.',
        'Return and alternate legs.',
      ],
      motion: alternating(merge(TABLETOP, GRIPS_UP, { arms: { turn: 85 } }), [{}, LEG_OUT], VIEW, {
        props: [{ kind: 'band', anchor: [0, 40, -135] }],
      }),
    },
  ],
};
