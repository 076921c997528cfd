import { type CoachEngine, type EngineMessage, type Generation, GENERATION_LIMITS } from '../engine';
import { grammarFor, type Template } from './grammar';

/** Thrown through a turn when a call ends any way but normally. */
export class Interrupted extends Error {
  constructor(readonly ending: Exclude<Generation['ending'], 'done'>) {
    super(`Generation ended: ${ending}`);
  }
}

/** The engine for the length of one turn. Its calls share the turn's 90 seconds and one Stop. */
export type Model = {
  fill(
    messages: readonly EngineMessage[],
    template: Template,
    onText?: (text: string) => void,
  ): Promise<string>;
  stop(): void;
  usage: { promptTokens: number; outputTokens: number };
};

export function modelForTurn(engine: CoachEngine, system: string, now: () => Date): Model {
  const deadline = now().getTime() + GENERATION_LIMITS.timeoutMs;
  const usage = { promptTokens: 0, outputTokens: 0 };
  let isStopped = false;
  return {
    usage,
    stop() {
      isStopped = true;
      engine.stop();
    },
    async fill(messages, template, onText) {
      const timeoutMs = deadline - now().getTime();
      if (isStopped || timeoutMs <= 0) throw new Interrupted(isStopped ? 'stopped' : 'timeout');
      const options = {
        maxTokens: GENERATION_LIMITS.maxTokens,
        timeoutMs,
        grammar: grammarFor(template),
        onText,
      };
      const { text, ending, promptTokens, outputTokens } = await engine.generate(messages, system, options);
      usage.promptTokens += promptTokens;
      usage.outputTokens += outputTokens;
      if (ending !== 'done') throw new Interrupted(ending);
      return text;
    },
  };
}
