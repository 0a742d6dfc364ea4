import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { DictationState, DraftDictation } from '@/services/voice/draft-dictation';
import type { UiLanguage } from '@contracts/languages';

import { playLightHaptic } from '../haptics';
import { useRuntime } from '../use-runtime';
import { useSettings, useUiLanguage } from '../use-settings';

export function useDictationLanguage(): UiLanguage {
  const uiLanguage = useUiLanguage();
  return useSettings(({ dictationLanguage }) => dictationLanguage) ?? uiLanguage;
}

export function useDictation(): DictationState & Omit<DraftDictation, 'store'> {
  const { store, ...actions } = useRuntime().voice.dictation;
  return {
    ...useStore(store),
    ...actions,
    startDictation() {
      playLightHaptic();
      Keyboard.dismiss();
      return actions.startDictation();
    },
  };
}
