import { singular } from '@/catalog/nameTokens';
import type { Plan } from '@/training/records';
import type { Concept } from '../vocabulary/concepts';
import { conceptOf } from '../vocabulary/vocabulary';
import { type Mention, mentionOf } from './mentions';
import { findQuantities, type Found, type Quantity } from './quantities';

export type Meaning =
  Concept | Quantity | { kind: 'exercise'; mention: Mention } | { kind: 'plan'; plans: Plan[] };

const LONGEST_PHRASE = 7;

/** "Bench" is furniture in "no bench" and "the bench is taken", and a lift in "squat and bench". */
const BENCH_BEFORE =
  /\b(a|no|without( the| my)?|(have|got|need|use|using|own)( the| my| any)?|(off|hog\w*|set|adjust|cant get( on| to)?|all) (the|my|a)|(someone|somebody|guy|bloke|dude|people)s? (\w+ ){0,4}(the|my)( only| one| last)?|(dumbbell|barbell|band|kettlebell|weight|rack|smith|machine|mat)s?( ,| and| or| plus)+( the)?) $/;
const BENCH_AFTER =
  /^ ((is|are|was|s|all) )*(taken|busy|broken|broke|occupied|in use|unavailable|not available|available|free|being used|gone|full|packed|wobbly|at what)\b|^ (,|and|or) (a )?(dumbbell|band|kettlebell|rack)s?( [,.]| only| $)/;

/** A run is the workout in "30 minute run", its purpose in "legs for running", and neither in "I only walk". */
const OUTDOOR_CARDIO = new Map(
  Object.entries({
    run: 'running',
    running: 'running',
    jog: 'running',
    jogging: 'running',
    walk: 'walking',
    walking: 'walking',
    ride: 'cycling',
    'bike ride': 'cycling',
    cycling: 'cycling',
  }),
);
const PURPOSE_BEFORE =
  /\b((for|before|after|pre|post|of|during|from)( (a|the|my|i|going|go|for|long|morning|todays))*|my|(improve|better|faster|help)( at| with)?)$/;
const NEITHER_BEFORE =
  /\b(i|only|barely|hardly|been|im|to|even|ever|you|it|that|workouts|sessions|days|weeks|times)$/;

const BACK_AS_ADVERB =
  /\b(breath|money|fitness|energy|mojo|life|it|them|that|those|head|hips|sit|lean|leaning|step|lie|far|way|come|comes|is|are|ones?|getting|holding|right|straight)$(?<!(?:today|day|next|focus) is)/;

function outdoorCardio(name: string, before: string, after: string): Meaning | undefined {
  if (
    /^(warm ?up|cool ?down|stretch|an? (\d|half|marathon|race)|tomorrow|later|on \w+day|this weekend|club|season)/.test(
      after,
    ) ||
    (PURPOSE_BEFORE.test(before) &&
      !/\b(minutes (of|for)|go for a|instead of|form for|tips for)$/.test(before))
  )
    return { kind: 'purpose', focus: ['legs', 'core'] };
  const mention =
    (NEITHER_BEFORE.test(before) && !/\b(want|how|like) to$/.test(before)) ||
    /^(late|low|out|me|you|through|down)\b/.test(after)
      ? undefined
      : mentionOf(name);
  return mention && { kind: 'exercise', mention };
}

/** Words that only look like a name: "heels lift" is a thing that happens, and "legs are dead" is no deadlift. */
function isEverydayUse(phrase: readonly string[]): boolean {
  return /^(heels|knees|hips|elbows|shoulders|arms|legs|feet|toes|wrists) \w*[^s]$|^(lower back|upper back|back|neck|hip|shoulder|chest|hamstring|quad|calf|glute|wrist) stretches$|^(in and out|up and down|up down|down up|around the world|hook|punch|pointer|jerk|climber|sprawl|hike|hiking|spinning|dead|skip|march|sit|stand|stretch|cycle|spin|hang|jump|hop|swimmer|boxing|slam|sprint|boat|bear|tree|frog|cow|cat)$/.test(
    phrase.join(' '),
  );
}

/** "Back" is no area in "sit back", and starts no name in "I hurt my back squatting". */
function isOtherBack(phrase: readonly string[], before: string, after: string): boolean {
  if (phrase.length > 1) return /\b(hurt|tweaked|injured|pulled|strained|out) my$/.test(before);
  return (
    !/^(day|workout|session|routine|and (bi|tri|chest|shoulder|arm|core|abs))/.test(after) &&
    (BACK_AS_ADVERB.test(before) ||
      /^(knee|leg|foot|heel|hand|arm|on (track|it)|up to|down|there|again|when|after|at)\b/.test(after))
  );
}

function meaningOf(words: readonly string[], start: number, end: number): Meaning | undefined {
  const phrase = words.slice(start, end);
  const tokens = phrase.map(singular).join(' ');
  if (tokens === 'bench') {
    const isFurniture =
      BENCH_BEFORE.test(`${words.slice(0, start).join(' ')} `) ||
      BENCH_AFTER.test(` ${words.slice(end).join(' ')} `) ||
      phrase[0] === 'benches';
    if (isFurniture) return { kind: 'gear', gear: ['bench'] };
  }
  const outdoors = OUTDOOR_CARDIO.get(tokens);
  if (outdoors) return outdoorCardio(outdoors, words.slice(0, start).join(' '), words.slice(end).join(' '));
  if (
    phrase[0] === 'back' &&
    isOtherBack(phrase, words.slice(0, start).join(' '), words.slice(end).join(' '))
  )
    return undefined;
  if (/\bnothing$/.test(tokens) && /^(but|except|other)$/.test(words[end] ?? '')) return undefined;
  const concept = conceptOf(phrase.join(' '), tokens);
  if (concept) return concept;
  // A longer name may be used as a verb: "hip thrusting".
  const asName = phrase.length > 1 ? tokens.replace(/(?<=\w{3})(ing|ed)$/, '') : tokens;
  const mention = isEverydayUse(phrase) ? undefined : (mentionOf(tokens) ?? mentionOf(asName));
  return mention && { kind: 'exercise', mention };
}

/** Everything that the coach knows in these words, in order. Longer phrases take their words first. */
export function findMeanings(
  words: readonly string[],
  reserved: readonly Found<Meaning>[],
): Found<Meaning>[] {
  const found = [...reserved];
  const isFree = (start: number, end: number): boolean =>
    found.every(other => other.end <= start || other.start >= end);
  const quantities = findQuantities(words);
  found.push(...quantities.filter(({ start, end }) => isFree(start, end)));

  for (let length = LONGEST_PHRASE; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const meaning = isFree(start, start + length) && meaningOf(words, start, start + length);
      if (meaning) found.push({ ...meaning, start, end: start + length });
    }
  }
  return found.sort((a, b) => a.start - b.start);
}
