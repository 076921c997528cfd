import { millisecondsInHour } from 'date-fns/constants';
import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { wasPerformed } from '@/training/sessionFacts';
import type { Brief, Focus } from '../brief';
import { bestFirst, overlaps, take, unique, without } from '../lists';
import type { Situation } from '../turn';
import { listed } from '../words';
import { AREAS, belongsTo, focusOf } from './areas';

const RECOVERY_HOURS = 48;
const LOOK_BACK_SESSIONS = 12;
export const MAIN_AREAS: readonly Focus[] = ['legs', 'back', 'chest', 'shoulders', 'arms', 'core'];

/** Hours since each main area was last trained, for those in the recent log. */
function hoursSinceTrained({ log, now }: Situation): Map<Focus, number> {
  const hours = new Map<Focus, number>();
  for (const session of take(log.sessions(), (_, taken) => taken < LOOK_BACK_SESSIONS)) {
    for (const entry of session.entries.filter(wasPerformed)) {
      const area = findExercise(entry.exerciseId)?.category;
      if (area && !hours.has(area))
        hours.set(area, (now.getTime() - Date.parse(session.startedAt)) / millisecondsInHour);
    }
  }
  return hours;
}

export type Settled = { brief: Brief; reason?: string };

/** With no area named: whatever is rested, among `options` if the trainee offered a choice. */
export function suggestFocus(brief: Brief, situation: Situation, options: readonly Focus[] = []): Settled {
  const hours = hoursSinceTrained(situation);
  const tired = MAIN_AREAS.filter(area => area !== 'core' && (hours.get(area) ?? Infinity) < RECOVERY_HOURS);
  const reason =
    tired.length > 0
      ? `You trained ${listed(tired)} in the last two days, so this works what is rested.`
      : undefined;
  if (options.length > 0) {
    const restOf = (focus: Focus): number =>
      Math.min(1e6, ...AREAS[focus].categories.map(area => hours.get(area) ?? 1e6));
    return {
      brief: { ...brief, focus: bestFirst(options, restOf).slice(0, 1) },
      reason:
        tired.length > 0
          ? `You trained ${listed(tired)} in the last two days, so I picked the fresher one.`
          : undefined,
    };
  }
  const refused = MAIN_AREAS.filter(area =>
    brief.skipped.some(
      skipped =>
        skipped !== 'fullBody' &&
        AREAS[skipped].categories.some(category => category === area) &&
        (skipped === area || AREAS[skipped].categories.length > 2 || skipped === 'quads'),
    ),
  );
  const rested = without(MAIN_AREAS, [...tired, ...refused]);
  if (rested.length === MAIN_AREAS.length) return { brief: { ...brief, focus: ['fullBody'] } };
  const big = without(rested, ['arms', 'core']);
  if (big.length === 0 && tired.length > 0)
    return {
      brief: { ...brief, focus: ['mobility'], style: 'stretch' },
      reason: 'You trained your big muscles in the last two days, so this is a recovery session.',
    };
  const isUpper = big.length === 3 && !big.includes('legs');
  // Pressing tires the shoulders and triceps too.
  const spared: Focus[] = rested.includes('chest') ? [] : ['shoulders'];
  const focus = isUpper
    ? ['upperBody' as const]
    : [
        ...without(big, big.length > 1 ? spared : []),
        ...(big.length < 3 ? rested.filter(area => area === 'core') : []),
      ];
  return { brief: { ...brief, focus: focus.length > 0 ? focus : rested }, reason };
}

function focusAround(exercises: readonly Exercise[]): Focus[] {
  if (exercises.length === 1 && exercises[0].pattern === 'steadyCardio') return ['steadyCardio'];
  return unique(exercises.map(focusOf));
}

/** Fills in the areas that the request left open. `named` are the exercises that it asked for. */
export function settleFocus(brief: Brief, named: readonly Exercise[], situation: Situation): Settled {
  const asked = brief.focus.length > 0 ? brief.focus : focusAround(named);
  if (brief.style !== 'training')
    return {
      brief: {
        ...brief,
        focus:
          asked.length > 0 ? without(asked, asked.length > 1 ? ['fullBody', 'cardio'] : []) : ['mobility'],
      },
    };
  if (asked.length === 1 && asked[0] === 'mobility')
    return { brief: { ...brief, focus: asked, style: 'stretch' } };

  const isForBreath = brief.goal === 'conditioning' && brief.preferredGear.length === 0;
  const settled =
    asked.length > 0 || isForBreath ? { brief: { ...brief, focus: asked } } : suggestFocus(brief, situation);
  const { focus } = settled.brief;
  const wantsCardio =
    brief.goal === 'conditioning' || (brief.goal === 'fatLoss' && focus.includes('fullBody'));
  const addsCardio =
    wantsCardio &&
    !overlaps([...focus, ...brief.skipped], ['cardio', 'steadyCardio']) &&
    settled.brief.style === 'training';
  const steady =
    named.some(exercise => belongsTo(exercise, 'cardio') && exercise.pattern === 'steadyCardio') ||
    focus.includes('steadyCardio');
  return {
    ...settled,
    brief: {
      ...settled.brief,
      focus: addsCardio
        ? [...focus, 'cardio']
        : steady
          ? unique(focus.map(area => (area === 'cardio' ? 'steadyCardio' : area)))
          : focus,
    },
  };
}
