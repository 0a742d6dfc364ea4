import type { VoiceServices } from '@/services/voice/voice-services';

// SEAM
export function createDevelopmentVoiceServices(): VoiceServices {
  return {};
}
