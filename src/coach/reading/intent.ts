import type { Exercise } from '@/catalog/exercise';
import { estimateMinutes } from '@/training/estimate';
import type { Plan } from '@/training/records';
import { lastDiscussed, subjectOfSymptom, subjectsOf } from '../answers/formSubject';
import { findNotes, isAboutSoreness } from '../answers/noteAnswer';
import { smallTalk } from '../answers/smallTalk';
import { NO_LIMITS } from '../brief';
import { newNameIn } from '../editing/adjust';
import { rowsOf } from '../editing/draft';
import { type EditReading, readEdits } from '../editing/readEdits';
import { cardSubject, savedSubject, type Subject } from '../editing/subject';
import { marksOf, outlineOf, unreadWords } from '../language/sentence';
import { recentCards, sameLimits } from '../memory';
import { belongsTo } from '../planning/areas';
import { soundsUnwell } from '../safety/worries';
import type { Turn } from '../turn';
import { type Cues, cuesOf } from './cues';
import { readLimits } from './readLimits';

export type Intent =
  | { kind: 'say'; text: string }
  /** `isGuess` when nothing asked for a workout and much of the message went unread. */
  | { kind: 'plan'; isGuess?: boolean }
  /** A new workout in place of a card, keeping its time and limits. */
  | { kind: 'replan'; subject: Subject }
  | { kind: 'edit'; subject: Subject; reading: EditReading }
  | { kind: 'undo' }
  | { kind: 'whichPlan'; plans: readonly Plan[] }
  | { kind: 'form'; exercises: Exercise[] }
  | { kind: 'history'; exercises: Exercise[] }
  | { kind: 'question' }
  | { kind: 'remember' }
  /** Code could not tell, so the model is asked. */
  | { kind: 'unclear' };

type Reading = Pick<Turn, 'message' | 'sentence' | 'situation' | 'memory'> & { cues: Cues; card?: Subject };
type Rule = (reading: Reading) => Intent | undefined | false;

const MOST_UNREAD_WORDS = 7;
const CARD_STAYS_CURRENT_MS = 6 * 3_600_000;

const SOUNDS_LIKE_TROUBLE = /\b(my \w+( \w+)? (keeps?|is|are|go|goes|comes?|gets?|starts?)|keeps?|when i|whenever|every time|during|feel\w*|cant|struggl\w+|always|wobbl\w+|los(e|ing)|help)\b|\?/;
const STATES_A_LIMIT = /\b(remember|(keep|bear) (that|this|it)? ?in mind|fyi|so you know|note that|for (the )?(future|record)|from now on|going forward|heads up|by the way|btw|should (know|mention)|be aware)\b/;

const editOf = (subject: Subject, { sentence }: Reading): Extract<Intent, { kind: 'edit' }> => ({ kind: 'edit', subject, reading: readEdits(sentence, rowsOf(subject.plan.items)) });

function changesLimits({ sentence, memory }: Reading): boolean {
  return !sameLimits(readLimits(sentence, NO_LIMITS, 'workout'), NO_LIMITS) || !sameLimits(readLimits(sentence, memory.today, 'today'), memory.today);
}

function pointedAt({ sentence, situation }: Reading): Exercise[] {
  const named = subjectsOf(sentence, situation);
  const discussed = lastDiscussed(situation.chat);
  return named.length > 0 || !discussed ? named : [discussed];
}

const aboutTheLog: Rule = reading => {
  const { cues, sentence } = reading;
  if (cues.asksForWorkout && !cues.asksNextLoad && !/^(what|how|when)\b.*\b(did|was|have) (i|my)\b/.test(sentence.text)) return undefined;
  const exercises = /\b(it|that|those|them|one)\b/.test(sentence.text) || marksOf(sentence, 'exercise').length + marksOf(sentence, 'position').length > 0 ? pointedAt(reading) : [];
  const isStuckInRep = /\bstuck (at|in) the (bottom|hole)\b/.test(sentence.text);
  const isAbout = (cues.aboutLog && !(cues.describesWorkout && !cues.asksToKnow && marksOf(sentence, 'minutes').length > 0)) || (cues.asksNextLoad && exercises.length > 0 && !isStuckInRep && marksOf(sentence, 'plan').length === 0 && !/\b(how much (should|do) (i|my) (\w+ )?(bend|arch|lean)|add (?!weight|more|\d))/.test(sentence.text));
  return isAbout && { kind: 'history', exercises };
};

const aboutSavedPlan: Rule = reading => {
  const [mark] = marksOf(reading.sentence, 'plan');
  if (!mark || (reading.cues.asksToKnow && !reading.cues.changes && subjectsOf(reading.sentence, reading.situation).length > 0)) return undefined;
  if (mark.plans.length > 1) return { kind: 'whichPlan', plans: mark.plans };
  // A second change to a saved plan builds on the first, until that card is saved.
  const [plan] = mark.plans;
  const { card } = reading;
  const isUnsavedEdit = card?.basePlanId === plan.id && card.plan.updatedAt > plan.updatedAt;
  return editOf(card && isUnsavedEdit ? { ...card } : savedSubject(plan), reading);
};

const aboutTheCard: Rule = reading => {
  const { card, cues, sentence, message } = reading;
  if (!card) return undefined;
  const intent = editOf(card, reading);
  const { edits } = intent.reading;
  const namesRow = edits.some(edit => 'target' in edit && edit.target?.rows.length);
  const namesMove = marksOf(sentence, 'exercise').length + marksOf(sentence, 'position').length > 0;
  if (cues.undoes && !namesMove && !cues.describesWorkout && !cues.namesArea) return { kind: 'undo' };
  if (cues.wantsAnother && !namesMove && !cues.asksToKnow && !edits.some(edit => edit.kind === 'add' && /\badd\b/.test(sentence.text))) return { kind: 'replan', subject: card };
  if (newNameIn(message)) return intent;
  if (/\bhow long (will|does|is|would|should) (it|this|that|the workout)( workout| one)?( take| be| last)?( me)?( \?)?$/.test(sentence.text)) {
    return { kind: 'say', text: `${card.plan.name} takes about ${estimateMinutes(card.plan.items)} minutes of sets and rests. Allow a little more for moving between exercises.` };
  }
  if (cues.asksToKnow || (cues.aboutForm && namesMove && !/\b(swap|replace|change|remove|add|drop)\b/.test(sentence.text))) return undefined;

  const areas = marksOf(sentence, 'body', 'wanted').flatMap(mark => (mark.focus && mark.before !== 'my' ? mark.focus : []));
  const isOtherArea = areas.length > 0 && !/\b(add|more|include|throw|chuck|also|extra|some|finish|end|tack|too|as well|plus|swap|replace|for)\b/.test(sentence.text) && !namesRow;
  if (isOtherArea && /\b(instead|make (it|this|that)|change (it|this|that)|switch|turn (it|this)|actually|rather|i meant|what about|how about)\b/.test(sentence.text)) {
    const isCovered = rowsOf(card.plan.items).every(row => areas.some(area => belongsTo(row.exercise, area)));
    if (!isCovered) return { kind: 'replan', subject: card };
  }
  const namesOtherWorkout = /(?<!\b(?:the|this|that|my|to|in|of|from) )\bBODY (day|workout|session|routine)\b/.test(outlineOf(sentence)) && !/\b(add|swap|replace|remove|drop|make (it|this|that))\b/.test(sentence.text);
  const isNewRequest = namesOtherWorkout || (cues.startsAfresh && !/^(add|include|swap|replace|remove|drop)\b/.test(sentence.text)) || (!cues.changes && (cues.namesArea || cues.asksForWorkout) && !namesRow && !/\b(also|too|as well|some|it|this)\b/.test(sentence.text)) || (cues.namesArea && cues.describesWorkout && isOtherArea && !/\b(it|this|that)\b/.test(sentence.text));
  if (isNewRequest) return undefined;
  const isAboutAMove = namesMove && !cues.changes && !cues.isBareList && edits.every(edit => edit.kind === 'add' || edit.kind === 'effort' || edit.kind === 'goal') && !/\b(want|like|need|also|please|can (i|we))\b/.test(sentence.text);
  const isCurrent = cues.changes || reading.situation.now.getTime() - Date.parse(card.plan.updatedAt) < CARD_STAYS_CURRENT_MS;
  return !isAboutAMove && isCurrent && (edits.length > 0 || changesLimits(reading) || marksOf(sentence, 'exercise', 'refused').length > 0) && intent;
};

const aboutAMove: Rule = reading => {
  const { cues, sentence, situation } = reading;
  const exercises = subjectsOf(sentence, situation);
  if (exercises.length === 0) return undefined;
  const isRequest = (cues.asksForWorkout && !/\b(instead of|alternatives?|easier|harder|substitutes?)\b/.test(sentence.text)) || (cues.describesWorkout && !cues.asksToKnow && !(cues.aboutForm && marksOf(sentence, 'minutes').length === 0));
  const isList = cues.isBareList && sentence.marks.length > 1;
  const addsToArea = !cues.asksToKnow && !cues.aboutForm && marksOf(sentence, 'body', 'wanted').some(mark => mark.focus && mark.start <= 2 && !/\bmy\b/.test(mark.before)) && marksOf(sentence, 'exercise').every(mark => mark.role === 'refused' || /\b(with|include|including|add|plus|must have|and)\b|^$/.test(mark.before));
  const isDislike = !cues.asksToKnow && !cues.aboutForm && marksOf(sentence, 'exercise').every(mark => mark.role === 'refused' && !/\b(cant|unable|struggl\w+|feel|instead)\b/.test(mark.before)) && marksOf(sentence, 'exercise').length > 0;
  const isGeneral = /\b(how (many|often)|every ?day|daily|belly fat|burn fat|6 pack|lose weight)\b/.test(sentence.text) && findNotes(sentence).length > 0;
  if ((isGeneral && cues.asksToKnow) || (!isRequest && isAboutSoreness(sentence))) return { kind: 'question' };
  const soundsLikeForm = cues.asksToKnow || cues.aboutForm || SOUNDS_LIKE_TROUBLE.test(sentence.text) || sentence.marks.some(mark => mark.role === 'hurting');
  const soundsLikePlan = marksOf(sentence, 'body', 'wanted').some(mark => mark.focus && !/\b(my|in|the)$/.test(mark.before) && /^(day|for|\d+|please|$)/.test(mark.after)) || marksOf(sentence, 'scheme').length > 0 || marksOf(sentence, 'exercise').length > 1 || /\b(accessor\w+|start with|finish with|then|plus|include|including|around|today|tonight|want|lets|stuff|focus)\b/.test(sentence.text);
  return !isRequest && !isList && !addsToArea && !isDislike && (soundsLikeForm || !soundsLikePlan) && { kind: 'form', exercises };
};

const aQuestion: Rule = reading => {
  const { cues, sentence, situation } = reading;
  const isKnownQuestion = sentence.words.includes('?') && !cues.describesWorkout && (findNotes(sentence).at(0)?.shared ?? 0) >= 5;
  if (cues.asksForWorkout || !(cues.asksToKnow || isKnownQuestion || (cues.aboutForm && !cues.describesWorkout))) return undefined;
  const discussed = lastDiscussed(situation.chat);
  const isFollowUp = /\b(it|them|those|that|this|these)\b/.test(sentence.text.replace(/\bis it\b/, '')) || (findNotes(sentence).at(0)?.shared ?? 0) < 3;
  return discussed && isFollowUp && !/\bhow (do i|to) (do|perform) (?!it|them|that|this)/.test(sentence.text) ? { kind: 'form', exercises: [discussed] } : { kind: 'question' };
};

const aSymptom: Rule = ({ cues, sentence, situation }) => {
  if (cues.asksForWorkout || cues.describesWorkout || cues.isBareList || STATES_A_LIMIT.test(sentence.text) || marksOf(sentence, 'complaint').length > 0) return undefined;
  const discussed = lastDiscussed(situation.chat);
  if (discussed && /\b(when i do|doing|during|cant do|too hard|too easy|feel (it|them)|easier|harder|alternative|on (those|these|that))\b/.test(sentence.text)) return { kind: 'form', exercises: [discussed] };
  const isSore = sentence.marks.some(mark => mark.role === 'hurting' || mark.role === 'stiff' || mark.role === 'fine' || mark.role === 'refused');
  const isOwnBody = marksOf(sentence, 'body').some(mark => (/\bmy$/.test(mark.before) || sentence.words.length <= 5) && mark.after !== '' && !/^(is|are|has|have|was|day|today|please)\b/.test(mark.after));
  const exercise = !isSore && isOwnBody && !marksOf(sentence, 'goal').length ? subjectOfSymptom(sentence) : undefined;
  return exercise && { kind: 'form', exercises: [discussed ?? exercise] };
};

const aWorkout: Rule = reading => {
  const { cues, sentence } = reading;
  const wanted = sentence.marks.filter(mark => mark.role === 'wanted' && !(mark.kind === 'body' && /\bmy( left| right)?$/.test(mark.before) && mark.after !== '' && !/\b(need|weak|lag|small|skinny)/.test(mark.after)));
  const describes = wanted.some(mark => (mark.kind === 'body' && mark.focus) || ['goal', 'section', 'exercise', 'scheme', 'purpose'].includes(mark.kind));
  const isStatement = STATES_A_LIMIT.test(sentence.text) && !cues.asksForWorkout && marksOf(sentence, 'minutes').length === 0;
  if (isStatement && changesLimits(reading)) return { kind: 'remember' };
  const leavesOut = marksOf(sentence, 'body', 'refused', 'stiff').some(mark => mark.focus);
  const isFragment = sentence.marks.length > 0 && !/\b(i|im|ive|my)\b/.test(sentence.text) && sentence.marks.some(mark => mark.role === 'wanted' && ['gear', 'bare', 'effort', 'level', 'extra', 'gym'].includes(mark.kind));
  if (cues.asksForWorkout || cues.describesWorkout) return { kind: 'plan' };
  // A story that merely names a part of the body may be a symptom, and a card is the wrong answer to that.
  if (soundsUnwell(sentence) && !sentence.marks.some(mark => mark.role === 'hurting' || mark.kind === 'complaint')) return undefined;
  if (describes || leavesOut || isFragment) return { kind: 'plan', isGuess: unreadWords(sentence) > MOST_UNREAD_WORDS && /\b(my|i|im|ive)\b/.test(sentence.text) };
  return (changesLimits(reading) || marksOf(sentence, 'body', 'fine').length > 0) && { kind: 'remember' };
};

const RULES: readonly Rule[] = [aboutTheLog, aboutSavedPlan, aboutTheCard, aboutAMove, aQuestion, aSymptom, aWorkout];

/** What a message asks for, as far as code can tell. */
export function readIntent(turn: Pick<Turn, 'message' | 'sentence' | 'situation' | 'memory'>): Intent {
  const cues = cuesOf(turn.sentence);
  const [latest] = recentCards(turn.situation.chat);
  const reading = { ...turn, cues, card: latest && cardSubject(latest) };
  const said = cues.asksForWorkout || (cues.wantsAnother && reading.card) ? undefined : smallTalk(turn.sentence);
  if (said) return { kind: 'say', text: said };
  for (const rule of RULES) {
    const intent = rule(reading);
    if (intent) return intent;
  }
  return { kind: 'unclear' };
}
