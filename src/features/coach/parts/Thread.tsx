import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ListCell, ListFrame } from '@/kit';
import { showEarlierChat } from '@/state/chat';
import type { ChatMessage } from '@/training/records';
import { turnsOf, type Turn } from '../thread';
import { SwapSheet, type SwapTarget } from './SwapSheet';
import { TurnView } from './TurnView';

/**
 * The latest turn is at least as tall as the view, and its request is scrolled to the top. The reply then grows
 * into the space below and is read from its first line, with no scrolling while it streams.
 */
export function Thread({ chat }: { chat: readonly ChatMessage[] }): ReactElement {
  const turns = useMemo(() => turnsOf(chat), [chat]);
  const list = useRef<FlashListRef<Turn>>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [swapTarget, setSwapTarget] = useState<SwapTarget>();
  const isMotionReduced = useReducedMotion();
  const latest = turns.length - 1;
  const latestId = turns[latest].id;
  const [openedAt] = useState(latest);
  const isOnScreen = useIsFocused();
  const scrolledTo = useRef<string>(undefined);

  useEffect(() => {
    // A covered list cannot scroll, and coming back to it must not lose the trainee's place.
    const target = `${latestId} ${viewHeight}`;
    if (!isOnScreen || scrolledTo.current === target) return;
    scrolledTo.current = target;
    void list.current?.scrollToIndex({ index: latest, animated: !isMotionReduced });
  }, [latest, latestId, viewHeight, isOnScreen, isMotionReduced]);

  return (
    <View
      testID="thread"
      className="flex-1"
      // The tallest so far, so that the keyboard coming and going does not move the thread.
      onLayout={({ nativeEvent: { layout } }) => setViewHeight(tallest => Math.max(tallest, layout.height))}
    >
      {viewHeight > 0 && (
        <ListFrame>
          <FlashList
            ref={list}
            data={turns}
            CellRendererComponent={ListCell}
            extraData={viewHeight}
            keyExtractor={turn => turn.id}
            initialScrollIndex={Math.min(openedAt, latest)}
            onStartReached={showEarlierChat}
            onStartReachedThreshold={1}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item: turn, index }) => (
              <View className="px-4 py-3" style={{ minHeight: index === latest ? viewHeight : 0 }}>
                <TurnView key={turn.id} turn={turn} isLatest={index === latest} onSwap={setSwapTarget} />
              </View>
            )}
          />
        </ListFrame>
      )}
      <SwapSheet target={swapTarget} onClose={() => setSwapTarget(undefined)} />
    </View>
  );
}
