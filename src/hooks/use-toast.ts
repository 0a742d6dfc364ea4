import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const TOAST_DURATION_MS = 6_000;

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let toastCount = 0;

export function showToast(message: string, action?: Toast['action']): void {
  toastCount += 1;
  useToastStore.setState({ toast: { id: toastCount, message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
