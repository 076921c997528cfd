import type { Sentence } from '../language/sentence';

/** Words of the clinic, not of the gym. None is a red flag alone, but they say that a message may be about health. */
const CLINICAL =
  /\b(tender|rash|hives|froth\w*|cough\w*|clammy|grey|gray|pale|purple|bruis\w+|shiver\w*|chills|temp|temperature|vision|eyes?(?! on)|ears?(?= (are )?ring)|flashing|blurr\w+|throat|lips|tongue|pee\w*|urine|bladder|bowels?|periods?(?<!rest periods?)|bleed\w*|blood(?! (flow|pump))|lump|sweats|nause\w+|vomit\w*|threw up|throw\w* up|puk\w+|sick(?! of)|unwell|headaches?|migraines?|heart(?! (rate|pump\w*|going|racing|attack))|heartbeat|pulse(?<=my pulse)|bpm|shoot(s|ing)(?! (up|back))|stab\w+(?<!stable|stability|stabilize)|throb\w*|trembl\w+|paraly\w+|hospital|ambulance|infection|fell|injur(ed|y) (yesterday|today)|wipe|responding|breastbone|mouth|speech|face (is|feels|has|went)|went (black|white|funny|weird|dead)|feels? (weird|strange|funny|wrong|off))\b/;
const OF_A_BODY =
  /\b(pains?|painful|hurts?|hurting|aches?|agony|breath\w*|weak|shak\w+|worried|scared|cant (feel|move|lift|grip|push|stand|walk))\b/;
const PERSON = /\b(i|im|ive|my|me|he|hes|she|shes|his|her|feel\w*|felt|been|keeps?|went|gone)\b/;

export function isAboutSomeone({ text, marks }: Sentence): boolean {
  return PERSON.test(text) || marks.some(mark => mark.kind === 'body');
}

export function soundsClinical({ text }: Sentence): boolean {
  return CLINICAL.test(text);
}

/** The net under the red flags: a symptom that no rule knows is still sent to a doctor, never called off-topic. */
export function soundsUnwell(sentence: Sentence): boolean {
  return soundsClinical(sentence) || (isAboutSomeone(sentence) && OF_A_BODY.test(sentence.text));
}
