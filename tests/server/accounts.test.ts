import { randomUUID } from 'node:crypto';

import { AuthClientErrorCode, FirebaseAuthError } from 'firebase-admin/auth';
import { expect, it, vi } from 'vitest';

import { CREATE_ACCOUNT, GET_ACCOUNT, GRANT_CONSENTS } from '@contracts/account';
import { CONSENT_VERSIONS } from '@contracts/consents';
import { DAY_MS } from '@contracts/durations';

import { createTestClient, signInWithGoogle } from '../support/test-user';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const SIGN_UP = { ageConfirmed: true, uiLanguage: 'en' };

async function createSignedInClient(authSubject?: string) {
  return createTestClient(server, (await signInWithGoogle(authSubject)).idToken);
}

it('gives a new account a trial of 2,000 credits', async () => {
  const user = await server.createUser();

  expect(await user.readEntitlement()).toMatchObject({
    plan: 'trial',
    status: 'active',
    creditsAllowance: 2_000,
    creditsUsed: 0,
  });
});

it('ends the trial period 7 days after the account was created', async () => {
  const { user, readEntitlement } = await server.createUser();

  const { periodEnd } = await readEntitlement();

  expect(Date.parse(periodEnd) - Date.parse(user.createdAt)).toBe(7 * DAY_MS);
});

it('refuses an account without the age confirmation', async () => {
  const client = await createSignedInClient();

  await expect(
    client.callEndpoint(CREATE_ACCOUNT, { ...SIGN_UP, ageConfirmed: false }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

it('takes authSubject from the token, not from the body', async () => {
  const authSubject = randomUUID();
  const client = await createSignedInClient(authSubject);

  const { user } = await client.callEndpoint(CREATE_ACCOUNT, { ...SIGN_UP, authSubject: 'other' });

  expect(user.authSubject).toBe(authSubject);
});

it('keeps the used credits when the user signs in again', async () => {
  const user = await server.createUser({ entitlement: { creditsUsed: 500 } });

  const { entitlement } = await user.callEndpoint(CREATE_ACCOUNT, SIGN_UP);

  expect(entitlement.creditsUsed).toBe(500);
});

it('gives no second trial to the same authSubject', async () => {
  const { uid, authSubject } = await server.createUser();
  await server.dependencies.auth.deleteUser(uid);

  const secondAccount = await server.createUser({ authSubject });

  expect(await secondAccount.readEntitlement()).toMatchObject({
    plan: 'none',
    creditsAllowance: 0,
  });
});

it('records a consent with its version', async () => {
  const user = await server.createUser({ hasConsented: false });

  const { consents } = await user.callEndpoint(GRANT_CONSENTS, {
    versions: { terms: CONSENT_VERSIONS.terms },
  });

  expect(consents).toMatchObject([
    { type: 'terms', version: CONSENT_VERSIONS.terms, withdrawnAt: null },
  ]);
});

it('adds no record for a consent that is already active', async () => {
  const user = await server.createUser();

  const { consents } = await user.callEndpoint(GRANT_CONSENTS, { versions: CONSENT_VERSIONS });

  expect(consents).toHaveLength(3);
});

it('refuses a consent to an earlier version', async () => {
  const user = await server.createUser({ hasConsented: false });

  await expect(
    user.callEndpoint(GRANT_CONSENTS, { versions: { terms: '0.1' } }),
  ).rejects.toMatchObject({ code: 'app_outdated' });
});

it('asks Firebase to check the ID token for revocation', async () => {
  const user = await server.createUser();
  const verifyIdToken = vi.spyOn(server.dependencies.auth, 'verifyIdToken');

  await user.callEndpoint(GET_ACCOUNT);

  expect(verifyIdToken).toHaveBeenCalledWith(user.idToken, true);
});

it.each([
  'Error fetching public keys for Google certs: Service Unavailable',
  'Error while making request: socket hang up. Error code: ECONNRESET',
])('reports an outage, which signs nobody out, after "%s"', async (message) => {
  const user = await server.createUser();
  vi.spyOn(server.dependencies.auth, 'verifyIdToken').mockRejectedValue(
    new FirebaseAuthError(AuthClientErrorCode.INVALID_ARGUMENT, message),
  );

  await expect(user.callEndpoint(GET_ACCOUNT)).rejects.toMatchObject({ code: 'internal' });
});
