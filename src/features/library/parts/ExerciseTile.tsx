import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Exercise } from '@/catalog/exercise';
import { Icon, Tap, Text } from '@/kit';
import { EQUIPMENT_ICONS } from '@/shared/equipmentIcons';
import { equipmentText } from '@/shared/exerciseText';
import { Thumbnail } from '@/shared/Thumbnail';
import { t } from '@/wording';
import { alsoNeedsText } from '../alsoNeedsText';

export const TILE_MARGIN = 6;

type ExerciseTileProps = { exercise: Exercise; isPicked?: boolean; onPress: (exercise: Exercise) => void };

export function ExerciseTile({ exercise, isPicked, onPress }: ExerciseTileProps): ReactElement {
  const category = t(`exercise.category.${exercise.category}`);
  const alsoNeeds = alsoNeedsText(exercise);
  return (
    <Tap
      testID="exercise-tile"
      role={isPicked === undefined ? 'button' : 'checkbox'}
      aria-checked={isPicked}
      label={[exercise.name, category, equipmentText(exercise.equipment), alsoNeeds]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(exercise)}
      className={`grow rounded-card border-2 p-1 shadow-row ${isPicked ? 'border-ember bg-emberWash' : 'border-panel bg-panel'}`}
      style={{ margin: TILE_MARGIN }}
    >
      <Thumbnail exerciseId={exercise.id} className="aspect-[6/5] rounded-[16px]" />
      {isPicked && (
        <View className="absolute top-3 right-3 size-7 items-center justify-center rounded-full bg-ember">
          <Icon name="check" size={16} tone="onFill" bold />
        </View>
      )}
      <View className="grow justify-between gap-1.5 p-2">
        <View>
          <Text variant="label">{exercise.name}</Text>
          {alsoNeeds && (
            <Text variant="caption" tone="caution">
              {alsoNeeds}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="caption" className="grow">
            {category}
          </Text>
          {exercise.equipment.map(kind => (
            <Icon key={kind} name={EQUIPMENT_ICONS[kind]} size={16} tone="faint" />
          ))}
        </View>
      </View>
    </Tap>
  );
}
