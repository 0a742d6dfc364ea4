import { afterEach, expect, it } from 'vitest';

import { DELETE_ATTACHMENT, MAX_ATTACHMENT_BYTES } from '@contracts/attachments';
import { getTimestampAfter, HOUR_MS } from '@contracts/durations';
import { UPLOAD_RATE_LIMIT } from '@functions/attachments/attachment-limits';
import { NO_CONTENT_MARKER } from '@functions/attachments/extraction/transcribe-media';
import { deleteExpiredRecords } from '@functions/firestore/delete-expired-records';

import { startTestServer } from './support/test-server';
import { buildPhoto, buildTextFile, readFixture } from '../support/attachments/sample-files';
import { uploadSample } from '../support/attachments/upload-sample';
import { findDocumentsContaining } from '../support/firestore-scan';
import type { TestUserOptions } from '../support/test-user';

const server = await startTestServer();
afterEach(() => server.mediaModel.setReply({}));

const SENTINEL = 'sentinel-4471';
const NOTES = buildTextFile(SENTINEL);
const RECORDING = readFixture('tone.mp3');

async function uploadAsNewUser(file = NOTES, options: TestUserOptions = {}) {
  const user = await server.createUser({ plan: 'tier3', ...options });
  return { user, attachment: await uploadSample(server, user, file) };
}

/** Returns a user whose one stored upload was the last that the hourly limit allows. */
async function reachUploadLimit() {
  const { user, attachment } = await uploadAsNewUser();
  await user.refs.rateLimits.doc(UPLOAD_RATE_LIMIT.name).set({
    requestCount: UPLOAD_RATE_LIMIT.maxRequestCount,
    expiresAt: getTimestampAfter(new Date(), HOUR_MS),
  });
  return { user, attachment };
}

it.each<[string, TestUserOptions, string]>([
  ['without consent', { hasConsented: false }, 'consent_required'],
  ['without a plan', { plan: 'none' }, 'subscription_required'],
  ['with 4 credits', { entitlement: { creditsUsed: 19_996 } }, 'insufficient_credits'],
  ['on the trial', { plan: 'trial' }, 'upgrade_required'],
  ['on Tier 1', { plan: 'tier1' }, 'upgrade_required'],
])('refuses an upload %s', async (_description, options, code) => {
  await expect(uploadAsNewUser(NOTES, options)).rejects.toMatchObject({ code });
});

it('refuses an image named .pdf on Tier 2', async () => {
  const file = { ...(await buildPhoto()), name: 'page.pdf' };

  await expect(uploadAsNewUser(file, { plan: 'tier2' })).rejects.toMatchObject({
    code: 'upgrade_required',
  });
});

it('refuses one byte more than 20 MB', async () => {
  const file = { name: 'book.pdf', bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) };

  await expect(uploadAsNewUser(file)).rejects.toMatchObject({ code: 'attachment_too_large' });
});

it('refuses an empty body', async () => {
  await expect(uploadAsNewUser(buildTextFile(''))).rejects.toMatchObject({
    code: 'attachment_empty',
  });
});

it.each([NOTES, readFixture('encrypted.pdf')])(
  'charges nothing for uploading $name',
  async (file) => {
    const user = await server.createUser({ plan: 'tier2' });

    await Promise.allSettled([uploadSample(server, user, file)]);

    expect((await user.readEntitlement()).creditsUsed).toBe(0);
  },
);

it('returns metadata only', async () => {
  const file = await buildPhoto();

  const { attachment } = await uploadAsNewUser(file);

  expect(attachment).toEqual({
    id: expect.any(String),
    name: 'page.png',
    kind: 'image',
    mime: 'image/png',
    sizeBytes: file.bytes.length,
    extractedTokens: 1_500,
  });
});

it('removes control characters and direction overrides from the name', async () => {
  const { attachment } = await uploadAsNewUser({ ...NOTES, name: 'درس\r\n 100%\u202E.txt' });

  expect(attachment.name).toBe('درس 100%.txt');
});

it('sends a recording to the media model unchanged', async () => {
  await uploadAsNewUser(RECORDING);

  expect(server.mediaModel.getLastFile()).toEqual({
    mimeType: 'audio/mpeg',
    bytes: RECORDING.bytes,
  });
});

it.each([
  ['is down', { httpStatus: 503 }, 'model_unavailable'],
  ['rejects the file', { httpStatus: 400 }, 'attachment_unreadable'],
  ['cuts the transcript off', { finishReason: 'MAX_TOKENS' }, 'attachment_unreadable'],
  ['hears nothing', { text: NO_CONTENT_MARKER }, 'attachment_empty'],
] as const)('refuses a recording when the media model %s', async (_description, reply, code) => {
  server.mediaModel.setReply(reply);

  await expect(uploadAsNewUser(RECORDING)).rejects.toMatchObject({ code });
});

it('reports the cause of a failure that follows the first heartbeat', async () => {
  server.dependencies.chatTimeouts = {
    ...server.dependencies.chatTimeouts,
    heartbeatIntervalMs: 1,
  };
  server.mediaModel.setReply({ httpStatus: 400, latencyMs: 20 });

  await expect(uploadAsNewUser(RECORDING)).rejects.toMatchObject({ code: 'attachment_unreadable' });
});

it('limits unsent uploads per hour', async () => {
  const { user } = await reachUploadLimit();

  await expect(uploadSample(server, user, NOTES)).rejects.toMatchObject({ code: 'rate_limited' });
});

it('does not count a charged file against the hourly limit', async () => {
  const { user, attachment } = await reachUploadLimit();

  await user.askQuestion({ attachmentIds: [attachment.id] });

  await expect(uploadSample(server, user, NOTES)).resolves.toMatchObject({ kind: 'text' });
});

it('deletes an unsent upload after an hour', async () => {
  const { user } = await uploadAsNewUser();

  server.clock.advance(HOUR_MS);
  await deleteExpiredRecords(server.dependencies);

  expect(await findDocumentsContaining(user.refs.user, SENTINEL)).toEqual([]);
});

it('deletes an unsent upload on request', async () => {
  const { user, attachment } = await uploadAsNewUser();

  await user.callEndpoint(DELETE_ATTACHMENT, { attachmentId: attachment.id });

  expect(await findDocumentsContaining(user.refs.user, SENTINEL)).toEqual([]);
});

it("does not delete another user's upload", async () => {
  const { user, attachment } = await uploadAsNewUser();
  const otherUser = await server.createUser();

  await otherUser.callEndpoint(DELETE_ATTACHMENT, { attachmentId: attachment.id });

  expect(await findDocumentsContaining(user.refs.user, SENTINEL)).toHaveLength(1);
});
