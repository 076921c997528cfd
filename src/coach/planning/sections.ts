import type { Exercise } from '@/catalog/exercise';
import type { Muscle } from '@/catalog/tags';
import { estimateSeconds } from '@/training/estimate';
import type { Brief } from '../brief';
import { bestFirst, unique } from '../lists';
import { easyRow, exercisesOf, type Row } from './dose';
import { inTrainingOrder } from './order';
import { type Chooser, meritOf, poolFor, sameness } from './ranking';

export type Section = 'warmUp' | 'coolDown';

/** Starts the note of a row that is in a section. */
export const SECTION_LABEL = /^(Warm-up|Cool-down)\. ?/;

const SECTIONS_FROM_MINUTES = 40;
const USUAL_MINUTES = 1.5;
const MOST_ROWS = 5;

export function sectionMinutes(brief: Brief, section: Section): number {
  const isLong =
    (brief.minutes ?? 0) >= SECTIONS_FROM_MINUTES &&
    brief.count === undefined &&
    !brief.focus.includes('steadyCardio');
  const minutes = brief[section] ?? (isLong && brief.style === 'training' ? USUAL_MINUTES : 0);
  return Math.min(minutes, (brief.minutes ?? Infinity) / 5);
}

/** Moving drills for the muscles about to work, or held stretches for those that did. */
export function sectionRows(
  section: Section,
  minutes: number,
  working: readonly Exercise[],
  chooser: Chooser,
): Row[] {
  const pattern = section === 'warmUp' ? 'dynamicMobility' : 'stretch';
  const pool = poolFor({ ...chooser, brief: { ...chooser.brief, skipped: [] } }).filter(
    exercise => exercise.pattern === pattern && !working.includes(exercise),
  );
  const muscles = unique(working.flatMap(exercise => exercise.primaryMuscles));
  const mostRows = Math.min(MOST_ROWS, Math.max(1, Math.floor(working.length / 2)));
  const rows: Row[] = [];
  while (estimateSeconds(rows) < 0.8 * 60 * minutes && rows.length < mostRows) {
    const chosen = exercisesOf(rows);
    const need = (muscle: Muscle): number =>
      muscles.includes(muscle)
        ? chosen.some(other => other.primaryMuscles.includes(muscle))
          ? 3
          : 9 - muscles.indexOf(muscle) / 2
        : 0;
    const score = (exercise: Exercise): number =>
      meritOf(exercise, chooser) -
      sameness(exercise, chosen) +
      Math.max(...exercise.primaryMuscles.map(need));
    const [next] = bestFirst(
      pool.filter(exercise => !chosen.includes(exercise)),
      score,
    );
    if (!next) break;
    rows.push(easyRow(next));
  }
  const sets = estimateSeconds(rows) < 0.5 * 60 * minutes ? 2 : 1;
  const label = section === 'warmUp' ? 'Warm-up' : 'Cool-down';
  return inTrainingOrder(rows, row => row.exercise).map(row => ({
    ...row,
    sets,
    room: { sets: { min: sets, max: sets }, restSec: { min: row.restSec, max: row.restSec } },
    isKept: true,
    note: `${label}. ${row.exercise.note}`,
  }));
}

/** The section that a row of a finished plan belongs to, if any. */
export function sectionOf(row: Row, rows: readonly Row[]): Section | undefined {
  const isEasy = (other: Row): boolean =>
    other.exercise.category === 'mobility' || /^warm-up\b/i.test(other.note ?? '');
  if (!isEasy(row) || rows.every(isEasy)) return undefined;
  const index = rows.indexOf(row);
  if (rows.slice(0, index).every(isEasy)) return 'warmUp';
  return rows.slice(index).every(isEasy) ? 'coolDown' : undefined;
}
