import { create } from 'zustand';

import type { Source } from '@contracts/sources';

export interface SourceSelection {
  source: Source;
  /** The language of the answer that cites the source. */
  language: string;
}

interface SourceSheetState {
  isOpen: boolean;
  /** Outlives `isOpen`, so that the sheet keeps its content while it slides out. */
  selection: SourceSelection | null;
}

export const useSourceSheet = create<SourceSheetState>(() => ({ isOpen: false, selection: null }));

export function openSourceSheet(source: Source, language: string): void {
  useSourceSheet.setState({ isOpen: true, selection: { source, language } });
}

export function closeSourceSheet(): void {
  useSourceSheet.setState({ isOpen: false });
}

export function resetSourceSheet(): void {
  useSourceSheet.setState(useSourceSheet.getInitialState());
}
