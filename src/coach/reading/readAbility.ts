import type { Mark } from '../language/roles';
import { marksOf, type Sentence } from '../language/sentence';

const NONE_YET =
  /\b(my|her|his|a) first( ever| proper| full| strict| real| unassisted)*$|\b(work|build)(ing)? (up to|towards?)( an?| my)?$|\blearn (how )?to do( an?)?$/;
const CANNOT = /\bcant (even )?(do|manage) (even )?(one|any|a single one)\b/;
const CAN_DO =
  /\b(?:can (?:only |barely |just |currently )?(?:do|manage|get)|max(?: is| out at)?|stuck (?:at|on))(?: only| about| like| maybe)? (one|\d\d?)\b(?! (?:minutes|kg|lb|days?|x|sets|exercises|hours)\b)/;

/** The most reps of a move that the trainee says they can do: "my first pull-up", "I can only do 5". */
export function readAbility(move: Mark, sentence: Sentence): number | undefined {
  if (NONE_YET.test(move.before) || isBuiltUpTo(move, sentence)) return 0;
  const said = CAN_DO.exec(sentence.text) ?? CANNOT.exec(sentence.text);
  if (!said) return undefined;
  const end = sentence.text.slice(0, said.index + said[0].length).split(' ').length;
  const moves = marksOf(sentence, 'exercise');
  const meant = moves.find(mark => mark.start === end) ?? moves.findLast(mark => mark.end <= end);
  if (meant?.start !== move.start) return undefined;
  return CANNOT.test(said[0]) ? 0 : Number(said[1].replace('one', '1'));
}

/** "I can't do push-ups" of a move that has easier versions, with no word of pain. */
export function isTooHard(mark: Mark): boolean {
  const move = mark.kind === 'exercise' ? mark.mention.matches[0] : undefined;
  return (
    mark.role === 'refused' &&
    ['chestPress', 'verticalPull', 'dip'].includes(move?.pattern ?? '') &&
    move?.implement === 'none' &&
    /\b(cant|unable to|not able to|struggle (to|with))( (even|do|manage|an?|one|any|single|proper|real))*$/.test(
      mark.before,
    )
  );
}

/** "I can't do a push-up, help me build up to one" wants the move that it turns down. */
export function isBuiltUpTo(mark: Mark, { text }: Sentence): boolean {
  return isTooHard(mark) && /\b((build|work)(ing)? (me )?up|get there|get (to )?one|learn)\b/.test(text);
}
