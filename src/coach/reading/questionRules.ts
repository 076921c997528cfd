import type { Exercise } from '@/catalog/exercise';
import { lastDiscussed, subjectOfSymptom, subjectsOf } from '../answers/formSubject';
import { findNotes, isAboutSoreness } from '../answers/findNotes';
import { A_PAIR_OF_WORDS } from '../answers/retrieval';
import type { Mark } from '../language/roles';
import { type MarkOf, marksOf } from '../language/sentence';
import { type Reading, type Rule, STATES_A_LIMIT } from './reading';

const SOUNDS_LIKE_TROUBLE =
  /\b(my \w+( \w+)? (keeps?|is|are|go|goes|comes?|gets?|starts?)|keeps?|when i|whenever|every time|during|feel\w*|cant|struggl\w+|always|wobbl\w+|los(e|ing)|help)\b|\?/;
/** "Chest with push-ups" asks for an area; "my chest on push-ups" speaks of one. */
function isAskedFor({ focus, before, after }: MarkOf<'body'>): boolean {
  return (
    focus !== undefined &&
    !/\b(my|me|your|in|the|on)$/.test(before) &&
    /^((day|for|with|that|but|and|please|today|stuff|work|only|no|without|minus|including|\d+)\b|$)/.test(
      after,
    )
  );
}

function pointedAt({ sentence, situation }: Reading): Exercise[] {
  const named = subjectsOf(sentence, situation);
  const discussed = lastDiscussed(situation.chat);
  return named.length > 0 || !discussed ? named : [discussed];
}

export const aboutTheLog: Rule = reading => {
  const { cues, sentence } = reading;
  if (
    cues.asksForWorkout &&
    !cues.asksNextLoad &&
    !/^(what|how|when)\b.*\b(did|was|have) (i|my)\b/.test(sentence.text)
  )
    return undefined;
  const exercises =
    /\b(it|that|those|them|one)\b/.test(sentence.text) || cues.namesMove ? pointedAt(reading) : [];
  const isStuckInRep = /\bstuck (at|in) the (bottom|hole)\b/.test(sentence.text);
  const isAbout =
    (cues.aboutLog &&
      !(cues.describesWorkout && !cues.asksToKnow && marksOf(sentence, 'minutes').length > 0)) ||
    (cues.asksNextLoad &&
      exercises.length > 0 &&
      !isStuckInRep &&
      marksOf(sentence, 'plan').length === 0 &&
      !/\b(how much (should|do) (i|my) (\w+ )?(bend|arch|lean)|add (?!weight|more|\d))/.test(sentence.text));
  return isAbout && { kind: 'history', exercises };
};

const SOUNDS_LIKE_PLANNING =
  /\b(accessor\w+|start with|finish with|then|plus|include|including|around|today|tonight|want|lets|stuff|focus)\b/;
const GENERAL_QUESTION =
  /\b(how (many|often)|enough (exercise|cardio|to)|every ?day|daily|belly fat|burn fat|6 pack|lose weight)\b/;

function isWorkoutRequest({ cues, sentence }: Reading): boolean {
  if (cues.asksForWorkout && !/\b(instead of|alternatives?|easier|harder|substitutes?)\b/.test(sentence.text))
    return true;
  return (
    cues.describesWorkout && !cues.asksToKnow && (!cues.aboutForm || marksOf(sentence, 'minutes').length > 0)
  );
}

/** With no question and no word about form: whether the moves are named for a workout, or to be kept out of one. */
function namesMovesToPlanWith({ sentence }: Reading): boolean {
  const moves = marksOf(sentence, 'exercise');
  const areas = marksOf(sentence, 'body', 'wanted');
  const isDisliked = (mark: Mark): boolean =>
    mark.role === 'refused' && !/\b(cant|unable|struggl\w+|feel|instead)\b/.test(mark.before);
  const isListed = (mark: Mark): boolean =>
    mark.role === 'refused' || /\b(with|include|including|add|plus|must have|and)\b|^$/.test(mark.before);
  const opensWithArea = areas.some(mark => mark.focus && mark.start <= 2 && !/\bmy\b/.test(mark.before));
  if ((moves.length > 0 && moves.every(isDisliked)) || (opensWithArea && moves.every(isListed))) return true;
  if (
    areas.some(
      mark =>
        isAskedFor(mark) &&
        !/\b(feel|hit|only|work)\b/.test(mark.before) &&
        (mark.before === '' || mark.after !== ''),
    )
  )
    return true;
  if (SOUNDS_LIKE_TROUBLE.test(sentence.text) || sentence.marks.some(mark => mark.role === 'hurting'))
    return false;
  return (
    marksOf(sentence, 'scheme').length > 0 || moves.length > 1 || SOUNDS_LIKE_PLANNING.test(sentence.text)
  );
}

export const aboutAMove: Rule = reading => {
  const { cues, sentence, situation } = reading;
  const exercises = subjectsOf(sentence, situation);
  if (exercises.length === 0 || isWorkoutRequest(reading)) return undefined;
  const isGeneral = cues.asksToKnow && GENERAL_QUESTION.test(sentence.text) && findNotes(sentence).length > 0;
  if (isGeneral || isAboutSoreness(sentence)) return { kind: 'question' };
  if (cues.isBareList && sentence.marks.length > 1) return undefined;
  return (cues.asksToKnow || cues.aboutForm || !namesMovesToPlanWith(reading)) && { kind: 'form', exercises };
};

export const aQuestion: Rule = reading => {
  const { cues, sentence, situation } = reading;
  const isKnownQuestion =
    sentence.words.includes('?') && !cues.describesWorkout && (findNotes(sentence).at(0)?.shared ?? 0) >= 5;
  if (
    cues.asksForWorkout ||
    !(
      cues.asksToKnow ||
      isKnownQuestion ||
      (cues.aboutForm &&
        !cues.describesWorkout &&
        !marksOf(sentence, 'body', 'wanted').some(mark => mark.before === '' && isAskedFor(mark)))
    )
  )
    return undefined;
  const discussed = lastDiscussed(situation.chat);
  const isFollowUp =
    /\b(it|them|those|that|this|these)\b/.test(sentence.text.replace(/\bis it\b/, '')) ||
    (findNotes(sentence).at(0)?.shared ?? 0) < A_PAIR_OF_WORDS;
  return discussed && isFollowUp && !/\bhow (do i|to) (do|perform) (?!it|them|that|this)/.test(sentence.text)
    ? { kind: 'form', exercises: [discussed] }
    : { kind: 'question' };
};

export const aSymptom: Rule = ({ cues, sentence, situation }) => {
  if (
    cues.asksForWorkout ||
    cues.describesWorkout ||
    cues.isBareList ||
    STATES_A_LIMIT.test(sentence.text) ||
    marksOf(sentence, 'complaint').length > 0
  )
    return undefined;
  const discussed = lastDiscussed(situation.chat);
  if (
    discussed &&
    /\b(when i do|doing|during|cant do|too hard|too easy|feel (it|them)|easier|harder|alternative|on (those|these|that))\b/.test(
      sentence.text,
    )
  )
    return { kind: 'form', exercises: [discussed] };
  const isSore = sentence.marks.some(
    mark =>
      mark.role === 'hurting' || mark.role === 'stiff' || mark.role === 'fine' || mark.role === 'refused',
  );
  const isOwnBody = marksOf(sentence, 'body').some(
    mark =>
      (/\bmy$/.test(mark.before) || sentence.words.length <= 5) &&
      mark.after !== '' &&
      !/^(is|are|has|have|was|day|today|please)\b/.test(mark.after),
  );
  const exercise =
    !isSore && isOwnBody && !marksOf(sentence, 'goal').length ? subjectOfSymptom(sentence) : undefined;
  return exercise && { kind: 'form', exercises: [discussed ?? exercise] };
};
