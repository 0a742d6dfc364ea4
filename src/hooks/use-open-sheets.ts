import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

export function useRegisterSheet(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isOpen]);
}

export function useIsAnySheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

export function isAnySheetOpen(): boolean {
  return useOpenSheetCount.getState() > 0;
}
