import type { Plan } from '@/training/records';
import type { Scheme } from '../brief';
import { findDayName } from './dayNames';
import { findMeanings } from './marks';
import { findPlanName } from './planNames';
import { type Mark, type Role, withRoles } from './roles';
import { wordsOf } from './words';

/** A message, or a part of one, with everything in it that the coach knows. */
export type Sentence = {
  words: string[];
  /** The words joined by spaces, for patterns. */
  text: string;
  marks: Mark[];
};

export type MarkOf<Kind extends Mark['kind']> = Extract<Mark, { kind: Kind }>;

/** `days` are the cards of the programme on screen. */
export function parseSentence(
  message: string,
  savedPlans: readonly Plan[] = [],
  days: readonly Plan[] = [],
): Sentence {
  const words = wordsOf(message);
  const day = findDayName(words, days);
  const plan = day.length > 0 ? day : findPlanName(message, words, savedPlans);
  const marks = withRoles(words, findMeanings(words, plan));
  return { words, text: words.join(' '), marks };
}

export function marksOf<Kind extends Mark['kind']>(
  sentence: Sentence,
  kind: Kind,
  ...roles: Role[]
): MarkOf<Kind>[] {
  return sentence.marks.filter(
    (mark): mark is MarkOf<Kind> => mark.kind === kind && (roles.length === 0 || roles.includes(mark.role)),
  );
}

export function sliceSentence({ words, marks }: Sentence, start: number, end: number): Sentence {
  const kept = words.slice(start, end);
  return {
    words: kept,
    text: kept.join(' '),
    marks: marks
      .filter(mark => mark.start >= start && mark.end <= end)
      .map(mark => ({ ...mark, start: mark.start - start, end: mark.end - start })),
  };
}

/** The text with each mark replaced by its kind in capitals, so that patterns can speak of "swap EXERCISE for GEAR". */
export function outlineOf({ words, marks }: Sentence): string {
  return words
    .flatMap((word, index) => {
      const mark = marks.find(({ start, end }) => start <= index && index < end);
      if (!mark) return word;
      return mark.start === index ? mark.kind.toUpperCase() : [];
    })
    .join(' ');
}

const saysOnly = ({ before, after }: Mark): boolean =>
  /\b(only|just|nothing but|all (i|ive) (have|got)|solely|stuck with)\b/.test(before) ||
  /^(only|is all|are all)\b/.test(after);

/** The list among these marks that is said to be the only one: "the barbell clanks, so dumbbells and bands only". */
export function onlyListIn<Listed extends Mark>(marks: readonly Listed[], { words }: Sentence): Listed[] {
  const lists: Listed[][] = [];
  marks.forEach((mark, index) => {
    const gap = index === 0 ? '.' : words.slice(marks[index - 1].end, mark.start).join(' ');
    if (/^(, ?)?(and|or|plus)?( ?(an?|the|some|my))?( \S+)?$/.test(gap) && !/[.?]/.test(gap))
      lists[lists.length - 1].push(mark);
    else lists.push([mark]);
  });
  return lists.filter(list => list.some(saysOnly)).flat();
}

export function wordsOfMark({ words }: Sentence, mark: Mark): string {
  return words.slice(mark.start, mark.end).join(' ');
}

const PLAIN_WORDS =
  /^([\d,.?]+|an?|the|and|or|then|plus|with|of|for|in|on|at|to|some|only|just|me|i|want|give|make|please|today|include|including|workout|session|routine|day)$/;
const NEAR = 6;

/** Whether anything is said around a mark that the vocabulary has not accounted for. */
export function hasUnreadWordsNear(
  { start, end }: Pick<Mark, 'start' | 'end'>,
  { words, marks }: Sentence,
): boolean {
  return words.some(
    (word, index) =>
      index >= start - NEAR &&
      index < end + NEAR &&
      !PLAIN_WORDS.test(word) &&
      !marks.some(mark => mark.start <= index && index < mark.end),
  );
}

export function mergedScheme(marks: readonly MarkOf<'scheme'>[]): Scheme {
  return marks.reduce((all, mark) => ({ ...all, ...mark.scheme }), {});
}

export const countsEachSide = ({ text }: Sentence): boolean => /\b(each|per|a) (side|leg|arm)\b/.test(text);
