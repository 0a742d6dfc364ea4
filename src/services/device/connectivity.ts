import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state and with each change. */
  subscribe: (listener: (isOnline: boolean) => void) => void;
}

export function createNetInfoMonitor(): ConnectivityMonitor {
  // The reachability check would contact a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happened in the background, and a stale offline state blocks every request.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
