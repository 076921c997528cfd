import { create } from 'zustand';
import { memoryOf, RECENT_MESSAGES } from '@/coach/memory';
import { CHAT_PAGE } from '@/storage/thread';
import type { ChatMessage } from '@/training/records';
import { database, useStored } from './database';
import { readMessages } from './messages';

/** The last `count` messages of the thread, as it was at that revision and length. */
type Shown = { revision: object; length: number; count: number; messages: readonly ChatMessage[] };

let shown: Shown | undefined;

/** Changes to redraw the thread when it reaches further back, which the store does not hear of. */
const usePagesAdded = create(() => 0);

function readLast(count: number): Shown {
  const { chat } = database;
  return { revision: chat.revision(), length: chat.length(), count, messages: chat.wholeTurns(count) };
}

function currentlyShown(): Shown {
  shown ??= readLast(CHAT_PAGE);
  if (shown.revision !== database.chat.revision()) {
    // New messages push no old ones out, which would move the list. A cleared or imported chat starts afresh.
    const added = database.chat.length() - shown.length;
    shown = readLast(added >= 0 && added <= CHAT_PAGE ? shown.count + added : CHAT_PAGE);
  }
  return shown;
}

/** The end of the thread, as far back as it has been scrolled. Writes to other data neither read it again nor redraw it. */
export function getChat(): readonly ChatMessage[] {
  return currentlyShown().messages;
}

export function useChat(): readonly ChatMessage[] {
  usePagesAdded();
  return useStored(getChat);
}

export function showEarlierChat(): void {
  const { count, length } = currentlyShown();
  if (count >= length) return;
  shown = readLast(count + CHAT_PAGE);
  usePagesAdded.setState(pages => pages + 1);
}

/** The latest messages, if one carries the coach's memory. An imported chat may have none, and is read whole. */
export function chatForCoach(): readonly ChatMessage[] {
  const latest = readMessages(RECENT_MESSAGES);
  return latest.findLast(memoryOf) ? latest : readMessages();
}
