import { MOMENTUM } from '../../wording/core';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { type Key, KNEELING, merge } from '../../poses';

const CURL = 'Keeping your hips still, curl your ribs down toward your pelvis.';
const RISE = 'Uncurl slowly against the pull of the band.';

const HANDS_BY_HEAD: Key = {
  arms: { hand: 'fist', from: 'forehead', to: [14, -2, 3], pole: [0.2, -1, 0.7], turn: 0 },
};

export const family: FamilySource = {
  name: 'Band crunch',
  summary:
    'An upright crunch against a band anchored above you, which lets you add resistance without lying down.',
  feel: 'You should feel your abs shorten, with little work in your arms.',
  cues: [
    'Round your back instead of bowing from the hips.',
    'Keep your hands by your head.',
    'Come up slowly.',
  ],
  breathing: 'Breathe out as you curl down and in as you rise.',
  faults: [
    {
      sign: 'You sit back instead of curling.',
      fix: 'Fix your hips in place and aim your elbows at your thighs.',
      words: ['hips move', 'hip flexors', 'not feeling abs'],
    },
    {
      sign: 'Your arms do the pulling.',
      fix: 'Pin your hands beside your head so only your trunk can stretch the band.',
      words: ['arms tire', 'pulling with arms', 'triceps'],
    },
    MOMENTUM,
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Check the band for nicks and tug the anchor before you put your face near it.',
    },
  ],
  tags: {
    category: 'core',
    pattern: 'crunch',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['obliques'],
    position: 'kneeling',
    loads: ['lowBack'],
    traits: ['roundsSpine'],
    implement: 'band',
  },
  variants: [
    {
      name: 'Kneeling Band Crunch',
      aliases: ['band crunch', 'banded crunch'],
      traits: ['roundsSpine', 'kneels'],
      steps: ['Anchor a band high, kneel facing it and hold the ends beside your forehead.', CURL, RISE],
      motion: reps(
        merge(KNEELING, HANDS_BY_HEAD, { y: 47, z: -14 }),
        [{ pitch: 22 }, { pitch: 24, bend: 44, curl: 22, neck: 10 }],
        [68, 6],
        { props: [{ kind: 'band', anchor: [0, 175, 80] }] },
      ),
    },
    {
      name: 'Standing Band Crunch',
      position: 'standing',
      steps: [
        'Anchor a band high, stand facing it with soft knees and hold the ends beside your forehead.',
        CURL,
        RISE,
      ],
      motion: reps(
        merge(HANDS_BY_HEAD, { y: 93, z: -14 }),
        [{ pitch: 10 }, { pitch: 14, bend: 40, curl: 22, neck: 10 }],
        [68, 4],
        { props: [{ kind: 'band', anchor: [0, 210, 80] }] },
      ),
    },
  ],
};
