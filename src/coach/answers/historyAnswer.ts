import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import type { Session, SetLog } from '@/training/records';
import { shownWeight, WEIGHT_UNITS } from '@/training/units';
import { closeMatches } from '../language/mentions';
import { type MarkOf, marksOf } from '../language/sentence';
import { bestFirst, unique } from '../lists';
import type { Detail } from '../reader/labels';
import type { Answer, Situation, Turn } from '../turn';
import { bullets, counted, paragraph } from '../words';
import { movesNamed } from './formSubject';
import { setsText, setText, when } from './logText';
import { firstLoad, progress, STALLED } from './moveTraining';
import { during, type Period, readPeriod } from './period';
import { MOST_REPS_FOR_MAX, oneRepMax, setsOf, suggestLoad } from './progression';
import { aboutWorkouts } from './workoutHistory';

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

function maxFrom(sessions: readonly Session[], exercise: Exercise, situation: Situation): string | undefined {
  const maxOf = ({ weightKg = 0, reps = 0 }: SetLog): number =>
    reps > 0 && reps <= MOST_REPS_FOR_MAX ? oneRepMax(weightKg, reps) : 0;
  const [top] = bestFirst(
    sessions.flatMap(session => setsOf(session, exercise.id)),
    maxOf,
  );
  const { unit } = situation.settings;
  return maxOf(top) > 0
    ? `Your ${exercise.name} set of ${setText(top, situation)} puts your one-rep max near ${Math.round(shownWeight(maxOf(top), unit))} ${unit}.`
    : undefined;
}

function restFirst(last: Session, { sentence, situation }: Turn): string | false {
  const isTooSoon =
    /\bagain\b/.test(sentence.text) && differenceInCalendarDays(situation.now, last.startedAt) < 2;
  return isTooSoon && 'Give those muscles about 48 hours before you train them hard again. After that:';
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
  if (asked === 'next' || STALLED.test(text))
    return paragraph(lastTime, restFirst(last, turn), nextStep(exercise, text, situation));
  const asksForSeveral = /\blast (\d|few)\b|\b(history|sessions|workouts)\b/.test(text);
  if ((asked === 'last' || asked === 'summary') && !period && !asksForSeveral) return lastTime;

  const sessions = during(log.sessionsWith(exercise.id), period);
  if (sessions.length === 0) return `I have no ${exercise.name} logged ${period?.label}. ${lastTime}`;
  const max = /\b(1 rm|(1|one) rep max|estimated max)\b/.test(text) && maxFrom(sessions, exercise, situation);
  if (max) return max;
  if (asked === 'count' || asked === 'streak')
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

function inUnitAsked(turn: Turn): Turn {
  const { situation, sentence } = turn;
  const unit = WEIGHT_UNITS.find(known => sentence.text.includes(` in ${known}`)) ?? situation.settings.unit;
  return { ...turn, situation: { ...situation, settings: { ...situation.settings, unit } } };
}

/** Computed from done sets alone, in the trainee's unit. `pointedAt` are exercises meant by "it" or "the second one". */
export function historyAnswer(pointedAt: readonly Exercise[], asked: Detail<'log'>, heard: Turn): Answer {
  const turn = inUnitAsked(heard);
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
  if (exercises.length === 0 || asked === 'neglected') return { text: aboutWorkouts(asked, period, turn) };
  return {
    text: exercises.map(exercise => aboutExercise(exercise, asked, period, turn)).join('\n\n'),
    subjectId: exercises[0].id,
  };
}
