import { buildVoice } from '../../../tests/unit/mocks/voice';
import { launchTestRuntime } from '../../../tests/unit/test-runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchPlayer(settings = {}) {
  const { runtime, services } = await launchTestRuntime({ settings });
  const { player } = runtime.voice;
  await jest.advanceTimersByTimeAsync(0);
  const playText = (text: string, language = 'en') =>
    player.playSpeech({ id: text, language, segments: [{ text, language }] });
  return { ...services.voice, runtime, player, playText };
}

it('reads a 6,000-character Turkish answer to its end with a Turkish voice', async () => {
  const { speech, playText } = await launchPlayer({ uiLanguage: 'en', voiceId: 'en-voice' });
  const text = 'Sabır, zorlukta sebat etmektir. '.repeat(190).trim();

  await playText(text, 'tr');

  expect(speech.getSpokenTexts().join(' ')).toBe(text);
  speech.getUtterances().forEach((utterance) =>
    expect(utterance).toEqual({
      language: 'tr',
      text: expect.stringMatching(/^Sabır.{0,500}\.$/),
    }),
  );
});

it.each([
  ['between words', 'patience '.repeat(500), /^(patience ?){1,56}$/],
  ['between characters', '忍'.repeat(4_500), /^忍{1,500}$/],
])('splits a text without sentence ends %s', async (_description, text, chunkPattern) => {
  const { speech, playText } = await launchPlayer();

  await playText(text);

  expect(speech.getSpokenTexts().filter((chunk) => !chunkPattern.test(chunk))).toEqual([]);
});

it('uses the chosen voice for its language', async () => {
  const { speech, playText } = await launchPlayer({ voiceId: 'en-voice' });

  await playText('Patience.');

  expect(speech.getUtterances()[0].voiceId).toBe('en-voice');
});

it('uses the default voice when the chosen one was uninstalled', async () => {
  const { speech, playText } = await launchPlayer({ voiceId: 'removed-voice' });

  await playText('Patience.');

  expect(speech.getUtterances()).toEqual([{ text: 'Patience.', language: 'en' }]);
});

it('reads Bosnian with a Croatian voice if there is no Bosnian one', async () => {
  const { speech, playText } = await launchPlayer();
  speech.listVoices.mockResolvedValue([buildVoice({ language: 'hr' })]);

  await playText('Sabur.', 'bs');

  expect(speech.getUtterances()[0].language).toBe('hr');
});

it('skips a quotation in a language without a voice', async () => {
  const { speech, player } = await launchPlayer();
  const segments = [
    { text: 'الصبر', language: 'ar' },
    { text: 'Patience.', language: 'en' },
  ];

  await player.playSpeech({ id: 'answer', language: 'en', segments });

  expect(speech.getSpokenTexts()).toEqual(['Patience.']);
});

it('replaces the running speech with the next', async () => {
  const { speech, player, playText } = await launchPlayer();
  speech.speakUntilStopped();
  const firstPlayback = playText('First.');
  await jest.advanceTimersByTimeAsync(0);

  void playText('Second.');
  await firstPlayback;

  expect(player.store.getState().playback.id).toBe('Second.');
});

it.each([
  ['another chat opens', (runtime) => runtime.chat.startNewChat({ isTemporary: true })],
  ['dictation starts', (runtime) => runtime.voice.dictation.startDictation()],
  ['the user signs out', (runtime) => runtime.session.signOut()],
])('stops when %s', async (_description, interruptSpeech) => {
  const { runtime, speech, player, playText } = await launchPlayer();
  speech.speakUntilStopped();
  void playText('Patience.');
  await jest.advanceTimersByTimeAsync(0);

  interruptSpeech(runtime);
  await jest.advanceTimersByTimeAsync(0);

  expect(player.store.getState().playback).toBeNull();
});

it('releases the audio session after a failure', async () => {
  const { audioSession, playText } = await launchPlayer();

  await Promise.allSettled([playText('صبر', 'ur')]);

  expect(audioSession.deactivate).toHaveBeenCalledTimes(1);
});
