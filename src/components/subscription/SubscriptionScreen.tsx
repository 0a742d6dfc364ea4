import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SPACING } from '@/constants/layout';
import { usePurchase } from '@/hooks/billing/use-purchase';
import { useAppearance } from '@/hooks/use-appearance';
import { useGoBack } from '@/hooks/use-go-back';
import { type PaywallReason, usePlan } from '@/hooks/use-plan';
import { useAccount } from '@/hooks/use-session';
import type { Entitlement } from '@contracts/entitlement';
import type { Tier } from '@contracts/plans';

import { CheckoutBar } from './CheckoutBar';
import { Disclosure } from './Disclosure';
import { getPlanOutlook, getReasonText } from './plan-texts';
import { PlanCard } from './PlanCard';
import { PurchaseNotice } from './PurchaseNotice';
import { PurchaseSuccessDialog } from './PurchaseSuccessDialog';
import { getSuggestedTier } from './tier-choice';
import { TierList } from './TierList';
import { UsageCard } from './UsageCard';

/** In a shorter window, or with larger text, the disclosure scrolls instead of covering the tiers. */
const MIN_HEIGHT_FOR_FIXED_DISCLOSURE = 760;

function SubscriptionView({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage, textScale } = useAppearance();
  const { height, fontScale } = useWindowDimensions();
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  const { plan } = usePlan();
  const purchase = usePurchase();
  const goBack = useGoBack();
  const [chosenTier, setChosenTier] = useState<Tier>();

  const tier = chosenTier ?? getSuggestedTier(plan, reason);
  const textInput = { t, language: uiLanguage, entitlement, activePlan: plan };
  const reasonText = getReasonText(textInput, reason);
  const outlook = getPlanOutlook(textInput);
  const { status, nextTier } = entitlement.subscription ?? {};
  const isPaid = plan !== 'trial' && plan !== 'none';
  const isUsageFirst = isPaid && !reasonText;
  const isDisclosureFixed = height / (fontScale * textScale) >= MIN_HEIGHT_FOR_FIXED_DISCLOSURE;

  function closeSuccessDialog(): void {
    purchase.clearOutcome();
    // The user was interrupted in another task, and can now continue it.
    if (reason) goBack();
  }

  const restoreButton = (
    <Button
      label={t('subscription.actions.restore')}
      variant="text"
      isCompact
      isLoading={purchase.isRestoring}
      isDisabled={purchase.isBuying}
      onPress={purchase.restorePurchase}
      style={styles.restoreButton}
    />
  );
  const footer = (
    <>
      <PurchaseNotice purchase={purchase} />
      <CheckoutBar entitlement={entitlement} tier={tier} purchase={purchase} />
      {isDisclosureFixed && <Disclosure />}
    </>
  );

  return (
    <Screen navigation="close" headerActions={restoreButton} footer={footer}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText role="heading" variant="display">
            {t(isPaid ? 'subscription.planTitle' : 'subscription.paywallTitle')}
          </AppText>
          {reasonText !== null && <AppText color="onSurfaceVariant">{reasonText}</AppText>}
        </View>
        <PlanCard
          outlook={outlook}
          hasPaymentProblem={status === 'grace' || status === 'on_hold'}
        />
        {isUsageFirst && <UsageCard entitlement={entitlement} />}
        <TierList selectedTier={tier} nextTier={nextTier} onSelect={setChosenTier} />
        {!isUsageFirst && plan !== 'none' && <UsageCard entitlement={entitlement} />}
        {!isDisclosureFixed && <Disclosure />}
      </View>
      <PurchaseSuccessDialog
        outcome={purchase.outcome}
        outlook={outlook}
        onClose={closeSuccessDialog}
      />
    </Screen>
  );
}

export function SubscriptionScreen(): ReactNode {
  const account = useAccount();
  return account && <SubscriptionView entitlement={account.entitlement} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  heading: { gap: SPACING.xs },
  restoreButton: { flexShrink: 1 },
});
