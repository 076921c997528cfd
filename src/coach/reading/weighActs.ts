import { subjectsOf } from '../answers/formSubject';
import type { Subject } from '../editing/subject';
import { marksOf, outlineOf, type Sentence } from '../language/sentence';
import { without } from '../lists';
import { FAINT, likeliest, SURE, type Odds } from '../reader/gist';
import { type Act, EDIT_TAGS, type EditTag } from '../reader/labels';
import type { Turn } from '../turn';
import { contextOf } from './context';
import { statesAGoal, statesOnlyDays } from './readProgramme';
import { changesLimits, readLimits } from './readLimits';

const SHORT_MESSAGE = 8;
const WANTS_NO_WORKOUT = /\bdont (give me|want|need) an? (workout|plan|routine)(?= [,.]|$)/;
const ASKS_FOR_A_WORKOUT =
  /(?<!dont )\b((give|make|build|write) me|can i (get|have)) an? (\S+ ){0,3}(workout|plan|routine|program(me)?|session)\b/;

function namesSomethingToTrain(sentence: Sentence): boolean {
  return (
    marksOf(sentence, 'body', 'wanted', 'stiff').some(mark => mark.focus) ||
    marksOf(sentence, 'split').length + marksOf(sentence, 'days').length > 0
  );
}

/** The reader's odds, weighed by what the message plainly says and by the log. */
function byMessage({ gist, sentence, situation, memory }: Turn, setsLimits: boolean): Odds<Act> {
  const { acts } = gist;
  const topics = gist.details('ask');
  // A question that names a move, and fits no general topic, is about that move.
  const aboutMove =
    subjectsOf(sentence, situation).length > 0 ? acts.ask * (1 - topics[likeliest(topics)] ** 2) : 0;
  const setsUsualTime =
    readLimits(sentence, memory.today, 'today').minutes !== memory.today.minutes &&
    !/\?|\b(is|how|what|enough)\b/.test(sentence.text);
  const [logged] = situation.log.exerciseIds();
  const asksForWorkout = ASKS_FOR_A_WORKOUT.test(sentence.text);
  const outright = asksForWorkout || statesAGoal(sentence) || statesOnlyDays(sentence) ? acts.ask : 0;
  return {
    ...acts,
    plan: WANTS_NO_WORKOUT.test(sentence.text) ? 0 : acts.plan + outright,
    flag: 0,
    ask: acts.ask - Math.max(aboutMove, outright),
    form: acts.form + aboutMove,
    log: asksForWorkout ? 0 : logged ? 2 * acts.log : acts.log / 2,
    note:
      acts.note +
      (setsLimits && sentence.words.length <= SHORT_MESSAGE ? acts.chat : 0) +
      (setsUsualTime ? acts.ask : 0),
  };
}

/** The reader's odds, weighed by what the chat, the saved plans and the log make possible. */
export function weighActs(turn: Turn, card: Subject | undefined): Odds<Act> {
  const { gist, sentence, situation, memory } = turn;
  const { acts } = gist;
  const setsLimits = changesLimits(sentence, memory.today);
  const odds = byMessage(turn, setsLimits);
  if (marksOf(sentence, 'plan').length > 0)
    return { ...odds, edit: 3 * acts.edit + acts.plan + acts.note, plan: 0, note: 0 };
  const changes: readonly EditTag[] = namesSomethingToTrain(sentence)
    ? ['remove', 'swap', 'move']
    : without(EDIT_TAGS, ['add']);
  const namesChange = changes.some(tag => gist.tag(tag) > SURE);
  if (!card)
    return {
      ...odds,
      plan: odds.plan + acts.redo + (namesChange ? 0 : acts.edit),
      redo: 0,
      undo: 0,
      about: 0,
    };
  // With a card in view, "20 minutes and nothing on the floor" is about that card.
  const leansOnCard = contextOf(situation) === 'card' && !namesSomethingToTrain(sentence);
  const hasChange = setsLimits || EDIT_TAGS.some(tag => gist.tag(tag) > 3 * FAINT);
  const hasOtherTime =
    leansOnCard &&
    /^(actually )?i (only |now )?(have|got)( only| got)? MINUTES( today| now)?( \.)?$/.test(
      outlineOf(sentence),
    );
  if (
    hasOtherTime ||
    /^(\S+ ){0,3}(make|turn|change) (it|this|that)\b|\b(put|add) an? (warm ?up|cool ?down)\b/.test(
      sentence.text,
    )
  )
    return { ...odds, edit: acts.edit + acts.plan + (hasOtherTime ? acts.ask : 0), plan: 0 };
  return leansOnCard && hasChange ? { ...odds, edit: 2 * acts.edit } : odds;
}
