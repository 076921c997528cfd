import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import type { ChatMessage, Plan } from '@/training/records';
import { briefSchema, limitsSchema, NO_LIMITS, sameLimits } from './brief';
import { parseSentence, type Sentence } from './language/sentence';
import { readLimits } from './reading/readLimits';

/** How long "today" lasts: a hotel room, a taken bench, a warning sign. */
const TODAY_MS = 16 * millisecondsInHour;
/** How far back "it" and "the second one" can reach. */
export const RECENT_MESSAGES = 40;

/** Each coach message carries all of this forward, so that a turn never reads the whole chat. */
const memorySchema = z.object({
  lasting: limitsSchema,
  today: limitsSchema,
  /** When `today` last changed. */
  todaySince: z.number(),
  /** A red flag that has not been cleared. */
  alarm: z.object({ kind: z.string(), since: z.number() }).optional(),
  /** What this message's card was made from. */
  brief: briefSchema.optional(),
  /** The plan that this message's card changed or replaced, for undo. */
  undoesTo: z.object({ messageId: z.string().optional(), planId: z.string().optional() }).optional(),
  /** The exercise that this reply was about, when it linked no demo or only others'. */
  subjectId: z.string().optional(),
  /** The saved plan that this reply was about. */
  shownPlanId: z.string().optional(),
  /** The message that this reply asked a question about. */
  awaiting: z.string().optional(),
});
export type Memory = z.infer<typeof memorySchema>;

export function memoryOf(message: ChatMessage | undefined): Memory | undefined {
  return message?.memory && memorySchema.safeParse(message.memory).data;
}

/** Stored data is plain JSON, which has no undefined. */
export function storable(memory: Memory): Record<string, unknown> {
  return JSON.parse(JSON.stringify(memory)) as Record<string, unknown>;
}

export function afterHearing(memory: Memory, sentence: Sentence, at: number): Memory {
  const today = readLimits(sentence, memory.today, 'today');
  const todaySince = sameLimits(today, memory.today) ? memory.todaySince : at;
  const stated = { ...sentence, marks: sentence.marks.filter(mark => !mark.isGuess) };
  return { ...memory, lasting: readLimits(stated, memory.lasting, 'lasting'), today, todaySince };
}

/** What the chat has left standing. Messages that no reply has noted, as in an imported chat, are read now. */
export function recall(chat: readonly ChatMessage[], now: Date): Memory {
  const noted = chat.findLastIndex(message => memoryOf(message));
  const start: Memory = memoryOf(chat[noted]) ?? { lasting: NO_LIMITS, today: NO_LIMITS, todaySince: 0 };
  const { lasting, today, todaySince, alarm, awaiting } = chat
    .slice(noted + 1)
    .filter(message => message.role === 'user' && !/^\W*(how|why|what|where)\b/i.test(message.text))
    .reduce(
      (memory, message) => afterHearing(memory, parseSentence(message.text), Date.parse(message.createdAt)),
      start,
    );
  const isFresh = (since: number): boolean => now.getTime() - since < TODAY_MS;
  return {
    lasting,
    today: isFresh(todaySince) ? today : lasting,
    todaySince,
    alarm: alarm && isFresh(alarm.since) ? alarm : undefined,
    awaiting,
  };
}

export type CardMessage = ChatMessage & { planDraft: Plan };

/** Newest first. */
export function recentCards(chat: readonly ChatMessage[]): CardMessage[] {
  return chat
    .slice(-RECENT_MESSAGES)
    .filter((message): message is CardMessage => message.planDraft !== undefined)
    .reverse();
}

/** The days of the programme that a card belongs to, in order: by default the latest card. None when it stands alone. */
export function latestProgramme(chat: readonly ChatMessage[], messageId?: string): CardMessage[] {
  const cards = recentCards(chat);
  const id = cards.find(card => card.id === (messageId ?? card.id))?.card?.programmeId;
  return id ? cards.filter(({ card }) => card?.programmeId === id).reverse() : [];
}
