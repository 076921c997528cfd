import type { Exercise } from '@/catalog/exercise';
import { bestFirst, overlaps } from '../lists';
import { belongsTo } from '../planning/areas';
import { draftChoices } from '../planning/blueprint';
import { grantSentence, reasonAgainst } from '../planning/describe';
import { exercisesOf, isCompound, isLoaded, type Row, rowFor, withScheme } from '../planning/dose';
import { gearOf, obstacleTo, obstacleToNamed } from '../planning/eligibility';
import { fitToMinutes } from '../planning/fit';
import { stageOf } from '../planning/order';
import type { Chooser } from '../planning/ranking';
import { sectionOf, sectionRows } from '../planning/sections';
import { grant, standInsFor, stepsFrom } from '../planning/wanted';
import { type Draft, replaced, workingRows } from './draft';
import type { Edit, Place, Target, Wish } from './edits';

type EditOf<Kind extends Edit['kind']> = Extract<Edit, { kind: Kind }>;

const NEAR_ENOUGH = 40;

export const remarked = (draft: Draft, remark: string | undefined): Draft =>
  remark ? { ...draft, remarks: [...draft.remarks, remark] } : draft;

export const rowsAt = ({ rows }: Draft, target: Target): Row[] =>
  rows.filter(row => row.source !== undefined && target.rows.includes(row.source));

export const notFound = (draft: Draft, target: Target): Draft =>
  remarked(draft, `I found no ${target.label} in this plan.`);

function narrowedTo(chooser: Chooser, gear: Wish['gear']): Chooser {
  if (!gear) return chooser;
  const limits = {
    ...chooser.brief.limits,
    onlyGear: gear.length > 0 ? [...gear, 'bench' as const] : [],
    missingGear: chooser.brief.limits.missingGear.filter(kind => !gear.includes(kind)),
  };
  return { ...chooser, brief: { ...chooser.brief, preferredGear: gear, limits } };
}

/** Stand-ins for one row, best first. A change of gear keeps the same movement where the library has it. */
export function alternativesTo(row: Row, draft: Draft, { gear, way, focus }: Wish = {}): Exercise[] {
  const chooser = narrowedTo(draft.chooser, gear);
  const present = exercisesOf(draft.rows);
  const others = present.filter(exercise => exercise !== row.exercise);
  if (focus && !belongsTo(row.exercise, focus))
    return draftChoices(
      { ...chooser, brief: { ...chooser.brief, focus: [focus], count: present.length + 1 } },
      draft.rows,
      undefined,
    ).map(({ best }) => best);
  const steps = way
    ? stepsFrom(row.exercise, way, chooser).filter(exercise => !present.includes(exercise))
    : [];
  const standIns = standInsFor(row.exercise, others, chooser).filter(
    exercise => way !== 'easier' || exercise.level <= row.exercise.level,
  );
  const isSameMove = (exercise: Exercise): boolean =>
    exercise.familyId === row.exercise.familyId &&
    exercise.staple > 1 &&
    (gear?.length === 0 || overlaps(gearOf(exercise), gear ?? []));
  return [...steps, ...(gear ? bestFirst(standIns, exercise => Number(isSameMove(exercise))) : standIns)];
}

export function swap(draft: Draft, { target, wish, scheme }: EditOf<'swap'>): Draft {
  const outgoing = rowsAt(draft, target);
  if (outgoing.length === 0) return notFound(draft, target);
  return outgoing.reduce((current, row, index) => {
    const present = exercisesOf(current.rows);
    const { equipment } = current.chooser;
    const granted =
      wish.mention && index === 0
        ? grant(wish.mention, narrowedTo(current.chooser, wish.gear), present)
        : undefined;
    if (granted && !granted.given)
      return remarked(
        current,
        grantSentence(granted, equipment)?.replace('left it out', `kept ${row.exercise.name}`),
      );
    if (wish.mention && index > 0) return current;
    // "Swap the lunges" is not answered by another lunge.
    const isFresh = (exercise: Exercise): boolean =>
      Boolean(wish.gear ?? wish.way) ||
      (exercise.familyId !== row.exercise.familyId && !target.mention?.matches.includes(exercise));
    const doesTheJob = (exercise: Exercise): boolean =>
      Boolean(wish.gear ?? wish.way ?? wish.focus) ||
      !(isLoaded(row.exercise) && isCompound(row.exercise)) ||
      (isLoaded(exercise) &&
        !exercise.isTimed &&
        overlaps(exercise.primaryMuscles, row.exercise.primaryMuscles));
    const incoming =
      granted?.given ??
      bestFirst(alternativesTo(row, current, wish).slice(0, NEAR_ENOUGH), exercise =>
        Number(isFresh(exercise) && doesTheJob(exercise)),
      ).at(0);
    if (!incoming)
      return remarked(
        current,
        `I have nothing to put in place of ${row.exercise.name} with your equipment and limits.`,
      );
    if (present.includes(incoming))
      return remarked(current, `${incoming.name} is already in this plan, so I kept ${row.exercise.name}.`);
    const rows = current.rows.map(other =>
      other === row ? withScheme(replaced(row, incoming, current), scheme) : other,
    );
    return remarked({ ...current, rows }, granted && grantSentence(granted, equipment));
  }, draft);
}

function indexFor(place: Place | undefined, exercise: Exercise, draft: Draft): number {
  const { rows } = draft;
  const working = workingRows(rows);
  if (place?.at === 'start') return 0;
  if (place?.at === 'end') return rows.length;
  if (place?.at === 'row') return Math.min(place.row, rows.length);
  const anchors = place && 'target' in place ? rowsAt(draft, place.target) : [];
  if (anchors.length > 0)
    return place?.at === 'before' ? rows.indexOf(anchors[0]) : rows.indexOf(anchors[anchors.length - 1]) + 1;
  const previous = working.findLast(row => stageOf(row.exercise) <= stageOf(exercise));
  return previous ? rows.indexOf(previous) + 1 : Math.max(0, rows.indexOf(working[0]));
}

export function inserted(draft: Draft, added: readonly Row[], place?: Place): Draft {
  if (place && added.length > 0)
    return { ...draft, rows: draft.rows.toSpliced(indexFor(place, added[0].exercise, draft), 0, ...added) };
  return added.reduce(
    (current, row) => ({
      ...current,
      rows: current.rows.toSpliced(indexFor(undefined, row.exercise, current), 0, row),
    }),
    draft,
  );
}

/** Rows that fill the next places of the plan's own areas, or of another area. */
export function moreRows({ rows, chooser }: Draft, count: number, asked?: Wish['focus']): Row[] {
  // Arms on a push day are the triceps, and on a pull day the biceps.
  const ownArms = ({ push: 'triceps', pull: 'biceps' } as const)[
    chooser.brief.focus.join() as 'push' | 'pull'
  ];
  const focus = (asked === 'arms' && ownArms) || asked;
  const style = focus === 'mobility' ? 'stretch' : focus ? 'training' : chooser.brief.style;
  const brief = {
    ...chooser.brief,
    style,
    focus: focus && focus !== 'mobility' ? [focus] : chooser.brief.focus,
    skipped: focus ? [] : chooser.brief.skipped,
    count: rows.length + count,
  } as const;
  return draftChoices({ ...chooser, brief }, rows, undefined).map(({ best }) => rowFor(best, brief));
}

export function add(draft: Draft, { wish, count, scheme, place, minutes }: EditOf<'add'>): Draft {
  const { chooser } = draft;
  const present = exercisesOf(draft.rows);
  const granted =
    wish.mention &&
    grant(wish.mention, chooser, wish.mention.exact && wish.mention.name.includes(' ') ? [] : present);
  if (granted?.given && present.includes(granted.given))
    return remarked(draft, `${granted.given.name} is already in this plan.`);
  const rows = granted
    ? granted.given
      ? [rowFor(granted.given, chooser.brief)]
      : []
    : moreRows(draft, minutes ? Math.ceil(minutes / 4) : count, wish.focus);
  const dosed = rows.map(row => ({ ...withScheme(row, scheme), isKept: true }));
  const remark = granted
    ? grantSentence(granted, chooser.equipment)
    : rows.length === 0
      ? 'I have nothing more for that with your equipment and limits.'
      : undefined;
  return remarked(
    inserted(draft, minutes && dosed.length > 0 ? fitToMinutes(dosed, minutes, 1) : dosed, place),
    remark,
  );
}

export function remove(draft: Draft, { target }: EditOf<'remove'>): Draft {
  const outgoing = rowsAt(draft, target);
  if (outgoing.length === 0) return notFound(draft, target);
  const rows = draft.rows.filter(row => !outgoing.includes(row));
  return rows.length > 0
    ? { ...draft, rows }
    : remarked(draft, 'That would leave the plan empty, so I kept it.');
}

export function move(draft: Draft, { target, place }: EditOf<'move'>): Draft {
  const moved = rowsAt(draft, target);
  return inserted({ ...draft, rows: draft.rows.filter(row => !moved.includes(row)) }, moved, place);
}

export function exchange(draft: Draft, { first, second }: EditOf<'exchange'>): Draft {
  const [[one], [other]] = [rowsAt(draft, first), rowsAt(draft, second)];
  return one && other
    ? { ...draft, rows: draft.rows.map(row => (row === one ? other : row === other ? one : row)) }
    : draft;
}

export function addSection(draft: Draft, { section, minutes }: EditOf<'section'>): Draft {
  if (draft.rows.some(row => sectionOf(row, draft.rows) === section))
    return remarked(draft, `This plan already has a ${section === 'warmUp' ? 'warm-up' : 'cool-down'}.`);
  return inserted(draft, sectionRows(section, minutes, exercisesOf(draft.rows), draft.chooser), {
    at: section === 'warmUp' ? 'start' : 'end',
  });
}

/** Replaces each row that the equipment or the limits rule out, or drops it when nothing can stand in. */
export function enforceLimits(draft: Draft): Draft {
  const { equipment, brief } = draft.chooser;
  return draft.rows.reduce((current, row) => {
    const obstacle = obstacleToNamed(row.exercise, equipment, brief.limits);
    if (!obstacle || row.source === undefined) return current;
    const gear =
      obstacle.kind === 'gear' && brief.limits.onlyGear?.length
        ? brief.limits.onlyGear.filter(kind => kind !== 'bench')
        : undefined;
    const incoming = alternativesTo(row, current, { gear }).find(
      exercise => !obstacleTo(exercise, equipment, brief.limits),
    );
    const rows = current.rows.flatMap(other =>
      other !== row ? other : incoming ? replaced(row, incoming, current) : [],
    );
    const needsReason = obstacle.kind === 'equipment' || !incoming;
    return remarked(
      { ...current, rows },
      needsReason
        ? `${row.exercise.name} ${reasonAgainst(row.exercise, obstacle, equipment)}${incoming ? '' : ', and nothing can stand in for it'}.`
        : undefined,
    );
  }, draft);
}
