import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@/hooks/use-appearance';

/** Fills the window and keeps `children` inside the safe area and above the keyboard. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const { colors } = useAppearance();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, so the offset removes that padding while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
