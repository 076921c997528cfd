import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import type { PlanItem } from '@/training/records';
import { type Brief, OPEN_BRIEF } from '../brief';
import { unique } from '../lists';
import { focusOf } from '../planning/areas';
import {
  between,
  easyRow,
  exactly,
  exercisesOf,
  isCompound,
  isHeavyRow,
  isLoaded,
  type Row,
  rowFor,
  withScheme,
} from '../planning/dose';
import type { Chooser } from '../planning/ranking';
import { SECTION_LABEL, sectionOf } from '../planning/sections';

/** A plan being changed. */
export type Draft = {
  rows: Row[];
  chooser: Chooser;
  /** What the trainee should know, such as a change that could not be made. */
  remarks: string[];
};

/** Rows that stay exactly as they are unless an edit names them. Exercises that this version lacks are left out. */
export function rowsOf(items: readonly PlanItem[]): Row[] {
  return items
    .flatMap(({ exerciseId, sets, targetReps, targetSeconds, restSec, note }) => {
      const exercise = findExercise(exerciseId);
      return exercise
        ? [
            {
              exercise,
              sets,
              targetReps,
              targetSeconds,
              restSec,
              note,
              room: { sets: exactly(sets), restSec: exactly(restSec) },
            },
          ]
        : [];
    })
    .map((row, source) => ({ ...row, source }));
}

export const workingRows = (rows: readonly Row[]): Row[] => rows.filter(row => !sectionOf(row, rows));

/** The request that a hand-made plan would have answered. */
export function briefBehind(rows: readonly Row[]): Brief {
  const working = workingRows(rows);
  const focus = unique(exercisesOf(working).map(focusOf));
  const heavy = working.filter(isHeavyRow);
  return {
    ...OPEN_BRIEF,
    focus: focus.length > 0 ? focus : ['fullBody'],
    style: focus.join() === 'mobility' ? 'stretch' : 'training',
    goal: heavy.length * 2 > working.length ? 'strength' : 'general',
  };
}

/** Gives the working rows room to move, for an edit that is about the time. */
export function loosened(rows: readonly Row[], brief: Brief): Row[] {
  return rows.map(row => {
    if (sectionOf(row, rows)) return row;
    const { sets, restSec, targetSeconds } = withScheme(rowFor(row.exercise, brief), {
      reps: row.targetReps,
    }).room;
    const around = (value: number, usual: Row['room']['sets']): Row['room']['sets'] =>
      between(Math.min(value, usual.min), Math.max(value, usual.max));
    const room = {
      sets: around(row.sets, sets),
      restSec: around(row.restSec, restSec),
      targetSeconds:
        targetSeconds && row.targetSeconds !== undefined
          ? around(row.targetSeconds, targetSeconds)
          : undefined,
    };
    return { ...row, room };
  });
}

/** The row with another exercise in it. Sets and rest stay; the reps stay where they suit the new move. */
export function replaced(row: Row, exercise: Exercise, { rows, chooser }: Draft): Row {
  const label = SECTION_LABEL.exec(row.note ?? '')?.[0].trim();
  if (sectionOf(row, rows) && exercise.category === 'mobility')
    return { ...easyRow(exercise), note: label && `${label} ${exercise.note}` };
  const usual = rowFor(exercise, chooser.brief);
  const old = row.exercise;
  if (
    old.isCardio !== exercise.isCardio ||
    (old.pattern === 'steadyCardio') !== (exercise.pattern === 'steadyCardio')
  )
    return usual;
  const isAlike =
    old.isTimed === exercise.isTimed &&
    old.isOneSided === exercise.isOneSided &&
    isLoaded(old) === isLoaded(exercise) &&
    isCompound(old) === isCompound(exercise) &&
    exercise.level <= old.level;
  const keepsRest = isLoaded(exercise) && isCompound(exercise) ? row.restSec : Math.min(row.restSec, 90);
  return {
    ...usual,
    ...(isAlike ? { targetReps: row.targetReps, targetSeconds: row.targetSeconds } : {}),
    sets: row.sets,
    restSec: isAlike ? row.restSec : keepsRest,
    room: { ...usual.room, sets: between(1, Math.max(row.sets, usual.room.sets.max)) },
  };
}
