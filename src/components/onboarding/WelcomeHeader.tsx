import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Logo } from '@/components/common/Logo';
import { SpringEntrance } from '@/components/common/SpringEntrance';
import { Touchable } from '@/components/common/Touchable';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { BRAND_COLORS } from '@/constants/colors';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useUiLanguage } from '@/hooks/use-settings';

import { BrandBackground } from './BrandBackground';

function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const languageName = LANGUAGE_NAMES[useUiLanguage()];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={languageName}
        accessibilityHint={t('settings.language')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.languageButton}
      >
        <MaterialCommunityIcons
          aria-hidden
          name="translate"
          size={18}
          color={BRAND_COLORS.onBrand}
        />
        <AppText variant="secondary" weight="semibold" style={styles.onBrand}>
          {languageName}
        </AppText>
      </Touchable>
      <LanguageSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

export function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <View style={styles.header}>
      {isFocused && <StatusBar style="light" />}
      <BrandBackground />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.safeArea}>
        <LanguageButton />
        <SpringEntrance style={styles.brand}>
          <Logo size={96} isOnBrand />
          <AppText
            role="heading"
            variant="brand"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.onBrand}
          >
            {t('common.appName')}
          </AppText>
          <AppText isCentered style={styles.tagline}>
            {t('welcome.tagline')}
          </AppText>
        </SpringEntrance>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    overflow: 'hidden',
    borderBottomStartRadius: RADII.dialog,
    borderBottomEndRadius: RADII.dialog,
    backgroundColor: BRAND_COLORS.gradientStart,
  },
  safeArea: { flexGrow: 1, padding: SPACING.md },
  languageButton: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.control,
  },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  onBrand: { color: BRAND_COLORS.onBrand },
  tagline: { color: BRAND_COLORS.onBrandVariant },
});
