import { describe, expect, it } from 'vitest';

import { API_ROUTES } from '@functions/http/handle-api-request';

import { createTestClient } from '../support/test-user';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

/** A new route needs a token unless it is added here. */
const ANONYMOUS_PATHS = ['/sign-in/start', '/sign-in/redeem', '/legal/details'];
/** Identity providers and Apple call these with bodies of their own, which their areas' tests cover. */
const CALLBACK_PATHS = ['/sign-in/callback', '/billing/app-store-notifications'];

function listPaths(excludedPaths: string[]) {
  const apiPaths = API_ROUTES.map(({ path }) => path).filter(
    (path) => !excludedPaths.includes(path),
  );
  return ['/streamAnswer', ...apiPaths.map((path) => `/handleApiRequest${path}`)];
}

describe.each([...listPaths([...ANONYMOUS_PATHS, ...CALLBACK_PATHS]), '/uploadAttachment'])(
  '%s',
  (path) => {
    it('refuses a request without a token', async () => {
      await expect(createTestClient(server).postJson(path, {})).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    });

    it('refuses a malformed token', async () => {
      await expect(
        createTestClient(server, 'not-a-token').postJson(path, {}),
      ).rejects.toMatchObject({ code: 'unauthenticated' });
    });
  },
);

const moderator = await server.createUser();
await server.dependencies.auth.setCustomUserClaims(moderator.uid, { moderator: true });
const privilegedUser = await server.createUser({
  authSubject: moderator.authSubject,
  plan: 'tier3',
});

describe.each(listPaths(CALLBACK_PATHS))('%s', (path) => {
  it('refuses a malformed body', async () => {
    await expect(privilegedUser.postJson(path, ['unexpected'])).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('refuses an oversized body', async () => {
    await expect(
      privilegedUser.postJson(path, { text: 'a'.repeat(600_000) }),
    ).rejects.toMatchObject({ code: 'request_too_large' });
  });
});
