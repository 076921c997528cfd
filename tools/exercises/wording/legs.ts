import type { Fault, Tip } from '@/catalog/exercise';

// Steps, faults and tips that several leg families share word for word.

export const BAR_ON_BACK =
  'Take the bar from a rack onto the muscles of your upper back, below your neck, and step back.';
export const SMITH_BAR_ON_BACK =
  'Set the Smith bar just below shoulder height, take it on your upper back and turn it to unhook it.';
export const DUMBBELLS_AT_SIDES = 'Stand tall with a dumbbell in each hand, arms hanging at your sides.';
export const KETTLEBELL_AT_CHEST =
  'Hold a kettlebell by the sides of its handle against your chest, elbows down.';
export const HANDS_AT_CHEST =
  'Stand tall with your feet hip-width apart and your hands together in front of your chest.';
export const BEHIND_CHAIR = 'Stand tall behind a sturdy chair and hold its back with both hands.';
export const SIT_TALL = 'Sit tall on a sturdy chair with your knees bent and your feet flat on the floor.';
export const SQUAT_STANCE = 'Set your feet about shoulder-width apart with your toes turned out a little.';
export const SQUAT_DOWN =
  'Bend your hips and knees together and sit down until your thighs are level with the floor or just below.';
export const SQUAT_UP = 'Push the floor away through your whole foot and stand up tall.';
export const SWITCH_SIDES = 'Finish your reps, then change sides.';
export const ALTERNATE_LEGS = 'Repeat with the other leg and keep alternating.';
export const ON_ALL_FOURS =
  'Get on all fours with your hands under your shoulders and your knees under your hips.';
export const LOOP_ABOVE_KNEES = 'Put a loop band around your thighs, just above your knees.';
export const LOOP_AT_ANKLES = 'Put a loop band around your ankles.';

export const KNEES_CAVE: Fault = {
  sign: 'Your knees cave in on the way up.',
  fix: 'Keep your big toe, little toe and heel down and press your knees out in line with your toes. If they still drop in, make the set lighter or shallower.',
  words: [
    'knees cave',
    'valgus',
    'buckle',
    'collapse inward',
    'knees go in',
    'knock knees',
    'knees kiss',
    'x shape',
  ],
};

export const HEELS_LIFT: Fault = {
  sign: 'Your heels lift or you tip onto your toes.',
  fix: 'Widen your stance a little, turn your toes out and keep your weight over the middle of your foot. If stiff ankles stop you, stand with your heels on a thin, firm wedge.',
  words: ['heels lift', 'heels come up', 'on my toes', 'tip forward', 'stiff ankles', 'ankle mobility'],
};

export const BUTT_WINK: Fault = {
  sign: 'Your lower back rounds or aches at the bottom.',
  fix: 'Brace your stomach before you go down and stop just above the depth where your tailbone tucks under. A slightly wider stance often gives your hips more room.',
  words: ['butt wink', 'lower back hurts', 'back rounds', 'pelvis tucks', 'back pain', 'tailbone'],
};

export const SQUAT_KNEES_ACHE: Fault = {
  sign: 'Your knees ache as you bend them.',
  fix: 'Go down more slowly, only as deep as is comfortable, with your knees pointing the same way as your toes. Stop if the pain is sharp or keeps building.',
  words: ['knees hurt', 'knee pain', 'sore knees', 'kneecap'],
};

export const FRONT_KNEE_CAVES: Fault = {
  sign: 'Your front knee drifts inward.',
  fix: 'Keep your whole front foot down and aim your kneecap at your middle toes. Slow down until it stays there.',
  words: ['knee caves', 'valgus', 'knee wobbles', 'knee goes in', 'collapse inward'],
};

export const FRONT_KNEE_ACHES: Fault = {
  sign: 'Your front knee aches.',
  fix: 'Set your feet farther apart from front to back, keep your front heel down and go less deep. Stop if the pain is sharp or keeps building.',
  words: ['knee hurts', 'knee pain', 'sore knee', 'kneecap'],
};

export const FRONT_HEEL_LIFTS: Fault = {
  sign: 'Your front heel lifts off the floor.',
  fix: 'Your stride is too short. Lengthen it and lower straight down instead of drifting forward.',
  words: ['heel lifts', 'heel comes up', 'on my toes', 'stride too short'],
};

export const LUNGE_WOBBLE: Fault = {
  sign: 'You wobble or lose your balance.',
  fix: 'Keep your feet hip-width apart, as if on train tracks, and look at one spot ahead. Practice with no weight and a hand on a wall until you are steady.',
  words: ['lose balance', 'wobble', 'fall over', 'unsteady', 'tip sideways', 'tightrope'],
};

export const BACK_KNEE_BANGS: Fault = {
  sign: 'Your back knee bangs the floor.',
  fix: 'Take two seconds to lower and stop an inch above the floor. A folded towel makes a good depth marker.',
  words: ['knee hits floor', 'back knee hurts', 'slam', 'drop too fast'],
};

export const HINGE_BACK_ROUNDS: Fault = {
  sign: 'Your back rounds as you bend over.',
  fix: 'Keep your chest long and your stomach braced, and stop as soon as your hips can go no farther back. Any depth past that point comes from your spine.',
  words: [
    'back rounds',
    'rounded back',
    'hunch',
    'spine curves',
    "can't keep back straight",
    'scared cat',
    'turtle',
    'question mark',
  ],
};

export const HINGE_BECOMES_SQUAT: Fault = {
  sign: 'It turns into a squat.',
  fix: 'Keep your shins upright and send your hips back instead of down, as if shutting a door behind you with them.',
  words: ['squatting', 'knees bend too much', 'feel it in quads', "can't feel hamstrings"],
};

export const LEANS_BACK_AT_TOP: Fault = {
  sign: 'You lean back at the top.',
  fix: 'Finish by squeezing your glutes with your ribs down. Standing straight is the end of the rep.',
  words: ['lean back', 'overextend', 'arch at the top', 'hyperextend', 'lockout'],
};

export const GRIP_GIVES_OUT: Fault = {
  sign: 'Your grip gives out before your legs do.',
  fix: 'Hold the handle deep in your fingers with your thumb wrapped, and dry or chalk your hands. Lifting straps are fine for your heaviest sets.',
  words: ['grip gives out', 'hands slip', 'forearms tire', "can't hold"],
  only: ['barbell', 'dumbbell', 'kettlebell', 'smith'],
};

export const BAR_HURTS_NECK: Fault = {
  sign: 'The bar digs into your neck.',
  fix: 'Squeeze your shoulder blades together and rest the bar on the shelf of muscle that this makes, below the bony bump at the base of your neck.',
  words: ['neck hurts', 'bar hurts', 'feel it in my neck', 'bruise', 'traps sore'],
  only: ['barbell', 'smith'],
};

export const KICK_ARCHES_BACK: Fault = {
  sign: 'Your lower back arches.',
  fix: 'Brace your stomach and lift the leg less high. The movement ends where your hip stops and your back would take over.',
  words: ['lower back hurts', 'back arches', 'feel it in my back', 'sway'],
};

export const LEG_SWINGS: Fault = {
  sign: 'You swing the leg.',
  fix: 'Take two seconds each way and pause at the end of the movement.',
  words: ['momentum', 'too fast', "can't feel it", 'kicking'],
};

export const ALL_FOURS_ACHE: Fault = {
  sign: 'Your wrists or kneeling knee get sore.',
  fix: 'Put a folded towel under your knee, and rest on your forearms or fists.',
  words: ['wrists hurt', 'knee hurts', 'wrist pain'],
};

export const CALF_BOUNCE: Fault = {
  sign: 'You bounce through the reps.',
  fix: 'Pause for a second at the top and at the bottom, so that the muscle works instead of the spring of the tendon.',
  words: ['bouncing', 'too fast', "can't feel calves", 'momentum'],
};

export const ANKLES_ROLL: Fault = {
  sign: 'Your ankles roll outward.',
  fix: 'Keep pressure under your big toes as you rise.',
  words: ['ankles roll', 'little toe', 'sickle', 'ankle wobbles'],
};

export const CALF_CRAMP: Fault = {
  sign: 'Your calves or arches cramp.',
  fix: 'Stop and stretch gently, then go on with fewer reps and your toes relaxed.',
  words: ['cramp', 'foot cramp', 'spasm', 'arch hurts'],
};

export const WEIGHT_ON_FRONT_LEG: Tip = {
  topic: 'stance',
  text: 'Keep most of your weight, about three quarters, on your front leg, through the heel and middle of that foot. The back leg is mainly for balance.',
};

export const LUNGE_LEAN: Tip = {
  topic: 'path',
  text: 'Keep your torso upright or lean a little forward from your hips with a flat back. More lean uses more glute.',
};
