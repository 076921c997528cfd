import { z } from 'zod';
import { EXTRAS, IMPLEMENTS, JOINTS } from '@/catalog/tags';

export const FOCUSES = [
  'fullBody',
  'upperBody',
  'push',
  'pull',
  'chest',
  'upperChest',
  'back',
  'lats',
  'upperBack',
  'traps',
  'lowerBack',
  'shoulders',
  'sideDelts',
  'rearDelts',
  'rotatorCuff',
  'arms',
  'biceps',
  'triceps',
  'forearms',
  'legs',
  'glutes',
  'quads',
  'hamstrings',
  'calves',
  'innerThighs',
  'outerHips',
  'hips',
  'posteriorChain',
  'core',
  'obliques',
  'lowerAbs',
  'neck',
  'posture',
  'balance',
  'power',
  'cardio',
  'steadyCardio',
  'mobility',
] as const;
export type Focus = (typeof FOCUSES)[number];

export const GOALS = ['general', 'strength', 'size', 'endurance', 'fatLoss', 'conditioning'] as const;
export type Goal = (typeof GOALS)[number];

export const CONDITIONS = [
  'noJumping',
  'noFloor',
  'noKneeling',
  'noOverhead',
  'noLying',
  'noTwisting',
  'noBending',
  'seatedOnly',
  'standingOnly',
  'smallSpace',
  'pregnancy',
  'osteoporosis',
  'older',
  'unsteady',
  'hipReplacement',
  'youth',
  'postnatal',
  'offFeet',
  'outdoors',
  'noRack',
] as const;
export type Condition = (typeof CONDITIONS)[number];

export const GEAR = [...IMPLEMENTS.filter(implement => implement !== 'none'), 'bench'] as const;

export type Gear = (typeof GEAR)[number];

const level = z.union([z.literal(1), z.literal(2), z.literal(3)]);
export type Level = z.infer<typeof level>;

/** Before an avoided name, it leaves that move's easier versions open. */
export const FULL_VERSION = 'full ';

/** What holds from one request to the next, until the trainee lifts it. */
export const limitsSchema = z.object({
  joints: z.array(z.enum(JOINTS)),
  conditions: z.array(z.enum(CONDITIONS)),
  /** Exercises as the trainee named them: "lunge" covers every lunge. */
  avoided: z.array(z.string()),
  /** All that is at hand, when the trainee narrowed it. Empty means the body alone. */
  onlyGear: z.array(z.enum(GEAR)).optional(),
  missingGear: z.array(z.enum(GEAR)),
  extras: z.array(z.enum(EXTRAS)),
  level: level.optional(),
  /** The time that the trainee usually has. */
  minutes: z.number().positive().optional(),
});
export type Limits = z.infer<typeof limitsSchema>;

export const NO_LIMITS: Limits = { joints: [], conditions: [], avoided: [], missingGear: [], extras: [] };

export function sameLimits(first: Limits, second: Limits): boolean {
  return JSON.stringify(limitsSchema.parse(first)) === JSON.stringify(limitsSchema.parse(second));
}

const count = z.number().int().nonnegative().optional();
const schemeSchema = z.object({
  sets: count,
  reps: count,
  seconds: count,
  restSec: count,
  eachSide: z.boolean().optional(),
});
/** Numbers that the trainee gave. */
export type Scheme = z.infer<typeof schemeSchema>;

/** One workout as it was asked for. */
export const briefSchema = z.object({
  focus: z.array(z.enum(FOCUSES)),
  skipped: z.array(z.enum(FOCUSES)),
  /** Stretching, warming up or cooling down the focus areas, in place of training them. */
  style: z.enum(['training', 'stretch', 'warmUp']),
  minutes: z.number().positive().optional(),
  goal: z.enum(GOALS),
  effort: z.enum(['gentle', 'hard']).optional(),
  /** `mostReps` is what the trainee says they can do of it. A hint is the coach's own idea for their sport. */
  wanted: z.array(
    z.object({ name: z.string(), scheme: schemeSchema, mostReps: count, isHint: z.boolean().optional() }),
  ),
  preferredGear: z.array(z.enum(GEAR)),
  scheme: schemeSchema,
  count,
  /** Minutes, or 0 for none. Left out, the length of the workout decides. */
  warmUp: z.number().optional(),
  coolDown: z.number().optional(),
  format: z.enum(['circuit', 'superset', 'tabata', 'emom', 'amrap', 'yoga', 'pilates', 'runWalk']).optional(),
  limits: limitsSchema,
});
export type Brief = z.infer<typeof briefSchema>;

export const OPEN_BRIEF: Brief = {
  focus: [],
  skipped: [],
  style: 'training',
  goal: 'general',
  wanted: [],
  preferredGear: [],
  scheme: {},
  limits: NO_LIMITS,
};

/** An earlier request, with whatever this message says laid over it. */
export function laidOver(earlier: Brief, said: Brief): Brief {
  const fields = Object.entries(said).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(OPEN_BRIEF[key as keyof Brief]),
  );
  const otherArea = said.focus.length > 0 ? { wanted: [], skipped: [], style: said.style } : {};
  return { ...earlier, ...otherArea, ...Object.fromEntries(fields), limits: said.limits };
}
