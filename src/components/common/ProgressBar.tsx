import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  color?: ColorToken;
  trackColor?: ColorToken;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  ratio,
  color = 'primary',
  trackColor = 'outlineVariant',
}: ProgressBarProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });
