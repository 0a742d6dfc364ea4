import type { Auth } from 'firebase/auth';

import { deviceSpeech } from './device-speech';
import { nativeAudioSession } from './native-audio-session';
import { nativeDictation } from './native-dictation';
import type { CompanionService, VoiceServices } from './voice-services';
import { companionModule } from '../../../modules/companion';

/** Native code gets the refresh token because it must issue ID tokens while JavaScript is not running. */
function createNativeCompanion(auth: Auth): CompanionService {
  return {
    async setSession(session) {
      await auth.authStateReady();
      const refreshToken = auth.currentUser?.refreshToken;
      const credentials = { session, refreshToken, firebaseApiKey: auth.config.apiKey };
      const isSignedIn = session !== null && session.uid === auth.currentUser?.uid;
      await companionModule?.setCredentials(isSignedIn ? JSON.stringify(credentials) : null);
    },
  };
}

export function createNativeVoiceServices(auth: Auth): VoiceServices {
  return {
    dictation: nativeDictation,
    speech: deviceSpeech,
    audioSession: nativeAudioSession,
    companion: createNativeCompanion(auth),
  };
}
