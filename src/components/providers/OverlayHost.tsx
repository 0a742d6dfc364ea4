import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '@/components/common/ToastHost';
import { useIsAnySheetOpen } from '@/hooks/use-open-sheets';

/** Layers sheets and toasts over the screens, and hides the screens from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const isSheetOpen = useIsAnySheetOpen();
  return (
    <>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isSheetOpen}
          importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
