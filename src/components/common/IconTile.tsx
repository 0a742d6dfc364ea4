import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

import { AppIcon } from './AppIcon';

interface IconTileProps {
  icon: IconName;
  isLarge?: boolean;
  isDestructive?: boolean;
}

export function IconTile({ icon, isLarge, isDestructive }: IconTileProps): ReactNode {
  const { colors } = useAppearance();
  const backgroundColor = isDestructive ? colors.errorContainer : colors.primaryContainer;
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <AppIcon name={icon} size={isLarge ? 30 : 20} color={isDestructive ? 'error' : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 60, height: 60, borderRadius: RADII.composer },
});
