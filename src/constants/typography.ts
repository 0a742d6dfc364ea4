import type { FontFamily } from './fonts';

export type FontWeight = 'regular' | 'medium' | 'semibold';

export interface Typeface extends Record<FontWeight, FontFamily> {
  italic?: FontFamily;
  /** The line height, in em, below which the script's marks are clipped. */
  minLineHeight: number;
  /** How far, in em, a line's first letter can extend past its advance width. */
  overhang?: number;
}

export const TYPEFACES = {
  sans: {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    italic: 'Inter_400Regular_Italic',
    minLineHeight: 1.2,
  },
  serif: {
    regular: 'Lora_400Regular',
    medium: 'Lora_600SemiBold',
    semibold: 'Lora_600SemiBold',
    minLineHeight: 1.2,
  },
  arabic: {
    regular: 'Vazirmatn_400Regular',
    medium: 'Vazirmatn_500Medium',
    semibold: 'Vazirmatn_600SemiBold',
    minLineHeight: 1.75,
  },
  urdu: {
    regular: 'NotoNastaliqUrdu_400Regular',
    medium: 'NotoNastaliqUrdu_400Regular',
    semibold: 'NotoNastaliqUrdu_600SemiBold',
    minLineHeight: 2.3,
    overhang: 0.3,
  },
  bengali: {
    regular: 'NotoSansBengali_400Regular',
    medium: 'NotoSansBengali_500Medium',
    semibold: 'NotoSansBengali_600SemiBold',
    minLineHeight: 1.6,
  },
} satisfies Record<string, Typeface>;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  isSerif: boolean;
}

export const TEXT_VARIANTS = {
  brand: { fontSize: 36, lineHeight: 46, weight: 'semibold', isSerif: true },
  display: { fontSize: 28, lineHeight: 36, weight: 'semibold', isSerif: true },
  title: { fontSize: 22, lineHeight: 29, weight: 'semibold', isSerif: true },
  heading: { fontSize: 20, lineHeight: 28, weight: 'semibold', isSerif: false },
  subheading: { fontSize: 18, lineHeight: 26, weight: 'semibold', isSerif: false },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', isSerif: false },
  translation: { fontSize: 15, lineHeight: 23, weight: 'regular', isSerif: true },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular', isSerif: false },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular', isSerif: false },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SIZES = ['S', 'M', 'L', 'XL'] as const;
type TextSize = (typeof TEXT_SIZES)[number];
export const TEXT_SCALES: Record<TextSize, number> = { S: 0.875, M: 1, L: 1.15, XL: 1.3 };

/** Limits the system font scale in fixed bars, which would otherwise crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.2;

/** Amiri Quran's ink spans +1.81 to -0.95 em. */
export const SCRIPTURE_TYPE = {
  fontFamily: 'AmiriQuran_400Regular',
  fontSize: 24,
  compactFontSize: 20,
  lineHeight: 2.3,
  verticalPadding: 0.32,
} as const;
export const ARABIC_FONT_SCALE_RANGE = { min: 0.8, max: 2 } as const;
