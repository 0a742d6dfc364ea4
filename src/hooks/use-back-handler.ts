import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `isActive`. The handler that became active last is called. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
