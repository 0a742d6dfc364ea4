import { hash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';

import { createBrowserIdentity } from './browser-identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) => crypto.hash('sha256', text, 'base64'),
  };
});

const CREDENTIAL = { type: 'customToken', customToken: 'token' };

/** Signs in with a browser that returns `getBrowserResult(appState)`. */
async function signIn(getBrowserResult) {
  const bodies = [];
  const callEndpoint = async ({ path }, body) => {
    bodies.push(body);
    return path === '/sign-in/start'
      ? { authorizationUrl: 'https://provider.example' }
      : CREDENTIAL;
  };
  openAuthSessionAsync.mockImplementation(async () => getBrowserResult(bodies[0].appState));
  const credential = await createBrowserIdentity().requestCredential('linkedin', { callEndpoint });
  return { credential, startBody: bodies[0], redeemBody: bodies[1] };
}

function redirectWith(parameters) {
  return (state) => ({
    type: 'success',
    url: `tabayyun://sign-in?${new URLSearchParams({ state, ...parameters })}`,
  });
}

it('returns the credential for which the ticket is redeemed', async () => {
  expect(await signIn(redirectWith({ ticket: 'ticket' }))).toMatchObject({
    credential: CREDENTIAL,
    redeemBody: { ticket: 'ticket' },
  });
});

it('starts with the hash of the verifier that it later redeems', async () => {
  const { startBody, redeemBody } = await signIn(redirectWith({ ticket: 'ticket' }));

  expect(startBody.codeChallenge).toBe(hash('sha256', redeemBody.codeVerifier, 'base64url'));
});

it.each([
  ['the browser is cancelled', () => ({ type: 'cancel' })],
  ['the browser is dismissed', () => ({ type: 'dismiss' })],
  ["the provider's page is cancelled", redirectWith({ error: 'cancelled' })],
])('returns no credential when %s', async (_description, getBrowserResult) => {
  expect((await signIn(getBrowserResult)).credential).toBeNull();
});

it.each([
  ['a provider error', { error: 'sign_in_failed' }],
  ['another state', { ticket: 'ticket', state: 'other-state' }],
])('fails on a redirect with %s', async (_description, parameters) => {
  await expect(signIn(redirectWith(parameters))).rejects.toMatchObject({ code: 'sign_in_failed' });
});

it('keeps the sign-in redirect away from the router', () => {
  expect(redirectSystemPath({ path: 'tabayyun://sign-in?ticket=ticket' })).toBeNull();
});

it('passes other links to the router', () => {
  expect(redirectSystemPath({ path: 'tabayyun://car-mode' })).toBe('tabayyun://car-mode');
});
