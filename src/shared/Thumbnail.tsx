import { DEMO_FILES } from '@assets/demos';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/kit';

type ThumbnailProps = { exerciseId: string; className?: string };

/** Decoration: the name always stands beside it. */
export function Thumbnail({ exerciseId, className = 'size-14 rounded-tile' }: ThumbnailProps): ReactElement {
  const source = DEMO_FILES[exerciseId]?.thumb;
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden bg-stage ${className}`}>
      {source === undefined ? (
        <Icon name="dumbbell" tone="onSlab" />
      ) : (
        <Image
          source={source}
          recyclingKey={exerciseId}
          contentFit="contain"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
