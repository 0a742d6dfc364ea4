import type { Session } from '@/storage/session-repository';
import { getConsentStatus, getRequiredConsentTypes } from '@contracts/consents';

/** `full` includes a withdrawn AI consent: history stays available and only asking is blocked. */
export type AccessLevel = 'signedOut' | 'consentRequired' | 'limited' | 'full';

export function getAccessLevel(session: Session | null): AccessLevel {
  if (!session) return 'signedOut';
  const { consents } = session.account;
  const legalStatuses = [
    getConsentStatus(consents, 'terms'),
    getConsentStatus(consents, 'privacy'),
  ];
  if (legalStatuses.includes('withdrawn')) return 'limited';
  if (getRequiredConsentTypes(consents).length === 0) return 'full';
  return session.hasDeclinedConsent ? 'limited' : 'consentRequired';
}
