import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/hooks/use-toast';
import type { ConnectivityMonitor } from '@/services/device/connectivity';

/** NetInfo's web build listens to `navigator.connection`, which misses the browser's offline mode. */
export const browserConnectivityMonitor: ConnectivityMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
  },
};

/** A desktop browser has no share sheet. */
export async function shareBrowserText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast('Browser preview: the shared text is on the clipboard.');
}
