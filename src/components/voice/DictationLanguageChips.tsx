import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useDictationLanguage } from '@/hooks/voice/use-dictation';
import { UI_LANGUAGES, type UiLanguage } from '@contracts/languages';

/** In dp at a text scale of 1. Larger text turns the two columns into one. */
const MIN_CHIP_WIDTH = 84;

export function DictationLanguageChips({ onChange }: { onChange: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale } = useAppearance();
  const minWidth = MIN_CHIP_WIDTH * textScale * useWindowDimensions().fontScale;
  const selectedLanguage = useDictationLanguage();
  const updateSettings = useUpdateSettings();

  function selectLanguage(dictationLanguage: UiLanguage): void {
    void updateSettings({ dictationLanguage });
    onChange();
  }

  return (
    <View role="radiogroup" aria-label={t('voice.dictation.language')} style={styles.chips}>
      {UI_LANGUAGES.map((language) => {
        const isSelected = language === selectedLanguage;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectLanguage(language)}
            style={[
              styles.chip,
              { minWidth, backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <AppText
              variant="secondary"
              weight="medium"
              language={language}
              isCentered
              color={isSelected ? 'onPrimary' : 'onSurface'}
            >
              {LANGUAGE_NAMES[language]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
});
