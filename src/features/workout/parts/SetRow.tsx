import { memo, type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { haptic } from '@/device/haptics';
import { FieldError, Icon, Tap, Text } from '@/kit';
import { SetCells, SetErrors, useSetFields } from '@/shared/SetCells';
import { changeWorkout } from '@/state/workout';
import type { SetLog } from '@/training/records';
import { recordsWork, type SetField, type SetValues } from '@/training/setFields';
import type { WeightUnit } from '@/training/units';
import { editSet, filledFrom, type SetPlace, tickSet, untickSet } from '@/training/workout';
import { t } from '@/wording';

type SetRowProps = {
  set: SetLog;
  place: SetPlace;
  exercise: string;
  fields: readonly SetField[];
  hint: SetValues;
  unit: WeightUnit;
  isCurrent: boolean;
};

const LOOKS = {
  done: {
    row: 'border-transparent bg-goodWash',
    tick: 'border-good bg-good',
    mark: 'onFill',
    number: 'good',
  },
  current: { row: 'border-ember', tick: 'border-ember bg-emberWash', mark: 'emberText', number: 'emberText' },
  later: { row: 'border-transparent', tick: 'border-edge', mark: 'edge', number: 'faint' },
} as const;

/** The place, fields and hint are worked out afresh for each render, so they are compared by content. */
function isSameRow(before: SetRowProps, after: SetRowProps): boolean {
  return (Object.keys(after) as (keyof SetRowProps)[]).every(prop => shallow(before[prop], after[prop]));
}

export const SetRow = memo(Row, isSameRow);

function Row({ set, place, exercise, fields, hint, unit, isCurrent }: SetRowProps): ReactElement {
  const inputs = useSetFields(set, unit, values => changeWorkout(session => editSet(session, place, values)));
  const [wasRefused, setRefused] = useState(false);
  const number = place.setIndex + 1;
  const setName = t('log.setName', { number, exercise });
  const isEmpty = !recordsWork(filledFrom(set, hint));
  const look = LOOKS[set.done ? 'done' : isCurrent ? 'current' : 'later'];

  const toggle = (): void => {
    if (set.done) {
      haptic('select');
      changeWorkout(session => untickSet(session, place));
    } else if (inputs.isInvalid || isEmpty) {
      haptic('error');
      setRefused(true);
    } else if (changeWorkout(session => tickSet(session, place, hint, new Date().toISOString()))) {
      haptic('step');
      Keyboard.dismiss();
    }
  };

  return (
    <View className={`gap-1 rounded-field border-2 p-1 ${look.row}`}>
      <View className="flex-row items-center gap-1.5">
        <Text variant="label" tone={look.number} aria-hidden className="min-w-6 text-center tabular-nums">
          {number}
        </Text>
        <SetCells
          fields={fields}
          inputs={inputs}
          unit={unit}
          setName={setName}
          hint={hint}
          isDone={set.done}
        />
        <Tap
          role="checkbox"
          label={t('workout.tick', { set: setName })}
          aria-checked={set.done}
          onPress={toggle}
          className={`size-11 items-center justify-center rounded-full border-[1.5px] ${look.tick}`}
        >
          <Icon name="check" bold tone={look.mark} />
        </Tap>
      </View>
      <SetErrors fields={fields} inputs={inputs} />
      {wasRefused && isEmpty && !inputs.isInvalid && <FieldError message={t('workout.needsValue')} />}
    </View>
  );
}
