import type { FamilySource } from '../../family';
import { isometricTowelCurl, selfResistedCurl, towelCurl } from '../../motions/curls';

export const family: FamilySource = {
  name: 'Self-resisted curl',
  summary:
    'You curl against your own leg or other arm instead of a weight. You set the resistance, so it is as hard as you make it.',
  feel: 'You should feel the biceps working hard the whole time, as with a real weight.',
  cues: [
    'Resist hard enough that the effort is real.',
    'Keep your elbows still.',
    'Keep your shoulders down.',
  ],
  breathing: 'Breathe steadily. It is easy to hold your breath here, so count out loud.',
  faults: [
    {
      sign: 'It feels too easy.',
      fix: 'Push back harder, until the last few seconds of the set are a real effort.',
      words: ['no resistance', "can't feel it", 'too light'],
    },
    {
      sign: 'You hunch over.',
      fix: 'Lift your chest and keep your shoulders away from your ears.',
      words: ['slouching', 'shrugging', 'neck hurts'],
    },
    {
      sign: 'Your wrist bends.',
      fix: 'Make a firm fist and keep it in line with your forearm.',
      words: ['wrist hurts', 'feel it in my forearms'],
    },
  ],
  tips: [],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    position: 'standing',
    loads: ['elbow'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Towel Curl',
      aliases: ['towel bicep curl', 'bodyweight curl', 'bodyweight bicep curl'],
      staple: 3,
      position: 'seated',
      traits: ['deepHipBend'],
      steps: [
        'Sit tall on a chair, loop a towel under one foot and hold an end in each hand.',
        'Curl your hands toward your shoulders while that leg presses down against them.',
        'Let the leg slowly win to lower your hands.',
        'Change legs halfway through your reps.',
      ],
      easier: ['Self-Resisted Biceps Curl'],
      harder: ['Doorway Curl', 'Band Biceps Curl'],
      substitutes: ['Self-Resisted Biceps Curl', 'Band Biceps Curl', 'Dumbbell Biceps Curl'],
      motion: towelCurl(),
    },
    {
      name: 'Self-Resisted Biceps Curl',
      aliases: ['manual resistance curl'],
      steps: [
        'Stand with one fist palm up in front of your hip, and put your other hand on that wrist.',
        'Curl for three seconds while the top hand presses down.',
        'Press the arm back down for three seconds as it resists.',
        'Finish your reps, then change sides.',
      ],
      motion: selfResistedCurl(),
    },
    {
      name: 'Isometric Towel Curl',
      aliases: ['isometric curl', 'bicep hold'],
      isTimed: true,
      isOneSided: false,
      steps: [
        'Stand on the middle of a long towel and hold an end in each hand.',
        'Grip it so that it is taut with your elbows bent to about a right angle.',
        'Pull up hard without moving, and keep breathing until the time is up.',
      ],
      motion: isometricTowelCurl(),
    },
  ],
};
