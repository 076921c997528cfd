import type { Plan } from '@/training/records';
import { singular } from '@/catalog/nameTokens';
import { conceptOf } from '../vocabulary/vocabulary';
import type { Meaning } from './marks';
import { type Found, ORDINALS } from './quantities';

const DAY_NOUNS = /^(day|workout|session|card)s?$/;
/** "The leg day" is one of the programme, where "a leg day" is a new workout. */
const ASKS_FOR_NEW = /^(an?|another|new|me|minutes|quick|)$/;
const LONGEST_AREA = 2;

/** The days whose own name has this area: "PPL, Day 3: Legs". */
function daysFor(area: readonly string[], days: readonly Plan[]): Plan[] {
  const phrase = area.map(singular).join(' ');
  const concept = conceptOf(area.join(' '), phrase);
  const focus = phrase === 'lower' ? 'legs' : concept?.kind === 'body' && concept.focus;
  const spelled = (name: string): string => name.replace(/^.*: |\W/g, '').toLowerCase();
  return focus ? days.filter(({ name }) => spelled(name).includes(focus.toLowerCase())) : [];
}

function namedAt(words: readonly string[], start: number, days: readonly Plan[]): Found<Meaning> | undefined {
  const found = (plans: (Plan | undefined)[], length: number): Found<Meaning> | undefined => {
    const known = plans.filter(plan => plan !== undefined);
    return known.length > 0 ? { kind: 'plan', plans: known, start, end: start + length } : undefined;
  };
  const ahead = words.slice(start, start + 7).join(' ');
  if (/^(an?)$/.test(words[start - 1] ?? '')) return undefined;
  const numbered =
    /^(?:day|workout|session)s? (?:one|\d)(?: (?:,|and) (?:day )?\d(?! x| sets| reps| minutes)){0,2}\b(?! x)/.exec(
      ahead,
    ) ?? /^number \d (?:day|workout|session)\b/.exec(ahead);
  if (numbered) {
    const numbers = numbered[0].replace('one', '1').match(/\d/g) ?? [];
    return found(
      numbers.map(number => days[Number(number) - 1]),
      numbered[0].split(' ').length,
    );
  }
  const place = words[start] === 'last' ? days.length - 1 : ORDINALS.indexOf(words[start]);
  if (place >= 0 && /^(day|card)$/.test(words[start + 1] ?? '')) return found([days[place]], 2);
  if (ASKS_FOR_NEW.test(words[start - 1] ?? '')) return undefined;
  for (let length = LONGEST_AREA; length > 0; length--) {
    if (
      words[start + length] === 'day' ||
      (words[start - 1] === 'the' && DAY_NOUNS.test(words[start + length] ?? ''))
    )
      return found(daysFor(words.slice(start, start + length), days), length + 1);
  }
  return undefined;
}

/** The first place where the message names days of the programme on screen: "day 2", "the pull day". */
export function findDayName(words: readonly string[], days: readonly Plan[]): Found<Meaning>[] {
  return days.length > 0 ? words.flatMap((_, start) => namedAt(words, start, days) ?? []).slice(0, 1) : [];
}
