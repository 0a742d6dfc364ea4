import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ScriptureText, VerseEndMark } from '@/components/common/ScriptureText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { ARABIC_FONT_SCALE_RANGE } from '@/constants/typography';
import { useIsSliderInverted } from '@/hooks/settings/use-is-slider-inverted';
import { useAppearance } from '@/hooks/use-appearance';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

/** Al-Fatihah 1:2. */
const SAMPLE_VERSE = { number: 2, arabic: 'ٱلْحَمْدُ لِلَّهِ رَبِّ ٱلْعَٰلَمِينَ' };

// The slider counts in percent, because its native floats would miss the bounds of the scale.
const MIN_PERCENT = ARABIC_FONT_SCALE_RANGE.min * 100;
const MAX_PERCENT = ARABIC_FONT_SCALE_RANGE.max * 100;
const STEP_PERCENT = 10;

export function ArabicSizeControl(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const updateSettings = useUpdateSettings();
  const isInverted = useIsSliderInverted();
  const percent = useSettings((settings) => Math.round(settings.arabicFontScale * 100));
  const percentText = t('settings.percent', { percent });

  function setPercent(newPercent: number): void {
    void updateSettings({ arabicFontScale: Math.round(newPercent) / 100 });
  }

  return (
    <View style={styles.control}>
      <View style={styles.labels}>
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.fill}>
          {t('settings.arabicSize')}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {percentText}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t('settings.arabicSmaller')}
          disabled={percent - STEP_PERCENT < MIN_PERCENT}
          onPress={() => setPercent(percent - STEP_PERCENT)}
        />
        <Slider
          inverted={isInverted}
          accessibilityLabel={t('settings.arabicSize')}
          accessibilityValue={{ text: percentText }}
          aria-valuenow={percent}
          value={percent}
          minimumValue={MIN_PERCENT}
          maximumValue={MAX_PERCENT}
          step={STEP_PERCENT}
          onValueChange={setPercent}
          tapToSeek
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={t('settings.arabicLarger')}
          disabled={percent + STEP_PERCENT > MAX_PERCENT}
          onPress={() => setPercent(percent + STEP_PERCENT)}
        />
      </View>
      <View
        style={[
          styles.sample,
          { backgroundColor: colors.scriptureBackground, borderColor: colors.scriptureOutline },
        ]}
      >
        <ScriptureText>
          {SAMPLE_VERSE.arabic}
          <VerseEndMark verseNumber={SAMPLE_VERSE.number} />
        </ScriptureText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  sample: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.block,
  },
});
