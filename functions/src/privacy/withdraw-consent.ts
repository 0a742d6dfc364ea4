import type { ConsentType } from '@contracts/consents';

import { cancelActiveRequest } from '../chat/cancellation';
import { runAccountTransaction } from '../firestore/account-transaction';
import type { UserContext } from '../http/authenticate';

/** Withdraws every version of the consent `type`, and stops a running answer. */
export async function withdrawConsent(context: UserContext, type: ConsentType): Promise<void> {
  const withdrawnAt = context.getCurrentTime().toISOString();
  const grants = context.refs.consents.where('type', '==', type).where('withdrawnAt', '==', null);
  await runAccountTransaction(context, async (transaction) => {
    const snapshot = await transaction.get(grants);
    snapshot.forEach(({ ref }) => transaction.update(ref, { withdrawnAt }));
  });
  await cancelActiveRequest(context);
}
