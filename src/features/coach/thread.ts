import { estimateMinutes } from '@/training/estimate';
import type { ChatMessage } from '@/training/records';

/** A request with its replies. An imported chat may open with replies that have no request. */
export type Turn = { id: string; request?: ChatMessage; replies: ChatMessage[] };

export function turnsOf(chat: readonly ChatMessage[]): Turn[] {
  const turns: Turn[] = [];
  for (const message of chat) {
    if (message.role === 'user') turns.push({ id: message.id, request: message, replies: [] });
    else if (turns.length === 0) turns.push({ id: message.id, replies: [message] });
    else turns[turns.length - 1].replies.push(message);
  }
  return turns;
}

export function isUnfinished({ replies }: Turn): boolean {
  return replies.at(-1)?.status !== 'done';
}

export type FollowUp = 'undo' | 'harder' | 'easier' | 'shorter' | 'longer' | 'different';

const SHORTEST_TO_SHORTEN_MINUTES = 20;

/** None for a programme, where one tap would change every day. */
export function followUpsOf({ replies }: Turn): FollowUp[] {
  const cards = replies.filter(reply => reply.planDraft);
  if (cards.length !== 1) return [];
  const [{ planDraft, card }] = cards;
  const length = estimateMinutes(planDraft!.items) >= SHORTEST_TO_SHORTEN_MINUTES ? 'shorter' : 'longer';
  return [...(card?.changes.length ? (['undo'] as const) : []), 'harder', 'easier', length, 'different'];
}

export type TextLine = { marker?: string; text: string; startsParagraph: boolean };

/** The coach writes plain text in which a line may open with "• " or "1. ". */
export function linesOf(text: string): TextLine[] {
  return text
    .trim()
    .split(/\r?\n/)
    .flatMap((line, index, lines) => {
      const [, marker, rest] = /^(?:(•|\d{1,2}\.) )?(.*)$/s.exec(line.trim())!;
      return rest ? [{ marker, text: rest, startsParagraph: lines[index - 1]?.trim() === '' }] : [];
    });
}
