import { DELETE_ATTACHMENT, MAX_ATTACHMENT_BYTES } from '@contracts/attachments';
import { AppError, type ErrorCode } from '@contracts/errors';
import type { Plan } from '@contracts/plans';

import { buildAttachment } from '../../../tests/support/attachments/build-attachment';
import { buildAccount, buildEntitlement, buildQuestion } from '../../../tests/support/builders';
import { launchTestRuntime } from '../../../tests/unit/test-runtime';

function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

function buildPickedFile(name: string) {
  return { name, uri: `file:///cache/${name}` };
}

async function launchComposer(plan: Plan = 'tier3') {
  const { runtime, services, backend, setIsOnline } = await launchTestRuntime({
    account: buildAccount({ entitlement: buildEntitlement({ plan }) }),
    handlers: { [DELETE_ATTACHMENT.path]: () => ({}) },
  });
  const { attachments, chat } = runtime;
  const getDrafts = () => attachments.store.getState().drafts;

  function sendDraft() {
    chat.setDraft('Summarize this.');
    return attachments.sendWithAttachments(chat.sendDraft);
  }

  return {
    ...runtime,
    filePicker: jest.mocked(services.filePicker),
    setIsOnline,
    getDrafts,
    getDeletedIds: () =>
      backend.requests
        .filter(({ path }) => path === DELETE_ATTACHMENT.path)
        .map(({ body }) => body.attachmentId),
    async attachFile(name = 'chapter.pdf') {
      attachments.addFiles([buildPickedFile(name)]);
      await flushPromises();
      return getDrafts().at(-1);
    },
    async sendAnsweredDraft() {
      const sending = sendDraft();
      await flushPromises();
      backend.streams[0].finish();
      await sending;
      return backend.streams[0].request;
    },
    async sendRefusedDraft(code: ErrorCode) {
      backend.setHandler('/streamAnswer', () => Promise.reject(new AppError(code)));
      await Promise.allSettled([sendDraft()]);
    },
  };
}

/** Returns a composer whose open chat has one question with `attachment`. */
async function launchWithSentFile(isTemporary: boolean) {
  const composer = await launchComposer();
  const attachment = buildAttachment();
  composer.chat.store.setState({
    isTemporary,
    messages: [buildQuestion({ attachments: [attachment] })],
  });
  return { ...composer, attachment };
}

describe.each([
  { name: 'book.pdf', sizeBytes: MAX_ATTACHMENT_BYTES + 1, errorCode: 'attachment_too_large' },
  { name: 'book.pdf', sizeBytes: 0, errorCode: 'attachment_empty' },
  { name: 'slides.pptx', sizeBytes: 1, errorCode: 'attachment_unsupported' },
  { name: 'lecture.mp3', sizeBytes: 1, errorCode: 'upgrade_required' },
])('$name of $sizeBytes bytes on Tier 2', ({ name, sizeBytes, errorCode }) => {
  it(`fails with ${errorCode} before any upload`, async () => {
    const { attachFile, filePicker } = await launchComposer('tier2');
    filePicker.getFileSize.mockResolvedValue(sizeBytes);

    const { upload } = await attachFile(name);

    expect(upload).toMatchObject({ status: 'failed', errorCode });
    expect(filePicker.uploadFile).not.toHaveBeenCalled();
  });
});

it('accepts exactly 20 MB', async () => {
  const { attachFile, filePicker } = await launchComposer();
  filePicker.getFileSize.mockResolvedValue(MAX_ATTACHMENT_BYTES);

  expect((await attachFile()).upload.status).toBe('ready');
});

it('keeps three of four files and reports the limit', async () => {
  const { attachments, getDrafts } = await launchComposer();
  const files = ['a.pdf', 'b.pdf', 'c.pdf', 'd.pdf'].map(buildPickedFile);

  expect(() => attachments.addFiles(files)).toThrow('attachment_count_exceeded');
  expect(getDrafts()).toHaveLength(3);
});

it('uploads the JPEG made from a HEIC photo', async () => {
  const { attachFile, filePicker } = await launchComposer();

  await attachFile('IMG_0001.HEIC');

  expect(filePicker.uploadFile.mock.calls[0][0]).toBe('file:///cache/converted.jpg');
});

it('sends the name percent-encoded in a header', async () => {
  const { attachFile, filePicker } = await launchComposer();

  await attachFile('ş\n.pdf');

  expect(filePicker.uploadFile.mock.calls[0][2].headers['X-File-Name']).toBe('%C5%9F%0A.pdf');
});

it.each([
  [0.4, { status: 'uploading', progress: 0.4 }],
  [1, { status: 'extracting' }],
])('follows a reported progress of %d', async (progress, expectedState) => {
  const { attachFile, filePicker } = await launchComposer();
  filePicker.uploadFile.mockImplementation(
    (_uri, _url, { onProgress }) => new Promise(() => onProgress(progress)),
  );

  expect((await attachFile()).upload).toEqual(expectedState);
});

it.each([422, 200])('shows the refusal in a response with status %d', async (status) => {
  const { attachFile, filePicker } = await launchComposer();
  filePicker.uploadFile.mockResolvedValue({ status, body: '\n{"code":"attachment_encrypted"}' });

  const { upload } = await attachFile();

  expect(upload).toEqual({ status: 'failed', errorCode: 'attachment_encrypted', canRetry: false });
});

it('retries an upload that failed offline', async () => {
  const { attachments, attachFile, getDrafts, setIsOnline } = await launchComposer();
  setIsOnline(false);
  const draft = await attachFile();
  setIsOnline(true);

  await attachments.retryUpload(draft);

  expect(getDrafts()[0].upload.status).toBe('ready');
});

it('sends the attachment with the question', async () => {
  const { attachFile, sendAnsweredDraft } = await launchComposer();
  const { upload } = await attachFile();

  const request = await sendAnsweredDraft();

  expect(request.attachmentIds).toEqual([upload.attachment.id]);
});

it("deletes the device's copy of a sent file", async () => {
  const { attachFile, sendAnsweredDraft, filePicker } = await launchComposer();
  const { file } = await attachFile();

  await sendAnsweredDraft();

  expect(filePicker.deleteFile).toHaveBeenCalledWith(file.uri);
});

it('restores the chip when the question is refused', async () => {
  const { attachFile, sendRefusedDraft, getDrafts } = await launchComposer();
  const draft = await attachFile();

  await sendRefusedDraft('insufficient_credits');

  expect(getDrafts()).toEqual([draft]);
});

it('offers to upload an expired file again', async () => {
  const { attachFile, sendRefusedDraft, getDrafts } = await launchComposer();
  await attachFile();

  await sendRefusedDraft('attachment_expired');

  expect(getDrafts()[0].upload).toMatchObject({ status: 'failed', canRetry: true });
});

it('deletes the upload of a removed chip', async () => {
  const { attachments, attachFile, getDeletedIds } = await launchComposer();
  const draft = await attachFile();

  await attachments.removeDraft(draft);

  expect(getDeletedIds()).toEqual([draft.upload.attachment.id]);
});

it('deletes an upload that finishes after its chip was removed', async () => {
  const { attachments, attachFile, filePicker, getDeletedIds } = await launchComposer();
  const attachment = buildAttachment();
  let finishUpload;
  filePicker.uploadFile.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  await attachments.removeDraft(await attachFile());

  finishUpload({ status: 200, body: JSON.stringify(attachment) });
  await flushPromises();

  expect(getDeletedIds()).toEqual([attachment.id]);
});

it("deletes a temporary chat's files on leaving it", async () => {
  const { chat, attachment, getDeletedIds } = await launchWithSentFile(true);

  chat.startNewChat();
  await flushPromises();

  expect(getDeletedIds()).toEqual([attachment.id]);
});

it("deletes a temporary chat's files at sign-out", async () => {
  const { session, attachment, getDeletedIds } = await launchWithSentFile(true);

  await session.signOut();

  expect(getDeletedIds()).toEqual([attachment.id]);
});

it("keeps a saved chat's files on leaving it", async () => {
  const { chat, getDeletedIds } = await launchWithSentFile(false);

  chat.startNewChat();
  await flushPromises();

  expect(getDeletedIds()).toEqual([]);
});

it("keeps a saved chat's chip when temporary mode is turned on and off", async () => {
  const { chat, attachFile, getDrafts } = await launchWithSentFile(false);
  const draft = await attachFile();

  chat.toggleTemporaryChat();
  chat.toggleTemporaryChat();

  expect(getDrafts()).toEqual([draft]);
});

it('discards the chip of an empty chat that became temporary, on leaving it', async () => {
  const { chat, attachFile, getDrafts } = await launchComposer();
  await attachFile();
  chat.toggleTemporaryChat();

  chat.startNewChat();

  expect(getDrafts()).toEqual([]);
});
