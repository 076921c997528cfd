import type { Equipment } from './equipment';
import type { WeightUnit } from './units';

export const SCHEMA_VERSION = 1;

export type PlanItem = {
  exerciseId: string;
  order: number;
  sets: number;
  targetReps?: number;
  targetSeconds?: number;
  restSec: number;
  note?: string;
};

export type Plan = {
  id: string;
  name: string;
  kind: 'plan' | 'favorites';
  source: 'coach' | 'manual' | 'session';
  items: PlanItem[];
  createdAt: string;
  updatedAt: string;
};

export type SetLog = {
  index: number;
  weightKg?: number;
  reps?: number;
  durationSec?: number;
  distanceM?: number;
  done: boolean;
  completedAt?: string;
};

/** Targets, rest and note are copied at Start, since the plan may later change or never be saved. */
export type SessionEntry = Partial<Pick<PlanItem, 'targetReps' | 'targetSeconds' | 'restSec' | 'note'>> & {
  exerciseId: string;
  order: number;
  sets: SetLog[];
};

export type Session = {
  id: string;
  planId?: string;
  name: string;
  startedAt: string;
  endedAt?: string;
  status: 'active' | 'finished' | 'discarded';
  entries: SessionEntry[];
};

/** What a plan card shows beside its plan. */
export type CardFacts = {
  /** Items that matched no exercise, or failed the equipment filter or a limit. */
  removed: number;
  /** Items cut to meet the time limit. */
  trimmed: number;
  /** What the coach understood, as short chips: "Legs", "30 min", "Easy on knees". */
  understood: string[];
  /** For an adjusted plan, its computed difference from the plan before. */
  changes: string[];
  /** The saved plan that this card adjusts, so that Save can offer to update it. */
  basePlanId?: string;
  /** Shared by the cards of a several-day programme, which are saved together. */
  programmeId?: string;
  /** Set once the card has been saved. */
  savedPlanId?: string;
};

export type ChatMessage = {
  id: string;
  role: 'user' | 'coach';
  text: string;
  planDraft?: Plan;
  createdAt: string;
  status: 'done' | 'stopped' | 'error';
  card?: CardFacts;
  /** Demos that a text reply links; the first one plays in the reply. */
  exerciseIds?: string[];
  /** The coach's own notes for later turns. Stored as it is, and checked by the coach when read. */
  memory?: Record<string, unknown>;
};

export type Settings = {
  equipment: Equipment[];
  unit: WeightUnit;
  onboarded: boolean;
  schemaVersion: number;
};

export type Backup = {
  schemaVersion: number;
  exportedAt: string;
  settings: Settings;
  plans: Plan[];
  sessions: Session[];
  chat: ChatMessage[];
};
