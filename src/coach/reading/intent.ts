import type { Exercise } from '@/catalog/exercise';
import type { Plan } from '@/training/records';
import { isForeign } from '../language/foreign';
import { lastDiscussed, movesNamed, subjectOfSymptom, subjectsOf } from '../answers/formSubject';
import { loggedVersion } from '../answers/historyAnswer';
import { isLoaded } from '../planning/dose';
import { ENGLISH_ONLY, NOTHING_TO_CHANGE, smallTalk } from '../answers/smallTalk';
import type { EditReading } from '../editing/readEdits';
import type { Brief } from '../brief';
import { cardSubject, savedSubject, type Subject } from '../editing/subject';
import { marksOf, type Sentence } from '../language/sentence';
import { latestProgramme, recentCards } from '../memory';
import { FAINT, LIKELY, likeliest } from '../reader/gist';
import type { Act, Detail } from '../reader/labels';
import type { Turn } from '../turn';
import { changeIntent, savedPlanIntent } from './changeIntent';
import { contextOf } from './context';
import { areasImplied } from './implied';
import { programmeIntent } from './programmeIntent';
import { changesLimits } from './readLimits';
import { reread } from './reread';
import { weighActs } from './weighActs';

export type Change =
  /** A new workout in place of a card, keeping its time and limits. */
  | { kind: 'replan'; sentence: Sentence; subject: Subject }
  | { kind: 'edit'; sentence: Sentence; subject: Subject; reading: EditReading };

/** A request carries its sentence as it was understood, with what the reader heard in it. */
export type Intent =
  | { kind: 'say'; text: string }
  /** `earlier` is the request that this one builds on. */
  | { kind: 'plan'; sentence: Sentence; earlier?: Brief }
  | Change
  | { kind: 'programme'; sentence: Sentence; days: { subject: Subject; change?: Change }[] }
  | { kind: 'about'; subjects: Subject[] }
  | { kind: 'whichPlan'; sentence: Sentence; plans: readonly Plan[] }
  | { kind: 'remember'; sentence: Sentence }
  | { kind: 'undo' }
  | { kind: 'form'; exercises: Exercise[] }
  | { kind: 'history'; exercises: Exercise[]; asked: Detail<'log'> }
  | { kind: 'question' }
  | { kind: 'offTopic' };

function pointedAt({ sentence, situation }: Turn): Exercise[] {
  const named = subjectsOf(sentence, situation);
  const discussed = lastDiscussed(situation.chat);
  return named.length > 0 || !discussed ? named : [discussed];
}

function formIntent(turn: Turn): Intent {
  const { sentence, gist } = turn;
  const asksOfAnother = /\bhow (do i|to) (do|perform) (?!it|them|that|this|these|those)/.test(sentence.text);
  const exercises = asksOfAnother ? subjectsOf(sentence, turn.situation) : pointedAt(turn);
  // The trainee's own log says more about a load than any rule does.
  const [mine = exercises[0]] = movesNamed(sentence).map(mark => loggedVersion(mark, turn.situation));
  const isLogged = mine && isLoaded(mine) && turn.situation.log.exerciseIds().includes(mine.id);
  if (isLogged && ['load', 'progress'].includes(likeliest(gist.details('form'))))
    return { kind: 'history', exercises: [mine], asked: 'next' };
  const bySymptom = likeliest(gist.details('form')) === 'how' ? undefined : subjectOfSymptom(sentence);
  if (exercises.length > 0) return { kind: 'form', exercises };
  return bySymptom ? { kind: 'form', exercises: [bySymptom] } : { kind: 'question' };
}

/** The days on screen, unless the message names a saved plan. */
function daysInView({ sentence, situation }: Turn): Subject[] {
  const days = latestProgramme(situation.chat).map(cardSubject);
  const named = marksOf(sentence, 'plan').at(0)?.plans[0];
  return !named || days.some(day => day.plan === named) ? days : [];
}

function aboutIntent(turn: Turn, card: Subject | undefined): Intent {
  const named = marksOf(turn.sentence, 'plan').at(0)?.plans;
  const days = daysInView(turn).filter(day => named?.includes(day.plan) ?? true);
  return {
    kind: 'about',
    subjects: days.length > 0 ? days : (named?.map(savedSubject) ?? (card ? [card] : [])),
  };
}

function requestIntent(act: Act, turn: Turn, card: Subject | undefined): Intent {
  const [named] = marksOf(turn.sentence, 'plan');
  const days = daysInView(turn);
  if (named && days.length > 0) return programmeIntent(days, act === 'redo', turn);
  if (named) return savedPlanIntent(named.plans, card, act === 'redo', turn);
  const sentence = reread(turn.sentence, turn.gist, false);
  const setsLimits = changesLimits(sentence, turn.memory.today);
  const limitsTheCard =
    act === 'note' && setsLimits && contextOf(turn.situation) === 'card' && turn.gist.tag('lift') < LIKELY;
  if (card && (act === 'edit' || act === 'redo' || limitsTheCard)) {
    const asksForDays =
      marksOf(sentence, 'split', 'wanted').length > 0 ||
      marksOf(sentence, 'days', 'wanted').some(mark => mark.days > 1 && mark.days !== days.length);
    if (asksForDays) return { kind: 'plan', sentence, earlier: { ...card.brief, focus: [], wanted: [] } };
    return days.length > 0
      ? programmeIntent(days, act === 'redo', turn)
      : changeIntent(card, act === 'redo', turn);
  }
  const mayAskToo = act === 'note' && turn.gist.acts.plan > 2 * FAINT;
  if (act === 'plan' || mayAskToo || (act === 'edit' && turn.gist.acts.plan > FAINT))
    return { kind: 'plan', sentence };
  return act === 'note' || setsLimits
    ? { kind: 'remember', sentence }
    : { kind: 'say', text: NOTHING_TO_CHANGE };
}

export function readIntent(turn: Turn): Intent {
  if (isForeign(turn.message)) return { kind: 'say', text: ENGLISH_ONLY };
  const [latest] = recentCards(turn.situation.chat);
  const card = latest && cardSubject(latest);
  const act = likeliest(weighActs(turn, card));
  const said = smallTalk(act, turn);
  if (said) return { kind: 'say', text: said };
  switch (act) {
    case 'plan':
    case 'edit':
    case 'redo':
    case 'note':
      return requestIntent(act, turn, card);
    case 'undo':
      // "Wait, I meant back" takes a request back only to make another.
      return card && areasImplied(turn.gist).length > 0 && /\bmeant?\b/.test(turn.sentence.text)
        ? changeIntent(card, true, turn)
        : { kind: 'undo' };
    case 'about':
      return aboutIntent(turn, card);
    case 'form':
      return formIntent(turn);
    case 'log': {
      const pointsAtOne = /\b(it|that|those|them|one)\b/.test(turn.sentence.text);
      return {
        kind: 'history',
        asked: /\bhow (long|many (days|weeks))\b.*\b(since|ago)\b/.test(turn.sentence.text)
          ? 'last'
          : likeliest(turn.gist.details('log')),
        exercises: pointsAtOne ? pointedAt(turn) : subjectsOf(turn.sentence, turn.situation),
      };
    }
    case 'ask':
      return { kind: 'question' };
    default:
      return { kind: 'offTopic' };
  }
}
