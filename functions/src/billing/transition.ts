import { getActivePlan } from '@contracts/entitlement';
import { AppError } from '@contracts/errors';

import { getCreditPeriod, getPaidUntil } from './credit-period';
import { deriveEntitlement, getNextSyncTime } from './derive-entitlement';
import { grantsAccess } from './stores/store-state';
import {
  type BillingAccount,
  copyCreditsUsed,
  findCurrentSubscription,
  type ReleasedSubscription,
  type StoreReading,
  type Subscription,
} from './subscription';

/** Concurrent reads may finish in any order, and a store's replica may lag. */
function isOutdated(reading: StoreReading, previous: Subscription): boolean {
  if (reading.id !== previous.id) return false;
  const isEarlierPayment =
    reading.paymentId !== previous.paymentId &&
    reading.startsAt <= previous.startsAt &&
    reading.endsAt < previous.paidUntil;
  return previous.isReplaced || reading.readAt < previous.readAt || isEarlierPayment;
}

function isApplicable(
  reading: StoreReading,
  previous: Subscription | undefined,
  now: Date,
): boolean {
  if (!previous) return grantsAccess(reading, now);
  // The App Store charges up to a day ahead. The running period keeps its tier and credits until it ends.
  const isFutureRenewal = reading.isRenewal && now < new Date(reading.startsAt);
  return !isFutureRenewal && !isOutdated(reading, previous);
}

function addSubscription(subscriptions: Subscription[], added: Subscription): Subscription[] {
  const others = subscriptions
    .filter(({ id }) => id !== added.id)
    .map((other) =>
      other.id === added.replacedId ? { ...other, isReplaced: true, nextSyncAt: null } : other,
    );
  return [...others, added];
}

/** Returns `account` at `now` when the store has reported nothing new about `subscriptionId`. */
export function applyElapsedTime(
  account: BillingAccount,
  subscriptionId: string | undefined,
  now: Date,
): BillingAccount {
  const subscriptions = account.subscriptions.map((subscription) =>
    subscription.id === subscriptionId && !subscription.isReplaced
      ? { ...subscription, nextSyncAt: getNextSyncTime(subscription, now) }
      : subscription,
  );
  const current = findCurrentSubscription(copyCreditsUsed(account));
  if (current) return { ...account, subscriptions, entitlement: deriveEntitlement(current, now) };

  const { subscription: transferredSubscription, ...entitlement } = account.entitlement;
  const hasLapsed = transferredSubscription || getActivePlan(entitlement, now) === 'none';
  return {
    ...account,
    subscriptions,
    entitlement: { ...entitlement, status: hasLapsed ? 'expired' : 'active' },
  };
}

/** The state transition behind every purchase, restore, notification and scheduled or due renewal. */
export function applyStoreReading(
  storedAccount: BillingAccount,
  reading: StoreReading,
  released: ReleasedSubscription | undefined,
  now: Date,
): BillingAccount {
  const account = copyCreditsUsed(storedAccount);
  const { uid, subscriptions } = account;
  const previous =
    subscriptions.find(({ id }) => id === reading.id) ??
    subscriptions.find(({ id }) => id === reading.replacedId);
  if (!isApplicable(reading, previous, now)) return applyElapsedTime(account, reading.id, now);

  const current = findCurrentSubscription(account);
  const isCurrent = current !== undefined && current === previous;
  const replacesCurrent = !isCurrent && grantsAccess(reading, now);
  if (replacesCurrent && current && grantsAccess(current, now)) {
    throw new AppError('subscribed_in_other_store', `Account has a ${current.store} subscription`);
  }

  const subscription: Subscription = {
    ...reading,
    ...getCreditPeriod(reading, { previous, released, accountSubscriptions: subscriptions }, now),
    uid,
    paidUntil: getPaidUntil(reading, previous, now),
    isReplaced: false,
    nextSyncAt: getNextSyncTime(reading, now),
  };
  return {
    uid,
    subscriptions: addSubscription(subscriptions, subscription),
    entitlement:
      isCurrent || replacesCurrent ? deriveEntitlement(subscription, now) : account.entitlement,
  };
}
