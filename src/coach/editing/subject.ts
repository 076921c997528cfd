import type { Plan } from '@/training/records';
import type { Brief, Limits } from '../brief';
import { unique } from '../lists';
import { type CardMessage, type Memory, memoryOf } from '../memory';
import { briefBehind, rowsOf } from './draft';

/** The plan that an edit is about: a saved one, or the card of a message. */
export type Subject = {
  plan: Plan;
  brief: Brief;
  basePlanId?: string;
  /** How undo finds it again. */
  reference: NonNullable<Memory['undoesTo']>;
};

export function savedSubject(plan: Plan): Subject {
  return {
    plan,
    brief: briefBehind(rowsOf(plan.items)),
    basePlanId: plan.id,
    reference: { planId: plan.id },
  };
}

export function cardSubject(message: CardMessage): Subject {
  return {
    plan: message.planDraft,
    brief: memoryOf(message)?.brief ?? briefBehind(rowsOf(message.planDraft.items)),
    basePlanId: message.card?.savedPlanId ?? message.card?.basePlanId,
    reference: { messageId: message.id },
  };
}

/** The body's limits are the trainee's as they stand now; the gear is the plan's own. */
export function limitsFor({ brief }: Subject, standing: Limits): Limits {
  return {
    ...standing,
    onlyGear: brief.limits.onlyGear,
    missingGear: brief.limits.missingGear,
    avoided: unique([...standing.avoided, ...brief.limits.avoided]),
  };
}
