import { fetch } from 'expo/fetch';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';

import type { AppServices } from '@/services/app-services';
import { createFirebaseAuthService, initializePersistentAuth } from '@/services/auth/firebase-auth';
import { saveUiLanguage } from '@/services/auth/save-ui-language';
import { applyNativeTheme } from '@/services/device/color-scheme';
import { createNetInfoMonitor } from '@/services/device/connectivity';
import { applyNativeDirection } from '@/services/device/layout-direction';
import { moveNativeScreenReaderFocus } from '@/services/device/screen-reader';
import { shareNativeText } from '@/services/device/share-text';
import { createFirestoreHistory } from '@/services/history/firestore-history';

import { getFunctionsBaseUrl, PORTS, PROJECT_ID } from '../addresses';
import { developmentFilePicker } from './attachments/development-file-picker';
import { createFakeBilling } from './billing/fake-billing';
import { browserConnectivityMonitor, shareBrowserText } from './browser-services';
import { DEVELOPMENT_HOST, IS_BROWSER } from './development-host';
import { developmentIdentity } from './identity/development-identity';
import { developmentFileSharing } from './privacy/development-file-sharing';
import { createDevelopmentVoiceServices } from './voice/development-voice-services';

export function createDevelopmentServices(): AppServices {
  const firebaseApp = initializeApp({ apiKey: 'development', projectId: PROJECT_ID });
  const firebaseAuth = IS_BROWSER
    ? initializeAuth(firebaseApp, { persistence: browserLocalPersistence })
    : initializePersistentAuth(firebaseApp);
  const firestore = getFirestore(firebaseApp);
  connectAuthEmulator(firebaseAuth, `http://${DEVELOPMENT_HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, DEVELOPMENT_HOST, PORTS.firestore);

  return {
    functionsBaseUrl: getFunctionsBaseUrl(DEVELOPMENT_HOST),
    fetch,
    auth: createFirebaseAuthService(firebaseAuth),
    remoteHistory: createFirestoreHistory(firestore),
    identity: developmentIdentity,
    billing: createFakeBilling(),
    crashReporter: { reportError: console.error },
    connectivityMonitor: IS_BROWSER ? browserConnectivityMonitor : createNetInfoMonitor(),
    filePicker: developmentFilePicker,
    fileSharing: developmentFileSharing,
    voice: createDevelopmentVoiceServices(),
    saveUiLanguage: (uid, uiLanguage) => saveUiLanguage(firestore, uid, uiLanguage),
    shareText: IS_BROWSER ? shareBrowserText : shareNativeText,
    // In a browser, BrowserFrame applies the direction and the theme.
    applyDirection: IS_BROWSER ? () => Promise.resolve() : applyNativeDirection,
    applyTheme: IS_BROWSER ? () => {} : applyNativeTheme,
    moveScreenReaderFocus: IS_BROWSER ? () => {} : moveNativeScreenReaderFocus,
  };
}
