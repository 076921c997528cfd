import { singular } from '@/catalog/nameTokens';
import type { Plan } from '@/training/records';
import { conceptOf } from '../vocabulary/vocabulary';
import type { Meaning } from './marks';
import type { Found } from './quantities';
import { lettersOf } from './spelling';
import { wordsOf } from './words';

const PLAN_NOUNS = new Set(['day', 'workout', 'routine', 'plan', 'session', 'program', 'programme']);
const OWNED = /\b(my|saved)$/;
const POINTED_AT =
  /\b(in|to|from|of|on|the|make|cut|shorten|trim|convert|change|adjust|edit|update|modify|tweak|deload|adapt|redo|take|extend|turn|rework|rename)$/;
const CHANGE =
  /\b(swap|replace|switch|sub|substitute|change|remove|drop|ditch|scrap|cut|add|put|move|shorten|trim|convert|adjust|edit|update|modify|tweak|deload|adapt|redo|take|make (?!me|a|an)|version|harder|easier|shorter|longer|lighter|instead|turn|rework|rename|extend|bump|increase|reduce|but)/;

const tokensByPlan = new WeakMap<Plan, string[]>();

function tokensOf(plan: Plan): string[] {
  const tokens =
    tokensByPlan.get(plan) ??
    wordsOf(plan.name)
      .filter(word => /\w/.test(word))
      .map(singular);
  tokensByPlan.set(plan, tokens);
  return tokens;
}

/** "Leg Day" may just as well ask for a new leg day; "Push A" and "Monday Pull" cannot. */
function isEverydayName(tokens: readonly string[]): boolean {
  const core = tokens.filter(token => !PLAN_NOUNS.has(token) && token !== 'and');
  const isAboutTraining = (phrase: string): boolean =>
    !['condition', 'idiom', undefined].includes(conceptOf('', phrase)?.kind);
  return isAboutTraining(core.join(' ')) || core.every(isAboutTraining);
}

/** Whether an everyday name, standing whole at `start`, means the saved plan. */
function meansThePlan(plan: Plan, message: string, words: readonly string[], start: number): boolean {
  const { length } = tokensOf(plan);
  const before = words.slice(Math.max(0, start - 2), start).join(' ');
  const after = words[start + length] ?? '';
  // "My back" is a body part even when a plan is called Back.
  if (length === 1 && !PLAN_NOUNS.has(after)) return false;
  const isCapitalizedAlike = / \p{Lu}/u.test(plan.name) && message.includes(plan.name);
  if (isCapitalizedAlike || OWNED.test(before) || /\b(in|on|off|from|to)$/.test(before)) return true;
  if (length > 1 && /^(plan|routine)$/.test(after) && !/\ban?$/.test(before)) return true;
  return CHANGE.test(words.join(' ')) && (start === 0 || POINTED_AT.test(before));
}

/** A longer name survives a possessive, a dropped letter or letters out of order. */
function isSameWord(token: string, word: string, isLongName: boolean): boolean {
  const dropped =
    isLongName && token.length > 4
      ? [...token].map((_, index) => token.slice(0, index) + token.slice(index + 1))
      : [];
  return (
    [token, `${token}s`, ...dropped].includes(word) ||
    (dropped.length > 0 && lettersOf(word) === lettersOf(token))
  );
}

const standsAt = (plan: Plan, words: readonly string[], start: number): boolean =>
  tokensOf(plan).length > 0 &&
  tokensOf(plan).every((token, index) =>
    isSameWord(token, singular(words[start + index] ?? ''), tokensOf(plan).length > 1),
  );

/** The run of words at `start` that names this plan, in whole or in part: "my pull workout", "Monday's". */
function lengthNaming(plan: Plan, message: string, words: readonly string[], start: number): number {
  const name = tokensOf(plan);
  if (standsAt(plan, words, start))
    return !isEverydayName(name) || meansThePlan(plan, message, words, start) ? name.length : 0;
  const word = singular(words[start]);
  if (!name.includes(word) || PLAN_NOUNS.has(word) || word.length < 3 || !CHANGE.test(words.join(' ')))
    return 0;
  const isWeekday = /day$/.test(word);
  if (PLAN_NOUNS.has(words[start + 1]) && (isWeekday || OWNED.test(words[start - 1] ?? ''))) return 2;
  return isWeekday && word !== words[start] ? 1 : 0;
}

/** The first place where the message names a saved plan. Several plans there mean that the name is ambiguous. */
export function findPlanName(
  message: string,
  words: readonly string[],
  plans: readonly Plan[],
): Found<Meaning>[] {
  for (let start = 0; start < words.length; start++) {
    const named = plans
      .map(plan => ({ plan, length: lengthNaming(plan, message, words, start) }))
      .filter(({ length }) => length > 0);
    if (named.length === 0) continue;
    if (/\b(not|dont touch|dont change|leave|never mind)( my)?$/.test(words.slice(0, start).join(' '))) {
      const end = start + Math.max(...named.map(entry => entry.length));
      const other = findPlanName(
        message,
        words.map((word, index) => (index < end ? '' : word)),
        plans,
      );
      if (other.length > 0) return [{ kind: 'idiom', start, end }, ...other];
    }
    // In "a pull day to go with Push A" the plan is only the reason.
    if (
      /\b(goes with|go with|match(es)?|complements?|alongside|pairs? with|balance( out)?)( my| the)?$/.test(
        words.slice(0, start).join(' '),
      )
    )
      return [{ kind: 'idiom', start, end: start + Math.max(...named.map(entry => entry.length)) }];
    const whole = named.filter(({ plan }) => standsAt(plan, words, start));
    const length = Math.max(...(whole.length > 0 ? whole : named).map(entry => entry.length));
    const best = (whole.length > 0 ? whole : named).filter(entry => entry.length === length);
    return [{ kind: 'plan', plans: best.map(({ plan }) => plan), start, end: start + length }];
  }
  return [];
}
