import {
  type AudioSource,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { AudioCue, AudioSession } from './voice-services';

const KEEP_AWAKE_TAG = 'voice';
/** A cue lasts 200 ms; the remainder covers the player's start. */
const CUE_PLAYBACK_MS = 350;

const CUE_SOURCES: Record<AudioCue, AudioSource> = {
  listeningStart: require('../../../assets/sounds/listening-start.wav'),
  listeningEnd: require('../../../assets/sounds/listening-end.wav'),
};

/** `allSettled` ignores calls that the system refuses in the background; speech works without them. */
export const nativeAudioSession: AudioSession = {
  async activate() {
    // Dictation changes the category, so it is set before each use. It overrides the iOS silent switch.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    // Locking the screen would suspend a long answer.
    await Promise.allSettled([setIsAudioActiveAsync(true), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
  },

  async deactivate() {
    await Promise.allSettled([setIsAudioActiveAsync(false), deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  },

  async playCue(cue) {
    const player = createAudioPlayer(CUE_SOURCES[cue], { keepAudioSessionActive: true });
    try {
      player.play();
      await new Promise((resolve) => setTimeout(resolve, CUE_PLAYBACK_MS));
    } finally {
      player.release();
    }
  },
};
