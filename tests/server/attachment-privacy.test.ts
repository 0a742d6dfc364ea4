import * as logger from 'firebase-functions/logger';
import { expect, it, vi } from 'vitest';

import { DELETE_ATTACHMENT } from '@contracts/attachments';
import { DELETE_CONVERSATION } from '@contracts/conversations';
import { HOUR_MS } from '@contracts/durations';
import { exportAttachments } from '@functions/attachments/export-attachments';
import { deleteExpiredRecords } from '@functions/firestore/delete-expired-records';

import { startStalledAnswer } from './support/stalled-answer';
import { startTestServer } from './support/test-server';
import { getLastPrompt, prepareQuestion } from '../support/attachments/prepare-question';
import { buildTextFile } from '../support/attachments/sample-files';
import { findDocumentsContaining } from '../support/firestore-scan';
import type { TestUser } from '../support/test-user';

const server = await startTestServer();

const SENTINEL = 'sentinel-9052';
const FILE = buildTextFile(`Content with ${SENTINEL}`, `${SENTINEL}.txt`);
const TEMPORARY_CHAT = { temporaryChat: { earlierMessages: [], hasAttachments: false } };

async function sendFile(overrides = {}) {
  const question = await prepareQuestion(server, FILE, overrides);
  await question.sendQuestion();
  return question;
}

function findSentinel({ refs }: TestUser) {
  return findDocumentsContaining(refs.user, SENTINEL);
}

async function readExport({ refs }: TestUser) {
  const attachments = [];
  for await (const attachment of exportAttachments({ ...server, refs }))
    attachments.push(attachment);
  return attachments;
}

async function runScheduleAfterAnHour() {
  server.clock.advance(HOUR_MS);
  await deleteExpiredRecords(server.dependencies);
}

it("uses a temporary chat's file on a follow-up", async () => {
  const { sendFollowUp } = await sendFile(TEMPORARY_CHAT);

  await sendFollowUp();

  expect(getLastPrompt(server)).toContain(`Content with ${SENTINEL}`);
});

it("leaves no trace of a temporary chat's file once the app deletes it", async () => {
  const { user, attachment } = await sendFile(TEMPORARY_CHAT);

  await user.callEndpoint(DELETE_ATTACHMENT, { attachmentId: attachment.id });

  expect(await findSentinel(user)).toEqual([]);
});

it("leaves no trace of a temporary chat's file after an hour", async () => {
  const { user } = await sendFile(TEMPORARY_CHAT);

  await runScheduleAfterAnHour();

  expect(await findSentinel(user)).toEqual([]);
});

it("deletes a temporary chat's file although the schedule fails on another record", async () => {
  const { user } = await sendFile(TEMPORARY_CHAT);
  await user.refs.lease.set({ expiresAt: new Date(0).toISOString() });

  await runScheduleAfterAnHour();

  expect(await findSentinel(user)).toEqual([]);
});

it("tells the model when a temporary chat's file has expired", async () => {
  const { sendFollowUp } = await sendFile(TEMPORARY_CHAT);
  server.clock.advance(HOUR_MS);

  await sendFollowUp();

  expect(getLastPrompt(server)).toContain('no longer available');
});

it("leaves no trace of a deleted chat's file", async () => {
  const { user, request } = await sendFile();

  await user.callEndpoint(DELETE_CONVERSATION, request);

  expect(await findSentinel(user)).toEqual([]);
});

it('leaves no trace of the file of a chat that is deleted mid-stream', async () => {
  const { user, request } = await prepareQuestion(server, FILE);
  const answerText = 'Your file says so [[file:1]].\n\n'.repeat(9);
  const stream = await startStalledAnswer(server, user, request, answerText);

  await user.callEndpoint(DELETE_CONVERSATION, request);
  await stream.readToEnd();

  expect(await findSentinel(user)).toEqual([]);
});

it("keeps a saved chat's file beyond an hour", async () => {
  const { sendFollowUp } = await sendFile();
  await runScheduleAfterAnHour();

  await sendFollowUp();

  expect(getLastPrompt(server)).toContain(`Content with ${SENTINEL}`);
});

it('keeps the file out of the log when a provider error quotes it', async () => {
  const { request, sendQuestion } = await prepareQuestion(server, FILE);
  server.model.addScript({ question: request.text, httpStatus: 400 });

  await sendQuestion();

  expect(JSON.stringify(vi.mocked(logger.write).mock.lastCall)).not.toMatch(SENTINEL);
});

it("exports the content of a saved chat's file", async () => {
  const { user } = await sendFile();

  expect(await readExport(user)).toMatchObject([{ pages: [{ text: `Content with ${SENTINEL}` }] }]);
});

it.each([
  ["a temporary chat's file", () => sendFile(TEMPORARY_CHAT)],
  ['an unsent upload', () => prepareQuestion(server, FILE)],
])('does not export %s', async (_description, prepareFile) => {
  const { user } = await prepareFile();

  expect(await readExport(user)).toEqual([]);
});
