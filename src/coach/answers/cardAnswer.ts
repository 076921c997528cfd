import { estimateMinutes } from '@/training/estimate';
import { rowsOf, workingRows } from '../editing/draft';
import type { Target } from '../editing/edits';
import { changesBetween } from '../editing/changes';
import { earlierVersions, limitsFor, type Subject } from '../editing/subject';
import { targetOf } from '../editing/targets';
import { marksOf, type Sentence } from '../language/sentence';
import { overlaps, unique, without } from '../lists';
import { AREAS, belongsTo } from '../planning/areas';
import { doseOf, formatSentence, reasonAgainst, understoodChips } from '../planning/describe';
import { exercisesOf, isCompound, isLoaded, type Row } from '../planning/dose';
import { gearOf, obstacleTo } from '../planning/eligibility';
import { usualWeekdays } from '../planning/programme';
import { likeliest } from '../reader/gist';
import type { Detail } from '../reader/labels';
import type { Answer, Turn } from '../turn';
import {
  bullets,
  counted,
  EXTRA_NAMES,
  GEAR_NAMES,
  listed,
  muscleList,
  nameList,
  paragraph,
  paragraphs,
} from '../words';
import { verdictOn } from './cardVerdict';
import { suggestLoad } from './progression';

/** `meant` are the rows that the question names, if it names any. */
type Asked = { subject: Subject; name: string; rows: Row[]; working: Row[]; meant: Row[]; turn: Turn };

const lineOf = (row: Row): string =>
  `${row.exercise.name}: ${doseOf(row)}${row.exercise.isOneSided ? ' in all, half on each side' : ''}, rest ${row.restSec} s`;

const jobOf = ({ exercise }: Row): string =>
  exercise.isCardio ? 'heart and lungs' : muscleList(exercise.primaryMuscles);

const isStretching = (rows: readonly Row[]): boolean =>
  rows.every(row => row.exercise.category === 'mobility');

function why({ subject, name, working, meant }: Asked): string {
  const [first] = working;
  const order =
    first &&
    isCompound(first.exercise) &&
    (meant.length === 0 || meant.includes(first)) &&
    `${meant.length === 1 ? 'It' : first.exercise.name} comes first because big lifts go best while you are fresh.`;
  if (meant.length > 0)
    return paragraph(
      ...meant.map(row => `${row.exercise.name} is there for your ${jobOf(row)}.`),
      order,
      'Ask me to swap it if you would rather not.',
    );
  return paragraphs(
    `${name} is built around: ${understoodChips(subject.brief).join(', ')}. Each move has its job:\n${bullets(working.map(row => `${row.exercise.name}: ${jobOf(row)}`))}`,
    paragraph(order, 'Ask me to swap any that you don’t like.'),
  );
}

function muscles({ name, working, meant, turn }: Asked): string {
  if (meant.length > 0)
    return paragraph(...meant.map(row => `${row.exercise.name} works your ${jobOf(row)}.`));
  const areas = without(unique(marksOf(turn.sentence, 'body').flatMap(mark => mark.focus ?? [])), [
    'fullBody',
  ]);
  const exercises = exercisesOf(working);
  if (areas.length === 0)
    return `${name} works your ${muscleList(unique(exercises.flatMap(exercise => exercise.primaryMuscles)))}.`;
  return paragraph(
    ...areas.map(area => {
      const label = AREAS[area].label.toLowerCase();
      const direct = exercises.filter(exercise => belongsTo(exercise, area));
      const partly =
        AREAS[area].categories.length > 1 || area === 'cardio' || area === 'mobility'
          ? []
          : exercises.filter(exercise =>
              overlaps([...exercise.primaryMuscles, ...exercise.secondaryMuscles], AREAS[area].muscles),
            );
      if (direct.length > 0) return `For ${label}, ${name} has ${nameList(direct)}.`;
      return `${name} has nothing just for ${label}${partly.length > 0 ? `, though ${nameList(partly.slice(0, 3))} will work the area too` : ''}. Say “add ${label}” for more.`;
    }),
  );
}

function gear({ name, rows, meant }: Asked): string {
  const exercises = exercisesOf(meant.length > 0 ? meant : rows);
  const needs = unique(
    exercises.flatMap(exercise => [
      ...gearOf(exercise).map(kind => GEAR_NAMES[kind]),
      ...exercise.alsoNeeds.map(extra => EXTRA_NAMES[extra]),
    ]),
  );
  return needs.length > 0
    ? `${meant.length > 0 ? nameList(exercises) : name} uses: ${listed(needs)}. Tell me if you lack any, and I’ll swap those moves.`
    : `${name} needs no gym equipment, at most a wall, a chair or the like.`;
}

function list({ name, rows, meant, turn }: Asked): string {
  const step = /\b(after|next|follows)\b/.test(turn.sentence.text)
    ? 1
    : -Number(/\bbefore\b/.test(turn.sentence.text));
  const lines = (shown: readonly Row[]): string =>
    shown.map(row => `${rows.indexOf(row) + 1}. ${lineOf(row)}`).join('\n');
  if (meant.length === 0) return `${name} has ${counted(rows.length, 'exercise')}:\n${lines(rows)}`;
  const shown = meant.flatMap(row => rows[rows.indexOf(row) + step] ?? []);
  return shown.length > 0
    ? `In ${name}:\n${lines(shown)}`
    : `${meant[0].exercise.name} is the ${step > 0 ? 'last' : 'first'} exercise of ${name}.`;
}

function numbers({ name, working, meant }: Asked): string {
  const total = working.reduce((sum, row) => sum + row.sets, 0);
  const lead = meant.length > 0 ? `In ${name}` : `${name} has ${counted(total, 'working set')}`;
  return `${lead}, as sets × reps or time:\n${bullets((meant.length > 0 ? meant : working).map(lineOf))}`;
}

function load({ name, working, meant, turn }: Asked): string {
  const loaded = (meant.length > 0 ? meant : working).filter(
    row => isLoaded(row.exercise) || row.exercise.implement === 'band',
  );
  if (loaded.length === 0)
    return `${meant.length > 0 ? meant[0].exercise.name : name} needs no added weight.`;
  const known = loaded.flatMap(({ exercise, targetReps }) => {
    const advice = suggestLoad(exercise, targetReps, turn.situation);
    return advice ? `${exercise.name}: ${advice.short}` : [];
  });
  return paragraphs(
    known.length > 0 && `From your log:\n${bullets(known)}`,
    known.length < loaded.length &&
      `${known.length > 0 ? 'For the others, pick' : 'Pick'} a weight that leaves 2 or 3 reps to spare at the end of each set. Start light: if the last reps fly up, go heavier next set, and if your form changes, go lighter. Once you have logged a lift, I will suggest its load.`,
  );
}

/** Calories a minute for a person of 70 kg. */
const BURN = { stretching: [2, 4], lifting: [4, 7], cardio: [6, 11] };

function calories({ name, rows, working }: Asked): string {
  const isCardio = 2 * working.filter(row => row.exercise.isCardio).length >= working.length;
  const rates = BURN[isStretching(rows) ? 'stretching' : isCardio ? 'cardio' : 'lifting'];
  const [least, most] = rates.map(rate => 5 * Math.max(1, Math.round((rate * estimateMinutes(rows)) / 5)));
  return `${name} burns roughly ${least} to ${most} calories for a person of 70 kg (155 lb), and more for a heavier one. I can’t measure it, so take that as a loose guide.`;
}

const ABOUT_ONE: Record<Exclude<Detail<'about'>, 'method' | 'demos' | 'often'>, (asked: Asked) => string> = {
  why,
  muscles,
  gear,
  list,
  numbers,
  load,
  calories,
  length: ({ name, rows }) =>
    `${name} takes about ${counted(estimateMinutes(rows), 'minute')} of sets and rests. Allow a little more for moving between exercises.`,
  suits: ({ name, working, turn }) => verdictOn(name, working, turn.sentence, turn.memory.today),
};

/** These have one answer for all the days of a programme. */
const ABOUT_ALL: Record<'method' | 'demos' | 'often', (days: Asked[]) => string> = {
  method: ([{ subject }]) =>
    formatSentence(subject.brief) ??
    'Go down the list in order, and finish all the sets of one exercise, with the rest shown between them, before you start the next. If you prefer, ask me to make it a circuit or supersets.',
  demos: () =>
    'Tap any exercise on the card for its video and steps, or ask me, as in “how do I do the second one?” Say “make it easier” for simpler moves.',
  often: days => {
    const [{ name, rows }] = days;
    if (days.length > 1)
      return `Do each of the ${days.length} workouts once a week, in order, such as on ${usualWeekdays(days.length)}. Keep to it for 6 to 8 weeks, adding a rep or a little weight as you go.`;
    return isStretching(rows)
      ? `You can do ${name} every day.`
      : `Do ${name} 2 or 3 times a week, with a rest day between, since muscles need about 48 hours to recover. Keep it for 6 to 8 weeks, adding a rep or a little weight as you go.`;
  },
};

function lastChanges(subjects: readonly Subject[], { situation }: Turn): string {
  const changes = subjects.flatMap(subject => {
    const [earlier] = earlierVersions(subject, situation);
    return earlier ? changesBetween(earlier.plan.items, subject.plan.items) : [];
  });
  return changes.length > 0
    ? `From the version before:\n${bullets(changes)}`
    : 'I have changed nothing in it.';
}

function targetsIn(sentence: Sentence, rows: readonly Row[]): Target[] {
  return sentence.marks.flatMap(mark =>
    mark.kind === 'exercise' || mark.kind === 'position' ? (targetOf(mark, sentence, rows) ?? []) : [],
  );
}

/** A question about the workout on screen, a saved plan, or each day of a programme. Every claim is computed from it. */
export function cardAnswer(subjects: readonly Subject[], turn: Turn): Answer {
  if (/\bwhat (did you|have you|has|was)? ?chang/.test(turn.sentence.text))
    return { text: lastChanges(subjects, turn) };
  const days = subjects.map((subject): Asked => {
    const rows = rowsOf(subject.plan.items);
    const meant = unique(targetsIn(turn.sentence, rows).flatMap(target => target.rows)).map(
      index => rows[index],
    );
    return { subject, name: subject.plan.name, rows, working: workingRows(rows), meant, turn };
  });
  const [named] = targetsIn(turn.sentence, []);
  // "Why no bench press?" is about that very move, and not the floor press that stands in for it.
  const isMissed =
    /\bwhy\b.*\b(no|not|didnt|isnt|arent|remov\w+|swap\w*|replac\w+|drop\w*|(take|took|leave|left) out)\b/.test(
      turn.sentence.text,
    );
  const holdsIt = ({ rows, meant }: Asked): boolean =>
    isMissed && named?.mention
      ? meant.some(row => row.exercise === named.mention?.matches[0])
      : (named ? meant : rows).length > 0;
  const concerned = days.filter(holdsIt);
  if (concerned.length === 0) {
    const move = named?.mention?.matches[0];
    const obstacle =
      move && obstacleTo(move, turn.situation.settings.equipment, limitsFor(subjects[0], turn.memory.today));
    if (obstacle)
      return {
        text: `I left out ${move.name}, because it ${reasonAgainst(move, obstacle, turn.situation.settings.equipment)}. Tell me if that has changed.`,
      };
    const where = days.length > 1 ? 'this programme' : days[0].name;
    return {
      text: paragraph(
        `I found no ${named?.label ?? 'exercises'} in ${where}.`,
        named?.mention && `Say “add ${named.label}” if you want that.`,
      ),
    };
  }
  const isAboutWeeks = /\bhow long\b.*\b(follow|stick|run|keep|stay)\b/.test(turn.sentence.text);
  const detail = isAboutWeeks ? 'often' : likeliest(turn.gist.details('about'));
  return {
    shownPlanId: subjects[0].reference.planId,
    text:
      detail === 'method' || detail === 'demos' || detail === 'often'
        ? ABOUT_ALL[detail](concerned)
        : paragraphs(...unique(concerned.map(ABOUT_ONE[detail]))),
  };
}
