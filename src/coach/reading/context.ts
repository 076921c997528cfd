import { millisecondsInHour } from 'date-fns/constants';
import { lastDiscussed } from '../answers/formSubject';
import { recentCards } from '../memory';
import type { Context } from '../reader/labels';
import type { Situation } from '../turn';

const CARD_STAYS_CURRENT_MS = 6 * millisecondsInHour;

export function contextOf({ chat, now }: Situation): Context {
  const [card] = recentCards(chat);
  if (lastDiscussed(chat)) return 'move';
  if (chat.at(-1)?.memory?.shownPlanId) return 'card';
  return card && now.getTime() - Date.parse(card.planDraft.updatedAt) < CARD_STAYS_CURRENT_MS
    ? 'card'
    : 'new';
}
