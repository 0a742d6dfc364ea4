import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/hooks/use-toast';
import type { ConnectivityMonitor } from '@/services/device/connectivity';

import { FAKE_SERVICES_URL } from './development-host';

const PROBE_INTERVAL_MS = 1_000;

/** A computer without any network reports `onLine` as false, although it reaches its own servers. */
async function isBackendReachable(): Promise<boolean> {
  if (navigator.onLine) return true;
  const [probe] = await Promise.allSettled([
    fetch(`${FAKE_SERVICES_URL}/health`, { mode: 'no-cors' }),
  ]);
  return probe.status === 'fulfilled';
}

/** NetInfo's web build listens to `navigator.connection`, which misses the browser's offline mode. */
export const browserConnectivityMonitor: ConnectivityMonitor = {
  subscribe(listener) {
    const reportState = (): void => void isBackendReachable().then(listener);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    setInterval(reportState, PROBE_INTERVAL_MS);
    reportState();
  },
};

/** A desktop browser has no share sheet. */
export async function shareBrowserText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast('Browser preview: the shared text is on the clipboard.');
}
