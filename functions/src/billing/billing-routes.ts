import { GET_USAGE, REFRESH_SUBSCRIPTION, SUBMIT_PURCHASE } from '@contracts/billing';
import { MINUTE_MS } from '@contracts/durations';

import {
  handleAppStoreNotification,
  RECEIVE_APP_STORE_NOTIFICATION,
} from './app-store-notification';
import { readUsage } from './read-usage';
import { refreshEntitlement } from './refresh-entitlement';
import { submitPurchase } from './submit-purchase';
import { readAccount, readStoredEntitlement } from '../accounts/read-account';
import { authenticateUser } from '../http/authenticate';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { allowAnonymous, defineRoute, type Route } from '../http/route';

const PURCHASE_RATE_LIMIT: RateLimit = {
  name: 'purchases',
  maxRequestCount: 30,
  windowMs: 10 * MINUTE_MS,
};
/** A window of its own, so that refreshing never delays a purchase. */
const REFRESH_RATE_LIMIT: RateLimit = { ...PURCHASE_RATE_LIMIT, name: 'subscriptionRefreshes' };

export const BILLING_ROUTES: Route[] = [
  defineRoute(SUBMIT_PURCHASE, authenticateUser, async (context, claim) => {
    await enforceRateLimit(context, PURCHASE_RATE_LIMIT);
    const status = await submitPurchase(context, claim);
    return { status, account: await readAccount(context) };
  }),
  defineRoute(REFRESH_SUBSCRIPTION, authenticateUser, async (context) => {
    const entitlement = await readStoredEntitlement(context);
    if (entitlement.subscription) {
      await enforceRateLimit(context, REFRESH_RATE_LIMIT);
      await refreshEntitlement(context, entitlement);
    }
    return readAccount(context);
  }),
  defineRoute(GET_USAGE, authenticateUser, async ({ refs }, { days }) => ({
    days: await Promise.all(days.map((day) => readUsage(refs, day))),
  })),
  defineRoute(RECEIVE_APP_STORE_NOTIFICATION, allowAnonymous, async (dependencies, body) => {
    await handleAppStoreNotification(dependencies, body);
    return {};
  }),
];
