import { z } from 'zod';
import { type ChatMessage, chatMessageSchema } from '@/training/records';
import type { Store } from './store';

const LENGTH_KEY = 'chat';
const MESSAGE_PREFIX = 'chat/';
const lengthSchema = z.int().min(0);

/** The chat, one key a message, so that appending does not cost the size of the thread. */
export class Thread {
  constructor(private readonly store: Store) {}

  /** Oldest first: the whole thread, or only its last few. */
  messages(last = Infinity): ChatMessage[] {
    const messages: ChatMessage[] = [];
    for (let position = this.length() - 1; position >= 0 && messages.length < last; position--) {
      const message = this.at(position);
      if (message) messages.push(message);
    }
    return messages.reverse();
  }

  /** Changes identity whenever the thread changes, and not when other data does. */
  revision(): object {
    // Reading the length may repair it, which is a change too.
    this.length();
    return this.store.revision(LENGTH_KEY);
  }

  append(messages: readonly ChatMessage[]): void {
    for (const message of messages) chatMessageSchema.parse(message);
    this.store.transact(() => {
      const length = this.length();
      messages.forEach((message, offset) => this.store.write(MESSAGE_PREFIX + (length + offset), message));
      this.store.write(LENGTH_KEY, length + messages.length);
    });
  }

  /** Puts each message in the place of the one with its id, searching from the newest. */
  update(messages: readonly ChatMessage[]): void {
    this.store.transact(() => {
      for (const message of messages) {
        chatMessageSchema.parse(message);
        let position = this.length() - 1;
        while (position >= 0 && this.at(position)?.id !== message.id) position--;
        if (position >= 0) this.store.write(MESSAGE_PREFIX + position, message);
      }
    });
  }

  clear(): void {
    this.store.transact(() => {
      for (let position = this.length() - 1; position >= 0; position--) {
        this.store.write(MESSAGE_PREFIX + position, undefined);
      }
      this.store.write(LENGTH_KEY, 0);
    });
  }

  private at(position: number): ChatMessage | undefined {
    return this.store.read(MESSAGE_PREFIX + position, chatMessageSchema);
  }

  length(): number {
    const stored = this.store.readDerived(LENGTH_KEY, lengthSchema);
    if (stored !== undefined) return stored;
    const length = this.store
      .keysUnder(MESSAGE_PREFIX)
      .reduce((longest, key) => Math.max(longest, Number(key.slice(MESSAGE_PREFIX.length)) + 1 || 0), 0);
    this.store.repair(() => this.store.write(LENGTH_KEY, length));
    return length;
  }
}
