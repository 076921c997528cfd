import { singular } from '@/catalog/nameTokens';
import type { Plan } from '@/training/records';
import { conceptOf } from '../vocabulary/vocabulary';
import type { Meaning } from './marks';
import type { Found } from './quantities';
import { wordsOf } from './words';

const PLAN_NOUNS = new Set(['day', 'workout', 'routine', 'plan', 'session', 'program', 'programme']);
const OWNED = /\b(my|saved)$/;
const POINTED_AT = /\b(in|to|from|of|on|the|make|cut|shorten|trim|convert|change|adjust|edit|update|modify|tweak|deload|adapt|redo|take|extend|turn|rework|rename)$/;
const CHANGE = /\b(swap|replace|switch|sub|substitute|change|remove|drop|ditch|scrap|cut|add|put|move|shorten|trim|convert|adjust|edit|update|modify|tweak|deload|adapt|redo|take|make (?!me|a|an)|version|harder|easier|shorter|longer|lighter|instead|turn|rework|rename|extend|bump|increase|reduce|but)/;

const tokensByPlan = new WeakMap<Plan, string[]>();

function tokensOf(plan: Plan): string[] {
  const tokens = tokensByPlan.get(plan) ?? wordsOf(plan.name).filter(word => /\w/.test(word)).map(singular);
  tokensByPlan.set(plan, tokens);
  return tokens;
}

/** "Leg Day" may just as well ask for a new leg day; "Push A" and "Monday Pull" cannot. */
function isEverydayName(tokens: readonly string[]): boolean {
  const core = tokens.filter(token => !PLAN_NOUNS.has(token) && token !== 'and');
  return conceptOf('', core.join(' ')) !== undefined || core.every(token => conceptOf('', token));
}

/** The run of words at `start` that names this plan, in whole or in part. */
function lengthNaming(plan: Plan, message: string, words: readonly string[], start: number): number {
  const name = tokensOf(plan);
  const before = words.slice(Math.max(0, start - 2), start).join(' ');
  const asksForChange = CHANGE.test(words.join(' '));
  if (name.length > 0 && name.every((token, index) => token === singular(words[start + index] ?? ''))) {
    const isMeant = !isEverydayName(name) || (/ \p{Lu}/u.test(plan.name) && message.includes(plan.name)) || OWNED.test(before) || (name.length > 1 && /^(plan|routine)$/.test(words[start + name.length]) && !/\ban?$/.test(before)) || (asksForChange && (start === 0 || POINTED_AT.test(before)));
    // "My back" is a body part even when a plan is called Back.
    return isMeant && (name.length > 1 || !isEverydayName(name) || PLAN_NOUNS.has(words[start + 1])) ? name.length : 0;
  }
  const word = singular(words[start]);
  if (!asksForChange || !name.includes(word) || PLAN_NOUNS.has(word) || word.length < 3) return 0;
  if (PLAN_NOUNS.has(words[start + 1]) && (OWNED.test(before) || /day$/.test(word))) return 2;
  return /day$/.test(word) && word !== words[start] ? 1 : 0;
}

/** The first place where the message names a saved plan. Several plans there mean that the name is ambiguous. */
export function findPlanName(message: string, words: readonly string[], plans: readonly Plan[]): Found<Meaning>[] {
  for (let start = 0; start < words.length; start++) {
    const named = plans.map(plan => ({ plan, length: lengthNaming(plan, message, words, start) })).filter(({ length }) => length > 0);
    if (named.length === 0) continue;
    const whole = named.filter(({ plan }) => tokensOf(plan).every((token, index) => token === singular(words[start + index] ?? '')));
    const length = Math.max(...(whole.length > 0 ? whole : named).map(entry => entry.length));
    const best = (whole.length > 0 ? whole : named).filter(entry => entry.length === length);
    return [{ kind: 'plan', plans: best.map(({ plan }) => plan), start, end: start + length }];
  }
  return [];
}
