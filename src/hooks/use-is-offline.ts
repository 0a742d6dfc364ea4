import { useStore } from 'zustand';

import { useRuntime } from './use-runtime';

export function useIsOffline(): boolean {
  return useStore(useRuntime().connectivity, ({ isOnline }) => isOnline === false);
}
