import type { FamilySource } from '../../family';
import {
  bandLyingLegCurl,
  bandSeatedLegCurl,
  dumbbellLegCurl,
  proneLegCurl,
  standingLegCurl,
} from '../../motions/legs/knees';
import { ANKLE_BAND, withProps } from '../../motions/legs/shared';
import { BEHIND_CHAIR, LOOP_AT_ANKLES, SWITCH_SIDES } from '../../wording/legs';

const CURL_ONE = 'Keeping your knees side by side, bend one knee and lift the heel toward your seat.';
const CURL_BOTH = 'Bend your knees and pull your heels toward your seat, hips pressed down.';
const LOWER = 'Pause, then straighten slowly.';

export const family: FamilySource = {
  name: 'Leg curl',
  summary:
    'You bend your knee to bring your heel toward your seat while your thigh stays still. It works the hamstrings at the knee, which hinges and bridges mostly miss.',
  feel: 'In the back of your thigh, not your lower back or inside your knee.',
  cues: ['Keep your thigh still and pull with your heel.', 'Squeeze for a moment.', 'Straighten slowly.'],
  breathing: 'Breathe out as you curl and in as you straighten.',
  faults: [
    {
      sign: 'Your hips move or your back arches.',
      fix: 'Brace your stomach and keep your thighs where they started. Use less range or resistance.',
      words: ['back arches', 'hips lift', 'lower back hurts', 'knee drifts forward'],
    },
    {
      sign: 'Your hamstring or calf cramps.',
      fix: 'Stop and straighten the leg gently, then go on with a smaller range and your toes pulled toward your shin.',
      words: ['cramp', 'spasm', 'calf'],
    },
    {
      sign: 'Your foot drops or snaps back.',
      fix: 'Take three seconds to straighten your knee.',
      words: ['too fast', 'momentum', 'band snaps back'],
    },
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Fix the band to something that cannot move, and check it for nicks before you start.',
      only: ['band'],
    },
    {
      topic: 'safety',
      text: 'Start light, wear shoes and keep squeezing your feet together so that the dumbbell cannot slip.',
      only: ['dumbbell'],
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'legCurl',
    primaryMuscles: ['hamstrings'],
    secondaryMuscles: ['calves'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Standing Hamstring Curl',
      aliases: ['standing leg curl', 'standing knee curl', 'standing knee flexion'],
      isOneSided: true,
      staple: 3,
      steps: [BEHIND_CHAIR, CURL_ONE, LOWER, SWITCH_SIDES],
      harder: ['Band Standing Leg Curl', 'Sliding Leg Curl'],
      substitutes: ['Prone Hamstring Curl', 'Glute Bridge'],
      motion: standingLegCurl(),
    },
    {
      name: 'Prone Hamstring Curl',
      aliases: ['prone leg curl', 'prone knee bend', 'bodyweight leg curl'],
      isOneSided: true,
      position: 'prone',
      steps: [
        'Lie face down with your legs straight and your head resting over your hands.',
        CURL_ONE,
        LOWER,
        SWITCH_SIDES,
      ],
      motion: proneLegCurl,
    },
    {
      name: 'Band Lying Leg Curl',
      aliases: ['band leg curl', 'band hamstring curl', 'banded hamstring curl'],
      implement: 'band',
      position: 'prone',
      staple: 3,
      steps: [
        'Anchor a band low, loop it around your ankles and lie face down with your feet toward the anchor.',
        CURL_BOTH,
        LOWER,
      ],
      easier: ['Prone Hamstring Curl'],
      harder: ['Sliding Leg Curl'],
      substitutes: ['Dumbbell Lying Leg Curl', 'Band Seated Leg Curl', 'Sliding Leg Curl'],
      motion: bandLyingLegCurl,
    },
    {
      name: 'Band Standing Leg Curl',
      aliases: ['band standing hamstring curl'],
      implement: 'band',
      isOneSided: true,
      steps: [LOOP_AT_ANKLES, BEHIND_CHAIR, CURL_ONE, LOWER, SWITCH_SIDES],
      motion: withProps(standingLegCurl(88), ANKLE_BAND),
    },
    {
      name: 'Band Seated Leg Curl',
      aliases: ['seated leg curl', 'seated hamstring curl'],
      implement: 'band',
      position: 'seated',
      steps: [
        'Anchor a band low in front of a chair and loop it around your ankles.',
        'Sit tall with your legs out and the band taut, holding the seat.',
        'Pull your heels back under your knees.',
        LOWER,
      ],
      motion: bandSeatedLegCurl,
    },
    {
      name: 'Dumbbell Lying Leg Curl',
      aliases: [
        'leg curl',
        'hamstring curl',
        'lying leg curl',
        'dumbbell leg curl',
        'dumbbell hamstring curl',
      ],
      implement: 'dumbbell',
      needsBench: true,
      position: 'benchProne',
      level: 2,
      loads: ['knee'],
      steps: [
        'Lie face down on a bench with your knees just past its end and a dumbbell clamped between your feet.',
        'Hold the bench and bend your knees until your shins are nearly upright.',
        LOWER,
      ],
      motion: dumbbellLegCurl,
    },
  ],
};
