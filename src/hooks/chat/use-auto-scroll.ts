import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, Platform } from 'react-native';

import { useResizeAnchor } from './use-resize-anchor';

const END_TOLERANCE = 24;

interface AutoScroll {
  isFollowing: boolean;
  jumpToLatest: () => void;
  scrollProps: Pick<
    FlashListProps<unknown>,
    | 'onLoad'
    | 'onScroll'
    | 'onContentSizeChange'
    | 'onLayout'
    | 'onCommitLayoutEffect'
    | 'onScrollBeginDrag'
    | 'onScrollEndDrag'
  >;
}

/**
 * Keeps a list at its end while it grows, until the user scrolls up. A new `requestId` resumes that.
 * The list starts at `initialIndex`, or at its end if that is -1.
 */
export function useAutoScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  requestId: string | undefined,
  initialIndex: number,
): AutoScroll {
  const [pausedRequestId, setPausedRequestId] = useState<string | undefined | null>(
    initialIndex === -1 ? null : requestId,
  );
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const isDraggingRef = useRef(false);
  const { isResizing, updateAnchor, restoreAfterResize } = useResizeAnchor(listRef);
  const isFollowing = pausedRequestId !== requestId;

  function scrollToEnd(): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function followEnd(): void {
    if (!isFollowing || isDraggingRef.current) return;
    // Android runs a frame's scroll commands before it applies that frame's new sizes.
    if (Platform.OS === 'android') requestAnimationFrame(scrollToEnd);
    else scrollToEnd();
  }

  // `initialScrollIndex` leaves the rows before it blank in a list that is too short to scroll.
  function scrollToInitialIndex(): void {
    const list = listRef.current;
    if (!list || initialIndex === -1) return;
    const isScrollable = list.getChildContainerDimensions().height > list.getWindowSize().height;
    if (isScrollable) void list.scrollToIndex({ index: initialIndex, animated: false });
    else setPausedRequestId(null);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (isResizing(nativeEvent.contentSize.width)) return;
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const isAtEnd = contentHeight - offset - nativeEvent.layoutMeasurement.height <= END_TOLERANCE;
    // Content that shrinks also lowers the offset, without the user having scrolled.
    const hasScrolledUp =
      offset < lastScrollRef.current.offset && contentHeight >= lastScrollRef.current.contentHeight;
    lastScrollRef.current = { offset, contentHeight };
    if (isAtEnd) setPausedRequestId(null);
    else if (hasScrolledUp) setPausedRequestId(requestId);
    updateAnchor(isAtEnd ? null : offset);
  }

  function handleRowsMeasured(): void {
    if (isFollowing) updateAnchor(null);
    restoreAfterResize();
  }

  return {
    isFollowing,
    jumpToLatest: () => {
      setPausedRequestId(null);
      scrollToEnd();
    },
    scrollProps: {
      onLoad: scrollToInitialIndex,
      onScroll: handleScroll,
      onContentSizeChange: followEnd,
      onLayout: followEnd,
      onCommitLayoutEffect: handleRowsMeasured,
      onScrollBeginDrag: () => {
        isDraggingRef.current = true;
      },
      onScrollEndDrag: () => {
        isDraggingRef.current = false;
      },
    },
  };
}
