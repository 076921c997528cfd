import { z } from 'zod';
import { type ChatMessage, chatMessageSchema } from '@/training/records';
import { mapInSteps, type Steps } from '@/training/steps';
import type { Store } from './store';

const LENGTH_KEY = 'chat';
const MESSAGE_PREFIX = 'chat/';
const lengthSchema = z.int().min(0);

/** How many messages the Coach screen reads at a time. */
export const CHAT_PAGE = 40;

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

  /** The whole thread, oldest first. */
  *readAll(): Steps<ChatMessage[]> {
    const positions = Array.from({ length: this.length() }).keys();
    const found = yield* mapInSteps(positions, position => this.at(position));
    return found.filter(message => message !== undefined);
  }

  /** The last few, less the replies at their head whose request is further back, so that no programme is cut in two. */
  wholeTurns(last: number): ChatMessage[] {
    const messages = this.messages(last);
    const firstRequest = messages.findIndex(({ role }) => role === 'user');
    return last < this.length() && firstRequest > 0 ? messages.slice(firstRequest) : messages;
  }

  find(id: string): ChatMessage | undefined {
    return this.at(this.positionOf(id));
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

  /** Puts each message in the place of the one with its id. */
  update(messages: readonly ChatMessage[]): void {
    this.store.transact(() => {
      for (const message of messages) {
        chatMessageSchema.parse(message);
        const position = this.positionOf(message.id);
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

  length(): number {
    const stored = this.store.readDerived(LENGTH_KEY, lengthSchema);
    if (stored !== undefined) return stored;
    const length = this.store
      .keysUnder(MESSAGE_PREFIX)
      .reduce((longest, key) => Math.max(longest, Number(key.slice(MESSAGE_PREFIX.length)) + 1 || 0), 0);
    this.store.repair(() => this.store.write(LENGTH_KEY, length));
    return length;
  }

  private at(position: number): ChatMessage | undefined {
    return this.store.read(MESSAGE_PREFIX + position, chatMessageSchema);
  }

  /** Searches from the newest, so it goes no further back than the trainee has scrolled. -1 if it is not there. */
  private positionOf(id: string): number {
    let position = this.length() - 1;
    while (position >= 0 && this.at(position)?.id !== id) position--;
    return position;
  }
}
