import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useOffers } from '@/hooks/billing/use-offers';
import type { PurchaseFlow } from '@/hooks/billing/use-purchase';
import { useStoreSubscription } from '@/hooks/billing/use-store-subscription';
import { useAppearance } from '@/hooks/use-appearance';
import { useIsOffline } from '@/hooks/use-is-offline';
import { formatDate } from '@/i18n/format';
import type { Entitlement } from '@contracts/entitlement';
import type { Tier } from '@contracts/plans';

import { getTierAction } from './tier-choice';

interface CheckoutBarProps {
  entitlement: Entitlement;
  tier: Tier;
  purchase: PurchaseFlow;
}

/** The action for the selected tier, or the reason why this device offers none. */
export function CheckoutBar({ entitlement, tier, purchase }: CheckoutBarProps): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useAppearance();
  const { otherStore, openManagement } = useStoreSubscription();
  const isOffline = useIsOffline();
  const isOnSale = useOffers().data?.some((offer) => offer.tier === tier);
  const action = getTierAction(entitlement, tier);

  if (otherStore) {
    return (
      <Banner icon="storefront-outline" message={t(`subscription.otherStore.${otherStore}`)} />
    );
  }
  if (action === 'manage') {
    const label = t('subscription.actions.manage');
    return <Button label={label} icon="open-in-new" variant="tonal" onPress={openManagement} />;
  }
  if (purchase.issue) return null;
  return (
    <>
      {action !== 'subscribe' && (
        <AppText variant="caption" weight="medium" isCentered>
          {t(`subscription.notes.${action}`, {
            date: formatDate(entitlement.periodEnd, uiLanguage),
          })}
        </AppText>
      )}
      <Button
        label={t(`subscription.actions.${action}`, { plan: t(`plans.${tier}`) })}
        isLoading={purchase.isBuying}
        isDisabled={isOffline || !isOnSale || purchase.isRestoring}
        onPress={() => purchase.buyTier(tier)}
      />
    </>
  );
}
