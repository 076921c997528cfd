import type { Fault } from '@/catalog/exercise';

export const OUT_OF_BREATH: Fault = {
  sign: 'You run out of breath almost at once.',
  fix: 'Slow down until you could speak a short sentence, and build up over a few weeks. Stop if you feel dizzy or have any chest pain.',
  words: ['out of breath', 'too hard', "can't keep up", 'winded', 'gassed'],
};

export const LANDS_HARD: Fault = {
  sign: 'You land with a thud.',
  fix: 'Land on the balls of your feet and let your ankles, knees and hips bend to soak it up. Stay lower until every landing is quiet.',
  words: ['loud', 'heavy landing', 'knees hurt', 'jarring', 'stomping'],
};

export const KNEES_CAVE: Fault = {
  sign: 'Your knees dip toward each other.',
  fix: 'Keep each knee pointing the same way as its toes, and slow down until you can.',
  words: ['knees cave', 'valgus', 'knees buckle', 'knees collapse'],
};

export const SHINS_ACHE: Fault = {
  sign: 'Your shins or calves ache.',
  fix: 'Do less at a time, on a forgiving surface and in cushioned shoes, and take a day off between sessions. Have pain that is sharp or lasts looked at.',
  words: ['shin splints', 'shins hurt', 'calves hurt', 'cramp'],
};

export const SLUMPS: Fault = {
  sign: 'You slump or stare at your feet.',
  fix: 'Lift your chest, look ahead and let your shoulders drop.',
  words: ['hunched', 'slouch', 'lean forward', 'neck tight', 'posture'],
};

export const WOBBLES: Fault = {
  sign: 'You wobble as your weight shifts.',
  fix: 'Make the move smaller and slower, look at one spot ahead, and keep a wall or a chair within reach.',
  words: ['lose balance', 'unsteady', 'fall over', 'coordination'],
};

export const HIPS_SAG: Fault = {
  sign: 'Your hips sag or your lower back aches.',
  fix: 'Brace your stomach and squeeze your glutes whenever your legs are behind you. Slow down, or put your hands on something higher.',
  words: ['lower back hurts', 'back arches', 'hips drop', 'sagging'],
};

export const WRISTS_HURT: Fault = {
  sign: 'Your wrists hurt.',
  fix: 'Spread your fingers and press through the whole hand. A raised surface takes weight off your wrists.',
  words: ['wrist pain', 'sore wrists', 'hands hurt'],
};

export const PULLS_WITH_ARMS: Fault = {
  sign: 'You heave the weight up with your arms.',
  fix: 'Keep your arms long until your hips and knees have straightened, and let that drive send the weight up.',
  words: ['early arm bend', 'reverse curl', 'arms tire', 'muscling it'],
};

export const BACK_ROUNDS: Fault = {
  sign: 'Your back rounds at the start.',
  fix: 'Push your hips back, lift your chest and brace before every rep. Go lighter, or start with the weight higher.',
  words: ['lower back hurts', 'rounded back', 'back pain'],
};

export const WEIGHT_SWINGS_OUT: Fault = {
  sign: 'The weight loops away from you.',
  fix: 'Keep it close to your body and lead with your elbows, as if zipping up a jacket.',
  words: ['bar drifts', 'swings out', 'pulled forward', 'jump forward'],
};
