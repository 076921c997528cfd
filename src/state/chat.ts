import { useSyncExternalStore } from 'react';
import type { ChatMessage } from '@/training/records';
import { database } from './database';
import { readMessages } from './messages';

let snapshot: readonly ChatMessage[] = [];
let isStale = true;

// Subscribed before any screen, so that the mark is set by the time that they read.
database.store.subscribe(() => (isStale = true));

/** The stored thread. It keeps its identity through writes to other data, so ticking a set redraws no chat. */
export function getChat(): readonly ChatMessage[] {
  if (!isStale) return snapshot;
  isStale = false;
  const stored = readMessages();
  if (stored.length !== snapshot.length || stored.some((message, index) => message !== snapshot[index])) {
    snapshot = stored;
  }
  return snapshot;
}

export function useChat(): readonly ChatMessage[] {
  return useSyncExternalStore(database.store.subscribe, getChat);
}
