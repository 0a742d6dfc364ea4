import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { SPACING } from '@/constants/layout';
import { TEXT_SIZES } from '@/constants/typography';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

import { ArabicSizeControl } from './ArabicSizeControl';
import { SegmentedControl } from './SegmentedControl';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const theme = useSettings((settings) => settings.theme);
  const textSize = useSettings((settings) => settings.textSize);
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.groups.appearance')}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('settings.theme')}
          values={THEMES}
          selectedValue={theme}
          formatValue={(value) => t(`settings.themes.${value}`)}
          onChange={(value) => updateSettings({ theme: value })}
        />
        <View style={styles.textSize}>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('settings.textSize')}
          </AppText>
          <SegmentedControl
            label={t('settings.textSize')}
            values={TEXT_SIZES}
            selectedValue={textSize}
            formatValue={(value) => t(`settings.textSizes.${value}`)}
            onChange={(value) => updateSettings({ textSize: value })}
          />
        </View>
        <ArabicSizeControl />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.lg, padding: SPACING.lg },
  textSize: { gap: SPACING.sm },
});
