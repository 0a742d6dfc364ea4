import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { type IconName, MIRRORED_ICONS } from '@/constants/icons';
import { useAppearance } from '@/hooks/use-appearance';
import type { Direction } from '@contracts/languages';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** The direction of the surrounding content, if it differs from the UI's. */
  direction?: Direction;
}

/** A decorative icon. Its control or row carries the accessibility label. */
export function AppIcon({
  name,
  size = 22,
  color = 'onSurfaceVariant',
  direction,
}: AppIconProps): ReactNode {
  const appearance = useAppearance();
  const isMirrored = (direction ?? appearance.direction) === 'rtl' && MIRRORED_ICONS.includes(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={appearance.colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
