import type { CoachEngine } from '@/coach/engine';

const LITERAL = '"(?:[^"\\\\]|\\\\.)*"';
const FIRST_OF_EACH = new RegExp(`\\((${LITERAL})(?: \\| ${LITERAL})*\\)|(${LITERAL})`, 'g');

/** Takes code's top-ranked choice wherever the model would choose, to show what the model adds. */
export const noModelEngine: CoachEngine = {
  async generate(_messages, _systemPrompt, { grammar = '' }) {
    const text = [...grammar.matchAll(FIRST_OF_EACH)].map(([, choice, fixed]) => JSON.parse(choice ?? fixed) as string).join('');
    return { text, ending: 'done', promptTokens: 0, outputTokens: 0 };
  },
  stop() {},
  isAvailable: async () => true,
};
