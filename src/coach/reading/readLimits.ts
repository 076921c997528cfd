import type { Joint } from '@/catalog/tags';
import { FULL_VERSION, type Limits, NO_LIMITS, sameLimits } from '../brief';
import type { Mark } from '../language/roles';
import { type MarkOf, marksOf, type Sentence, wordsOfMark } from '../language/sentence';
import { unique, without } from '../lists';
import { FOR_NOW, type Reach } from './reach';
import { isTooHard } from './readAbility';
import { conditionsAfter, isHeavy } from './readConditions';
import { gearAfter } from './readGear';
import { LONGEST_WORKOUT_MINUTES } from './readMinutes';

const DISLIKES =
  /\b(hate|dislike|despise|loathe|detest|never|ever|cant|dont like|sick of|from now on|remember|always)\b/;
const LIFTS_ALL =
  /\b(forget|clear|reset|lift|remove|drop|ignore) (all |about )?(of )?(my |the |those |any )?(limits|limitations|restrictions|injuries)\b|\bno (more )?(limits|limitations|restrictions|injuries)\b/;
const IT_IS_BETTER =
  /\b(its|thats|theyre|they are|im|everythings|all|it feels|it has|feeling|feels) (all |much |fully |totally |completely )?(better|fine|healed|recovered|good) now\b|\b(it|they) (doesnt|dont) hurt any ?more\b|\bpain (is|has) gone\b/;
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

/** "Exercises to strengthen my knees", with no word of pain. */
export function isStrengthened(mark: Mark, sentence: Sentence): boolean {
  const isAsked = marksOf(sentence, 'goal').some(
    goal =>
      /^(strengthen|stronger)/.test(wordsOfMark(sentence, goal)) &&
      (goal.start === mark.end ||
        (/^(my|the)?$/.test(sentence.words.slice(goal.end, mark.start).join(' ')) && goal.end <= mark.start)),
  );
  return isAsked && !/\b(pain\w*|hurts?|sore|bad|injur\w+|ach\w+|dodgy)\b/.test(sentence.text);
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
      /\beasy on\b/.test(sentence.text) || (!asksToStretch(sentence) && (trainsSomethingElse || !mark.focus)),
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
  return isTrouble[mark.role] && !isStrengthened(mark, sentence) ? mark.joint : undefined;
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

function avoidedAfter(sentence: Sentence, avoided: readonly string[], reach: Reach): string[] {
  const names = (...roles: Mark['role'][]): string[] =>
    marksOf(sentence, 'exercise', ...roles).map(mark => mark.mention.name);
  const holdsOn = reach !== 'lasting' || (DISLIKES.test(sentence.text) && !FOR_NOW.test(sentence.text));
  const refused = marksOf(sentence, 'exercise', 'refused', 'hurting').filter(
    mark => !/\b(instead of|rather than)\b/.test(mark.before),
  );
  const hurts = sentence.marks.some(mark => mark.role === 'hurting');
  const nameOf = (mark: MarkOf<'exercise'>): string =>
    isTooHard(mark) && !hurts
      ? FULL_VERSION + mark.mention.name.replace(FULL_VERSION, '')
      : mark.mention.name;
  return unique([
    ...without(
      avoided,
      names('wanted', 'fine').flatMap(name => [name, FULL_VERSION + name]),
    ),
    ...(holdsOn ? refused.map(nameOf) : []),
  ]);
}

/** The limits once this message has added to them and lifted from them. */
export function readLimits(sentence: Sentence, earlier: Limits, reach: Reach): Limits {
  const before = LIFTS_ALL.test(sentence.text)
    ? {
        ...earlier,
        joints: [],
        conditions: [],
        avoided: [],
        onlyGear: undefined,
        missingGear: [],
        minutes: undefined,
      }
    : earlier;
  const extras = (role: Mark['role']): Limits['extras'] =>
    marksOf(sentence, 'extra', role).map(mark => mark.extra);
  return {
    joints: jointsAfter(sentence, before.joints),
    conditions: conditionsAfter(sentence, before.conditions, reach),
    avoided: avoidedAfter(sentence, before.avoided, reach),
    ...gearAfter(sentence, before, reach),
    extras: without(unique([...before.extras, ...extras('wanted')]), extras('refused')),
    level: levelAfter(sentence, before.level ?? (isHeavy(sentence) ? 1 : undefined)),
    minutes: minutesAfter(sentence, before.minutes),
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

/** "I only have 20 minutes most days" */
function minutesAfter(sentence: Sentence, minutes: Limits['minutes']): Limits['minutes'] {
  if (/\b(no time limit|(have|got) more time now)\b/.test(sentence.text)) return undefined;
  const [mark, other] = marksOf(sentence, 'minutes');
  const isUsual =
    /\b(most days|on weekdays|minutes (a|per|each) day|usually|normally|always|ever|from now on)\b/.test(
      sentence.text,
    ) && !FOR_NOW.test(sentence.text);
  return mark && !other && isUsual && /\b(have|got|get|spare|keep)\b/.test(mark.before)
    ? Math.min(mark.minutes, LONGEST_WORKOUT_MINUTES) || undefined
    : minutes;
}
