import { AppError } from '@contracts/errors';

import { RENDER_INTERVAL_MS } from './answer-run';
import { getChatPhase } from './chat-state';
import { IDLE_TIMEOUT_MS } from './read-chat-events';
import { launchWithChats, runPendingWork } from '../../../tests/unit/history-runtime';

function refuseWith(code) {
  return () => Promise.reject(new AppError(code));
}

async function startAnswer() {
  const app = await launchWithChats();
  const stream = await app.sendDraft();
  stream.sendText('Sabr is');
  await runPendingWork();
  return { ...app, stream };
}

async function startInterruptedAnswer() {
  const app = await startAnswer();
  app.stream.dropConnection();
  await runPendingWork();
  return app;
}

async function retryAnswer({ chat, backend }) {
  chat.retryLastAnswer().catch(() => {});
  await runPendingWork();
  return backend.streams.at(-1);
}

/** Delivers the server's copy of the last answer through a sync. */
async function syncAnswer({ remote, history, getLastMessage }, fields) {
  remote.writeDocuments('messages', [{ ...getLastMessage(), ...fields }]);
  await history.synchronize();
  await runPendingWork();
}

describe('streaming', () => {
  it('is asking until the first text arrives', async () => {
    const { sendDraft, getChat } = await launchWithChats();

    await sendDraft();

    expect(getChatPhase(getChat())).toBe('asking');
  });

  it('ends with the text, status and charge that the server sent', async () => {
    const { stream, getLastMessage } = await startAnswer();

    stream.sendText(' steadfastness.');
    stream.finish({ creditsCharged: 9 });
    await runPendingWork();

    expect(getLastMessage()).toMatchObject({
      text: 'Sabr is steadfastness.',
      status: 'done',
      creditsCharged: 9,
    });
  });

  it('reassembles text that arrives one byte per chunk', async () => {
    const { sendDraft, getLastMessage } = await launchWithChats();
    const stream = await sendDraft();

    stream.sendEventByteByByte({ type: 'delta', text: 'নামাজ ﷺ صَلَاة' });
    stream.finish();
    await runPendingWork();

    expect(getLastMessage().text).toBe('নামাজ ﷺ صَلَاة');
  });

  it('publishes 100 chunks within one render interval as one update', async () => {
    const { chat, stream } = await startAnswer();
    const listener = jest.fn();
    chat.store.subscribe(listener);

    for (let chunkIndex = 0; chunkIndex < 100; chunkIndex += 1) stream.sendText(' word');
    await runPendingWork(RENDER_INTERVAL_MS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('marks the answer as failed after an error event', async () => {
    const { stream, getLastMessage } = await startAnswer();

    stream.sendEvent({ type: 'error', code: 'internal' });
    stream.dropConnection();
    await runPendingWork();

    expect(getLastMessage()).toMatchObject({ text: 'Sabr is', status: 'failed' });
  });
});

describe('an interrupted answer', () => {
  it('keeps its text when the connection drops', async () => {
    const { getLastMessage } = await startInterruptedAnswer();

    expect(getLastMessage()).toMatchObject({ text: 'Sabr is', status: 'stopped' });
  });

  it('stops when the server is silent for the idle timeout', async () => {
    const { getLastMessage } = await startAnswer();

    await runPendingWork(IDLE_TIMEOUT_MS);

    expect(getLastMessage()).toMatchObject({ text: 'Sabr is', status: 'stopped' });
  });

  it('is stopped after the app was killed mid-stream', async () => {
    const { relaunchApp } = await startAnswer();

    const { getLastMessage } = await relaunchApp({ isOnline: false });

    expect(getLastMessage().status).toBe('stopped');
  });

  it('is replaced by a finished server copy on sync', async () => {
    const app = await startInterruptedAnswer();

    await syncAnswer(app, { text: 'Sabr is steadfastness.', status: 'done' });

    expect(app.getLastMessage()).toMatchObject({ text: 'Sabr is steadfastness.', status: 'done' });
  });

  it.each(['streaming', 'failed'])('is not replaced by an empty %s copy', async (status) => {
    const app = await startInterruptedAnswer();

    await syncAnswer(app, { text: '', status });

    expect(app.getLastMessage()).toMatchObject({ text: 'Sabr is', status: 'stopped' });
  });

  it('keeps a finished copy that was synced before the dead connection timed out', async () => {
    const app = await startAnswer();
    await syncAnswer(app, { text: 'Sabr is steadfastness.', status: 'done' });

    await runPendingWork(IDLE_TIMEOUT_MS);

    expect(app.getLastMessage()).toMatchObject({ text: 'Sabr is steadfastness.', status: 'done' });
  });
});

describe('Stop', () => {
  it('ends the display without waiting for the server', async () => {
    const { chat, getChat } = await startAnswer();

    chat.stopAnswer();

    expect(getChat()).toMatchObject({
      liveAnswer: null,
      messages: [{ role: 'user' }, { text: 'Sabr is', status: 'stopped' }],
    });
  });

  it('asks the server to cancel the request', async () => {
    const { chat, backend, stream } = await startAnswer();

    chat.stopAnswer();
    await runPendingWork();

    expect(backend.requests.at(-1)).toMatchObject({
      path: '/chat/stop',
      body: { requestId: stream.request.requestId },
    });
  });

  it('shows the charge that the server reports afterwards', async () => {
    const { chat, stream, getLastMessage } = await startAnswer();
    chat.stopAnswer();

    stream.finish({ status: 'stopped', creditsCharged: 7 });
    await runPendingWork();

    expect(getLastMessage().creditsCharged).toBe(7);
  });
});

describe('Retry', () => {
  it('repeats the request under a new requestId', async () => {
    const app = await startInterruptedAnswer();
    const { request } = app.stream;

    const retry = await retryAnswer(app);

    expect(retry.request).toEqual({
      ...request,
      requestId: expect.not.stringMatching(request.requestId),
    });
  });

  it('cancels the earlier request first', async () => {
    const app = await startInterruptedAnswer();

    await retryAnswer(app);

    expect(app.backend.requests.at(-2)).toMatchObject({
      path: '/chat/stop',
      body: { requestId: app.stream.request.requestId },
    });
  });

  it('replaces the answer without repeating the question', async () => {
    const app = await startInterruptedAnswer();
    const retry = await retryAnswer(app);

    retry.sendText('Steadfastness.');
    retry.finish();
    await runPendingWork();

    expect(app.getChat().messages.map(({ text }) => text)).toEqual([
      'What is sabr?',
      'Steadfastness.',
    ]);
  });

  it('keeps the partial answer when it fails', async () => {
    const app = await startInterruptedAnswer();
    const retry = await retryAnswer(app);

    retry.finish({ status: 'failed', creditsCharged: 0 });
    await runPendingWork();

    expect(app.getLastMessage()).toMatchObject({ text: 'Sabr is', status: 'stopped' });
  });

  it('keeps the partial answer when it is refused', async () => {
    const app = await startInterruptedAnswer();
    app.backend.setHandler('/streamAnswer', refuseWith('insufficient_credits'));

    await retryAnswer(app);

    expect(app.getLastMessage()).toMatchObject({ text: 'Sabr is', status: 'stopped' });
  });
});

describe('sending', () => {
  it('returns a refused question to the draft', async () => {
    const { backend, sendDraft, getChat } = await launchWithChats();
    backend.setHandler('/streamAnswer', refuseWith('insufficient_credits'));

    await sendDraft('What is zakat?');

    expect(getChat()).toMatchObject({ draft: 'What is zakat?', messages: [] });
  });

  it('refuses 8,001 characters', async () => {
    const { sendDraft } = await launchWithChats();

    const { refusal } = await sendDraft('a'.repeat(8_001));

    expect(await refusal).toMatchObject({ code: 'question_too_long' });
  });

  it('keeps a question that never reached the server, also after a sync', async () => {
    const { backend, sendDraft, relaunchApp } = await launchWithChats();
    backend.setHandler('/streamAnswer', () => Promise.reject(new TypeError('Network failure')));
    await sendDraft('What is zakat?');

    const { getChat } = await relaunchApp();

    expect(getChat().messages).toMatchObject([{ text: 'What is zakat?' }, { status: 'stopped' }]);
  });

  it('keeps the draft when the app is killed before the server responds', async () => {
    const { backend, sendDraft, relaunchApp } = await launchWithChats();
    backend.setHandler('/streamAnswer', () => new Promise(() => {}));
    await runPendingWork(5_000);
    await sendDraft('What is zakat?');

    const { getChat } = await relaunchApp();

    expect(getChat().draft).toBe('What is zakat?');
  });

  it('removes the stored draft once the server has the question', async () => {
    const { relaunchApp } = await startAnswer();

    const { getChat } = await relaunchApp();

    expect(getChat().draft).toBe('');
  });

  it('sends again while an earlier request holds the lease', async () => {
    const { backend, sendDraft } = await launchWithChats();
    backend.setHandler(
      '/streamAnswer',
      jest.fn().mockImplementationOnce(refuseWith('request_in_progress')),
    );

    await sendDraft();
    await runPendingWork(1_000);

    expect(backend.streams).toHaveLength(1);
  });
});
