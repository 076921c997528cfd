import { newStamp } from '@/device/ids';
import { fittedName, newPlan, withPlan } from '@/training/plans';
import type { ChatMessage, Plan } from '@/training/records';
import { commit, database } from './database';

const NO_FACTS = { removed: 0, trimmed: 0, understood: [], changes: [] };

/** The card itself, or all the days of its programme. */
export function cardsSavedWith(message: ChatMessage, siblings: readonly ChatMessage[]): ChatMessage[] {
  const programmeId = message.card?.programmeId;
  return programmeId ? siblings.filter(({ card }) => card?.programmeId === programmeId) : [message];
}

/** Undefined again once that plan is deleted, so that the card can be saved anew. */
export function savedPlanOf({ card }: ChatMessage, plans: readonly Plan[]): Plan | undefined {
  return plans.find(({ id }) => id === card?.savedPlanId);
}

export function basePlanOf({ card }: ChatMessage, plans: readonly Plan[]): Plan | undefined {
  return plans.find(({ id }) => id === card?.basePlanId);
}

/** "Leg Day 2": the trainee tells plans apart by name, and so does the coach. */
function unusedName(wanted: string, others: readonly Plan[]): string {
  const taken = new Set(others.map(({ name }) => name.toLowerCase()));
  let name = wanted;
  for (let copy = 2; taken.has(name.toLowerCase()); copy += 1) name = fittedName(wanted, ` ${copy}`);
  return name;
}

function saveCard(message: ChatMessage, updatesBase: boolean): void {
  const plans = database.plans();
  const draft = message.planDraft;
  if (!draft || savedPlanOf(message, plans)) return;

  const base = updatesBase ? basePlanOf(message, plans) : undefined;
  const name = unusedName(
    draft.name,
    plans.filter(plan => plan !== base),
  );
  const stamp = newStamp();
  const plan = base
    ? { ...base, name, items: draft.items, updatedAt: stamp.at }
    : newPlan({ ...draft, name }, stamp);
  database.savePlans(withPlan(plans, plan));
  database.chat.update([
    {
      ...message,
      planDraft: { ...draft, name },
      card: { ...NO_FACTS, ...message.card, savedPlanId: plan.id },
    },
  ]);
}

/** All or nothing, and once a card. `update` overwrites the plans that the cards adjust. */
export function saveCards(cards: readonly ChatMessage[], mode: 'update' | 'asNew'): boolean {
  // Read again from the store: a second tap may arrive before the screen has redrawn.
  const stored = cards.flatMap(({ id }) => database.chat.find(id) ?? []);
  return commit(() => stored.forEach(message => saveCard(message, mode === 'update')));
}
