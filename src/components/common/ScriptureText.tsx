import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { SCRIPTURE_TYPE } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';
import { useSettings } from '@/hooks/use-settings';
import { localizeDigits } from '@/i18n/format';

/** Limits the Arabic scale times the system font scale, so that a long word fits a narrow phone. */
const MAX_SCALE = 2;

interface ScriptureTextProps {
  color?: ColorToken;
  /** A smaller size, for long texts such as hadith. */
  isCompact?: boolean;
  numberOfLines?: number;
  children: ReactNode;
}

/** Arabic in the Mushaf font. It follows the Arabic font size setting, not the text size. */
export function ScriptureText({
  color = 'onSurface',
  isCompact,
  numberOfLines,
  children,
}: ScriptureTextProps): ReactNode {
  const { colors } = useAppearance();
  const arabicFontScale = useSettings((settings) => settings.arabicFontScale);
  const fontSize = SCRIPTURE_TYPE[isCompact ? 'compactFontSize' : 'fontSize'] * arabicFontScale;
  return (
    <Text
      testID="scripture-text"
      numberOfLines={numberOfLines}
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={MAX_SCALE / arabicFontScale}
      style={{
        fontFamily: SCRIPTURE_TYPE.fontFamily,
        fontSize,
        lineHeight: Math.ceil(fontSize * SCRIPTURE_TYPE.lineHeight),
        paddingVertical: fontSize * SCRIPTURE_TYPE.verticalPadding,
        color: colors[color],
        direction: 'rtl',
        writingDirection: 'rtl',
      }}
    >
      {children}
    </Text>
  );
}

/** The numbered end-of-verse sign, for use inside `ScriptureText`. */
export function VerseEndMark({ verseNumber }: { verseNumber: number }): ReactNode {
  const { colors } = useAppearance();
  const mark = `\u00A0\u06DD${localizeDigits(String(verseNumber), 'ar')}`;
  return <Text style={{ color: colors.scripture }}>{mark}</Text>;
}
