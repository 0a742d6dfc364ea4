import { z } from 'zod';

import { consentSchema, consentTypeSchema, hasAllConsents } from './consents';
import { MIN_CREDIT_BALANCE } from './credits';
import { defineEndpoint, emptyBodySchema } from './endpoint';
import { entitlementSchema, getActivePlan, getCreditBalance } from './entitlement';
import type { ErrorCode } from './errors';
import { uiLanguageSchema } from './languages';

export const IDENTITY_PROVIDERS = ['apple', 'google', 'microsoft', 'linkedin'] as const;
export const identityProviderSchema = z.enum(IDENTITY_PROVIDERS);
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

export const userSchema = z.object({
  /** Not the Firebase uid: the stores need a UUID as their account tag. */
  id: z.uuid(),
  authSubject: z.string(),
  provider: identityProviderSchema,
  ageConfirmed: z.boolean(),
  uiLanguage: uiLanguageSchema,
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const accountSchema = z.object({
  user: userSchema,
  consents: z.array(consentSchema),
  entitlement: entitlementSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** Creates the account on first sign-in and returns it on every later one. */
export const CREATE_ACCOUNT = defineEndpoint(
  '/account/create',
  z.object({ ageConfirmed: z.literal(true), uiLanguage: uiLanguageSchema }),
  accountSchema,
);

export const GET_ACCOUNT = defineEndpoint('/account/get', emptyBodySchema, accountSchema);

/** `versions` holds the version of each consent text that the user accepted. */
export const GRANT_CONSENTS = defineEndpoint(
  '/consents/grant',
  z.object({ versions: z.partialRecord(consentTypeSchema, z.string().max(20)) }),
  accountSchema,
);

/** Returns the error code that rejects a model request from `account` at `now`, or null. */
export function getChatRejectionCode(
  account: Pick<Account, 'consents' | 'entitlement'>,
  now: Date,
  attachmentCredits = 0,
): ErrorCode | null {
  if (!hasAllConsents(account.consents)) return 'consent_required';
  if (getActivePlan(account.entitlement, now) === 'none') return 'subscription_required';
  const requiredCredits = MIN_CREDIT_BALANCE + attachmentCredits;
  if (getCreditBalance(account.entitlement, now) < requiredCredits) return 'insufficient_credits';
  return null;
}
