import { type Joint, JOINTS } from '@/catalog/tags';
import type { Condition, Focus } from '../brief';
import type { Meaning } from '../language/marks';
import type { Mark } from '../language/roles';
import { isStrengthened } from './readLimits';
import { hasUnreadWordsNear, marksOf, type Sentence } from '../language/sentence';
import { FAINT, type Gist, LIKELY, SURE } from '../reader/gist';
import { type Tag, TAGGED_AREAS, TAGGED_CONDITIONS, TAGGED_GOALS } from '../reader/labels';

/** A limit too many costs one exercise; a limit too few may hurt. */
const LIKELY_LIMIT = 0.3;
export function areasImplied(gist: Gist): Focus[] {
  const named = { full: 'fullBody', upper: 'upperBody' } as const;
  return TAGGED_AREAS.filter(area => gist.tag(`f:${area}`) > LIKELY).map(area =>
    area === 'full' || area === 'upper' ? named[area] : area,
  );
}

type Implied = Meaning & Partial<Pick<Mark, 'role' | 'isGuess'>>;

/** These change the whole of a workout, so a guess is not enough. */
const FAR_REACHING: readonly Condition[] = ['pregnancy', 'older', 'seatedOnly', 'unsteady'];

export function limitsImplied(sentence: Sentence, gist: Gist): Implied[] {
  const isLifted = (isAbout: (mark: Mark) => boolean): boolean =>
    sentence.marks.some(
      mark =>
        (mark.role === 'fine' || (mark.role === 'stiff' && gist.tag('f:mobility') > LIKELY)) && isAbout(mark),
    );
  const leastOdds = (condition: Condition): number => {
    if (condition === 'seatedOnly' && /\b(chair|sit|sitting)\b/.test(sentence.text)) return LIKELY;
    if (FAR_REACHING.includes(condition)) return SURE;
    return marksOf(sentence, 'activity').some(mark => mark.condition === condition) ? FAINT : LIKELY_LIMIT;
  };
  // "Hip stretches" names a joint and says nothing more of it.
  const isOnlyNamed = (joint: Joint): boolean =>
    marksOf(sentence, 'body', 'wanted').some(
      mark => mark.joint === joint && (!hasUnreadWordsNear(mark, sentence) || isStrengthened(mark, sentence)),
    );
  const namesGear = marksOf(sentence, 'gear', 'wanted', 'fine').some(mark => mark.gear.length > 0);
  return [
    ...JOINTS.filter(
      joint =>
        gist.tag(`j:${joint}`) > LIKELY_LIMIT &&
        !isOnlyNamed(joint) &&
        !isLifted(mark => 'joint' in mark && mark.joint === joint),
    ).map((joint): Implied => ({ kind: 'complaint', joint, isGuess: gist.tag(`j:${joint}`) < SURE })),
    ...TAGGED_CONDITIONS.filter(
      condition =>
        gist.tag(`c:${condition}`) > leastOdds(condition) &&
        !isLifted(mark => 'condition' in mark && mark.condition === condition),
    ).map((condition): Implied => ({
      kind: 'condition',
      condition,
      isGuess: gist.tag(`c:${condition}`) < SURE,
    })),
    ...(gist.tag('nogear') > LIKELY && !namesGear ? [{ kind: 'anyGear', role: 'refused' } as const] : []),
  ];
}

/** Only what the vocabulary found no word for. */
export function wishesImplied(sentence: Sentence, gist: Gist): Implied[] {
  const unlessSaid = (kind: Mark['kind'], meanings: Partial<Record<Tag, Implied>>): Implied[] =>
    marksOf(sentence, kind).length > 0
      ? []
      : Object.entries(meanings).flatMap(([tag, meaning]) => (gist.tag(tag as Tag) > LIKELY ? meaning : []));
  const namesArea =
    marksOf(sentence, 'body', 'wanted').some(mark => mark.focus) ||
    marksOf(sentence, 'section', 'wanted').length + marksOf(sentence, 'split').length > 0;
  const spokenOf = marksOf(sentence, 'body').flatMap(mark =>
    mark.role === 'stiff' ? [] : (mark.focus ?? []),
  );
  return [
    ...(namesArea ? [] : areasImplied(gist))
      .filter(focus => !spokenOf.includes(focus))
      .map((focus): Implied => ({ kind: 'body', focus })),
    ...unlessSaid(
      'goal',
      Object.fromEntries(TAGGED_GOALS.map(goal => [`g:${goal}`, { kind: 'goal', goal }])),
    ),
    ...unlessSaid('effort', {
      gentle: { kind: 'effort', effort: 'gentle' },
      hard: { kind: 'effort', effort: 'hard' },
    }),
    ...unlessSaid('level', { beginner: { kind: 'level', level: 1, isGuess: true } }),
  ];
}
