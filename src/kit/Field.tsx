import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

type FieldProps = InputProps & {
  /** Replaces the label for a screen reader where the label alone is ambiguous: "Sets, Push-Up". */
  spokenLabel?: string;
  error?: string;
  unit?: string;
};

export function Field(props: FieldProps): ReactElement {
  const { label, spokenLabel, error, unit, className = '', onFocus, onBlur, ...rest } = props;
  const [isFocused, setFocused] = useState(false);
  const outline = isFocused ? 'border-ember' : 'border-edge';
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="caption" tone="soft" aria-hidden className="px-1">
        {label}
      </Text>
      <View
        className={`flex-row items-center gap-1 rounded-field border px-3.5 ${error ? 'border-bad bg-badWash' : `${outline} bg-panel`}`}
      >
        <Input
          label={spokenLabel ?? label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          className="min-h-12 flex-1 py-3 font-medium text-body"
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {unit ? <Text variant="caption">{unit}</Text> : null}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text variant="caption" tone="bad" role="alert" className="px-1">
      {message}
    </Text>
  );
}
