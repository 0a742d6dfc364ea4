import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';
import { describe, expect, it, vi } from 'vitest';

import { STOP_ANSWER } from '@contracts/chat';
import { CHAT_TIMEOUTS } from '@functions/chat/chat-limits';
import { deleteExpiredRecords } from '@functions/firestore/delete-expired-records';

import { buildAnswer } from '../support/builders';
import type { TestUser } from '../support/test-user';
import { startStalledAnswer } from './support/stalled-answer';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const TEXT = 'word '.repeat(200);
const STALL = { text: TEXT, fault: { type: 'stall', tokenCount: 20 } } as const;

/** Writes what an instance leaves behind when it is killed mid-stream. */
async function seedCrashedAnswer({ refs }: TestUser) {
  const answer = buildAnswer({ status: 'streaming', text: '', creditsCharged: 0 });
  await refs.messages.doc(answer.id).set(answer);
  await refs.lease.update({
    requestId: answer.requestId,
    answerId: answer.id,
    expiresAt: new Date(0).toISOString(),
  });
  return answer;
}

describe('Stop', () => {
  it('saves the partial answer as stopped', async () => {
    const user = await server.createUser();
    const stream = await startStalledAnswer(server, user);

    const { answer } = await stream.stopAnswer();

    expect(await user.readMessage(answer.id)).toMatchObject({
      status: 'stopped',
      text: expect.stringContaining('word'),
    });
  });

  it('charges for what was produced', async () => {
    const user = await server.createUser();
    const stream = await startStalledAnswer(server, user);

    const { answer } = await stream.stopAnswer();

    const wordCount = answer.text.trim().split(' ').length;
    expect(await user.readLedger()).toMatchObject([
      { outputTokens: wordCount, credits: answer.creditsCharged },
    ]);
  });

  it('charges nothing before the first text', async () => {
    const user = await server.createUser();
    const stream = await user.startQuestion({
      text: server.scriptQuestion({ latencyMs: 120_000 }),
    });

    await user.callEndpoint(STOP_ANSWER, stream.request);
    const { end } = await stream.readToEnd();

    expect(end).toMatchObject({ status: 'stopped', creditsCharged: 0 });
  });

  it('refuses the request that it overtook', async () => {
    const user = await server.createUser();
    const requestId = randomUUID();

    await user.callEndpoint(STOP_ANSWER, { requestId });

    await expect(user.askQuestion({ requestId })).rejects.toMatchObject({
      code: 'request_finished',
    });
  });

  it("does not reach another user's request", async () => {
    const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    const requestId = randomUUID();

    await otherUser.callEndpoint(STOP_ANSWER, { requestId });

    expect((await user.askQuestion({ requestId })).answer.status).toBe('done');
  });
});

describe('a provider failure', () => {
  it.each([
    ['status 429', { httpStatus: 429 }],
    ['status 500', { httpStatus: 500 }],
    ['an empty answer', { text: '' }],
    ['a truncated stream', { text: TEXT, fault: { type: 'truncate', tokenCount: 20 } }],
  ])('fails and costs 0 after %s', async (_name, script) => {
    const user = await server.createUser();

    const { end } = await user.askQuestion({ text: server.scriptQuestion(script) });

    expect(end).toMatchObject({
      status: 'failed',
      creditsCharged: 0,
      entitlement: { creditsUsed: 0 },
    });
  });

  it.each(['modelIdleMs', 'modelDeadlineMs'])('fails and costs 0 after %s', async (timeoutName) => {
    server.dependencies.chatTimeouts = { ...CHAT_TIMEOUTS, [timeoutName]: 200 };
    const user = await server.createUser();

    const { end } = await user.askQuestion({ text: server.scriptQuestion(STALL) });

    expect(end).toMatchObject({ status: 'failed', creditsCharged: 0 });
  });

  it('is logged without the question', async () => {
    const user = await server.createUser();

    await user.askQuestion({ text: server.scriptQuestion({ httpStatus: 400 }) });

    const logEntry = vi.mocked(logger.write).mock.lastCall[0];
    expect(logEntry).toMatchObject({ statusCode: 400 });
    expect(JSON.stringify(logEntry)).not.toContain('sabr');
  });

  it('keeps the partial text of the attempt before it', async () => {
    const user = await server.createUser();
    const stream = await startStalledAnswer(server, user);
    const { request, answer } = await stream.stopAnswer();
    server.model.addScript({ question: request.text, httpStatus: 400 });

    await user.askQuestion({ ...request, requestId: randomUUID() });

    expect(await user.readMessage(answer.id)).toMatchObject({
      status: 'stopped',
      text: answer.text,
    });
  });
});

it('finishes and saves the answer after the client disconnects', async () => {
  const user = await server.createUser();
  const stream = await user.startQuestion({
    text: server.scriptQuestion({ text: TEXT, tokenDelayMs: 1 }),
  });
  await stream.readUntil('delta');

  await stream.disconnect();

  await expect
    .poll(() => user.readMessage(stream.request.answerId))
    .toMatchObject({ status: 'done' });
});

describe('the lease', () => {
  it('refuses a second question while an answer streams', async () => {
    const user = await server.createUser();
    const stream = await startStalledAnswer(server, user);

    await expect(user.askQuestion()).rejects.toMatchObject({ code: 'request_in_progress' });
    await stream.stopAnswer();
  });

  it('is renewed while an answer streams', async () => {
    server.dependencies.chatTimeouts = { ...CHAT_TIMEOUTS, leaseMs: 600 };
    const user = await server.createUser();
    const stream = await startStalledAnswer(server, user);
    const readExpiry = async () => Date.parse((await user.refs.lease.get()).get('expiresAt'));

    await expect.poll(readExpiry).toBeGreaterThan(await readExpiry());
    await stream.stopAnswer();
  });

  it('is released when the pipeline throws', async () => {
    server.dependencies.corpusPath = '/missing/corpus.sqlite';
    const user = await server.createUser();

    await user.askQuestion();

    expect((await user.refs.lease.get()).get('requestId')).toBeNull();
  });

  it('admits the next question after an instance crashed', async () => {
    const user = await server.createUser();
    await seedCrashedAnswer(user);

    const { answer } = await user.askQuestion();

    expect(answer.status).toBe('done');
  });

  it("lets the schedule end a crashed instance's answer", async () => {
    const user = await server.createUser();
    const answer = await seedCrashedAnswer(user);

    await deleteExpiredRecords(server.dependencies);

    expect(await user.readMessage(answer.id)).toMatchObject({ status: 'failed' });
  });
});
