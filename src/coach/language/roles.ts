import type { Meaning } from './marks';
import type { Found } from './quantities';

/** What the sentence says of a thing: wanted, refused, hurting, stiff, no longer a problem, or done at another time. */
export type Role = 'wanted' | 'refused' | 'hurting' | 'stiff' | 'fine' | 'elsewhen' | 'occasion';

/** `before` and `after` are the words between it and its neighbours, within its clause. A guess is not remembered past the day. */
export type Mark = Found<Meaning> & { role: Role; before: string; after: string; isGuess?: boolean };

const PAIN_NOUN =
  'pains?|aches?|issues?|problems?|trouble|injury|injuries|strain|sprain|niggles?|tendonitis|tendinitis|bursitis|soreness|discomfort|twinges?|spasms?|tear|surgery|doms';
const PAIN_ADJECTIVE =
  'bad|sore|dodgy|cranky|achy|aching|painful|injured|hurt|tweaked|tweaky|strained|sprained|twisted|rolled|wonky|janky|creaky|crunchy|clicky|gammy|busted|bum|tender|sensitive|irritated|inflamed|arthritic|torn|angry|grumpy|niggly|niggling|fragile|delicate|troublesome|unhappy|touchy|iffy|crappy|spent|done in|pumped out|battered|hammered|ruined|temperamental|moody|grumbly|grumbling|fussy|finicky|dicky|rubbish|knackered|shoddy|unstable|shot|messed up|banged up|jacked up|screwed up|fried|dead|toast|cooked|trashed|wrecked|destroyed|smoked|broken|dislocated|pulled';
const PAIN_VERB =
  'hurts?|hurting|aches?|kills?|killing|bothers?|bothering|acting up|acts up|playing up|plays up|flares?|flaring|flared|complains?|complaining|clicks?|pinch(?:es)?|aggravates?|irritates?|gives? me|giving me|cant (?:take|handle|cope)|dont like|doesnt like|hates?|suck|went out|gave out|seized';
const SOFTENERS =
  '(?:(?:is|are|s|was|were|has|have|been|feels?|feeling|felt|gets?|got|still|a|bit|little|really|very|pretty|so|super|quite|kinda|kind of|sort of|slightly|somewhat|always|also|just|totally|all|both|too|keeps?|started|tends? to|currently|absolutely|being|getting|now|much|completely|actually) )*';
const OWNER = '(?: (?:my|the|a|an|both|her|his|your|some|any|left|right|old|poor|one|lower|upper))*';

const leading = (pattern: string): RegExp => new RegExp(`(?:^| )(?:${pattern})$`);
const trailing = (pattern: string): RegExp => new RegExp(`^${SOFTENERS}(?:${pattern})(?: |$)`);

const WHEN =
  'yesterday|earlier|already|last night|this morning|the other day|the day before|(?:\\d|a couple|a few) days ago|tomorrow|(?:on |last )?(?:mon|tues|wednes|thurs|fri|satur|sun)day';

/** Earlier rows win. Each has a pattern for the words before the thing and one for those after it. */
const ROLE_CUES: readonly { role: Role; before?: RegExp; after?: RegExp }[] = [
  {
    role: 'fine',
    before: leading(
      `(?:dont mind|(?:ok|okay|fine|happy|good|comfortable) (?:with|to|to do|doing)|no (?:problems?|issues?|trouble|pain) (?:with|in)|nothing wrong with|no longer|(?:forget|stop worrying|dont worry|never mind) (?:about|what i said about)|recovered from|(?<!what )i can(?: now)?(?: do| go| get)?(?: on| down on)?)${OWNER}`,
    ),
    after: trailing(
      `(?:(?:${PAIN_NOUN}|thing) ${SOFTENERS})?(?:100|all clear|sound|fixed|mended|good as new|not (?:an issue|a problem|bothering)|fine|ok|okay|(?<!(?:bit|little|slightly|somewhat|getting) )better|good(?! for| workout| exercises?| session| routine)|great(?! for| workout)|healed|recovered|cleared up|gone|sorted|allowed|back to normal|no longer|(?:dont|doesnt) (?:hurt|bother)|stopped hurting|not (?:sore|hurting|a problem|an issue))`,
    ),
  },
  {
    role: 'wanted',
    before: leading(
      `(?:(?:dont|never|not|cant|no|without) (?:want to )?(?:skip|skipping|forget|forgetting|neglect|leave out|miss|ignore|drop|remove|get rid of|take out|touch the|change)|not (?:just|only)|(?:taken|busy|in use) (?:apart from|except|other than|bar)|nothing (?:but|except|other than)(?: the \\w+)?|(?<!dont want to |dont )keep)${OWNER}`,
    ),
  },
  {
    role: 'hurting',
    before: leading(
      `(?:${PAIN_ADJECTIVE}|hurts|hurting|(?:${PAIN_NOUN}|arthritis|pressure|stress|load|twinge) (?:in|with|on|to|from|during|when|when i|doing)|(?:easy|easier|gentle|gentler|kind|kinder|light|soft|safe|friendly|nice|careful|hard|tough|rough) (?:on|to|for|with)|careful of|spares?|sparing|protects?|protecting|saves?(?= my)|(?:doesnt|dont|wont|without|not) (?:going to )?(?:wreck|destroy|kill|murder|crush|hammer|ruin|trash|mess up|set off|upset|annoy|involve)\\w*(?= my)|mind|watch|baby|nursing|work around|aggravates?|aggravating|irritates?|stress(?:es|ing)?|strain(?:s|ing)?|bothers?|loads?|loading|threw out|did in|blew out|(?:hurts?|${PAIN_NOUN}) (?:in|during|on|when|when i|to|doing|to do))${OWNER}`,
    ),
    after: trailing(
      `${PAIN_NOUN}|${PAIN_ADJECTIVE}|${PAIN_VERB}|friendly|safe|sparing|(?:not|isnt|arent) (?:great|good|happy|right|the best|ok|fine|better)|recovering|healing|replaced|reconstructed|screaming|on fire|in bits|in pieces|needs? (?:a )?(?:rest|break)|(?:im|i am) nursing`,
    ),
  },
  {
    role: 'stiff',
    before: leading(
      `(?:tight|stiff|tense|knotted|locked up|(?:tightness|stiffness|tension|knots?) in)${OWNER}`,
    ),
    after: trailing('tight|stiff|tense|knotted|locked up|tightness|stiffness|tension'),
  },
  {
    role: 'elsewhen',
    before: leading(
      `(?:(?:(?:i|ive|just|already|yesterday|earlier) )+(?:did|done|trained|hit|worked|smashed|hammered|ran|finished)|^(?:did|trained|smashed|hammered|ran|finished)|(?:normally|usually|always) (?:do|train|hit)|yesterday was|after yesterdays|from yesterdays|(?:sore|tired|dead|stiff|aching|wrecked|fried) (?:from|after)(?: yesterdays)?)(?: for)?${OWNER}`,
    ),
    after: new RegExp(`^(?:(?:day|session|workout|was|were|is|are|done|out|hard) )*(?:${WHEN})(?: |$)`),
  },
  {
    role: 'occasion',
    before: leading(
      `(?:before|after|pre|post|to match|to go with|to complement|ahead of|prior to|following)(?: (?:i|go|going|for|play|playing|long|big|heavy|morning|todays))*${OWNER}(?: long| big| morning)?`,
    ),
  },
  {
    role: 'refused',
    before: leading(
      '(?:(?:without|not|avoid) growing|no|non|not|arent|isnt|aint|refuse|ban|anti|done with|allergic to|couldnt|unable|stop giving me|spare me|hold the|without|avoid\\w*|except|excluding|exclude|skip|skipping|minus|sans|never|nothing|none|zero|dont|doesnt|cant|wont|shouldnt|havent got|hate|hates|dislike|despise|loathe|detest|sick of|tired of|bored of|bored with|fed up with|leave out|leaving out|leave off|ditch|lay off|dont care (?:about|for)|(?:anything|everything|all|whatever|body) (?:but|bar)|other than|instead of|rather than|(?:sooner|rather) (?:\\w+ ){1,4}than|left(?= (?:my|the)$)|apart from|aside from|besides|stay off|stay away|steer clear|unable|struggle|struggling|difficult to|lost|forgot|sold|lent|gave away|got rid of|snapped|if (?:i see|theres|you (?:give|put|add))|so help me|enough|pass on|was (?:going|planning|meant|supposed) to|rest my|resting my|(?:someone|somebody|guy)s? (?:is )?(?:on|using|hogging|took|has))' +
        '(?: (?!(?:time|idea|clue|sure|know|long|mind|matter|care|(?<!(?:dont|dare|never|not) )(?:give|make)|just|only|today|lets|much|worked|trained|done|been|enough|think|decide|wait|feel(?! like)|rest|more than|longer|over|see|seeing|growing|sleep|hit my)\\b)\\S+){0,6}',
    ),
    after: trailing(
      '(?:that )?i (?:really |just )?(?:dont (?:want|like|do|have|own|enjoy)|hate|cant (?:do|stand|face))(?! (?:a|an|the|any|to|my)\\b)(?= (?:at all|today|though)|$)|(?:the )?(?:worst|devil)|awful|evil|no thanks|not happening|not (?:for me|my thing|an option)|can (?:go|do one|get lost)|(?:have|has|got|needs?) to go|gone(?! up)|full(?! of)|packed|out(?! of| with| for)|off limits|fell (?:off|down|apart)|came (?:off|down)|snapped|died|cancell?ed|rammed|in storage|at (?:my \\w+s|work|the office)$|off the table|banned|a no|no go|not allowed|free(?! again| now)(?<!(?:is|are) free)|taken|busy|broken|broke|busted|in use|occupied|unavailable|not available|being used|closed|shut|alone|be$|at home today',
    ),
  },
];

/** "Don't skip legs" and "love deadlifts" want them in so many words, where a bare "legs" does so for lack of another cue. */
export function isInsistedOn({ kind, before, after }: Mark): boolean {
  const isWelcomed =
    kind === 'exercise' && /\b(love|want|include|including|with|add|fancy)( the| some)?$/.test(before);
  return (
    !/^(out|off|away)\b/.test(after) &&
    (isWelcomed || ROLE_CUES.some(cue => cue.role === 'wanted' && cue.before?.test(before)))
  );
}

const CLAUSE_BREAK =
  /(?:^| )(?:[,.?]|but(?<!(?:anything|everything|nothing|all|whatever|body) but)|so(?! (?:sore|tight|stiff|bad|much))|because|though|although|however|then|since|and(?= (?:i|im|ive|it|its|no|not|dont|make|keep|give|nothing|only|just|also|please)\b))(?: |$)/;
const LIST_JOIN = /^,? ?(?:and|or|nor|and or|plus)? ?(?:the|any|a|an|some|anything|any more)?$/;
const DESCRIBING = new Set<Meaning['kind']>(['goal', 'effort']);
const THINGS = new Set<Meaning['kind']>([
  'exercise',
  'activity',
  'gear',
  'anyGear',
  'extra',
  'gym',
  'purpose',
  'section',
]);

const firstClause = (gap: string): string => gap.split(CLAUSE_BREAK)[0].trim();
const lastClause = (gap: string): string => gap.split(CLAUSE_BREAK).at(-1)?.trim() ?? '';

/** Splits marks into lists such as "squats, lunges or jumps", whose members share one role. */
function listsOf(found: readonly Found<Meaning>[], gaps: readonly string[]): number[][] {
  const lists: number[][] = [];
  const alike = (a: Meaning, b: Meaning): boolean =>
    a.kind === b.kind || (THINGS.has(a.kind) && THINGS.has(b.kind));
  const joinedAt = (index: number): boolean => {
    if (index === 0 || index >= found.length) return false;
    const [previous, current, gap] = [found[index - 1], found[index], gaps[index]];
    if (
      previous.kind === 'activity' &&
      current.kind === 'activity' &&
      /^(on|to|onto|from|off)( the)?$/.test(gap)
    )
      return true;
    if (
      gap === 'my' &&
      previous.kind === 'goal' &&
      current.kind === 'body' &&
      /\b(dont|not|without)\b/.test(gaps[index - 1])
    )
      return true;
    if (gap === '') return DESCRIBING.has(previous.kind) && THINGS.has(current.kind);
    if (/^(or|nor)( any| the)?$/.test(gap)) return true;
    if (
      !alike(previous, current) ||
      !LIST_JOIN.test(gap.replace(/ my$/, /\bmy( \w+)?$/.test(gaps[index - 1]) ? '' : ' my'))
    )
      return false;
    // After a bare comma the list goes on only if it later closes: "no chest, back or arms", but not "bad knee, chest and back".
    return (
      gap !== ',' ||
      (current.kind === 'body'
        ? /\bn?or\b/.test(gaps[index + 1])
        : current.kind === 'exercise' || joinedAt(index + 1))
    );
  };
  found.forEach((_, index) => (joinedAt(index) ? lists[lists.length - 1].push(index) : lists.push([index])));
  return lists;
}

const TAKEN_OUT =
  /\b(remove|drop|lose|get rid of|take out|cut out|cut|scrap|replace|swap out|swap)( all| any)?( of)?( the)?( (anything|everything|exercises|moves|ones|whatever)( that)? (with|using|uses?|needs?|on|involv\w+)( an?| the)?)?$/;
/** "Can't get deep on squats" is about form, and refuses nothing. */
const STRUGGLES =
  /\bcant (seem to )?(get|keep|go|lock|reach|hit|balance|stop|figure|stay|control|straighten)\b/;

type Setting = {
  before: string;
  after: string;
  previous?: Meaning;
  gap: string;
  rest: string;
  hasPastTense: boolean;
};

function roleFrom(mark: Meaning, { before, after, previous, gap, rest, hasPastTense }: Setting): Role {
  const isWholeBefore =
    previous?.kind === 'body' && (previous.focus === 'fullBody' || previous.focus === 'upperBody');
  if (
    isWholeBefore &&
    /^but( the| my)?$/.test(gap) &&
    mark.kind === 'body' &&
    /^(today|please)?$/.test(after)
  )
    return 'refused';
  if (
    ['gear', 'anyGear', 'activity'].includes(mark.kind) &&
    TAKEN_OUT.test(before) &&
    !/\b(it|them|that|this) with\b|everything with/.test(before)
  )
    return 'refused';
  if (mark.kind === 'exercise' && /\bi( can)?$/.test(before) && /^\d/.test(rest)) return 'elsewhen';
  if (
    mark.kind === 'body' &&
    /^(no|not any|without|zero)$/.test(before) &&
    new RegExp(`^(${PAIN_NOUN})`).test(after)
  )
    return 'fine';
  const fits = ({ role, before: lead, after: tail }: (typeof ROLE_CUES)[number]): boolean => {
    if (role === 'stiff' && mark.kind !== 'body') return false;
    if (role === 'hurting' && mark.kind === 'gear' && /\b(broken|busted|shot|dead)\b/.test(after))
      return false;
    if (
      role === 'elsewhen' &&
      mark.kind === 'body' &&
      !lead?.test(before) &&
      !hasPastTense &&
      /^(on )?\w+day$/.test(after) &&
      !/^yesterday/.test(after)
    )
      return false;
    if (role === 'refused' && (mark.kind === 'exercise' || mark.kind === 'body') && STRUGGLES.test(before))
      return false;
    return Boolean(lead?.test(before) || tail?.test(after));
  };
  return ROLE_CUES.find(fits)?.role ?? 'wanted';
}

const DISGUST =
  /\b(bores?|bored|boring|tears|cry|dread|ugh|yuck|torture|overrated|never again|rather not|swear|scream|sick|hate\w*|detest|loathe|cant (stand|bear|face)|scares?|terrif\w+|pointless|stupid|awkward|ruin\w*|dont (like|enjoy|agree|get on|work for)|not (a fan|keen|friends))\b/;
const WELCOME =
  /\b(with|include|including|add|love|like|want|plus|sure|must|start|finish|give me|do|but)( \w+)?$/;
const TAKEN_BACK =
  /\b(scratch that|actually no|no wait|wait no|changed my mind|on second thoughts?|i mean|i meant|never ?mind|nah|forget that)\b/;
const NOT_THAT =
  /\b(without|no|not|minus|skip|avoid|none of|neither of|leave out) (it|them|those|these|that|either|any of (them|those|that))\b(?! (hurt|being|feel|bad|much|hard|long|easy))|\bleave (it|them|those) (out|alone|off)\b/;

/** Refusals that no cue beside the thing shows: "lunges bore me to tears", "chest, no wait, legs", "redo it without them". */
function isRefusedFromAfar(
  mark: Mark,
  index: number,
  marks: readonly Mark[],
  words: readonly string[],
): boolean {
  const later = words.slice(mark.end).join(' ');
  // What is turned down by name anywhere in the message is not also asked for.
  const isTwin = (other: Mark): boolean =>
    other.role === 'refused' &&
    words.slice(other.start, other.end).join() === words.slice(mark.start, mark.end).join();
  if (marks.slice(index + 1).some(isTwin) && /\b(says?|said|told|wants|suggest\w*)\b/.test(mark.before))
    return true;
  if (mark.kind === 'body')
    return (
      TAKEN_BACK.test(later) &&
      marks.some(
        other =>
          other.kind === 'body' &&
          other.start > mark.end &&
          TAKEN_BACK.test(words.slice(mark.end, other.start).join(' ')),
      )
    );
  if (!THINGS.has(mark.kind) || mark.kind === 'section' || mark.kind === 'purpose') return false;
  const listEnd =
    marks.slice(index).find(other => !LIST_JOIN.test(other.after) || other.after === '') ?? mark;
  return (
    (!WELCOME.test(mark.before) && (DISGUST.test(listEnd.after) || DISGUST.test(mark.before))) ||
    (NOT_THAT.test(later) && !WELCOME.test(mark.before))
  );
}

/** Gives each meaning its role in the sentence. */
export function withRoles(words: readonly string[], meanings: readonly Found<Meaning>[]): Mark[] {
  // "Easy" in "easy on my knees" describes the knees, not the workout.
  const isCue = (meaning: Found<Meaning>): boolean =>
    meaning.kind === 'idiom' ||
    (meaning.kind === 'effort' &&
      (/^(on|to|with)$/.test(words[meaning.end] ?? '') ||
        (words[meaning.end] === 'my' && /^(doesnt|dont|wont|without|not)$/.test(words[meaning.start - 1]))));
  const found = meanings.filter(meaning => !isCue(meaning));
  const gaps = [...found, undefined].map((meaning, index) =>
    words.slice(found[index - 1]?.end ?? 0, meaning?.start).join(' '),
  );

  const hasPastTense = words.some(word => /^(did|was|trained|hit|done|today|tonight)$/.test(word));

  const marks = listsOf(found, gaps).flatMap((list): Mark[] => {
    const [first, last] = [list[0], list[list.length - 1]];
    // In "chest sore shoulder" the adjective belongs to the shoulder.
    const describesNext =
      found[last + 1]?.kind === 'body' &&
      new RegExp(`^(${PAIN_ADJECTIVE}|tight|stiff|good|better)( left| right)?$`).test(gaps[last + 1]);
    const role = roleFrom(found[first], {
      before: lastClause(gaps[first]),
      after: describesNext ? '' : firstClause(gaps[last + 1]),
      previous: found[first - 1],
      gap: gaps[first],
      rest: words.slice(found[last].end).join(' '),
      hasPastTense,
    });
    return list.map(index => ({
      ...found[index],
      role,
      before: lastClause(gaps[index]),
      after: firstClause(gaps[index + 1]),
    }));
  });
  return marks.map((mark, index) =>
    mark.role === 'wanted' && isRefusedFromAfar(mark, index, marks, words)
      ? { ...mark, role: 'refused' }
      : mark,
  );
}
