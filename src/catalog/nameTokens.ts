/** Abbreviations, run-together words and variant spellings, by their singular. */
const SPELLED_OUT = new Map(
  Object.entries({
    db: 'dumbbell',
    bb: 'barbell',
    kb: 'kettlebell',
    bw: 'bodyweight',
    banded: 'band',
    rdl: 'romanian deadlift',
    dl: 'deadlift',
    ohp: 'overhead press',
    bss: 'bulgarian split squat',
    pushup: 'push up',
    pressup: 'press up',
    pullup: 'pull up',
    chinup: 'chin up',
    situp: 'sit up',
    stepup: 'step up',
    vup: 'v up',
    getup: 'get up',
    benchpress: 'bench press',
    skullcrusher: 'skull crusher',
    facepull: 'face pull',
    deadbug: 'dead bug',
    birddog: 'bird dog',
    bentover: 'bent over',
    wallsit: 'wall sit',
    hipthrust: 'hip thrust',
    flye: 'fly',
    single: 'one',
    legged: 'leg',
    ezbar: 'ez bar',
  }),
);

const JOINED: readonly (readonly [RegExp, string])[] = [
  [/\b(dumb|bar|kettle) (bells?)\b/g, '$1$2'],
  [/\bdead (lift\w*)/g, 'dead$1'],
  [/\bbody weight\b/g, 'bodyweight'],
  [/\bpull (down|over)(s?)\b(?! (to|by|a|under)\b)/g, 'pull$1$2'],
  [/\bpush (downs?)\b(?! (to|by|a|under|on|through)\b)/g, 'push$1'],
  [/\bresistance (bands?)\b/g, '$1'],
];

const IRREGULAR = new Map(
  Object.entries({
    calves: 'calf',
    feet: 'foot',
    burpees: 'burpee',
    hammies: 'hammy',
    ups: 'up',
    abs: 'ab',
    dbs: 'db',
    kbs: 'kb',
    dls: 'dl',
    aches: 'ache',
  }),
);

export function singular(word: string): string {
  const irregular = IRREGULAR.get(word);
  if (irregular) return irregular;
  if (word.length < 4 || /(ss|us|is)$/.test(word)) return word;
  if (/(ss|ch|sh|x)es$/.test(word)) return word.slice(0, -2);
  return word.replace(/(..)ies$/, '$1y').replace(/s$/, '');
}

/** Lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`\u200b-\u200d\ufeff]/g, '');
}

/** Gives each name one spelling. Takes and returns folded words. */
export function spellOut(words: readonly string[]): string[] {
  const joined = JOINED.reduce((text, [apart, together]) => text.replace(apart, together), words.join(' '));
  return joined.split(' ').flatMap(word => SPELLED_OUT.get(singular(word))?.split(' ') ?? (word || []));
}

export const ABBREVIATIONS: readonly string[] = [...SPELLED_OUT.keys()];

/** The words by which exercise names are compared: "DB Push-ups" gives dumbbell, push, up. */
export function nameTokens(text: string): string[] {
  return spellOut(foldText(text).split(/[^a-z0-9]+/)).map(singular);
}
