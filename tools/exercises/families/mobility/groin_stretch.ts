import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  STRETCH_HURTS,
} from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Inner thigh stretch',
  summary: 'A held stretch that takes your thighs apart to lengthen the muscles along their inner side.',
  feel: 'You should feel it along your inner thigh, and not in your knee or deep in the hip joint.',
  cues: ['Keep your back long.', 'Let your legs open without forcing.', 'Ease in slowly.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your back rounds.',
      fix: 'Lift your chest and go less far. On the floor, sit on a folded towel.',
      words: ['slump', 'back rounds', 'falling backward'],
    },
    {
      sign: 'You feel it on the inside of your knee.',
      fix: 'Narrow the position and bend the knee a little. Never push down on your knees.',
      words: ['knee hurts', 'inner knee', 'knees high'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['adductors'],
    position: 'floorSeated',
    loads: ['hip'],
    traits: ['deepHipBend'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Butterfly Stretch',
      aliases: ['groin stretch', 'bound angle pose', "cobbler's pose"],
      staple: 3,
      steps: [
        'Sit with your soles together and your knees falling out to the sides.',
        'Hold your ankles, sit tall and lean forward a little.',
        HOLD_AND_RELEASE,
      ],
    },
    {
      name: 'Standing Inner Thigh Stretch',
      aliases: ['adductor stretch', 'inner thigh stretch', 'side lunge stretch'],
      position: 'standing',
      isOneSided: true,
      loads: ['knee'],
      traits: [],
      steps: [
        'Stand with your feet very wide and your hands on your hips.',
        'Bend one knee and shift your hips that way, keeping the other leg straight and both feet flat.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Seated Straddle Stretch',
      aliases: ['straddle stretch', 'pancake stretch'],
      primaryMuscles: ['adductors', 'hamstrings'],
      loads: ['hip', 'lowBack'],
      steps: [
        'Sit on the floor with your legs straight and wide apart.',
        'Walk your hands forward and lean from your hips.',
        HOLD_AND_RELEASE,
      ],
    },
    {
      name: 'Frog Stretch',
      aliases: ['frog pose'],
      position: 'allFours',
      loads: ['hip', 'knee'],
      traits: ['deepHipBend', 'kneels'],
      level: 2,
      steps: [
        'From all fours, lower onto your forearms and slide your knees wide, with your ankles behind them.',
        'Ease your hips back.',
        HOLD_AND_RELEASE,
      ],
    },
  ],
};
