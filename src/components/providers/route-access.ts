import type { AccessLevel } from '@/services/auth/access-level';

const FULL: AccessLevel[] = ['full'];
const LIMITED_OR_FULL: AccessLevel[] = ['limited', 'full'];
const EVERYONE: AccessLevel[] = ['signedOut', 'consentRequired', 'limited', 'full'];

/** Every route with the access levels that may open it. A level starts on the first route that it may open. */
export const ROUTE_ACCESS: Record<string, AccessLevel[]> = {
  '(chat)': FULL,
  'settings/index': LIMITED_OR_FULL,
  consent: ['consentRequired', 'limited'],
  welcome: ['signedOut'],

  subscription: FULL,
  'saved-answers': FULL,
  'projects/index': FULL,
  'projects/[projectId]': FULL,
  'check-quote': FULL,
  'car-mode': FULL,
  'settings/voice': FULL,
  'settings/school': FULL,
  'settings/sources': FULL,
  'settings/feedback': FULL,
  'settings/reports': FULL,
  'settings/consents': LIMITED_OR_FULL,
  'settings/export': LIMITED_OR_FULL,
  'settings/delete-account': LIMITED_OR_FULL,
  'settings/info': LIMITED_OR_FULL,
  help: EVERYONE,
  'legal/[document]': EVERYONE,
};
