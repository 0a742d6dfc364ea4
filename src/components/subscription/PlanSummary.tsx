import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { usePlanStatus } from '@/hooks/billing/use-plan-status';
import { openSubscription } from '@/hooks/use-plan';

/** The plan and its balance as a button. It fills the free width of a row. */
export function PlanSummary(): ReactNode {
  const { t } = useTranslation();
  const { title, creditsText, balanceRatio } = usePlanStatus();
  return (
    <Touchable
      testID="plan-summary"
      accessibilityHint={t('chat.creditPillHint')}
      onPress={() => openSubscription()}
      style={styles.summary}
    >
      <AppText variant="secondary" weight="semibold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </AppText>
      <ProgressBar ratio={balanceRatio} />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {creditsText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACING.xs, padding: SPACING.sm, borderRadius: RADII.block },
});
