import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface PulseProps extends ViewProps {
  periodMs: number;
  delayMs?: number;
}

/** A view that fades in and out. Reanimated keeps it still under reduced motion. */
export function Pulse({ periodMs, delayMs = 0, style, ...viewProps }: PulseProps): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(0.35, { duration: periodMs / 2 }), -1, true)),
    );
  }, [opacity, delayMs, periodMs]);
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
