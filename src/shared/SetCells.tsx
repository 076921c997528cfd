import { type ReactElement, useRef, useState } from 'react';
import { Pressable, type TextInput, View } from 'react-native';
import { FieldError, Input, Text, textRoom } from '@/kit';
import { numberText, setRules } from '@/training/numberInput';
import type { SetField, SetValues } from '@/training/setFields';
import type { WeightUnit } from '@/training/units';
import { t } from '@/wording';
import { type NumberFields, useNumberFields } from './useNumberFields';

/** A done set must keep its reps or time. */
export function useSetFields(
  set: SetValues & { done: boolean },
  unit: WeightUnit,
  onChange: (values: SetValues) => void,
): NumberFields<SetField> {
  const rules = setRules(unit);
  const work = (['reps', 'durationSec', 'distanceM'] as const).find(field => set[field] !== undefined);
  if (set.done && work) rules[work].isRequired = true;
  return useNumberFields(rules, set, (field, value) => onChange({ [field]: value }));
}

type SetCellsProps = {
  fields: readonly SetField[];
  inputs: NumberFields<SetField>;
  unit: WeightUnit;
  /** "set 2, Push-Up", for a screen reader. */
  setName: string;
  hint?: SetValues;
  /** The row is tinted, and the cells show it through. */
  isDone?: boolean;
};

/** One sunken cell a value. They stack when large text leaves no room side by side. */
export function SetCells({ fields, ...shared }: SetCellsProps): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap gap-1.5">
      {fields.map(field => (
        <Cell key={field} field={field} {...shared} />
      ))}
    </View>
  );
}

type CellProps = Omit<SetCellsProps, 'fields'> & { field: SetField };

function Cell({ field, inputs, unit, setName, hint, isDone }: CellProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const { onFocus, onBlur, ...inputProps } = inputs.inputOf(field);
  const error = inputs.errorOf(field);
  const resting = isDone ? 'border-transparent' : 'border-transparent bg-recess';
  const surface = isFocused ? 'border-ember bg-panel' : resting;
  return (
    // The unit is part of the target, though not a stop of its own for a screen reader.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      style={textRoom(78)}
      className={`flex-row items-center gap-1 rounded-tile border pr-2 pl-1 ${error ? 'border-bad bg-badWash' : surface}`}
    >
      <Input
        {...inputProps}
        ref={input}
        label={t(`log.spokenField.${field}`, { unit, set: setName })}
        placeholder={numberText(hint?.[field], setRules(unit)[field]) || '–'}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={textRoom(46)}
        className={`p-0 text-right text-heading tabular-nums ${inputProps.value ? 'font-bold' : 'font-regular'}`}
      />
      <Text variant="caption" aria-hidden className="grow">
        {field === 'weightKg' ? unit : t(`log.fieldUnit.${field}`)}
      </Text>
    </Pressable>
  );
}

export function SetErrors({ fields, inputs }: Pick<SetCellsProps, 'fields' | 'inputs'>): ReactElement {
  return (
    <>
      {fields.map(field => {
        const error = inputs.errorOf(field);
        return error && <FieldError key={field} message={`${t(`log.field.${field}`)}: ${error}`} />;
      })}
    </>
  );
}
