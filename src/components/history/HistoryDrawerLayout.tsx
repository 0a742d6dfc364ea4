import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

// SEAM: expo-router/drawer
export function HistoryDrawerLayout(): ReactNode {
  return <Slot />;
}
