import { smallTalk } from '../answers/smallTalk';
import { cardSubject } from '../editing/subject';
import { marksOf, unreadWords } from '../language/sentence';
import { recentCards } from '../memory';
import { soundsUnwell } from '../safety/worries';
import type { Turn } from '../turn';
import { cuesOf } from './cues';
import { aboutSavedPlan, aboutTheCard } from './editRules';
import { aboutTheLog, aboutAMove, aQuestion, aSymptom } from './questionRules';
import { type Intent, type Rule, STATES_A_LIMIT, changesLimits } from './reading';

const MOST_UNREAD_WORDS = 7;
const aWorkout: Rule = reading => {
  const { cues, sentence } = reading;
  const wanted = sentence.marks.filter(
    mark =>
      mark.role === 'wanted' &&
      !(
        mark.kind === 'body' &&
        /\bmy( left| right)?$/.test(mark.before) &&
        mark.after !== '' &&
        !/\b(need|weak|lag|small|skinny)/.test(mark.after)
      ),
  );
  const describes = wanted.some(
    mark =>
      (mark.kind === 'body' && mark.focus) ||
      ['goal', 'section', 'exercise', 'scheme', 'purpose'].includes(mark.kind),
  );
  const isStatement =
    STATES_A_LIMIT.test(sentence.text) &&
    !cues.asksForWorkout &&
    !(cues.describesWorkout && cues.namesArea) &&
    marksOf(sentence, 'minutes').length === 0;
  if (isStatement && changesLimits(reading)) return { kind: 'remember' };
  const leavesOut = marksOf(sentence, 'body', 'refused', 'stiff').some(mark => mark.focus);
  const isFragment =
    sentence.marks.length > 0 &&
    !/\b(i|im|ive|my)\b/.test(sentence.text) &&
    sentence.marks.some(
      mark =>
        mark.role === 'wanted' && ['gear', 'bare', 'effort', 'level', 'extra', 'gym'].includes(mark.kind),
    );
  const isPolite = /\bplease$/.test(sentence.text) && marksOf(sentence, 'condition').length > 0;
  if (cues.asksForWorkout || cues.describesWorkout || isPolite || /^burn\b/.test(sentence.text))
    return { kind: 'plan' };
  // A story that merely names a part of the body may be a symptom, and a card is the wrong answer to that.
  if (
    soundsUnwell(sentence) &&
    !sentence.marks.some(mark => mark.role === 'hurting' || mark.kind === 'complaint')
  )
    return undefined;
  if (describes || leavesOut || isFragment)
    return {
      kind: 'plan',
      isGuess: unreadWords(sentence) > MOST_UNREAD_WORDS && /\b(my|i|im|ive)\b/.test(sentence.text),
    };
  return (changesLimits(reading) || marksOf(sentence, 'body', 'fine').length > 0) && { kind: 'remember' };
};

const RULES: readonly Rule[] = [
  aboutTheLog,
  aboutSavedPlan,
  aboutTheCard,
  aboutAMove,
  aQuestion,
  aSymptom,
  aWorkout,
];

/** What a message asks for, as far as code can tell. */
export function readIntent(turn: Pick<Turn, 'message' | 'sentence' | 'situation' | 'memory'>): Intent {
  const cues = cuesOf(turn.sentence);
  const [latest] = recentCards(turn.situation.chat);
  const reading = { ...turn, cues, card: latest && cardSubject(latest) };
  const said =
    cues.asksForWorkout || (cues.wantsAnother && reading.card) ? undefined : smallTalk(turn.sentence);
  if (said) return { kind: 'say', text: said };
  for (const rule of RULES) {
    const intent = rule(reading);
    if (intent) return intent;
  }
  return { kind: 'unclear' };
}
