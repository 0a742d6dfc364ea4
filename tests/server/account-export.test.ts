import { describe, expect, it, vi } from 'vitest';

import { DELETE_CONVERSATION } from '@contracts/conversations';
import { GET_EXPORT, GET_EXPORT_PART, REQUEST_EXPORT } from '@contracts/privacy';
import { deleteExpiredRecords } from '@functions/firestore/delete-expired-records';
import { buildExport } from '@functions/privacy/build-export';
import { EXPORT_LIFETIME_MS, EXPORT_TIMEOUT_MS } from '@functions/privacy/export-jobs';

import { exportAccount, runExport } from './support/account-data';
import { startTestServer } from './support/test-server';
import { prepareQuestion } from '../support/attachments/prepare-question';
import { buildTextFile } from '../support/attachments/sample-files';
import { readAllDocuments } from '../support/firestore-scan';
import { seedReports } from '../support/moderation';
import type { TestUser } from '../support/test-user';

const server = await startTestServer();
const SENTINEL = 'sentinel-text';

async function askAboutSentinelFile(overrides = {}) {
  const question = await prepareQuestion(server, buildTextFile(SENTINEL), overrides);
  await question.sendQuestion();
  return question;
}

function downloadFirstPart(user: TestUser, { id }) {
  return user.callEndpoint(GET_EXPORT_PART, { exportId: id, partIndex: 0 });
}

async function listExportPaths({ refs }: TestUser) {
  return Object.keys(await readAllDocuments(refs.user)).filter((path) =>
    path.includes('/exports/'),
  );
}

async function seedMessages({ refs }: TestUser, messageCount: number) {
  const texts = Array.from({ length: messageCount }, (_, index) => `${index} "صَلَاة" নামাজ 🕌\n`);
  for (let startIndex = 0; startIndex < messageCount; startIndex += 500) {
    const batch = server.firestore.batch();
    texts.slice(startIndex, startIndex + 500).forEach((text, offset) => {
      batch.set(refs.messages.doc(), {
        text,
        createdAt: new Date(startIndex + offset).toISOString(),
      });
    });
    await batch.commit();
  }
  return texts;
}

describe('content', () => {
  it('has the text of an attachment', async () => {
    const { user } = await askAboutSentinelFile();

    expect(JSON.stringify((await exportAccount(server, user)).attachments)).toContain(SENTINEL);
  });

  it('has nothing of a temporary chat', async () => {
    const temporaryChat = { earlierMessages: [], hasAttachments: false };
    const { user } = await askAboutSentinelFile({ text: SENTINEL, temporaryChat });

    expect(JSON.stringify(await exportAccount(server, user))).not.toContain(SENTINEL);
  });

  it('has nothing of a deleted chat', async () => {
    const { user, request } = await askAboutSentinelFile();
    await user.callEndpoint(DELETE_CONVERSATION, request);

    expect(await exportAccount(server, user)).toMatchObject({
      conversations: [],
      messages: [],
      attachments: [],
    });
  });

  it("has only the user's own reports", async () => {
    const user = await server.createUser();
    const [id] = await seedReports(server.firestore, [{ uid: user.uid }, { uid: 'other-uid' }]);

    expect((await exportAccount(server, user)).reports).toMatchObject([{ id }]);
  });

  it('does not name a moderator', async () => {
    const user = await server.createUser();
    await seedReports(server.firestore, [{ uid: user.uid, resolvedBy: SENTINEL }]);

    expect(JSON.stringify(await exportAccount(server, user))).not.toContain(SENTINEL);
  });
});

describe('job', () => {
  it('runs without a consent or a plan', async () => {
    const user = await server.createUser({ hasConsented: false, plan: 'none' });

    expect(await runExport(server, user)).toMatchObject({ status: 'ready', progress: 1 });
  });

  it('is not duplicated while it is in progress', async () => {
    const user = await server.createUser();
    const job = await user.callEndpoint(REQUEST_EXPORT);

    expect(await user.callEndpoint(REQUEST_EXPORT)).toEqual(job);
  });

  it('ignores a second delivery of its trigger', async () => {
    const user = await server.createUser();
    const job = await runExport(server, user);
    await seedMessages(user, 1);

    await buildExport(server.dependencies, user.uid, job.id);

    expect(await user.callEndpoint(GET_EXPORT)).toEqual(job);
  });

  it('fails when a read fails', async () => {
    const user = await server.createUser();
    const job = await user.callEndpoint(REQUEST_EXPORT);
    vi.spyOn(server.dependencies.auth, 'getUser').mockRejectedValueOnce(new Error('Unavailable'));

    await buildExport(server.dependencies, user.uid, job.id);

    expect((await user.callEndpoint(GET_EXPORT)).status).toBe('failed');
  });

  it('fails when its instance never finishes', async () => {
    const user = await server.createUser();
    await user.callEndpoint(REQUEST_EXPORT);

    server.clock.advance(EXPORT_TIMEOUT_MS);

    expect((await user.callEndpoint(GET_EXPORT)).status).toBe('failed');
  });

  it('is limited to three an hour', async () => {
    const user = await server.createUser();
    for (let index = 0; index < 3; index += 1) await runExport(server, user);

    await expect(user.callEndpoint(REQUEST_EXPORT)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('file', () => {
  it('cannot be downloaded by another user', async () => {
    const job = await runExport(server, await server.createUser());

    await expect(downloadFirstPart(await server.createUser(), job)).rejects.toMatchObject({
      code: 'export_expired',
    });
  });

  it('cannot be downloaded after a day', async () => {
    const user = await server.createUser();
    const job = await runExport(server, user);

    server.clock.advance(EXPORT_LIFETIME_MS);

    await expect(downloadFirstPart(user, job)).rejects.toMatchObject({ code: 'export_expired' });
  });

  it('is deleted by the schedule after a day', async () => {
    const user = await server.createUser();
    await runExport(server, user);

    server.clock.advance(EXPORT_LIFETIME_MS);
    await deleteExpiredRecords(server.dependencies);

    expect(await listExportPaths(user)).toEqual([]);
  });

  it('is deleted with a chat that it contains', async () => {
    const { user, request } = await askAboutSentinelFile();
    await runExport(server, user);

    await user.callEndpoint(DELETE_CONVERSATION, request);

    expect(await listExportPaths(user)).toEqual([]);
  });
});

// This runs last, because its documents slow the emulator's later queries.
it('exports 20,000 messages in order', async () => {
  const user = await server.createUser();
  const texts = await seedMessages(user, 20_000);

  const { messages } = await exportAccount(server, user);

  expect(messages.map(({ text }) => text)).toEqual(texts);
});
