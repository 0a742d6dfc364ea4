import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

import { AppIcon } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorToken;
  background?: ColorToken;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 24,
  color = 'onSurface',
  background,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <AppIcon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
