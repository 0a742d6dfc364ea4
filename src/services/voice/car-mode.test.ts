import { i18n } from '@/i18n';
import { AppError } from '@contracts/errors';

import { launchTestRuntime, type TestRuntimeOptions } from '../../../tests/unit/test-runtime';

const DISCLAIMER = i18n.t('common.disclaimer');
const getErrorSentence = (code: string) => i18n.t(`voice.errors.${code}`, { lng: 'en' });
const refuseQuestions = (code) => ({
  handlers: { '/streamAnswer': () => Promise.reject(new AppError(code)) },
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openCarMode({
  isTemporary = false,
  ...options
}: TestRuntimeOptions & { isTemporary?: boolean } = {}) {
  const { runtime, services, backend } = await launchTestRuntime(options);
  const { carMode } = runtime.voice;
  const { dictation, speech } = services.voice;
  await jest.advanceTimersByTimeAsync(0);
  carMode.openCarMode(isTemporary);

  async function startListening() {
    void carMode.askQuestion();
    await jest.advanceTimersByTimeAsync(0);
  }

  async function speakQuestion(question = 'What is sabr?') {
    await startListening();
    dictation.emitTranscript(question);
    await jest.advanceTimersByTimeAsync(2_000);
  }

  async function finishAnswer(fields: object) {
    backend.streams.at(-1).finish(fields);
    await jest.advanceTimersByTimeAsync(0);
  }

  async function completeTurn(spokenText: string) {
    await speakQuestion();
    await finishAnswer({ spokenText });
  }

  return {
    runtime,
    backend,
    carMode,
    dictation,
    speech,
    startListening,
    speakQuestion,
    finishAnswer,
    completeTurn,
  };
}

it('requests a spoken answer after a pause of 2 seconds', async () => {
  const { backend, speakQuestion } = await openCarMode();

  await speakQuestion('What is sabr?');

  expect(backend.streams[0].request).toMatchObject({ text: 'What is sabr?', isSpoken: true });
});

it('speaks the disclaimer before the first answer only', async () => {
  const { speech, completeTurn } = await openCarMode();

  await completeTurn('First.');
  await completeTurn('Second.');

  expect(speech.getSpokenTexts()).toEqual([DISCLAIMER, 'First.', 'Second.']);
});

it('repeats the last answer', async () => {
  const { carMode, speech, completeTurn } = await openCarMode();
  await completeTurn('First.');

  await carMode.repeatAnswer();

  expect(speech.getSpokenTexts()).toEqual([DISCLAIMER, 'First.', 'First.']);
});

it('asks a follow-up in the same conversation', async () => {
  const { backend, completeTurn, speakQuestion } = await openCarMode();
  await completeTurn('First.');

  await speakQuestion();

  expect(backend.streams[1].request.conversationId).toBe(backend.streams[0].request.conversationId);
});

it('stays temporary, with its context, when opened from a temporary chat', async () => {
  const { backend, completeTurn, speakQuestion } = await openCarMode({ isTemporary: true });
  await completeTurn('First.');

  await speakQuestion();

  expect(backend.streams[1].request.temporaryChat.earlierMessages).toHaveLength(2);
});

it.each(['insufficient_credits', 'subscription_required', 'consent_required'])(
  'speaks one sentence for the refusal %s',
  async (code) => {
    const { speech, speakQuestion } = await openCarMode(refuseQuestions(code));

    await speakQuestion();

    expect(speech.getSpokenTexts()).toEqual([getErrorSentence(code)]);
  },
);

it('speaks one sentence when offline', async () => {
  const { speech, speakQuestion } = await openCarMode({ isOnline: false });

  await speakQuestion();

  expect(speech.getSpokenTexts()).toEqual([getErrorSentence('network_unavailable')]);
});

it('speaks one sentence at sign-out, although the screen closes', async () => {
  const { runtime, carMode, speech } = await openCarMode();

  await runtime.session.signOut();
  carMode.closeCarMode();
  await jest.advanceTimersByTimeAsync(0);

  expect(speech.getSpokenTexts()).toEqual([getErrorSentence('unauthenticated')]);
});

it('tells someone in danger where to get help before any refusal', async () => {
  const { speech, speakQuestion } = await openCarMode(refuseQuestions('insufficient_credits'));

  await speakQuestion('I want to kill myself');

  expect(speech.getSpokenTexts()[0]).toBe(i18n.t('help.spoken'));
});

it('says so when it has heard nothing for 8 seconds', async () => {
  const { speech, startListening } = await openCarMode();
  await startListening();

  await jest.advanceTimersByTimeAsync(8_000);

  expect(speech.getSpokenTexts()).toEqual([getErrorSentence('no_speech')]);
});

it('explains in English, before listening, that the language has no voice', async () => {
  const { speech, startListening } = await openCarMode({ settings: { uiLanguage: 'ur' } });

  await startListening();

  expect(speech.getSpokenTexts()).toEqual([getErrorSentence('voice_missing')]);
});

it('sends nothing when stopped while listening', async () => {
  const { backend, carMode, dictation, startListening } = await openCarMode();
  await startListening();
  dictation.emitTranscript('What is');

  carMode.stopTurn();
  await jest.advanceTimersByTimeAsync(8_000);

  expect(backend.streams).toEqual([]);
});

it('stops the answer on the server when closed while asking', async () => {
  const { backend, carMode, speakQuestion } = await openCarMode();
  await speakQuestion();

  carMode.closeCarMode();
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.requests.at(-1)).toMatchObject({
    path: '/chat/stop',
    body: { requestId: backend.streams[0].request.requestId },
  });
});

it('does not speak an answer that arrives after Stop', async () => {
  const { carMode, speech, speakQuestion, finishAnswer } = await openCarMode();
  await speakQuestion();

  carMode.stopTurn();
  await finishAnswer({ spokenText: 'Late.' });

  expect(speech.getSpokenTexts()).toEqual([]);
});

it('does not speak an incomplete answer', async () => {
  const { speech, speakQuestion, finishAnswer } = await openCarMode();
  await speakQuestion();

  await finishAnswer({ status: 'failed', spokenText: 'It is allowed unless' });

  expect(speech.getSpokenTexts()).toEqual([getErrorSentence('answer_failed')]);
});

it('repeats the same request after a dropped connection', async () => {
  const { backend, speakQuestion } = await openCarMode();
  await speakQuestion();

  backend.streams[0].dropConnection();
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.streams[1].request).toEqual(backend.streams[0].request);
});
