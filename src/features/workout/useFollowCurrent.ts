import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** How much of the exercise before stays in view, so that its last set and Add set are still at hand. */
const ROOM_ABOVE = 140;

type Follower = {
  scrollProps: ScrollViewProps & { ref: (view: ScrollView | null) => void };
  onCardLayout: (entryIndex: number, event: LayoutChangeEvent) => void;
};

/** Opens a resumed workout at the current exercise, and scrolls on as the next one comes up. It never scrolls back. */
export function useFollowCurrent(currentEntry: number | undefined): Follower {
  const scroll = useRef<ScrollView | null>(null);
  const cardTops = useRef<number[]>([]);
  const offset = useRef(0);
  const hasOpened = useRef(false);
  const animated = !useReducedMotion();

  useEffect(() => {
    const y = (cardTops.current[currentEntry ?? -1] ?? 0) - ROOM_ABOVE;
    if (y > offset.current) scroll.current?.scrollTo({ y, animated });
  }, [currentEntry, animated]);

  return {
    scrollProps: {
      ref: view => void (scroll.current = view),
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    },
    onCardLayout: (entryIndex, { nativeEvent }) => {
      cardTops.current[entryIndex] = nativeEvent.layout.y;
      if (hasOpened.current || entryIndex !== currentEntry) return;
      hasOpened.current = true;
      scroll.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE), animated: false });
    },
  };
}
