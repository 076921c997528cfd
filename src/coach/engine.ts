export const GENERATION_LIMITS = { maxTokens: 800, timeoutMs: 90_000 } as const;

export type EngineMessage = { role: 'user' | 'assistant'; content: string };

export type GenerateOptions = {
  maxTokens: number;
  timeoutMs: number;
  /** GBNF. An engine without grammars may ignore it: the coach checks every output. */
  grammar?: string;
  /** Defaults to 0, which always takes the likeliest token. */
  temperature?: number;
  seed?: number;
  /** Called with all the text so far. */
  onText?: (text: string) => void;
};

export type Generation = {
  text: string;
  ending: 'done' | 'stopped' | 'tokenLimit' | 'timeout' | 'error';
  /** Prompt tokens really computed, not those reused from the call before. */
  promptTokens: number;
  outputTokens: number;
};

export type CoachEngine = {
  /** Never rejects: a failure is an ending. Calls run one at a time, in order. */
  generate(
    messages: readonly EngineMessage[],
    systemPrompt: string,
    options: GenerateOptions,
  ): Promise<Generation>;
  /** Ends the running call and every queued one. */
  stop(): void;
  /** Loads the model if need be. False when it is missing or corrupt, or memory is short. */
  isAvailable(): Promise<boolean>;
  /** Reads the system prompt while the trainee types, so that the next call computes only its messages. */
  readAhead?(systemPrompt: string): Promise<void>;
};
