import type { FamilySource } from '../../family';
import { closeUp } from '../../motions/armLoads';
import {
  assistedPullUp,
  lSitPullUp,
  negativePullUp,
  pullUp,
  weightedPullUp,
} from '../../motions/verticalPulls';

const PULL = 'Draw your shoulders down, then pull until your chin is above the bar.';
const LOWER = 'Lower under control until your arms are straight.';
const STEP_IN_BAND = 'Hitch a loop band to the bar and, from a step, put your feet in it.';

export const family: FamilySource = {
  name: 'Pull-up',
  summary:
    'You move between a straight-arm hang and your chin above a bar. It trains the lats and arms through a long overhead range against your own weight.',
  feel: 'You should feel it down the sides of your back, and in your biceps and grip. There should be no pinch in your shoulders or elbows.',
  cues: [
    'Drive your elbows down toward your ribs.',
    'Lift your chest toward the bar.',
    'Keep your legs quiet.',
    'Lower all the way under control.',
  ],
  breathing: 'Breathe out as you go up and in as you come down.',
  faults: [
    {
      sign: 'You cannot do one yet.',
      fix: 'Build up with band-assisted reps, slow negatives and inverted rows two or three times a week. Use less help once you can do about eight.',
      words: ["can't do one", 'too hard', 'first pull up', 'not strong enough', 'stuck'],
    },
    {
      sign: 'You swing or kick.',
      fix: 'Squeeze your legs together, tighten your belly and come to a stop at the bottom of each rep.',
      words: [
        'kipping',
        'swinging',
        'momentum',
        'legs flail',
        'pendulum',
        'like a fish',
        'cheating',
        'rocking',
      ],
    },
    {
      sign: 'You crane your neck to clear the bar.',
      fix: 'Look straight ahead and keep pulling your elbows down. If your chin cannot clear it that way, use more help.',
      words: ['neck hurts', 'chin reach', 'half reps', "can't get over the bar"],
    },
    {
      sign: 'You feel it only in your arms.',
      fix: 'Start each rep by pulling your shoulders down from your ears, then think of your elbows instead of your hands.',
      words: ['biceps take over', "can't feel my lats", "can't feel my back"],
    },
    {
      sign: 'Your shoulders or elbows hurt.',
      fix: "Try a shoulder-width or palms-in grip, and don't drop into the bottom. Stop if the pain is sharp or stays.",
      words: ['shoulder pain', 'elbow pain', 'pinching'],
    },
    {
      sign: 'Your grip gives out.',
      fix: 'Wrap your thumbs, use chalk, and add dead hangs at the end of your workout.',
      words: ['slipping', 'forearms burn', 'calluses', 'hands hurt'],
    },
  ],
  tips: [
    {
      topic: 'grip',
      text: 'A pull-up is overhand, just wider than your shoulders. A chin-up is underhand, uses more biceps and is usually easier. Palms facing each other is often kindest to the joints.',
    },
    { topic: 'range', text: 'A full rep runs from straight arms to your chin above the bar.' },
    { topic: 'path', text: 'Keep the bar in front of your face, never behind your neck.' },
    { topic: 'safety', text: 'Check that the bar is fixed firmly, and step down instead of dropping.' },
    { topic: 'tempo', text: 'Pull up smoothly and take about two seconds to lower.' },
    {
      topic: 'stance',
      text: 'Keep your legs together and slightly in front of you. Bend your knees if the bar is low.',
    },
  ],
  tags: {
    category: 'back',
    pattern: 'verticalPull',
    primaryMuscles: ['lats'],
    secondaryMuscles: ['biceps', 'upperBack', 'forearms'],
    position: 'hanging',
    loads: ['shoulder', 'elbow'],
    traits: ['overhead'],
    alsoNeeds: ['pullUpBar'],
    level: 2,
  },
  variants: [
    {
      name: 'Pull-Up',
      aliases: ['overhand pull up', 'strict pull up'],
      staple: 3,
      steps: ['Hang from a bar with an overhand grip, just wider than your shoulders.', PULL, LOWER],
      easier: ['Band-Assisted Pull-Up', 'Negative Pull-Up', 'Inverted Row'],
      harder: ['Wide-Grip Pull-Up', 'Weighted Pull-Up'],
      substitutes: ['Chin-Up', 'Band Lat Pulldown', 'Inverted Row', 'Dumbbell Floor Lat Pullover'],
      motion: pullUp('overhand'),
    },
    {
      name: 'Chin-Up',
      aliases: ['underhand pull up', 'supinated pull up'],
      staple: 3,
      primaryMuscles: ['lats', 'biceps'],
      secondaryMuscles: ['upperBack', 'forearms'],
      steps: ['Hang from a bar at shoulder width with your palms facing you.', PULL, LOWER],
      easier: ['Band-Assisted Chin-Up', 'Flexed-Arm Hang', 'Underhand Inverted Row'],
      harder: ['Pull-Up', 'Weighted Pull-Up'],
      substitutes: ['Neutral-Grip Pull-Up', 'Underhand Band Lat Pulldown'],
      motion: closeUp(pullUp('underhand')),
    },
    {
      name: 'Neutral-Grip Pull-Up',
      aliases: ['hammer grip pull up', 'parallel grip pull up'],
      steps: [
        'Hang from parallel handles with your palms facing each other.',
        'Draw your shoulders down, then pull until your chin is above your hands.',
        LOWER,
      ],
      motion: closeUp(pullUp('neutral')),
    },
    {
      name: 'Wide-Grip Pull-Up',
      aliases: ['wide pull up'],
      level: 3,
      steps: [
        'Hang from a bar overhand, with your hands about one and a half shoulder-widths apart.',
        PULL,
        LOWER,
      ],
      motion: pullUp('wide'),
    },
    {
      name: 'Band-Assisted Pull-Up',
      aliases: ['assisted pull up', 'banded pull up'],
      implement: 'band',
      level: 1,
      steps: [
        STEP_IN_BAND,
        'Hang with straight legs and an overhand grip, just wider than your shoulders.',
        PULL,
        LOWER,
        'Get back on the step before you take your feet out.',
      ],
      easier: ['Band Lat Pulldown', 'Scapular Pull-Up'],
      harder: ['Negative Pull-Up', 'Pull-Up'],
      motion: assistedPullUp('overhand'),
    },
    {
      name: 'Band-Assisted Chin-Up',
      aliases: ['assisted chin up', 'banded chin up'],
      implement: 'band',
      level: 1,
      primaryMuscles: ['lats', 'biceps'],
      secondaryMuscles: ['upperBack', 'forearms'],
      steps: [
        STEP_IN_BAND,
        'Hang with straight legs and your palms facing you, shoulder-width apart.',
        PULL,
        LOWER,
        'Get back on the step before you take your feet out.',
      ],
      easier: ['Underhand Band Lat Pulldown'],
      harder: ['Chin-Up'],
      motion: assistedPullUp('underhand'),
    },
    {
      name: 'Negative Pull-Up',
      aliases: ['eccentric pull up'],
      note: 'Take three to five seconds to lower yourself.',
      steps: [
        'Stand on a sturdy step and grip the bar overhand.',
        'Push off with your legs to get your chin above the bar.',
        'Bend your knees and take three to five seconds to lower to straight arms.',
        'Put your feet back on the step for the next rep.',
      ],
      easier: ['Band-Assisted Pull-Up', 'Dead Hang'],
      harder: ['Chin-Up', 'Pull-Up'],
      motion: negativePullUp(),
    },
    {
      name: 'Weighted Pull-Up',
      aliases: ['dumbbell pull up'],
      implement: 'dumbbell',
      level: 3,
      steps: [
        'Clamp a dumbbell between your ankles, and hang from a bar with an overhand grip.',
        PULL,
        LOWER,
      ],
      motion: weightedPullUp(),
    },
    {
      name: 'L-Sit Pull-Up',
      aliases: ['l pull up'],
      level: 3,
      staple: 1,
      primaryMuscles: ['lats', 'abs'],
      secondaryMuscles: ['biceps', 'upperBack', 'hipFlexors'],
      loads: ['shoulder', 'elbow', 'lowBack', 'hip'],
      steps: [
        'Hang from a bar overhand and raise your straight legs until they are level with your hips.',
        'Hold them there as you pull your chin above the bar.',
        LOWER,
      ],
      motion: lSitPullUp(),
    },
  ],
};
