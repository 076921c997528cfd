import type { Exercise } from '@/catalog/exercise';
import type { Plan } from '@/training/records';
import { NO_LIMITS } from '../brief';
import type { EditReading } from '../editing/readEdits';
import type { Subject } from '../editing/subject';
import { sameLimits } from '../memory';
import type { Turn } from '../turn';
import type { Cues } from './cues';
import { readLimits } from './readLimits';

export type Intent =
  | { kind: 'say'; text: string }
  /** `isGuess` when nothing asked for a workout and much of the message went unread. */
  | { kind: 'plan'; isGuess?: boolean }
  /** A new workout in place of a card, keeping its time and limits. */
  | { kind: 'replan'; subject: Subject }
  | { kind: 'edit'; subject: Subject; reading: EditReading }
  | { kind: 'undo' }
  | { kind: 'whichPlan'; plans: readonly Plan[] }
  | { kind: 'form'; exercises: Exercise[] }
  | { kind: 'history'; exercises: Exercise[] }
  | { kind: 'question' }
  | { kind: 'remember' }
  /** Code could not tell, so the model is asked. */
  | { kind: 'unclear' };

export type Reading = Pick<Turn, 'message' | 'sentence' | 'situation' | 'memory'> & {
  cues: Cues;
  card?: Subject;
};

export type Rule = (reading: Reading) => Intent | undefined | false;

export const STATES_A_LIMIT =
  /\b(remember|(keep|bear) (that|this|it)? ?in mind|fyi|so you know|note that|for (the )?(future|record)|from now on|going forward|heads up|by the way|btw|should (know|mention)|be aware)\b/;

export function changesLimits({ sentence, memory }: Reading): boolean {
  return (
    !sameLimits(readLimits(sentence, NO_LIMITS, 'workout'), NO_LIMITS) ||
    !sameLimits(readLimits(sentence, memory.today, 'today'), memory.today)
  );
}
