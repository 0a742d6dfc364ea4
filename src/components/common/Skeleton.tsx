import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

import { Pulse } from './Pulse';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function Skeleton({ rowCount = 3, rowHeight = 64 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      periodMs={1_400}
      style={styles.rows}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { height: rowHeight, backgroundColor: colors.surfaceVariant }]}
        />
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.md }, row: { borderRadius: RADII.card } });
