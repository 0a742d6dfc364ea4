import { beforeAll, describe, expect, it } from 'vitest';

import { STOP_ANSWER } from '@contracts/chat';
import { HOUR_MS } from '@contracts/durations';
import { MAX_WHOLE_FILE_ANSWERS } from '@functions/attachments/read-chat-attachments';

import { startStalledAnswer } from './support/stalled-answer';
import { startTestServer } from './support/test-server';
import { getLastPrompt, prepareQuestion } from '../support/attachments/prepare-question';
import {
  buildPdf,
  buildPhoto,
  buildTextFile,
  buildWorkbook,
  readFixture,
} from '../support/attachments/sample-files';
import { uploadSample } from '../support/attachments/upload-sample';
import type { TestUser } from '../support/test-user';

const server = await startTestServer();
server.mediaModel.setReply({ text: 'A lesson on intention' });

const FILLER = 'The scholars discuss many topics in this book.\n';
/** About 20,000 tokens, of which only the last line mentions the miswak. */
const BOOK = buildTextFile(`${FILLER.repeat(2_200)}The miswak cleans the mouth.`);

async function readAttachmentCharges(user: TestUser) {
  return (await user.readLedger())
    .map(({ attachmentCredits }) => attachmentCredits)
    .filter(Boolean);
}

async function readInputTokens(user: TestUser, { requestId }: { requestId: string }) {
  return (await user.refs.ledger.doc(requestId).get()).get('inputTokens');
}

async function prepareStoppedQuestion() {
  const question = await prepareQuestion(server, BOOK);
  const { user, request } = question;
  const stream = await startStalledAnswer(server, user, request, FILLER.repeat(9));
  await stream.stopAnswer();
  server.model.addScript({ question: request.text });
  return question;
}

/** Stops the answer before its first text, so that nothing is charged. */
async function prepareCancelledQuestion() {
  const question = await prepareQuestion(server, BOOK);
  const { user, request } = question;
  server.model.addScript({ question: request.text, latencyMs: 120_000 });
  const stream = await user.startQuestion(request);
  await user.callEndpoint(STOP_ANSWER, request);
  await stream.readToEnd();
  server.model.addScript({ question: request.text });
  return question;
}

async function prepareFailedQuestion() {
  const question = await prepareQuestion(server, BOOK);
  server.model.addScript({ question: question.request.text, httpStatus: 400 });
  await question.sendQuestion();
  server.model.addScript({ question: question.request.text });
  return question;
}

describe.each([
  { kind: 'pdf', file: readFixture('arabic.pdf'), content: 'ما حكم الصلاة في السفر؟' },
  { kind: 'scanned pdf', file: readFixture('scanned.pdf'), content: 'A lesson on intention' },
  { kind: 'word', file: readFixture('urdu.docx'), content: 'سفر میں نماز کا کیا حکم ہے؟' },
  { kind: 'text', file: buildTextFile('Notes on fasting'), content: 'Notes on fasting' },
  {
    kind: 'sheet',
    file: buildWorkbook({ Zakat: [['Gold bracelet', 85]] }),
    content: 'Gold bracelet',
  },
  {
    kind: 'image',
    file: await buildPhoto(),
    content: '"image_url":{"url":"data:image/jpeg;base64,/9j/',
  },
  { kind: 'audio', file: readFixture('tone.m4a'), content: 'A lesson on intention' },
  { kind: 'video', file: readFixture('pattern.mp4'), content: 'A lesson on intention' },
])('$kind', ({ file, content }) => {
  let question;
  let firstPrompt;
  beforeAll(async () => {
    question = await prepareQuestion(server, file);
    await question.sendQuestion();
    firstPrompt = getLastPrompt(server);
    await question.sendFollowUp();
  });

  it('reaches the model request', () => {
    expect(firstPrompt).toContain(content);
  });

  it('is charged once across a question and its follow-up', async () => {
    expect(await readAttachmentCharges(question.user)).toEqual([
      Math.ceil(question.attachment.extractedTokens / 100),
    ]);
  });
});

it("excludes a file from its turn's input tokens", async () => {
  const { user, sendQuestion } = await prepareQuestion(server, BOOK);

  const { request } = await sendQuestion();

  expect(await readInputTokens(user, request)).toBeLessThan(2_000);
});

it("cites a page as the user's file", async () => {
  const { request, sendQuestion } = await prepareQuestion(
    server,
    await buildPdf([{ text: 'Preface' }, { text: 'Fasting' }]),
  );
  server.model.addScript({ question: request.text, text: 'It is about fasting [[file:1:2]].' });

  const { answer } = await sendQuestion();

  expect(answer.sources).toEqual([
    { kind: 'file', id: 'file:1:2', fileName: 'chapter.pdf', pageNumber: 2 },
  ]);
});

it('stores the attachment on the question', async () => {
  const { user, attachment, request, sendQuestion } = await prepareQuestion(server, BOOK);

  await sendQuestion();

  expect((await user.readMessage(request.questionId)).attachments).toEqual([attachment]);
});

it('sends all of a file that is larger than one Firestore document', async () => {
  const text = `${'Internationalization responsibilities\n'.repeat(30_000)}The end`;
  const { sendQuestion } = await prepareQuestion(server, buildTextFile(text));

  await sendQuestion();

  expect(getLastPrompt(server).includes(JSON.stringify(text).slice(1, -1))).toBe(true);
});

it('sends the relevant excerpt on a follow-up', async () => {
  const { sendQuestion, sendFollowUp } = await prepareQuestion(server, BOOK);
  await sendQuestion();

  await sendFollowUp('What about the miswak?');

  expect(getLastPrompt(server)).toContain('The miswak cleans the mouth.');
});

it('charges a follow-up for its excerpts, not for the whole file', async () => {
  const { sendQuestion, sendFollowUp } = await prepareQuestion(server, BOOK);
  await sendQuestion();

  const { answer } = await sendFollowUp();

  expect(answer.creditsCharged).toSatisfy((credits) => credits > 20 && credits < 60);
});

it('counts an earlier image as input beside a new file', async () => {
  const { user, request, sendQuestion } = await prepareQuestion(server, await buildPhoto());
  await sendQuestion();
  const { id } = await uploadSample(server, user, BOOK);

  const followUp = await user.askQuestion({
    conversationId: request.conversationId,
    attachmentIds: [id],
  });

  expect(await readInputTokens(user, followUp.request)).toBeGreaterThan(1_800);
});

describe.each([
  { status: 'failed', prepare: prepareFailedQuestion },
  { status: 'stopped', prepare: prepareStoppedQuestion },
  { status: 'cancelled', prepare: prepareCancelledQuestion },
])('Retry after a $status answer', ({ prepare }) => {
  it('sends the whole file', async () => {
    const { sendQuestion } = await prepare();

    await sendQuestion();

    expect(getLastPrompt(server)).toContain('The miswak cleans the mouth.');
  });

  it('leaves one charge for the file', async () => {
    const { user, sendQuestion } = await prepare();

    await sendQuestion();

    expect(await readAttachmentCharges(user)).toHaveLength(1);
  });
});

it('sends only excerpts once three answers have had the whole file', async () => {
  const { user, attachment, sendQuestion } = await prepareStoppedQuestion();
  await user.refs.attachments.doc(attachment.id).update({ answerCount: MAX_WHOLE_FILE_ANSWERS });

  await sendQuestion();

  expect(getLastPrompt(server)).not.toContain('The miswak cleans the mouth.');
});

it('sends the whole file with a new question after a failed answer', async () => {
  const { sendFollowUp } = await prepareFailedQuestion();

  await sendFollowUp();

  expect(getLastPrompt(server)).toContain('The miswak cleans the mouth.');
});

it('does not charge the next question for a file that was stopped before any text', async () => {
  const { user, sendFollowUp } = await prepareCancelledQuestion();

  await sendFollowUp();

  expect(await readAttachmentCharges(user)).toEqual([]);
});

it("refuses a balance below 5 credits plus the file's cost", async () => {
  const { user, attachment, sendQuestion } = await prepareQuestion(server, BOOK);
  const balance = 4 + Math.ceil(attachment.extractedTokens / 100);
  await user.refs.entitlement.update({ creditsUsed: 20_000 - balance });

  await expect(sendQuestion()).rejects.toMatchObject({ code: 'insufficient_credits' });
});

it('refuses an image after a downgrade to Tier 2', async () => {
  const { user, sendQuestion } = await prepareQuestion(server, await buildPhoto());
  await user.refs.entitlement.update({ plan: 'tier2' });

  await expect(sendQuestion()).rejects.toMatchObject({ code: 'upgrade_required' });
});

it('refuses files that exceed the token limit together', async () => {
  const { user, attachment } = await prepareQuestion(server, BOOK);
  const { id } = await uploadSample(server, user, buildTextFile('word '.repeat(240_000)));

  await expect(user.askQuestion({ attachmentIds: [attachment.id, id] })).rejects.toMatchObject({
    code: 'attachment_token_limit_exceeded',
  });
});

it('refuses an upload that is an hour old', async () => {
  const { sendQuestion } = await prepareQuestion(server, BOOK);

  server.clock.advance(HOUR_MS);

  await expect(sendQuestion()).rejects.toMatchObject({ code: 'attachment_expired' });
});

it('refuses a file that belongs to another question', async () => {
  const { user, attachment, sendQuestion } = await prepareQuestion(server, BOOK);
  await sendQuestion();

  await expect(user.askQuestion({ attachmentIds: [attachment.id] })).rejects.toMatchObject({
    code: 'attachment_expired',
  });
});

it("refuses another user's file", async () => {
  const { attachment } = await prepareQuestion(server, BOOK);
  const otherUser = await server.createUser({ plan: 'tier3' });

  await expect(otherUser.askQuestion({ attachmentIds: [attachment.id] })).rejects.toMatchObject({
    code: 'attachment_expired',
  });
});
