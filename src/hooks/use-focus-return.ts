import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { isAnySheetOpen } from './use-open-sheets';
import { useRuntime } from './use-runtime';

// Neither platform reports the screen reader's focused element, so the last pressed control stands for it.
let lastPressedControl: View | null = null;

export function recordPressedControl(control: View | null): void {
  lastPressedControl = control;
}

/** Returns a function that moves the screen reader to the control whose press set `isOpen`. */
export function useFocusReturn(isOpen: boolean): () => void {
  const { moveScreenReaderFocus } = useRuntime().services;
  const openerRef = useRef<View>(null);

  useEffect(() => {
    if (isOpen) openerRef.current = lastPressedControl;
  }, [isOpen]);

  return function returnFocus(): void {
    const opener = openerRef.current;
    if (opener?.isConnected && !isAnySheetOpen()) moveScreenReaderFocus(opener);
  };
}
