import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        isPadded && styles.padded,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
