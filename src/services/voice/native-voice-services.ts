import type { Auth } from 'firebase/auth';

import type { VoiceServices } from './voice-services';

// SEAM: dictation, speech and companion.
export function createNativeVoiceServices(_auth: Auth): VoiceServices {
  return {};
}
