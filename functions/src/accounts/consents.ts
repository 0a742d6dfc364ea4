import type { QuerySnapshot } from 'firebase-admin/firestore';

import {
  type Consent,
  CONSENT_TYPES,
  CONSENT_VERSIONS,
  consentSchema,
  type ConsentType,
  getConsentStatus,
} from '@contracts/consents';
import { AppError } from '@contracts/errors';

import { runAccountTransaction } from '../firestore/account-transaction';
import type { UserRefs } from '../firestore/user-refs';
import type { UserContext } from '../http/authenticate';

function parseConsents(snapshot: QuerySnapshot): Consent[] {
  return snapshot.docs.map((document) => consentSchema.parse(document.data()));
}

export async function readConsents(refs: UserRefs): Promise<Consent[]> {
  return parseConsents(await refs.consents.get());
}

/** Adds a record for each type in `versions` that is not active. Earlier records are kept. */
export async function grantConsents(
  context: UserContext,
  versions: Partial<Record<ConsentType, string>>,
): Promise<void> {
  const types = CONSENT_TYPES.filter((type) => type in versions);
  const outdatedType = types.find((type) => versions[type] !== CONSENT_VERSIONS[type]);
  if (outdatedType) {
    throw new AppError(
      'app_outdated',
      `versions.${outdatedType} must be ${CONSENT_VERSIONS[outdatedType]}`,
    );
  }

  await runAccountTransaction(context, async (transaction) => {
    const consents = parseConsents(await transaction.get(context.refs.consents));
    for (const type of types) {
      if (getConsentStatus(consents, type) === 'active') continue;
      const consentRef = context.refs.consents.doc();
      const consent: Consent = {
        id: consentRef.id,
        type,
        version: CONSENT_VERSIONS[type],
        grantedAt: context.getCurrentTime().toISOString(),
        withdrawnAt: null,
      };
      transaction.create(consentRef, consent);
    }
  });
}
