import type { SignInCredential } from '@contracts/sign-in';

/** The Firebase session. */
export interface AuthService {
  /** Resolves to the Firebase uid. */
  signIn: (credential: SignInCredential) => Promise<string>;
  signOut: () => Promise<void>;
  /** Resolves to null when signed out. */
  getIdToken: (forceRefresh: boolean) => Promise<string | null>;
  /** Calls `listener` when no session is found at launch, and whenever one ends. */
  subscribeToSignOut: (listener: () => void) => void;
}
