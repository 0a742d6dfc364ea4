import { useEffect } from 'react';
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/layout';

import { useRuntime } from '../use-runtime';

/** Follows the input level, from 0 to 1, without rendering. It stays 0 under reduced motion. */
export function useMicrophoneLevel(): SharedValue<number> {
  const { store } = useRuntime().voice.transcriber;
  const isMotionReduced = useReducedMotion();
  const animatedLevel = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    return store.subscribe(({ level }) =>
      animatedLevel.set(withTiming(level, { duration: FADE_DURATION_MS })),
    );
  }, [store, isMotionReduced, animatedLevel]);

  return animatedLevel;
}
