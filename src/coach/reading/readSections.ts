import type { Mark } from '../language/roles';
import { type MarkOf, marksOf, type Sentence } from '../language/sentence';

export const SECTION_MINUTES = 3;

const ADDED_ON =
  /\b(with|and|plus|then|include|including|add|followed by|finish\w*|end|ending|start\w*|begin|also)\b/;

export const isBeside = (first: Mark, second: Mark): boolean =>
  first.end === second.start || second.end === first.start;

/** "Warm-up before a run" is the workout; "legs with a warm-up" is a part of it. */
export function isWholeWorkout(section: MarkOf<'section'>, sentence: Sentence): boolean {
  if (section.role !== 'wanted' || marksOf(sentence, 'section').length > 1) return false;
  const others = sentence.marks.filter(
    mark =>
      (mark.kind === 'body' && mark.focus && mark.role === 'wanted' && mark.focus !== 'mobility') ||
      (mark.kind === 'exercise' && mark.role === 'wanted'),
  );
  const lead = sentence.words
    .slice(others.findLast(mark => mark.end <= section.start)?.end ?? 0, section.start)
    .join(' ');
  if (others.some(mark => mark.end <= section.start))
    return /^(day)?$/.test(lead) && !/^(included|too|first)/.test(section.after);
  const tail = sentence.words.slice(section.end, others[0]?.start).join(' ');
  return (
    !/\b(workout|session)\b.*\b(with|include|including|plus|and)\b/.test(lead) &&
    !(others.length > 0 && /\b(then|and|first|included|followed|plus)\b|,/.test(tail))
  );
}

export function readSection(sentence: Sentence, name: 'warmUp' | 'coolDown'): number | undefined {
  const mark = marksOf(sentence, 'section').find(({ section }) => section === name);
  if (!mark) return undefined;
  if (mark.role === 'refused' || mark.role === 'elsewhen') return 0;
  return (
    marksOf(sentence, 'minutes').find(
      minutes => isBeside(minutes, mark) && minutes.minutes <= 15 && marksOf(sentence, 'minutes').length > 1,
    )?.minutes ?? SECTION_MINUTES
  );
}

/** "Legs then some stretching" adds stretches to a workout; "leg stretches" is all stretching. */
export function stretchesAreAddedOn(sentence: Sentence): boolean {
  const areas = marksOf(sentence, 'body', 'wanted');
  const stretch = areas.find(mark => mark.focus === 'mobility');
  const trained = [
    ...areas.filter(mark => mark.focus && mark.focus !== 'mobility'),
    ...marksOf(sentence, 'goal', 'wanted').filter(mark => mark.goal !== 'general'),
  ];
  if (!stretch || trained.length === 0 || areas.filter(mark => mark.focus === 'mobility').length > 1)
    return false;
  const previous = trained.findLast(mark => mark.end <= stretch.start);
  const next = trained.find(mark => mark.start >= stretch.end);
  if (previous) return ADDED_ON.test(sentence.words.slice(previous.end, stretch.start).join(' '));
  return /^(and|plus|then)( some)?$/.test(sentence.words.slice(stretch.end, next?.start).join(' '));
}
