import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** A view that grows to its full size when it mounts. Reanimated skips this under reduced motion. */
export function SpringEntrance({ style, ...viewProps }: ViewProps): ReactNode {
  const scale = useSharedValue(0.92);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSpring(1, { duration: 220, dampingRatio: 0.8 }));
  }, [scale]);
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
