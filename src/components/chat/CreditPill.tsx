import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { TONE_COLORS } from '@/components/common/tones';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowLayout } from '@/components/common/use-is-narrow-layout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';
import { openSubscription, usePlan } from '@/hooks/use-plan';
import { formatNumber } from '@/i18n/format';
import { MIN_CREDIT_BALANCE } from '@contracts/credits';

export function CreditPill(): ReactNode {
  const { t } = useTranslation();
  const { colors, uiLanguage } = useAppearance();
  const { creditBalance } = usePlan();
  const isNarrow = useIsNarrowLayout();
  const { content, background } =
    TONE_COLORS[creditBalance < MIN_CREDIT_BALANCE ? 'error' : 'primary'];
  return (
    <Touchable
      testID="credit-pill"
      aria-label={t('common.creditCount', { count: creditBalance })}
      accessibilityHint={t('chat.creditPillHint')}
      onPress={() => openSubscription()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.pill,
          isNarrow && styles.narrowPill,
          { backgroundColor: colors[background] },
        ]}
      >
        <AppIcon name="star-four-points" size={14} color={content} />
        <AppText
          variant={isNarrow ? 'caption' : 'secondary'}
          weight="semibold"
          color={content}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {formatNumber(creditBalance, uiLanguage)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.block,
  },
  pill: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  narrowPill: { paddingHorizontal: SPACING.sm },
});
