import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button with Material's pressed state layer, clipped to its radius. */
export function Touchable({
  style,
  children,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={[styles.clipped, style, disabled && styles.disabled]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.stateLayer, { backgroundColor: colors.ripple }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
  stateLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
