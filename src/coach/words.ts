import type { Extra, Joint, Muscle } from '@/catalog/tags';
import type { Equipment } from '@/training/equipment';
import type { Condition, Gear, Goal } from './brief';

export const EQUIPMENT_NAMES: Record<Equipment, string> = {
  freeWeights: 'Free Weights',
  bench: 'Bench',
  smithMachine: 'Smith Machine',
  resistanceBands: 'Resistance Bands',
  bodyweight: 'Bodyweight',
  mat: 'Mat',
  mobility: 'Mobility/Stretch',
};

export const GEAR_NAMES: Record<Gear, string> = {
  dumbbell: 'dumbbells',
  barbell: 'barbell',
  kettlebell: 'kettlebell',
  plate: 'plates',
  smith: 'Smith machine',
  band: 'bands',
  roller: 'roller',
  strap: 'strap',
  bench: 'bench',
};

export const EXTRA_NAMES: Record<Extra, string> = {
  pullUpBar: 'pull-up bar',
  dipBars: 'dip bars',
  lowBar: 'low bar',
  jumpRope: 'jump rope',
  bike: 'bike',
  rower: 'rower',
  treadmill: 'treadmill',
  ezBar: 'EZ bar',
  trapBar: 'trap bar',
  landmine: 'landmine',
  abWheel: 'ab wheel',
  stabilityBall: 'stability ball',
  medicineBall: 'medicine ball',
  plyoBox: 'plyo box',
};

export const JOINT_NAMES: Record<Joint, string> = {
  knee: 'knees',
  lowBack: 'lower back',
  shoulder: 'shoulders',
  wrist: 'wrists',
  elbow: 'elbows',
  neck: 'neck',
  hip: 'hips',
  ankle: 'ankles',
};

export const MUSCLE_NAMES: Record<Muscle, string> = {
  chest: 'chest',
  frontDelts: 'front delts',
  sideDelts: 'side delts',
  rearDelts: 'rear delts',
  rotatorCuff: 'rotator cuff',
  biceps: 'biceps',
  triceps: 'triceps',
  forearms: 'forearms',
  lats: 'lats',
  upperBack: 'upper back',
  traps: 'traps',
  lowerBack: 'lower back',
  neck: 'neck',
  abs: 'abs',
  obliques: 'obliques',
  glutes: 'glutes',
  abductors: 'outer hips',
  adductors: 'inner thighs',
  hipFlexors: 'hip flexors',
  quads: 'quads',
  hamstrings: 'hamstrings',
  calves: 'calves',
  shins: 'shins',
};

export const CONDITION_NAMES: Record<Condition, string> = {
  noJumping: 'No jumping',
  noFloor: 'No floor work',
  noKneeling: 'No kneeling',
  noOverhead: 'Nothing overhead',
  noLying: 'No lying down',
  noTwisting: 'No twisting',
  noBending: 'No bending over',
  seatedOnly: 'Seated only',
  standingOnly: 'Standing only',
  smallSpace: 'Small space',
  pregnancy: 'Pregnancy',
  osteoporosis: 'Bone-safe',
  older: 'Age 65+',
  unsteady: 'Supported balance',
  hipReplacement: 'Hip replacement',
  youth: 'Under 16',
  postnatal: 'After birth',
  offFeet: 'Off your feet',
  outdoors: 'Outdoors',
  noRack: 'No rack',
};

export const GOAL_NAMES: Record<Goal, string> = {
  general: '',
  strength: 'Strength',
  size: 'Muscle',
  endurance: 'Endurance',
  fatLoss: 'Fat loss',
  conditioning: 'Intervals',
};

export const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

export function listed(words: readonly string[], joiner = 'and'): string {
  return words.length > 1
    ? `${words.slice(0, -1).join(', ')} ${joiner} ${words[words.length - 1]}`
    : (words[0] ?? '');
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the sentences that there are. */
export function paragraph(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function paragraphs(...texts: (string | false | undefined)[]): string {
  return texts.filter(Boolean).join('\n\n');
}

export function bullets(lines: readonly string[]): string {
  return lines.map(line => `• ${line}`).join('\n');
}

export const muscleList = (muscles: readonly Muscle[]): string =>
  listed(muscles.map(muscle => MUSCLE_NAMES[muscle]));

export function nameList(named: readonly { name: string }[], joiner = 'and'): string {
  return listed(
    named.map(({ name }) => name),
    joiner,
  );
}
