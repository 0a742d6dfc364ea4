import type { DeviceVoice, RecognitionOptions, Utterance } from '@/services/voice/voice-services';

export function buildVoice(overrides: Partial<DeviceVoice> = {}): DeviceVoice {
  return {
    id: 'en-voice',
    name: 'Ava',
    language: 'en',
    region: 'US',
    isEnhanced: false,
    ...overrides,
  };
}

function waitForAbort(signal: AbortSignal) {
  return new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve()));
}

/** A recognizer that the test drives. */
function createMockDictation() {
  let utterance;
  return {
    requestAccess: jest.fn().mockResolvedValue(undefined),
    recognizeUtterance: jest.fn(
      ({ signal, onTranscript }: RecognitionOptions) =>
        new Promise<void>((resolve, reject) => {
          utterance = { onTranscript, resolve, reject };
          void waitForAbort(signal).then(resolve);
        }),
    ),
    emitTranscript: (transcript: string) => utterance.onTranscript(transcript),
    endUtterance: () => utterance.resolve(),
    failUtterance: (error: Error) => utterance.reject(error),
  };
}

/** A synthesizer with an English and a Turkish voice, whose utterances end at once. */
function createMockSpeech() {
  const speakUtterance = jest.fn(async (_utterance: Utterance, _signal: AbortSignal) => {});
  return {
    listVoices: jest
      .fn()
      .mockResolvedValue([
        buildVoice(),
        buildVoice({ id: 'tr-voice', name: 'Yelda', language: 'tr' }),
      ]),
    speakUtterance,
    speakUntilStopped: () =>
      speakUtterance.mockImplementation((_utterance, signal) => waitForAbort(signal)),
    getUtterances: () => speakUtterance.mock.calls.map(([utterance]) => utterance),
    getSpokenTexts: () => speakUtterance.mock.calls.map(([{ text }]) => text),
  };
}

export function createMockVoiceServices() {
  return {
    dictation: createMockDictation(),
    speech: createMockSpeech(),
    audioSession: { activate: jest.fn(), deactivate: jest.fn(), playCue: jest.fn() },
    companion: { setSession: jest.fn().mockResolvedValue(undefined) },
  };
}
