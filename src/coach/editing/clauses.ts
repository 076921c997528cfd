import { outlineOf, type Sentence, sliceSentence } from '../language/sentence';

const SEPARATORS = new Set([',', '.', '?', 'and', 'then', 'but', 'plus', 'so']);
const LIST_ITEM =
  /^((the|some|a|an|my|and) )*(EXERCISE|BODY|POSITION|GEAR|SECTION)( (one|ones|work|stuff|exercises?))?/;
const LIST_TAIL =
  /^( (too|as well|please|out|around|over|round|instead|only|at the (end|start)|first|last|(out )?(in|from|to|of) (my |the )?PLAN))*$/;

/** Whether a piece carries on the list or the numbers of the clause before it, as "and dips" does. */
function continues(piece: Sentence, previous: Sentence): boolean {
  const [outline, earlier] = [outlineOf(piece), outlineOf(previous)];
  if (/^((with|at|for|and) )?SCHEME( (each|each side|between sets))?$/.test(outline))
    return /SCHEME|\badd\b|^((the|for|on) )*(EXERCISE|POSITION)( (in|on) (my )?PLAN)?$/.test(earlier);
  if (
    /^((can|could) (you|we|i) )?(put|make (it|them|that)|do|try|just|only|say|maybe|lets do|drop (it|them|that) to|(bump|change|cut|take) (it|them|that)( up| down)? to) (\d+|SCHEME)( instead| please)?$/.test(
      outline,
    )
  )
    return /EXERCISE|POSITION|SCHEME/.test(earlier);
  if (
    /^(give me |got |pick |try )?(something|anything) (else|different|easier|harder)|^(any|an) alternatives?/.test(
      outline,
    )
  )
    return /EXERCISE|POSITION/.test(earlier);
  if (
    /^((can|could) you |please )?(drop|remove|ditch|lose|scrap|bin|skip|swap|replace|change|switch|take|get rid of|move|put) (it|them|that|those)\b/.test(
      outline,
    )
  )
    return /EXERCISE|POSITION/.test(earlier);
  if (/^(do|use|put in|give me|put) .*\binstead$|^(replace|swap) (it|them|that|those)\b/.test(outline))
    return /EXERCISE|POSITION/.test(earlier);
  if (
    /^(im )?not (feeling|keen on|a fan of) (it|that)$|^(give me|got|pick|try) (a different|another)/.test(
      outline,
    )
  )
    return /EXERCISE|POSITION/.test(earlier);
  const item = LIST_ITEM.exec(outline)?.[0];
  if (!item || !/(EXERCISE|BODY|POSITION|GEAR|SECTION)( (one|ones|work|stuff|exercises?))?$/.test(earlier))
    return false;
  const tail = outline.slice(item.length);
  return (
    LIST_TAIL.test(tail) ||
    (/^ (for|with|to|SCHEME)\b/.test(tail) &&
      !/SCHEME|\b(for|with)\b/.test(earlier) &&
      /^\w+ /.test(earlier) &&
      !/\b(drop|remove|ditch|add|cut|skip)\b/.test(earlier))
  );
}

/** One change a clause: "drop dips, add abs, keep it to 30" gives three. */
export function clausesOf(sentence: Sentence): Sentence[] {
  const { words, marks } = sentence;
  const spans: [start: number, end: number][] = [];
  let start = 0;
  for (let index = 0; index <= words.length; index++) {
    const isBreak =
      index === words.length ||
      (SEPARATORS.has(words[index]) && !marks.some(mark => mark.start <= index && index < mark.end));
    // "Less legs more arms" turns on a word that belongs to what follows.
    const turns =
      words[index] === 'more' &&
      words.slice(start, index - 1).includes('less') &&
      marks.some(mark => mark.end === index);
    if (!isBreak && !turns) continue;
    const previous = spans.at(-1);
    if (
      index > start &&
      previous &&
      continues(sliceSentence(sentence, start, index), sliceSentence(sentence, ...previous))
    )
      previous[1] = index;
    else if (index > start) spans.push([start, index]);
    start = turns ? index : index + 1;
  }
  return spans.map(span => sliceSentence(sentence, ...span));
}
