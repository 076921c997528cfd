import { foldText, spellOut } from '@/catalog/nameTokens';
import { SHORTHAND } from '../vocabulary/shorthand';
import { correctSpelling } from './spelling';

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMBER_WORD = new RegExp(
  `\\b(?:(${TENS.join('|')})(?: (${UNITS.slice(1, 10).join('|')}))?|(${UNITS.slice(2).join('|')}))\\b`,
  'g',
);

type Rewrite = readonly [RegExp, string];

const NOTATION: readonly Rewrite[] = [
  [/[🚫❌⛔]/gu, ' banned , '],
  [/\b(exclude|avoid|skip|without|no)\s*:/g, '$1 '],
  [/\b(?:time|length|duration)\s*:\s*(\d+)(?=\s*($|[\r\n,;]))/g, '$1 min'],
  [/🦵/gu, ' legs '],
  [/🍑/gu, ' glutes '],
  [/🧘/gu, ' yoga '],
  [/\bw\/o\b/g, ' without '],
  [/\bw\//g, ' with '],
  [/[&+]/g, ' and '],
  [/(\d)\s*[×*]\s*(?=\d)/g, '$1 x '],
  [/(\d),(\d{3})\b/g, '$1$2'],
  [/(\d),(\d\d?)(?=\s*(h|kg|lb|min))/g, '$1.$2'],
  [/(\d)\s*[-–—]\s*(?=\d)/g, '$1 to '],
  [/\b3\/4\b|3⁄4/g, ' 3 quarters '],
  [/\b1\/2\b|1⁄2/g, ' half '],
  [/\b(\d):(\d\d) ?(?=h)/g, '$1 hours $2 '],
  [/\b([1-4]):30(?= ?(rest|min|break|between))( ?min\w*)?/g, ' $1.5 minutes '],
  [/\b(\d\d?):(\d\d)\b/g, ' clock $1$2 '],
  [
    /\b(\d)0s\b(?! (rest|break|on|off|hold|work|between|each|per))(?<=(my|her|his|late|early|mid) \d0s)/g,
    '$15 years old',
  ],
  [/#(?=\d)/g, ' number '],
  [/\b(\d+)(st|nd|rd|th)\b/g, ' number $1 '],
  [/(\d)([a-z])/g, '$1 $2'],
  [/([a-z])(\d)/g, '$1 $2'],
  [/(?<!\d)\.|\.(?!\d)|[!;\r\n]/g, ' . '],
  [/[,:()]|\s[-–—]+\s|[–—]/g, ' , '],
  [/\?/g, ' ? '],
  [/([a-z])\1{2,}/g, '$1$1'],
];

/** "One" is mostly a pronoun ("the second one"), so it becomes a digit only before a unit. */
const IDIOMS: readonly Rewrite[] = [
  [
    /\bone (?=(more |extra |less |fewer )?(hours|minutes|sets?|reps?|rounds?|exercise|move|day|week)\b)/g,
    '1 ',
  ],
  [/\b(an? |1 )?hours and (a )?half\b|\b(one|1) (and )?(a )?half hours\b/g, '90 minutes'],
  [/\b(an? |1 )?hours and (a )?quarter\b/g, '75 minutes'],
  [/\b3 quarters? (of )?(an )?hours\b/g, '45 minutes'],
  [/\b(a )?quarter (of )?(an )?hours\b/g, '15 minutes'],
  [/\b(a )?half (of )?(an? )?hours\b/g, '30 minutes'],
  [/\b(\d) and (a )?half (?=minutes|hours)/g, '$1.5 '],
  [/\b(a )?minutes and (a )?half\b/g, '90 seconds'],
  [/\bhalf a minutes\b/g, '30 seconds'],
  [/\b(a )?couple (of )?(?=hours|minutes|more|sets|exercises|moves)/g, '2 '],
  [/\b(a )?few minutes\b/g, '5 minutes'],
  [/\b(an?|the|a full|a whole|a good|a solid) hours\b|(?<!\d |\d ish )\bhours(?= long)/g, '1 hours'],
  [/\ba minutes\b/g, '1 minutes'],
  [/^good (morning|afternoon|evening)\b(?! (form|tips|vs|exercise))/g, 'hello'],
  [/\bppl(?= (keep|say|are|do|who|always|at|tell|told|think|talk|use))/g, 'people'],
  [/\b(?:a )?(pair|set|couple) of (\d\d?) s\b/g, 'only dumbbells'],
  [
    /\b(clock \d+ .*\b(?:by|until|till|til|at|before)) (?<hour>\d\d?)(?= [,.?]| o ?clock| pm| am|$)/g,
    '$1 clock $<hour>00',
  ],
  [/\b(?<!a )minutes and (a )?half\b/g, '90 seconds'],
  [/(?<=push ?ups?\b.*)\b(on (your|my|the) )?knees? (kind|version|ones|variation|sort)\b/g, 'knee push ups'],
  [/\b(on|for) the rest( of (them|it|the \w+))?(?= [,.]|$)/g, '$1 everything else'],
  [/\b(?<!\d )(a )?(full|whole) minutes\b/g, '1 minutes'],
  [/\bstretch (it|that|this) (out )?to\b/g, 'extend it to'],
  [/\bkeep (.{1,60}) (?:and|,) (?:drop|remove|ditch|cut|lose|skip) the rest(?= [,.]|$)/g, 'keep only $1'],
  [/\btwice\b/g, '2 times'],
  [/\bdo not\b/g, 'dont'],
  [/\bcan not\b/g, 'cant'],
  [/\bi am\b/g, 'im'],
  [/\b(that|it|what) is\b/g, '$1s'],
  [/\bwork out\b(?<=(a|my|minutes|body|leg|quick|the|this) work out)/g, 'workout'],
];

const rewrite = (text: string, rules: readonly Rewrite[]): string =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

function digitsFor(_: string, tens?: string, units?: string, small?: string): string {
  if (small) return String(UNITS.indexOf(small));
  return String(20 + 10 * TENS.indexOf(tens ?? '') + (units ? UNITS.indexOf(units) : 0));
}

const MINUTE_MARK = /\b(\d\d)['’′](?!\w)/g;

const expand = (word: string): string => SHORTHAND.get(word) ?? word;

/**
 * A message as the reader sees it: folded, spelled one way, numbers in digits, units in the plural,
 * and only `,` `.` and `?` left as words of their own.
 */
export function wordsOf(message: string): string[] {
  const pieces =
    rewrite(foldText(message.replace(MINUTE_MARK, '$1 min')), NOTATION).match(/\d+(\.\d+)?|[a-z]+|[,.?@]/g) ??
    [];
  const spelled = pieces.map(piece => SHORTHAND.get(piece) ?? expand(correctSpelling(piece))).join(' ');
  return spellOut(rewrite(spelled.replace(NUMBER_WORD, digitsFor), IDIOMS).split(' '));
}
