import { describe, expect, it } from 'vitest';

import {
  COUNT_SUBMISSIONS,
  GET_SUBMISSION,
  LIST_SUBMISSIONS,
  REOPEN_SUBMISSION,
  RESOLVE_SUBMISSION,
} from '@contracts/moderation';
import { LIST_OWN_REPORTS } from '@contracts/submissions';
import { grantModeratorRole, revokeModeratorRole } from '@functions/moderation/moderator-role';

import { createCredentials, createModerator, submitReport } from '../support/moderation';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { auth } = server.dependencies;
const moderator = await createModerator(server.dependencies);

async function createResolvedReport() {
  const user = await server.createUser();
  const key = await submitReport(user);
  await moderator.callEndpoint(RESOLVE_SUBMISSION, { ...key, note: 'Corrected.' });
  return { user, key };
}

describe('the moderator role', () => {
  it.each([
    COUNT_SUBMISSIONS,
    LIST_SUBMISSIONS,
    GET_SUBMISSION,
    RESOLVE_SUBMISSION,
    REOPEN_SUBMISSION,
  ])('is required for $path', async (endpoint) => {
    const user = await server.createUser();

    await expect(user.callEndpoint(endpoint)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('does not come from the user document', async () => {
    const user = await server.createUser();
    await user.refs.user.update({ moderator: true });

    await expect(user.callEndpoint(COUNT_SUBMISSIONS)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('ends at once for an ID token that still carries it', async () => {
    const formerModerator = await createModerator(server.dependencies);

    await revokeModeratorRole(auth, formerModerator.email);

    await expect(formerModerator.callEndpoint(COUNT_SUBMISSIONS)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('is not granted to an address that was registered without verification', async () => {
    const { email } = await auth.createUser(createCredentials());

    await expect(grantModeratorRole(auth, email)).rejects.toThrow('unverified');
  });
});

describe('a resolved report', () => {
  it('records who resolved it and when', async () => {
    const { key } = await createResolvedReport();

    expect(await moderator.callEndpoint(GET_SUBMISSION, key)).toMatchObject({
      resolvedBy: moderator.email,
      resolvedAt: expect.any(String),
    });
  });

  it('shows its note to the reporter', async () => {
    const { user } = await createResolvedReport();

    const { items } = await user.callEndpoint(LIST_OWN_REPORTS, { cursor: null });

    expect(items).toMatchObject([{ status: 'resolved', note: 'Corrected.' }]);
  });

  it('does not name the moderator to the reporter', async () => {
    const { user } = await createResolvedReport();

    const response = await user.postJson(`/handleApiRequest${LIST_OWN_REPORTS.path}`, {
      cursor: null,
    });

    expect(await response.text()).not.toContain(moderator.email);
  });

  it('cannot be resolved again', async () => {
    const { key } = await createResolvedReport();

    await expect(
      moderator.callEndpoint(RESOLVE_SUBMISSION, { ...key, note: 'Other.' }),
    ).rejects.toMatchObject({ code: 'request_finished' });
  });

  it('loses its resolution when it is reopened', async () => {
    const { user, key } = await createResolvedReport();

    await moderator.callEndpoint(REOPEN_SUBMISSION, key);

    const { items } = await user.callEndpoint(LIST_OWN_REPORTS, { cursor: null });
    expect(items).toMatchObject([{ status: 'open', note: '', resolvedAt: null }]);
  });
});

it('refuses to resolve a report that was purged', async () => {
  const body = { queue: 'reports', id: '0'.repeat(64), note: '' };

  await expect(moderator.callEndpoint(RESOLVE_SUBMISSION, body)).rejects.toMatchObject({
    code: 'not_found',
  });
});
