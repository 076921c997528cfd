import { foldText } from '@/catalog/nameTokens';
import { SHORTHAND } from '../vocabulary/shorthand';
import { isKnownWord } from './spelling';

const FEWEST_WORDS = 3;

/** Whether few of the words are English. Correcting their spelling would turn them into a request that nobody made. */
export function isForeign(message: string): boolean {
  const words = foldText(message).match(/\p{L}{2,}/gu) ?? [];
  const known = words.filter(word => SHORTHAND.has(word) || isKnownWord(word));
  const isOtherScript = words.length > 0 && !/[a-z]/.test(words.join(''));
  return isOtherScript || (words.length > FEWEST_WORDS && known.length < words.length / 4);
}
