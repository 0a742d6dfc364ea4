import { type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Includes the error message and the counter below an input. */
const BOTTOM_MARGIN = 32;

interface FocusedInputScroll {
  ref: RefObject<ScrollView | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns props that keep a scroll view's focused input visible when the keyboard shrinks the view. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const ref = useRef<ScrollView>(null);

  function scrollToFocusedInput({ currentTarget, nativeEvent }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      currentTarget,
      (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + BOTTOM_MARGIN - nativeEvent.layout.height;
        ref.current?.scrollTo({
          y: Math.max(0, Math.min(top, bottomAlignedOffset)),
          animated: false,
        });
      },
    );
  }

  return { ref, onLayout: scrollToFocusedInput };
}
