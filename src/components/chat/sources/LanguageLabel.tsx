import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';
import { formatLanguageLabel } from '@/i18n/source-labels';

interface LanguageLabelProps {
  textLanguage: string;
  language: string;
}

/** Marks a text that the library does not have in `language`. */
export function LanguageLabel({ textLanguage, language }: LanguageLabelProps): ReactNode {
  const label = formatLanguageLabel(textLanguage, language);
  if (label === null) return null;
  return (
    <View style={styles.row}>
      <AppIcon name="translate" size={14} />
      <AppText variant="caption" color="onSurfaceVariant" language={language} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
