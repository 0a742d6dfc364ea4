import { createContext, use } from 'react';

import { type Colors, LIGHT_COLORS } from '@/constants/colors';
import type { Direction, UiLanguage } from '@contracts/languages';

/** The settings that every component renders with, resolved against the device's. */
export interface Appearance {
  colors: Colors;
  isDark: boolean;
  uiLanguage: UiLanguage;
  direction: Direction;
  textScale: number;
}

export const AppearanceContext = createContext<Appearance>({
  colors: LIGHT_COLORS,
  isDark: false,
  uiLanguage: 'en',
  direction: 'ltr',
  textScale: 1,
});

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}
