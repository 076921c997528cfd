import { type CardMessage, memoryOf, recentCards } from '../memory';
import type { Answer, Turn } from '../turn';
import { cardOf, draftOf } from './adjust';
import { changesBetween } from './changes';
import { enforceLimits } from './exerciseEdits';
import { cardSubject, limitsFor, savedSubject } from './subject';

/** Brings back the plan that the latest card changed. Asking again goes back one more. */
export function undo({ situation, memory }: Turn): Answer {
  const cards = recentCards(situation.chat);
  const { messageId, planId } = memoryOf(cards[0])?.undoesTo ?? {};
  const message: CardMessage | undefined = cards.find(card => card.id === messageId);
  const saved = situation.plans.find(plan => plan.id === planId);
  const earlier = message ? cardSubject(message) : saved && savedSubject(saved);
  if (!earlier) return { text: 'There is no earlier version of this plan to go back to.' };

  // Undoing a change does not lift a limit.
  const draft = enforceLimits(draftOf(earlier, limitsFor(earlier, memory.today), situation));
  if (draft.rows.length === 0)
    return { text: 'Nothing in the earlier version fits your equipment and limits now.' };
  const card = cardOf(draft, earlier, situation);
  const text =
    card.facts.changes.length > 0
      ? 'I went back as far as your limits allow. Tell me if one no longer holds.'
      : `I put ${earlier.plan.name} back as it was.`;
  return {
    text,
    card: {
      ...card,
      undoesTo: memoryOf(message)?.undoesTo,
      facts: { ...card.facts, changes: changesBetween(cards[0].planDraft.items, card.items) },
    },
  };
}
