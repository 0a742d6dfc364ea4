import { deviceSpeech } from '@/services/voice/device-speech';
import type { DeviceVoice, SpeechService } from '@/services/voice/voice-services';
import { UI_LANGUAGES } from '@contracts/languages';

declare global {
  /** Set by browser tests, or by hand in the JavaScript console. */
  var speechScript: { languages?: string[]; utteranceDurationMs?: number } | undefined;
}

const CHARACTER_DURATION_MS = 20;

function createFakeVoices(language: string): DeviceVoice[] {
  return [true, false, false].map((isEnhanced, index) => ({
    id: `${language}-${index}`,
    name: null,
    language,
    region: null,
    isEnhanced,
  }));
}

/** Logs each utterance to the console instead of speaking it. */
const fakeSpeech: SpeechService = {
  listVoices: async () =>
    (globalThis.speechScript?.languages ?? UI_LANGUAGES).flatMap(createFakeVoices),
  speakUtterance: ({ text, language }, signal) =>
    new Promise((resolve) => {
      console.info(`Speech (${language}): ${text}`);
      setTimeout(
        resolve,
        globalThis.speechScript?.utteranceDurationMs ?? text.length * CHARACTER_DURATION_MS,
      );
      signal.addEventListener('abort', () => resolve());
    }),
};

function selectSpeech(): SpeechService {
  const hasVoices = speechSynthesis.getVoices().length > 0;
  return hasVoices && !navigator.webdriver ? deviceSpeech : fakeSpeech;
}

/** Uses the browser's voices, except under test automation and where it has none. */
export function createBrowserSpeech(): SpeechService {
  // Chromium starts loading its voices at the first call.
  speechSynthesis.getVoices();
  return {
    listVoices: () => selectSpeech().listVoices(),
    speakUtterance: (utterance, signal) => selectSpeech().speakUtterance(utterance, signal),
  };
}
