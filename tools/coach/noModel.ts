import type { CoachEngine } from '@/coach/engine';
import { firstChoiceOf } from '@/coach/model/grammar';

/** Takes code's top-ranked choice wherever the model would choose, to show what the model adds. */
export const noModelEngine: CoachEngine = {
  generate: async (_messages, _systemPrompt, { grammar = '' }) => ({
    text: firstChoiceOf(grammar),
    ending: 'done',
    promptTokens: 0,
    outputTokens: 0,
  }),
  stop() {},
  isAvailable: async () => true,
};
