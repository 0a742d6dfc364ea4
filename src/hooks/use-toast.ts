import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** How long a toast offers its action. */
export const TOAST_DURATION_MS = 6_000;
const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 60;

interface Toast {
  id: number;
  message: string;
  durationMs: number;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let toastCount = 0;

export function showToast(message: string, action?: Toast['action']): void {
  const durationMs = action
    ? TOAST_DURATION_MS
    : BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
  toastCount += 1;
  useToastStore.setState({ toast: { id: toastCount, message, action, durationMs } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
