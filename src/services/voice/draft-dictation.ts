import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChatEngine } from '../chat/chat-engine';
import type { CoreRuntime } from '../core-runtime';
import { appendText, type Transcriber } from './transcriber';
import { classifyVoiceError, type VoiceErrorCode } from './voice-error';

const SILENCE_TIMEOUT_MS = 20_000;

export interface DictationState {
  isOpen: boolean;
  /** True while the recognizer's final result is awaited. */
  isStopping: boolean;
  transcript: string;
  errorCode: VoiceErrorCode | null;
}

/** Dictation into the chat's draft. It never sends the draft. */
export interface DraftDictation {
  store: StoreApi<DictationState>;
  startDictation: () => Promise<void>;
  /** Keeps the transcript and records again, after an error or a change of language. */
  resumeDictation: () => Promise<void>;
  /** Appends the transcript to the draft. */
  finishDictation: () => Promise<void>;
  /** As `finishDictation`, but without awaiting the final result, because the app is being suspended. */
  interruptDictation: () => Promise<void>;
  discardDictation: () => Promise<void>;
}

export function createDraftDictation(
  { services }: CoreRuntime,
  chat: ChatEngine,
  transcriber: Transcriber,
): DraftDictation {
  const store = createStore<DictationState>(() => ({
    isOpen: false,
    isStopping: false,
    transcript: '',
    errorCode: null,
  }));
  let recording: Promise<void> | null = null;

  function appendToDraft(): void {
    const { isOpen, transcript } = store.getState();
    if (isOpen) chat.setDraft(appendText(chat.store.getState().draft, transcript));
    store.setState({ isOpen: false });
  }

  async function recordSpeech(): Promise<void> {
    const earlierText = store.getState().transcript;
    store.setState({ errorCode: null });
    try {
      await transcriber.transcribeSpeech({
        initialTimeoutMs: SILENCE_TIMEOUT_MS,
        pauseTimeoutMs: SILENCE_TIMEOUT_MS,
        onTranscript: (text) => store.setState({ transcript: appendText(earlierText, text) }),
      });
      if (!store.getState().isStopping) appendToDraft();
    } catch (error) {
      store.setState({
        errorCode: classifyVoiceError(error, 'recognition_failed', services.crashReporter),
      });
    }
    recording = null;
    store.setState({ isStopping: false });
  }

  async function stopRecording(): Promise<void> {
    if (!recording) return;
    store.setState({ isStopping: true });
    transcriber.stopRecording();
    await recording;
  }

  return {
    store,
    async startDictation() {
      await stopRecording();
      store.setState({ isOpen: true, transcript: '' });
      recording ??= recordSpeech();
    },
    async resumeDictation() {
      await stopRecording();
      if (store.getState().isOpen) recording ??= recordSpeech();
    },
    async finishDictation() {
      // A pending `resumeDictation` starts another recording as soon as the first has stopped.
      while (recording) await stopRecording();
      appendToDraft();
    },
    async interruptDictation() {
      appendToDraft();
      await stopRecording();
    },
    async discardDictation() {
      store.setState({ isOpen: false });
      await stopRecording();
    },
  };
}
