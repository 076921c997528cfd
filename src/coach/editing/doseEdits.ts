import { estimateSeconds } from '@/training/estimate';
import { clamp, PLAN_LIMITS } from '@/training/limits';
import { fewestRows, MOST_ROWS, usualRows } from '../planning/blueprint';
import { formatSentence } from '../planning/describe';
import { exactly, exercisesOf, isCompound, isLoaded, type Row, rowFor } from '../planning/dose';
import { exceedsLimit, fitToMinutes, FULL_ENOUGH, lengthen } from '../planning/fit';
import { stepsFrom } from '../planning/wanted';
import { LONGEST_WORKOUT_MINUTES } from '../reading/readMinutes';
import { paragraph } from '../words';
import { type Draft, loosened, replaced, workingRows } from './draft';
import type { Edit, NumberChange } from './edits';
import { inserted, moreRows, notFound, remarked, rowsAt } from './exerciseEdits';
import { stepOf } from './readNumbers';

type EditOf<Kind extends Edit['kind']> = Extract<Edit, { kind: Kind }>;

const ROW_FIELDS = {
  sets: 'sets',
  reps: 'targetReps',
  seconds: 'targetSeconds',
  restSec: 'restSec',
} as const;
const SHORTEST_REST = 15;

const applied = (value: number, { how, value: amount }: Pick<NumberChange, 'how' | 'value'>): number =>
  Math.round(how === 'to' ? amount : how === 'by' ? value + amount : value * amount);

function changed(row: Row, change: NumberChange, sides = 1): Row {
  const field = ROW_FIELDS[change.field];
  const value = row[field];
  if (value === undefined) return row;
  const isPerSide = row.exercise.isOneSided && (change.field === 'reps' || change.field === 'seconds');
  const next = applied(
    value,
    isPerSide && change.how !== 'times' ? { ...change, value: change.value * sides } : change,
  );
  // "Less rest" stops short of none at all.
  const floor =
    change.isStep && field === 'restSec'
      ? Math.min(value, Math.max(SHORTEST_REST, 5 * Math.round(value / 10)))
      : 0;
  const result = {
    ...row,
    [field]: clamp(Math.max(next, floor), PLAN_LIMITS[change.field]),
  };
  return { ...result, room: { sets: exactly(result.sets), restSec: exactly(result.restSec) } };
}

const mapRows = (draft: Draft, chosen: readonly Row[], change: (row: Row) => Row): Draft => ({
  ...draft,
  rows: draft.rows.map(row => (chosen.includes(row) ? change(row) : row)),
});

export function setNumbers(draft: Draft, { target, changes, eachSide }: EditOf<'numbers'>): Draft {
  const chosen = target ? rowsAt(draft, target) : workingRows(draft.rows);
  if (target && chosen.length === 0) return notFound(draft, target);
  const forRow = (row: Row, change: NumberChange): NumberChange => {
    // "Plank 3x45" means seconds, and "rows 90 seconds" means rest.
    if (target && change.field === 'reps' && row.targetReps === undefined && change.how === 'to')
      return { ...change, field: 'seconds' };
    if (target && change.isStep && change.field === 'reps' && row.targetReps === undefined)
      return stepOf('seconds', Math.sign(change.value));
    return change.field === 'seconds' &&
      change.how !== 'times' &&
      chosen.every(other => other.targetSeconds === undefined)
      ? { ...change, field: 'restSec' }
      : change;
  };
  const beyond = changes.find(
    ({ field, how, value }) => how === 'to' && clamp(value, PLAN_LIMITS[field]) !== value,
  );
  const result = mapRows(draft, chosen, row =>
    changes.reduce((current, change) => changed(current, forRow(row, change), eachSide ? 2 : 1), row),
  );
  return remarked(
    result,
    beyond &&
      `A plan holds ${PLAN_LIMITS[beyond.field].min} to ${PLAN_LIMITS[beyond.field].max} ${beyond.field === 'restSec' ? 'seconds of rest' : beyond.field}.`,
  );
}

export function setMinutes(draft: Draft, edit: Pick<EditOf<'time'>, 'how' | 'value'>): Draft {
  const before = estimateSeconds(draft.rows) / 60;
  const limit = draft.chooser.brief.minutes;
  const from = edit.how === 'by' ? (limit ?? before) : Math.min(limit ?? before, before);
  const minutes = clamp(applied(from, edit), {
    min: 1,
    max: LONGEST_WORKOUT_MINUTES,
  });
  const brief = { ...draft.chooser.brief, minutes, count: undefined };
  let next: Draft = { ...draft, chooser: { ...draft.chooser, brief }, rows: loosened(draft.rows, brief) };
  // Longer first means more exercises, up to what a session of that length usually has.
  const needsRow = ({ rows }: Draft): boolean =>
    (rows.length < MOST_ROWS && estimateSeconds(lengthen(rows, minutes)) < FULL_ENOUGH * 60 * minutes - 60) ||
    (workingRows(rows).length < usualRows(minutes) &&
      estimateSeconds(rows) < 60 * (minutes - 6) &&
      rows.every(row => row.exercise.pattern !== 'steadyCardio'));
  while (minutes > before && needsRow(next)) {
    const added = moreRows(next, 1);
    if (added.length === 0) break;
    next = inserted(next, added);
  }
  const fitted = fitToMinutes(next.rows, minutes, Math.min(fewestRows(brief), 4));
  // Filling a shorter time exactly is no reason to rest longer than before.
  const restBefore = (row: Row): number =>
    draft.rows.find(old => old.exercise === row.exercise)?.restSec ?? row.restSec;
  const rows =
    minutes < before
      ? fitted.map(row => ({ ...row, restSec: Math.min(row.restSec, restBefore(row)) }))
      : fitted;
  // "Shorter" names no time, so it leaves no limit for later edits to keep to.
  const isLimit = edit.how === 'to' || limit !== undefined;
  return {
    ...next,
    rows,
    chooser: { ...next.chooser, brief: { ...brief, minutes: isLimit ? minutes : undefined } },
  };
}

export function setCount(draft: Draft, edit: EditOf<'count'>): Draft {
  const working = workingRows(draft.rows);
  const count = clamp(applied(working.length, edit), { min: 1, max: MOST_ROWS });
  if (count > working.length) return inserted(draft, moreRows(draft, count - working.length));
  const dropped = working.slice(count);
  return { ...draft, rows: draft.rows.filter(row => !dropped.includes(row)) };
}

/** Unloaded moves step to their next version; the rest change in sets, reps or rest, within the time limit. */
export function setEffort(draft: Draft, { way, target }: EditOf<'effort'>): Draft {
  const chosen = target ? rowsAt(draft, target) : workingRows(draft.rows);
  const { minutes } = draft.chooser.brief;
  const sign = way === 'harder' ? 1 : -1;
  const result = chosen.reduce((current, row) => {
    const canStep = target
      ? way === 'easier' || !isLoaded(row.exercise)
      : !isLoaded(row.exercise) && isCompound(row.exercise) && (way === 'harder' || row.exercise.level > 1);
    const step = canStep
      ? stepsFrom(row.exercise, way, current.chooser).find(
          exercise =>
            !exercisesOf(current.rows).includes(exercise) &&
            exercise.category === row.exercise.category &&
            exercise.level <= row.exercise.level + 1,
        )
      : undefined;
    const amount = (steps: number): NumberChange =>
      row.targetSeconds === undefined
        ? { field: 'reps', how: 'by', value: 2 * steps }
        : { field: 'seconds', how: 'by', value: 10 * steps };
    const oneSet: NumberChange = { field: 'sets', how: 'by', value: sign };
    const lessRest: NumberChange = {
      field: 'restSec',
      how: 'times',
      value:
        row.restSec >= 60
          ? (15 * Math.round((0.67 * row.restSec) / 15)) / row.restSec
          : row.restSec > 20
            ? (row.restSec - 10) / row.restSec
            : 1,
    };
    const options: NumberChange[][] =
      way === 'harder'
        ? [
            ...(row.sets < 5 ? [[oneSet], [oneSet, lessRest]] : []),
            [amount(1)],
            [amount(1), lessRest],
            [lessRest],
          ]
        : row.sets > 2
          ? [[oneSet]]
          : (row.targetSeconds ?? 4 * (row.targetReps ?? 0)) > 24
            ? [[amount(-1)]]
            : [[oneSet]];
    const tried = [
      ...(step ? [replaced(row, step, current)] : []),
      ...options.map(changes => changes.reduce((next, change) => changed(next, change), row)),
    ];
    return (
      tried
        .map(next => mapRows(current, [row], () => next))
        .find(({ rows }) => minutes === undefined || !exceedsLimit(rows, minutes)) ?? current
    );
  }, draft);
  return remarked(
    result,
    way === 'harder' && draft.chooser.brief.limits.conditions.includes('pregnancy')
      ? 'In pregnancy, keep to an effort at which you can talk.'
      : chosen.some(row => isLoaded(row.exercise))
        ? way === 'harder'
          ? 'On the weighted lifts, also go a little heavier if your form holds.'
          : 'On the weighted lifts, also take about 10% off.'
        : undefined,
  );
}

export function deload(draft: Draft): Draft {
  const result = mapRows(draft, workingRows(draft.rows), row =>
    changed(row, { field: 'sets', how: 'to', value: Math.max(1, Math.ceil(row.sets / 2)) }),
  );
  return remarked(
    result,
    'For a deload week, also take 10 to 20% off the weights and stop well short of failure.',
  );
}

export function setGoal(draft: Draft, { goal }: EditOf<'goal'>): Draft {
  const brief = { ...draft.chooser.brief, goal };
  const redosed = mapRows(
    { ...draft, chooser: { ...draft.chooser, brief } },
    workingRows(draft.rows),
    row => ({ ...row, ...rowFor(row.exercise, brief) }),
  );
  return brief.minutes
    ? { ...redosed, rows: fitToMinutes(redosed.rows, brief.minutes, fewestRows(brief)) }
    : redosed;
}

/** Only the rests change: just long enough to reach the next move, with the full rest after each pair or round. */
export function setFormat(draft: Draft, { format }: EditOf<'format'>): Draft {
  const brief = { ...draft.chooser.brief, format };
  const working = workingRows(draft.rows);
  const leadsOn = working.slice(0, -1).filter((_, index) => format === 'circuit' || index % 2 === 0);
  const paced = mapRows(draft, leadsOn, row =>
    changed(row, { field: 'restSec', how: 'to', value: Math.min(row.restSec, SHORTEST_REST) }),
  );
  return remarked(
    { ...paced, chooser: { ...draft.chooser, brief } },
    paragraph(
      formatSentence(brief),
      working.some(row => isLoaded(row.exercise)) && 'With less rest, go lighter than usual.',
    ),
  );
}
