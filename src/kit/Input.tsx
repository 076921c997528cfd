import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColor } from './palette';

export type InputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** A bare text input in the theme's colours. Its owner gives it a font, a frame and a sign of focus. */
export function Input({ label, className = '', ...rest }: InputProps): ReactElement {
  const [faint, ember] = [useColor('faint'), useColor('ember')];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={faint}
      cursorColor={ember}
      className={`min-h-11 min-w-0 text-strong web:resize-none web:outline-none ${className}`}
      {...rest}
    />
  );
}
