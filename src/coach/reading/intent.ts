import type { Exercise } from '@/catalog/exercise';
import type { Plan } from '@/training/records';
import { lastDiscussed, movesNamed, subjectOfSymptom, subjectsOf } from '../answers/formSubject';
import { loggedVersion } from '../answers/historyAnswer';
import { weekdayAnswer } from '../answers/weekdayAnswer';
import { ENGLISH_ONLY, smallTalk } from '../answers/smallTalk';
import { savedSubject, type Subject, subjectInView } from '../editing/subject';
import { isForeign } from '../language/foreign';
import { marksOf, type Sentence } from '../language/sentence';
import { isLoaded } from '../planning/dose';
import { likeliest } from '../reader/gist';
import type { Detail } from '../reader/labels';
import type { Turn } from '../turn';
import { type Change, changeIntent } from './changeIntent';
import { contextOf } from './context';
import { areasImplied } from './implied';
import { daysInView, type ProgrammeChange } from './programmeIntent';
import { isTooHard } from './readAbility';
import { requestIntent } from './requestIntent';
import { weighActs } from './weighActs';

/** A request carries its sentence as it was understood, with what the reader heard in it. */
export type Intent =
  | { kind: 'say'; text: string }
  /** `earlier` is the card whose request this one builds on. */
  | { kind: 'plan'; sentence: Sentence; earlier?: Subject }
  | Change
  | ProgrammeChange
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
  const detail = likeliest(gist.details('form'));
  // "I can't do a push-up yet" gets the easier versions either way, and is worth remembering.
  if (sentence.marks.some(isTooHard) && detail === 'easier' && /^i cant\b[^,.?]*$/.test(sentence.text))
    return { kind: 'remember', sentence };
  const asksOfAnother = /\bhow (do i|to) (do|perform) (?!it|them|that|this|these|those)/.test(sentence.text);
  const exercises = asksOfAnother ? subjectsOf(sentence, turn.situation) : pointedAt(turn);
  // The trainee's own log says more about a load than any rule does.
  const [mine = exercises[0]] = movesNamed(sentence).map(mark => loggedVersion(mark, turn.situation));
  const asksAboutLoad = mine && isLoaded(mine) && ['load', 'progress'].includes(detail);
  if (asksAboutLoad && turn.situation.log.exerciseIds().includes(mine.id))
    return { kind: 'history', exercises: [mine], asked: 'next' };
  const bySymptom = detail === 'how' ? undefined : subjectOfSymptom(sentence);
  if (exercises.length > 0) return { kind: 'form', exercises };
  return bySymptom ? { kind: 'form', exercises: [bySymptom] } : { kind: 'question' };
}

function aboutIntent(turn: Turn, card: Subject | undefined): Intent {
  const named = marksOf(turn.sentence, 'plan').at(0)?.plans;
  const days = daysInView(turn).filter(day => named?.includes(day.plan) ?? true);
  return {
    kind: 'about',
    subjects: days.length > 0 ? days : (named?.map(savedSubject) ?? (card ? [card] : [])),
  };
}

export function readIntent(turn: Turn): Intent {
  if (isForeign(turn.message)) return { kind: 'say', text: ENGLISH_ONLY };
  const card = subjectInView(turn.situation);
  const onDays = weekdayAnswer(turn);
  if (onDays) return { kind: 'say', text: onDays };
  // "I did legs yesterday, actually" turns down a leg day.
  const isTired =
    contextOf(turn.situation) === 'card' &&
    !turn.sentence.text.includes('?') &&
    marksOf(turn.sentence, 'body').every(mark => mark.role === 'elsewhen') &&
    marksOf(turn.sentence, 'body').some(({ focus }) => focus && card?.brief.focus.includes(focus));
  const act = isTired ? 'redo' : likeliest(weighActs(turn, card));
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
      const pointsAtOne = /\b(it|that|those|them|one|next time)\b/.test(turn.sentence.text);
      return {
        kind: 'history',
        asked: /\bhow (long|many (days|weeks))\b.*\b(since|ago)\b/.test(turn.sentence.text)
          ? 'last'
          : likeliest(turn.gist.details('log')),
        exercises: pointsAtOne ? pointedAt(turn) : subjectsOf(turn.sentence, turn.situation),
      };
    }
    case 'ask': {
      // "Should I go heavier?" just after an answer from the log.
      const lift = lastDiscussed(turn.situation.chat);
      const isLogged = lift && turn.situation.log.exerciseIds().includes(lift.id);
      return isLogged &&
        likeliest(turn.gist.details('ask')) === 'overload' &&
        /^should i\b/.test(turn.sentence.text)
        ? { kind: 'history', exercises: [lift], asked: 'next' }
        : { kind: 'question' };
    }
    default:
      return { kind: 'offTopic' };
  }
}
