import { expect, it, vi } from 'vitest';

import { GRANT_CONSENTS } from '@contracts/account';
import { CONSENT_TYPES, CONSENT_VERSIONS } from '@contracts/consents';
import { WITHDRAW_CONSENT } from '@contracts/privacy';

import { startStalledAnswer } from './support/stalled-answer';
import { startTestServer } from './support/test-server';
import { buildPdf, createImage, readFixture } from '../support/attachments/sample-files';
import { uploadSample } from '../support/attachments/upload-sample';

const server = await startTestServer();

async function createWithdrawnUser(type = 'ai_processing') {
  const user = await server.createUser({ plan: 'tier3' });
  const { consents } = await user.callEndpoint(WITHDRAW_CONSENT, { type });
  return { ...user, consents };
}

it('dates the withdrawal of only the named consent', async () => {
  const { consents } = await createWithdrawnUser();

  expect(consents.filter(({ withdrawnAt }) => withdrawnAt)).toMatchObject([
    { type: 'ai_processing' },
  ]);
});

it('keeps the first date when the withdrawal is repeated', async () => {
  const user = await createWithdrawnUser();

  const { consents } = await user.callEndpoint(WITHDRAW_CONSENT, { type: 'ai_processing' });

  expect(consents).toEqual(user.consents);
});

it.each(CONSENT_TYPES)('calls no model after %s is withdrawn', async (type) => {
  const user = await createWithdrawnUser(type);

  await expect(user.askQuestion()).rejects.toMatchObject({ code: 'consent_required' });
  expect(server.model.requests).toEqual([]);
});

it('refuses an upload after the withdrawal', async () => {
  const user = await createWithdrawnUser();

  await expect(uploadSample(server, user, readFixture('tone.m4a'))).rejects.toMatchObject({
    code: 'consent_required',
  });
});

it('refuses a question whose admission the withdrawal overtakes', async () => {
  const user = await server.createUser();
  const getAll = server.firestore.getAll.bind(server.firestore);
  vi.spyOn(server.firestore, 'getAll').mockImplementation(async (...refs) => {
    const isAdmissionRead = refs.some(({ path }) => path === user.refs.lease.path);
    if (isAdmissionRead) await user.callEndpoint(WITHDRAW_CONSENT, { type: 'ai_processing' });
    return getAll(...refs);
  });

  await expect(user.askQuestion()).rejects.toMatchObject({ code: 'consent_required' });
});

it('stops transcribing the pages of a running upload', async () => {
  const user = await server.createUser({ plan: 'tier3' });
  const jpeg = await createImage(40, 60).jpeg().toBuffer();
  const scan = await buildPdf(Array(17).fill({ jpeg }));
  const sendRequest = fetch;
  let withdrawal;
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (String(url).endsWith(':generateContent')) {
      withdrawal ??= user.callEndpoint(WITHDRAW_CONSENT, { type: 'ai_processing' });
      await withdrawal;
    }
    return sendRequest(url, options);
  });

  await expect(uploadSample(server, user, scan)).rejects.toMatchObject({
    code: 'consent_required',
  });
});

it('stops a running answer', async () => {
  const user = await server.createUser();
  const stream = await startStalledAnswer(server, user);

  await user.callEndpoint(WITHDRAW_CONSENT, { type: 'ai_processing' });

  expect((await stream.readToEnd()).answer.status).toBe('stopped');
});

it('answers again after a new grant', async () => {
  const user = await createWithdrawnUser();

  await user.callEndpoint(GRANT_CONSENTS, { versions: CONSENT_VERSIONS });

  expect((await user.askQuestion()).answer.status).toBe('done');
});

it('keeps the withdrawn record beside a new grant', async () => {
  const user = await createWithdrawnUser();

  const { consents } = await user.callEndpoint(GRANT_CONSENTS, { versions: CONSENT_VERSIONS });

  expect(consents).toEqual(expect.arrayContaining(user.consents));
});
