import type { FamilySource } from '../../family';
import { alternatingCurl, barCurl, handCurl, kettlebellCurl } from '../../motions/curls';

const CURL = 'Keep your elbows by your sides and curl your hands toward your shoulders.';
const LOWER = 'Lower slowly until your arms are straight.';

export const family: FamilySource = {
  name: 'Biceps curl',
  summary:
    'You bend your elbows to lift a load with your palms up and your upper arms by your sides. The palms-up grip puts more of the work on the biceps than a hammer or reverse curl does.',
  feel: 'You should feel it in the front of your upper arms, not in your shoulders, wrists or lower back.',
  cues: [
    'Keep your elbows by your sides.',
    'Squeeze at the top.',
    'Lower slowly until your arms are straight.',
  ],
  breathing: 'Breathe out as you curl and in as you lower.',
  faults: [
    {
      sign: 'You swing or lean back.',
      fix: 'Go lighter and tighten your glutes and belly. Sitting down or standing against a wall keeps you honest.',
      words: ['swinging', 'momentum', 'cheating', 'lower back hurts', 'rocking'],
    },
    {
      sign: 'Your elbows drift forward.',
      fix: 'Keep them under your shoulders, and end the rep when your forearms cannot rise any more.',
      words: ['elbows move', 'feel it in my shoulders', 'elbows flare'],
    },
    {
      sign: 'Your wrists or forearms hurt.',
      fix: "Keep your wrists straight and don't crush the handle. Dumbbells, an EZ bar or a hammer grip are kinder than a straight bar.",
      words: ['wrist pain', 'wrists bend', 'feel it in my forearms', 'forearm splints'],
    },
    {
      sign: 'You stop short at the bottom.',
      fix: 'Lower until your arms are straight on every rep, with less weight if you need it.',
      words: ['half reps', 'partial', "can't feel my biceps"],
    },
    {
      sign: 'Your elbows ache.',
      fix: 'Cut the load, lower more slowly and try a hammer grip. Stop if the ache is sharp or lasts.',
      words: ['elbow pain', 'inner elbow', 'tendon'],
    },
    {
      sign: 'One arm does more than the other.',
      fix: 'Work each arm separately, start with the weaker one, and match its reps.',
      words: ['uneven', 'lopsided', 'one arm weaker', 'imbalance'],
    },
  ],
  tips: [
    {
      topic: 'grip',
      text: 'Shoulder width suits most people. Choose the width at which your wrists feel easy.',
      only: ['barbell'],
    },
    { topic: 'range', text: 'Go from straight arms until your hands are near your shoulders.' },
    { topic: 'tempo', text: 'Lift in about one second and lower in two or three.' },
    { topic: 'path', text: 'Your hands travel in an arc around elbows that stay put.' },
  ],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    position: 'standing',
    loads: ['elbow'],
  },
  variants: [
    {
      name: 'Dumbbell Biceps Curl',
      aliases: ['curl', 'bicep curl', 'dumbbell curl', 'db curl', 'arm curl', 'standing dumbbell curl'],
      implement: 'dumbbell',
      staple: 3,
      steps: ['Stand with a dumbbell in each hand, palms facing forward.', CURL, LOWER],
      easier: ['Band Biceps Curl', 'Seated Dumbbell Curl'],
      harder: ['Barbell Curl', 'Incline Dumbbell Curl'],
      substitutes: [
        'Barbell Curl',
        'Dumbbell Hammer Curl',
        'Band Biceps Curl',
        'Kettlebell Curl',
        'Towel Curl',
      ],
      motion: handCurl('dumbbell', 'underhand'),
    },
    {
      name: 'Barbell Curl',
      aliases: ['bb curl', 'straight bar curl', 'barbell bicep curl'],
      implement: 'barbell',
      staple: 3,
      loads: ['elbow', 'wrist'],
      steps: ['Stand holding a barbell at shoulder width, palms facing forward.', CURL, LOWER],
      easier: ['Dumbbell Biceps Curl', 'EZ-Bar Curl'],
      harder: ['Barbell Drag Curl'],
      substitutes: ['EZ-Bar Curl', 'Dumbbell Biceps Curl', 'Band Biceps Curl'],
      motion: barCurl('barbell', 'underhand'),
    },
    {
      name: 'EZ-Bar Curl',
      aliases: ['ez curl', 'curl bar curl'],
      implement: 'barbell',
      alsoNeeds: ['ezBar'],
      steps: ['Stand holding an EZ bar underhand on its angled grips.', CURL, LOWER],
      motion: barCurl('ezBar', 'underhand'),
    },
    {
      name: 'Alternating Dumbbell Curl',
      aliases: ['alternating curl', 'supinating curl'],
      implement: 'dumbbell',
      isOneSided: true,
      steps: [
        'Stand with a dumbbell at each side, palms facing in.',
        'Curl one toward your shoulder, turning the palm up as it rises.',
        'Lower it slowly, then curl the other.',
      ],
      motion: alternatingCurl('underhand'),
    },
    {
      name: 'Seated Dumbbell Curl',
      aliases: ['seated curl', 'seated bicep curl'],
      implement: 'dumbbell',
      position: 'seated',
      steps: ['Sit tall on a chair with a dumbbell hanging at each side, palms forward.', CURL, LOWER],
      motion: handCurl('dumbbell', 'underhand', true),
    },
    {
      name: 'Kettlebell Curl',
      aliases: ['kb curl', 'kettlebell bicep curl'],
      implement: 'kettlebell',
      isOneSided: true,
      loads: ['elbow', 'wrist'],
      steps: [
        'Stand holding a kettlebell by its handle in one hand, palm forward.',
        'Curl it toward your shoulder with a straight wrist, letting the bell hang below your hand.',
        'Lower slowly. Finish your reps, then change sides.',
      ],
      motion: kettlebellCurl(),
    },
    {
      name: 'Band Biceps Curl',
      aliases: ['band curl', 'resistance band curl'],
      implement: 'band',
      staple: 3,
      steps: ['Stand on the middle of a band with an end in each hand, palms forward.', CURL, LOWER],
      easier: ['Seated Band Curl'],
      harder: ['Behind-the-Body Band Curl', 'Dumbbell Biceps Curl'],
      substitutes: ['Dumbbell Biceps Curl', 'Band Hammer Curl', 'Towel Curl'],
      motion: handCurl('band', 'underhand'),
    },
    {
      name: 'Seated Band Curl',
      aliases: ['chair band curl'],
      implement: 'band',
      position: 'seated',
      steps: [
        'Sit tall on a chair with a band under both feet and an end in each hand, palms forward.',
        CURL,
        LOWER,
      ],
      motion: handCurl('band', 'underhand', true),
    },
    {
      name: 'Wide-Grip Barbell Curl',
      aliases: ['wide curl'],
      implement: 'barbell',
      staple: 1,
      level: 2,
      loads: ['elbow', 'wrist'],
      steps: [
        "Stand holding a barbell underhand, with each hand about a hand's width outside your shoulders.",
        CURL,
        LOWER,
      ],
      motion: barCurl('barbell', 'underhand', 34),
    },
  ],
};
