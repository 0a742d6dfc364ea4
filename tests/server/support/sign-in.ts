import { hash, randomBytes, randomUUID } from 'node:crypto';

import { CREATE_ACCOUNT, type IdentityProvider } from '@contracts/account';
import { REDEEM_TICKET, type SignInCredential, START_SIGN_IN } from '@contracts/sign-in';

import { getLoopbackUrl, PORTS } from '../../../dev/addresses';
import type { InProcessBackend } from '../../support/in-process-backend';
import { createTestClient } from '../../support/test-user';

async function signInToFirebase(credential: SignInCredential) {
  const [method, fields] =
    credential.type === 'customToken'
      ? ['signInWithCustomToken', { token: credential.customToken }]
      : [
          'signInWithIdp',
          {
            requestUri: 'http://localhost',
            postBody: `providerId=${credential.providerId}&id_token=${credential.idToken}`,
          },
        ];
  const url = `${getLoopbackUrl(PORTS.auth)}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...fields, returnSecureToken: true }),
  });
  return (await response.json()).idToken as string;
}

/** Runs the steps of the app's sign-in against the fake identity providers. */
export function createSignInDriver(server: InProcessBackend) {
  const anonymousClient = createTestClient(server);

  async function startSignIn(provider: IdentityProvider, extraFields = {}) {
    const codeVerifier = randomBytes(32).toString('hex');
    const { authorizationUrl } = await anonymousClient.callEndpoint(START_SIGN_IN, {
      provider,
      codeChallenge: hash('sha256', codeVerifier, 'base64url'),
      appState: 'app-state',
      ...extraFields,
    });
    return { codeVerifier, authorizationUrl };
  }

  /** Returns the URL that the app receives, and its query parameters. */
  async function submitProviderPage({ authorizationUrl, codeVerifier }, script = {}) {
    const response = await fetch(`${server.fakeServicesUrl}/identity/sign-in`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ authorizationUrl, subject: randomUUID(), ...script }),
    });
    const appUrl = await response.text();
    return { appUrl, codeVerifier, parameters: Object.fromEntries(new URL(appUrl).searchParams) };
  }

  async function authorizeUser(provider: IdentityProvider, script = {}) {
    return submitProviderPage(await startSignIn(provider), script);
  }

  function redeemTicket({ parameters, codeVerifier }) {
    return anonymousClient.callEndpoint(REDEEM_TICKET, { ticket: parameters.ticket, codeVerifier });
  }

  async function signIn(provider: IdentityProvider, subject: string = randomUUID()) {
    const credential = await redeemTicket(await authorizeUser(provider, { subject }));
    const client = createTestClient(server, await signInToFirebase(credential));
    const account = await client.callEndpoint(CREATE_ACCOUNT, {
      ageConfirmed: true,
      uiLanguage: 'en',
    });
    return { ...client, ...account, subject };
  }

  return { startSignIn, submitProviderPage, authorizeUser, redeemTicket, signIn };
}
