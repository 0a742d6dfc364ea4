import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Playback } from '@/services/voice/speech-player';
import { classifyVoiceError } from '@/services/voice/voice-error';

import { useRuntime } from '../use-runtime';
import { showToast } from '../use-toast';

export function useIsPlaying(playbackId: string): boolean {
  return useStore(useRuntime().voice.player.store, ({ playback }) => playback?.id === playbackId);
}

/** Returns a function that speaks until the user leaves the screen, and explains a failure in a toast. */
export function usePlaySpeech(): (playback: Playback) => void {
  const { voice, services } = useRuntime();
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showFailure(error: unknown): void {
    const errorCode = classifyVoiceError(error, 'playback_failed', services.crashReporter);
    showToast(t(`voice.errors.${errorCode}`));
  }

  return (playback) => {
    // Not an effect, because a list unmounts the row of an answer that has scrolled out of view.
    const removeListener = navigation.addListener('blur', () => voice.player.stopSpeech());
    void voice.player.playSpeech(playback).catch(showFailure).finally(removeListener);
  };
}
