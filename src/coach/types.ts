import type { Exercise } from '@/catalog/exercise';
import type { ChatMessage, Plan, PlanItem, Settings } from '@/training/records';
import type { TrainingLog } from '@/training/trainingLog';
import type { CoachEngine } from './engine';

/** All that the coach knows of the trainee. */
export type Trainee = {
  settings: Settings;
  plans: readonly Plan[];
  /** The stored thread, oldest first, without the message being sent. */
  chat: readonly ChatMessage[];
  log: TrainingLog;
};

/** A reply in the making. It never holds raw model output. */
export type ReplyProgress = {
  understood: string[];
  /** The card's rows so far. */
  items: PlanItem[];
};

export type Reply = {
  /** One coach message, or one a day for a programme. Stop, a timeout and an error give one too. */
  messages: ChatMessage[];
  promptTokens: number;
  outputTokens: number;
};

export type CoachSetup = { engine: CoachEngine; now: () => Date; newId: () => string };

export type Coach = {
  /** Call when the Coach screen opens and when equipment changes. */
  prepare(settings: Settings): Promise<void>;
  /** Never rejects for text within the message limit. */
  reply(text: string, trainee: Trainee, onProgress?: (progress: ReplyProgress) => void): Promise<Reply>;
  stop(): void;
  /** A few exercises that could take the place of one row of a card. */
  alternatives(message: ChatMessage, itemIndex: number, trainee: Trainee): Exercise[];
  /** The same message with that row swapped, to be stored in its place. */
  swap(message: ChatMessage, itemIndex: number, exerciseId: string, trainee: Trainee): ChatMessage;
};
