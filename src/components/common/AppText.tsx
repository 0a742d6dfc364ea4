import { createContext, type ReactNode, type Ref, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import {
  type FontWeight,
  type TextVariant,
  type Typeface,
  TYPEFACES,
} from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';
import { getDirectionMark, getDominantScript, getScriptDirection } from '@contracts/text-direction';

import {
  createOverhangStyle,
  createTextStyle,
  createUiAlignmentStyle,
  getLanguageScript,
  isLatinText,
  isUrduText,
  selectTypeface,
} from './text-style';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  isCentered?: boolean;
  /** Starts at the UI's start edge in either text direction, as a row's or a header's title does. */
  isAlignedWithUi?: boolean;
  /** For text of users, the model or the corpus: font and direction follow the text, not the UI. */
  isContent?: boolean;
  /** The content's language, where known. It implies `isContent`. */
  language?: string;
  /** The content as a string, when `children` is not one. */
  plainText?: string;
}

const TypefaceContext = createContext<Typeface>(TYPEFACES.sans);

export function AppText({
  variant = 'body',
  weight,
  color = 'onSurface',
  isCentered,
  isAlignedWithUi,
  isContent,
  language,
  plainText,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, uiLanguage, textScale, direction: uiDirection } = useAppearance();
  const text = plainText ?? (typeof children === 'string' ? children : '');
  const contentScript = isContent || language ? getDominantScript(text) : null;
  const script = contentScript ?? getLanguageScript(language ?? uiLanguage);
  const direction = getScriptDirection(script);
  const typeface = selectTypeface(
    isLatinText(text) ? 'latin' : script,
    isUrduText(text, isContent ? language : (language ?? uiLanguage)),
    variant,
  );
  const textStyle = createTextStyle(typeface, variant, textScale, direction, weight);
  const { padding, paddingHorizontal } = StyleSheet.flatten([style]);
  const hasPadding = Boolean(padding ?? paddingHorizontal);

  return (
    <TypefaceContext value={typeface}>
      <Text
        {...textProps}
        style={[
          textStyle,
          !hasPadding && createOverhangStyle(typeface, textStyle.fontSize),
          { color: colors[color] },
          isCentered && { textAlign: 'center' },
          isAlignedWithUi && createUiAlignmentStyle(direction, uiDirection),
          style,
        ]}
      >
        {getDirectionMark(text, direction)}
        {children}
      </Text>
    </TypefaceContext>
  );
}

interface TextSpanProps extends TextProps {
  weight?: FontWeight;
  isItalic?: boolean;
  color?: ColorToken;
}

/** A run inside `AppText`. It keeps the paragraph's typeface, size and direction. */
export function TextSpan({
  weight,
  isItalic,
  color,
  style,
  ...textProps
}: TextSpanProps): ReactNode {
  const { colors } = useAppearance();
  const typeface = use(TypefaceContext);
  // Scripts without italics show emphasis through weight.
  const fontFamily = weight ? typeface[weight] : isItalic && (typeface.italic ?? typeface.medium);
  return (
    <Text
      {...textProps}
      style={[fontFamily && { fontFamily }, color && { color: colors[color] }, style]}
    />
  );
}
