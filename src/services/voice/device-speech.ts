import { getAvailableVoicesAsync, speak, stop, type Voice, VoiceQuality } from 'expo-speech';

import { VoiceError } from './voice-error';
import type { DeviceVoice, SpeechService } from './voice-services';

/** Apple's novelty voices, and Google's online duplicates of its local voices. */
const EXCLUDED_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\.|-network$/;

function convertVoice({ identifier, name, language: languageTag, quality }: Voice): DeviceVoice {
  const [language = '', region = null] = languageTag.split(/[-_]/);
  return {
    id: identifier,
    name: name === identifier ? null : name,
    // Android reports Indonesian by its obsolete code.
    language: language === 'in' ? 'id' : language,
    region,
    isEnhanced: quality === VoiceQuality.Enhanced,
  };
}

export const deviceSpeech: SpeechService = {
  async listVoices() {
    const voices = await getAvailableVoicesAsync();
    return voices
      .filter(({ identifier }) => !EXCLUDED_VOICE_PATTERN.test(identifier))
      .map(convertVoice);
  },

  speakUtterance({ text, language, voiceId }, signal) {
    let stopUtterance: () => void;
    return new Promise<void>((resolve, reject) => {
      // No event follows if the utterance had not started yet.
      stopUtterance = () => resolve(stop());
      signal.addEventListener('abort', stopUtterance);
      speak(text, {
        language,
        voice: voiceId,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: () => reject(new VoiceError('playback_failed')),
      });
    }).finally(() => signal.removeEventListener('abort', stopUtterance));
  },
};
