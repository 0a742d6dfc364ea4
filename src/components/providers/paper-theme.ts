import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Colors } from '@/constants/colors';

/** Maps the tokens onto every Material role, so that Paper's default violet never shows. */
export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const { surface } = colors;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: {
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.scripture,
      onTertiary: colors.scriptureBackground,
      tertiaryContainer: colors.scriptureBackground,
      onTertiaryContainer: colors.scripture,
      onBackground: colors.onSurface,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
