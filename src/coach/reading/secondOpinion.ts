import type { Mark } from '../language/roles';
import { hasUnreadWordsNear, type Sentence } from '../language/sentence';
import { soundsNegative } from '../model/label';
import type { Turn } from '../turn';
import { roleOdds } from '../reader/gist';

const MOST_QUESTIONS = 2;
const MAY_BE_REFUSED = 0.15;

/** Asks the model about each move that stands as wanted though the reader has its doubts. Of gear, it judged badly. */
export async function withRefusalsHeard(sentence: Sentence, { model, gist }: Turn): Promise<Sentence> {
  const isInDoubt = (mark: Mark): boolean =>
    mark.kind === 'exercise' &&
    mark.role === 'wanted' &&
    hasUnreadWordsNear(mark, sentence) &&
    roleOdds(mark, gist).refused > MAY_BE_REFUSED;
  const refused: Mark[] = [];
  for (const mark of sentence.marks.filter(isInDoubt).slice(0, MOST_QUESTIONS)) {
    const clause = [mark.before, ...sentence.words.slice(mark.start, mark.end), mark.after].join(' ');
    if (await soundsNegative(model, clause)) refused.push(mark);
  }
  return {
    ...sentence,
    marks: sentence.marks.map(mark => (refused.includes(mark) ? { ...mark, role: 'refused' } : mark)),
  };
}
