import type { Limits } from '../brief';
import { marksOf } from '../language/sentence';
import { without } from '../lists';
import { limitChips } from '../planning/describe';
import { isLoaded } from '../planning/dose';
import { readLimits } from '../reading/readLimits';
import type { Answer, Turn } from '../turn';
import { listed, paragraph, paragraphs } from '../words';
import { easierVersions } from './otherVersions';

export const quotedChips = (chips: readonly string[]): string => listed(chips.map(chip => `“${chip}”`));

export function liftedSentence(before: Limits, after: Limits): string | undefined {
  const lifted = without(limitChips(before), limitChips(after));
  return lifted.length > 0 ? `I’ve lifted ${quotedChips(lifted)}.` : undefined;
}

/** The reply to a message that only states a limit, or lifts one. */
export function limitsNoted(turn: Turn): Answer {
  const { sentence, memory } = turn;
  const after = readLimits(sentence, memory.today, 'today');
  const added = without(limitChips(after), limitChips(memory.today));
  const lifted = liftedSentence(memory.today, after);
  const isSore = sentence.marks.some(mark => mark.role === 'hurting');
  const tooHard = marksOf(sentence, 'exercise', 'refused').find(mark => /\bcant\b/.test(mark.before))?.mention
    .matches[0];
  const ladder =
    tooHard && !isSore && !isLoaded(tooHard) && !tooHard.isCardio ? easierVersions(tooHard, turn) : undefined;
  const noted = paragraph(
    added.length > 0 && `Noted: ${quotedChips(added)}. I’ll plan around that; tell me when it changes.`,
    lifted,
    added.length === 0 && !lifted && 'Noted.',
    isSore &&
      'Gentle movement usually helps, so long as it does not hurt. If pain is sharp or lasts more than a week or two, see a doctor or physiotherapist.',
    !ladder && 'What would you like to train?',
  );
  return { ...ladder, text: paragraphs(noted, ladder?.text) };
}

export function limitsKnown(limits: Limits): string {
  const chips = limitChips(limits);
  return chips.length > 0
    ? `I am planning around ${quotedChips(chips)}. Tell me when any of that changes, or say “forget my limits”.`
    : 'I have no limits noted for you. Tell me of any, such as a bad knee or a move that you dislike, and I’ll remember them.';
}
