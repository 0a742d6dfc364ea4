import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSessionRepository, type Session } from '@/storage/session-repository';
import {
  type Account,
  CREATE_ACCOUNT,
  GET_ACCOUNT,
  GRANT_CONSENTS,
  type IdentityProvider,
} from '@contracts/account';
import { CONSENT_VERSIONS, type ConsentType } from '@contracts/consents';

import type { CoreRuntime } from '../core-runtime';

export interface SessionService {
  store: StoreApi<{ session: Session | null }>;
  /** Restores the stored session without a network call. */
  loadSession: () => Promise<void>;
  /** Calls `listener` when an account signs in or is restored, and with null when it signs out. */
  subscribeToUid: (listener: (uid: string | null) => void) => void;
  /** Resolves without a session when the user cancels. */
  signIn: (provider: IdentityProvider) => Promise<void>;
  signOut: () => Promise<void>;
  refreshAccount: () => Promise<void>;
  /** Applies account data that the server returned. */
  updateAccount: (fields: Partial<Account>) => void;
  grantConsents: (types: readonly ConsentType[]) => Promise<void>;
  declineConsents: () => void;
}

export function createSessionService({
  services,
  storage,
  api,
  settings,
}: Pick<CoreRuntime, 'services' | 'storage' | 'api' | 'settings'>): SessionService {
  const repository = createSessionRepository(storage);
  const store = createStore<{ session: Session | null }>(() => ({ session: null }));

  function setSession(session: Session | null): void {
    store.setState({ session });
    (session ? repository.write(session) : repository.remove()).catch(
      services.crashReporter.reportError,
    );
  }

  function updateSession(getFields: (session: Session) => Partial<Session>): void {
    const { session } = store.getState();
    if (session) setSession({ ...session, ...getFields(session) });
  }

  function updateAccount(fields: Partial<Account>): void {
    updateSession(({ account }) => {
      // A response may arrive after another account has signed in.
      const isOtherAccount = fields.user && fields.user.id !== account.user.id;
      return isOtherAccount ? {} : { account: { ...account, ...fields } };
    });
  }

  return {
    store,
    updateAccount,
    async loadSession() {
      store.setState({ session: await repository.read() });
      services.auth.subscribeToSignOut(() => setSession(null));
    },
    subscribeToUid(listener) {
      store.subscribe(({ session }, previousState) => {
        if (session?.uid !== previousState.session?.uid) listener(session?.uid ?? null);
      });
    },
    async signIn(provider) {
      const credential = await services.identity.requestCredential(provider, api);
      if (!credential) return;
      const uid = await services.auth.signIn(credential);
      const account = await api.callEndpoint(CREATE_ACCOUNT, {
        ageConfirmed: true,
        uiLanguage: settings.getUiLanguage(),
      });
      setSession({ uid, account, hasDeclinedConsent: false });
    },
    async signOut() {
      await services.auth.signOut();
      setSession(null);
    },
    async refreshAccount() {
      updateAccount(await api.callEndpoint(GET_ACCOUNT, {}));
    },
    async grantConsents(types) {
      const versions = Object.fromEntries(types.map((type) => [type, CONSENT_VERSIONS[type]]));
      const account = await api.callEndpoint(GRANT_CONSENTS, { versions });
      updateSession(() => ({ account, hasDeclinedConsent: false }));
    },
    declineConsents: () => updateSession(() => ({ hasDeclinedConsent: true })),
  };
}
