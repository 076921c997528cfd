import type { Sentence } from '../language/sentence';
import { lazy } from '../lists';
import { type Hit, searchOver } from './retrieval';
import { TRAINING_NOTES, type TrainingNote } from './trainingNotes';

const search = lazy(() => searchOver(TRAINING_NOTES, note => [note.about, ...note.asks]));

/** One rare word, or several common ones. */
const LEAST_SCORE = 3;

/** Aching muscles a day or two after training, as against pain during a move. */
export function isAboutSoreness({ text, marks }: Sentence): boolean {
  const isInAJoint = marks.some(mark => mark.kind === 'body' && mark.role === 'hurting' && mark.joint);
  return (
    /\bdoms\b/.test(text) ||
    (!isInAJoint &&
      /\b(sore\w*|achy|aching|aches?|stiff|wrecked|dead|killing|ruined|destroyed|waddl\w+|barely (sit|walk)|cant (sit|walk))\b/.test(
        text,
      ) &&
      /\b(yesterdays?|next day|days? (after|later|ago)|day after|this morning|still|since|morning after)\b/.test(
        text,
      ))
  );
}

export function findNotes(sentence: Sentence): Hit<TrainingNote>[] {
  return search()(isAboutSoreness(sentence) ? 'soreness normal after workout' : sentence.text).filter(
    hit => hit.score >= LEAST_SCORE,
  );
}
