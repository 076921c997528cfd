import { smallTalk } from '../answers/smallTalk';
import { cardSubject } from '../editing/subject';
import type { Mark } from '../language/roles';
import { marksOf, unreadWords } from '../language/sentence';
import { recentCards } from '../memory';
import { soundsUnwell } from '../safety/worries';
import type { Turn } from '../turn';
import { cuesOf } from './cues';
import { aboutSavedPlan, aboutTheCard } from './editRules';
import { aboutTheLog, aboutAMove, aQuestion, aSymptom } from './questionRules';
import { type Intent, type Reading, type Rule, STATES_A_LIMIT, changesLimits } from './reading';

const MOST_UNREAD_WORDS = 7;
/** Something that a workout could be made of. "My chest feels odd" names an area without asking for it. */
function couldBeTrained(mark: Mark): boolean {
  if (mark.kind !== 'body')
    return mark.role === 'wanted' && ['goal', 'section', 'exercise', 'scheme', 'purpose'].includes(mark.kind);
  const isSpokenOf =
    /\bmy( left| right)?$/.test(mark.before) &&
    mark.after !== '' &&
    !/\b(need|weak|lag|small|skinny)/.test(mark.after);
  return (
    mark.focus !== undefined &&
    (mark.role === 'wanted' ? !isSpokenOf : mark.role === 'refused' || mark.role === 'stiff')
  );
}

function plainlyAsks({ cues, sentence }: Reading): boolean {
  const isPolite = /\bplease$/.test(sentence.text) && marksOf(sentence, 'condition').length > 0;
  return cues.asksForWorkout || cues.describesWorkout || isPolite || /^burn\b/.test(sentence.text);
}

function onlyStatesALimit(reading: Reading): boolean {
  const { cues, sentence } = reading;
  const asksToo =
    cues.asksForWorkout ||
    (cues.describesWorkout && cues.namesArea) ||
    marksOf(sentence, 'minutes').length > 0;
  return STATES_A_LIMIT.test(sentence.text) && !asksToo && changesLimits(reading);
}

const aWorkout: Rule = reading => {
  const { sentence } = reading;
  const { marks, text } = sentence;
  if (onlyStatesALimit(reading)) return { kind: 'remember' };
  if (plainlyAsks(reading)) return { kind: 'plan' };
  // A story that merely names a part of the body may be a symptom, and a card is the wrong answer to that.
  if (soundsUnwell(sentence) && !marks.some(mark => mark.role === 'hurting' || mark.kind === 'complaint'))
    return undefined;
  const isAboutSelf = /\b(i|im|ive|my)\b/.test(text);
  const isFragment =
    !isAboutSelf &&
    marks.some(
      mark =>
        mark.role === 'wanted' && ['gear', 'bare', 'effort', 'level', 'extra', 'gym'].includes(mark.kind),
    );
  if (isFragment || marks.some(couldBeTrained))
    return { kind: 'plan', isGuess: isAboutSelf && unreadWords(sentence) > MOST_UNREAD_WORDS };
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
