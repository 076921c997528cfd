import type { Fault, Tip } from '@/catalog/exercise';

export const HOLD_AND_RELEASE = 'Hold where you feel a mild pull, then ease out slowly.';
export const HOLD_AND_SWITCH = 'Hold where you feel a mild pull, then ease out and switch sides.';

export const BREATHE_STRETCHING =
  'Breathe slowly, and let the stretch ease a little deeper as you breathe out.';
export const BREATHE_MOVING = 'Breathe easily in time with the movement.';

export const HOLD_TIME: Tip = {
  topic: 'tempo',
  text: 'Hold for 15 to 30 seconds without bouncing, and build to about a minute in all for each stretch.',
};

export const STRETCH_HURTS: Fault = {
  sign: 'It feels sharp, burns or tingles.',
  fix: 'Back off until it is only a mild pull, and never bounce. Stop if pain, tingling or numbness stays.',
  words: ['hurts', 'sharp pain', 'tingling', 'numb', 'pins and needles', 'too intense', 'bouncing'],
};
export const RANGE_FORCED: Fault = {
  sign: 'You rush or force the end of the movement.',
  fix: 'Start small and smooth, and let the range grow over the first several reps. Stay out of any part that hurts.',
  words: ['too fast', 'jerky', 'forcing', 'hurts', 'stiff'],
};
export const KNEELING_HURTS: Fault = {
  sign: 'Your knee hurts on the floor.',
  fix: 'Put a folded mat or towel under it, or choose a standing or seated move instead.',
  words: ['knee hurts', 'kneecap', 'cannot kneel', 'sore knees'],
};
export const SHOULDERS_CREEP_UP: Fault = {
  sign: 'Your shoulders creep up toward your ears.',
  fix: 'Breathe out, let them drop and use a smaller range.',
  words: ['shrugging', 'tense shoulders', 'neck tight', 'hunching'],
};
export const RIBS_FLARE: Fault = {
  sign: 'Your lower back arches to find more range.',
  fix: 'Tighten your stomach lightly and keep your ribs down, even if you do not get as far.',
  words: ['back arches', 'lower back hurts', 'ribs flare', 'leaning back'],
};
export const BALANCE_GOES: Fault = {
  sign: 'You lose your balance.',
  fix: 'Keep a hand on a wall or chair, look at one spot ahead and slow down.',
  words: ['wobble', 'balance', 'fall over', 'unsteady'],
};
