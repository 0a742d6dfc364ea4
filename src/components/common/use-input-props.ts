import { Platform, type TextInputProps, type TextStyle } from 'react-native';

import { useAppearance } from '@/hooks/use-appearance';
import { getDominantScript, getScriptDirection } from '@contracts/text-direction';

import { createTextStyle, getLanguageScript, isUrduText, selectTypeface } from './text-style';

/** iOS draws a single-line input's text too low, and clips its descenders, if it has a line height. */
export const SINGLE_LINE_INPUT_STYLE: TextStyle = { lineHeight: undefined };

/** Returns the themed props of a text input whose font and direction follow `value`. */
export function useInputProps(value: string): TextInputProps & { style: TextStyle } {
  const { colors, isDark, uiLanguage, textScale } = useAppearance();
  const script = getDominantScript(value) ?? getLanguageScript(uiLanguage);
  const direction = getScriptDirection(script);
  const typeface = selectTypeface(
    script,
    uiLanguage === 'ur' || isUrduText(value, undefined),
    'body',
  );
  return {
    value,
    placeholderTextColor: colors.onSurfaceVariant,
    cursorColor: colors.primary,
    // iOS draws the caret and a translucent selection in this colour; Android, an opaque selection.
    selectionColor: Platform.OS === 'ios' ? colors.primary : colors.primaryContainer,
    selectionHandleColor: colors.primary,
    keyboardAppearance: isDark ? 'dark' : 'light',
    style: {
      ...createTextStyle(typeface, 'body', textScale, direction),
      color: colors.onSurface,
      // Unlike Text, an input does not swap these values in a right-to-left layout.
      textAlign: direction === 'rtl' ? 'right' : 'left',
      // The surrounding frame shows the focus.
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  };
}
