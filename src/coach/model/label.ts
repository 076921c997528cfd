import type { EngineMessage } from '../engine';
import type { Model } from './model';
import { oneLine } from './prompts';

type Labelling<Label extends string> = {
  task: string;
  /** The first is code's own answer. */
  labels: readonly Label[];
  examples: readonly (readonly [message: string, label: Label])[];
};

/** Examples go as earlier turns of a chat. Listed in one message, they taught a small model nothing. */
async function label<Label extends string>(
  model: Model,
  message: string,
  { task, labels, examples }: Labelling<Label>,
): Promise<Label> {
  const turns = examples.flatMap(([example, answer], index): EngineMessage[] => [
    { role: 'user', content: index === 0 ? `${task}: ${labels.join(', ')}.\n${example}` : example },
    { role: 'assistant', content: answer },
  ]);
  const answer = await model.fill([...turns, { role: 'user', content: oneLine(message) }], [labels]);
  return labels.find(known => known === answer.trim()) ?? labels[0];
}

/** What a message is about, where the reader is in doubt. */
export function kindOf(model: Model, message: string): Promise<'other' | 'workout' | 'medical'> {
  return label(model, message, {
    task: 'Label each message',
    labels: ['other', 'workout', 'medical'],
    examples: [
      ['put me to work', 'workout'],
      ['what is 2+2', 'other'],
      ['my face is numb', 'medical'],
      ['find a recipe', 'other'],
    ],
  });
}

export async function soundsNegative(model: Model, clause: string): Promise<boolean> {
  const answer = await label(model, clause, {
    task: 'Label the sentiment of each message',
    labels: ['positive', 'negative'],
    examples: [
      ['dips are a must', 'positive'],
      ['dips can take a hike', 'negative'],
      ['my bands went missing', 'negative'],
      ['time for some swings', 'positive'],
    ],
  });
  return answer === 'negative';
}
