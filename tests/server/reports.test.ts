import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { GET_SUBMISSION, LIST_SUBMISSIONS } from '@contracts/moderation';
import { LIST_OWN_REPORTS, SUBMIT_FEEDBACK, SUBMIT_REPORT } from '@contracts/submissions';
import { openCorpus } from '@functions/corpus/corpus';
import { SUBMISSION_RATE_LIMITS } from '@functions/moderation/store-submission';

import { buildReportRequest, createModerator, submitReport } from '../support/moderation';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const moderator = await createModerator(server.dependencies);
const corpus = openCorpus(server.dependencies.corpusPath);

const QUESTION = 'What does 2:153 say?';

async function createAnsweredUser() {
  const user = await server.createUser();
  const { answer } = await user.askQuestion({ text: QUESTION });
  const request = buildReportRequest({ messageId: answer.id, temporaryExchange: null });
  return { user, answer, request };
}

async function submitAndReadReport(user, request) {
  return moderator.callEndpoint(GET_SUBMISSION, await submitReport(user, request));
}

describe('a stored answer', () => {
  it('is copied with its question, sources, model and corpus version', async () => {
    const { user, answer, request } = await createAnsweredUser();

    const report = await submitAndReadReport(user, request);

    expect(report.exchange).toEqual({
      question: QUESTION,
      answer: answer.text,
      language: 'en',
      sources: answer.sources,
      modelId: 'development-answer',
      corpusVersion: corpus.version,
      isClientSupplied: false,
    });
  });

  it('gives the moderator the ID and the corpus version of a reported source block', async () => {
    const { user, request } = await createAnsweredUser();

    const report = await submitAndReadReport(user, { ...request, sourceId: 'quran:2:153' });

    expect(report).toMatchObject({
      sourceId: 'quran:2:153',
      exchange: { corpusVersion: corpus.version },
    });
  });

  it('cannot be reported for a source that it does not cite', async () => {
    const { user, request } = await createAnsweredUser();

    await expect(submitReport(user, { ...request, sourceId: 'quran:114:1' })).rejects.toMatchObject(
      { code: 'invalid_request' },
    );
  });

  it('cannot be reported by another user', async () => {
    const { request } = await createAnsweredUser();

    await expect(submitReport(await server.createUser(), request)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('is copied without the names of attached files', async () => {
    const { user, answer, request } = await createAnsweredUser();
    const fileSource = { kind: 'file', id: 'file:1', fileName: 'passport.pdf', pageNumber: 1 };
    await user.refs.messages.doc(answer.id).update({ sources: [fileSource] });

    const report = await submitAndReadReport(user, request);

    expect(report.exchange.sources).toEqual([{ ...fileSource, fileName: '' }]);
  });
});

describe('a temporary exchange', () => {
  it('is marked as supplied by the client', async () => {
    const report = await submitAndReadReport(await server.createUser(), buildReportRequest());

    expect(report.exchange.isClientSupplied).toBe(true);
  });

  it('has only sources of the corpus', async () => {
    const request = buildReportRequest({}, { sourceIds: ['quran:2:153', 'quran:115:1'] });

    const report = await submitAndReadReport(await server.createUser(), request);

    expect(report.exchange.sources).toEqual([corpus.getSource('quran:2:153', 'en')]);
  });

  it('is refused when its sources would not fit a document', async () => {
    const sourceIds = Array.from({ length: 10 }, (_, index) => `quran:2:${index + 1}-286`);

    await expect(
      submitReport(await server.createUser(), buildReportRequest({}, { sourceIds })),
    ).rejects.toMatchObject({ code: 'request_too_large' });
  });
});

it("lists none of another user's reports", async () => {
  await submitReport(await server.createUser());
  const otherUser = await server.createUser();

  const { items } = await otherUser.callEndpoint(LIST_OWN_REPORTS, { cursor: null });

  expect(items).toEqual([]);
});

describe.each([
  {
    queue: 'reports',
    endpoint: SUBMIT_REPORT,
    maxLength: 1_000,
    buildRequest: (comment) => buildReportRequest({ comment }),
  },
  {
    queue: 'feedback',
    endpoint: SUBMIT_FEEDBACK,
    maxLength: 2_000,
    buildRequest: (text) => ({ requestId: randomUUID(), text }),
  },
])('$queue', ({ queue, endpoint, maxLength, buildRequest }) => {
  const readDocuments = (user) =>
    server.firestore.collection(queue).where('uid', '==', user.uid).get();

  it(`stores a text of ${maxLength} characters`, async () => {
    const user = await server.createUser();

    await user.callEndpoint(endpoint, buildRequest('ص'.repeat(maxLength)));

    expect((await readDocuments(user)).size).toBe(1);
  });

  it('refuses a longer text', async () => {
    const user = await server.createUser();

    await expect(
      user.callEndpoint(endpoint, buildRequest('a'.repeat(maxLength + 1))),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('stores a repeated request once', async () => {
    const user = await server.createUser();
    const request = buildRequest('Sent twice');

    await user.callEndpoint(endpoint, request);
    await user.callEndpoint(endpoint, request);

    expect((await readDocuments(user)).size).toBe(1);
  });

  it('refuses a request over the rate limit', async () => {
    const user = await server.createUser();
    for (let index = 0; index < SUBMISSION_RATE_LIMITS[queue].maxRequestCount; index += 1) {
      await user.callEndpoint(endpoint, buildRequest('Again'));
    }

    await expect(user.callEndpoint(endpoint, buildRequest('Again'))).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it("does not send the author's uid to a moderator", async () => {
    const user = await server.createUser();
    await user.callEndpoint(endpoint, buildRequest('Anonymous'));
    const [{ id }] = (await readDocuments(user)).docs;
    const body = { queue, id, filter: { queue, status: 'open', category: null }, cursor: null };

    const responseTexts = await Promise.all(
      [LIST_SUBMISSIONS, GET_SUBMISSION].map(async ({ path }) =>
        (await moderator.postJson(`/handleApiRequest${path}`, body)).text(),
      ),
    );

    expect(responseTexts.join()).not.toContain(user.uid);
  });
});
