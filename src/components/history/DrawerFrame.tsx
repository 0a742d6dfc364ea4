import { useDrawerStatus } from 'expo-router/drawer';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHistoryLayout } from '@/hooks/history/use-history-layout';

const CLOSE_ANIMATION_MS = 400;

interface DrawerFrameProps {
  isDragging: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Mounts `children` only while the drawer is on screen; a closed drawer would otherwise take focus. */
export function DrawerFrame({ isDragging, onClose, children }: DrawerFrameProps): ReactNode {
  const { isTablet } = useHistoryLayout();
  const isOpen = useDrawerStatus() === 'open';
  const isActive = isOpen || isDragging;
  const [isOnScreen, setIsOnScreen] = useState(isActive);
  if (isActive && !isOnScreen) setIsOnScreen(true);

  useEffect(() => {
    if (isActive) return;
    const timer = setTimeout(() => setIsOnScreen(false), CLOSE_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  useEffect(() => {
    if (isTablet && isOpen) onClose();
  }, [isTablet, isOpen, onClose]);

  if (!isOnScreen || isTablet) return null;
  return (
    <View aria-hidden={!isOpen} onAccessibilityEscape={onClose} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
