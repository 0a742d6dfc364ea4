import Voice, { type SpeechErrorEvent, type SpeechResultsEvent } from '@react-native-voice/voice';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { DICTATION_LOCALES } from './dictation-language';
import { VoiceError, type VoiceErrorCode } from './voice-error';
import type { DictationService, RecognitionOptions } from './voice-services';

/** A recognizer that has heard nothing may never answer `stop`. */
const FINAL_RESULT_TIMEOUT_MS = 1_000;
const MAX_VOLUME = 10;

/** The numbers are Android's `SpeechRecognizer.ERROR_*` constants; the name comes from our iOS patch. */
const ERROR_CODES: Record<string, VoiceErrorCode> = {
  1: 'network_unavailable',
  2: 'network_unavailable',
  9: 'permission_denied',
  12: 'language_unsupported',
  13: 'language_unsupported',
  language_not_supported: 'language_unsupported',
};

/**
 * Errors that only end an utterance. Android: 6 no speech, 7 no match, 11 disconnected by a restart.
 * iOS: 203 and 1110, no speech. The library's message starts with the number.
 */
const END_OF_UTTERANCE_PATTERN = /^(6|7|11|203|1110)\//;

function recognizeUtterance({
  language,
  signal,
  onTranscript,
  onLevel,
}: RecognitionOptions): Promise<void> {
  let finalResultTimer: ReturnType<typeof setTimeout> | undefined;
  let stopRecognizer: () => void;

  return new Promise<void>((resolve, reject) => {
    function handleResults({ value }: SpeechResultsEvent): void {
      // Some recognizers send an empty result after the text.
      if (value?.[0]) onTranscript(value[0]);
    }

    function handleError({ error }: SpeechErrorEvent): void {
      if (signal.aborted || END_OF_UTTERANCE_PATTERN.test(error?.message ?? '')) resolve();
      else reject(new VoiceError(ERROR_CODES[error?.code ?? ''] ?? 'recognition_failed'));
    }

    Voice.onSpeechVolumeChanged = ({ value = 0 }) =>
      onLevel(Math.min(1, Math.max(0, value / MAX_VOLUME)));
    Voice.onSpeechError = handleError;
    if (Platform.OS === 'ios') {
      Voice.onSpeechResults = handleResults;
      Voice.onSpeechEnd = () => resolve();
    } else {
      // On Android `onSpeechEnd` precedes the final result.
      Voice.onSpeechPartialResults = handleResults;
      Voice.onSpeechResults = (event) => {
        handleResults(event);
        resolve();
      };
    }

    stopRecognizer = () => {
      finalResultTimer = setTimeout(resolve, FINAL_RESULT_TIMEOUT_MS);
      Voice.stop().catch(reject);
    };
    signal.addEventListener('abort', stopRecognizer);
    Voice.start(DICTATION_LOCALES[language]).catch(reject);
  }).finally(() => {
    clearTimeout(finalResultTimer);
    signal.removeEventListener('abort', stopRecognizer);
    // The library binds the handlers above only at the first `start` after `destroy`.
    return Voice.destroy();
  });
}

async function requestAccess(): Promise<void> {
  const isGranted =
    (await getRecordingPermissionsAsync()).granted ||
    (await requestRecordingPermissionsAsync()).granted;
  if (!isGranted) throw new VoiceError('permission_denied');
  // iOS prompts for speech recognition here; Android checks that a recognizer is installed.
  if (!(await Voice.isAvailable())) {
    throw new VoiceError(Platform.OS === 'ios' ? 'permission_denied' : 'recognition_failed');
  }
}

export const nativeDictation: DictationService = {
  requestAccess,
  recognizeUtterance,
};
