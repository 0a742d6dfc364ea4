import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';

const END_TOLERANCE = 24;

interface AutoScroll {
  isFollowing: boolean;
  jumpToLatest: () => void;
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onContentSizeChange' | 'onLayout' | 'onScrollBeginDrag' | 'onScrollEndDrag'
  >;
}

/** Keeps a list at its end while it grows, until the user scrolls up. A new `requestId` resumes that. */
export function useAutoScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  requestId: string | undefined,
): AutoScroll {
  const [pausedRequestId, setPausedRequestId] = useState<string | undefined | null>(null);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const isDraggingRef = useRef(false);
  const isFollowing = pausedRequestId !== requestId;

  function scrollToEnd(): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function followEnd(): void {
    if (isFollowing && !isDraggingRef.current) scrollToEnd();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const isAtEnd = contentHeight - offset - nativeEvent.layoutMeasurement.height <= END_TOLERANCE;
    // Content that shrinks also lowers the offset, without the user having scrolled.
    const hasScrolledUp =
      offset < lastScrollRef.current.offset && contentHeight >= lastScrollRef.current.contentHeight;
    lastScrollRef.current = { offset, contentHeight };
    if (isAtEnd) setPausedRequestId(null);
    else if (hasScrolledUp) setPausedRequestId(requestId);
  }

  return {
    isFollowing,
    jumpToLatest: () => {
      setPausedRequestId(null);
      scrollToEnd();
    },
    scrollProps: {
      onScroll: handleScroll,
      onContentSizeChange: followEnd,
      onLayout: followEnd,
      onScrollBeginDrag: () => {
        isDraggingRef.current = true;
      },
      onScrollEndDrag: () => {
        isDraggingRef.current = false;
      },
    },
  };
}
