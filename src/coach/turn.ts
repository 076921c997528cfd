import type { CardFacts, PlanItem } from '@/training/records';
import type { Brief } from './brief';
import type { Sentence } from './language/sentence';
import { take } from './lists';
import { type Memory, recentCards } from './memory';
import type { Model } from './model/model';
import type { Chooser } from './planning/ranking';
import type { Gist } from './reader/gist';
import type { ReplyProgress, Trainee } from './types';

/** The trainee at a moment. */
export type Situation = Trainee & { now: Date };

/** One message being answered. */
export type Turn = {
  message: string;
  sentence: Sentence;
  gist: Gist;
  situation: Situation;
  /** As it stood before this message. */
  memory: Memory;
  model: Model;
  report: (progress: ReplyProgress) => void;
};

export type Card = {
  name: string;
  items: PlanItem[];
  brief: Brief;
  facts: CardFacts;
  undoesTo?: Memory['undoesTo'];
};

/** One message of a reply. */
export type Answer = {
  text: string;
  card?: Card;
  exerciseIds?: string[];
  /** The exercise that the text is about, when it links no demo or only others'. */
  subjectId?: string;
  /** The saved plan that the text is about, which the next message may change without naming it. */
  shownPlanId?: string;
  /** The text asks a question, and the next message completes this one. */
  isQuestion?: boolean;
};

const REMEMBERED_CARDS = 2;
const FAMILIAR_EXERCISES = 60;

export function chooserFor(brief: Brief, { settings, chat, log }: Trainee): Chooser {
  const recent = recentCards(chat).slice(0, REMEMBERED_CARDS);
  return {
    brief,
    equipment: settings.equipment,
    logged: new Set(take(log.exerciseIds(), (_, taken) => taken < FAMILIAR_EXERCISES)),
    seen: new Set(recent.flatMap(card => card.planDraft.items.map(item => item.exerciseId))),
    seed: chat.slice(-REMEMBERED_CARDS).reduce((sum, { text }) => sum + text.length, 0),
  };
}
