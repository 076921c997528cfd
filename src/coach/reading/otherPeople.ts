import type { Mark } from '../language/roles';
import type { Sentence } from '../language/sentence';

const SOMEONE_ELSE =
  /\b(she|shes|he|hes|her|his|my (wife|husband|partner|girlfriend|boyfriend|friend|mate|buddy|mum|mom|mother|dad|father|son|daughter|brother|sister|client)s?)\b(?! (says?|said|thinks?|told|reckons?))(?!.*\b(i|im|ive|me|my)\b)/;
const NOT_MINE =
  /\b(mine (is|are) (fine|ok|okay|good|great)|im (fine|ok|okay)|i dont(?= [,.]|$)|not me|not mine)\b/;

const isLimit = (mark: Mark): boolean =>
  ['complaint', 'condition', 'age'].includes(mark.kind) || (mark.kind === 'body' && mark.role === 'hurting');

/** Someone else's limit holds for the day, since the workout may be theirs, and not at all when the trainee disowns it. */
export function withOthersLimits(marks: readonly Mark[], { words, text }: Sentence): Mark[] {
  const isTheirs = (mark: Mark): boolean => SOMEONE_ELSE.test(words.slice(0, mark.start).join(' '));
  return marks.flatMap(mark =>
    !isLimit(mark) || !isTheirs(mark) ? mark : NOT_MINE.test(text) ? [] : { ...mark, isGuess: true },
  );
}
