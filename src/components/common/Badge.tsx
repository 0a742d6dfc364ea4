import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

import { AppText } from './AppText';
import { type Tone, TONE_COLORS } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** The label's language, if it may differ from the UI's. */
  language?: string;
}

export function Badge({ label, tone = 'primary', language }: BadgeProps): ReactNode {
  const { colors } = useAppearance();
  const { content, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="caption" weight="semibold" color={content} language={language}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.block,
  },
});
