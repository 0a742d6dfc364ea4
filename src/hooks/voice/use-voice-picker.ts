import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DeviceVoice } from '@/services/voice/voice-services';

import { useRuntime } from '../use-runtime';
import { useSettings, useUiLanguage, useUpdateSettings } from '../use-settings';
import { useIsPlaying, usePlaySpeech } from './use-speech-playback';

const SAMPLE_PLAYBACK_ID = 'voice-sample';

interface VoicePicker {
  voicesQuery: UseQueryResult<DeviceVoice[]>;
  /** Null for the device's default, which also replaces a voice that is no longer listed. */
  selectedVoiceId: string | null;
  isSamplePlaying: boolean;
  /** Stores the voice and plays a sample with it. */
  selectVoice: (voiceId: string | null) => void;
}

export function useVoicePicker(): VoicePicker {
  const { t } = useTranslation();
  const { player } = useRuntime().voice;
  const language = useUiLanguage();
  const storedVoiceId = useSettings(({ voiceId }) => voiceId);
  const updateSettings = useUpdateSettings();
  const playSpeech = usePlaySpeech();
  const isSamplePlaying = useIsPlaying(SAMPLE_PLAYBACK_ID);
  const voicesQuery = useQuery({
    queryKey: ['voices', language],
    queryFn: () => player.listVoices(language),
  });

  return {
    voicesQuery,
    selectedVoiceId: voicesQuery.data?.find(({ id }) => id === storedVoiceId)?.id ?? null,
    isSamplePlaying,
    selectVoice(voiceId) {
      void updateSettings({ voiceId });
      playSpeech({
        id: SAMPLE_PLAYBACK_ID,
        language,
        segments: [{ text: t('voice.picker.sample'), language }],
      });
    },
  };
}
