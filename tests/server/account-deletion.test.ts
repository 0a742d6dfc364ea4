import { beforeAll, describe, expect, it, vi } from 'vitest';

import { IDENTITY_PROVIDERS } from '@contracts/account';
import { DELETE_ACCOUNT, REQUEST_EXPORT } from '@contracts/privacy';
import { REVOCATION_RETRY_PERIOD_MS } from '@functions/identity/identity-records';
import { buildExport } from '@functions/privacy/build-export';
import { purgeAccount, purgeAccounts } from '@functions/privacy/purge-accounts';

import { AUTHENTICATED_PATHS } from './support/route-paths';
import { createSignInDriver } from './support/sign-in';
import { startStalledAnswer } from './support/stalled-answer';
import { startTestServer } from './support/test-server';
import { readAllDocuments } from '../support/firestore-scan';
import { submitReport } from '../support/moderation';

const server = await startTestServer();
const { signIn } = createSignInDriver(server);

async function deleteAccount(user) {
  await user.callEndpoint(DELETE_ACCOUNT, { isConfirmed: true });
  return user;
}

function purgeDuringProviderOutage() {
  const identity = {
    ...server.dependencies.identity,
    fetch: () => Promise.reject(new TypeError()),
  };
  return purgeAccounts({ ...server.dependencies, identity });
}

async function hasUserRecord({ user }) {
  return !(await server.firestore.collection('users').where('id', '==', user.id).get()).empty;
}

it('refuses a deletion without the confirmation', async () => {
  const user = await server.createUser();

  await expect(user.callEndpoint(DELETE_ACCOUNT)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

describe('the old ID token', () => {
  let user;
  beforeAll(async () => {
    user = await deleteAccount(await server.createUser());
  });

  it.each(AUTHENTICATED_PATHS)('is refused by %s', async (path) => {
    await expect(user.postJson(path, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe.each(IDENTITY_PROVIDERS)('signing in again with %s', (provider) => {
  it('creates an account without a trial', async () => {
    const { subject } = await deleteAccount(await signIn(provider));
    await purgeAccounts(server.dependencies);

    expect((await signIn(provider, subject)).entitlement.plan).toBe('none');
  });

  it('creates an account that outlives the pending purge', async () => {
    const { subject } = await deleteAccount(await signIn(provider));
    const { user } = await signIn(provider, subject);

    await purgeAccounts(server.dependencies);

    expect((await signIn(provider, subject)).user).toEqual(user);
  });
});

describe("Apple's refresh token", () => {
  const hasRefreshToken = ({ subject }) =>
    [...server.identity.refreshTokens.values()].includes(subject);

  it('is revoked by the purge', async () => {
    const user = await deleteAccount(await signIn('apple'));
    expect(hasRefreshToken(user)).toBe(true);

    await purgeAccounts(server.dependencies);

    expect(hasRefreshToken(user)).toBe(false);
  });

  it('is revoked by the next run after an outage', async () => {
    const user = await deleteAccount(await signIn('apple'));
    await purgeDuringProviderOutage();

    await purgeAccounts(server.dependencies);

    expect(hasRefreshToken(user)).toBe(false);
  });

  it('does not delay the purge beyond the retry period', async () => {
    const user = await deleteAccount(await signIn('apple'));
    server.clock.advance(REVOCATION_RETRY_PERIOD_MS);

    await purgeDuringProviderOutage();

    expect(await hasUserRecord(user)).toBe(false);
  });
});

describe('purge', () => {
  it('ignores a live account', async () => {
    const user = await server.createUser();

    await purgeAccount(server.dependencies, user.uid);

    expect(await hasUserRecord(user)).toBe(true);
  });

  it("keeps another user's report", async () => {
    const { id } = await submitReport(await server.createUser());
    await deleteAccount(await server.createUser());

    await purgeAccounts(server.dependencies);

    expect((await server.firestore.doc(`reports/${id}`).get()).exists).toBe(true);
  });

  it('is resumed by the schedule after an interruption', async () => {
    const user = await deleteAccount(await server.createUser());
    vi.spyOn(server.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Timeout'));
    await expect(purgeAccount(server.dependencies, user.uid)).rejects.toThrow('Timeout');

    await purgeAccounts(server.dependencies);

    expect(await readAllDocuments(user.refs.user)).toEqual({});
  });

  it('is not undone by an answer that was running', async () => {
    const user = await server.createUser();
    const stream = await startStalledAnswer(server, user);

    await deleteAccount(user);
    await purgeAccount(server.dependencies, user.uid);
    await stream.readToEnd();

    expect(await readAllDocuments(user.refs.user)).toEqual({});
  });

  it('is not undone by an export that was queued', async () => {
    const user = await server.createUser();
    const job = await user.callEndpoint(REQUEST_EXPORT);

    await deleteAccount(user);
    await purgeAccount(server.dependencies, user.uid);
    await buildExport(server.dependencies, user.uid, job.id);

    expect(await readAllDocuments(user.refs.user)).toEqual({});
  });
});
