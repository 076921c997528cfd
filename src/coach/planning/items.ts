import type { PlanItem } from '@/training/records';
import { suggestLoad } from '../answers/progression';
import type { Situation } from '../turn';
import type { Row } from './dose';
import { SECTION_LABEL } from './sections';

const EACH_SIDE = /(^|(?<=\. ))(About )?\d+( s)? each side\. ?/;

function eachSide({ exercise, targetReps, targetSeconds }: Row): string {
  const total = targetSeconds ?? targetReps;
  if (!exercise.isOneSided || total === undefined || total < 2) return '';
  return `${total % 2 ? 'About ' : ''}${Math.floor(total / 2)}${targetSeconds === undefined ? '' : ' s'} each side. `;
}

/** A note that is already there stays, apart from its count for each side, which follows the row's numbers. */
function noteFor(row: Row, situation: Situation): string | undefined {
  if (row.source !== undefined) return row.note?.replace(EACH_SIDE, eachSide(row)).trim();
  const note = row.note ?? row.exercise.note;
  const [label = ''] = SECTION_LABEL.exec(note) ?? [];
  const load = suggestLoad(row.exercise, row.targetReps, situation);
  return `${label}${eachSide(row)}${load ? `${load.short} ` : ''}${note.slice(label.length)}`;
}

export function itemsOf(rows: readonly Row[], situation: Situation): PlanItem[] {
  return rows.map((row, order) => {
    const { exercise, sets, targetReps, targetSeconds, restSec } = row;
    const note = noteFor(row, situation);
    return {
      exerciseId: exercise.id,
      order,
      sets,
      ...(targetSeconds === undefined ? { targetReps } : { targetSeconds }),
      restSec,
      ...(note ? { note } : {}),
    };
  });
}
