import { AppState } from 'react-native';

import { createAudioLock } from './audio-lock';
import { type CarMode, createCarMode } from './car-mode';
import { startCompanionSync } from './companion-sync';
import { createDraftDictation, type DraftDictation } from './draft-dictation';
import { createSpeechPlayer, type SpeechPlayer } from './speech-player';
import { createTranscriber, type Transcriber } from './transcriber';
import type { ChatEngine } from '../chat/chat-engine';
import type { CoreRuntime } from '../core-runtime';
import type { HistoryService } from '../history/history-service';

export interface VoiceRuntime {
  transcriber: Transcriber;
  player: SpeechPlayer;
  dictation: DraftDictation;
  carMode: CarMode;
}

export function createVoiceRuntime(
  core: CoreRuntime,
  chat: ChatEngine,
  history: HistoryService,
): VoiceRuntime {
  const audioLock = createAudioLock(core.services.voice.audioSession);
  const transcriber = createTranscriber(core, audioLock);
  const player = createSpeechPlayer(core, audioLock);
  const dictation = createDraftDictation(core, chat, transcriber);
  const carMode = createCarMode(core, history, transcriber, player);

  startCompanionSync(core);
  chat.store.subscribe(({ conversationId }, previousState) => {
    if (conversationId !== previousState.conversationId) player.stopSpeech();
  });
  core.session.subscribeToUid((uid) => {
    if (uid) return;
    void dictation.discardDictation();
    void carMode.announceSignOut();
  });
  AppState.addEventListener('change', (appState) => {
    // Android's permission prompt also counts as the background, before the recording starts.
    if (appState !== 'background' || !transcriber.store.getState().isRecording) return;
    void dictation.interruptDictation();
    carMode.stopTurn();
  });

  return { transcriber, player, dictation, carMode };
}
