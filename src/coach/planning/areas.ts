import type { Exercise } from '@/catalog/exercise';
import type { Muscle, Pattern } from '@/catalog/tags';
import type { Category } from '@/training/categories';
import type { Focus } from '../brief';
import { overlaps } from '../lists';

/** One place in a workout: any exercise of these patterns, and if given, for these muscles. */
export type Slot = { patterns: readonly Pattern[]; muscles?: readonly Muscle[] };

export type Area = {
  label: string;
  categories: readonly Category[];
  muscles: readonly Muscle[];
  /** In the order that a trainer would give them up last. */
  slots: readonly Slot[];
};

const slot = (...patterns: Pattern[]): Slot => ({ patterns });
const working = (muscles: Muscle[], ...patterns: Pattern[]): Slot => ({ patterns, muscles });
const area = (label: string, categories: Category[], muscles: Muscle[], slots: Slot[]): Area => ({
  label,
  categories,
  muscles,
  slots,
});

const DELTS: Muscle[] = ['frontDelts', 'sideDelts', 'rearDelts', 'rotatorCuff'];
const BACK: Muscle[] = ['lats', 'upperBack', 'traps', 'lowerBack'];
const LEGS: Muscle[] = [
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'adductors',
  'abductors',
  'hipFlexors',
  'shins',
];
const UPPER: Muscle[] = ['chest', 'lats', 'upperBack', 'traps', ...DELTS, 'biceps', 'triceps'];
const WHOLE: Muscle[] = [
  'hamstrings',
  'upperBack',
  'hipFlexors',
  'chest',
  'glutes',
  'lats',
  'quads',
  'lowerBack',
  'calves',
  'rearDelts',
  'adductors',
  'obliques',
];

const SQUAT = slot('squat');
const HINGE = slot('hinge');
const PRESS = slot('chestPress');
const ROW = slot('row');
const PULL_DOWN = slot('verticalPull', 'pullover');
const OVERHEAD = slot('overheadPress');
const CURL = slot('curl');
const EXTENSION = slot('tricepsExtension');
const TRICEPS = slot('tricepsExtension', 'tricepsPress');
const TRICEPS_PRESS = working(['triceps'], 'tricepsPress', 'dip');
const REAR = slot('rearDelt');
const SIDE = slot('lateralRaise');
const PLANK = slot('plank');
const DRILL = slot('cardioDrill', 'conditioning');

export const AREAS: Record<Focus, Area> = {
  fullBody: area('Full body', ['legs', 'chest', 'back', 'shoulders', 'core', 'arms'], WHOLE, [
    SQUAT,
    PRESS,
    ROW,
    slot('hinge', 'bridge'),
    PLANK,
    OVERHEAD,
    slot('lunge'),
    slot('verticalPull', 'scapular', 'backExtension'),
    slot('rotation', 'sideCore', 'carry'),
    CURL,
    TRICEPS,
    slot('bridge'),
    slot('calfRaise'),
  ]),
  upperBody: area('Upper body', ['chest', 'back', 'shoulders', 'arms'], UPPER, [
    PRESS,
    ROW,
    OVERHEAD,
    slot('verticalPull', 'rearDelt', 'scapular'),
    CURL,
    TRICEPS,
    SIDE,
    slot('inclinePress'),
    ROW,
    REAR,
    slot('chestFly'),
  ]),
  push: area(
    'Push',
    ['chest', 'shoulders', 'arms'],
    ['chest', 'frontDelts', 'sideDelts', 'triceps'],
    [
      PRESS,
      OVERHEAD,
      TRICEPS,
      slot('inclinePress'),
      SIDE,
      slot('chestFly'),
      TRICEPS,
      slot('dip', 'frontRaise'),
    ],
  ),
  pull: area(
    'Pull',
    ['back', 'shoulders', 'arms'],
    ['lats', 'upperBack', 'rearDelts', 'biceps', 'traps'],
    [ROW, PULL_DOWN, CURL, REAR, ROW, CURL, slot('shrug', 'scapular'), slot('backExtension')],
  ),
  chest: area(
    'Chest',
    ['chest'],
    ['chest'],
    [PRESS, slot('inclinePress'), slot('chestFly'), slot('chestPress', 'dip'), slot('pullover', 'chestFly')],
  ),
  upperChest: area(
    'Upper chest',
    ['chest'],
    ['chest'],
    [slot('inclinePress'), PRESS, slot('chestFly'), slot('inclinePress')],
  ),
  back: area('Back', ['back'], BACK, [
    ROW,
    PULL_DOWN,
    ROW,
    slot('hinge', 'backExtension'),
    slot('scapular'),
    slot('shrug'),
    slot('backExtension'),
  ]),
  lats: area('Lats', ['back'], ['lats'], [slot('verticalPull'), ROW, slot('pullover'), ROW]),
  upperBack: area(
    'Upper back',
    ['back'],
    ['upperBack', 'traps', 'rearDelts'],
    [ROW, slot('scapular'), ROW, slot('shrug')],
  ),
  traps: area(
    'Traps',
    ['back', 'shoulders'],
    ['traps'],
    [slot('shrug'), slot('uprightRow'), slot('scapular'), ROW],
  ),
  lowerBack: area(
    'Lower back',
    ['back', 'core'],
    ['lowerBack'],
    [slot('backExtension'), PLANK, HINGE, slot('sideCore'), PLANK],
  ),
  shoulders: area('Shoulders', ['shoulders'], DELTS, [
    OVERHEAD,
    SIDE,
    REAR,
    slot('frontRaise', 'uprightRow'),
    slot('rotatorCuff', 'scapular'),
    REAR,
    OVERHEAD,
  ]),
  sideDelts: area('Side delts', ['shoulders'], ['sideDelts'], [SIDE, OVERHEAD, slot('uprightRow'), SIDE]),
  rearDelts: area('Rear delts', ['shoulders'], ['rearDelts'], [REAR, REAR, slot('rotatorCuff', 'scapular')]),
  rotatorCuff: area(
    'Rotator cuff',
    ['shoulders'],
    ['rotatorCuff', 'rearDelts'],
    [slot('rotatorCuff'), REAR, slot('rotatorCuff', 'scapular')],
  ),
  arms: area(
    'Arms',
    ['arms'],
    ['biceps', 'triceps', 'forearms'],
    [CURL, EXTENSION, CURL, TRICEPS_PRESS, EXTENSION, CURL, slot('forearm')],
  ),
  biceps: area('Biceps', ['arms'], ['biceps'], [CURL]),
  triceps: area('Triceps', ['arms'], ['triceps'], [EXTENSION, TRICEPS_PRESS, EXTENSION]),
  forearms: area('Forearms', ['arms'], ['forearms'], [working(['forearms'], 'forearm', 'curl', 'carry')]),
  legs: area('Legs', ['legs'], LEGS, [
    SQUAT,
    HINGE,
    slot('lunge'),
    slot('bridge'),
    slot('calfRaise'),
    slot('legCurl'),
    slot('hipAbduction'),
    slot('legExtension'),
    slot('kickback'),
    slot('hipAdduction'),
  ]),
  glutes: area(
    'Glutes',
    ['legs'],
    ['glutes', 'abductors'],
    [slot('bridge'), HINGE, slot('lunge'), slot('hipAbduction'), slot('kickback'), SQUAT],
  ),
  quads: area(
    'Quads',
    ['legs'],
    ['quads'],
    [SQUAT, slot('lunge'), slot('legExtension'), SQUAT, slot('lunge')],
  ),
  hamstrings: area(
    'Hamstrings',
    ['legs'],
    ['hamstrings'],
    [working(['hamstrings'], 'hinge'), slot('legCurl'), working(['hamstrings'], 'hinge'), slot('bridge')],
  ),
  calves: area('Calves', ['legs'], ['calves', 'shins'], [working(['calves'], 'calfRaise')]),
  innerThighs: area(
    'Inner thighs',
    ['legs'],
    ['adductors'],
    [working(['adductors'], 'squat', 'lunge', 'hinge'), slot('hipAdduction')],
  ),
  outerHips: area('Outer hips', ['legs'], ['abductors', 'glutes'], [slot('hipAbduction')]),
  hips: area(
    'Hips',
    ['legs'],
    ['hipFlexors', 'glutes', 'adductors', 'abductors'],
    [slot('bridge'), slot('hipAbduction'), HINGE, slot('hipAdduction'), slot('kickback'), slot('lunge')],
  ),
  posteriorChain: area(
    'Posterior chain',
    ['legs', 'back'],
    ['hamstrings', 'glutes', 'lowerBack'],
    [HINGE, slot('bridge'), slot('legCurl'), slot('backExtension'), HINGE, slot('calfRaise')],
  ),
  core: area(
    'Core',
    ['core'],
    ['abs', 'obliques'],
    [PLANK, slot('crunch'), slot('sideCore'), slot('legRaise'), slot('rotation'), PLANK],
  ),
  obliques: area(
    'Obliques',
    ['core'],
    ['obliques'],
    [slot('sideCore'), slot('rotation'), working(['obliques'], 'crunch', 'plank')],
  ),
  lowerAbs: area('Lower abs', ['core'], ['abs'], [slot('legRaise'), PLANK, slot('legRaise')]),
  neck: area(
    'Neck',
    ['back', 'mobility'],
    ['neck', 'traps'],
    [working(['neck'], 'dynamicMobility', 'stretch', 'scapular'), slot('scapular'), slot('shrug')],
  ),
  posture: area(
    'Posture',
    ['back', 'shoulders', 'mobility'],
    ['upperBack', 'chest', 'neck', 'rearDelts'],
    [
      ROW,
      working(['chest'], 'stretch'),
      slot('scapular'),
      REAR,
      working(['upperBack'], 'dynamicMobility', 'stretch'),
      working(['neck'], 'dynamicMobility', 'stretch'),
      working(['hipFlexors'], 'stretch'),
    ],
  ),
  balance: area(
    'Balance',
    ['legs'],
    ['calves', 'abductors', 'glutes'],
    [slot('balance'), SQUAT, slot('balance'), slot('calfRaise'), slot('hipAbduction'), slot('balance')],
  ),
  power: area(
    'Power',
    ['cardio', 'legs'],
    ['quads', 'glutes', 'calves'],
    [slot('jump'), slot('jump'), SQUAT, slot('olympicLift', 'hinge'), slot('jump'), slot('lunge')],
  ),
  cardio: area('Cardio', ['cardio'], WHOLE, [DRILL]),
  steadyCardio: area('Steady cardio', ['cardio'], LEGS, [slot('steadyCardio')]),
  mobility: area('Mobility', ['mobility'], WHOLE, [slot('stretch'), slot('dynamicMobility')]),
};

export function fitsSlot(exercise: Exercise, { patterns, muscles }: Slot): boolean {
  return patterns.includes(exercise.pattern) && (!muscles || overlaps(exercise.primaryMuscles, muscles));
}

const WHOLE_CATEGORIES: readonly Focus[] = [
  'chest',
  'back',
  'shoulders',
  'arms',
  'legs',
  'core',
  'cardio',
  'mobility',
  'upperBody',
  'fullBody',
];

/** Whether someone who said "no legs" or "more triceps" means this exercise. */
export function belongsTo(exercise: Exercise, focus: Focus): boolean {
  const { categories, muscles } = AREAS[focus];
  if (!categories.includes(exercise.category)) return false;
  return WHOLE_CATEGORIES.includes(focus) || muscles.includes(exercise.primaryMuscles[0]);
}

const BY_MUSCLE: Partial<Record<Muscle, Focus>> = {
  biceps: 'biceps',
  triceps: 'triceps',
  forearms: 'forearms',
};

export function focusOf(exercise: Exercise): Focus {
  if (exercise.category === 'shoulders' && exercise.pattern === 'rearDelt') return 'rearDelts';
  return (exercise.category === 'arms' && BY_MUSCLE[exercise.primaryMuscles[0]]) || exercise.category;
}
