import type { Joint } from '@/catalog/tags';
import { type Brief, type Focus, type Goal, type Limits, OPEN_BRIEF, type Scheme } from '../brief';
import type { Mark } from '../language/roles';
import { type MarkOf, marksOf, outlineOf, type Sentence, wordsOfMark } from '../language/sentence';
import { overlaps, unique, without } from '../lists';
import { asksToStretch, troubledJoint } from './readLimits';

export const LONGEST_WORKOUT_MINUTES = 180;
const QUICK_MINUTES = 15;
const SECTION_MINUTES = 3;

const AROUND_JOINT: Partial<Record<Joint, Focus[]>> = { knee: ['legs'], wrist: ['forearms'], elbow: ['arms'], ankle: ['calves'] };
/** A more specific goal outranks a looser one said with it. */
const GOAL_ORDER: readonly Goal[] = ['conditioning', 'endurance', 'strength', 'size', 'fatLoss', 'general'];
const ADDED_ON = /\b(with|and|plus|then|include|including|add|followed by|finish\w*|end|ending|start\w*|begin|also)\b/;

const HALF_A_DAY = 720;
const SPENT_ELSEWHERE = /\b(sat|slept|drove|driven|driving|worked|stood|spent|walked|cycled|swam|played|flew|been \w+ing|commut\w+|sitting|standing|on my feet|usually|normally|used to|takes me)\b/;
const OF_SOMETHING_ELSE = /^(of )?(sleep|shift|drive|flight|commute|meeting|car|train ride|bus|nap|ago|away|at (my|a|the) desk|in (the|a) car)\b/;

const isBeside = (first: Mark, second: Mark): boolean => first.end === second.start || second.end === first.start;

/** The time limit in the trainee's words. Parts add up: "20 minutes of legs and 10 minutes of abs". */
export function readMinutes(sentence: Sentence): number | undefined {
  const isPartOfWorkout = (mark: Mark): boolean => marksOf(sentence, 'section').some(section => isBeside(mark, section) && !isWholeWorkout(section, sentence));
  const isPast = (mark: Mark, previous?: Mark): boolean => mark.role === 'elsewhen' || (previous?.role === 'elsewhen' && /^(for)?$/.test(mark.before) && previous.after === mark.before && previous.end + 1 >= mark.start && !/,|\./.test(sentence.words[previous.end]));
  const said = marksOf(sentence, 'minutes').filter(mark => !isPartOfWorkout(mark) && !/\b(instead of|rather than|not|from)$/.test(mark.before) && !isPast(mark, sentence.marks[sentence.marks.indexOf(mark) - 1]));
  const ownTime = said.filter(mark => !SPENT_ELSEWHERE.test(mark.before) && !OF_SOMETHING_ELSE.test(mark.after));
  const plausible = ownTime.filter(mark => mark.minutes <= LONGEST_WORKOUT_MINUTES || /minutes$/.test(wordsOfMark(sentence, mark)) || /^(\w+ )?(workout|session)/.test(mark.after));
  const stated = plausible.filter(mark => plausible.length === 1 || !/\b(in|every|last|final|first)$/.test(mark.before) || plausible.every(other => /\b(in|every|last|final|first)$/.test(other.before)));
  const leadsAnArea = (mark: Mark): boolean => /^(of|on|for)?$/.test(mark.after) && sentence.marks[sentence.marks.indexOf(mark) + 1]?.kind === 'body';
  if (stated.length > 1 && stated.every(leadsAnArea) && !/\b(total|including|last|final)\b/.test(sentence.text)) return stated.reduce((sum, mark) => sum + mark.minutes, 0);
  const firm = /(?<!\d )\b([1-9][05]|5) (?:tops|max|of (?:that|it|those))\b/.exec(outlineOf(sentence));
  if (firm) return Number(firm[1]);
  const corrected = stated.findLast(mark => /\b(only|just|actually|make (it|that)|today|now)\b/.test(mark.before));
  if (stated.length > 0) return corrected?.minutes ?? Math.max(...stated.map(mark => mark.minutes));
  const [from, until] = [...sentence.text.matchAll(/\bclock (\d\d?)(\d\d)\b/g)].map(([, hour, minute]) => 60 * Number(hour) + Number(minute));
  if (until !== undefined) return (until - from + HALF_A_DAY) % HALF_A_DAY || undefined;

  const bare = /\b(?:got|have|only|about|around|in|for|under|within|to|make it|just|like) (?:\d+ to )?([1-9]\d|5)(?: ish)?(?= [,.?]| now| today| tops| max| to spare| before| please| instead| and| so|$)|(?:^| )([1-9]\d) ish\b|(?:^| )([1-9][05])(?= [,.]|$| please)(?<!\b(?:at|im|is|of|x|by|and|@|bench|squat|deadlift|press|over|number) \d\d)/.exec(sentence.text);
  const start = bare && sentence.text.slice(0, bare.index + bare[0].length).split(' ').length - 1;
  if (bare && !sentence.marks.some(mark => start !== null && mark.start <= start && start < mark.end)) return Number(bare[1] ?? bare[2] ?? bare[3]);
  return undefined;
}

/** "Warm-up before a run" is the workout; "legs with a warm-up" is a part of it. */
function isWholeWorkout(section: MarkOf<'section'>, sentence: Sentence): boolean {
  if (section.role !== 'wanted' || marksOf(sentence, 'section').length > 1) return false;
  const others = sentence.marks.filter(mark => (mark.kind === 'body' && mark.focus && mark.role === 'wanted' && mark.focus !== 'mobility') || (mark.kind === 'exercise' && mark.role === 'wanted'));
  const lead = sentence.words.slice(others.findLast(mark => mark.end <= section.start)?.end ?? 0, section.start).join(' ');
  if (others.some(mark => mark.end <= section.start)) return /^(day)?$/.test(lead) && !/^(included|too|first)/.test(section.after);
  const tail = sentence.words.slice(section.end, others[0]?.start).join(' ');
  return !/\b(workout|session)\b.*\b(with|include|including|plus|and)\b/.test(lead) && !(others.length > 0 && /\b(then|and|first|included|followed|plus)\b|,/.test(tail));
}

function readSection(sentence: Sentence, name: 'warmUp' | 'coolDown'): number | undefined {
  const mark = marksOf(sentence, 'section').find(({ section }) => section === name);
  if (!mark) return undefined;
  if (mark.role === 'refused' || mark.role === 'elsewhen') return 0;
  return marksOf(sentence, 'minutes').find(minutes => isBeside(minutes, mark) && minutes.minutes <= 15 && marksOf(sentence, 'minutes').length > 1)?.minutes ?? SECTION_MINUTES;
}

/** "Legs then some stretching" adds stretches to a workout; "leg stretches" is all stretching. */
function stretchesAreAddedOn(sentence: Sentence): boolean {
  const areas = marksOf(sentence, 'body', 'wanted');
  const stretch = areas.find(mark => mark.focus === 'mobility');
  const trained = [...areas.filter(mark => mark.focus && mark.focus !== 'mobility'), ...marksOf(sentence, 'goal', 'wanted').filter(mark => mark.goal !== 'general')];
  if (!stretch || trained.length === 0 || areas.filter(mark => mark.focus === 'mobility').length > 1) return false;
  const previous = trained.findLast(mark => mark.end <= stretch.start);
  const next = trained.find(mark => mark.start >= stretch.end);
  if (previous) return ADDED_ON.test(sentence.words.slice(previous.end, stretch.start).join(' '));
  return /^(and|plus|then)( some)?$/.test(sentence.words.slice(stretch.end, next?.start).join(' '));
}

function readFocus(sentence: Sentence): { focus: Focus[]; skipped: Focus[]; stretches: boolean } {
  const marks = marksOf(sentence, 'body');
  const areasOf = (mark: MarkOf<'body'>): Focus[] => (mark.focus ? [mark.focus] : (AROUND_JOINT[mark.joint ?? 'knee'] ?? []));
  const isTrained = (mark: MarkOf<'body'>): boolean => mark.role === 'wanted' && (mark.focus ? !troubledJoint(mark, sentence) : /\b(strengthen\w*|stronger|rehab|prehab|mobility|stretch\w*)\b/.test(sentence.text) && marks.every(other => !other.focus || other.focus === 'mobility'));
  // "Not just abs" and "don't skip legs" ask for the whole body, where the rest is left open.
  const isReminder = (mark: Mark): boolean => /\b(not (just|only)|(dont|never|no|without) (skip|forget|neglect)\w*)\b/.test(mark.before);
  const wanted = unique(marks.filter(isTrained).flatMap(mark => (isReminder(mark) && (/^not/.test(mark.before) || marks.some(other => other.focus === 'fullBody')) ? (['fullBody'] as Focus[]) : areasOf(mark))));
  const rolls = marksOf(sentence, 'gear', 'wanted').some(mark => mark.gear.join() === 'roller') && !stretchesAreAddedOn(sentence);
  const trained = without(wanted, ['mobility']);
  const ailing = marks.filter(mark => mark.role === 'stiff' || mark.role === 'hurting');
  const purposes = marksOf(sentence, 'purpose', 'wanted', 'occasion', 'elsewhen');
  const isForRelief = ailing.some(mark => mark.role === 'stiff' || /\b(for|help|relieve|ease|fix)\b/.test(mark.before));
  const stretches = rolls || (wanted.includes('mobility') && !stretchesAreAddedOn(sentence)) || (trained.length === 0 && (isForRelief || (purposes.some(mark => mark.stretch) && !/\b(workout|train\w*|mov(e|ing)|fit|strong\w*|weight|muscle)\b/.test(sentence.text))));

  const relieved = stretches || asksToStretch(sentence) ? [...ailing, ...marks.filter(mark => mark.role === 'occasion' || (mark.role === 'elsewhen' && trained.length === 0))].flatMap(areasOf) : [];
  const named = unique([...trained, ...relieved]);
  // A sore joint is spared, and a sore or just-trained muscle is rested.
  const rested = marks.filter(mark => mark.role === 'refused' || mark.role === 'elsewhen' || (mark.role === 'hurting' && !mark.joint));
  return {
    focus: named.length > 0 ? named : unique(purposes.filter(mark => stretches || (mark.role !== 'elsewhen' && !mark.stretch)).flatMap(mark => mark.focus)),
    skipped: without(unique(rested.flatMap(mark => mark.focus ?? [])), named),
    stretches,
  };
}

const merged = (marks: readonly MarkOf<'scheme'>[]): Scheme => marks.reduce((all, mark) => ({ ...all, ...mark.scheme }), {});

/** Numbers beside one exercise are its own; numbers beside a list, or standing alone, are for everything. */
function readWanted(sentence: Sentence): Pick<Brief, 'wanted' | 'scheme'> {
  const exercises = marksOf(sentence, 'exercise', 'wanted');
  const schemes = marksOf(sentence, 'scheme').filter(mark => mark.role !== 'elsewhen');
  const eachSide = /\b(each|per|a) (side|leg|arm)\b/.test(sentence.text) ? { eachSide: true } : {};
  const numbersLead = schemes.length > 0 && schemes[0].start < (exercises[0]?.start ?? 0);
  const gap = (first: Mark, second: Mark): string => (first.end <= second.start ? sentence.words.slice(first.end, second.start).join(' ') : 'none');
  const belongs = (scheme: Mark, exercise: Mark): boolean => /^(of|for|on|at|@)?$/.test(numbersLead ? gap(scheme, exercise) : gap(exercise, scheme));
  const attached = schemes.filter(scheme => scheme.scheme.restSec === undefined && exercises.some(exercise => belongs(scheme, exercise)));
  const own = attached.length === 1 && exercises.length > 1 ? [] : attached;
  return {
    wanted: exercises.map(exercise => ({ name: exercise.mention.name, scheme: { ...merged(own.filter(scheme => belongs(scheme, exercise))), ...eachSide } })),
    scheme: { ...merged(without(schemes, own)), ...eachSide },
  };
}

export function readGoal(sentence: Sentence): Goal | undefined {
  const goals = marksOf(sentence, 'goal', 'wanted').map(mark => mark.goal);
  return GOAL_ORDER.find(goal => goals.includes(goal)) ?? (/\b(burn|lose|drop) (\S+ ){0,2}(calories|kg|lb)\b/.test(sentence.text) ? 'fatLoss' : undefined);
}

function readEffort(sentence: Sentence): Brief['effort'] {
  if (marksOf(sentence, 'effort', 'refused').some(mark => mark.effort === 'hard')) return 'gentle';
  const said = marksOf(sentence, 'effort', 'wanted').filter(mark => !/^(is|are)$/.test(mark.before) && wordsOfMark(sentence, mark) !== 'slow');
  return said.at(-1)?.effort ?? (/\b(take it|go) easy\b(?! on (?!me\b))|\bnothing (too )?(crazy|mad|wild)\b/.test(sentence.text) ? 'gentle' : undefined);
}

/** Parts add up: "2 exercises for chest and 2 for back". */
function readCount(sentence: Sentence): number | undefined {
  const counts = marksOf(sentence, 'count').map(mark => mark.count);
  const further = [...outlineOf(sentence).matchAll(/(?:and|,) (\d) (?:for |of )?BODY/g)].map(match => Number(match[1]));
  if (counts.length === 0) return undefined;
  const areas = /COUNT (?:each|per|for each)/.test(outlineOf(sentence)) ? Math.max(1, marksOf(sentence, 'body', 'wanted').length) : 1;
  return Math.max(1, areas * [...counts, ...further].reduce((sum, count) => sum + count));
}

function readStyle(sentence: Sentence, stretches: boolean): Brief['style'] {
  const whole = marksOf(sentence, 'section').find(mark => isWholeWorkout(mark, sentence));
  const comesFirst = sentence.marks.some(mark => mark.role === 'occasion' && /\b(before|pre|ahead)\b/.test(mark.before) && !(mark.kind === 'purpose' && mark.stretch));
  if (whole?.section === 'warmUp' || (stretches && (comesFirst || /\bdynamic\b/.test(sentence.text)))) return 'warmUp';
  return whole || stretches ? 'stretch' : 'training';
}

/** A new workout, as far as code can read it. */
export function readBrief(sentence: Sentence, limits: Limits): Brief {
  const { focus, skipped, stretches } = readFocus(sentence);
  const style = readStyle(sentence, stretches);
  const isQuick = /\b(quick|quickie|(?<!too |im |fall )short(?! rests?| breaks?| of)|speedy|express|in a (hurry|rush)|not much time|little time|pressed for time)\b/.test(sentence.text);
  const minutes = readMinutes(sentence) ?? (isQuick && style !== 'warmUp' ? QUICK_MINUTES : undefined);
  const format = marksOf(sentence, 'format', 'wanted').at(0)?.format;
  const stretchesAfter = style === 'training' && stretchesAreAddedOn(sentence);
  const isCardio = overlaps(focus, ['cardio']) || focus.length === 0;
  const { wanted, scheme } = readWanted(sentence);
  return {
    ...OPEN_BRIEF,
    focus,
    skipped,
    style,
    minutes: minutes === undefined ? undefined : Math.min(Math.max(minutes, 1), LONGEST_WORKOUT_MINUTES),
    goal: readGoal(sentence) ?? (format && format !== 'superset' && (isCardio || format === 'tabata') ? 'conditioning' : 'general'),
    effort: readEffort(sentence),
    // In "warm-up for squats" the lift names the area to prepare.
    wanted: style === 'training' ? wanted : [...wanted, ...marksOf(sentence, 'exercise', 'occasion').map(mark => ({ name: mark.mention.name, scheme: {} }))],
    scheme,
    preferredGear: without(marksOf(sentence, 'gear', 'wanted').flatMap(mark => mark.gear), ['bench']),
    count: readCount(sentence),
    warmUp: style === 'training' ? readSection(sentence, 'warmUp') : 0,
    coolDown: style === 'training' ? (readSection(sentence, 'coolDown') ?? (stretchesAfter ? 2 * SECTION_MINUTES : undefined)) : 0,
    format: format ?? (style === 'stretch' && /\byoga\b(?! mat)/.test(sentence.text) ? 'yoga' : undefined),
    limits,
  };
}
