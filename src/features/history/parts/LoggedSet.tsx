import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { haptic } from '@/device/haptics';
import { Button, confirm, IconButton, Text } from '@/kit';
import { setText } from '@/shared/logText';
import { SetCells, SetErrors, useSetFields } from '@/shared/SetCells';
import type { SetLog } from '@/training/records';
import { recordsWork, SET_FIELDS, type SetField, type SetValues } from '@/training/setFields';
import type { WeightUnit } from '@/training/units';
import { t } from '@/wording';

type LoggedSetProps = {
  set: SetLog;
  /** Counts done sets only. */
  number: number;
  exercise: string;
  fields: readonly SetField[];
  unit: WeightUnit;
  /** False if it could not be stored. */
  onSave: (values: SetValues) => boolean;
  onDelete: () => void;
};

export function LoggedSet(props: LoggedSetProps): ReactElement {
  const { set, number, exercise, unit, onDelete } = props;
  const [isEditing, setEditing] = useState(false);
  const setName = t('log.setName', { number, exercise });
  if (isEditing) return <SetEditor {...props} setName={setName} onClose={() => setEditing(false)} />;
  return (
    <View className="flex-row items-center border-t border-rule">
      <SetNumber number={number} />
      <Text variant="bodyBold" className="flex-1 py-2 tabular-nums">
        {setText(set, unit)}
      </Text>
      <IconButton
        icon="edit"
        label={t('history.editSet', { set: setName })}
        onPress={() => setEditing(true)}
      />
      <IconButton
        icon="delete"
        label={t('history.deleteSet', { set: setName })}
        onPress={onDelete}
        className="-mr-2"
      />
    </View>
  );
}

function SetNumber({ number }: { number: number }): ReactElement {
  return (
    <Text variant="label" tone="faint" className="min-w-8 pl-1 tabular-nums">
      {number}
    </Text>
  );
}

type SetEditorProps = LoggedSetProps & { setName: string; onClose: () => void };

function SetEditor({ set, number, setName, fields, unit, onSave, onClose }: SetEditorProps): ReactElement {
  const navigation = useNavigation();
  // Only what was typed is saved, so an untouched weight keeps its exact kilograms.
  const [typed, setTyped] = useState<SetValues>({});
  const edited = { ...set, ...typed };
  const inputs = useSetFields(edited, unit, values => setTyped(before => ({ ...before, ...values })));
  // An imported set may hold a value that its exercise has no field for.
  const shown = SET_FIELDS.filter(field => fields.includes(field) || set[field] !== undefined);

  usePreventRemove(Object.keys(typed).length > 0, async ({ data }) => {
    const isSure = await confirm({
      title: t('history.unsavedTitle'),
      confirmLabel: t('history.unsavedConfirm'),
    });
    if (isSure) navigation.dispatch(data.action);
  });

  const save = (): void => {
    Keyboard.dismiss();
    if (inputs.isInvalid || !recordsWork(edited)) haptic('error');
    else if (onSave(typed)) onClose();
  };

  return (
    <View className="gap-2 border-t border-rule py-3">
      <View className="flex-row items-center">
        <SetNumber number={number} />
        <SetCells fields={shown} inputs={inputs} unit={unit} setName={setName} />
      </View>
      <SetErrors fields={shown} inputs={inputs} />
      <View className="flex-row flex-wrap gap-2">
        <Button small kind="outline" label={t('common.cancel')} onPress={onClose} className="grow" />
        <Button
          small
          label={t('common.save')}
          spokenLabel={t('history.saveSet', { set: setName })}
          onPress={save}
          className="grow"
        />
      </View>
    </View>
  );
}
