import { z } from 'zod';
import { EQUIPMENT } from './equipment';
import { type Bounds, PLAN_LIMITS, SET_LIMITS } from './limits';
import { WEIGHT_UNITS } from './units';

// Each record is declared once, here. Storage and import check against these schemas and drop any
// other field, so a new field must be added to its schema, and be optional so that older data opens.

export const SCHEMA_VERSION = 1;

/** Other writers put null where we leave a field out. */
function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z.preprocess(value => value ?? undefined, schema.optional()).optional();
}

const decimal = ({ min, max }: Bounds): z.ZodNumber => z.number().min(min).max(max);
const whole = ({ min, max }: Bounds): z.ZodInt => z.int().min(min).max(max);

const id = z.string().regex(/^[\w.:-]{1,100}$/, 'Expected an id of letters, digits and dashes');
const exerciseId = z.string().min(1).max(200);
const moment = z.iso.datetime({
  offset: true,
  local: true,
  error: 'Expected a time like 2026-03-10T18:40:00Z',
});
const count = z.int().min(0);

export const planItemSchema = z.object({
  exerciseId,
  order: count,
  sets: whole(PLAN_LIMITS.sets),
  targetReps: optional(whole(PLAN_LIMITS.reps)),
  targetSeconds: optional(whole(PLAN_LIMITS.seconds)),
  restSec: whole(PLAN_LIMITS.restSec),
  note: optional(z.string()),
});
export type PlanItem = z.infer<typeof planItemSchema>;

export const planSchema = z.object({
  id,
  name: z.string().min(PLAN_LIMITS.nameLength.min).max(PLAN_LIMITS.nameLength.max),
  kind: z.enum(['plan', 'favorites']),
  source: z.enum(['coach', 'manual', 'session']),
  items: z.array(planItemSchema),
  createdAt: moment,
  updatedAt: moment,
});
export type Plan = z.infer<typeof planSchema>;

const setLogSchema = z.object({
  index: count,
  weightKg: optional(decimal(SET_LIMITS.weightKg)),
  reps: optional(whole(SET_LIMITS.reps)),
  durationSec: optional(whole(SET_LIMITS.durationSec)),
  distanceM: optional(decimal(SET_LIMITS.distanceM)),
  done: z.boolean(),
  completedAt: optional(moment),
});
export type SetLog = z.infer<typeof setLogSchema>;

const sessionEntrySchema = z.object({
  exerciseId,
  order: count,
  // Targets, rest and note are copied at Start, since the plan may later change or never be saved.
  targetReps: planItemSchema.shape.targetReps,
  targetSeconds: planItemSchema.shape.targetSeconds,
  restSec: optional(planItemSchema.shape.restSec),
  note: planItemSchema.shape.note,
  skipped: optional(z.boolean()),
  sets: z.array(setLogSchema),
});
export type SessionEntry = z.infer<typeof sessionEntrySchema>;

export const sessionSchema = z.object({
  id,
  planId: optional(id),
  name: z.string(),
  startedAt: moment,
  endedAt: optional(moment),
  status: z.enum(['active', 'finished', 'discarded']),
  entries: z.array(sessionEntrySchema),
  /** The rest under way. An end time stays right through a locked screen or a force-close. */
  rest: optional(z.object({ startedAt: moment, endsAt: moment })),
});
export type Session = z.infer<typeof sessionSchema>;

/** What a plan card shows beside its plan. */
const cardFactsSchema = z.object({
  /** Items that matched no exercise, or failed the equipment filter or a limit. */
  removed: count,
  /** Items cut to meet the time limit. */
  trimmed: count,
  /** What the coach understood, as short chips: "Legs", "30 min", "Easy on knees". */
  understood: z.array(z.string()),
  /** For an adjusted plan, its computed difference from the plan before. */
  changes: z.array(z.string()),
  /** The saved plan that this card adjusts, so that Save can offer to update it. */
  basePlanId: optional(id),
  /** Shared by the cards of a several-day programme, which are saved together. */
  programmeId: optional(id),
  /** Set once the card has been saved. */
  savedPlanId: optional(id),
});
export type CardFacts = z.infer<typeof cardFactsSchema>;

export const chatMessageSchema = z.object({
  id,
  role: z.enum(['user', 'coach']),
  text: z.string(),
  planDraft: optional(planSchema),
  createdAt: moment,
  status: z.enum(['done', 'stopped', 'error']),
  card: optional(cardFactsSchema),
  /** Demos that a text reply links; the first one plays in the reply. */
  exerciseIds: optional(z.array(exerciseId)),
  /** The coach's own notes for later turns. Stored as it is, and checked by the coach when read. */
  memory: optional(z.record(z.string(), z.unknown())),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const settingsSchema = z.object({
  equipment: z.array(z.enum(EQUIPMENT)).min(1),
  unit: z.enum(WEIGHT_UNITS),
  onboarded: z.boolean(),
  schemaVersion: z.int().min(1),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  equipment: ['bodyweight'],
  unit: 'kg',
  onboarded: false,
  schemaVersion: SCHEMA_VERSION,
};

export type Backup = {
  schemaVersion: number;
  exportedAt: string;
  settings: Settings;
  plans: Plan[];
  sessions: Session[];
  chat: ChatMessage[];
};

/** The id and time of a record that is being made, passed in so that the rules stay pure. */
export type Stamp = { id: string; at: string };
