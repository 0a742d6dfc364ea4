import { createStore, type StoreApi } from 'zustand/vanilla';

import { isCrisisMessage } from '@contracts/crisis/is-crisis-message';
import type { SpeechSegment } from '@contracts/speech-text';

import type { CoreRuntime } from '../core-runtime';
import { getDictationLanguage } from './dictation-language';
import type { SpeechPlayer } from './speech-player';
import { createSpokenConversation, type SpokenConversation } from './spoken-conversation';
import { type PromptKey, translatePrompt } from './spoken-prompts';
import type { Transcriber } from './transcriber';
import { classifyVoiceError, VoiceError, type VoiceErrorCode } from './voice-error';
import type { HistoryService } from '../history/history-service';

const SILENCE_TIMEOUTS = { initialTimeoutMs: 8_000, pauseTimeoutMs: 2_000 };

export type CarModePhase = 'idle' | 'listening' | 'asking' | 'speaking';

export interface CarModeState {
  phase: CarModePhase;
  /** Null while Car mode is closed. */
  conversation: SpokenConversation | null;
  lastAnswer: SpeechSegment | null;
  errorCode: VoiceErrorCode | null;
  isCrisis: boolean;
  hasSpokenDisclaimer: boolean;
}

export interface CarMode {
  store: StoreApi<CarModeState>;
  openCarMode: (isTemporary: boolean) => void;
  closeCarMode: () => void;
  askQuestion: () => Promise<void>;
  repeatAnswer: () => Promise<void>;
  stopTurn: () => void;
  /** Sign-out removes the screen, so its explanation is spoken after Car mode has closed. */
  announceSignOut: () => Promise<void>;
}

const CLOSED_STATE: CarModeState = {
  phase: 'idle',
  conversation: null,
  lastAnswer: null,
  errorCode: null,
  isCrisis: false,
  hasSpokenDisclaimer: false,
};

export function createCarMode(
  core: CoreRuntime,
  history: HistoryService,
  transcriber: Transcriber,
  player: SpeechPlayer,
): CarMode {
  const store = createStore(() => CLOSED_STATE);
  let turnController = new AbortController();

  async function speakSegment(segment: SpeechSegment, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    store.setState({ phase: 'speaking' });
    await player.playSpeech({ id: 'car-mode', language: segment.language, segments: [segment] });
  }

  async function speakPrompt(key: PromptKey, signal: AbortSignal): Promise<void> {
    await speakSegment(await translatePrompt(core, key), signal);
  }

  async function speakLastAnswer(signal: AbortSignal): Promise<void> {
    const { lastAnswer, hasSpokenDisclaimer } = store.getState();
    if (!hasSpokenDisclaimer) await speakPrompt('common.disclaimer', signal);
    if (signal.aborted || !lastAnswer) return;
    store.setState({ hasSpokenDisclaimer: true });
    await speakSegment(lastAnswer, signal);
  }

  async function answerQuestion(question: string, signal: AbortSignal): Promise<void> {
    if (question === '') throw new VoiceError('no_speech');
    if (isCrisisMessage(question)) {
      store.setState({ isCrisis: true });
      await speakPrompt('help.spoken', signal);
    }
    const { conversation } = store.getState();
    if (signal.aborted || !conversation) return;
    store.setState({ phase: 'asking' });
    const lastAnswer = await conversation.requestSpokenAnswer(question, signal);
    if (signal.aborted) return;
    store.setState({ lastAnswer });
    await speakLastAnswer(signal);
  }

  async function listenAndAnswer(signal: AbortSignal): Promise<void> {
    store.setState({ phase: 'listening' });
    const voices = await player.listVoices(getDictationLanguage(core.settings));
    if (signal.aborted) return;
    // An answer that cannot be spoken would only cost credits.
    if (voices.length === 0) throw new VoiceError('voice_missing');
    const question = await transcriber.transcribeSpeech(SILENCE_TIMEOUTS);
    if (!signal.aborted) await answerQuestion(question, signal);
  }

  async function explainError(error: unknown, signal: AbortSignal): Promise<void> {
    const errorCode = classifyVoiceError(error, 'answer_failed', core.services.crashReporter);
    store.setState({ errorCode });
    // If the synthesizer itself has failed, the sentence is still on screen.
    await Promise.allSettled([speakPrompt(`voice.errors.${errorCode}`, signal)]);
  }

  function stopTurn(): void {
    turnController.abort();
    if (store.getState().phase === 'listening') transcriber.stopRecording();
    player.stopSpeech();
    store.setState({ phase: 'idle' });
  }

  async function runTurn(performTurn: (signal: AbortSignal) => Promise<void>): Promise<void> {
    stopTurn();
    turnController = new AbortController();
    const { signal } = turnController;
    store.setState({ errorCode: null });
    try {
      await performTurn(signal);
    } catch (error) {
      if (!signal.aborted) await explainError(error, signal);
    }
    if (!signal.aborted) store.setState({ phase: 'idle' });
  }

  function closeCarMode(): void {
    if (!store.getState().conversation) return;
    stopTurn();
    store.setState(CLOSED_STATE);
  }

  return {
    store,
    openCarMode(isTemporary) {
      stopTurn();
      store.setState({
        ...CLOSED_STATE,
        conversation: createSpokenConversation(core, history, isTemporary),
      });
    },
    closeCarMode,
    askQuestion: () => runTurn(listenAndAnswer),
    repeatAnswer: () => runTurn(speakLastAnswer),
    stopTurn,
    async announceSignOut() {
      if (!store.getState().conversation) return;
      closeCarMode();
      await runTurn((signal) => speakPrompt('voice.errors.unauthenticated', signal));
    },
  };
}
