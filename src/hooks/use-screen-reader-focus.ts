import { type RefObject, useRef } from 'react';
import type { Text } from 'react-native';

import { useRuntime } from './use-runtime';

/** Returns a ref for a text, and a function that makes VoiceOver or TalkBack continue from it. */
export function useScreenReaderFocus(): [textRef: RefObject<Text | null>, moveFocus: () => void] {
  const { moveScreenReaderFocus } = useRuntime().services;
  const textRef = useRef<Text>(null);

  function moveFocus(): void {
    if (textRef.current) moveScreenReaderFocus(textRef.current);
  }

  return [textRef, moveFocus];
}
