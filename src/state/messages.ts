import type { ChatMessage } from '@/training/records';
import { commit, database } from './database';

/** Oldest first: the whole thread, or only its last few. Each message is parsed once and then cached. */
export function readMessages(last?: number): ChatMessage[] {
  return database.chat.messages(last);
}

export function appendMessages(messages: readonly ChatMessage[]): boolean {
  return commit(() => database.chat.append(messages));
}

/** Puts each message in the place of the stored one with its id. */
export function updateMessages(messages: readonly ChatMessage[]): boolean {
  return commit(() => database.chat.update(messages));
}

export function clearMessages(): boolean {
  const isCleared = commit(() => database.chat.clear());
  if (isCleared) database.store.scrub();
  return isCleared;
}
