import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechSegment } from '@contracts/speech-text';

import type { CoreRuntime } from '../core-runtime';
import type { AudioLock } from './audio-lock';
import { createUtterances, findVoices } from './utterances';
import { VoiceError } from './voice-error';
import type { DeviceVoice } from './voice-services';

export interface Playback {
  /** Tells a control whether its text is the one being spoken. */
  id: string;
  /** The language that must have a voice. */
  language: string;
  segments: SpeechSegment[];
}

export interface SpeechPlayer {
  store: StoreApi<{ playback: Playback | null }>;
  /** Resolves when the speech ends or is stopped. Rejects with a `VoiceError`. */
  playSpeech: (playback: Playback) => Promise<void>;
  stopSpeech: () => void;
  listVoices: (language: string) => Promise<DeviceVoice[]>;
}

export function createSpeechPlayer(
  { services, settings }: CoreRuntime,
  audioLock: AudioLock,
): SpeechPlayer {
  const { speech } = services.voice;
  const store = createStore<{ playback: Playback | null }>(() => ({ playback: null }));

  async function speakSegments(
    { language, segments }: Playback,
    signal: AbortSignal,
  ): Promise<void> {
    // Voices can be installed and removed while the app runs, and iOS throws on an unknown ID.
    const voices = await speech.listVoices();
    if (findVoices(voices, language).length === 0) throw new VoiceError('voice_missing');
    for (const utterance of createUtterances(segments, voices, settings.store.getState().voiceId)) {
      if (signal.aborted) return;
      await speech.speakUtterance(utterance, signal);
    }
  }

  return {
    store,
    async playSpeech(playback) {
      store.setState({ playback });
      try {
        await audioLock.runExclusively((signal) => speakSegments(playback, signal));
      } finally {
        if (store.getState().playback === playback) store.setState({ playback: null });
      }
    },
    stopSpeech() {
      if (store.getState().playback) audioLock.abortCurrentTask();
    },
    listVoices: async (language) => findVoices(await speech.listVoices(), language),
  };
}
