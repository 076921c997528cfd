import type { Focus } from '../brief';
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

/** What a message is about, when code found nothing that it knows in it. */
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

const FOCUS_BY_LABEL = {
  'full body': undefined,
  legs: 'legs',
  arms: 'arms',
  chest: 'chest',
  back: 'back',
  shoulders: 'shoulders',
  abs: 'core',
  cardio: 'cardio',
  stretching: 'mobility',
} as const;

/** The area that such a message hints at, if any. */
export async function focusHintedAt(model: Model, message: string): Promise<Focus | undefined> {
  const answer = await label(model, message, {
    task: 'Label each message',
    labels: Object.keys(FOCUS_BY_LABEL) as (keyof typeof FOCUS_BY_LABEL)[],
    examples: [
      ['shorts season', 'legs'],
      ['before my meeting', 'full body'],
      ['I get winded', 'cardio'],
      ['stiff as a board', 'stretching'],
      ['at home with kids', 'full body'],
    ],
  });
  return FOCUS_BY_LABEL[answer];
}

const REMARKS = {
  'something else': undefined,
  'too easy': 'make it harder',
  'too hard': 'make it easier',
  'too long': 'make it shorter',
} as const;

/** A loose remark about a card, as the plain request that it amounts to. */
export async function remarkAsRequest(model: Model, message: string): Promise<string | undefined> {
  const answer = await label(model, message, {
    task: 'A client comments on a workout. Label each comment',
    labels: Object.keys(REMARKS) as (keyof typeof REMARKS)[],
    examples: [
      ['a toddler could manage this', 'too easy'],
      ['my dog is barking', 'something else'],
      ['I would not survive that', 'too hard'],
      ['I do not have all day', 'too long'],
      ['looks lovely', 'something else'],
    ],
  });
  return REMARKS[answer];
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
