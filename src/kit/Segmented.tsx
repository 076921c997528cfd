import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';

type SegmentedProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-recess p-[3px]">
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`flex-1 items-center justify-center rounded-full px-3 ${isChosen ? 'bg-strong' : ''}`}
          >
            <Text variant="label" tone={isChosen ? 'panel' : 'soft'} className="text-center">
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
