import { getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createNativeVoiceServices } from './native-voice-services';
import { companionModule } from '../../../modules/companion';
import credentialsFixture from '../../../modules/companion/ios/CompanionKit/Tests/CompanionKitTests/Fixtures/credentials.json';

// The library's own JavaScript runs, on a mock of its native module.
jest.mock('@react-native-voice/voice', () => {
  const createMethod = (result: boolean) => jest.fn((...parameters) => parameters.at(-1)(result));
  jest.requireActual('react-native').NativeModules.Voice = {
    startSpeech: createMethod(false),
    stopSpeech: createMethod(false),
    destroySpeech: createMethod(false),
    isSpeechAvailable: createMethod(true),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-voice/voice');
});
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  requestRecordingPermissionsAsync: jest.fn().mockResolvedValue({ granted: false }),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('../../../modules/companion', () => ({ companionModule: { setCredentials: jest.fn() } }));

const { dictation, speech, audioSession, companion } = createNativeVoiceServices({
  authStateReady: async () => {},
  config: { apiKey: 'key' },
  currentUser: { uid: 'first-uid', refreshToken: 'refresh-token' },
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('dictation', () => {
  function startRecognition() {
    const controller = new AbortController();
    const transcripts = [];
    const completion = dictation.recognizeUtterance({
      language: 'tr',
      signal: controller.signal,
      onTranscript: (transcript) => transcripts.push(transcript),
      onLevel: jest.fn(),
    });
    return { controller, transcripts, completion };
  }

  /** Emits the closing events in the order of the platform's native module. */
  async function emitFinalResult(transcript: string) {
    const eventNames = Platform.select({
      ios: ['onSpeechResults', 'onSpeechPartialResults', 'onSpeechEnd'],
      android: ['onSpeechEnd', 'onSpeechResults'],
    });
    for (const eventName of eventNames) {
      DeviceEventEmitter.emit(eventName, { value: [transcript] });
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  function emitError(errors: { ios: object; android: object }) {
    DeviceEventEmitter.emit('onSpeechError', { error: Platform.select(errors) });
  }

  it('delivers the final result that follows a stop', async () => {
    const { controller, transcripts, completion } = startRecognition();

    controller.abort();
    await emitFinalResult('sabır nedir');
    await completion;

    expect(transcripts).toEqual(['sabır nedir']);
  });

  it('ends a second after a stop that the recognizer does not answer', async () => {
    const { controller } = startRecognition();

    controller.abort();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(NativeModules.Voice.destroySpeech).toHaveBeenCalledTimes(1);
  });

  it('delivers the next utterance to its own listener', async () => {
    startRecognition();
    await emitFinalResult('sabır');

    const { transcripts } = startRecognition();
    await emitFinalResult('nedir');

    expect(transcripts).toEqual(['nedir']);
  });

  it('treats silence as the end of an utterance', async () => {
    const { completion } = startRecognition();

    emitError({
      ios: { code: 'recognition_fail', message: '1110/No speech detected' },
      android: { code: '7', message: '7/No match' },
    });

    await expect(completion).resolves.toBeUndefined();
  });

  it('reports an unsupported language', async () => {
    const { completion } = startRecognition();

    emitError({
      ios: { code: 'language_not_supported' },
      android: { code: '12', message: "12/Didn't understand, please try again." },
    });

    await expect(completion).rejects.toMatchObject({ code: 'language_unsupported' });
  });

  it('reports a denied microphone', async () => {
    getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await expect(dictation.requestAccess()).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('speech', () => {
  it('overrides the silent switch', async () => {
    await audioSession.activate();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  it('lists only the local one of two Android voices, under the current language code', async () => {
    getAvailableVoicesAsync.mockResolvedValue(
      ['id-id-x-dfz-local', 'id-id-x-dfz-network'].map((name) => ({
        identifier: name,
        name,
        language: 'in-ID',
        quality: 'Enhanced',
      })),
    );

    expect(await speech.listVoices()).toEqual([
      { id: 'id-id-x-dfz-local', name: null, language: 'id', region: 'ID', isEnhanced: true },
    ]);
  });

  it('stops the synthesizer on abort', async () => {
    const controller = new AbortController();
    const completion = speech.speakUtterance({ text: 'Sabr', language: 'en' }, controller.signal);

    controller.abort();
    await completion;

    expect(stop).toHaveBeenCalledTimes(1);
  });

  it('reports a failure of the synthesizer', async () => {
    speak.mockImplementationOnce((_text, { onError }) => onError(new Error('synthesis failed')));

    const completion = speech.speakUtterance(
      { text: 'Sabr', language: 'en' },
      new AbortController().signal,
    );

    await expect(completion).rejects.toMatchObject({ code: 'playback_failed' });
  });
});

describe('companion', () => {
  it('sends the credentials that the Swift package decodes', async () => {
    await companion.setSession(credentialsFixture.session);

    expect(JSON.parse(companionModule.setCredentials.mock.calls[0][0])).toEqual(credentialsFixture);
  });

  it('clears the credentials at sign-out', async () => {
    await companion.setSession(null);

    expect(companionModule.setCredentials).toHaveBeenCalledWith(null);
  });
});
