import { type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { recordPressedControl } from '@/hooks/use-focus-return';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button with Material's pressed state layer, clipped to its radius. */
export function Touchable({
  style,
  children,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useAppearance();
  const controlRef = useRef<View>(null);

  function handlePress(event: GestureResponderEvent): void {
    recordPressedControl(controlRef.current);
    onPress?.(event);
  }

  return (
    <Pressable
      ref={controlRef}
      role="button"
      disabled={disabled}
      onPress={handlePress}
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
