import { findExercise } from '@/catalog/catalog';
import type { Edit } from '../editing/edits';
import type { Subject } from '../editing/subject';
import { marksOf } from '../language/sentence';
import { belongsTo, focusOf } from '../planning/areas';
import type { Turn } from '../turn';
import { changeIntent } from './changeIntent';
import type { Change, Intent } from './intent';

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
      edit => edits.includes(edit) || !edits.some(other => other.kind === edit.kind),
    );
    return own.length > 0 ? { ...change, reading: { ...change.reading, edits: own } } : undefined;
  });
}

/** A change to the programme on screen: to the days that are named, else to those that it concerns. */
export function programmeIntent(days: readonly Subject[], wantsAllNew: boolean, turn: Turn): Intent {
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
    days: days.map((subject, index) => ({ subject, change: meant[index] })),
  };
}
