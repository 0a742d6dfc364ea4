import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { CREATE_ACCOUNT, GRANT_CONSENTS } from '@contracts/account';
import type { ChatRequest } from '@contracts/chat';
import { CONSENT_VERSIONS } from '@contracts/consents';
import type { Endpoint } from '@contracts/endpoint';
import type { Entitlement } from '@contracts/entitlement';
import { AppError } from '@contracts/errors';
import { type Plan, PLANS } from '@contracts/plans';
import { getUserRefs } from '@functions/firestore/user-refs';

import { buildChatRequest, readAnswerStream } from './answer-stream';
import { getLoopbackUrl, PORTS } from '../../dev/addresses';

export interface Backend {
  firestore: Firestore;
  functionsBaseUrl: string;
}

export interface TestUserOptions {
  authSubject?: string;
  hasConsented?: boolean;
  /** Written directly, without a store subscription. */
  plan?: Plan;
  entitlement?: Partial<Entitlement>;
}

/** Signs in to the Auth emulator as the Google user `authSubject`. */
export async function signInWithGoogle(authSubject: string = randomUUID()) {
  const url = `${getLoopbackUrl(PORTS.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=test`;
  const postBody = new URLSearchParams({
    providerId: 'google.com',
    id_token: JSON.stringify({ sub: authSubject }),
  });
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      postBody: postBody.toString(),
      requestUri: 'http://localhost',
      returnSecureToken: true,
    }),
  });
  const { localId, idToken, refreshToken } = await response.json();
  return { uid: localId as string, idToken: idToken as string, refreshToken, authSubject };
}

/** Calls the functions as the app does. A refusal rejects with an `AppError`. */
export function createTestClient(
  { functionsBaseUrl }: Pick<Backend, 'functionsBaseUrl'>,
  idToken?: string,
) {
  async function postJson(path: string, body: unknown) {
    const response = await fetch(`${functionsBaseUrl}${path}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
      },
      body: JSON.stringify(body),
    });
    if (response.ok) return response;
    const { code, message } = await response.json();
    throw new AppError(code, message);
  }

  async function callEndpoint<Request extends z.ZodType, Response extends z.ZodType>(
    endpoint: Endpoint<Request, Response>,
    body: unknown = {},
  ) {
    const response = await postJson(`/handleApiRequest${endpoint.path}`, body);
    return endpoint.responseSchema.parse(await response.json());
  }

  async function startQuestion(overrides: Partial<ChatRequest> = {}) {
    const request = buildChatRequest(overrides);
    return readAnswerStream(await postJson('/streamAnswer', request), request);
  }

  async function askQuestion(overrides: Partial<ChatRequest> = {}) {
    return (await startQuestion(overrides)).readToEnd();
  }

  return { postJson, callEndpoint, startQuestion, askQuestion };
}

/** Creates an account through the API: by default a trial with every consent. */
export async function createTestUser(
  backend: Backend,
  { authSubject, hasConsented = true, plan, entitlement }: TestUserOptions = {},
) {
  const identity = await signInWithGoogle(authSubject);
  const client = createTestClient(backend, identity.idToken);
  const refs = getUserRefs(backend.firestore, identity.uid);

  const { user } = await client.callEndpoint(CREATE_ACCOUNT, {
    ageConfirmed: true,
    uiLanguage: 'en',
  });
  if (hasConsented) await client.callEndpoint(GRANT_CONSENTS, { versions: CONSENT_VERSIONS });
  if (plan) await refs.entitlement.update({ plan, creditsAllowance: PLANS[plan].credits });
  if (entitlement) await refs.entitlement.update(entitlement);

  return {
    ...identity,
    ...client,
    user,
    refs,
    readEntitlement: async () => (await refs.entitlement.get()).data() as Entitlement,
    readLedger: async () => (await refs.ledger.get()).docs.map((entry) => entry.data()),
    readMessage: async (messageId: string) => (await refs.messages.doc(messageId).get()).data(),
  };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
