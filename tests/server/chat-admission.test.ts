import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { DAY_MS, getTimestampAfter, HOUR_MS } from '@contracts/durations';
import { CHAT_RATE_LIMIT } from '@functions/chat/chat-limits';

import { startTestServer } from './support/test-server';

const server = await startTestServer();

it('refuses a question without consent', async () => {
  const user = await server.createUser({ hasConsented: false });

  await expect(user.askQuestion()).rejects.toMatchObject({ code: 'consent_required' });
});

it('sends nothing to the model for a refused question', async () => {
  const user = await server.createUser({ hasConsented: false });

  await Promise.allSettled([user.askQuestion()]);

  expect(server.model.requests).toEqual([]);
});

it('refuses a balance of 4 credits', async () => {
  const user = await server.createUser({ entitlement: { creditsUsed: 1_996 } });

  await expect(user.askQuestion()).rejects.toMatchObject({ code: 'insufficient_credits' });
});

it('admits a balance of 5 credits', async () => {
  const user = await server.createUser({ entitlement: { creditsUsed: 1_995 } });

  const { answer } = await user.askQuestion();

  expect(answer.status).toBe('done');
});

it('refuses a question once the trial has run for 7 days', async () => {
  const user = await server.createUser();

  server.clock.advance(7 * DAY_MS);

  await expect(user.askQuestion()).rejects.toMatchObject({ code: 'subscription_required' });
});

it('refuses a question of 8,001 characters', async () => {
  const user = await server.createUser();

  await expect(user.askQuestion({ text: 'a'.repeat(8_001) })).rejects.toMatchObject({
    code: 'question_too_long',
  });
});

it('answers a question of 8,000 characters', async () => {
  const user = await server.createUser();

  const { answer } = await user.askQuestion({ text: 'Explain the sabr'.repeat(500) });

  expect(answer.status).toBe('done');
});

it('refuses an earlier message of 40,001 characters in a temporary chat', async () => {
  const user = await server.createUser();
  const earlierMessages = [{ role: 'user', text: 'a'.repeat(40_001), language: 'en' }];

  await expect(
    user.askQuestion({ temporaryChat: { earlierMessages, hasAttachments: false } }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

it('admits one of 50 parallel requests on 6 credits', async () => {
  const user = await server.createUser({ entitlement: { creditsUsed: 1_994 } });

  const results = await Promise.allSettled(Array.from({ length: 50 }, () => user.askQuestion()));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

it('refuses a question beyond the hourly limit', async () => {
  const user = await server.createUser();
  const rateWindow = {
    requestCount: CHAT_RATE_LIMIT.maxRequestCount,
    expiresAt: getTimestampAfter(new Date(), HOUR_MS),
  };
  await user.refs.lease.update({ rateWindow });

  await expect(user.askQuestion()).rejects.toMatchObject({ code: 'rate_limited' });
});

it('refuses a questionId that would overwrite a stored answer', async () => {
  const user = await server.createUser();
  const { answer } = await user.askQuestion();

  await expect(user.askQuestion({ questionId: answer.id })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

it('refuses a new chat in a project below Tier 3', async () => {
  const user = await server.createUser({ plan: 'tier2' });

  await expect(user.askQuestion({ projectId: randomUUID() })).rejects.toMatchObject({
    code: 'upgrade_required',
  });
});
