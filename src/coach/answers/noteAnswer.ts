import type { Sentence } from '../language/sentence';
import { lazy } from '../lists';
import { type Hit, searchOver } from './retrieval';
import { TRAINING_NOTES, type TrainingNote } from './trainingNotes';

const search = lazy(() => searchOver(TRAINING_NOTES, note => [note.about, ...note.asks]));

/** One rare word, or several common ones. */
const LEAST_SCORE = 3;

export function findNotes({ text }: Sentence): Hit<TrainingNote>[] {
  return search()(text).filter(hit => hit.score >= LEAST_SCORE);
}
