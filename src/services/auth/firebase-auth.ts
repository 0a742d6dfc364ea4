import { type FirebaseApp, FirebaseError } from 'firebase/app';
import {
  type Auth,
  getReactNativePersistence,
  initializeAuth,
  OAuthProvider,
  type Persistence,
  type ReactNativeAsyncStorage,
  signInWithCredential,
  signInWithCustomToken,
  type UserCredential,
} from 'firebase/auth';

import { deviceStore } from '@/storage/key-value-store';
import { AppError, type ErrorCode } from '@contracts/errors';
import type { SignInCredential } from '@contracts/sign-in';

import type { AuthService } from './auth-service';

declare module 'firebase/auth' {
  /** Exported by the React Native build, but missing from the default typings. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function initializePersistentAuth(app: FirebaseApp): Auth {
  return initializeAuth(app, { persistence: getReactNativePersistence(deviceStore) });
}

function throwAppError(error: unknown, fallbackCode: ErrorCode): never {
  if (!(error instanceof FirebaseError)) throw error;
  throw new AppError(
    error.code === 'auth/network-request-failed' ? 'network_unavailable' : fallbackCode,
    error.code,
  );
}

function exchangeCredential(auth: Auth, credential: SignInCredential): Promise<UserCredential> {
  if (credential.type === 'customToken') return signInWithCustomToken(auth, credential.customToken);
  const { providerId, idToken, rawNonce } = credential;
  return signInWithCredential(
    auth,
    new OAuthProvider(providerId).credential({ idToken, rawNonce }),
  );
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    async signIn(credential) {
      const { user } = await exchangeCredential(auth, credential).catch((error: unknown) =>
        throwAppError(error, 'sign_in_failed'),
      );
      return user.uid;
    },
    signOut: () => auth.signOut(),
    async getIdToken(forceRefresh) {
      await auth.authStateReady();
      if (!auth.currentUser) return null;
      return auth.currentUser
        .getIdToken(forceRefresh)
        .catch((error: unknown) => throwAppError(error, 'unauthenticated'));
    },
    subscribeToSignOut(listener) {
      auth.onAuthStateChanged((user) => {
        if (!user) listener();
      });
    },
  };
}
