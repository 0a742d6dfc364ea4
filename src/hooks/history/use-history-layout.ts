import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';

import { MIN_TABLET_WIDTH } from '@/constants/layout';

const PANEL_WIDTH = { min: 280, max: 360, drawerShare: 0.85, columnShare: 0.32 };

const useIsColumnExpanded = create<boolean>(() => true);

interface HistoryLayout {
  /** History is a column beside the chat, not a drawer over it. */
  isTablet: boolean;
  isColumnVisible: boolean;
  panelWidth: number;
}

export function toggleHistoryColumn(): void {
  useIsColumnExpanded.setState((isExpanded) => !isExpanded);
}

export function useHistoryLayout(): HistoryLayout {
  const { width } = useWindowDimensions();
  const isColumnExpanded = useIsColumnExpanded();
  const isTablet = width >= MIN_TABLET_WIDTH;
  const share = isTablet ? PANEL_WIDTH.columnShare : PANEL_WIDTH.drawerShare;
  return {
    isTablet,
    isColumnVisible: isTablet && isColumnExpanded,
    panelWidth: Math.min(PANEL_WIDTH.max, Math.max(PANEL_WIDTH.min, Math.round(width * share))),
  };
}
