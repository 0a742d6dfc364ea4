import { Appearance } from 'react-native';

import type { Settings } from '@/storage/settings-repository';

/** Themes what the system draws within the app, such as scroll indicators, menus and pickers. */
export function applyNativeTheme(theme: Settings['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
