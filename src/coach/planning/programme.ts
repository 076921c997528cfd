import type { Brief, Focus } from '../brief';
import { marksOf, type Sentence } from '../language/sentence';
import { unique } from '../lists';
import type { Answer, Turn } from '../turn';
import type { Split } from '../vocabulary/concepts';
import { paragraph, paragraphs } from '../words';
import { planName } from './describe';
import { newPlan } from './newPlan';

const MOST_DAYS = 7;
const WEEKDAYS = /\b(mon|tue|wed|thu|fri|sat|sun)(?:s|r|rs|day|sday|nesday|rsday|urday)?s?\b/g;

type Day = Partial<Brief> & { focus: Focus[] };

const lifts = (...names: string[]): Day => ({
  focus: [],
  goal: 'strength',
  wanted: names.map(name => ({ name, scheme: { sets: name === 'deadlift' ? 1 : 5, reps: 5 } })),
});
const areas = (...days: Focus[][]): Day[] => days.map(focus => ({ focus }));

const SPLITS: Record<Exclude<Split, 'week'>, { name: string; days: Day[] }> = {
  pushPullLegs: { name: 'PPL', days: areas(['push'], ['pull'], ['legs']) },
  upperLower: { name: 'Upper/Lower', days: areas(['upperBody'], ['legs']) },
  bodyPart: { name: 'Split', days: areas(['chest'], ['back'], ['legs'], ['shoulders'], ['arms']) },
  fiveByFive: {
    name: '5×5',
    days: [lifts('squat', 'bench press', 'row'), lifts('squat', 'overhead press', 'deadlift')],
  },
};

export type Programme = { name: string; days: Day[]; isApproximate: boolean };

function dayCount(sentence: Sentence): number | undefined {
  const weekdays = /\b(did|was|trained|today)\b/.test(sentence.text)
    ? 0
    : unique([...sentence.text.matchAll(WEEKDAYS)].map(match => match[1])).length;
  return marksOf(sentence, 'days', 'wanted').at(0)?.days ?? (weekdays > 1 ? weekdays : undefined);
}

const USUAL_DAYS = 3;

/** With no split named: the trainee's own areas, else full body up to three days and a split beyond. */
function splitFor(days: number, { focus, style, goal, limits }: Brief): { name: string; days: Day[] } {
  const name = `${days}-Day Plan`;
  if (focus.length === days) return { name, days: focus.map(area => ({ focus: [area] })) };
  if (focus.length > 0 || style !== 'training' || goal === 'conditioning') return { name, days: [{ focus }] };
  if (days <= USUAL_DAYS || limits.level === 1) return { name, days: areas(['fullBody']) };
  return SPLITS[days === 4 ? 'upperLower' : days === 5 ? 'bodyPart' : 'pushPullLegs'];
}

/** Several workouts, when the request names a split or a number of days. */
export function readProgramme(sentence: Sentence, brief: Brief): Programme | undefined {
  const mark = marksOf(sentence, 'split', 'wanted').at(0);
  const asked = dayCount(sentence) ?? 0;
  if (!mark && asked < 2) return undefined;
  const named = mark && mark.split !== 'week' ? SPLITS[mark.split] : undefined;
  const count = Math.min(MOST_DAYS, asked || (named?.days.length ?? USUAL_DAYS));
  const { name, days } = named ?? splitFor(count, brief);
  return {
    name,
    days: Array.from({ length: count }, (_, index) => days[index % days.length]),
    isApproximate: mark?.approximate ?? false,
  };
}

/** A card a day. The time limit is for each day. */
export async function newProgramme(
  { name, days, isApproximate }: Programme,
  brief: Brief,
  turn: Turn,
  programmeId: string,
): Promise<Answer[]> {
  const answers: Answer[] = [];
  for (const [index, day] of days.entries()) {
    const stale = answers.flatMap(answer => answer.card?.items.map(item => item.exerciseId) ?? []);
    const { text, card } = await newPlan(
      { ...brief, ...day, wanted: day.wanted ?? (index === 0 ? brief.wanted : []) },
      turn,
      { stale },
    );
    const title = `Day ${index + 1}`;
    const opening = paragraph(
      `Here are ${days.length} workouts, one card a day. Leave about two days before you train the same muscles again, and add a rep or a little weight once every set feels solid.`,
      isApproximate && 'This is my approximation of that program, not the program itself.',
    );
    const dayText = `${title}. ${index === 0 ? text : text.split('\n\n')[0]}`;
    answers.push({
      text: index === 0 ? paragraphs(opening, dayText) : dayText,
      card: card && {
        ...card,
        name: `${name}, ${title}: ${planName({ ...card.brief, goal: 'general' })
          .replace(/(Leg|Shoulder|Arm|Glute) Workout$/, '$1s')
          .replace(/ Workout$/, '')}`,
        facts: { ...card.facts, programmeId },
      },
    });
  }
  return answers;
}
