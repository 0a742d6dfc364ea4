import { deviceSpeech } from '@/services/voice/device-speech';
import type { VoiceServices } from '@/services/voice/voice-services';

import { IS_BROWSER } from '../development-host';
import { createBrowserSpeech } from './browser-speech';
import { createFakeDictation } from './fake-dictation';

async function ignoreCall(): Promise<void> {}

/** Expo Go and browsers have neither the dictation module nor the companion module. */
export function createDevelopmentVoiceServices(): VoiceServices {
  return {
    dictation: createFakeDictation(),
    speech: IS_BROWSER ? createBrowserSpeech() : deviceSpeech,
    audioSession: { activate: ignoreCall, deactivate: ignoreCall, playCue: ignoreCall },
    companion: { setSession: ignoreCall },
  };
}
