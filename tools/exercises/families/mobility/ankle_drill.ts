import { FINISH_THEN_SWITCH } from '../../wording/core';
import { BREATHE_MOVING, RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { circleKeys, palmOnWall, reps } from '../../motions/floorWork';
import { HANDS_ON_THIGHS, type Key, merge, type Motion, ON_CHAIR } from '../../poses';

const FOOT_UP = merge(ON_CHAIR, HANDS_ON_THIGHS, { legL: { hip: 94, knee: 36 } });
const SETTINGS: Partial<Motion> = { tint: 'L', props: [{ kind: 'chair' }] };
const AT_WALL: Key = {
  legL: { at: [12, 0, 24], out: 0 },
  legR: { at: [12, 0, -20], heel: 8 },
  arms: palmOnWall([25, 132, 49]),
};

export const family: FamilySource = {
  name: 'Ankle mobility drill',
  summary: 'Easy, repeated ankle movements that loosen the joint before walking, running or squatting.',
  feel: 'You should feel movement at the ankle and light work or stretch in your calf and shin.',
  cues: ['Move slowly.', 'Use all of the comfortable range.', 'Keep your knee in line with your foot.'],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'The front of your ankle pinches.',
      fix: 'Stop just short of the pinch and work in that range.',
      words: ['pinch', 'ankle hurts', 'blocked'],
    },
    {
      sign: 'Your calf or foot cramps.',
      fix: 'Point your toes less hard and rest for a moment.',
      words: ['cramp', 'clicking'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['calves', 'shins'],
    position: 'seated',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Chair Ankle Circle',
      aliases: ['ankle circle', 'ankle roll', 'ankle rotation'],
      steps: [
        'Sit on a chair and lift one foot off the floor.',
        'Draw slow circles with your toes, keeping your leg still.',
        'Go both ways, then switch feet.',
      ],
      motion: {
        ...SETTINGS,
        base: FOOT_UP,
        keys: circleKeys((cosine, sine) => ({
          legL: { roll: 16 * sine, sole: [0.45 * sine, -0.7 + 0.42 * cosine, 0.7 + 0.36 * cosine] },
        })),
        seconds: 2,
        view: [52, 14],
        closeUp: 'lower',
      },
    },
    {
      name: 'Chair Ankle Pump',
      aliases: ['ankle pump', 'point and flex'],
      steps: [
        'Sit on a chair and hold one leg out in front.',
        'Point your toes away, then pull them toward your shin.',
        'Finish your reps, then switch feet.',
      ],
      motion: reps(FOOT_UP, [{ legL: { point: -20 } }, { legL: { point: 52 } }], [76, 8], {
        ...SETTINGS,
        tempo: 'even',
        seconds: 2,
      }),
    },
    {
      name: 'Knee-to-Wall Ankle Rock',
      aliases: ['ankle rock', 'knee to wall', 'ankle dorsiflexion drill'],
      position: 'standing',
      loads: ['ankle', 'knee'],
      primaryMuscles: ['calves'],
      steps: [
        'Face a wall in a split stance with your hands on it and your front toes a few inches away.',
        'Glide your front knee toward the wall, keeping that heel down.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        AT_WALL,
        [
          { y: 91, z: -8, pitch: 4 },
          { y: 76, z: 16, pitch: 2, legR: { heel: 28 } },
        ],
        [96, 6],
        { tempo: 'even', seconds: 2.4, tint: 'L', props: [{ kind: 'wall', z: 49 }] },
      ),
    },
  ],
};
