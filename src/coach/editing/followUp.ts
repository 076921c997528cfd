import type { ChatMessage } from '@/training/records';
import { outlineOf, parseSentence } from '../language/sentence';

const JUST_MORE_OF_THE_SAME =
  /^((oh|and|also|same for|ditto|,) )+(the )?(EXERCISE|POSITION)( too| as well| please| \.)*$|^(the )?(EXERCISE|POSITION) (too|as well)( \.)?$/;
const VERB_BY_CHANGE = new Map(Object.entries({ Removed: 'remove', Swapped: 'swap', Added: 'add' }));

/** "And the flyes too" does again what the last edit did. */
export function withVerbCarriedOver(message: string, chat: readonly ChatMessage[]): string {
  const verb = VERB_BY_CHANGE.get(chat.at(-1)?.card?.changes[0]?.split(' ')[0] ?? '');
  return verb && JUST_MORE_OF_THE_SAME.test(outlineOf(parseSentence(message)))
    ? `${verb} ${message.replace(/^(\W*(oh|and|also|same for|ditto)\b)+/i, '')}`
    : message;
}
