import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useAppearance } from '@/hooks/use-appearance';

/** Makes a textarea grow with its text, as a multiline input does on a phone. */
const BROWSER_CSS = 'textarea { field-sizing: content; }';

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
      <style>{BROWSER_CSS}</style>
      {children}
    </View>
  );
}
