import { SHORT_QUESTION_CREDITS, TOKENS_PER_CREDIT } from '@contracts/credits';
import { HOUR_MS } from '@contracts/durations';

import type { RateLimit } from '../http/rate-limit';

export interface ChatTimeouts {
  rewriteMs: number;
  /** Longest wait for the model's next chunk. It includes the SDK's two retries. */
  modelIdleMs: number;
  modelDeadlineMs: number;
  heartbeatIntervalMs: number;
  /** Shorter than the app's idle timeout, so that Retry finds a crashed instance's lease expired. */
  leaseMs: number;
}

export const CHAT_TIMEOUTS: ChatTimeouts = {
  rewriteMs: 2_500,
  modelIdleMs: 45_000,
  modelDeadlineMs: 150_000,
  heartbeatIntervalMs: 5_000,
  leaseMs: 18_000,
};

export const CHAT_RATE_LIMIT: RateLimit = { name: 'chat', maxRequestCount: 200, windowMs: HOUR_MS };

/**
 * Instructions, passages and output share `base`. The remainder of the 20 credits covers a short
 * question and the provider's message framing; with `history`, a later turn stays within 35.
 */
export const TOKEN_BUDGETS = {
  base: SHORT_QUESTION_CREDITS * TOKENS_PER_CREDIT - 80,
  output: 700,
  outputWithAttachments: 2_000,
  history: 1_400,
};
