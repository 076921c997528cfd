import type { Exercise } from '@/catalog/exercise';
import type { ChatMessage } from '@/training/records';
import { type CardMessage, recall } from '../memory';
import type { Situation } from '../turn';
import { cardOf, draftOf, withinLimit } from './adjust';
import { type Draft, replaced } from './draft';
import { alternativesTo } from './exerciseEdits';
import { cardSubject, limitsFor } from './subject';

const MOST_ALTERNATIVES = 4;
const MOST_OF_A_FAMILY = 2;

function draftFor(message: CardMessage, situation: Situation): Draft {
  const subject = cardSubject(message);
  return draftOf(subject, limitsFor(subject, recall(situation.chat, situation.now).today), situation);
}

const rowAt = (
  { rows }: Draft,
  { planDraft }: CardMessage,
  index: number,
): Draft['rows'][number] | undefined =>
  rows.filter(row => row.exercise.id === planDraft.items[index]?.exerciseId)[
    planDraft.items.slice(0, index).filter(item => item.exerciseId === planDraft.items[index].exerciseId)
      .length
  ];

export function alternativesOn(message: CardMessage, index: number, situation: Situation): Exercise[] {
  const draft = draftFor(message, situation);
  const row = rowAt(draft, message, index);
  const isVaried = (exercise: Exercise, place: number, all: Exercise[]): boolean =>
    all.slice(0, place).filter(other => other.familyId === exercise.familyId).length < MOST_OF_A_FAMILY;
  return row ? alternativesTo(row, draft).filter(isVaried).slice(0, MOST_ALTERNATIVES) : [];
}

export function swapOn(
  message: CardMessage,
  index: number,
  exercise: Exercise,
  situation: Situation,
): ChatMessage {
  const draft = draftFor(message, situation);
  const row = rowAt(draft, message, index);
  if (!row) return message;
  const swapped = withinLimit(
    { ...draft, rows: draft.rows.map(other => (other === row ? replaced(row, exercise, draft) : other)) },
    false,
  );
  const subject = cardSubject(message);
  const { items, facts } = cardOf(swapped, subject, situation);
  const { savedPlanId, ...earlier } = message.card ?? facts;
  return {
    ...message,
    planDraft: { ...message.planDraft, items, updatedAt: situation.now.toISOString() },
    // A card that was saved can be saved again, over that plan.
    card: {
      ...earlier,
      changes: [...(message.card?.changes ?? []), ...facts.changes],
      ...(savedPlanId ? { basePlanId: savedPlanId } : {}),
    },
  };
}
