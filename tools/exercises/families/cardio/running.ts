import type { FamilySource } from '../../family';
import { running, sprint, treadmillRunning } from '../../motions/cardio/gait';
import { jogInPlace } from '../../motions/cardio/steps';
import { OUT_OF_BREATH, SHINS_ACHE, SLUMPS } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Running',
  summary:
    'Covering ground, or staying on the spot, with a moment in the air on every stride. It builds stamina faster than walking, with more impact.',
  feel: 'In your breathing, calves and thighs. Your shoulders and hands should stay loose.',
  cues: [
    'Run tall, with quick, light steps.',
    'Land with your foot under your body.',
    'Swing your arms forward and back, not across.',
  ],
  breathing:
    'Breathe through your nose and mouth in a steady rhythm. On an easy run you can talk in sentences.',
  faults: [
    {
      sign: 'Your heel strikes far in front of you.',
      fix: 'Shorten your stride and quicken your steps, so that each foot lands under a bent knee.',
      words: ['overstriding', 'heel strike', 'knees hurt', 'braking'],
    },
    OUT_OF_BREATH,
    SHINS_ACHE,
    {
      sign: 'You get a stitch in your side.',
      fix: 'Slow down and breathe out long and fully. Leave a couple of hours after a large meal.',
      words: ['side stitch', 'side cramp', 'side pain'],
    },
    SLUMPS,
  ],
  tips: [
    {
      topic: 'tempo',
      text: 'Keep most runs easy enough to talk. If you are new, alternate a minute of running with a minute or two of walking.',
    },
    { topic: 'safety', text: 'Add distance a little at a time, and walk for five minutes before you run.' },
  ],
  tags: {
    category: 'cardio',
    pattern: 'steadyCardio',
    primaryMuscles: ['quads', 'calves'],
    secondaryMuscles: ['glutes', 'hamstrings'],
    position: 'standing',
    loads: ['knee', 'ankle', 'hip'],
    impact: 'high',
    traits: ['travels'],
  },
  variants: [
    {
      name: 'Running',
      aliases: ['run', 'jog', 'jogging', 'outdoor run', '5k'],
      staple: 3,
      easier: ['Walking', 'Power Walking'],
      harder: ['Sprint'],
      substitutes: ['Treadmill Running', 'Cycling', 'Jog in Place', 'Power Walking'],
      steps: [
        'Walk briskly for a few minutes to warm up.',
        'Break into an easy run, leaning slightly forward from your ankles.',
        'Take quick, light steps with your elbows bent and your hands loose.',
        'Finish with a few minutes of walking.',
      ],
      motion: running,
    },
    {
      name: 'Treadmill Running',
      aliases: ['treadmill', 'treadmill run'],
      alsoNeeds: ['treadmill'],
      traits: [],
      easier: ['Treadmill Walking'],
      steps: [
        'Clip on the safety key and start the belt at a walk.',
        'Raise the speed until you are running easily.',
        'Stay in the middle of the belt, look ahead and let go of the rails.',
        'Slow to a walk before you stop.',
      ],
      motion: treadmillRunning,
    },
    {
      name: 'Sprint',
      aliases: ['sprinting', 'wind sprint'],
      pattern: 'cardioDrill',
      primaryMuscles: ['hamstrings', 'glutes', 'quads'],
      secondaryMuscles: ['calves', 'hipFlexors'],
      level: 3,
      staple: 1,
      traits: ['travels', 'explosive'],
      easier: ['Running', 'High Knees'],
      steps: [
        'Warm up with ten minutes of easy running and a few faster strides.',
        'Build up to nearly full speed over the first few steps.',
        'Drive your knees and pump your arms, staying on the balls of your feet.',
        'Ease off gradually, and walk until your breath is back.',
      ],
      motion: sprint,
    },
    {
      name: 'Jog in Place',
      aliases: [
        'run in place',
        'jog on the spot',
        'running on the spot',
        'jogging in place',
        'running in place',
      ],
      pattern: 'cardioDrill',
      traits: [],
      easier: ['March in Place'],
      harder: ['High Knees'],
      steps: [
        'Stand tall with your elbows bent.',
        'Spring lightly from one foot to the other, lifting each a few inches.',
        'Swing your arms in time, and keep your landings quiet.',
      ],
      motion: jogInPlace,
    },
  ],
};
