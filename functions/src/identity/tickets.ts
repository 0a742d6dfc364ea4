import { hash, randomBytes } from 'node:crypto';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { calculatePKCECodeChallenge } from 'openid-client';
import { z } from 'zod';

import { identityProviderSchema } from '@contracts/account';
import { getTimestampAfter, isExpired, MINUTE_MS } from '@contracts/durations';
import { AppError } from '@contracts/errors';

import type { FunctionDependencies } from '../dependencies';

export const TICKET_LIFETIME_MS = 2 * MINUTE_MS;

const ticketRecordSchema = z.object({
  provider: identityProviderSchema,
  authSubject: z.string(),
  codeChallenge: z.string(),
  rawNonce: z.string(),
  idToken: z.string(),
  refreshToken: z.string().nullable(),
  expiresAt: z.iso.datetime(),
});
export type VerifiedSignIn = Omit<z.infer<typeof ticketRecordSchema>, 'expiresAt'>;

function getTicketRef(firestore: Firestore, ticket: string): DocumentReference {
  return firestore.collection('signInAttempts').doc(hash('sha256', ticket));
}

export async function issueTicket(
  { firestore, getCurrentTime }: FunctionDependencies,
  signIn: VerifiedSignIn,
): Promise<string> {
  const ticket = randomBytes(32).toString('base64url');
  const expiresAt = getTimestampAfter(getCurrentTime(), TICKET_LIFETIME_MS);
  await getTicketRef(firestore, ticket).create({ ...signIn, expiresAt });
  return ticket;
}

/** Another app can register our URL scheme and read the ticket, but it lacks `codeVerifier`. */
export async function consumeTicket(
  { firestore, getCurrentTime }: FunctionDependencies,
  ticket: string,
  codeVerifier: string,
): Promise<VerifiedSignIn> {
  const ticketRef = getTicketRef(firestore, ticket);
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  return firestore.runTransaction(async (transaction) => {
    const record = ticketRecordSchema.optional().parse((await transaction.get(ticketRef)).data());
    if (!record || isExpired(record, getCurrentTime())) {
      throw new AppError('sign_in_failed', 'ticket is unknown, used or expired');
    }
    if (record.codeChallenge !== codeChallenge) {
      throw new AppError('sign_in_failed', 'codeVerifier does not match codeChallenge');
    }
    transaction.delete(ticketRef);
    return record;
  });
}
