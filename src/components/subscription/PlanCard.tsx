import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SPACING } from '@/constants/layout';
import { usePlanStatus } from '@/hooks/billing/use-plan-status';
import { useAppearance } from '@/hooks/use-appearance';
import { usePlan } from '@/hooks/use-plan';

const TRIAL_COLORS = {
  accent: 'scripture',
  background: 'scriptureBackground',
  outline: 'scriptureOutline',
} as const;
const PLAN_COLORS = {
  accent: 'primary',
  background: 'surface',
  outline: 'outlineVariant',
} as const;

interface PlanCardProps {
  outlook: string;
  hasPaymentProblem: boolean;
}

export function PlanCard({ outlook, hasPaymentProblem }: PlanCardProps): ReactNode {
  const { colors } = useAppearance();
  const { plan } = usePlan();
  const { title, creditsText, balanceRatio } = usePlanStatus();
  const { accent, background, outline } = plan === 'trial' ? TRIAL_COLORS : PLAN_COLORS;
  return (
    <Card
      testID="plan-card"
      style={[styles.card, { backgroundColor: colors[background], borderColor: colors[outline] }]}
    >
      <View style={styles.header}>
        <AppText weight="semibold" color={plan === 'none' ? 'onSurface' : accent}>
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {creditsText}
        </AppText>
      </View>
      <ProgressBar ratio={balanceRatio} color={accent} trackColor={outline} />
      {hasPaymentProblem ? (
        <Banner icon="credit-card-off-outline" tone="error" message={outlook} />
      ) : (
        <AppText variant="secondary" color="onSurfaceVariant">
          {outlook}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
