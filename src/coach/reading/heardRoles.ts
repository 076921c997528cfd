import { isInsistedOn, type Mark, type Role } from '../language/roles';
import { hasUnreadWordsNear, marksOf, type Sentence, wordsOfMark } from '../language/sentence';
import { AREAS } from '../planning/areas';
import { FAINT, type Gist, LIKELY, likeliest, roleOdds, SURE } from '../reader/gist';
import { TAGGED_AREAS } from '../reader/labels';
import { isStrengthened } from './readLimits';

const WITH_ROLES: readonly Mark['kind'][] = [
  'body',
  'exercise',
  'gear',
  'anyGear',
  'activity',
  'extra',
  'gym',
];

const UNWANTED = ['refused', 'hurting', 'stiff', 'elsewhen', 'occasion'] as const;

function isOnlyMentioned(mark: Mark, sentence: Sentence, gist: Gist, isEdit: boolean): boolean {
  const { aside, wanted } = roleOdds(mark, gist);
  if (mark.kind !== 'body') return mark.kind === 'exercise' && aside > SURE;
  const mayBeSore = mark.joint !== undefined && gist.tag(`j:${mark.joint}`) > FAINT;
  const categories: readonly string[] = mark.focus ? AREAS[mark.focus].categories : [];
  const asked = Math.max(
    0,
    ...TAGGED_AREAS.filter(area => categories.includes(area)).map(area => gist.tag(`f:${area}`)),
  );
  if (isEdit)
    return !mayBeSore && aside > SURE && asked < 3 * FAINT && !/\b(before|after)\b/.test(mark.before);
  const asksForOther = marksOf(sentence, 'body').some(other => roleOdds(other, gist).wanted > SURE);
  // The only area in a message is dropped less readily than one of several.
  return !mayBeSore && (asksForOther ? aside > LIKELY && asked < LIKELY : Math.max(wanted, asked) < FAINT);
}

const isBehind = ({ kind, after }: Mark): boolean =>
  kind === 'body' && /\b(lag\w*|lacking|behind|underdeveloped)\b/.test(after);

const IS_KEPT =
  /\b(dont|never) (get rid of|remove|drop|take out|lose|touch)( the| my)? # |\bleave( the| my)? # (alone|be)\b/;

/** A row that is taken out of one plan is not thereby banned from the next, so in an edit the reader only spares it. */
function roleInEdit(mark: Mark, gist: Gist): Role {
  const { fine, changed } = roleOdds(mark, gist);
  if (fine > LIKELY || IS_KEPT.test(`${mark.before} # ${mark.after}`)) return 'fine';
  // An easier version of a move may well go by the same name.
  return changed > SURE || (gist.tag('easier') > LIKELY && gist.tag('swap') > LIKELY) ? 'wanted' : mark.role;
}

/** "The bench" that a request neither wants nor changes is the furniture, and is not to be had. */
function isMissingBench(mark: Mark, sentence: Sentence, gist: Gist, isEdit: boolean): boolean {
  const { refused, aside } = roleOdds(mark, gist);
  const takesRowOut = isEdit && Math.max(gist.tag('remove'), gist.tag('swap')) > LIKELY;
  return (
    wordsOfMark(sentence, mark) === 'bench' &&
    /\b(the|my|our|only)$/.test(mark.before) &&
    !/\b(after|before|on|for|improve|help|with) (the|my)$/.test(mark.before) &&
    refused + aside > SURE &&
    !takesRowOut
  );
}

const REFUSES_DIRECTLY =
  /\b(no|not|but|bar|except|without|skip|than|from|avoid)( (the|my|any|for))?$|^(and|or|nor)?$/;

/** A "no" that is far from an area may be about something else: "I wouldn't say no to a back session". */
function isWronglyRefused(mark: Mark, sentence: Sentence, gist: Gist): boolean {
  if (mark.kind !== 'body' || mark.role !== 'refused' || roleOdds(mark, gist).wanted < SURE) return false;
  const previous = sentence.marks[sentence.marks.indexOf(mark) - 1];
  return previous && /^(and|or)$/.test(mark.before)
    ? isWronglyRefused(previous, sentence, gist)
    : !REFUSES_DIRECTLY.test(mark.before);
}

function withRoleReplaced(mark: Mark, sentence: Sentence, gist: Gist, isEdit: boolean): Mark[] {
  const odds = roleOdds(mark, gist);
  // Only a sure "fine" may lift a limit.
  const role =
    odds.fine > SURE && !/\b(bit|little|slightly|somewhat|getting) better\b/.test(mark.after)
      ? 'fine'
      : likeliest(odds, UNWANTED);
  const unwanted = UNWANTED.reduce((sum, other) => sum + odds[other], role === 'fine' ? odds.fine : 0);
  const isCheapSlip = (mark.kind === 'body' || mark.kind === 'exercise') && role !== 'occasion';
  if (unwanted > (isCheapSlip ? LIKELY : SURE) && unwanted > 2 * odds.wanted) return [{ ...mark, role }];
  return isOnlyMentioned(mark, sentence, gist, isEdit) ? [] : [mark];
}

/**
 * "Wanted" is only what the cue words leave over, so the reader may overrule it, or drop a thing that is merely
 * mentioned. A pain, or a refusal that was said in so many words, stands.
 */
export function withRoleHeard(mark: Mark, sentence: Sentence, gist: Gist, isEdit: boolean): Mark[] {
  if (!WITH_ROLES.includes(mark.kind) || isStrengthened(mark, sentence)) return [mark];
  if (isMissingBench(mark, sentence, gist, isEdit))
    return [{ ...mark, kind: 'gear', gear: ['bench'], role: 'refused' }];
  if (isEdit && mark.kind === 'exercise') return [{ ...mark, role: roleInEdit(mark, gist) }];
  if (!isEdit && isWronglyRefused(mark, sentence, gist)) return [{ ...mark, role: 'wanted' }];
  if (mark.role !== 'wanted' || isInsistedOn(mark) || isBehind(mark) || !hasUnreadWordsNear(mark, sentence))
    return [mark];
  return withRoleReplaced(mark, sentence, gist, isEdit);
}
