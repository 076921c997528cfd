import { marksOf, outlineOf, type Sentence } from '../language/sentence';

/** What the wording of a message suggests, before any decision is made. */
export type Cues = {
  asksForWorkout: boolean;
  describesWorkout: boolean;
  namesArea: boolean;
  namesMove: boolean;
  asksToKnow: boolean;
  aboutForm: boolean;
  aboutLog: boolean;
  asksNextLoad: boolean;
  changes: boolean;
  undoes: boolean;
  wantsAnother: boolean;
  isBareList: boolean;
  startsAfresh: boolean;
};

const CLAUSE_START = '(?:^|[,.?] |\\b(?:but|so|and|also|ok|okay|hey|coach|question|wondering|actually) )';
const WORKOUT =
  '(?:workouts?|sessions?|routines?|programs?|programmes?|plans?|circuits?|burner|finisher|blast|regimen|schedule|class|sequence|exercises|moves|movements|drills|something|anything|ideas)';

const ASKS_FOR = new RegExp(
  `\\b(?:(?:give|make|build|create|design|write|plan|get|find|show|set|hook|sort|put together|whip up|throw together|generate|suggest|recommend|program|need|want|like|looking for|fancy|got|have you got|do you have|know)(?: me| us)?(?: up)?(?: with)?|(?:whats|what are|what would be)(?= an? | some ))(?: (?!to |know |how |about |tips?|advice|it |this |that |the |my )\\S+){0,7}? ?(?:${WORKOUT}|BODY day|SPLIT|SECTION)\\b` +
    '|\\b(?:put together|throw together|whip up|suggest|recommend|sort me|can i (?:get|have)|could i (?:get|have))(?: \\S+){0,3}? (?:BODY|MINUTES|\\d+)|(?<=EFFORT )my BODY|\\b(?:today|tonight)s? (?:is|its|it has to be|has to be|its got to be) BODY|(?<!(?:do|does|should|would) (?:i|you|we|one|a \\w+|someone|people) )\\b(?:want|like|need|going|time|ready|trying|have|got) to (?:train|work|hit|do|BODY|GOAL|build|move|target|blast|smash|EFFORT|get (?:a|some|my))\\b|\\b(?:lets|help me) (?:do|train|hit|work|go|BODY|GOAL|build)\\b|\\b(?:train me|work me|hit me|hook me up|(?<!to )train (?:the|everything|whatever|something)|sort me out|fix me up|what you got|what have you got|(?<=^|[,.] |you |please |ok |okay |now |just )(?:make|build) me|give me (?:that|POSITION|one))\\b|\\b(?:give me|i want|id like|i need|how about|what about) (?:some |an? )?(?:EFFORT |MINUTES (?:of )?)*BODY' +
    '|\\bwhat (?:\\w+ )?(?:can|could|should|shall|do) (?:i|we) (?:even |actually )?(?:do|train|work|hit|lift|focus)(?: on| out)?\\b(?! (?:instead|about|wrong|if|when|differently|with (?:my|the) (?:BODY|hands|feet|head)))|\\bwhere (?:do|should|to) (?:i )?(?:begin|start)\\b|\\bwhats (?:on|next|up|the plan)(?: for)?(?: today| tonight|( \\?)?$)|\\b(?:quick(?:ie| one)|surprise me|you (?:pick|choose|decide)|todays (?:workout|session)|what to (?:train|do))\\b',
);
const ASKS_TO_KNOW = new RegExp(
  `${CLAUSE_START}(?:how(?! about| bout)|why|when (?:should|do|to|is|can|will)|where(?! do i (?:begin|start))|which|is|are|does|do (?:i|you(?! have)|EXERCISE|BODY|GEAR|FORMAT)|should(?! have)|will(?! you)|am i|can (?:i|you) (?:still |really |actually )?(?:GOAL|build|lose|get (?!a|an|some|MINUTES)|train BODY (?:every|daily|OTHER)|work out (?:every|with a|if|when|while)|lift (?:every|if|when|while)|explain|tell|spot)|whats|what (?:(?:can|could|should) i (?:do|use) instead|are|does|do(?! i do| you (?:suggest|recommend))|muscles?|happens|weight|SCHEME|rep|order|counts|time|kind|should i (?:eat|feel))|explain|tell me about|define)\\b|\\b(?:how (?:much|many|long|often|far|deep|wide|low|high)(?: \\S+){0,4}? (?:should|do|does|is|are|can|would|will)|(?:tell me|know|understand|wonder\\w*|explain) (?:why|how|what|if|whether)|why (?:do|does|is|are|am|cant)|should (?:my|me|the|it|they|your|i be)|(?:is|are) (?:my|the|it|they) (?:\\S+ ){0,2}(?:supposed|meant)|where (?:does|should|do (?!i (?:begin|start)))|how (?:low|high|deep|wide|far)|or (?:nah|not)|what should i (?:watch|look|avoid|feel|know|be)|do i (?:need|have) to|do i need|normal(?= \\?)|(?:enough|too (?:much|many|little|often)|worth it|pointless|overkill|necessary)(?: \\S+){0,4}(?= \\?)|yay or nay|before (?:\\S+ )?or after|after (?:\\S+ )?or before|settle (?:an|a|this)|true that|not sure (?:i|im|if|how|whether|about)|what do i do with|vs|difference between|any (?:tips|advice)|is (?:it|that|this) (?:ok|okay|normal|bad|safe|enough|fine|better))\\b`,
);
const DECLINES_WORKOUT =
  /\b(?:dont (?:need|want)|not (?:asking for|looking for|after)|no need for|no) (?:an? |any |a whole |a full |a new |another )?(?:workout|routine|plan|program|programme|session)(?= [,.?]| just| needed| please| thanks| for now|$)|\b(?:just curious|out of curiosity|quick question|just wondering|what does (?:it|that|this) (?:\w+ )?mean)\b/;
const ABOUT_FORM =
  /\b(form|technique|cues?|tips?|pointers|advice|how to|teach|demo|demonstrate|show me how|walk me|talk me|the (?:right|wrong) way|run me through|explain|placement|positioning|properly|correctly|mistakes?|(?<!nothing )wrong|grip|stance|depth|breath\w*|alternatives?|substitutes?|regressions?|progressions?|set ?up|muscles worked)\b/;
const ABOUT_LOG =
  /\b(?:(?:what|when|how (?:much|many|often|long|heavy|far|fast))(?: \S+){0,4}? (?:did|have|had|was) (?:i|my)|(?:^|[,.] )(?:did|have) i(?! (?:tear|break|hurt))|(?:what|how much) (?:i|ive) (?:did|done|lifted|EXERCISE)|my (?:\S+ ){0,2}?(?:max|maxes|prs?|pbs?|records?|heaviest|best|1 rm|history|log|numbers|stats|volume|progress)\b(?! (?:bet|friend|option))|(?:best|heaviest|max|top|last|latest|previous|longest|most recent|biggest) (?:ever |logged )?EXERCISE(?: set| session| workout| ever| weight| numbers| so far)?(?: \?)?$|EXERCISE (?:pr|pb|max|record|history|progress|numbers)\b|personal (?:best|record)|how many (?:workouts|sessions|times|days) (?:so far|(?:this|last|in the last) )|(?:my|the) (?:last|previous|most recent) (?:BODY )?(?:workout|session|day)|last time(?: \?|$)|(?:most|heaviest|best|furthest|longest|highest|max)(?: \w+)? (?:that )?(?:ive|i have|i)\b|remind (?:me|us) what|last time i|since i (?:last )?(?:EXERCISE|trained|did|worked)|(?:is|has) my EXERCISE (?:\w+ )?(?:going|moving|improv\w+|gone|getting)|ever (?:done|logged|did)|what (?:am i|im) up to|what (?:weight )?(?:am i|was i) (?:on|at|using|lifting)|what were my|\bi (?:logged|managed) last|(?:is|has|hows|how is) my EXERCISE (?:going|improv\w+|progress\w*|gone|coming|getting)|am i (?:getting GOAL|improving|progressing)|how long (?:since|has it been))/;
const ASKS_NEXT_LOAD =
  /\b(?:(?:how (?:much|GOAL)|what (?:weight|load))\b.*\b(?:should|next|for|on|to use|today)|should i (?:go up|go heavier|increase|add|move up|up the|bump)|what should i (?:EXERCISE|lift|aim for|try|use|load|put on)|(?:ready|time) to (?:go up|add|increase|move up)|next EXERCISE (?:weight|session|load|target)|stuck|stalled|plateau\w*)\b/;
const CHANGES =
  /\b(swap|replace|switch|sub|substitute|change|trade|remove|drop(?! sets?| weight)|delete|ditch|scrap|skip|cut|lose the|take (?:\S+ ){0,4}(?:out|off)|leave out|get rid|add|include|insert|(?:throw|chuck|toss|stick|squeeze|tack) (?:\S+ ){0,3}(?:in|on)|put|move (?:the|EXERCISE|POSITION|BODY)|reorder|reverse|make (?:it|this|that|them|the|my|all|everything|EXERCISE|POSITION|PLAN)|shorten|lengthen|extend|trim|convert|adapt|adjust|tweak|rename|call it|name it|deload|shorter|longer|harder|easier|lighter|tougher|heavier|fewer|less|more|too \w+|increase|reduce|bump|double|halve|instead|keep it|version|(?:finish|start|end|begin) with|dont want|keep the|room for|knock|shave|in its place|on top|without (?:it|them)|2 times (?:that|as))\b/;
const UNDOES =
  /\b(undo|revert|(put|change|switch|swap|bring) (it|that|them) back|go back|(previous|original|old|earlier) (one|version|plan|workout)|(as|way|how) it was|never ?mind|cancel that|scratch that)\b/;
const WANTS_ANOTHER =
  /\b((different|another|new|fresh|other|alternative) (one|workout|plan|version|routine|session|option|exercises|moves|set of \w+)|something (else|different|new)|try again|redo|regenerate|re ?roll|(mix|shake|switch|change) (it|things) up|start (over|again)|(dont like|not feeling|hate|not keen on) (it|this|that)( one| plan| workout)?(?= [,.]|$)|roll (?:the dice|again)|(?:done|did) (?:all )?(?:these|those|them) (?:to death|already|before|last)|go again|stale|freshen|shuffle|bored of (it|this|that)|one more time|change everything|swap (everything|them all|all))\b|^(nope|nah|no|meh|again|another)( [.?])*$/;

export function cuesOf(sentence: Sentence): Cues {
  const outline = outlineOf(sentence);
  const { text, marks } = sentence;
  const wanted = marks.filter(mark => mark.role === 'wanted');
  const has = (...kinds: string[]): boolean => wanted.some(mark => kinds.includes(mark.kind));
  const namesArea =
    marksOf(sentence, 'body', 'wanted', 'stiff').some(mark => mark.focus) ||
    has('split', 'purpose') ||
    marksOf(sentence, 'goal', 'wanted').some(({ goal }) => goal === 'conditioning');
  const namesWorkout = new RegExp(`\\b${WORKOUT}\\b|\\b(BODY|GOAL|EXERCISE|EFFORT|GEAR) day\\b`).test(
    outline.replace(
      /\b((after|during|before|from|mid|every|each|per|on)( a| my| the| every)?|the|this|that|my) (\w+ )?(workouts?|sessions?|day|exercises)\b/g,
      '',
    ),
  );
  const declines = DECLINES_WORKOUT.test(outline);
  return {
    asksForWorkout: !declines && ASKS_FOR.test(outline),
    describesWorkout:
      !declines &&
      (has('minutes', 'count', 'days', 'split', 'format') ||
        (namesWorkout && !/\b(something|anything) (wrong|is|feels)\b/.test(text))),
    namesArea,
    namesMove: marks.some(mark => mark.kind === 'exercise' || mark.kind === 'position'),
    asksToKnow: declines || ASKS_TO_KNOW.test(outline),
    aboutForm: ABOUT_FORM.test(outline),
    aboutLog: ABOUT_LOG.test(outline) || ABOUT_LOG.test(text),
    asksNextLoad:
      ASKS_NEXT_LOAD.test(outline) && !/\bhow much (rest|protein|cardio|water|sleep|time)\b/.test(text),
    changes: CHANGES.test(outline),
    undoes: UNDOES.test(text),
    wantsAnother: WANTS_ANOTHER.test(text),
    isBareList:
      /^((EXERCISE|SCHEME|GEAR|GOAL|EFFORT|OTHERNUMBER|BODY|and|then|plus|some|with|of|only|just|today|please|each|for|do|i|want|to|lets|[,.]) ?)+$/.test(
        outline,
      ),
    startsAfresh:
      /\b(an?|some|another|new) (?:(?!(?:of|to|in|this|that|the|my|it)\b)\S+ ){0,5}(workout|session|routine|day|circuit|program|programme)\b|^(now|next|tomorrow)\b/.test(
        outline,
      ) && !/\b(make|turn) (it|this|that)\b|\bversion\b/.test(outline),
  };
}
