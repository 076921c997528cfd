import type { Plan } from '@/training/records';
import { MANAGED_IN_PLANS, NO_LOADS_IN_PLANS, NOTHING_TO_CHANGE } from '../answers/smallTalk';
import type { Subject } from '../editing/subject';
import { marksOf, outlineOf, type Sentence } from '../language/sentence';
import { FAINT, LIKELY } from '../reader/gist';
import type { Act } from '../reader/labels';
import type { Turn } from '../turn';
import { changeIntent, savedPlanIntent } from './changeIntent';
import { contextOf } from './context';
import type { Intent } from './intent';
import { daysInView, programmeIntent } from './programmeIntent';
import { statesOnlyDays } from './readProgramme';
import { changesLimits } from './readLimits';
import { reread } from './reread';

const LOAD_WORDS =
  /^([\d.]+|increase|raise|bump|lower|drop|up|down|load|of|use|do|make|set|put|try|change|go|lets|can|i|you|the|it|for|on|to|at|with|in|my|please|weight|EXERCISE|OTHERNUMBER|PLAN|[,?])$/;

/** "Use 60 kg for bench" */
function setsOnlyALoad(sentence: Sentence): boolean {
  return (
    /\b\d+(\.\d+)? (kg|lb)\b|\b(weight|load)\b.* \d/.test(sentence.text) &&
    outlineOf(sentence)
      .split(' ')
      .every(word => LOAD_WORDS.test(word))
  );
}

function cardIntent(card: Subject, wantsAllNew: boolean, sentence: Sentence, turn: Turn): Intent {
  const days = daysInView(turn);
  const asksForOtherDays =
    marksOf(sentence, 'split', 'wanted').length > 0 ||
    marksOf(sentence, 'days', 'wanted').some(
      mark => mark.days > 1 && mark.days !== days.length && !/\bnumber$/.test(mark.before),
    );
  if (asksForOtherDays) return { kind: 'plan', sentence, earlier: card };
  return days.length > 0 ? programmeIntent(days, wantsAllNew, turn) : changeIntent(card, wantsAllNew, turn);
}

function namedPlanIntent(
  plans: readonly Plan[],
  card: Subject | undefined,
  wantsAllNew: boolean,
  turn: Turn,
): Intent {
  const days = daysInView(turn);
  if (days.length > 0) return programmeIntent(days, wantsAllNew, turn);
  const deletesIt = /^(please )?(delete|remove) (my |the )?PLAN( plan)?( \.)?$/.test(
    outlineOf(turn.sentence),
  );
  return deletesIt
    ? { kind: 'say', text: MANAGED_IN_PLANS }
    : savedPlanIntent(plans, card, wantsAllNew, turn);
}

function withoutCard(act: Act, sentence: Sentence, setsLimits: boolean, turn: Turn): Intent {
  const mayAskToo = act === 'note' && turn.gist.acts.plan > 2 * FAINT;
  if (act === 'plan' || mayAskToo || (act === 'edit' && turn.gist.acts.plan > FAINT))
    return { kind: 'plan', sentence };
  if (act !== 'note' && !setsLimits) return { kind: 'say', text: NOTHING_TO_CHANGE };
  // With no stretches asked for, a stiff joint is one to spare today.
  const marks = sentence.marks.map(mark =>
    mark.role === 'stiff' ? { ...mark, role: 'hurting' as const, isGuess: true } : mark,
  );
  return { kind: 'remember', sentence: { ...sentence, marks } };
}

/** A message that wants a workout, wants one changed, or states a limit. */
export function requestIntent(act: Act, turn: Turn, card: Subject | undefined): Intent {
  if (act === 'edit' && setsOnlyALoad(turn.sentence)) return { kind: 'say', text: NO_LOADS_IN_PLANS };
  const [named] = marksOf(turn.sentence, 'plan');
  if (named) return namedPlanIntent(named.plans, card, act === 'redo', turn);
  const sentence = reread(turn.sentence, turn.gist, false);
  // "I can do 4 days" keeps the goal of the programme on screen.
  if (card && daysInView(turn).length > 0 && statesOnlyDays(turn.sentence))
    return { kind: 'plan', sentence, earlier: card };
  const setsLimits = changesLimits(sentence, turn.memory.today);
  const limitsTheCard =
    act === 'note' && setsLimits && contextOf(turn.situation) === 'card' && turn.gist.tag('lift') < LIKELY;
  if (card && (act === 'edit' || act === 'redo' || limitsTheCard))
    return cardIntent(card, act === 'redo', sentence, turn);
  return withoutCard(act, sentence, setsLimits, turn);
}
