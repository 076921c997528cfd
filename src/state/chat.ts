import { memoryOf } from '@/coach/memory';
import type { ChatMessage } from '@/training/records';
import { database, useStored } from './database';
import { readMessages } from './messages';

/** As far back as the coach looks for a card. */
const COACH_REACH = 40;

let snapshot: { revision: object; messages: readonly ChatMessage[] } | undefined;

/** The stored thread. Writes to other data neither read it again nor redraw it. */
export function getChat(): readonly ChatMessage[] {
  const revision = database.chat.revision();
  if (snapshot?.revision !== revision) snapshot = { revision, messages: readMessages() };
  return snapshot.messages;
}

/** The latest messages, if one carries the coach's memory. An imported chat may have none, and is read whole. */
export function chatForCoach(): readonly ChatMessage[] {
  const latest = readMessages(COACH_REACH);
  return latest.findLast(memoryOf) ? latest : readMessages();
}

export function useChat(): readonly ChatMessage[] {
  return useStored(getChat);
}
