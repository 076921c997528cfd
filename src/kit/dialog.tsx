import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button, type ButtonKind } from './Button';
import { useKitLabels } from './labels';
import { useOverlay } from './overlays';
import { Text } from './Text';

type Choice<Value> = { value: Value; label: string; kind?: ButtonKind };
type Question<Value> = {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
  cancelLabel?: string;
};
type OpenQuestion = Question<string> & { answer: (value?: string) => void };

export const useOpenQuestion = create<{ question?: OpenQuestion }>(() => ({}));

/** Resolves to the chosen value, or undefined on Cancel. A new question cancels the one on screen. */
export function choose<const Value extends string>(question: Question<Value>): Promise<Value | undefined> {
  useOpenQuestion.getState().question?.answer();
  return new Promise(resolve => {
    const answer = (value?: string): void => {
      useOpenQuestion.setState({ question: undefined });
      resolve(value as Value | undefined);
    };
    useOpenQuestion.setState({ question: { ...question, answer } });
  });
}

type Confirmation = Omit<Question<string>, 'choices'> & { confirmLabel: string; danger?: boolean };

export async function confirm({ confirmLabel, danger, ...question }: Confirmation): Promise<boolean> {
  const choices = [{ value: 'yes', label: confirmLabel, kind: danger ? 'danger' : 'accent' }] as const;
  return (await choose({ ...question, choices })) === 'yes';
}

/** Drawn in the app's own window: iOS cannot open a share sheet or picker while a native modal is closing. */
export function DialogHost(): ReactElement | null {
  const labels = useKitLabels();
  const { question } = useOpenQuestion();
  useOverlay(question !== undefined, () => question?.answer());
  if (!question) return null;

  const { title, message, choices, cancelLabel = labels.cancel, answer } = question;
  const isPair = choices.length === 1;
  const width = isPair ? 'max-w-full grow' : '';
  return (
    <View className="absolute inset-0 items-center justify-center px-6 py-14">
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-scrim" onPress={() => answer()} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => answer()}
        className="max-h-full w-full max-w-96 rounded-hero bg-panel shadow-float"
      >
        <ScrollView contentContainerClassName="gap-2 p-6">
          <Text variant="title" role="heading" aria-level={1}>
            {title}
          </Text>
          {message ? <Text tone="soft">{message}</Text> : null}
          <View className={`mt-4 gap-2 ${isPair ? 'flex-row-reverse flex-wrap' : ''}`}>
            {choices.map(({ value, label, kind }, index) => (
              <Button
                key={value}
                label={label}
                kind={kind ?? (index === 0 ? 'accent' : 'outline')}
                className={width}
                onPress={() => answer(value)}
              />
            ))}
            <Button
              label={cancelLabel}
              kind={isPair ? 'outline' : 'plain'}
              className={width}
              onPress={() => answer()}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
