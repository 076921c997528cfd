import type { Joint } from '@/catalog/tags';
import type { Condition, Gear, Limits } from '../brief';
import type { Mark } from '../language/roles';
import { type MarkOf, marksOf, type Sentence, wordsOfMark } from '../language/sentence';
import { overlaps, unique, without } from '../lists';

/** How long the changes that are read will hold: for this workout, for today, or until they are lifted. */
export type Reach = 'workout' | 'today' | 'lasting';

const OLDER_FROM_AGE = 65;
const FOR_NOW = /\b(today|tonight|this (morning|evening|time|week|weekend)|right now|for now|at the moment|taken|busy|in use|occupied|forgot|hotel|travel\w*|vacation|holiday|trip|using|hogging|closed|asleep|sleeping|napping)\b/;
const OWNS = /\b(have|got|own|bought|has|theres)\b/;
const DISLIKES = /\b(hate|dislike|despise|loathe|detest|never|ever|cant|dont like|sick of|from now on|remember|always)\b/;
const LIFTS_ALL = /\b(forget|clear|reset|lift|remove|drop|ignore) (all |about )?(of )?(my |the |those |any )?(limits|limitations|restrictions|injuries)\b|\bno (more )?(limits|limitations|restrictions|injuries)\b/;
const IT_IS_BETTER = /\b(its|thats|theyre|they are|im|everythings|all|it feels|it has|feeling) (all |much |fully |totally |completely )?(better|fine|healed|recovered|good) now\b|\b(it|they) (doesnt|dont) hurt any ?more\b|\bpain (is|has) gone\b/;
const WANTS_GROWTH = /\b(lag\w*|weak|small|tiny|skinny|narrow|lacking|need\w* (more|some|work|attention)|grow\w*|bigger|wider|stronger|look\w*|flat|soft|behind|priority|focus|fresh|ready)\b/;
const HAS_A_STORY = /^(is|are|isnt|arent|was|has|have|hasnt|gets?|got|goes|went|does|doesnt|dont|did|keeps?|cant|wont|likes?|tends?|feels?|starts?|makes?|always|never|sometimes|still|really|\w+ed)\b/;

export function asksToStretch(sentence: Sentence): boolean {
  return marksOf(sentence, 'body', 'wanted').some(mark => mark.focus === 'mobility') || marksOf(sentence, 'section', 'wanted').length > 0;
}

/**
 * The joint that a body word complains of. People word trouble in endless ways but ask to train a knee in almost
 * none, so doubt counts as trouble.
 */
export function troubledJoint(mark: MarkOf<'body'>, sentence: Sentence): Joint | undefined {
  const trainsSomethingElse = marksOf(sentence, 'body', 'wanted').some(other => other.focus && other.focus !== 'mobility' && other !== mark);
  const isTrouble: Record<Mark['role'], boolean> = {
    hurting: true,
    stiff: !asksToStretch(sentence) && (trainsSomethingElse || !mark.focus),
    refused: !mark.focus || mark.focus === 'lowerBack' || mark.focus === 'neck' || /\b(on|for)( my| the)?$/.test(mark.before),
    wanted: mark.focus
      ? /\b(left|right)$/.test(mark.before) || (/\bmy$/.test(mark.before) && HAS_A_STORY.test(mark.after) && !WANTS_GROWTH.test(mark.after))
      : !asksToStretch(sentence) || /\b(left|right)$/.test(mark.before),
    fine: false,
    elsewhen: false,
    occasion: false,
  };
  return isTrouble[mark.role] ? mark.joint : undefined;
}

function jointsAfter(sentence: Sentence, joints: readonly Joint[]): Joint[] {
  const bodyMarks = marksOf(sentence, 'body');
  const complaints = marksOf(sentence, 'complaint');
  const healed = [...bodyMarks, ...complaints].flatMap(mark => (mark.role === 'fine' ? (mark.joint ?? []) : []));
  const troubled = [
    ...bodyMarks.flatMap(mark => troubledJoint(mark, sentence) ?? []),
    ...complaints.filter(mark => mark.role !== 'fine').map(mark => mark.joint),
  ];
  // "I had a bad knee but it's fine now" speaks of the joint just named; with none named, of the latest one.
  const isBetter = IT_IS_BETTER.test(sentence.text) ? (troubled.length > 0 ? troubled : joints).slice(-1) : [];
  return without(unique([...without(joints, healed), ...troubled]), healed.length > 0 ? [] : isBetter);
}

function conditionsAfter(sentence: Sentence, conditions: readonly Condition[], reach: Reach): Condition[] {
  const activities = marksOf(sentence, 'activity');
  const situations = marksOf(sentence, 'condition');
  const isOver = (mark: Mark): boolean => mark.role === 'fine' || /\b(not|no longer|isnt)$/.test(mark.before);
  // "Don't wake the neighbours" refuses noise, not the limit, and "no standing" asks for the opposite of "standing".
  const isDenied = (mark: Mark): boolean => isOver(mark) || (mark.role === 'refused' && /^(standing|seated)$/.test(wordsOfMark(sentence, mark)));
  const lifted = [...activities.filter(mark => (mark.role === 'fine' && !/no longer$/.test(mark.before)) || (mark.role === 'wanted' && /\b(with|add|some|include|more|of)$/.test(mark.before))), ...situations.filter(isOver)];
  const added = [
    ...activities.filter(mark => mark.role === 'refused' || mark.role === 'hurting' || /^(\w+ ){0,4}(hard|difficult|tough|a struggle|tricky|a problem|impossible|wet|soaking|soaked|muddy|filthy|freezing|gross|dirty|disgusting)\b/.test(mark.after) || /\b(no longer|trouble|difficulty|hard to|hard for me to)\b/.test(mark.before)),
    ...situations.filter(mark => !isDenied(mark)),
  ].map(mark => mark.condition);
  if (marksOf(sentence, 'age').some(({ years }) => years >= OLDER_FROM_AGE)) added.push('older');

  const aboutTheBody: Condition[] = ['pregnancy', 'osteoporosis', 'older', 'unsteady', 'hipReplacement'];
  const holdsOn = reach !== 'lasting' || (!FOR_NOW.test(sentence.text) && /\b(cant|unable|never|always|hurts?|live|neighbou?rs?|wheelchair|remember)\b/.test(sentence.text));
  return unique([...without(conditions, lifted.map(mark => mark.condition)), ...added.filter(condition => holdsOn || aboutTheBody.includes(condition))]);
}

function avoidedAfter(sentence: Sentence, avoided: readonly string[], reach: Reach): string[] {
  const names = (...roles: Mark['role'][]): string[] => marksOf(sentence, 'exercise', ...roles).map(mark => mark.mention.name);
  const holdsOn = reach !== 'lasting' || (DISLIKES.test(sentence.text) && !FOR_NOW.test(sentence.text));
  const refused = marksOf(sentence, 'exercise', 'refused', 'hurting').filter(mark => !/\b(instead of|rather than)\b/.test(mark.before));
  return unique([...without(avoided, names('wanted', 'fine')), ...(holdsOn ? refused.map(mark => mark.mention.name) : [])]);
}

type GearLimits = Pick<Limits, 'onlyGear' | 'missingGear'>;

function gearAfter(sentence: Sentence, { onlyGear, missingGear }: GearLimits, reach: Reach): GearLimits {
  const { text } = sentence;
  const namedMarks = marksOf(sentence, 'gear', 'wanted', 'fine');
  const named = namedMarks.flatMap(mark => mark.gear);
  const refused = marksOf(sentence, 'gear', 'refused').flatMap(mark => mark.gear);
  const implied = marksOf(sentence, 'exercise', 'wanted').flatMap(({ mention }) => mention.name.split(' ').filter((word): word is Gear => /^(dumbbell|barbell|kettlebell|band|smith)$/.test(word)));
  const isAtGym = marksOf(sentence, 'gym', 'wanted').some(mark => !mark.machine && marksOf(sentence, 'anyGear', 'refused').length === 0) || marksOf(sentence, 'anyGear', 'wanted', 'fine').some(mark => /\b(all|full|have|got|with|use|add)\b/.test(mark.before));
  const isBare = [...marksOf(sentence, 'anyGear', 'refused'), ...marksOf(sentence, 'gym', 'refused').filter(mark => !mark.machine)].length > 0 || (marksOf(sentence, 'bare', 'wanted').length > 0 && !isAtGym) || namedMarks.some(mark => mark.gear.length === 0 && !/mat$/.test(wordsOfMark(sentence, mark)));
  const isExclusive = isBare || namedMarks.some(mark => /\b(only|just|nothing but|all (i|ive) (have|got)|solely|stuck with)\b/.test(mark.before) || /^(only|is all|are all)\b/.test(mark.after) || /\b(thats (it|all)|nothing else)\b/.test(text));
  const addsToIt = /\b(also|too|as well|now have|bought|got myself)\b/.test(text) && !isExclusive;

  const kept: GearLimits = isAtGym
    ? { onlyGear: undefined, missingGear: [] }
    : { onlyGear: onlyGear && unique([...onlyGear, ...named, ...implied]), missingGear: without(missingGear, [...named, ...implied]) };
  const holds = reach !== 'lasting' || (OWNS.test(text) && !FOR_NOW.test(text));
  if (!holds) return kept;

  const narrows = isExclusive || (reach === 'workout' && !addsToIt && without(named, ['bench', 'roller', 'strap']).length > 0);
  // "Dumbbells only" is about weights and leaves the bench; "I only have dumbbells" does not.
  const keepsBench = !isBare && !(isExclusive && OWNS.test(text)) && overlaps(named, ['dumbbell', 'barbell', 'smith']) && (onlyGear?.includes('bench') ?? true);
  return {
    onlyGear: narrows ? unique<Gear>([...named, ...(keepsBench ? (['bench'] as const) : [])]) : kept.onlyGear,
    missingGear: unique([...kept.missingGear, ...refused]),
  };
}

/** The limits once this message has added to them and lifted from them. */
export function readLimits(sentence: Sentence, earlier: Limits, reach: Reach): Limits {
  const before = LIFTS_ALL.test(sentence.text) ? { ...earlier, joints: [], conditions: [], avoided: [], onlyGear: undefined, missingGear: [] } : earlier;
  const extras = (role: Mark['role']): Limits['extras'] => marksOf(sentence, 'extra', role).map(mark => mark.extra);
  return {
    joints: jointsAfter(sentence, before.joints),
    conditions: conditionsAfter(sentence, before.conditions, reach),
    avoided: avoidedAfter(sentence, before.avoided, reach),
    ...gearAfter(sentence, before, reach),
    extras: without(unique([...before.extras, ...extras('wanted')]), extras('refused')),
    level: levelAfter(sentence, before.level),
  };
}

function levelAfter(sentence: Sentence, level: Limits['level']): Limits['level'] {
  const mark = marksOf(sentence, 'level').at(-1);
  if (!mark) return level;
  const isDenied = /\b(not|no longer|nothing|no)( an?| too| really)*$/.test(mark.before);
  if (!isDenied) return mark.level;
  return mark.level === 1 ? 2 : level;
}
