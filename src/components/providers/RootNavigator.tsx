import { DefaultTheme, LocaleProvider, Stack, type Theme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { SourceSheet } from '@/components/chat/sources/SourceSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useRenewalRefresh } from '@/hooks/billing/use-renewal-refresh';
import { useAppearance } from '@/hooks/use-appearance';
import { useAccessLevel } from '@/hooks/use-session';

import { ROUTE_ACCESS } from './route-access';

export function RootNavigator(): ReactNode {
  const accessLevel = useAccessLevel();
  const { colors, isDark, direction } = useAppearance();
  useRenewalRefresh();
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };

  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={theme}>
        <Stack screenOptions={{ headerShown: false }}>
          {Object.entries(ROUTE_ACCESS).map(([name, accessLevels]) => (
            <Stack.Protected key={name} guard={accessLevels.includes(accessLevel)}>
              <Stack.Screen name={name} />
            </Stack.Protected>
          ))}
        </Stack>
        {accessLevel === 'full' && (
          <>
            <SourceSheet />
            <ReportSheet />
          </>
        )}
      </ThemeProvider>
    </LocaleProvider>
  );
}
