export const MUSCLES = [
  'chest',
  'frontDelts',
  'sideDelts',
  'rearDelts',
  'rotatorCuff',
  'biceps',
  'triceps',
  'forearms',
  'lats',
  'upperBack',
  'traps',
  'lowerBack',
  'neck',
  'abs',
  'obliques',
  'glutes',
  'abductors',
  'adductors',
  'hipFlexors',
  'quads',
  'hamstrings',
  'calves',
  'shins',
] as const;
export type Muscle = (typeof MUSCLES)[number];

/** The job that an exercise does in a workout. The coach fills a plan pattern by pattern. */
export const PATTERNS = [
  'squat',
  'hinge', // deadlifts, Romanian deadlifts, good mornings, swings
  'lunge', // also split squats and step-ups
  'bridge', // bridges and hip thrusts
  'kickback', // one leg driven behind: donkey kicks, standing hip extension
  'legCurl',
  'legExtension', // also straight-leg raises and quad sets
  'hipAbduction',
  'hipAdduction',
  'calfRaise', // also toe and shin raises
  'balance',
  'jump',
  'olympicLift', // cleans, snatches, jerks, high pulls
  'chestPress', // flat and decline presses, push-ups
  'inclinePress', // upper chest: incline presses, feet-raised push-ups
  'chestFly', // also squeeze holds
  'dip',
  'pullover', // also straight-arm pulldowns
  'row',
  'verticalPull',
  'shrug',
  'backExtension',
  'scapular', // Y, T and W raises, wall angels, shoulder-blade work
  'overheadPress',
  'lateralRaise',
  'frontRaise',
  'rearDelt', // reverse flies, face pulls, pull-aparts
  'uprightRow',
  'rotatorCuff',
  'curl',
  'tricepsExtension',
  'tricepsPress', // close-grip presses, diamond push-ups, bench dips
  'forearm',
  'crunch',
  'legRaise',
  'plank', // resisting an arch: planks, dead bugs, bird dogs, rollouts
  'sideCore', // side planks and side bends
  'rotation', // twists, chops and resisting a twist
  'carry',
  'steadyCardio', // one long effort, which can log a distance
  'cardioDrill', // short efforts on the spot
  'conditioning', // short efforts with a load
  'dynamicMobility', // moving drills, fit for a warm-up
  'stretch', // held, fit for a cool-down
  'release', // roller work
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const IMPLEMENTS = [
  'none',
  'dumbbell',
  'barbell',
  'kettlebell',
  'plate',
  'smith',
  'band',
  'roller',
  'strap',
] as const;
export type Implement = (typeof IMPLEMENTS)[number];

/** Things outside the seven toggles. A wall, chair, step, towel, door, rack or the outdoors is assumed. */
export const EXTRAS = [
  'pullUpBar',
  'dipBars',
  'lowBar',
  'jumpRope',
  'bike',
  'rower',
  'treadmill',
  'ezBar',
  'trapBar',
  'landmine',
  'abWheel',
  'stabilityBall',
  'medicineBall',
  'plyoBox',
] as const;
export type Extra = (typeof EXTRAS)[number];

/** The lowest position that the move reaches: a burpee is `plank`, a wall or incline push-up is `standing`. */
export const RAISED_POSITIONS = [
  'standing',
  'seated',
  'reclined',
  'benchSupine',
  'benchProne',
  'hanging',
] as const;
export const FLOOR_POSITIONS = [
  'floorSeated',
  'kneeling',
  'allFours',
  'plank',
  'supine',
  'prone',
  'sideLying',
] as const;
export type Position = (typeof RAISED_POSITIONS)[number] | (typeof FLOOR_POSITIONS)[number];

export const JOINTS = ['knee', 'lowBack', 'shoulder', 'wrist', 'elbow', 'neck', 'hip', 'ankle'] as const;
export type Joint = (typeof JOINTS)[number];

export const TRAITS = [
  'overhead', // load, or the body's weight, on arms above the head
  'kneels', // weight on a knee
  'leansLow', // a plank with the hands on a chair or a low bar, where a slip ends on the floor
  'explosive',
  'roundsSpine', // loaded or end-range forward bending
  'twistsSpine',
  'deepHipBend', // thigh past 90 degrees, or crossed over the body
  'unsteady', // on one leg without support, upside down, or otherwise a fall risk
  'travels', // needs more room than a mat
] as const;
export type Trait = (typeof TRAITS)[number];
