import { useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { type NumberFault, type NumberRule, numberText, readNumber } from '@/training/numberInput';
import { t } from '@/wording';

type Typing = { text: string; before: number | undefined; isFocused: boolean };

export type NumberFields<Name extends string> = {
  inputOf(name: Name): TextInputProps;
  errorOf(name: Name): string | undefined;
  /** Some field holds text that was refused, so what is stored differs from what is shown. */
  isInvalid: boolean;
};

const LONGEST_NUMBER = 12;

// In a browser selectTextOnFocus waits for a timer, and on a busy page it then selects the first digit typed.
const SELECT_ON_FOCUS: TextInputProps =
  Platform.OS === 'web'
    ? { onFocus: ({ target }) => (target as unknown as HTMLInputElement).select() }
    : { selectTextOnFocus: true };

function faultText(fault: NumberFault, rule: NumberRule): string {
  if (fault === 'negative' && rule.unit) return t('log.fault.negativeWeight');
  if (fault === 'notNumber' && rule.kind === 'decimal') return t('log.fault.notDecimal');
  if (fault !== 'outOfRange' && fault !== 'negative') return t(`log.fault.${fault}`);
  const max = numberText(rule.bounds.max, rule);
  return t('log.fault.outOfRange', { min: rule.bounds.min, max: rule.unit ? `${max} ${rule.unit}` : max });
}

/**
 * Number fields that report each good keystroke. The text stays as typed until the field is left, so "32,"
 * is not rewritten under the thumb. Refused text stays with its error, and the value goes back to what it was:
 * typing 1001 must not leave 100 behind.
 */
export function useNumberFields<Name extends string>(
  rules: Record<Name, NumberRule>,
  values: Partial<Record<NoInfer<Name>, number>>,
  onChange: (name: Name, value: number | undefined) => void,
): NumberFields<Name> {
  const [typed, setTyped] = useState<Partial<Record<Name, Typing>>>({});
  const faultOf = (name: Name): NumberFault | undefined =>
    typed[name] && readNumber(typed[name].text, rules[name]).fault;

  return {
    isInvalid: (Object.keys(typed) as Name[]).some(faultOf),
    errorOf: name => {
      const fault = faultOf(name);
      // An empty field is only a step on the way while it is being typed in.
      return fault && !(fault === 'required' && typed[name]?.isFocused)
        ? faultText(fault, rules[name])
        : undefined;
    },
    inputOf: name => {
      const typing = typed[name];
      const stored = numberText(values[name], rules[name]);
      return {
        // Ticking a set fills an emptied field from its hint.
        value: typing && (typing.text !== '' || faultOf(name)) ? typing.text : stored,
        inputMode: rules[name].kind === 'decimal' ? 'decimal' : 'numeric',
        enterKeyHint: 'done',
        ...SELECT_ON_FOCUS,
        autoComplete: 'off',
        maxLength: LONGEST_NUMBER,
        onChangeText: text => {
          const before = typing ? typing.before : values[name];
          const { value, fault } = readNumber(text, rules[name]);
          setTyped(all => ({ ...all, [name]: { text, before, isFocused: true } }));
          onChange(name, fault ? before : value);
        },
        onBlur: () =>
          setTyped(all => ({ ...all, [name]: faultOf(name) && { ...all[name], isFocused: false } })),
      };
    },
  };
}
