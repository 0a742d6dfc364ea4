import { create } from 'zustand';

import type { IconName } from '@/constants/icons';

export interface StoreChoice {
  label: string;
  icon: IconName;
}

interface StorePrompt {
  isOpen: boolean;
  title: string;
  message: string;
  choices: StoreChoice[];
  /** Without an index, the prompt was dismissed. */
  closePrompt: (choiceIndex?: number) => void;
}

export const useStorePrompt = create<StorePrompt>(() => ({
  isOpen: false,
  title: '',
  message: '',
  choices: [],
  closePrompt: () => {},
}));

/** Shows the development store's sheet. Resolves with the choice, or undefined when it is dismissed. */
export function showStorePrompt<Choice extends StoreChoice>(
  title: string,
  message: string,
  choices: Choice[],
): Promise<Choice | undefined> {
  return new Promise((resolve) => {
    function closePrompt(choiceIndex?: number): void {
      useStorePrompt.setState({ isOpen: false });
      resolve(choiceIndex === undefined ? undefined : choices[choiceIndex]);
    }
    useStorePrompt.setState({ isOpen: true, title, message, choices, closePrompt });
  });
}
