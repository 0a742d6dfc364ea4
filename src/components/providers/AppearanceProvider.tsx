import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { TEXT_SCALES } from '@/constants/typography';
import { type Appearance, AppearanceContext } from '@/hooks/use-appearance';
import { useSettings, useUiLanguage } from '@/hooks/use-settings';
import { getLanguageDirection } from '@contracts/languages';

import { createPaperTheme } from './paper-theme';

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const systemTheme = useColorScheme();
  const theme = useSettings((settings) => settings.theme);
  const textSize = useSettings((settings) => settings.textSize);
  const uiLanguage = useUiLanguage();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const appearance: Appearance = {
    colors,
    isDark,
    uiLanguage,
    direction: getLanguageDirection(uiLanguage),
    textScale: TEXT_SCALES[textSize],
  };

  useEffect(() => {
    // The root view shows during rotation and screen transitions.
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <AppearanceContext value={appearance}>
      <PaperThemeProvider theme={createPaperTheme(colors, isDark)}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperThemeProvider>
    </AppearanceContext>
  );
}
