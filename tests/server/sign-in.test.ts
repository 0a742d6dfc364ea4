import { hash } from 'node:crypto';

import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';

import { IDENTITY_PROVIDERS } from '@contracts/account';
import { SIGN_IN_TIMEOUT_MS } from '@functions/identity/sign-in-state';
import { TICKET_LIFETIME_MS } from '@functions/identity/tickets';

import { createSignInDriver } from './support/sign-in';
import { startTestServer } from './support/test-server';
import { MICROSOFT_TENANT_ID } from '../../dev/servers/identity/id-tokens';

const server = await startTestServer();
const { startSignIn, submitProviderPage, authorizeUser, redeemTicket, signIn } =
  createSignInDriver(server);
const FAILURE = { state: 'app-state', error: 'sign_in_failed' };

describe.each(IDENTITY_PROVIDERS)('%s', (provider) => {
  it('creates an account for the subject of the ID token', async () => {
    const { user, subject } = await signIn(provider);

    expect(user).toMatchObject({ provider, authSubject: expect.stringContaining(subject) });
  });

  it('returns to the same account at the next sign-in', async () => {
    const { user, subject } = await signIn(provider);

    expect((await signIn(provider, subject)).user).toEqual(user);
  });

  it('reports a cancellation', async () => {
    const { parameters } = await authorizeUser(provider, { outcome: 'cancel' });

    expect(parameters).toEqual({ state: 'app-state', error: 'cancelled' });
  });

  it.each([
    ['a provider error', { outcome: 'fail' }],
    ['a wrong audience', { claims: { aud: 'other-client' } }],
    ['a wrong issuer', { claims: { iss: 'https://issuer.example' } }],
    ['a wrong signature', { signingKey: 'unpublished' }],
    ['an expired token', { claims: { exp: 1_700_000_000 } }],
  ])('issues no ticket for %s', async (_fault, script) => {
    expect((await authorizeUser(provider, script)).parameters).toEqual(FAILURE);
  });

  it('issues no ticket for a wrong state', async () => {
    const { parameters } = await authorizeUser(provider, { state: 'other-state' });

    expect(parameters).toEqual({ error: 'invalid_state' });
  });

  it('refuses a replayed ticket', async () => {
    const redirect = await authorizeUser(provider);
    await redeemTicket(redirect);

    await expect(redeemTicket(redirect)).rejects.toMatchObject({ code: 'sign_in_failed' });
  });
});

it.each(['apple', 'google', 'microsoft'])(
  'issues no ticket for a wrong nonce from %s',
  async (provider) => {
    const { parameters } = await authorizeUser(provider, { claims: { nonce: 'other-nonce' } });

    expect(parameters).toEqual(FAILURE);
  },
);

it.each(['apple', 'google'])('returns the raw nonce of the ID token from %s', async (provider) => {
  const { idToken, rawNonce } = await redeemTicket(await authorizeUser(provider));

  expect(decodeJwt(idToken).nonce).toBe(hash('sha256', rawNonce));
});

it.each(['microsoft', 'linkedin'])('issues a custom token for %s', async (provider) => {
  expect((await redeemTicket(await authorizeUser(provider))).type).toBe('customToken');
});

describe('Microsoft tenants', () => {
  it('includes the tenant in authSubject', async () => {
    const { user, subject } = await signIn('microsoft');

    expect(user.authSubject).toBe(`${MICROSOFT_TENANT_ID}:${subject}`);
  });

  it.each([
    ['the issuer of another tenant', { claims: { tid: '11111111-1111-4111-8111-111111111111' } }],
    ['the key of another tenant', { signingKey: 'otherTenant' }],
    [
      'a tenant that is not a GUID',
      { claims: { tid: 'common', iss: 'https://login.microsoftonline.com/common/v2.0' } },
    ],
  ])('issues no ticket for %s', async (_fault, script) => {
    expect((await authorizeUser('microsoft', script)).parameters).toEqual(FAILURE);
  });
});

describe('ticket', () => {
  it('goes to the app even if the request names another target', async () => {
    const request = await startSignIn('google', { redirectUri: 'other-app://sign-in' });

    const { appUrl } = await submitProviderPage(request);

    expect(appUrl).toMatch(/^tabayyun:\/\/sign-in\?state=app-state&ticket=[\w-]+$/);
  });

  it('is not issued after the sign-in has timed out', async () => {
    const request = await startSignIn('google');
    server.clock.advance(SIGN_IN_TIMEOUT_MS);

    expect((await submitProviderPage(request)).parameters).toEqual({ error: 'invalid_state' });
  });

  it('is refused with another verifier', async () => {
    const redirect = { ...(await authorizeUser('google')), codeVerifier: 'a'.repeat(43) };

    await expect(redeemTicket(redirect)).rejects.toMatchObject({ code: 'sign_in_failed' });
  });

  it('expires', async () => {
    const redirect = await authorizeUser('google');
    server.clock.advance(TICKET_LIFETIME_MS);

    await expect(redeemTicket(redirect)).rejects.toMatchObject({ code: 'sign_in_failed' });
  });
});
