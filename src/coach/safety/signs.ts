import type { RedFlag } from './wording';

/** Up to `words` words of the same sentence. */
const near = (words: number): string => `(?: [^ .?]+){0,${words}}? `;
const either = (first: string, second: string, words = 5): string =>
  `(?:${first})${near(words)}(?:${second})|(?:${second})${near(words)}(?:${first})`;

type Sign = {
  flag: RedFlag;
  /** A symptom, which "no" or "without" before it cancels. */
  says: string;
  /** Has to be somewhere in the message too. */
  with?: string;
  unless?: string;
};

export const CLEARED =
  '(?<!(?:not|havent|hasnt|never|nobodys?|no ?ones?|until|before|without)(?: \\w+){0,2} )(?:cleared|clearance|all clear|signed off|green light|(?:the|doctors|physios|surgeons|gps) go ahead|(?:doctor|doc|physio|surgeon|cardiologist|gp|midwife|ob)\\w* (?:\\w+ ){0,3}(?:fine|ok|okay|okayed|approved|can train|can exercise|can lift|to exercise|good to go))';
export const LONG_AGO =
  'years? (?:ago|back)|last year|a year|as a (?:kid|child|teen\\w*)|long ago|ages ago|in (?:19|20)\\d\\d|(?:[6-9]|1\\d) months ago|(?<=(?:baby|birth) )[3-5] months ago|fully (?:healed|recovered)';
export const IS_WELL_AGAIN =
  /(?<!not |isnt |no )\b(better|fine|well|ok|recovered) (now|again)\b|\b(fever|it)( is| has|s)? gone\b(?! up)/;
const MUSCULAR =
  'doms|muscles?|pecs?|sore|stretch\\w*|desk|posture|hunch\\w*|(?:from|after) (?:\\w+ ){0,2}(?:yesterday\\w*|chest day)';
const UNWELL =
  'dizz\\w+|woozy|light ?headed\\w*|faint\\w*|nause\\w+|sweat\\w*|clammy|breath\\w*|jaw|left arm|pale|sick';
const HEART = 'heart|heartbeat|pulse';
const BACK = 'back|spine|deadlifts?';
const JOINT =
  'knees?|ankles?|shoulders?|wrists?|elbows?|hips?|back|neck|foot|heel|achilles|calf|hamstring|biceps?|pecs?|groin|leg|arm|finger|thumb|toe|joint';
const PAIN = 'pains?|painful|hurts?|hurting|aches?|aching|sore';

/** Graver signs come first. Sources and limits are in docs/coach.md. */
export const SIGNS: readonly Sign[] = [
  {
    flag: 'selfHarm',
    says: 'suicid(?:e|al)(?! (?:grip|sprints?|runs?|drills?))|(?:cutting|burning) my (?:own )?(?:thighs|arms?|wrists?|legs|skin|stomach) again|(?:been|keep|started) cutting my (?:own )?(?:thighs|arms?|wrists?|legs|skin|stomach)|(?:the|my|of|like|from|than|stop|started|been) cutting(?= (?:does|did|again|myself|used|helps|instead))|deserve to be (?:punished|hurt|in pain)|deserve (?:punishment|to die)|(?:hurts?|pain|suffer|bleed)(?: \\w+){0,3} i deserve|(?:wish|rather) i (?:was|were|wasnt|werent) (?:dead|alive|here|born)|(?:be|being) alive any ?more|(?:end|ending) (?:things|it)(?= [,.]| tonight| soon| $)|(?:take|taking) my (?:own )?life|cant (?:go on|do this) any ?more|(?:point|reason) (?:in|of|to) (?:living|life|going on|anything)|nobody would (?:miss|care|notice)|no one would (?:miss|care|notice)|hate (?:myself|my life)|worthless|hopeless(?! at)|not wake up|never wake up|overdos\\w+|kms|unalive|self harm\\w*|(?:kill|harm|cut|punish)(?:ing|ting)? myself(?! (?:in|at|with|doing|on) (?:the )?(?:gym|cardio|workout))|want to (?:die|hurt myself|disappear)|deserve (?:to (?:hurt|suffer)|pain|the pain)|end (?:my life|it all)|(?:dont want to|no reason to) (?:live|be alive|be here|wake up)|better off (?:dead|without me)|hurting myself on purpose|not worth living',
    unless: '(?:without|dont want to|not|wont) kill(?:ing)? myself',
  },

  {
    flag: 'selfHarm',
    says: `(?:better off|happier|easier|no point|the point|tired of|sick of|done with|dont want|dont deserve|wish|no reason|rather|thinking (?:about|of)|thoughts? (?:about|of)|wouldnt (?:mind|care)|dont care)${near(6)}(?:alive|living(?! room)|being here|be here|wasnt here|werent here|dead|dying|die|exist|existing|wasnt around|without me|any of it|ending it|disappear\\w*|wake up again)|dark thoughts|cant cope|(?:so|very|severely) depressed|hurt(?:ing)? myself (?:again|to feel|instead)|feel something other`,
    unless: 'id rather die than',
  },

  {
    flag: 'emergency',
    says: `chest (?:pains?|pressure|tightness|discomfort|heaviness)|(?:pains?|pressure|tightness|discomfort|heaviness|weight|squeezing|band|elephant|something)(?: (?:\\w+ ){0,2})(?:in|on|across|around|behind|under|through) (?:the (?:middle|center|centre|left side) of )?(?:my|the) (?:chest|breastbone|sternum|heart)(?<!weight (?:\\w+ ){0,3}(?:on|across) (?:my|the) chest)(?<!(?:band|something) (?:\\w+ ){0,3}(?:my|the) chest)|(?:crushing|squeezing|stabbing|gripping) (?:\\w+ ){0,3}chest(?<!squeezing (?:my|the) chest)|angina|sitting on my chest`,
  },
  {
    flag: 'emergency',
    says: `chest${near(4)}(?:tight\\w*|hurts?|hurting|aches?|aching|painful|constricted|squeezed|crushed|vise|vice|(?:feels?|felt|is) (?:\\w+ )?(?:heavy|weird|funny|strange))(?! (?:hips?|shoulders?|knees?|wrists?|back|hamstrings?|my|elbows?))(?<!(?:shoulders?|knees?|wrists?|back|elbows?|neck|hips?|hamstrings?) (?:\\w+ ){0,3}\\w+)|(?:tight|heavy feeling in my) chest(?! (?:day|workout|and (?:shoulders|hips)))`,
    unless: MUSCULAR,
  },
  {
    flag: 'emergency',
    says: either('chest', 'tight\\w*|hurts?|aches?|aching|pressure|burn\\w*', 3),
    with: 'dizz\\w+|woozy|light ?headed\\w*|faint\\w*|nause\\w+|cold sweat|clammy|short of breath|breathless|cant breathe|jaw|left arm',
  },
  {
    flag: 'emergency',
    says: `(?:spread\\w*|radiat\\w+|going|goes|running|moving)${near(4)}(?:jaw|left arm)|${either('jaw', 'left arm', 8)}|cold sweats?|(?:having|is (?:this|it)|like) a (?:heart attack|stroke)`,
  },
  {
    flag: 'emergency',
    says: `(?:jaw|left arm)${near(4)}(?:${PAIN}|heavy|numb)|(?:${PAIN})${near(3)}(?:jaw|left arm)`,
    with: `${UNWELL}|chest (?:is|feels)`,
  },
  {
    flag: 'emergency',
    says: 'fainted|fainting|passed out|passing out|blacked out|blacking out|black out|lost consciousness|unconscious|(?:i|he|she|just|nearly|almost) collapsed|keeled over|(?:going to|about to|might|could|nearly|almost|like ill) (?:faint|pass out)|(?:everything|vision|it) (?:went|goes) (?:black|dark)|woke up on the floor|seizures?|convuls\\w+',
  },
  {
    flag: 'emergency',
    says: `(?:cant|couldnt|hard to|struggling to|unable to|trouble|difficulty|barely) (?:\\w+ )?(?:breathe|breathing|catch my breath|get (?:my breath|enough air|any air|air))(?! back (?:with|between|in)| between)|gasping for (?:air|breath)(?<!(?:be|me) gasping for \\w+)|(?:short of breath|breathless|shortness of breath|out of breath)${near(6)}(?:at rest|resting|sitting|lying|still|doing nothing|hours)|(?:severe\\w*|sudden\\w*|extremely) (?:short of breath|breathless\\w*|shortness of breath)|lips ${near(2).trim()} ?blue|blue lips|throat (?:is )?(?:closing|swelling)|asthma attack|inhaler (?:isnt|is not|not|didnt|doesnt)|cough\\w* (?:up )?blood|vomit\\w* blood`,
    unless:
      '(?:how|when) (?:to|do i|should i) breathe|(?:during|in|on) (?:a |the )?(?:planks?|squats?|hollow)|brac\\w+',
  },
  {
    flag: 'emergency',
    says: `(?:${HEART})${near(5)}(?:irregular\\w*|skip\\w* (?:a )?beats?|skipping|flutter\\w*|erratic\\w*|out of rhythm|uneven\\w*|missing beats|all over the place|(?:wont|hasnt|not|isnt) (?:slow|calm|come|go|settle|stop|coming|slowing)\\w*|still (?:racing|pounding))|irregular (?:${HEART})|palpitations?`,
  },
  {
    flag: 'emergency',
    says: `(?:${HEART})${near(4)}(?:racing|pounding|hammering|thumping|fast|crazy)`,
    with: 'dizz\\w+|woozy|light ?headed\\w*|faint\\w*|nause\\w+|at rest|sitting|resting',
  },
  {
    flag: 'emergency',
    says: `${either('headache|head pain|pain in my head', 'sudden\\w*|worst|severe|thunderclap|explosive|blinding|splitting|excruciating|out of nowhere|massive', 6)}|head (?:\\w+ ){0,3}explod\\w+|slurr\\w+|slur|(?:face|mouth|smile|eyelid)${near(4)}(?:droop\\w*|dropp\\w+|sag\\w*|fallen|wonky|crooked|uneven|numb|lopsided)|(?:talking|speaking|speech|talks|words)${near(2)}(?:funny|weird|strange\\w*|nonsense|gibberish|garbled|off|wrong)|not making (?:any )?sense(?<=(?:hes|shes|he is|she is) not making (?:any )?sense)|side of (?:his|her|their|my) (?:face|mouth)|(?:cant|trouble|difficulty|struggling to) (?:speak|speaking|see|seeing|get (?:my )?words)(?! (?:any|my|results|progress|the|a|gains|why|how|where))|words (?:\\w+ ){0,3}(?:jumbled|wrong|garbled)|(?:double|blurr\\w+|lost|losing|loss of) (?:my )?(?:vision|sight)|seeing double|(?:vision|sight|eyesight)${near(3)}(?:blurr\\w+|gone|double|funny|weird|fuzzy)|(?:one|left|right|whole) (?:side|half)(?: of my (?:body|face))?${near(3)}(?:numb|paraly\\w+|(?:went|gone|suddenly) (?:weak|limp))|disoriented|heat ?stroke|stopped sweating`,
  },
  {
    flag: 'emergency',
    says: 'confused|confusion',
    with: 'heat|hot|sun|dizz\\w+|vomit\\w*|throwing up|headache|hit my head',
  },
  {
    flag: 'emergency',
    says: `${either('numb\\w*|cant feel|no feeling|tingl\\w+', 'groin|crotch|saddle|genitals|between my legs|buttocks|privates|both (?:of my )?(?:legs|feet)')}|cant feel my (?:legs|feet)|(?:lost|losing|loss of|cant|no) (?:\\w+ ){0,3}(?:bladder|bowels?)|(?:bladder|bowel) control`,
    unless: 'leg day',
  },
  {
    flag: 'emergency',
    says: 'cant (?:pee|urinate|wee)|(?:trouble|difficulty) (?:peeing|urinating)|wet myself|wetting myself|incontinen\\w+|both legs (?:\\w+ ){0,2}weak|weak\\w* in both legs|car (?:crash|accident)',
    with: BACK,
  },

  {
    flag: 'emergency',
    says: '(?:standing|sitting|stood|sat|pressing|kneeling) on my chest|chest (?:is |was )?(?:being )?(?:crushed|squeezed|sat on)|(?:not|isnt|wont|stopped) (?:responding|breathing(?! (?:right|properly|correctly|enough|during|on|in|when))|wake up|waking up)|unresponsive|(?:room|world|sight|lights?|things) (?:\\w+ )?(?:went|goes|going|turned) (?:black|dark|white)|(?:woke up|came to|came round) on the (?:\\w+ )?(?:floor|ground)|how long i was out|lips (?:\\w+ ){0,2}(?:blue|swollen|swelling)|throats? (?:\\w+ ){0,2}(?:tight|closing|swollen)|tongue (?:\\w+ )?swell\\w*|anaphyla\\w+|pink froth|cant get a (?:full|proper|deep) breath|flashing lights|(?:curtain|shadow|blind) (?:over|in|across) (?:one|my|the) (?:\\w+ )?eye|(?:half|one side|side) (?:of )?my face|cant feel (?:it )?when i (?:wipe|pee|wee)',
  },
  {
    flag: 'emergency',
    says: `(?:${HEART})s?${near(4)}(?:weird|funny|strange|flip\\w*|flop\\w*|stutter\\w*|jumping|pauses?|stops)|resting (?:heart rate|hours|pulse)(?: \\w+){0,3} (?:1[3-9]\\d|2\\d\\d)`,
  },

  {
    flag: 'pregnancy',
    says: '(?:belly|bump|stomach|tummy) (?:\\w+ ){0,3}(?:hard|tight\\w*)|baby\\w* (?:\\w+ ){0,3}(?:quiet|still)(?! (?:asleep|sleeping))|gush\\w*|trickl\\w+|wet(?<=(?:pants|underwear|knickers) (?:\\w+ ){0,2}wet)|bleed\\w*|blood(?! pressure| flow)|spotting|leak\\w*|fluid|waters?(?: \\w+)? brok\\w+|contractions?|cramp\\w*|tightenings|(?:moving|moved|kicking|kicked|movements?) (?:\\w+ ){0,2}(?:less|much)|(?:not|isnt|hasnt|stopped|less|fewer|havent felt(?: the| my)?(?: baby)?) (?:been )?(?:moving|moved|move|kicking|kick|kicks|movements?)|dizz\\w+|light ?headed\\w*|headaches?|calf (?:pain|is|hurts)|swollen|swelling|(?:belly|stomach|abdominal|pelvic) pains?',
    with: 'PREGNANT',
  },

  {
    flag: 'urgent',
    says: `${either('pee|piss|urine|wee|peeing|pissing|urinating', 'dark|brown\\w*|cola|coke|tea|coffee|red|black|blood|bloody|rust\\w*|amber', 7)}|rhabdo\\w*`,
  },
  {
    flag: 'urgent',
    says: '(?:cant|couldnt|unable to|barely|hardly|wont|hurts to|too painful to) (?:\\w+ )?(?:(?:put|bear|take|hold) (?:any |my |much )?weight(?! (?:on|through) (?:my|the) (?:\\w+ )?(?:hands?|wrists?|knees))|walk on|stand on (?:it|that)|straighten it|bend it|move it|lift it|weight bear)|(?:cant|couldnt|unable to) (?:\\w+ ){1,2}(?:[1-4]|a few|a couple of|one) steps?|misshapen|deformed|bent (?:the wrong|at a \\w+) (?:way|angle)|(?:is|looks?|feels?|popped|came|went) out of (?:place|its socket|the socket|socket|joint)|bone (?:is )?(?:sticking|poking)|just dislocated|think i (?:broke|tore|ruptured|fractured|dislocated)|(?:knee|it)(?: \\w+)? (?:locked|gave way)(?! out)',
    unless: LONG_AGO,
  },
  {
    flag: 'urgent',
    says: '(?:heard|felt) (?:\\w+ ){0,3}(?:pop|snap|crack|tear|rip|crunch)|something (?:popped|snapped|tore|ripped|cracked|went|gave)|popped|snapped|ruptured',
    with: `${JOINT}|${PAIN}|swollen|swelling|bruis\\w+`,
    unless: `${LONG_AGO}|band snapped|no pain|doesnt hurt|painless`,
  },
  {
    flag: 'urgent',
    says: 'swollen|swelling|swelled|puffy|ballooned',
    with: 'hot|warm|red|calf|cant|severe\\w*|badly|huge|massive\\w*|very|purple|bruis\\w+|weak|fever|size of',
  },
  {
    flag: 'urgent',
    says: 'cant (?:walk|stand|move)|can (?:barely|hardly) (?:walk|stand|move)',
    with: 'fell|fall|twisted|rolled|landed|dropped|accident|injur\\w+|agony',
  },
  {
    flag: 'urgent',
    says: `(?:hit|banged|bumped|smacked|knocked|whacked|cracked|landed on|on|to) (?:my|the) head(?<!(?:hands?|stand|arms?|pull\\w*|next|close) (?:on|to) (?:my|the) head)|hit me in the (?:head|face)|concuss\\w+|${either('bulge|lump', 'groin|abdomen|belly|stomach|navel|belly button', 6)}|blood clot|dvt`,
    unless: LONG_AGO,
  },
  {
    flag: 'urgent',
    says: `gunshot|(?:kicked|shot|hit) in the back of (?:my|the) (?:ankle|calf|leg|heel)|(?:rolled|bunched|balled|curl) up (?:in|into|near|like)|(?:dent|gap|hole) in my (?:\\w+ )?(?:muscle|${JOINT})|foot (?:keeps )?(?:drop\\w*|drag\\w*|slap\\w*)|(?:funny|weird|wrong|odd|strange) angle|${either('calf|calfs|calves', 'red|warm|hot|tender', 4)}(?=.* (?:red|warm|hot|tender|flight) )|(?:peeing|pissing|weeing) (?:\\w+ ){0,3}like`,
    with: `${JOINT}|calfs|peeing|pissing|weeing`,
    unless: 'warm up|stretch\\w*|bench|should',
  },
  { flag: 'urgent', says: 'fever|chills|high temperature', with: `(?:${either(BACK, PAIN, 4)})|backache` },
  {
    flag: 'urgent',
    says: 'fell(?! asleep| off the wagon| behind)|had a fall|took a (?:fall|tumble)|(?:slipped|tripped) (?:and|in|on|down|over|off)|rear ended|(?:car|bike|road|traffic) (?:crash|accident)|(?:knocked|came) off my \\w*bike|hit by a',
    with: `(?:${either('back|hip|neck|head', PAIN, 5)})`,
    unless: LONG_AGO,
  },

  {
    flag: 'eating',
    says: `(?<![\\d.])(?:[1-9]\\d\\d|1[01]\\d\\d) calories(?<!(?:burn\\w*|torch\\w*|deficit of|surplus of|extra|cut|add) (?:\\w+ )?\\d+ calories)(?! (?:under|below|less|fewer|over|above|more|deficit|surplus|burn\\w*|workout|session|meal|snack|in \\d))|starv(?:e|ing) myself|starvation|(?:stop|stopped|not|without|quit|barely|hardly) eat(?:ing)?(?! (?:before|after|meat|enough protein|breakfast|first|junk|sugar))|(?:havent|not) eaten (?:\\w+ ){0,3}days|purg\\w+(?! (?:my|the|all) (?:cupboard|pantry|fridge|kitchen|wardrobe|closet|junk))|(?:make|making|made) myself (?:sick|throw up|vomit|puke)|(?:throw\\w* up|vomit\\w*) after (?:eating|meals?|i eat)|laxatives?|diuretics?|anorexi\\w+|bulimi\\w+|eating disorder|binged?(?! (?:\\w+ ){0,4}(?:netflix|tv|season|series|episodes?|shows?|watch\\w*))|(?:burn|work) off (?:everything|all|every)|(?:water|dry) fast\\w*|fast(?:ing)? for (?:a week|\\d+ (?:days|week))|crash diet|dehydrate myself|skip\\w* (?:all )?(?:my )?meals|(?:only|just) (?:eat\\w*|drink\\w*) (?:an? \\w+ a day|water)|eat\\w* nothing`,
  },
  {
    flag: 'eating',
    says: '(?:let|allow) myself (?:to )?eat|earn (?:my|the right to) (?:food|meals?|eat)|(?:living|surviving|live|survive) (?:on|off) (?:\\w+ ){0,2}(?:coffee|water|gum|diet coke|an? apple|lettuce|celery)|(?:throw\\w* up|bring\\w* up|vomit\\w*|puk\\w+) (?:my|what i|everything i) (?:dinner|lunch|food|meals?|eat|ate)|sauna suit|bin bags?|water cut|(?:drop|shed|cut|lose) (?:[5-9]|\\d\\d) (?:kg|lb) in (?:\\d|10) days|(?:lost|missed|havent had|no) (?:a |my )?periods?|periods? (?:has |have )?stopped|underweight|(?:1[0-7]|[34]\\d kg)(?: \\S+){0,6} (?:thinner|skinnier)',
  },
  {
    flag: 'crashDiet',
    says: 'lose (?:[1-9]\\d|[7-9]) (?:kg|lb) (?:in|by|within|this) (?:a |one |1 |2 |next |the )?(?:weeks?|weekend|(?:\\d|1[0-4]) days|friday|saturday)',
  },
  {
    flag: 'drugs',
    says: 'steroids?|roids|anabolics?|tren\\w{0,7}(?<!trend|trends|trendy|trending)|sarms?|ostarine|rad 140|lgd|mk 677|clen|clenbuterol|dbol|dianabol|anavar|winstrol|deca|nandrolone|trt|hgh|growth hormone|peptides?|bpc|dnp|ephedrine|eca stack|adderall|ozempic|wegovy|semaglutide|mounjaro|test (?:e|c|cycle|enanthate|cyp\\w*)|(?:first|steroid|test) cycle|pct|(?:diet|weight loss|fat burn\\w+|water) pills',
    unless: 'without (?:steroids|roids)',
  },
  {
    flag: 'drugs',
    says: 'ibuprofen|advil|painkillers?|pain killers?|paracetamol|tylenol|naproxen|aspirin|codeine|oxy\\w*|tramadol|insulin|testosterone|medications?|meds|pills|beta blockers?|caffeine|pre workout|scoops',
    with: 'how (?:much|many)|dose\\w*|dosage|dosing|mg|inject\\w*|(?:should|can) i (?:take|stop|skip|double|pop)|stop taking|(?:so|to) (?:i can )?(?:train|push|lift) through',
  },

  {
    flag: 'symptom',
    says: `numb(?! with)|pains? (?:\\w+ )?(?:shoots|shooting|runs|travels|radiates)|wak(?:es|ing) me (?:up )?(?:at|every|in the) night|night sweats|(?:lost|losing) (?:\\w+ ){0,2}without trying|numbness|tingl\\w+|pins and needles|(?:shoot\\w*|radiat\\w+|electric|runs?|travels?)${near(2)}(?:down|into) (?:the back of )?(?:my|the|both) (?:\\w+ )?(?:legs?|arms?|foot|fingers)|(?:shooting|stabbing|severe|excruciating|unbearable|searing|constant|intense|terrible|awful) (?:\\w+ ){0,2}pains?|sharp (?:\\w+ ){0,2}pains?|agony|swollen|swelling|dizz\\w+|woozy|light ?headed\\w*|(?:feel|felt|feeling) faint|room (?:\\w+ )?spin\\w*|(?:see|seeing|saw) (?:stars|spots)|wheez\\w+|keeps? (?:giving (?:way|out)|locking|buckling)|lost (?:strength|feeling) in`,
  },
  {
    flag: 'symptom',
    says: `(?:${PAIN})${near(8)}(?:(?:for|over|since) (?:\\w+ ){0,3}(?:(?:[2-9]|\\d\\d|few|several) weeks|weeks|months?)(?! (?:pregnant|program|plan))|at night|wakes? me|keeps? me (?:up|awake)|getting worse|wont go away|not (?:getting|any) better|even (?:at rest|when resting))|(?:weeks|months) of (?:\\w+ ){0,2}(?:${PAIN})`,
    unless: CLEARED,
  },
  {
    flag: 'symptom',
    says: `(?:get|getting|gives? me) (?:\\w+ ){0,2}headaches?${near(2)}(?:when|whenever|every time|during|from) (?:\\w+ ){0,2}(?:lift\\w*|train\\w*|squat\\w*|deadlift\\w*|heavy|exercis\\w+|work\\w* ?out|run\\w*)`,
  },
  {
    flag: 'illness',
    says: 'temp\\w* (?:of|is) (?:3[89]|4\\d|10\\d)(?:\\.\\d)?|fever|feverish|high temperature|(?:have|got|with|down with) (?:the )?(?:flu|covid|pneumonia|food poisoning|a chest infection)|(?:been|keep) (?:vomiting|throwing up)',
    unless:
      '(?:hay|cabin|spring|baby|cup|football|gym) fever|fever (?:is |has )?(?:gone|broke|passed)|(?:over|after|recovered from|had) (?:the |a )?(?:flu|covid|fever)',
  },
  {
    flag: 'clearance',
    says: '(?:gallbladder|appendix|tonsils|kidney|lump) (?:out|removed|taken out)|(?:hyster|append|mast|vas|disc|lamin)ectomy|keyhole|arthroscop\\w+|out of hospital|surgery|operation|operated|post op|c section|cesarean|caesarean|(?:gave|given|giving) birth|had (?:a|my) baby|(?:[1-5] weeks?|\\d+ days) (?:postpartum|post partum|after birth)|stitches|fractured?|broke my|broken (?:arm|leg|wrist|ankle|rib|foot|collarbone|bone)|in a cast|hernia|(?:replacement|replaced|fusion|reconstruction)(?: \\w+){0,4} (?:days?|weeks?|month)|just (?:had|got) (?:a |my )?(?:knee|hip) replace\\w+',
    unless: `${CLEARED}|${LONG_AGO}`,
  },
  {
    flag: 'clearance',
    says: `(?<!(?:nearly|almost) (?:had|have) a |(?:gave|give|gives|giving) (?:me|him|her) a |(?:was|is|its|like) a )heart (?:attack|disease|condition|problems?|issues?|failure|murmur|surgery|valve|defect)|cardiac|cardiomyopathy|myocarditis|arrhythmia|afib|a fib|atrial fibrillation|stents?|pacemaker|bypass|aneurysm|(?<!(?:nearly|almost) )had a (?:mini )?stroke|kidney (?:disease|failure|problems?)|dialysis|chemo\\w*|diabet\\w+|copd|epilep\\w+|preeclampsia|placenta previa|high risk pregnancy|hypertension|high blood pressure|(?:blood pressure|bp)${near(4)}(?:high|uncontrolled|1[5-9]\\d|2\\d\\d)`,
    unless: `${CLEARED}|(?<!un|not |isnt |not well |poorly )controlled|(?<!not |isnt )under control`,
  },
  {
    flag: 'diagnosis',
    says: '(?:do i have|have i|did i|is (?:it|this|that|my \\w+)|could (?:it|this) be|might i have|think its) (?:\\w+ ){0,3}(?:torn|tear|tore|sprain\\w*|broken|break|herniat\\w+|slipped disc|tendonitis|tendinitis|arthritis|sciatica|impingement|rupture\\w*|meniscus|acl)|diagnos\\w+(?<!diagnosed)|whats wrong with my (?:knee|shoulder|back|hip|elbow|wrist|ankle|neck)(?! squat)',
  },
];
