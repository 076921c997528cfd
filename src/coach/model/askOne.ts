import type { Model } from './model';
import { quoted } from './prompts';

/** One small question with a closed set of answers. Code's own guess goes first. Undefined when the engine strays from them. */
export async function askOne<Option extends string>(
  model: Model,
  message: string,
  question: string,
  options: readonly Option[],
): Promise<Option | undefined> {
  const content = [`Trainee: ${quoted(message)}`, question, ...options.map(option => `- ${option}`)].join(
    '\n',
  );
  const answer = await model.fill([{ role: 'user', content }], [options]);
  return options.find(option => option === answer.trim());
}
