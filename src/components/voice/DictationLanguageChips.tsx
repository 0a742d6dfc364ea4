import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useDictationLanguage } from '@/hooks/voice/use-dictation';
import { UI_LANGUAGES, type UiLanguage } from '@contracts/languages';

export function DictationLanguageChips({ onChange }: { onChange: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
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
              { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <AppText
              variant="secondary"
              weight="medium"
              language={language}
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
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});
