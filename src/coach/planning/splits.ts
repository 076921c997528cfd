import type { Brief, Focus } from '../brief';
import { unique } from '../lists';
import type { Split } from '../vocabulary/concepts';
import { AREAS } from './areas';

export type Day = Partial<Brief> & { focus: Focus[] };
export type Rotation = { name: string; days: Day[] };

export const USUAL_DAYS = 3;

const fives = (...names: string[]): Day => ({
  focus: [],
  goal: 'strength',
  wanted: names.map(name => ({ name, scheme: { sets: name === 'deadlift' ? 1 : 5, reps: 5 } })),
});
const around = (focus: Focus, ...names: string[]): Day => ({
  focus: [focus],
  goal: 'strength',
  count: 4,
  wanted: names.map(name => ({ name, scheme: {} })),
});
const areas = (...days: Focus[][]): Day[] => days.map(focus => ({ focus }));
const RECOVERY: Day = { focus: ['mobility'], style: 'stretch' };
export const CARDIO_DAY: Day = { focus: ['cardio'] };

export const SPLITS: Record<Exclude<Split, 'week'>, Rotation> = {
  pushPullLegs: { name: 'PPL', days: areas(['push'], ['pull'], ['legs']) },
  upperLower: { name: 'Upper/Lower', days: areas(['upperBody'], ['legs']) },
  bodyPart: { name: 'Split', days: areas(['chest'], ['back'], ['legs'], ['shoulders'], ['arms']) },
  fiveByFive: {
    name: '5×5',
    days: [fives('squat', 'bench press', 'row'), fives('squat', 'overhead press', 'deadlift')],
  },
};

export const BIG_THREE: Rotation = {
  name: 'Strength',
  days: [
    around('fullBody', 'squat', 'bench press'),
    around('back', 'deadlift', 'overhead press'),
    around('fullBody', 'bench press', 'squat'),
    around('upperBody', 'bench press'),
  ],
};

/** The same muscles are not trained hard on days in a row. */
function rotationFor(count: number, { focus, goal, limits }: Brief): Day[] {
  const own: Day = { focus: focus.length > 0 ? focus : ['fullBody'] };
  if (count <= USUAL_DAYS) return [own];
  const categories = focus.flatMap(area => AREAS[area].categories);
  if (focus.length > 0 && categories.every(category => ['core', 'cardio', 'mobility'].includes(category)))
    return [own];
  if (focus.length > 0 && !focus.includes('fullBody'))
    return categories.includes('legs')
      ? [own, { focus: ['upperBody'] }]
      : [{ focus: unique([...focus, 'upperBody']) }, { focus: ['legs'] }];
  const isMixed =
    focus.length > 0 || limits.level === 1 || goal === 'fatLoss' || limits.conditions.includes('older');
  return isMixed ? [own, CARDIO_DAY] : [];
}

/** With no split named: the trainee's own areas, else full body up to three days and a split beyond. */
export function splitFor(count: number, brief: Brief): Rotation {
  const name = `${count}-Day Plan`;
  if (brief.style !== 'training' || brief.goal === 'conditioning')
    return { name, days: [{ focus: brief.focus }] };
  const days = rotationFor(count, brief);
  return days.length > 0
    ? { name, days }
    : SPLITS[count === 4 ? 'upperLower' : count === 5 ? 'bodyPart' : 'pushPullLegs'];
}

/** A rotation over that many days. A seventh day is for recovery. */
export function repeated({ name, days }: Rotation, count: number): Rotation {
  return {
    name,
    days: Array.from({ length: count }, (_, index) =>
      index === 6 && days.length > 1 ? RECOVERY : days[index % days.length],
    ),
  };
}
