import type { Exercise } from '@/catalog/exercise';
import type { Template } from './grammar';
import type { Model } from './model';
import { quoted } from './prompts';

/**
 * Has the model fill each place from its short list. It writes names alone: code sets the numbers and notes, which
 * a small model does worse and which would be most of the tokens.
 */
export function choosePlan(
  model: Model,
  message: string,
  places: readonly (readonly Exercise[])[],
  onText: (text: string) => void,
): Promise<string> {
  const names = places.map(place => place.map(exercise => exercise.name));
  const open = names.filter(place => place.length > 1).map(place => place.join(' | '));
  const content = [`Request: ${quoted(message)}`, 'Pick the best fit from each line.', ...open].join('\n');
  const template: Template = [
    '{"items":[',
    ...names.flatMap((place, index) => [
      `${index > 0 ? ',' : ''}{"exerciseName":`,
      place.map(name => JSON.stringify(name)),
      '}',
    ]),
    ']}',
  ];
  return model.fill([{ role: 'user', content }], template, onText);
}
