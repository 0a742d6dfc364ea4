import { describe, expect, it } from 'vitest';

import { createTestClient } from '../support/test-user';
import { AUTHENTICATED_PATHS, JSON_BODY_PATHS } from './support/route-paths';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

describe.each(AUTHENTICATED_PATHS)('%s', (path) => {
  it('refuses a request without a token', async () => {
    await expect(createTestClient(server).postJson(path, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('refuses a malformed token', async () => {
    await expect(createTestClient(server, 'not-a-token').postJson(path, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

const moderator = await server.createUser();
await server.dependencies.auth.setCustomUserClaims(moderator.uid, { moderator: true });
const privilegedUser = await server.createUser({
  authSubject: moderator.authSubject,
  plan: 'tier3',
});

it('forbids caching a response', async () => {
  const { headers } = await privilegedUser.postJson('/handleApiRequest/account/get', {});

  expect(headers.get('Cache-Control')).toBe('no-store');
});

describe.each(JSON_BODY_PATHS)('%s', (path) => {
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
