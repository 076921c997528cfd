import { estimateMinutes } from '@/training/estimate';
import { subjectsOf } from '../answers/formSubject';
import type { Focus } from '../brief';
import { newNameIn } from '../editing/adjust';
import { rowsOf } from '../editing/draft';
import type { Edit } from '../editing/edits';
import { readEdits } from '../editing/readEdits';
import { savedSubject, type Subject } from '../editing/subject';
import { marksOf, outlineOf } from '../language/sentence';
import { belongsTo } from '../planning/areas';
import { type Intent, type Reading, type Rule, changesLimits } from './reading';

const CARD_STAYS_CURRENT_MS = 6 * 3_600_000;

const editOf = (subject: Subject, { sentence }: Reading): Extract<Intent, { kind: 'edit' }> => ({
  kind: 'edit',
  subject,
  reading: readEdits(sentence, rowsOf(subject.plan.items)),
});

export const aboutSavedPlan: Rule = reading => {
  const { cues, card, sentence, situation } = reading;
  const [mark] = marksOf(sentence, 'plan');
  const asksAboutAMove = cues.asksToKnow && !cues.changes && subjectsOf(sentence, situation).length > 0;
  if (!mark || asksAboutAMove) return undefined;
  if (mark.plans.length > 1) return { kind: 'whichPlan', plans: mark.plans };
  // A second change to a saved plan builds on the first, until that card is saved.
  const [plan] = mark.plans;
  const isUnsavedEdit = card?.basePlanId === plan.id && card.plan.updatedAt > plan.updatedAt;
  const intent = editOf(card && isUnsavedEdit ? card : savedSubject(plan), reading);
  const wantsAllNew = cues.wantsAnother && intent.reading.edits.length === 0 && !changesLimits(reading);
  return wantsAllNew ? { kind: 'replan', subject: intent.subject } : intent;
};

const ASKS_LENGTH =
  /\bhow long (will|does|is|would|should) (it|this|that|the workout)( workout| one)?( take| be| last)?( me)?( \?)?$/;
const ADDS_TO_IT =
  /^and\b|\b(on top|add|more|include|throw|chuck|also|extra|some|finish|end|tack|too|as well|plus|swap|replace|needs?)\b/;
const IN_ITS_PLACE =
  /\b(instead|make (it|this|that)|change (it|this|that)|switch|turn (it|this)|actually|rather|i meant|what about|how about|same)\b/;
const NAMES_A_WORKOUT = /(?<!\b(?:the|this|that|my|to|in|of|from) )\bBODY (day|workout|session|routine)\b/;
const WISHES = /\b(want|like|needs?|also|too|as well|please|missing|what about|how about|can (i|we))\b/;

const namesRow = (edits: readonly Edit[]): boolean =>
  edits.some(edit => 'target' in edit && edit.target?.rows.length);

/** The areas that the message asks for in their own right, not as additions to the card. */
function ownAreas({ sentence }: Reading, edits: readonly Edit[]): Focus[] {
  if (ADDS_TO_IT.test(sentence.text) || namesRow(edits)) return [];
  return marksOf(sentence, 'body', 'wanted').flatMap(mark =>
    mark.focus && mark.before !== 'my' ? mark.focus : [],
  );
}

function wantsOtherCard(reading: Reading, card: Subject, edits: readonly Edit[]): boolean {
  const { cues, sentence } = reading;
  if (cues.asksToKnow) return false;
  if (cues.wantsAnother && !cues.namesMove && !/\badd\b/.test(sentence.text)) return true;
  if (marksOf(sentence, 'format', 'wanted').length > 0 && IN_ITS_PLACE.test(sentence.text)) return true;
  const areas = ownAreas(reading, edits);
  const isCovered = rowsOf(card.plan.items).every(row => areas.some(area => belongsTo(row.exercise, area)));
  return areas.length > 0 && IN_ITS_PLACE.test(sentence.text) && !isCovered;
}

function isNewRequest(reading: Reading, edits: readonly Edit[]): boolean {
  const { cues, sentence } = reading;
  const { text } = sentence;
  if (
    /(^|[,.] )(and|add|also|plus)\b(?! (now|then|tomorrow))|\b(to|into) (it|this|that|the (workout|plan|session|list))\b/.test(
      text,
    ) &&
    edits.length > 0 &&
    !NAMES_A_WORKOUT.test(outlineOf(sentence))
  )
    return false;
  if (
    NAMES_A_WORKOUT.test(outlineOf(sentence)) &&
    !/\b(add|swap|replace|remove|drop|make (it|this|that))\b/.test(text)
  )
    return true;
  if (cues.startsAfresh && !/^(add|include|swap|replace|remove|drop)\b/.test(text)) return true;
  if (cues.describesWorkout && ownAreas(reading, edits).length > 0 && !/\b(it|this|that)\b/.test(text))
    return true;
  return (
    !cues.changes &&
    (cues.namesArea || cues.asksForWorkout) &&
    !namesRow(edits) &&
    !/\b(also|too|as well|some|it|this)\b/.test(text)
  );
}

/** "Elbows flare on skull crushers" names a move without asking for it. */
function onlySpeaksOfAMove({ cues, sentence }: Reading, edits: readonly Edit[]): boolean {
  if (!cues.namesMove) return false;
  if (cues.aboutForm && !/\b(swap|replace|change|remove|add|drop)\b/.test(sentence.text)) return true;
  return (
    !cues.changes &&
    !cues.isBareList &&
    !WISHES.test(sentence.text) &&
    edits.every(edit => ['add', 'effort', 'goal'].includes(edit.kind))
  );
}

function asksForChange(reading: Reading, card: Subject, edits: readonly Edit[]): boolean {
  const { cues, sentence, situation } = reading;
  if (cues.asksToKnow || isNewRequest(reading, edits) || onlySpeaksOfAMove(reading, edits)) return false;
  const isCurrent =
    cues.changes || situation.now.getTime() - Date.parse(card.plan.updatedAt) < CARD_STAYS_CURRENT_MS;
  return (
    isCurrent &&
    (edits.length > 0 || changesLimits(reading) || marksOf(sentence, 'exercise', 'refused').length > 0)
  );
}

export const aboutTheCard: Rule = reading => {
  const { card, cues, sentence, message } = reading;
  if (!card) return undefined;
  if (cues.undoes && !cues.namesMove && !cues.describesWorkout && !cues.namesArea) return { kind: 'undo' };
  if (ASKS_LENGTH.test(sentence.text)) {
    return {
      kind: 'say',
      text: `${card.plan.name} takes about ${estimateMinutes(card.plan.items)} minutes of sets and rests. Allow a little more for moving between exercises.`,
    };
  }
  const intent = editOf(card, reading);
  const { edits } = intent.reading;
  if (wantsOtherCard(reading, card, edits)) return { kind: 'replan', subject: card };
  return (newNameIn(message) !== undefined || asksForChange(reading, card, edits)) && intent;
};
