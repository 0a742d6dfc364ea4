import { z } from 'zod';

import { getTimestampAfter, isExpired } from '@contracts/durations';
import { AppError } from '@contracts/errors';

import type { AccountContext } from './authenticate';
import { runAccountTransaction } from '../firestore/account-transaction';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

export const rateWindowSchema = z.object({ requestCount: z.int(), expiresAt: z.iso.datetime() });
type RateWindow = z.infer<typeof rateWindowSchema>;

/** Returns the fixed window after one more request, or throws `rate_limited`. */
export function advanceRateWindow(
  window: RateWindow | null,
  limit: RateLimit,
  now: Date,
): RateWindow {
  if (!window || isExpired(window, now)) {
    return { requestCount: 1, expiresAt: getTimestampAfter(now, limit.windowMs) };
  }
  if (window.requestCount >= limit.maxRequestCount) {
    throw new AppError(
      'rate_limited',
      `${limit.name} allows ${limit.maxRequestCount} requests until ${window.expiresAt}`,
    );
  }
  return { ...window, requestCount: window.requestCount + 1 };
}

export async function enforceRateLimit(context: AccountContext, limit: RateLimit): Promise<void> {
  const windowRef = context.refs.rateLimits.doc(limit.name);
  await runAccountTransaction(context, async (transaction) => {
    const snapshot = await transaction.get(windowRef);
    const window = snapshot.exists ? rateWindowSchema.parse(snapshot.data()) : null;
    transaction.set(windowRef, advanceRateWindow(window, limit, context.getCurrentTime()));
  });
}
