import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { useKitLabels } from './labels';
import { Text } from './Text';

type SwipeToDeleteProps = {
  children: ReactNode;
  /** Called after a long drag to the left, as the row springs back. Offer a button for the same thing. */
  onDelete: () => void;
};

const LONG_DRAG = 80;

export function SwipeToDelete({ children, onDelete }: SwipeToDeleteProps): ReactElement {
  const labels = useKitLabels();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      rightThreshold={LONG_DRAG}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      onSwipeableOpen={() => {
        row.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden className="ml-2 w-23 items-center justify-center gap-1 rounded-card bg-bad">
          <Icon name="delete" tone="onFill" />
          <Text variant="caption" tone="onFill">
            {labels.delete}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
