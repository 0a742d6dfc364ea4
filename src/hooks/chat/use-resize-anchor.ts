import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

/** The point of the list that is at the top of the viewport. */
interface Anchor {
  /** Counted from the end, because paging adds rows at the start. */
  reverseIndex: number;
  /** The part of the row's height that is above the viewport, from 0 to 1. */
  hiddenFraction: number;
}

interface ResizeAnchor {
  /** Returns true until the rows have been measured at `width`. */
  isResizing: (width: number) => boolean;
  /** A null `offset` leaves the position after a resize to the caller. */
  updateAnchor: (offset: number | null) => void;
  /** Call it whenever the list has measured its rows. */
  restoreAfterResize: () => void;
}

/** Keeps the same text in view when the list's width changes, which changes every row's height. */
export function useResizeAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>): ResizeAnchor {
  const widthRef = useRef<number | null>(null);
  const anchorRef = useRef<Anchor | null>(null);

  function isResizing(width: number): boolean {
    return widthRef.current !== null && Math.abs(width - widthRef.current) > 1;
  }

  function findAnchor(offset: number): Anchor | null {
    const list = listRef.current;
    if (!list?.props.data) return null;
    const index = list.getFirstVisibleIndex();
    const row = list.getLayout(index);
    if (!row) return null;
    return {
      reverseIndex: list.props.data.length - index,
      hiddenFraction: (offset - row.y) / row.height,
    };
  }

  function scrollToAnchor({ reverseIndex, hiddenFraction }: Anchor): void {
    const list = listRef.current;
    if (!list?.props.data) return;
    const index = list.props.data.length - reverseIndex;
    const viewOffset = hiddenFraction * (list.getLayout(index)?.height ?? 0);
    void list.scrollToIndex({ index, viewOffset, animated: false });
  }

  return {
    isResizing,
    updateAnchor(offset) {
      anchorRef.current = offset === null ? null : findAnchor(offset);
    },
    restoreAfterResize() {
      const width = listRef.current?.getWindowSize().width;
      // A hidden screen has no width.
      if (!width) return;
      if (anchorRef.current && isResizing(width)) scrollToAnchor(anchorRef.current);
      widthRef.current = width;
    },
  };
}
