import { type CardMessage, latestProgramme, memoryOf, recentCards } from '../memory';
import type { Answer, Turn } from '../turn';
import { cardOf, draftOf } from './adjust';
import { changesBetween } from './changes';
import { enforceLimits } from './exerciseEdits';
import { reissued } from './reissue';
import { cardSubject, limitsFor, savedSubject } from './subject';

function undone(latest: CardMessage | undefined, { situation, memory }: Turn): Answer {
  const cards = recentCards(situation.chat);
  const { messageId, planId } = memoryOf(latest)?.undoesTo ?? {};
  const message: CardMessage | undefined = cards.find(card => card.id === messageId);
  const saved = situation.plans.find(plan => plan.id === planId);
  const earlier = message ? cardSubject(message) : saved && savedSubject(saved);
  if (!latest || !earlier) return { text: 'There is no earlier version of this plan to go back to.' };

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
      facts: { ...card.facts, changes: changesBetween(latest.planDraft.items, card.items) },
    },
  };
}

/** Brings back the plan, or the programme, that the latest reply changed. Asking again goes back one more. */
export function undo(turn: Turn, newId: () => string): Answer[] {
  const { chat } = turn.situation;
  const days = latestProgramme(chat).map(day => ({ subject: cardSubject(day), answer: undone(day, turn) }));
  return days.some(({ answer }) => answer.card)
    ? reissued(days, newId())
    : [undone(recentCards(chat).at(0), turn)];
}
