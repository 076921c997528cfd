import type { Plan, PlanItem } from '@/training/records';
import type { Brief, Limits } from '../brief';
import { unique } from '../lists';
import { type CardMessage, type Memory, memoryOf, RECENT_MESSAGES, recentCards } from '../memory';
import type { Trainee } from '../types';
import { briefBehind, rowsOf } from './draft';

/** The plan that an edit is about: a saved one, or the card of a message. */
export type Subject = {
  plan: Plan;
  brief: Brief;
  basePlanId?: string;
  /** How undo finds it again. */
  reference: NonNullable<Memory['undoesTo']>;
  /** The version that it changed or replaced. */
  undoesTo?: Memory['undoesTo'];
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
    undoesTo: memoryOf(message)?.undoesTo,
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

/** The latest card, or a saved plan that was talked about since. */
export function subjectInView({ chat, plans }: Trainee): Subject | undefined {
  const latest = chat
    .slice(-RECENT_MESSAGES)
    .findLast(message => message.planDraft ?? message.memory?.shownPlanId);
  const shown = plans.find(plan => plan.id === latest?.memory?.shownPlanId);
  const [card] = recentCards(chat);
  return shown ? savedSubject(shown) : card && cardSubject(card);
}

/** The versions that led to this one, latest first. */
export function earlierVersions(subject: Subject, trainee: Trainee): Subject[] {
  const { messageId, planId } = subject.undoesTo ?? {};
  const cards = recentCards(trainee.chat);
  // Only an older card will do, so that an imported chat cannot lead in a circle.
  const older = cards.slice(cards.findIndex(card => card.id === subject.reference.messageId) + 1);
  const message = older.find(card => card.id === messageId);
  const saved = trainee.plans.find(plan => plan.id === planId);
  const earlier = message ? cardSubject(message) : saved && savedSubject(saved);
  return earlier ? [earlier, ...earlierVersions(earlier, trainee)] : [];
}

/** What earlier versions held and this one does not, latest first. */
export function itemsTakenOut(subject: Subject, trainee: Trainee): PlanItem[] {
  const kept = subject.plan.items.map(item => item.exerciseId);
  return earlierVersions(subject, trainee).flatMap(({ plan }) =>
    plan.items.filter(item => !kept.includes(item.exerciseId)),
  );
}
