import { describe, expect, it } from 'vitest';

import { getTimestampAfter, HOUR_MS } from '@contracts/durations';
import {
  CHECK_QUOTE,
  GET_SOURCE_CONTEXT,
  LIST_EDITIONS,
  MAX_QUOTE_LENGTH,
} from '@contracts/library';
import { CHECK_QUOTE_RATE_LIMIT } from '@functions/sources/source-routes';

import { startTestServer } from './support/test-server';

const server = await startTestServer();
const QUOTE = { text: 'قل هو الله أحد', language: 'en' };

async function askWithModelOutput(text: string) {
  const user = await server.createUser();
  const question = `What does 2:153 say, ${user.uid}?`;
  server.model.addScript({ question, text });
  const { answer } = await user.askQuestion({ text: question });
  return user.readMessage(answer.id);
}

describe('a stored answer', () => {
  it('holds the source of a supplied tag', async () => {
    const answer = await askWithModelOutput('Be patient.\n[[quran:2:153]]');

    expect(answer).toMatchObject({
      text: 'Be patient.\n\n[[quran:2:153]]',
      sources: [{ id: 'quran:2:153' }],
    });
  });

  it.each(['quran:111:1', 'quran:112:5', 'hadith:999999'])(
    'has no block for the unknown tag %s',
    async (sourceId) => {
      const answer = await askWithModelOutput(`Be patient.\n[[${sourceId}]]`);

      expect(answer).toMatchObject({ text: expect.not.stringContaining(sourceId), sources: [] });
    },
  );
});

describe('the context of a source', () => {
  it('holds the neighbouring verses and the surah', async () => {
    const user = await server.createUser();

    const context = await user.callEndpoint(GET_SOURCE_CONTEXT, {
      sourceId: 'quran:2:153-154',
      language: 'tr',
    });

    expect(context.verseContext).toMatchObject({
      revelationPlace: 'medina',
      verseCount: 286,
      previousVerse: { id: 'quran:2:152', translation: { language: 'tr' } },
      nextVerse: { id: 'quran:2:155' },
    });
  });

  it('does not cross into another surah', async () => {
    const user = await server.createUser();

    const context = await user.callEndpoint(GET_SOURCE_CONTEXT, {
      sourceId: 'quran:112:1-4',
      language: 'en',
    });

    expect(context.verseContext).toMatchObject({ previousVerse: null, nextVerse: null });
  });

  it('is not found for an unknown ID', async () => {
    const user = await server.createUser();

    const request = user.callEndpoint(GET_SOURCE_CONTEXT, {
      sourceId: 'quran:112:5',
      language: 'en',
    });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });
});

it('lists the edition of the Arabic text', async () => {
  const user = await server.createUser();

  const { editions } = await user.callEndpoint(LIST_EDITIONS);

  expect(editions).toContainEqual(expect.objectContaining({ kind: 'quran', entryCount: 6_236 }));
});

describe('checking a quote', () => {
  it('works without a plan or consent', async () => {
    const user = await server.createUser({ plan: 'none', hasConsented: false });

    expect(await user.callEndpoint(CHECK_QUOTE, QUOTE)).toMatchObject({
      results: [{ status: 'exact' }],
    });
  });

  it('calls no model and charges nothing', async () => {
    const user = await server.createUser();

    await user.callEndpoint(CHECK_QUOTE, QUOTE);

    expect(server.model.requests).toEqual([]);
    expect(await user.readEntitlement()).toMatchObject({ creditsUsed: 0 });
  });

  it.each([
    ['one word', 'sabr'],
    ['more than 2,000 characters', `a ${'b'.repeat(MAX_QUOTE_LENGTH - 1)}`],
  ])('is refused for %s', async (_name, text) => {
    const user = await server.createUser();

    await expect(user.callEndpoint(CHECK_QUOTE, { ...QUOTE, text })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('is refused beyond the rate limit', async () => {
    const user = await server.createUser();
    await user.refs.rateLimits.doc(CHECK_QUOTE_RATE_LIMIT.name).set({
      requestCount: CHECK_QUOTE_RATE_LIMIT.maxRequestCount,
      expiresAt: getTimestampAfter(new Date(), HOUR_MS),
    });

    await expect(user.callEndpoint(CHECK_QUOTE, QUOTE)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});
