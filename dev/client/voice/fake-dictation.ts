import { i18n } from '@/i18n';
import { VoiceError, type VoiceErrorCode } from '@/services/voice/voice-error';
import type { DictationService } from '@/services/voice/voice-services';

interface DictationScript {
  /** The recognizer ends after each one, as a real one does at a pause. */
  utterances?: string[];
  errorCode?: VoiceErrorCode;
}

declare global {
  /** Set by browser tests, or by hand in the JavaScript console. */
  var dictationScript: DictationScript | undefined;
}

const WORD_DURATION_MS = 200;

/** Dictates a starter question word by word, then stays silent. */
export function createFakeDictation(): DictationService {
  let utteranceIndex = 0;

  return {
    async requestAccess() {
      utteranceIndex = 0;
      const errorCode = globalThis.dictationScript?.errorCode;
      if (errorCode) throw new VoiceError(errorCode);
    },

    async recognizeUtterance({ language, signal, onTranscript, onLevel }) {
      const utterances = globalThis.dictationScript?.utterances ?? [
        i18n.t('starters.sabr.question', { lng: language }),
      ];
      const words = (utterances[utteranceIndex] ?? '').split(' ');
      utteranceIndex += 1;
      for (const [wordIndex, word] of words.entries()) {
        await new Promise((resolve) => setTimeout(resolve, WORD_DURATION_MS));
        if (signal.aborted) return;
        onLevel(Math.min(1, word.length / 7));
        onTranscript(words.slice(0, wordIndex + 1).join(' '));
      }
    },
  };
}
