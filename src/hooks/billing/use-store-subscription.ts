import { useQuery } from '@tanstack/react-query';

import { getOngoingSubscription } from '@contracts/entitlement';
import type { Store } from '@contracts/store-products';

import { useRuntime } from '../use-runtime';
import { useAccount } from '../use-session';
import { useShowError } from '../use-show-error';

interface StoreSubscription {
  /** The store that bills the account, when it is not this device's. */
  otherStore: Store | undefined;
  openManagement: () => void;
}

/** Has the server read the subscription again on mount, on foreground and after the store's settings close. */
export function useStoreSubscription(): StoreSubscription {
  const { purchases, services } = useRuntime();
  const showError = useShowError();
  const account = useAccount();
  // The result is stored in the session, whose cached account stays on screen if this fails.
  const { refetch } = useQuery({
    queryKey: ['subscription'],
    queryFn: () => purchases.refreshSubscription().then(() => null),
  });
  const store = account ? getOngoingSubscription(account.entitlement)?.store : undefined;
  return {
    otherStore: store === services.billing.store ? undefined : store,
    openManagement() {
      services.billing.openSubscriptionManagement().then(() => refetch(), showError);
    },
  };
}
