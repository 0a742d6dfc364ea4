import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { PurchaseFlow } from '@/hooks/billing/use-purchase';
import { useIsOffline } from '@/hooks/use-is-offline';

function getNotice(
  t: TFunction,
  { issue, errorMessage, outcome }: PurchaseFlow,
  isOffline: boolean,
): ComponentProps<typeof Banner> | null {
  if (issue === 'otherAccount') {
    const message = t('errors.purchase_owned_by_other_account');
    return { icon: 'account-alert-outline', tone: 'error', message };
  }
  // StoreKit lists no pending purchase, so only the checkout's outcome may tell of one.
  if (issue || outcome === 'pending') {
    return {
      icon: 'clock-outline',
      tone: 'primary',
      message: t(`subscription.outcomes.${issue ?? 'pending'}`),
    };
  }
  if (isOffline) return { icon: 'cloud-off-outline', message: t('errors.network_unavailable') };
  if (errorMessage) return { icon: 'alert-circle-outline', tone: 'error', message: errorMessage };
  if (outcome === 'cancelled' || outcome === 'nothingToRestore') {
    return { icon: 'information-outline', message: t(`subscription.outcomes.${outcome}`) };
  }
  return null;
}

/** Shows and announces why a purchase or a restore has not changed the plan. */
export function PurchaseNotice({ purchase }: { purchase: PurchaseFlow }): ReactNode {
  const { t } = useTranslation();
  const notice = getNotice(t, purchase, useIsOffline());
  return notice && <Banner isAnnounced {...notice} />;
}
