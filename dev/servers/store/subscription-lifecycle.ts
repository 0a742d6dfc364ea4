import { randomInt } from 'node:crypto';

import { DAY_MS } from '@contracts/durations';
import type { Tier } from '@contracts/plans';

import {
  type Order,
  PENDING_PAYMENT_MS,
  type StoreAccount,
  type StoreAction,
} from './device-protocol';

export const PERIOD_MS = 30 * DAY_MS;
export const GRACE_PERIOD_MS = 7 * DAY_MS;

export interface FakeSubscription extends StoreAccount {
  reference: string;
  replacedReference?: string;
  accountTag: string | null;
  isSandbox: boolean;
  status: 'pending' | 'active' | 'grace' | 'on_hold' | 'expired' | 'refunded' | 'replaced';
  tier: Tier;
  renewalTier: Tier;
  willRenew: boolean;
  isPaymentDeclined: boolean;
  orderNumber: string;
  renewalCount: number;
  orderedAtMs: number;
  periodStartMs: number;
  periodEndMs: number;
  /** Finished by the app (App Store), or acknowledged by the server (Play). */
  isFinished: boolean;
}

export function createNumericId(): string {
  return String(randomInt(1e13, 1e14));
}

export function createSubscription(order: Order, nowMs: number): FakeSubscription {
  return {
    store: order.store,
    storeAccountId: order.storeAccountId,
    reference: createNumericId(),
    accountTag: order.accountTag,
    isSandbox: order.isSandbox ?? false,
    status: order.isPending ? 'pending' : 'active',
    tier: order.tier,
    renewalTier: order.tier,
    willRenew: true,
    isPaymentDeclined: false,
    orderNumber: createNumericId(),
    renewalCount: 0,
    orderedAtMs: nowMs,
    periodStartMs: nowMs,
    periodEndMs: nowMs + PERIOD_MS,
    isFinished: false,
  };
}

function startPeriod(subscription: FakeSubscription, startMs: number): void {
  subscription.status = 'active';
  subscription.periodStartMs = startMs;
  subscription.periodEndMs = startMs + PERIOD_MS;
}

function renewSubscription(subscription: FakeSubscription, startMs: number): void {
  startPeriod(subscription, startMs);
  subscription.tier = subscription.renewalTier;
  subscription.renewalCount += 1;
  if (subscription.store === 'app_store') subscription.isFinished = false;
}

/** Applies the payments, renewals and expiry that are due at `nowMs`. */
export function advanceSubscription(subscription: FakeSubscription, nowMs: number): void {
  const paidAtMs = subscription.orderedAtMs + PENDING_PAYMENT_MS;
  if (subscription.status === 'pending' && nowMs >= paidAtMs) startPeriod(subscription, paidAtMs);
  while (subscription.status === 'active' && nowMs >= subscription.periodEndMs) {
    if (!subscription.willRenew) subscription.status = 'expired';
    else if (subscription.isPaymentDeclined) subscription.status = 'grace';
    else renewSubscription(subscription, subscription.periodEndMs);
  }
  if (subscription.status === 'grace' && nowMs >= subscription.periodEndMs + GRACE_PERIOD_MS) {
    subscription.status = 'on_hold';
  }
}

export const STORE_ACTIONS: Record<
  StoreAction,
  (subscription: FakeSubscription, nowMs: number) => void
> = {
  cancel(subscription) {
    subscription.willRenew = false;
    if (['grace', 'on_hold'].includes(subscription.status)) subscription.status = 'expired';
  },
  resume(subscription) {
    if (subscription.status === 'active') subscription.willRenew = true;
  },
  renew(subscription) {
    if (subscription.status === 'active') renewSubscription(subscription, subscription.periodEndMs);
  },
  declinePayments(subscription) {
    subscription.isPaymentDeclined = true;
  },
  fixPayment(subscription, nowMs) {
    subscription.isPaymentDeclined = false;
    // Recovery within the grace period keeps the billing cycle; recovery from a hold restarts it.
    if (subscription.status === 'grace') renewSubscription(subscription, subscription.periodEndMs);
    if (subscription.status === 'on_hold') renewSubscription(subscription, nowMs);
  },
  refund(subscription) {
    if (subscription.status !== 'active') return;
    subscription.status = 'refunded';
    subscription.willRenew = false;
  },
};
