import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { CHAT_TIMEOUTS } from '@functions/chat/chat-limits';

import { getMessageTexts } from '../../dev/servers/model/completion-request';
import { buildChatRequest } from '../support/answer-stream';
import { buildAnswer, buildConversation, buildQuestion } from '../support/builders';
import type { TestUser } from '../support/test-user';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const LONGEST_ANSWER = 'word '.repeat(2_000);

function getAnswerPromptTexts() {
  return getMessageTexts(server.model.requests.findLast(({ stream }) => stream));
}

function scriptRewrite(fields: object) {
  const text = JSON.stringify({
    language: null,
    title: null,
    searchTerms: [],
    verseReferences: [],
    ...fields,
  });
  return server.scriptQuestion({ call: 'rewrite', text });
}

async function seedConversation({ refs }: TestUser, turnCount: number) {
  const conversation = buildConversation();
  const batch = server.firestore.batch().set(refs.conversations.doc(conversation.id), conversation);
  for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) {
    const messages = [
      buildQuestion({
        text: `Question ${turnIndex + 1}`,
        createdAt: new Date(2 * turnIndex).toISOString(),
      }),
      buildAnswer({
        text: 'word '.repeat(340),
        createdAt: new Date(2 * turnIndex + 1).toISOString(),
      }),
    ];
    messages.forEach((message) =>
      batch.set(refs.messages.doc(message.id), { ...message, conversationId: conversation.id }),
    );
  }
  await batch.commit();
  return conversation.id;
}

it('saves the answer as it was streamed', async () => {
  const user = await server.createUser();

  const { answer } = await user.askQuestion();

  expect(await user.readMessage(answer.id)).toMatchObject(answer);
});

it('saves the model and the corpus version with the answer', async () => {
  const user = await server.createUser();

  const { answer } = await user.askQuestion();

  expect(await user.readMessage(answer.id)).toMatchObject({
    modelId: 'development-answer',
    corpusVersion: expect.stringMatching(/\w/),
  });
});

it('titles a new conversation with its question', async () => {
  const user = await server.createUser();

  const { answer } = await user.askQuestion({ text: 'What is\nsabr?' });

  expect((await user.refs.conversations.doc(answer.conversationId).get()).get('title')).toBe(
    'What is sabr?',
  );
});

it("prefers the rewrite's title", async () => {
  const user = await server.createUser();

  const { answer } = await user.askQuestion({
    text: scriptRewrite({ title: 'The meaning of sabr' }),
  });

  expect((await user.refs.conversations.doc(answer.conversationId).get()).get('title')).toBe(
    'The meaning of sabr',
  );
});

it("prefers the rewrite's language to the detected one", async () => {
  const user = await server.createUser();

  const { answer } = await user.askQuestion({ text: scriptRewrite({ language: 'es' }) });

  expect(answer.language).toBe('es');
});

it('puts a verse that the rewrite proposes into the prompt', async () => {
  const user = await server.createUser();

  await user.askQuestion({ text: scriptRewrite({ verseReferences: ['103:3'] }) });

  expect(getAnswerPromptTexts()[0]).toContain('[[quran:103:3]]');
});

it('answers from the raw question when the rewrite times out', async () => {
  server.dependencies.chatTimeouts = { ...CHAT_TIMEOUTS, rewriteMs: 50 };
  const user = await server.createUser();

  const { answer } = await user.askQuestion({
    text: server.scriptQuestion({ call: 'rewrite', latencyMs: 120_000 }),
  });

  expect(answer.sources).not.toEqual([]);
});

it('falls back to the UI language for a question without words', async () => {
  const user = await server.createUser();

  const { answer } = await user.askQuestion({ text: '2:255', uiLanguage: 'bs' });

  expect(answer.language).toBe('bs');
});

it("keeps the conversation's language for a follow-up without words", async () => {
  const user = await server.createUser();
  const { request } = await user.askQuestion({ text: 'Orucu ne bozar?' });

  const { answer } = await user.askQuestion({
    text: '2:187',
    conversationId: request.conversationId,
  });

  expect(answer.language).toBe('tr');
});

it('tells the model the school of law', async () => {
  const user = await server.createUser();

  await user.askQuestion({ school: 'maliki' });

  expect(getAnswerPromptTexts()[0]).toContain('Give the Maliki view first.');
});

it('sends the newest turns of 200 messages, and the question once', async () => {
  const user = await server.createUser();

  await user.askQuestion({
    text: 'Question 101',
    conversationId: await seedConversation(user, 100),
  });

  const questions = getAnswerPromptTexts().filter((text) => text.includes('Question '));
  expect(questions).toEqual([97, 98, 99, 100, 101].map((number) => `Question ${number}`));
});

it('sends the start of a previous turn that exceeds the history budget', async () => {
  const user = await server.createUser();
  const { request } = await user.askQuestion({ text: `I sell gold. ${'word '.repeat(1_500)}` });

  await user.askQuestion({ conversationId: request.conversationId, text: 'And zakat?' });

  expect(getAnswerPromptTexts()[1]).toMatch(/^I sell gold/);
});

it('sends heartbeats while the model is silent', async () => {
  server.dependencies.chatTimeouts = { ...CHAT_TIMEOUTS, heartbeatIntervalMs: 10 };
  const user = await server.createUser();

  const response = await user.postJson(
    '/streamAnswer',
    buildChatRequest({ text: server.scriptQuestion({ latencyMs: 100 }) }),
  );

  expect(await response.text()).toContain(': heartbeat\n\n');
});

it('charges one credit per started 100 tokens', async () => {
  const user = await server.createUser();

  await user.askQuestion();

  const [{ inputTokens, outputTokens }] = await user.readLedger();
  expect((await user.readEntitlement()).creditsUsed).toBe(
    Math.ceil((inputTokens + outputTokens) / 100),
  );
});

it('charges at most 20 credits for the longest answer to a short first question', async () => {
  const user = await server.createUser();

  const { answer } = await user.askQuestion({
    text: server.scriptQuestion({ text: LONGEST_ANSWER }),
  });

  expect(answer.creditsCharged).toBeLessThanOrEqual(20);
});

it('charges at most 35 credits for the longest answer at turn 30', async () => {
  const user = await server.createUser();
  const conversationId = await seedConversation(user, 29);

  const { answer } = await user.askQuestion({
    conversationId,
    text: server.scriptQuestion({ text: LONGEST_ANSWER }),
  });

  expect(answer.creditsCharged).toBeLessThanOrEqual(35);
});

it('charges a repeated requestId once', async () => {
  const user = await server.createUser();
  const { request, answer } = await user.askQuestion();

  await user.askQuestion(request);

  expect((await user.readEntitlement()).creditsUsed).toBe(answer.creditsCharged);
});

it('replays the stored answer for a repeated requestId', async () => {
  const user = await server.createUser();
  const first = await user.askQuestion();

  const second = await user.askQuestion(first.request);

  expect(second.answer).toEqual(first.answer);
});

it('does not call the model for a retry of a finished answer', async () => {
  const user = await server.createUser();
  const { request } = await user.askQuestion();
  const modelCallCount = server.model.requests.length;

  await user.askQuestion({ ...request, requestId: randomUUID() });

  expect(server.model.requests).toHaveLength(modelCallCount);
});

it('refuses a charged requestId of a temporary chat', async () => {
  const user = await server.createUser();
  const { request } = await user.askQuestion({
    temporaryChat: { earlierMessages: [], hasAttachments: false },
  });

  await expect(user.askQuestion(request)).rejects.toMatchObject({ code: 'request_finished' });
});
