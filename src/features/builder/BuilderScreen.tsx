import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { haptic } from '@/device/haptics';
import {
  Button,
  confirm,
  EmptyState,
  Field,
  IconButton,
  LIST_PROPS,
  showToast,
  StackPage,
  SwitchRow,
} from '@/kit';
import { planSizeText } from '@/shared/planText';
import type { ScreenProps } from '@/shell/routes';
import {
  changeDraft,
  dropDraftIfUnchanged,
  saveDraftAsPlan,
  useDraft,
  useHasUnsavedDraft,
} from '@/state/draft';
import { useSettings } from '@/state/settings';
import { requestWorkout } from '@/state/workout';
import { type DraftRow, EMPTY_DRAFT, itemsOf, withRowMoved } from '@/training/draft';
import { PLAN_LIMITS } from '@/training/limits';
import { t } from '@/wording';
import { DraftRowCard, LIFT_MS } from './parts/DraftRowCard';

export function BuilderScreen({ navigation }: ScreenProps<'Builder'>): ReactElement {
  const draft = useDraft();
  const isUnsaved = useHasUnsavedDraft();
  const { equipment } = useSettings();
  const list = useRef<FlatList<DraftRow>>(null);
  const [invalidKeys] = useState(() => new Set<number>());
  // Until a row is lifted, a drag belongs to scrolling and to the swipe back.
  const [dragGesture] = useState(() => Gesture.Pan().activateAfterLongPress(LIFT_MS + 20));
  const [isNameAsked, setNameAsked] = useState(false);
  const name = draft.name.trim();
  const isEmpty = draft.rows.length === 0;
  useEffect(() => navigation.addListener('beforeRemove', dropDraftIfUnchanged), [navigation]);

  const areFieldsGood = (): boolean => {
    if (invalidKeys.size === 0) return true;
    haptic('error');
    showToast(t('builder.fixFields'), { isError: true });
    return false;
  };
  const save = (): void => {
    if (name === '') {
      haptic('error');
      setNameAsked(true);
      list.current?.scrollToOffset({ offset: 0 });
    } else if (areFieldsGood() && saveDraftAsPlan()) {
      haptic('success');
      showToast(t('builder.saved', { name }));
      navigation.popTo('Tabs', { screen: 'Plans' });
    }
  };
  const start = (): void => {
    if (areFieldsGood())
      requestWorkout({ name: name || t('workout.unnamed'), items: itemsOf(draft), planId: draft.planId });
  };
  const discard = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('builder.discardTitle'),
      message: t('builder.discardMessage'),
      confirmLabel: t('builder.discardConfirm'),
      danger: true,
    });
    if (isSure && changeDraft(() => EMPTY_DRAFT)) navigation.goBack();
  };

  const addButton = (
    <Button
      kind={isEmpty ? 'accent' : 'tint'}
      icon="add"
      label={t('builder.add')}
      onPress={() => navigation.navigate('ExercisePicker', { purpose: 'builder' })}
    />
  );

  return (
    <StackPage
      hasList
      title={t(draft.planId ? 'builder.editTitle' : 'builder.newTitle')}
      caption={isEmpty ? undefined : planSizeText(itemsOf(draft))}
      action={
        isUnsaved ? <IconButton icon="delete" label={t('builder.discard')} onPress={discard} /> : undefined
      }
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            kind="outline"
            label={t('common.save')}
            disabled={isEmpty}
            onPress={save}
            className="grow"
          />
          <Button label={t('common.start')} disabled={isEmpty} onPress={start} className="grow" />
        </View>
      }
    >
      <ReorderableList
        {...LIST_PROPS}
        ref={list}
        data={draft.rows}
        keyExtractor={row => String(row.key)}
        onReorder={({ from, to }) => changeDraft(current => withRowMoved(current, from, to))}
        panGesture={dragGesture}
        renderItem={({ item, index }) => (
          <DraftRowCard
            row={item}
            position={index}
            isLast={index === draft.rows.length - 1}
            owned={equipment}
            invalidKeys={invalidKeys}
          />
        )}
        ListHeaderComponent={
          <View className="py-4">
            <Field
              label={t('builder.name')}
              placeholder={t('builder.namePlaceholder')}
              value={draft.name}
              maxLength={PLAN_LIMITS.nameLength.max}
              enterKeyHint="done"
              error={isNameAsked && name === '' ? t('builder.nameMissing') : undefined}
              onChangeText={text => changeDraft(current => ({ ...current, name: text }))}
            />
          </View>
        }
        ListFooterComponent={
          isEmpty ? (
            <EmptyState
              icon="addToList"
              title={t('builder.emptyTitle')}
              message={t('builder.emptyMessage')}
              action={addButton}
            />
          ) : (
            <View className="gap-4">
              {addButton}
              <SwitchRow
                bare
                icon="star"
                label={t('builder.asFavorites')}
                value={draft.kind === 'favorites'}
                onChange={isOn => changeDraft(current => ({ ...current, kind: isOn ? 'favorites' : 'plan' }))}
              />
            </View>
          )
        }
      />
    </StackPage>
  );
}
