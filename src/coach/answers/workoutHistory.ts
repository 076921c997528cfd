import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { findExercise } from '@/catalog/catalog';
import type { Session } from '@/training/records';
import { doneSets, durationSeconds, volumeKg, wasPerformed } from '@/training/sessionFacts';
import { shownWeight } from '@/training/units';
import type { Focus } from '../brief';
import { marksOf } from '../language/sentence';
import { bestFirst, take } from '../lists';
import { AREAS, belongsTo } from '../planning/areas';
import { MAIN_AREAS } from '../planning/settle';
import type { Detail } from '../reader/labels';
import type { Situation, Turn } from '../turn';
import { bullets, counted, listed, paragraph } from '../words';
import { setsText, when } from './logText';
import { during, mondayOf, type Period, readPeriod } from './period';

const RECENT_SESSIONS = 60;
const MOST_LISTED = 3;

const lastFourWeeks = ({ log, now }: Situation): Session[] =>
  during(log.sessions(), readPeriod('last 28 days', now));

function setsFor(focus: Focus | undefined, sessions: readonly Session[]): number {
  const entries = sessions
    .flatMap(session => session.entries)
    .filter(entry => {
      const exercise = findExercise(entry.exerciseId);
      return !focus || (exercise && belongsTo(exercise, focus));
    });
  return doneSets(entries).length;
}

function volumeText(sessions: readonly Session[], { settings: { unit } }: Situation): string {
  const volume = sessions.reduce(
    (sum, session) => sum + volumeKg(session.entries, id => findExercise(id)?.category),
    0,
  );
  return volume > 0 ? `, with ${Math.round(shownWeight(volume, unit))} ${unit} of volume` : '';
}

/** Days or weeks in a row with a workout. The present one may still be to come. */
function runOf(startOf: (date: Date | string) => Date, days: number, { log, now }: Situation): number {
  let [run, earliest] = [0, addDays(startOf(now), days)];
  for (const session of log.sessions()) {
    const start = startOf(session.startedAt);
    if (start < addDays(earliest, run === 0 ? -2 * days : -days)) break;
    if (start < earliest) [run, earliest] = [run + 1, start];
  }
  return run;
}

function streak(situation: Situation): string {
  const [days, weeks] = [runOf(startOfDay, 1, situation), runOf(mondayOf, 7, situation)];
  return paragraph(
    weeks > 0
      ? `You have trained ${counted(weeks, 'week')} in a row${days > 1 ? `, and ${days} days in a row` : ''}.`
      : 'You have no streak running.',
    `In the last 28 days you finished ${counted(lastFourWeeks(situation).length, 'workout')}. A good aim is 2 or 3 a week, or 8 to 12 in that time.`,
  );
}

function neglected(situation: Situation): string {
  const sessions = lastFourWeeks(situation);
  const areas = bestFirst(
    MAIN_AREAS.map(area => ({ area, sets: setsFor(area, sessions) })),
    ({ sets }) => sets,
  );
  const untrained = areas.flatMap(({ area, sets }) => (sets === 0 ? area : []));
  const verdict =
    untrained.length > 0
      ? `You have no sets for ${listed(untrained)}`
      : `You trained ${areas.at(-1)?.area} least`;
  return `${verdict} in the last 28 days:\n${bullets(areas.map(({ area, sets }) => `${AREAS[area].label}: ${counted(sets, 'set')}`))}`;
}

function twoWeeks(situation: Situation): string {
  const monday = mondayOf(situation.now);
  const line = (label: string, from: Date): string => {
    const sessions = during(situation.log.sessions(), { from, to: addDays(from, 7), label });
    return `${label}: ${counted(sessions.length, 'workout')}${volumeText(sessions, situation)}`;
  };
  return bullets([line('This week so far', monday), line('Last week', addDays(monday, -7))]);
}

function workoutText(session: Session, situation: Situation): string {
  const lines = session.entries.filter(wasPerformed).map(
    entry =>
      `${findExercise(entry.exerciseId)?.name ?? 'Unknown exercise'}: ${setsText(
        entry.sets.filter(set => set.done),
        situation,
      )}`,
  );
  return `${session.name}, ${when(session, situation.now)}, ${Math.round(durationSeconds(session) / 60)} min:\n${bullets(lines)}`;
}

function aboutHabits(asked: Detail<'log'>, { sentence, situation }: Turn): string | undefined {
  if (asked === 'streak') return streak(situation);
  if (asked === 'neglected') return neglected(situation);
  if (/\bthis week\b/.test(sentence.text) && /\blast week\b/.test(sentence.text)) return twoWeeks(situation);
  if (/\bcalories\b/.test(sentence.text))
    return 'Your log does not track calories. It holds your sets, reps, weights and times.';
  return undefined;
}

export function aboutWorkouts(asked: Detail<'log'>, period: Period | undefined, turn: Turn): string {
  const { sentence, situation } = turn;
  const { log, now } = situation;
  const [latest] = log.sessions();
  if (!latest)
    return 'You have no finished workouts in your log yet. Finish one and I can tell you about it.';
  const habits = aboutHabits(asked, turn);
  if (habits) return habits;
  const focus = marksOf(sentence, 'body').find(mark => mark.focus)?.focus;
  const trains = (session: Session): boolean =>
    !focus ||
    session.entries
      .filter(wasPerformed)
      .flatMap(entry => findExercise(entry.exerciseId) ?? [])
      .some(exercise => belongsTo(exercise, focus));
  const isCount = asked === 'count' || /\b(total|volume|many sets)\b/.test(sentence.text);
  const span =
    period ??
    (isCount || /\b(history|workouts|sessions)\b/.test(sentence.text)
      ? readPeriod('last 28 days', now)
      : undefined);
  const sessions = (
    span ? during(log.sessions(), span) : take(log.sessions(), (_, taken) => taken < RECENT_SESSIONS)
  ).filter(trains);
  const kind = focus ? `${AREAS[focus].label.toLowerCase()} ` : '';
  if (sessions.length === 0)
    return `I have no ${kind}workout logged ${span?.label ?? 'recently'}. Your last workout was ${when(latest, now)}.`;
  if (!span || (sessions.length === 1 && !isCount))
    return `${span ? '' : `Your last ${kind}workout: `}${workoutText(sessions[0], situation)}`;
  const sets =
    /\bsets\b/.test(sentence.text) && `That is ${counted(setsFor(focus, sessions), `${kind}set`)}.`;
  const total = paragraph(
    `You finished ${counted(sessions.length, `${kind}workout`)} ${span.label}${volumeText(sessions, situation)}.`,
    sets,
  );
  const lead = paragraph(total, sessions.length > MOST_LISTED && `Here are the latest ${MOST_LISTED}.`);
  return isCount
    ? total
    : [lead, ...sessions.slice(0, MOST_LISTED).map(session => workoutText(session, situation))].join('\n\n');
}
