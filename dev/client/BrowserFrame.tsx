import { Asset } from 'expo-asset';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { FONT_ASSETS } from '@/constants/fonts';
import { useAppearance } from '@/hooks/use-appearance';

/** A phone's system fonts supply ﷺ, which Inter and Vazirmatn lack. A desktop's may not. */
function createHonorificFontFace(fontFamily: string): string {
  const { uri } = Asset.fromModule(FONT_ASSETS.AmiriQuran_400Regular);
  return `@font-face { font-family: ${fontFamily}; src: url("${uri}"); unicode-range: U+FDFA; }`;
}

/** Makes a textarea grow with its text, as a multiline input does on a phone. */
const TEXTAREA_CSS = 'textarea { field-sizing: content; }';

/** Gives the browser preview the layout direction that `I18nManager` gives a phone. */
export function BrowserFrame({ children }: PropsWithChildren): ReactNode {
  const { direction, uiLanguage, isDark } = useAppearance();

  useLayoutEffect(() => {
    document.documentElement.dir = direction;
    document.documentElement.lang = uiLanguage;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [direction, uiLanguage, isDark]);

  // react-native-web resolves start and end from the nearest `dir` prop, which the native types lack.
  const directionProps = { dir: direction };
  return (
    <View {...directionProps} style={{ flex: 1 }}>
      <style>
        {[TEXTAREA_CSS, ...Object.keys(FONT_ASSETS).map(createHonorificFontFace)].join('\n')}
      </style>
      {children}
    </View>
  );
}
