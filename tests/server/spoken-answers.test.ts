import { readFileSync } from 'node:fs';

import { createParser } from 'eventsource-parser';
import { describe, expect, it } from 'vitest';

import { STOP_ANSWER } from '@contracts/chat';

import { startTestServer } from './support/test-server';
import { getLoopbackUrl, PORTS } from '../../dev/addresses';

const server = await startTestServer();

async function askSpokenQuestion(modelText: string) {
  const question = 'What does 2:153 say?';
  server.model.addScript({ question, text: modelText });
  const user = await server.createUser();
  return { user, ...(await user.askQuestion({ text: question, isSpoken: true })) };
}

it('asks the model for about 60 words', async () => {
  await askSpokenQuestion('Be patient.');

  expect(JSON.stringify(server.model.requests.at(-1))).toContain('about 60 words');
});

it('returns text without markup, with spoken references', async () => {
  const { end } = await askSpokenQuestion('Be **patient** [[quran:2:153]].');

  expect(end.spokenText).toBe('Be patient (Surah Al-Baqarah, verse 153).');
});

it('does not speak a citation that the model invented', async () => {
  const { end } = await askSpokenQuestion('Be patient. [[hadith:999999]]');

  expect(end.spokenText).toBe('Be patient.');
});

it('charges a spoken answer', async () => {
  const { user, end } = await askSpokenQuestion('Be patient.');

  expect(end.creditsCharged).toBeGreaterThan(0);
  expect(await user.readEntitlement()).toMatchObject({ creditsUsed: end.creditsCharged });
});

it('returns the same result for the same requestId, without a second charge', async () => {
  const { user, request, end } = await askSpokenQuestion('Be patient [[quran:2:153]].');

  const replay = await user.askQuestion(request);

  expect(replay.end).toEqual(end);
});

describe('the fixtures of the Swift package', () => {
  const FIXTURE_DIRECTORY = 'modules/companion/ios/CompanionKit/Tests/CompanionKitTests/Fixtures';
  const TOKEN_URL = `${getLoopbackUrl(PORTS.auth)}/securetoken.googleapis.com/v1/token?key=test`;

  const readFixture = (fileName: string) =>
    readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8');
  const readJsonFixture = (fileName: string) => JSON.parse(readFixture(fileName));
  const question = readJsonFixture('question.json');
  const refusals = readJsonFixture('refusals.json');

  function parseEvents(eventStream: string) {
    const events = [];
    createParser({ onEvent: ({ data }) => events.push(JSON.parse(data)) }).feed(eventStream);
    return events;
  }

  /** The Swift client reads these two events only. */
  function getFirstAndLastEvents(eventStream: string) {
    const events = parseEvents(eventStream);
    return [events[0], events.at(-1)];
  }

  function postJson(url: string, body: object, headers = {}) {
    return fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }

  function postQuestion({ idToken }) {
    return postJson(`${server.functionsBaseUrl}/streamAnswer`, question, {
      Authorization: `Bearer ${idToken}`,
    });
  }

  async function readRefusal(user) {
    const response = await postQuestion(user);
    return { status: response.status, body: await response.json() };
  }

  it.each([
    ['answer.sse', { text: 'Hayır, yolcuya oruç **şart değildir**.' }],
    ['failed-answer.sse', { httpStatus: 400 }],
  ])('match the stream in %s', async (fileName, script) => {
    server.model.addScript({ question: question.text, ...script });

    const response = await postQuestion(await server.createUser());

    expect(getFirstAndLastEvents(await response.text())).toMatchObject(
      getFirstAndLastEvents(readFixture(fileName)),
    );
  });

  it.each([
    ['consent_required', { hasConsented: false }],
    ['subscription_required', { entitlement: { status: 'expired' } }],
    ['insufficient_credits', { entitlement: { creditsUsed: 2_000 } }],
  ])('match the refusal %s', async (code, userOptions) => {
    expect(await readRefusal(await server.createUser(userOptions))).toMatchObject(refusals[code]);
  });

  it('match the refusal unauthenticated', async () => {
    expect(await readRefusal({ idToken: 'invalid' })).toMatchObject(refusals.unauthenticated);
  });

  it('match the refusal request_in_progress', async () => {
    server.model.addScript({ question: question.text, fault: { type: 'stall', tokenCount: 1 } });
    const user = await server.createUser();
    const stream = await user.startQuestion(question);

    const refusal = await readRefusal(user);
    await user.callEndpoint(STOP_ANSWER, { requestId: question.requestId });
    await stream.readToEnd();

    expect(refusal).toMatchObject(refusals.request_in_progress);
  });

  it('match a token from the Auth emulator', async () => {
    const { refreshToken } = await server.createUser();

    const response = await postJson(TOKEN_URL, {
      ...readJsonFixture('token-request.json'),
      refresh_token: refreshToken,
    });

    expect(await response.json()).toMatchObject({
      ...readJsonFixture('token.json'),
      id_token: expect.any(String),
    });
  });

  it('match the error of the Auth emulator for an invalid refresh token', async () => {
    const response = await postJson(TOKEN_URL, readJsonFixture('token-request.json'));

    expect(await response.json()).toMatchObject(readJsonFixture('token-error.json'));
  });
});
