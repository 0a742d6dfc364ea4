import { z } from 'zod';

export const CONSENT_TYPES = ['ai_processing', 'terms', 'privacy'] as const;
export const consentTypeSchema = z.enum(CONSENT_TYPES);
export type ConsentType = z.infer<typeof consentTypeSchema>;

/** Raise a version when its text, or the list of AI providers, changes. Users then consent again. */
export const CONSENT_VERSIONS: Record<ConsentType, string> = {
  ai_processing: '1.0',
  terms: '1.0',
  privacy: '1.0',
};

export const consentSchema = z.object({
  id: z.string(),
  type: consentTypeSchema,
  version: z.string(),
  grantedAt: z.iso.datetime(),
  withdrawnAt: z.iso.datetime().nullable(),
});
export type Consent = z.infer<typeof consentSchema>;

/** `missing` includes a consent that was granted for an earlier version only. */
type ConsentStatus = 'active' | 'withdrawn' | 'missing';

export function getConsentStatus(consents: Consent[], type: ConsentType): ConsentStatus {
  const records = consents.filter((consent) => consent.type === type);
  const grants = records.filter((consent) => consent.withdrawnAt === null);
  if (grants.some((consent) => consent.version === CONSENT_VERSIONS[type])) return 'active';
  return records.length > 0 && grants.length === 0 ? 'withdrawn' : 'missing';
}

export function hasAllConsents(consents: Consent[]): boolean {
  return CONSENT_TYPES.every((type) => getConsentStatus(consents, type) === 'active');
}

/** Returns the consents that the user must grant to enter the app. A withdrawn AI consent only blocks asking. */
export function getRequiredConsentTypes(consents: Consent[]): ConsentType[] {
  return CONSENT_TYPES.filter((type) => {
    const status = getConsentStatus(consents, type);
    return type === 'ai_processing' ? status === 'missing' : status !== 'active';
  });
}
