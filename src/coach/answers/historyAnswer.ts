import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import type { Session, SetLog } from '@/training/records';
import { durationSeconds, volumeKg, wasPerformed } from '@/training/sessionFacts';
import { shownWeight } from '@/training/units';
import { closeMatches } from '../language/mentions';
import { type MarkOf, marksOf } from '../language/sentence';
import { bestFirst, take, unique } from '../lists';
import { AREAS, belongsTo } from '../planning/areas';
import type { Detail } from '../reader/labels';
import type { Answer, Situation, Turn } from '../turn';
import { bullets, counted, paragraph } from '../words';
import { movesNamed } from './formSubject';
import { firstLoad, progress, STALLED } from './moveTraining';
import { type Period, readPeriod } from './period';
import { setsOf, suggestLoad } from './progression';

const RECENT_SESSIONS = 60;

function when({ startedAt }: Session, now: Date): string {
  const days = differenceInCalendarDays(now, startedAt);
  return days === 0
    ? 'today'
    : days === 1
      ? 'yesterday'
      : `${days} days ago (${format(startedAt, 'EEE d MMM')})`;
}

function setText(
  { weightKg, reps, durationSec, distanceM }: SetLog,
  { settings: { unit } }: Situation,
): string {
  const amount =
    durationSec === undefined
      ? counted(reps ?? 0, 'rep')
      : durationSec >= 120
        ? `${Math.round(durationSec / 6) / 10} min`
        : `${durationSec} s`;
  if (weightKg) return `${shownWeight(weightKg, unit)} ${unit} for ${amount}`;
  return distanceM ? `${Math.round(distanceM)} m in ${amount}` : amount;
}

function setsText(sets: readonly SetLog[], situation: Situation): string {
  const texts = sets.map(set => setText(set, situation));
  return unique(texts)
    .map(text => `${counted(texts.filter(other => other === text).length, 'set')} of ${text}`)
    .join(', ');
}

const sizeOf = ({ weightKg = 0, reps = 0, durationSec = 0, distanceM = 0 }: SetLog): number =>
  weightKg * 1e7 + distanceM * 10 + reps + durationSec;
const bestOf = (sets: readonly SetLog[]): SetLog => bestFirst(sets, sizeOf)[0];

/** The version that the trainee has logged, since "bench" means their bench. */
export function loggedVersion({ mention }: MarkOf<'exercise'>, { log }: Situation): Exercise {
  const close = closeMatches(mention);
  const logged = log.exerciseIds().flatMap(id => close.find(exercise => exercise.id === id) ?? []);
  return (
    logged.find(exercise => exercise === mention.exact) ??
    logged.find(exercise => exercise.familyId === close[0].familyId) ??
    (mention.name === 'deadlift' ? undefined : logged[0]) ??
    close[0]
  );
}

function nextStep(exercise: Exercise, text: string, situation: Situation): string {
  if (STALLED.test(text))
    return 'If it has not moved for three workouts, deload: take about 10% off and build back in small steps.';
  return (
    suggestLoad(exercise, repsAskedFor(text), situation)?.long ??
    'Aim for one more rep, or a few more seconds, on each set.'
  );
}

/** Reads no further back than the period. */
function during(sessions: Iterable<Session>, period: Period | undefined): Session[] {
  if (!period) return [...sessions];
  return take(sessions, session => new Date(session.startedAt) >= period.from).filter(
    session => new Date(session.startedAt) < period.to,
  );
}

function aboutExercise(
  exercise: Exercise,
  asked: Detail<'log'>,
  period: Period | undefined,
  turn: Turn,
): string {
  const {
    sentence: { text },
    situation,
  } = turn;
  const { log, now } = situation;
  const [last] = log.sessionsWith(exercise.id);
  if (!last) {
    return paragraph(
      `I have no ${exercise.name} in your log yet.`,
      STALLED.test(text) ? progress(exercise, turn).text : asked === 'next' && firstLoad(exercise).text,
    );
  }
  const lastTime = `Your last ${exercise.name} was ${when(last, now)}: ${setsText(setsOf(last, exercise.id), situation)}.`;
  if (asked === 'next' || STALLED.test(text)) return paragraph(lastTime, nextStep(exercise, text, situation));
  if ((asked === 'last' || asked === 'summary') && !period) return lastTime;

  const sessions = during(log.sessionsWith(exercise.id), period);
  if (sessions.length === 0) return `I have no ${exercise.name} logged ${period?.label}. ${lastTime}`;
  if (asked === 'count')
    return `You logged ${exercise.name} in ${paragraph(counted(sessions.length, 'workout'), period?.label)}. ${lastTime}`;
  const bestIn = (session: Session): SetLog => bestOf(setsOf(session, exercise.id));
  const bestText = (session: Session): string =>
    `${setText(bestIn(session), situation)}, ${when(session, now)}`;
  if (asked === 'trend') {
    return sessions.length === 1
      ? `${lastTime} Log it once more and I can show a trend.`
      : `Your best ${exercise.name} set went from ${bestText(sessions[sessions.length - 1])}, to ${bestText(sessions[0])}.`;
  }
  if (asked === 'best')
    return `Your best logged ${exercise.name} set is ${bestText(bestFirst(sessions, session => sizeOf(bestIn(session)))[0])}.`;
  return `${exercise.name}:\n${bullets(sessions.slice(0, 5).map(session => `${when(session, now)}: ${setsText(setsOf(session, exercise.id), situation)}`))}`;
}

function repsAskedFor(text: string): number | undefined {
  return Number(/\b(\d+) reps\b|\bx (\d+)\b/.exec(text)?.slice(1).find(Boolean)) || undefined;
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

function aboutWorkouts(
  asked: Detail<'log'>,
  period: Period | undefined,
  { sentence, situation }: Turn,
): string {
  const { log, now, settings } = situation;
  const [latest] = log.sessions();
  if (!latest)
    return 'You have no finished workouts in your log yet. Finish one and I can tell you about it.';
  const focus = marksOf(sentence, 'body').find(mark => mark.focus)?.focus;
  const trains = (session: Session): boolean =>
    !focus ||
    session.entries
      .filter(wasPerformed)
      .flatMap(entry => findExercise(entry.exerciseId) ?? [])
      .some(exercise => belongsTo(exercise, focus));
  const isCount = asked === 'count' || /\b(total|volume)\b/.test(sentence.text);
  const span = period ?? (isCount ? readPeriod('last 28 days', now) : undefined);
  const sessions = (
    span ? during(log.sessions(), span) : take(log.sessions(), (_, taken) => taken < RECENT_SESSIONS)
  ).filter(trains);
  const kind = focus ? `${AREAS[focus].label.toLowerCase()} ` : '';
  if (sessions.length === 0)
    return `I have no ${kind}workout logged ${span?.label ?? 'recently'}. Your last workout was ${when(latest, now)}.`;
  if (!span || (sessions.length === 1 && !isCount))
    return `${span ? '' : `Your last ${kind}workout: `}${workoutText(sessions[0], situation)}`;
  const volume = sessions.reduce(
    (sum, session) => sum + volumeKg(session.entries, id => findExercise(id)?.category),
    0,
  );
  const total = `You finished ${counted(sessions.length, `${kind}workout`)} ${span.label}${volume > 0 ? `, with ${Math.round(shownWeight(volume, settings.unit))} ${settings.unit} of volume` : ''}.`;
  return isCount
    ? total
    : [total, ...sessions.slice(0, 3).map(session => workoutText(session, situation))].join('\n\n');
}

/** Computed from done sets alone, in the trainee's unit. `pointedAt` are exercises meant by "it" or "the second one". */
export function historyAnswer(pointedAt: readonly Exercise[], asked: Detail<'log'>, turn: Turn): Answer {
  const { sentence, situation } = turn;
  const period = readPeriod(sentence.text, situation.now);
  const named = movesNamed(sentence).map(mark => loggedVersion(mark, situation));
  const records =
    (asked === 'best' || asked === 'trend') && marksOf(sentence, 'body').length === 0
      ? situation.log
          .exerciseIds()
          .slice(0, 4)
          .flatMap(id => findExercise(id) ?? [])
      : [];
  const exercises = unique(named.length > 0 ? named : [...pointedAt, ...records]);
  if (exercises.length === 0) return { text: aboutWorkouts(asked, period, turn) };
  return {
    text: exercises.map(exercise => aboutExercise(exercise, asked, period, turn)).join('\n\n'),
  };
}
