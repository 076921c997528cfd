import type { ChatMessage } from '@/training/records';
import { database, useStored } from './database';
import { readMessages } from './messages';

let snapshot: { revision: object; messages: readonly ChatMessage[] } | undefined;

/** The stored thread. Writes to other data neither read it again nor redraw it. */
export function getChat(): readonly ChatMessage[] {
  const revision = database.chat.revision();
  if (snapshot?.revision !== revision) snapshot = { revision, messages: readMessages() };
  return snapshot.messages;
}

export function useChat(): readonly ChatMessage[] {
  return useStored(getChat);
}
