import type { Joint } from '@/catalog/tags';
import { type Condition, type Limits, NO_LIMITS, sameLimits } from '../brief';
import type { Mark } from '../language/roles';
import { type MarkOf, marksOf, type Sentence, wordsOfMark } from '../language/sentence';
import { unique, without } from '../lists';
import { FOR_NOW, type Reach } from './reach';
import { gearAfter } from './readGear';

const OLDER_FROM_AGE = 65;
const DISLIKES =
  /\b(hate|dislike|despise|loathe|detest|never|ever|cant|dont like|sick of|from now on|remember|always)\b/;
const LIFTS_ALL =
  /\b(forget|clear|reset|lift|remove|drop|ignore) (all |about )?(of )?(my |the |those |any )?(limits|limitations|restrictions|injuries)\b|\bno (more )?(limits|limitations|restrictions|injuries)\b/;
const IT_IS_BETTER =
  /\b(its|thats|theyre|they are|im|everythings|all|it feels|it has|feeling) (all |much |fully |totally |completely )?(better|fine|healed|recovered|good) now\b|\b(it|they) (doesnt|dont) hurt any ?more\b|\bpain (is|has) gone\b/;
const WANTS_GROWTH =
  /\b(lag\w*|weak|small|tiny|skinny|narrow|lacking|need\w* (more|some|work|attention)|grow\w*|bigger|wider|stronger|look\w*|flat|soft|behind|priority|focus|fresh|ready)\b/;
const HAS_A_STORY =
  /^(is|are|isnt|arent|was|has|have|hasnt|gets?|got|goes|went|does|doesnt|dont|did|keeps?|cant|wont|likes?|tends?|feels?|starts?|makes?|always|never|sometimes|still|really|just|been|a bit|\w+ed)\b/;

export function asksToStretch(sentence: Sentence): boolean {
  return (
    marksOf(sentence, 'body', 'wanted').some(mark => mark.focus === 'mobility') ||
    marksOf(sentence, 'section', 'wanted').length > 0
  );
}

/**
 * The joint that a body word complains of. People word trouble in endless ways but ask to train a knee in almost
 * none, so doubt counts as trouble.
 */
export function troubledJoint(mark: MarkOf<'body'>, sentence: Sentence): Joint | undefined {
  const trainsSomethingElse = marksOf(sentence, 'body', 'wanted').some(
    other => other.focus && other.focus !== 'mobility' && other !== mark,
  );
  const isTrouble: Record<Mark['role'], boolean> = {
    hurting: true,
    stiff:
      !asksToStretch(sentence) && (trainsSomethingElse || !mark.focus || /\beasy on\b/.test(sentence.text)),
    refused:
      !mark.focus ||
      mark.focus === 'lowerBack' ||
      mark.focus === 'neck' ||
      /\b(on|for)( my| the)?$/.test(mark.before),
    wanted: mark.focus
      ? /\b(left|right)$/.test(mark.before) ||
        (/\bmy$/.test(mark.before) &&
          (HAS_A_STORY.test(mark.after) || /^(lower )?(backs|necks)$/.test(wordsOfMark(sentence, mark))) &&
          !WANTS_GROWTH.test(mark.after))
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
  const healed = [...bodyMarks, ...complaints].flatMap(mark =>
    mark.role === 'fine' ? (mark.joint ?? []) : [],
  );
  const troubled = [
    ...bodyMarks.flatMap(mark => troubledJoint(mark, sentence) ?? []),
    ...complaints.filter(mark => mark.role !== 'fine').map(mark => mark.joint),
  ];
  // "I had a bad knee but it's fine now" speaks of the joint just named; with none named, of the latest one.
  const isBetter = IT_IS_BETTER.test(sentence.text)
    ? (troubled.length > 0 ? troubled : joints).slice(-1)
    : [];
  return without(unique([...without(joints, healed), ...troubled]), healed.length > 0 ? [] : isBetter);
}

function conditionsAfter(sentence: Sentence, conditions: readonly Condition[], reach: Reach): Condition[] {
  const activities = marksOf(sentence, 'activity');
  // In "seated cable row" the first word is part of a name.
  const startsAName = (mark: Mark): boolean =>
    /^(seated|standing)$/.test(wordsOfMark(sentence, mark)) &&
    sentence.marks.some(next => next.start === mark.end && (next.kind === 'gym' || next.kind === 'exercise'));
  const situations = marksOf(sentence, 'condition').filter(mark => !startsAName(mark));
  const isOver = (mark: Mark): boolean =>
    (mark.role === 'fine' && !/\bi can( do)?$/.test(mark.before)) ||
    /\b(not|no longer|isnt)$/.test(mark.before);
  // "Don't wake the neighbours" refuses noise, not the limit, and "no standing" asks for the opposite of "standing".
  const isDenied = (mark: Mark): boolean =>
    isOver(mark) || (mark.role === 'refused' && /^(standing|seated)$/.test(wordsOfMark(sentence, mark)));
  const lifted = [
    ...activities.filter(
      mark =>
        (mark.role === 'fine' && !/no longer$/.test(mark.before)) ||
        (mark.role === 'wanted' && /\b(with|add|some|include|more|of)$/.test(mark.before)),
    ),
    ...situations.filter(isOver),
  ];
  const added = [
    ...activities.filter(
      mark =>
        mark.role === 'refused' ||
        mark.role === 'hurting' ||
        /^(\w+ ){0,4}(hard|difficult|tough|a struggle|tricky|a problem|impossible|wet|soaking|soaked|muddy|filthy|freezing|gross|dirty|disgusting)\b/.test(
          mark.after,
        ) ||
        /\b(no longer|trouble|difficulty|hard to|hard for me to)\b/.test(mark.before),
    ),
    ...situations.filter(mark => !isDenied(mark)),
  ].map(mark => mark.condition);
  if (
    situations.some(mark => mark.role === 'refused' && wordsOfMark(sentence, mark) === 'standing') ||
    /\bcrutches\b/.test(sentence.text)
  )
    added.push('seatedOnly');
  if (/\bhips? (\w+ ){0,2}replaced\b/.test(sentence.text)) added.push('hipReplacement');
  if (/\b(mud|muddy|wet|soaking|filthy|gravel|poo)\b/.test(sentence.text) && added.includes('noLying'))
    added.push('noFloor');
  if (marksOf(sentence, 'age').some(({ years }) => years >= OLDER_FROM_AGE)) added.push('older');

  const aboutTheBody: Condition[] = ['pregnancy', 'osteoporosis', 'older', 'unsteady', 'hipReplacement'];
  const holdsOn =
    reach !== 'lasting' ||
    (!FOR_NOW.test(sentence.text) &&
      /\b(cant|unable|never|always|hurts?|live|neighbou?rs?|wheelchair|remember)\b/.test(sentence.text));
  return unique([
    ...without(
      conditions,
      lifted.map(mark => mark.condition),
    ),
    ...added.filter(condition => holdsOn || aboutTheBody.includes(condition)),
  ]);
}

function avoidedAfter(sentence: Sentence, avoided: readonly string[], reach: Reach): string[] {
  const names = (...roles: Mark['role'][]): string[] =>
    marksOf(sentence, 'exercise', ...roles).map(mark => mark.mention.name);
  const holdsOn = reach !== 'lasting' || (DISLIKES.test(sentence.text) && !FOR_NOW.test(sentence.text));
  const refused = marksOf(sentence, 'exercise', 'refused', 'hurting').filter(
    mark => !/\b(instead of|rather than)\b/.test(mark.before),
  );
  return unique([
    ...without(avoided, names('wanted', 'fine')),
    ...(holdsOn ? refused.map(mark => mark.mention.name) : []),
  ]);
}

/** The limits once this message has added to them and lifted from them. */
export function readLimits(sentence: Sentence, earlier: Limits, reach: Reach): Limits {
  const before = LIFTS_ALL.test(sentence.text)
    ? { ...earlier, joints: [], conditions: [], avoided: [], onlyGear: undefined, missingGear: [] }
    : earlier;
  const extras = (role: Mark['role']): Limits['extras'] =>
    marksOf(sentence, 'extra', role).map(mark => mark.extra);
  return {
    joints: jointsAfter(sentence, before.joints),
    conditions: conditionsAfter(sentence, before.conditions, reach),
    avoided: avoidedAfter(sentence, before.avoided, reach),
    ...gearAfter(sentence, before, reach),
    extras: without(unique([...before.extras, ...extras('wanted')]), extras('refused')),
    level: levelAfter(sentence, before.level),
  };
}

export function changesLimits(sentence: Sentence, standing: Limits): boolean {
  return (
    !sameLimits(readLimits(sentence, NO_LIMITS, 'workout'), NO_LIMITS) ||
    !sameLimits(readLimits(sentence, standing, 'today'), standing)
  );
}

function levelAfter(sentence: Sentence, level: Limits['level']): Limits['level'] {
  const mark = marksOf(sentence, 'level').at(-1);
  if (!mark) return level;
  const isDenied = /\b(not|no longer|nothing|no)( an?| too| really)*$/.test(mark.before);
  if (!isDenied) return mark.level;
  return mark.level === 1 ? 2 : level;
}
