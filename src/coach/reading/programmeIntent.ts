import { findExercise } from '@/catalog/catalog';
import { type Brief, laidOver } from '../brief';
import type { Edit } from '../editing/edits';
import { cardSubject, type Subject, subjectInView } from '../editing/subject';
import { marksOf, outlineOf, type Sentence } from '../language/sentence';
import { latestProgramme } from '../memory';
import { belongsTo, focusOf } from '../planning/areas';
import { MOST_DAYS } from '../planning/programme';
import type { Turn } from '../turn';
import { nameList } from '../words';
import { type Change, changeIntent } from './changeIntent';
import type { Intent } from './intent';
import { readBrief } from './readBrief';

export type ProgrammeChange = {
  kind: 'programme';
  sentence: Sentence;
  /** The days that stay, in their new order. */
  days: { subject: Subject; wanted?: Change }[];
  added?: Brief;
  /** What became of the days themselves. */
  remark?: string;
};

/** The days on screen, unless the message names a saved plan. */
export function daysInView({ sentence, situation }: Turn): Subject[] {
  const isHidden = subjectInView(situation)?.reference.planId !== undefined;
  const days = isHidden ? [] : latestProgramme(situation.chat).map(cardSubject);
  const named = marksOf(sentence, 'plan').at(0)?.plans[0];
  return !named || days.some(day => day.plan === named) ? days : [];
}

/** Whether the day has the rows that an edit names, or trains the area of what it adds. */
function isAbout(edit: Edit, { plan }: Subject): boolean {
  if (edit.kind === 'exchange') return edit.first.rows.length > 0 && edit.second.rows.length > 0;
  if ('target' in edit && edit.target) return edit.target.rows.length > 0;
  if (edit.kind !== 'add') return true;
  const { mention, focus = mention && focusOf(mention.matches[0]) } = edit.wish;
  return plan.items
    .flatMap(item => findExercise(item.exerciseId) ?? [])
    .some(exercise => !focus || belongsTo(exercise, focus));
}

/** Gives each edit to the days that it is about. One that is about none goes to all, to be made or explained there. */
function sharedOut(changes: readonly Change[]): (Change | undefined)[] {
  const edits = changes.flatMap(change =>
    change.kind === 'edit' ? change.reading.edits.filter(edit => isAbout(edit, change.subject)) : [],
  );
  return changes.map(change => {
    if (change.kind !== 'edit' || change.reading.edits.length === 0) return change;
    const own = change.reading.edits.filter(
      edit =>
        edits.includes(edit) ||
        !edits.some(other => other.kind === edit.kind || ('target' in other && 'target' in edit)),
    );
    return own.length > 0 ? { ...change, reading: { ...change.reading, edits: own } } : undefined;
  });
}

const DROPS_DAYS =
  /\b(remove|drop|delete|skip|ditch|lose|scrap|get rid of|take out|no|dont (need|want)) (the )?PLAN( (please|altogether|completely|entirely|[.?]))*$/;
const SWAPS_DAYS = /\b(swap|switch|flip) PLAN( (around|round|over|please|[.?]))*$/;
const ADDS_A_DAY =
  /\b(add|include|need|want|put in|throw in) (an?|another|1 more|1 extra) ((?!rest|off)\S+ ){0,2}day\b/;

/** Whole days dropped, exchanged or added. */
function daysRearranged(days: readonly Subject[], { sentence }: Turn): ProgrammeChange | undefined {
  const named = days.filter(day => marksOf(sentence, 'plan').at(0)?.plans.includes(day.plan));
  const names = nameList(named.map(day => day.plan));
  const leaving = (kept: readonly Subject[], rest: Partial<ProgrammeChange>): ProgrammeChange => ({
    kind: 'programme',
    sentence,
    days: kept.map(subject => ({ subject })),
    ...rest,
  });
  if (DROPS_DAYS.test(outlineOf(sentence)) && named.length < days.length)
    return leaving(
      days.filter(day => !named.includes(day)),
      { remark: `I removed ${names}.` },
    );
  if (SWAPS_DAYS.test(outlineOf(sentence)) && named.length === 2)
    return leaving(
      days.map(day => (named.includes(day) ? named[1 - named.indexOf(day)] : day)),
      { remark: `${names} have changed places.` },
    );
  if (named.length > 0 || days.length === MOST_DAYS || !ADDS_A_DAY.test(sentence.text)) return undefined;
  const [{ brief }] = days;
  return leaving(days, {
    added: laidOver({ ...brief, focus: ['fullBody'], wanted: [] }, readBrief(sentence, brief.limits)),
  });
}

/** A change to the programme on screen: to the days that are named, else to those that it concerns. */
export function programmeIntent(days: readonly Subject[], wantsAllNew: boolean, turn: Turn): Intent {
  const rearranged = daysRearranged(days, turn);
  if (rearranged) return rearranged;
  const named = marksOf(turn.sentence, 'plan').at(0)?.plans;
  if (!named && marksOf(turn.sentence, 'position').length > 0)
    return { kind: 'whichPlan', plans: days.map(day => day.plan), sentence: turn.sentence };
  const changes = days.map(day => changeIntent(day, wantsAllNew, turn));
  const meant = named
    ? changes.map(change => (named.includes(change.subject.plan) ? change : undefined))
    : sharedOut(changes);
  return {
    kind: 'programme',
    sentence: changes[0].sentence,
    days: days.map((subject, index) => ({ subject, wanted: meant[index] })),
  };
}
