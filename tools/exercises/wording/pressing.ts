import type { Fault, Tip } from '@/catalog/exercise';

export const PRESS_BREATHING = 'Breathe in as you lower the weight and out as you press it up.';

export const BENT_WRISTS: Fault = {
  sign: 'Your wrists bend back or hurt.',
  fix: 'Set the handle low in your palm, over the bones of your forearm, and squeeze it with your knuckles pointing up. Go lighter if they still fold back.',
  words: ['wrists hurt', 'wrist pain', 'sore wrists', 'bent wrists', 'wrists bend back'],
};

export const LOPSIDED_PRESS: Fault = {
  sign: 'The weight goes up lopsided.',
  fix: 'Check that your grip and position are even, then use a weight that your weaker arm controls and let that arm set the pace.',
  words: ['uneven', 'lopsided', 'tilts', 'crooked', 'one arm weaker', 'one side faster', 'imbalance'],
};

export const BENCH_FAULTS: Fault[] = [
  {
    sign: 'Your elbows flare out level with your shoulders.',
    fix: 'Bring your elbows in to about 45 to 60 degrees from your sides and keep them under your wrists. Lowering the weight a little farther down your chest helps.',
    words: [
      'elbows flare',
      'elbows out',
      'flaring',
      'elbows wide',
      'tuck elbows',
      'chicken wings',
      't shape',
    ],
  },
  {
    sign: 'Your shoulders hurt or do the work instead of your chest.',
    fix: 'Pull your shoulder blades back and down into the bench and keep them there. Go lighter and narrower, or use a floor press, and stop if it hurts.',
    words: [
      'shoulders hurt',
      'shoulder pain',
      'feel it in my shoulders',
      "can't feel my chest",
      'shoulders roll forward',
      'pinch',
    ],
  },
  BENT_WRISTS,
  LOPSIDED_PRESS,
  {
    sign: 'The bar bounces off your chest.',
    fix: 'Take about two seconds to lower it, touch lightly and then press. If you need the bounce, take some weight off.',
    words: [
      'bounce',
      'bouncing',
      'drops too fast',
      'crashes',
      'stuck at the bottom',
      'trampoline',
      'cheating',
    ],
    only: ['barbell', 'smith'],
  },
];

export const LIFTING_HIPS: Fault = {
  sign: 'Your hips lift off the bench or your lower back aches.',
  fix: 'Keep your glutes on the pad and let the arch come from your upper back. Brace your stomach, and lower the weight if your hips still rise.',
  words: [
    'butt lifts',
    'hips come up',
    'arching',
    'lower back hurts',
    'back arch',
    'glutes off the bench',
    'bridging',
  ],
};

export const BENCH_SAFETY: Tip[] = [
  {
    topic: 'safety',
    text: 'Use a spotter or set safety arms just below your chest, and keep your thumbs wrapped around the bar.',
    only: ['barbell'],
  },
  {
    topic: 'safety',
    text: 'Set the stops just below your chest, and practice hooking the empty bar back on before you load it.',
    only: ['smith'],
  },
  {
    topic: 'safety',
    text: 'To finish, bring the weights to your chest and sit up with them instead of dropping them out to the sides.',
    only: ['dumbbell', 'kettlebell'],
  },
];

export const LEANING_BACK: Fault = {
  sign: 'You lean back, and your lower back arches or aches.',
  fix: 'Brace your stomach and pull your ribs down before each rep. If you have to lean to finish, use less resistance.',
  words: [
    'lower back hurts',
    'arching',
    'lean back',
    'back pain',
    'ribs flare',
    'back arches',
    'banana',
    'limbo',
  ],
};

export const OVERHEAD_PINCH: Fault = {
  sign: 'Your shoulder pinches on the way up.',
  fix: 'Bring your elbows a little in front of you, go lighter and use only the range that feels smooth. Stop if it still hurts.',
  words: ['shoulder hurts', 'shoulder pain', 'pinch', 'clicking', 'elbows flare'],
};

export const PRESSING_FORWARD: Fault = {
  sign: 'You finish with your arms out in front instead of overhead.',
  fix: 'Keep your forearms upright and finish with your upper arms beside your ears. If you cannot get there without arching, go lighter and work on overhead mobility.',
  words: ['drifts forward', 'bar path', 'in front', "can't lock out", 'lockout', 'arms not straight'],
};

export const SHRUGGING: Fault = {
  sign: 'Your shoulders shrug and you feel it in your neck.',
  fix: 'Let your shoulders settle away from your ears before each rep. Use less resistance or a smaller range until they stay there.',
  words: [
    'feel it in my neck',
    'traps take over',
    'shrugging',
    'neck hurts',
    'feel it in my traps',
    'shoulders rise',
  ],
};

export const SWINGING: Fault = {
  sign: 'You swing or rock to get your arms up.',
  fix: 'Brace your stomach, start each rep from a standstill and take two seconds to lower. If you still swing, use less resistance.',
  words: ['swinging', 'momentum', 'rocking', 'cheating', 'jerking', 'too heavy', 'flapping'],
};

export const BAND_SNAPS_BACK: Fault = {
  sign: 'The band yanks your arms back.',
  fix: 'Resist it for two seconds on the return, and keep a little tension at the start. Use a lighter band if you cannot.',
  words: ['snaps back', 'yanks', 'jerky', 'too fast', 'band goes slack'],
  only: ['band'],
};

export const CHECK_BAND: Tip = {
  topic: 'safety',
  text: 'Check the band for nicks, and tug it to make sure it is held securely before you start.',
  only: ['band'],
};

export const PUSH_UP_BREATHING = 'Breathe in as you lower and out as you push away.';

export const SORE_WRISTS_ON_PALMS: Fault = {
  sign: 'Your wrists hurt.',
  fix: 'Spread your fingers, turn your hands out slightly and press through the whole hand. Use a version with less weight on your hands, and stop if it still hurts.',
  words: ['wrists hurt', 'wrist pain', 'sore wrists', 'hands hurt'],
};

export const PUSH_UP_FAULTS: Fault[] = [
  {
    sign: 'Your hips sag or your lower back aches.',
    fix: 'Squeeze your glutes and brace your stomach so your chest and hips move together. End the set, or raise your hands, when you lose that line.',
    words: [
      'hips sag',
      'hips drop',
      'lower back hurts',
      'back arches',
      'belly touches first',
      'worming',
      'banana back',
      'worm',
      'snake',
      'hammock',
    ],
  },
  {
    sign: 'Your elbows flare straight out and your shoulders complain.',
    fix: 'Set your hands level with your chest, not your face, and aim your elbows diagonally back so your arms and body make an arrow.',
    words: [
      'elbows flare',
      'elbows out',
      'shoulders hurt',
      'shoulder pain',
      'feel it in my shoulders',
      "can't feel my chest",
      'chicken wings',
      't shape',
    ],
  },
  {
    sign: 'Your head pokes forward before your chest gets low.',
    fix: 'Keep your chin gently tucked and lead with your chest. Use an easier version if you can manage only half the depth.',
    words: [
      'head drops',
      'neck hurts',
      'half reps',
      "can't go low",
      'not deep enough',
      'chin pokes',
      'pecking',
      'turtle neck',
    ],
  },
  SORE_WRISTS_ON_PALMS,
];
