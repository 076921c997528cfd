import type { FamilySource } from '../../family';
import { doorwayCurl, smithBodyCurl } from '../../motions/bodyRows';

export const family: FamilySource = {
  name: 'Lean-back curl',
  summary:
    'You lean back from a fixed hold and bend your elbows to bring yourself toward your hands. Your elbows stay in front of you, which makes it a curl instead of a row.',
  feel: 'You should feel it in the biceps and forearms more than in your back.',
  cues: ['Keep your elbows up and bend only there.', 'Hold your body in one line.', 'Lower yourself slowly.'],
  breathing: 'Breathe out as you curl and in as you lean back.',
  faults: [
    {
      sign: 'It turns into a row.',
      fix: 'Keep your elbows in front of you and bring your head toward your hands.',
      words: ['elbows drop', 'feel it in my back'],
    },
    {
      sign: 'Your hips sag.',
      fix: 'Squeeze your glutes and stand more upright.',
      words: ['bending', 'hips drop', 'too hard'],
    },
    {
      sign: 'Your elbows ache.',
      fix: "Lean less and don't drop onto straight arms.",
      words: ['elbow pain', 'tendon'],
    },
  ],
  tips: [{ topic: 'safety', text: 'Test your hold and your footing before you lean back.' }],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['biceps'],
    secondaryMuscles: ['forearms', 'upperBack'],
    position: 'standing',
    loads: ['elbow'],
  },
  variants: [
    {
      name: 'Doorway Curl',
      aliases: ['door frame curl'],
      isOneSided: true,
      steps: [
        'Face one side of a door frame with your toes near it, and grip it with one hand at shoulder height.',
        'Lean back until your arm is straight.',
        'Bend your elbow to bring your shoulder toward your hand.',
        'Lean back slowly. Finish your reps, then change sides.',
      ],
      motion: doorwayCurl(),
    },
    {
      name: 'Smith Machine Bodyweight Curl',
      aliases: ['inverted curl', 'inverted bicep curl'],
      implement: 'smith',
      level: 2,
      staple: 1,
      loads: ['elbow', 'wrist'],
      steps: [
        'Lock the bar at chest height and grip it underhand at shoulder width.',
        'Walk your feet under it and lean back on straight arms.',
        'Bend your elbows to bring your forehead toward the bar.',
        'Lower yourself slowly.',
      ],
      motion: smithBodyCurl(),
    },
  ],
};
