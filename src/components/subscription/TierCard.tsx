import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Touchable } from '@/components/common/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import type { Offer } from '@/services/billing/billing-service';
import { SHORT_QUESTION_CREDITS } from '@contracts/credits';
import { PLANS } from '@contracts/plans';

const INDICATOR_SIZE = 24;
const TIER_FEATURES = { tier1: [], tier2: ['documents'], tier3: ['media', 'projects'] } as const;

interface TierCardProps {
  offer: Offer;
  badge: string | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

function FeatureRow({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.feature}>
      <View style={styles.featureIcon}>
        <AppIcon name="check" size={16} color="primary" />
      </View>
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.featureText}>
        {text}
      </AppText>
    </View>
  );
}

export function TierCard({ offer, badge, isSelected, onSelect }: TierCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { credits } = PLANS[offer.tier];
  const features = [
    t('subscription.shortQuestions', { amount: credits / SHORT_QUESTION_CREDITS }),
    ...TIER_FEATURES[offer.tier].map((feature) => t(`subscription.features.${feature}`)),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.card,
        isSelected && styles.selected,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.name}>
          <AppIcon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            size={INDICATOR_SIZE}
            color={isSelected ? 'primary' : 'outline'}
          />
          <AppText weight="semibold">{t(`plans.${offer.tier}`)}</AppText>
          {badge !== undefined && <Badge label={badge} tone="neutral" />}
        </View>
        <View style={styles.price}>
          <AppText variant="subheading" isContent>
            {offer.displayPrice}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('subscription.perMonth')}
          </AppText>
        </View>
      </View>
      <View style={styles.credits}>
        <AppText variant="secondary" weight="medium">
          {t('subscription.monthlyCredits', { amount: credits })}
        </AppText>
      </View>
      {features.map((text) => (
        <FeatureRow key={text} text={text} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.md + 1, borderWidth: 1, borderRadius: RADII.card },
  // The padding shrinks as the border grows, so that the content does not move.
  selected: { padding: SPACING.md, borderWidth: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  price: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs, marginStart: 'auto' },
  credits: { paddingStart: INDICATOR_SIZE + SPACING.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  featureIcon: { width: INDICATOR_SIZE, alignItems: 'center' },
  featureText: { flex: 1 },
});
