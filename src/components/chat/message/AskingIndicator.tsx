import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pulse } from '@/components/common/Pulse';
import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

const DOT_DELAYS_MS = [0, 200, 400];

export function AskingIndicator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Pulse
          key={delayMs}
          periodMs={800}
          delayMs={delayMs}
          style={[styles.dot, { backgroundColor: colors.primary }]}
        />
      ))}
      <AppText color="onSurfaceVariant" style={styles.label}>
        {t('chat.asking')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
  label: { paddingHorizontal: SPACING.sm },
});
