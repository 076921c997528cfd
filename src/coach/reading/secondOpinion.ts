import type { Mark } from '../language/roles';
import type { Sentence } from '../language/sentence';
import { soundsNegative } from '../model/label';
import type { Model } from '../model/model';

const MOST_QUESTIONS = 2;
const PLAINLY_WANTED =
  /\b(with|include|including|add|love|like|want|plus|sure|must|start|finish|give|do|only|just|have|got|use|using|for|and|to|put|move|swap|replace|change|make|of|on|in|around)\b/;
const PLAIN_WORDS = new Set(
  'a an the and then or only of for with in on at to is are be as my me i please today workout session day routine plan first last too well each there should sets reps out instead version minutes'.split(
    ' ',
  ),
);

/** A move or gear with something said of it that code could not read: "squats are cancelled". */
function isInDoubt(mark: Mark): boolean {
  const isNamed = (mark.kind === 'exercise' || mark.kind === 'gear') && mark.role === 'wanted';
  return (
    isNamed &&
    !PLAINLY_WANTED.test(mark.before) &&
    `${mark.before} ${mark.after}`.split(' ').some(word => /^[a-z]{3,}$/.test(word) && !PLAIN_WORDS.has(word))
  );
}

/** The sentence with what the model hears as refusals. People turn a move down in more ways than a list can hold. */
export async function withRefusalsHeard(sentence: Sentence, model: Model): Promise<Sentence> {
  const refused: Mark[] = [];
  for (const mark of sentence.marks.filter(isInDoubt).slice(0, MOST_QUESTIONS)) {
    const clause = [mark.before, ...sentence.words.slice(mark.start, mark.end), mark.after].join(' ');
    if (await soundsNegative(model, clause)) refused.push(mark);
  }
  return refused.length === 0
    ? sentence
    : {
        ...sentence,
        marks: sentence.marks.map(mark => (refused.includes(mark) ? { ...mark, role: 'refused' } : mark)),
      };
}
