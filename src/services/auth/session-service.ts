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
import { DELETE_ACCOUNT, WITHDRAW_CONSENT } from '@contracts/privacy';

import type { CoreRuntime } from '../core-runtime';

const SIGN_OUT_TIMEOUT_MS = 3_000;

export interface SessionService {
  store: StoreApi<{ session: Session | null }>;
  getSession: () => Session | null;
  /** Restores the stored session without a network call. */
  loadSession: () => Promise<void>;
  /** Calls `listener` when an account signs in or is restored, and with null when it signs out. */
  subscribeToUid: (listener: (uid: string | null) => void) => void;
  /** Resolves without a session when the user cancels. */
  signIn: (provider: IdentityProvider) => Promise<void>;
  signOut: () => Promise<void>;
  /** Registers work that needs the ID token. `signOut` waits for it up to `SIGN_OUT_TIMEOUT_MS`. */
  addSignOutTask: (task: () => Promise<void>) => void;
  refreshAccount: () => Promise<void>;
  /** Applies account data that the server returned. */
  updateAccount: (fields: Partial<Account>) => void;
  grantConsents: (types: readonly ConsentType[]) => Promise<void>;
  withdrawConsent: (type: ConsentType) => Promise<void>;
  declineConsents: () => void;
  /** Copies the device's UI language to the account, in the background. */
  synchronizeLanguage: () => void;
  deleteAccount: () => Promise<void>;
}

export function createSessionService({
  services,
  storage,
  api,
  settings,
}: Pick<CoreRuntime, 'services' | 'storage' | 'api' | 'settings'>): SessionService {
  const repository = createSessionRepository(storage);
  const store = createStore<{ session: Session | null }>(() => ({ session: null }));
  const signOutTasks: (() => Promise<void>)[] = [];
  let consentChangeCount = 0;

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

  function applyConsentChange(account: Account): void {
    consentChangeCount += 1;
    updateAccount(account);
  }

  function synchronizeLanguage(): void {
    const { session } = store.getState();
    const uiLanguage = settings.getUiLanguage();
    if (!session || session.account.user.uiLanguage === uiLanguage) return;
    updateAccount({ user: { ...session.account.user, uiLanguage } });
    // After a failed write, the next refresh finds the old language and writes again.
    services.saveUiLanguage(session.uid, uiLanguage).catch(() => {});
  }

  async function endSession(): Promise<void> {
    await services.auth.signOut();
    setSession(null);
  }

  return {
    store,
    getSession: () => store.getState().session,
    updateAccount,
    synchronizeLanguage,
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
      try {
        const account = await api.callEndpoint(CREATE_ACCOUNT, {
          ageConfirmed: true,
          uiLanguage: settings.getUiLanguage(),
        });
        setSession({ uid, account, hasDeclinedConsent: false });
      } catch (error) {
        // Welcome stays on screen, so no Firebase session may remain behind it.
        await endSession();
        throw error;
      }
    },
    async signOut() {
      await Promise.race([
        Promise.allSettled(signOutTasks.map((runTask) => runTask())),
        new Promise((resolve) => setTimeout(resolve, SIGN_OUT_TIMEOUT_MS)),
      ]);
      await endSession();
    },
    addSignOutTask: (task) => signOutTasks.push(task),
    async refreshAccount() {
      const initialChangeCount = consentChangeCount;
      const account = await api.callEndpoint(GET_ACCOUNT, {});
      // A slow response must not undo a consent that was granted or withdrawn meanwhile.
      if (consentChangeCount !== initialChangeCount) return;
      updateAccount(account);
      synchronizeLanguage();
    },
    async grantConsents(types) {
      const versions = Object.fromEntries(types.map((type) => [type, CONSENT_VERSIONS[type]]));
      applyConsentChange(await api.callEndpoint(GRANT_CONSENTS, { versions }));
      updateSession(() => ({ hasDeclinedConsent: false }));
    },
    async withdrawConsent(type) {
      applyConsentChange(await api.callEndpoint(WITHDRAW_CONSENT, { type }));
    },
    declineConsents: () => updateSession(() => ({ hasDeclinedConsent: true })),
    async deleteAccount() {
      await api.callEndpoint(DELETE_ACCOUNT, { isConfirmed: true });
      await endSession();
    },
  };
}
