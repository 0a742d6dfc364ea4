import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreRuntime } from '../core-runtime';
import type { AudioLock } from './audio-lock';
import { getDictationLanguage } from './dictation-language';

interface TranscriptionOptions {
  /** The silence that ends the recording before the first word. */
  initialTimeoutMs: number;
  /** The silence that ends the recording after a word. */
  pauseTimeoutMs: number;
  onTranscript?: (transcript: string) => void;
}

interface TranscriberState {
  /** False during a permission prompt. */
  isRecording: boolean;
  level: number;
}

export interface Transcriber {
  store: StoreApi<TranscriberState>;
  /** Resolves to the transcript after a timeout or `stopRecording`. Rejects with a `VoiceError`. */
  transcribeSpeech: (options: TranscriptionOptions) => Promise<string>;
  stopRecording: () => void;
}

const IDLE_STATE: TranscriberState = { isRecording: false, level: 0 };

export function appendText(text: string, addition: string): string {
  const needsSpace = /\S$/.test(text) && addition !== '';
  return needsSpace ? `${text} ${addition}` : text + addition;
}

export function createTranscriber(
  { services, settings }: CoreRuntime,
  audioLock: AudioLock,
): Transcriber {
  const { dictation, audioSession } = services.voice;
  const store = createStore(() => IDLE_STATE);

  /** A recognizer ends at the first pause, so it is restarted until `signal` aborts. */
  async function recordUtterances(
    options: TranscriptionOptions,
    signal: AbortSignal,
  ): Promise<string> {
    let transcript = '';
    let silenceTimer = setTimeout(stopAtSilence, options.initialTimeoutMs);

    function updateTranscript(text: string): void {
      if (text === transcript) return;
      transcript = text;
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(stopAtSilence, options.pauseTimeoutMs);
      options.onTranscript?.(transcript);
    }

    function stopAtSilence(): void {
      // After an abort, the lock's current task may already be the next one.
      if (!signal.aborted) audioLock.abortCurrentTask();
    }

    store.setState({ isRecording: true });
    try {
      while (!signal.aborted) {
        const earlierText = transcript;
        await dictation.recognizeUtterance({
          language: getDictationLanguage(settings),
          signal,
          onTranscript: (text) => updateTranscript(appendText(earlierText, text.trim())),
          onLevel: (level) => store.setState({ level }),
        });
      }
      return transcript;
    } finally {
      clearTimeout(silenceTimer);
      store.setState(IDLE_STATE);
    }
  }

  return {
    store,
    transcribeSpeech: (options) =>
      audioLock.runExclusively(async (signal) => {
        await dictation.requestAccess();
        await audioSession.playCue('listeningStart');
        const transcript = await recordUtterances(options, signal);
        await audioSession.playCue('listeningEnd');
        return transcript;
      }),
    stopRecording: audioLock.abortCurrentTask,
  };
}
