import { fetch } from 'expo/fetch';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore/lite';

import type { AppServices } from '@/services/app-services';
import { deviceFilePicker } from '@/services/attachments/device-file-picker';
import { createBrowserIdentity } from '@/services/auth/browser-identity';
import { createFirebaseAuthService, initializePersistentAuth } from '@/services/auth/firebase-auth';
import { saveUiLanguage } from '@/services/auth/save-ui-language';
import { createStoreBilling } from '@/services/billing/store-billing';
import { startBugsnag } from '@/services/crash-reports/bugsnag';
import { applyNativeTheme } from '@/services/device/color-scheme';
import { createNetInfoMonitor } from '@/services/device/connectivity';
import { applyNativeDirection } from '@/services/device/layout-direction';
import { moveNativeScreenReaderFocus } from '@/services/device/screen-reader';
import { shareNativeText } from '@/services/device/share-text';
import { createFirestoreHistory } from '@/services/history/firestore-history';
import { deviceFileSharing } from '@/services/privacy/device-file-sharing';
import { createNativeVoiceServices } from '@/services/voice/native-voice-services';

import { readProductionConfig } from './production-config';

export function createProductionServices(): AppServices {
  const config = readProductionConfig();
  const functionsBaseUrl = config.EXPO_PUBLIC_FUNCTIONS_BASE_URL;
  // Configuring NetInfo drops its listeners, and Bugsnag adds one, so NetInfo comes first.
  const connectivityMonitor = createNetInfoMonitor();
  const crashReporter = startBugsnag(config.EXPO_PUBLIC_BUGSNAG_API_KEY);
  const firebaseApp = initializeApp({
    apiKey: config.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: config.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  const firebaseAuth = initializePersistentAuth(firebaseApp);
  const firestore = getFirestore(firebaseApp);

  return {
    functionsBaseUrl,
    fetch,
    auth: createFirebaseAuthService(firebaseAuth),
    remoteHistory: createFirestoreHistory(firestore),
    identity: createBrowserIdentity(),
    billing: createStoreBilling(),
    crashReporter,
    connectivityMonitor,
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    voice: createNativeVoiceServices(firebaseAuth),
    saveUiLanguage: (uid, uiLanguage) => saveUiLanguage(firestore, uid, uiLanguage),
    shareText: shareNativeText,
    applyDirection: applyNativeDirection,
    applyTheme: applyNativeTheme,
    moveScreenReaderFocus: moveNativeScreenReaderFocus,
  };
}
