import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppearance } from '@/hooks/use-appearance';
import { getLanguageDirection } from '@contracts/languages';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { type Tone, TONE_COLORS } from './tones';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** Screen readers speak the message when it appears. */
  isAnnounced?: boolean;
  maxFontSizeMultiplier?: number;
  /** The message's language, if it may differ from the UI's. */
  language?: string;
}

export function Banner({
  icon,
  message,
  tone = 'neutral',
  isAnnounced,
  language,
  maxFontSizeMultiplier,
}: BannerProps): ReactNode {
  const { colors } = useAppearance();
  const { content, background } = TONE_COLORS[tone];
  const direction = language ? getLanguageDirection(language) : undefined;
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View
      accessible
      role="status"
      aria-live={isAnnounced ? undefined : 'polite'}
      style={[styles.banner, { backgroundColor: colors[background], direction }]}
    >
      <AppIcon name={icon} size={18} color={content} />
      <AppText
        variant="secondary"
        color={content}
        language={language}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.block,
  },
  message: { flex: 1 },
});
