import { AppState } from 'react-native';

import type { CoreRuntime } from './core-runtime';

/** Calls `synchronize` at launch, after sign-in, on foreground and on reconnect, if signed in and online. */
export function subscribeToSyncTriggers(
  { session, connectivity }: CoreRuntime,
  synchronize: () => void,
): void {
  function synchronizeIfPossible(): void {
    if (session.getSession() && connectivity.getState().isOnline) synchronize();
  }

  session.subscribeToUid(synchronizeIfPossible);
  connectivity.subscribe((state, previousState) => {
    if (state.isOnline !== previousState.isOnline) synchronizeIfPossible();
  });
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') synchronizeIfPossible();
  });
}
