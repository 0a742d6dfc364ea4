import type { TextStyle } from 'react-native';

import {
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
  type Typeface,
  TYPEFACES,
} from '@/constants/typography';
import { type Direction, getLanguageDirection } from '@contracts/languages';
import type { Script } from '@contracts/text-direction';

/** Letters that Urdu has and Arabic and Persian lack. */
const URDU_LETTER_PATTERN = /[ٹڈڑںہھے]/;

const LATIN_TEXT_PATTERN = /^[\u0020-\u024F€]+$/;

/** Returns true for a number, price or brand name, which keeps the Latin font in every language. */
export function isLatinText(text: string): boolean {
  return LATIN_TEXT_PATTERN.test(text);
}

export function getLanguageScript(language: string): Script {
  if (language === 'bn') return 'bengali';
  return getLanguageDirection(language) === 'rtl' ? 'arabic' : 'latin';
}

export function isUrduText(text: string, language: string | undefined): boolean {
  return language ? language === 'ur' : URDU_LETTER_PATTERN.test(text);
}

export function selectTypeface(script: Script, isUrdu: boolean, variant: TextVariant): Typeface {
  if (script === 'bengali') return TYPEFACES.bengali;
  // Nastaliq lacks characters that the Urdu Qur'an translations use.
  if (script === 'arabic')
    return isUrdu && variant !== 'translation' ? TYPEFACES.urdu : TYPEFACES.arabic;
  return TEXT_VARIANTS[variant].isSerif ? TYPEFACES.serif : TYPEFACES.sans;
}

export function createTextStyle(
  typeface: Typeface,
  variant: TextVariant,
  textScale: number,
  direction: Direction,
  weight?: FontWeight,
): TextStyle {
  const variantStyle = TEXT_VARIANTS[variant];
  const fontSize = variantStyle.fontSize * textScale;
  return {
    fontFamily: typeface[weight ?? variantStyle.weight],
    fontSize,
    lineHeight: Math.ceil(
      Math.max(variantStyle.lineHeight * textScale, fontSize * typeface.minLineHeight),
    ),
    // Android aligns text by `direction`, iOS by `writingDirection`.
    direction,
    writingDirection: direction,
  };
}

/** Widens the text's clipping box by the typeface's overhang, without moving the text. */
export function createOverhangStyle({ overhang }: Typeface, fontSize = 0): TextStyle | null {
  if (!overhang) return null;
  const inset = Math.ceil(fontSize * overhang);
  return { paddingHorizontal: inset, marginHorizontal: -inset };
}

/** Aligns text of `direction` with the start edge of a layout of `uiDirection`. */
export function createUiAlignmentStyle(direction: Direction, uiDirection: Direction): TextStyle {
  return {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    textAlign: direction === 'ltr' && uiDirection === 'rtl' ? 'right' : undefined,
  };
}
