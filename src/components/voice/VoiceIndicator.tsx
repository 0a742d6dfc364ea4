import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppIcon } from '@/components/common/AppIcon';
import { Pulse } from '@/components/common/Pulse';
import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { useMicrophoneLevel } from '@/hooks/voice/use-microphone-level';

const DISC_SCALE = 0.58;
const ICON_SCALE = 0.28;

interface LevelRingProps {
  level: SharedValue<number>;
  minScale: number;
  maxScale: number;
}

function LevelRing({ level, minScale, maxScale }: LevelRingProps): ReactNode {
  const { colors } = useAppearance();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: minScale + (maxScale - minScale) * level.get() }],
  }));
  return (
    <Animated.View style={[styles.ring, { backgroundColor: colors.primary }, animatedStyle]} />
  );
}

interface VoiceIndicatorProps {
  icon: IconName;
  size: number;
  isPulsing?: boolean;
}

/** An icon on a disc, within two rings that grow with the microphone's level. */
export function VoiceIndicator({ icon, size, isPulsing }: VoiceIndicatorProps): ReactNode {
  const { colors } = useAppearance();
  const level = useMicrophoneLevel();
  const discSize = size * DISC_SCALE;
  const iconElement = (
    <AppIcon name={icon} size={Math.round(size * ICON_SCALE)} color="onPrimary" />
  );
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <LevelRing level={level} minScale={0.78} maxScale={1} />
      <LevelRing level={level} minScale={0.68} maxScale={0.8} />
      <View
        style={[
          styles.circle,
          { width: discSize, height: discSize, backgroundColor: colors.primary },
        ]}
      >
        {isPulsing ? <Pulse periodMs={1_400}>{iconElement}</Pulse> : iconElement}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    borderRadius: RADII.pill,
  },
  ring: { position: 'absolute', inset: 0, borderRadius: RADII.pill, opacity: 0.13 },
});
