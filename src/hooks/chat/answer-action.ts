import type { IconName } from '@/constants/icons';

/** An entry of an answer's footer and of its long-press sheet. */
export interface AnswerAction {
  id: string;
  icon: IconName;
  label: string;
  isActive?: boolean;
  /** Confirms success: as a tick in the footer, as a toast after the sheet. */
  successMessage?: string;
  /** A rejection is shown as an error toast. */
  perform: () => void | Promise<void>;
}
