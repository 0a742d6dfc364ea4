import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state and with each change. */
  subscribe: (listener: (isOnline: boolean) => void) => void;
}

export function createNetInfoMonitor(): ConnectivityMonitor {
  // The reachability check would contact a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
