import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { findExercise } from '@/catalog/catalog';
import { Icon, Tap, Text, textRoom, type IconName } from '@/kit';
import { t } from '@/wording';
import { equipmentText, exerciseName } from './exerciseText';
import { Thumbnail } from './Thumbnail';

type ExerciseRowProps = {
  exerciseId: string;
  /** Defaults to the category and equipment. */
  caption?: string;
  /** Lines under the name, in place of the caption. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to "Name, open demo". */
  spokenLabel?: string;
  spokenHint?: string;
  /** What a press does, where it does not open a page. */
  icon?: IconName;
  /** A control of its own beside the row, in place of the chevron. */
  trailing?: ReactNode;
};

/** It has no surface or side padding of its own, so that it fits any card. */
export function ExerciseRow(props: ExerciseRowProps): ReactElement {
  const { exerciseId, children, onPress, spokenLabel, spokenHint, trailing, icon = 'forward' } = props;
  const exercise = findExercise(exerciseId);
  const name = exerciseName(exerciseId);
  const caption =
    props.caption ??
    (exercise && `${t(`exercise.category.${exercise.category}`)} · ${equipmentText(exercise.equipment)}`);
  const layout = `flex-1 flex-row flex-wrap gap-x-3 gap-y-1 py-2 ${children ? 'items-start' : 'items-center'}`;
  const content = (
    <>
      <Thumbnail exerciseId={exerciseId} />
      <View className="gap-0.5 self-center" style={textRoom(100)}>
        <Text variant="bodyBold">{name}</Text>
        {children ?? (caption ? <Text variant="caption">{caption}</Text> : null)}
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-1">
      {onPress && exercise ? (
        <Tap
          flat
          label={spokenLabel ?? t('exercise.open', { name })}
          accessibilityHint={spokenHint ?? caption}
          onPress={onPress}
          className={layout}
        >
          {content}
          {!trailing && !children && <Icon name={icon} size={18} tone="faint" />}
        </Tap>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
