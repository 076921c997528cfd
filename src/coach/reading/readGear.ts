import { GEAR, type Gear, type Limits } from '../brief';
import type { Mark } from '../language/roles';
import { marksOf, onlyListIn, type Sentence, wordsOfMark } from '../language/sentence';
import { overlaps, unique, without } from '../lists';
import { type Reach, FOR_NOW } from './reach';

const OWNS = /\b(have|got|own|bought|has|theres)\b/;
type GearLimits = Pick<Limits, 'onlyGear' | 'missingGear'>;

/** "A barbell but no rack" leaves the lifts that start from the floor. */
export function lacksOnlyTheRack(sentence: Sentence): boolean {
  const barbells = (role: Mark['role']): Mark[] =>
    marksOf(sentence, 'gear', role).filter(mark => mark.gear.join() === 'barbell');
  return (
    barbells('wanted').length > 0 &&
    barbells('refused').some(mark => /rack/.test(wordsOfMark(sentence, mark)))
  );
}

function hasEverything(sentence: Sentence): boolean {
  const isAtGym =
    marksOf(sentence, 'gym', 'wanted').some(mark => !mark.machine) &&
    marksOf(sentence, 'anyGear', 'refused').length === 0;
  return (
    isAtGym ||
    /\bim (back home|home again)( now| again)?( \.)?$/.test(sentence.text) ||
    marksOf(sentence, 'anyGear', 'wanted', 'fine').some(mark =>
      /\b(all|full|have|got|with|use|add)\b/.test(mark.before),
    )
  );
}

function hasNothing(sentence: Sentence): boolean {
  return (
    marksOf(sentence, 'anyGear', 'refused').length > 0 ||
    marksOf(sentence, 'gym', 'refused').some(
      mark => !mark.machine && !/\b(packed|busy|full|rammed)\b/.test(mark.after),
    ) ||
    (marksOf(sentence, 'bare', 'wanted').length > 0 && !hasEverything(sentence)) ||
    marksOf(sentence, 'gear', 'wanted', 'fine').some(
      mark => mark.gear.length === 0 && !/mat$/.test(wordsOfMark(sentence, mark)),
    )
  );
}

/** Gear that the message names, or names a move with, is at hand again. */
function gearRestored(sentence: Sentence, { onlyGear, missingGear }: GearLimits): GearLimits {
  if (hasEverything(sentence)) return { onlyGear: undefined, missingGear: [] };
  const implied = marksOf(sentence, 'exercise', 'wanted').flatMap(({ mention }) =>
    GEAR.filter(gear => gear !== 'bench' && mention.name.includes(gear)),
  );
  const atHand = [...marksOf(sentence, 'gear', 'wanted', 'fine').flatMap(mark => mark.gear), ...implied];
  return {
    onlyGear: onlyGear && unique([...onlyGear, ...atHand]),
    missingGear: without(missingGear, atHand),
  };
}

export function gearAfter(sentence: Sentence, earlier: GearLimits, reach: Reach): GearLimits {
  const { text } = sentence;
  const kept = gearRestored(sentence, earlier);
  if (reach === 'lasting' && (!OWNS.test(text) || FOR_NOW.test(text))) return kept;

  const marks = marksOf(sentence, 'gear', 'wanted', 'fine');
  const only = onlyListIn(marks, sentence);
  const isOwned = (mark: Mark): boolean => /\b(have|got|own|bought)( \S+){0,2}$/.test(mark.before);
  const named = marks
    .filter(mark => only.length === 0 || only.includes(mark) || isOwned(mark) || mark.gear.join() === 'bench')
    .flatMap(mark => mark.gear);
  const isBare = hasNothing(sentence);
  const isExclusive =
    isBare || only.length > 0 || (marks.length > 0 && /\b(thats (it|all)|nothing else)\b/.test(text));
  const setsThisWorkout =
    reach === 'workout' &&
    without(named, ['bench', 'roller', 'strap']).length > 0 &&
    !/\b(also|too|as well|now have|bought|got myself)\b/.test(text);
  // "Dumbbells only" is about weights and leaves the bench; "I only have dumbbells" does not.
  const listsAll = marks.some(mark => /mat$/.test(wordsOfMark(sentence, mark)));
  const losesBench =
    isBare || ((isExclusive || listsAll) && OWNS.test(text)) || earlier.onlyGear?.includes('bench') === false;
  const bench: Gear[] = !losesBench && overlaps(named, ['dumbbell', 'barbell', 'smith']) ? ['bench'] : [];
  return {
    onlyGear: isExclusive || setsThisWorkout ? unique([...named, ...bench]) : kept.onlyGear,
    missingGear: unique([
      ...kept.missingGear,
      ...marksOf(sentence, 'gear', 'refused').flatMap(mark =>
        lacksOnlyTheRack(sentence) && mark.gear.join() === 'barbell' ? [] : mark.gear,
      ),
    ]),
  };
}
