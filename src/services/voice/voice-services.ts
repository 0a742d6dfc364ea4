import type { UiLanguage } from '@contracts/languages';
import type { School } from '@contracts/sources';

export interface RecognitionOptions {
  language: UiLanguage;
  /** Ends the recording. The final transcript may still follow. */
  signal: AbortSignal;
  /** Receives the whole utterance so far. */
  onTranscript: (transcript: string) => void;
  /** Receives the input level, from 0 to 1. */
  onLevel: (level: number) => void;
}

export interface DictationService {
  /** Prompts if necessary. Rejects with a `VoiceError` if dictation cannot start. */
  requestAccess: () => Promise<void>;
  /** Resolves when the recognizer ends, which it may do at any pause. Rejects with a `VoiceError`. */
  recognizeUtterance: (options: RecognitionOptions) => Promise<void>;
}

export interface DeviceVoice {
  id: string;
  /** Null on Android, where voices have only technical names. */
  name: string | null;
  /** A bare ISO 639 code. */
  language: string;
  region: string | null;
  isEnhanced: boolean;
}

export interface Utterance {
  text: string;
  language: string;
  /** Undefined selects the device's default voice for `language`. */
  voiceId?: string;
}

export interface SpeechService {
  listVoices: () => Promise<DeviceVoice[]>;
  /** Resolves at the end of the utterance, or as soon as `signal` aborts. Rejects with a `VoiceError`. */
  speakUtterance: (utterance: Utterance, signal: AbortSignal) => Promise<void>;
}

export type AudioCue = 'listeningStart' | 'listeningEnd';

export interface AudioSession {
  activate: () => Promise<void>;
  deactivate: () => Promise<void>;
  /** Resolves when the cue has ended. */
  playCue: (cue: AudioCue) => Promise<void>;
}

export interface CompanionSettings {
  uid: string;
  functionsBaseUrl: string;
  uiLanguage: UiLanguage;
  dictationLocale: string;
  voiceId: string | null;
  school: School | null;
}

/** The native code that serves the watch and CarPlay. */
export interface CompanionService {
  /** Null signs them out. */
  setSession: (settings: CompanionSettings | null) => Promise<void>;
}

export interface VoiceServices {
  dictation: DictationService;
  speech: SpeechService;
  audioSession: AudioSession;
  companion: CompanionService;
}
