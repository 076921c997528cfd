import { findExercise } from '@/catalog/catalog';
import type { Brief } from '../brief';
import type { Answer, Turn } from '../turn';
import { listed, paragraph, paragraphs } from '../words';
import { planName } from './describe';
import { isDeadlift } from './dose';
import { newPlan } from './newPlan';
import { SECTION_LABEL } from './sections';
import type { Rotation } from './splits';

export const MOST_DAYS = 7;

/** These recur through the week, so that they can be practised and measured. */
const MAIN_LIFTS = 2;

export type Programme = Rotation & { isApproximate: boolean; weekdays: string[] };

/** Days spread over the week, so that each muscle has about two to recover. */
export function usualWeekdays(count: number): string {
  const spread = [
    ['Monday', 'Thursday'],
    ['Monday', 'Wednesday', 'Friday'],
    ['Monday', 'Tuesday', 'Thursday', 'Friday'],
  ][count - 2];
  return spread ? listed(spread) : `Monday to ${['Friday', 'Saturday', 'Sunday'][count - 5]}`;
}

/** What `dayName` puts between the programme's name and the day's areas. */
export const DAY_IN_NAME = /, Day \d: /;

export function dayName(programme: string, index: number, brief: Brief): string {
  const areas = planName({ ...brief, goal: 'general' })
    .replace(/(Leg|Shoulder|Arm|Glute) Workout$/, '$1s')
    .replace(/ Workout$/, '');
  return `${programme}, Day ${index + 1}: ${areas}`;
}

/** A card a day. The time limit is for each day. */
export async function newProgramme(
  { name, days, isApproximate, weekdays }: Programme,
  brief: Brief,
  turn: Turn,
  programmeId: string,
): Promise<Answer[]> {
  const answers: Answer[] = [];
  for (const [index, day] of days.entries()) {
    const seen = answers.flatMap(
      answer =>
        answer.card?.items
          .filter(item => !item.note?.match(SECTION_LABEL))
          .slice(MAIN_LIFTS)
          .map(item => item.exerciseId) ?? [],
    );
    // One heavy deadlift day a week is enough.
    const heavyPulls = answers
      .flatMap(answer => answer.card?.items ?? [])
      .flatMap(item => findExercise(item.exerciseId) ?? [])
      .filter(isDeadlift)
      .map(({ id }) => id);
    const { text, card } = await newPlan(
      {
        ...brief,
        ...(day.wanted && { scheme: {}, count: undefined }),
        ...day,
        wanted: day.wanted ?? (index === 0 ? brief.wanted : []),
      },
      turn,
      { seen, stale: heavyPulls },
    );
    const title = `Day ${index + 1}`;
    const opening = paragraph(
      `Here are ${days.length} workouts, one card a day, ${weekdays.length === days.length ? `for ${listed(weekdays)}` : `such as on ${usualWeekdays(days.length)}`}. Repeat them each week, and add a rep or a little weight once every set feels solid.`,
      isApproximate && 'This is my approximation of that program, not the program itself.',
    );
    const dayText = `${title}. ${index === 0 ? text : text.split('\n\n')[0]}`;
    answers.push({
      text: index === 0 ? paragraphs(opening, dayText) : dayText,
      card: card && {
        ...card,
        name: dayName(name, index, card.brief),
        facts: { ...card.facts, programmeId },
      },
    });
  }
  return answers;
}
