import type { Exercise } from '@/catalog/exercise';
import type { Plan } from '@/training/records';
import { lastDiscussed, subjectOfSymptom, subjectsOf } from '../answers/formSubject';
import { NOTHING_TO_CHANGE, smallTalk } from '../answers/smallTalk';
import type { EditReading } from '../editing/readEdits';
import { cardSubject, type Subject } from '../editing/subject';
import { marksOf, type Sentence } from '../language/sentence';
import { recentCards } from '../memory';
import { FAINT, LIKELY, likeliest } from '../reader/gist';
import type { Act } from '../reader/labels';
import type { Turn } from '../turn';
import { changeIntent, savedPlanIntent } from './changeIntent';
import { contextOf } from './context';
import { areasImplied } from './implied';
import { changesLimits } from './readLimits';
import { reread } from './reread';
import { weighActs } from './weighActs';

/** A request carries its sentence as it was understood, with what the reader heard in it. */
export type Intent =
  | { kind: 'say'; text: string }
  | { kind: 'plan'; sentence: Sentence }
  /** A new workout in place of a card, keeping its time and limits. */
  | { kind: 'replan'; sentence: Sentence; subject: Subject }
  | { kind: 'edit'; sentence: Sentence; subject: Subject; reading: EditReading }
  | { kind: 'whichPlan'; sentence: Sentence; plans: readonly Plan[] }
  | { kind: 'remember'; sentence: Sentence }
  | { kind: 'undo' }
  | { kind: 'form'; exercises: Exercise[] }
  | { kind: 'history'; exercises: Exercise[] }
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
  const bySymptom = likeliest(gist.details('form')) === 'how' ? undefined : subjectOfSymptom(sentence);
  if (exercises.length > 0) return { kind: 'form', exercises };
  return bySymptom ? { kind: 'form', exercises: [bySymptom] } : { kind: 'question' };
}

function requestIntent(act: Act, turn: Turn, card: Subject | undefined): Intent {
  const [named] = marksOf(turn.sentence, 'plan');
  if (named) return savedPlanIntent(named.plans, card, act === 'redo', turn);
  const sentence = reread(turn.sentence, turn.gist, false);
  const setsLimits = changesLimits(sentence, turn.memory.today);
  const limitsTheCard =
    act === 'note' && setsLimits && contextOf(turn.situation) === 'card' && turn.gist.tag('lift') < LIKELY;
  if (card && (act === 'edit' || act === 'redo' || limitsTheCard))
    return changeIntent(card, act === 'redo', turn);
  const mayAskToo = act === 'note' && turn.gist.acts.plan > 2 * FAINT;
  if (act === 'plan' || mayAskToo || (act === 'edit' && turn.gist.acts.plan > FAINT))
    return { kind: 'plan', sentence };
  return act === 'note' || setsLimits
    ? { kind: 'remember', sentence }
    : { kind: 'say', text: NOTHING_TO_CHANGE };
}

export function readIntent(turn: Turn): Intent {
  const [latest] = recentCards(turn.situation.chat);
  const card = latest && cardSubject(latest);
  const act = likeliest(weighActs(turn, card));
  const said = smallTalk(act, turn, card?.plan);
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
    case 'form':
      return formIntent(turn);
    case 'log': {
      const pointsAtOne = /\b(it|that|those|them|one)\b/.test(turn.sentence.text);
      return {
        kind: 'history',
        exercises: pointsAtOne ? pointedAt(turn) : subjectsOf(turn.sentence, turn.situation),
      };
    }
    case 'ask':
      return { kind: 'question' };
    default:
      return { kind: 'offTopic' };
  }
}
