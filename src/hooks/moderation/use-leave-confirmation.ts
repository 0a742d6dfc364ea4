import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

export interface DiscardConfirmation {
  isOpen: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

/** Holds back the back button, the back gesture and Android's back key while `hasUnsentText`. */
export function useLeaveConfirmation(hasUnsentText: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsentText, ({ data }) => setPendingAction(data.action));
  return {
    isOpen: pendingAction !== null,
    onKeep: () => setPendingAction(null),
    onDiscard() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
