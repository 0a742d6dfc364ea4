/**
 * Folds the spellings of a word into one form, for the server's search, the quotation verifier and
 * the history search on the phone. Normalized text is compared, never displayed.
 */

export interface TextRange {
  /** UTF-16 offset in the original text. */
  start: number;
  /** Exclusive. */
  end: number;
}

export interface NormalizedWord extends TextRange {
  normalized: string;
}

/** Uthmani spelling to keyboard spelling. The rules read vowel marks, so they run in this order. */
const UTHMANI_RULES: [RegExp, string][] = [
  // A hamza on a tatweel takes a seat letter: يسـٔل is يسأل, and شيـٔا is شيئا.
  [/\u0640\u064E\u0654(?=ل)/g, 'ا'],
  [/\u0640(?!\u064E\u0654ا(?!ت\u0650))[\u064B-\u0652]*\u0654|ء\u0650(?=[يى])/g, 'ي'],
  [/\u0640/g, ''],
  // The vocative is a word of its own: يٰقوم is يا قوم.
  [/(?<![\u0621-\u0652])(و\u064E)?ي\u064E\u0670/g, '$1يا '],
  // A silent waw or an inner alef maqsura carries the long vowel: الصلوٰة is الصلاة.
  [/و\u0670\u0653?(?:ا\u06DF)?|ى\u0670(?=\u0653?[ء-ي])/g, 'ا'],
  // Keyboard spelling omits the superscript alef in موسى, هذا, هؤلاء, هكذا and الرحمن,
  [
    /([ىی]|ه\u064E?(?=.\u0653?[ذوك](?!\u0652|\u064F[^\u0654]))|ح\u0652?م\u064E?(?=.ن))\u0670/g,
    '$1',
  ],
  // in ذلك and لكن,
  [/(ذ[\u064E\u0651]*(?=.ل)|ل[\u064E\u0651]*(?=.[كک]\u0650?ن))\u0670/g, '$1'],
  // and in الله, إله and أولئك.
  [
    /([لا][\u0650\u0655]*ل[\u064E\u0651]*(?=.[هہ])|\u0654و\u06DF?ل\u064E(?=.\u0653?ي))\u0670/g,
    '$1',
  ],
  [/\u0670/g, 'ا'],
  // A small waw or yeh is a letter, except after the pronoun ه at the end of a word.
  [/(ه[\u064F\u0650])[\u06E5\u06E6](?!\u0653?[ء-ي])/g, '$1'],
  [/ٱل\u064E\u0651ي\u0652ل/g, 'الليل'],
];

const UTHMANI_CHARACTER = /[\u0640\u0650\u0670\u0671\u06E5]/;
const NON_ASCII_CHARACTER = /[^\0-\x7F]/;
const APOSTROPHES = /['`\u02BB-\u02BF\u2018\u2019]/g;

/** Latin accents, Arabic vowel and recitation marks, and invisible formatting characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u06D6-\u06E4\u06E8-\u06ED\u08D3-\u08FF\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]+/g;

const LETTER_VARIANTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  đ: 'd',
  œ: 'oe',
  ς: 'σ',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  ں: 'ن',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  '\u06E5': 'و',
  '\u06E6': 'ي',
  '\u06E7': 'ي',
  // NFKD splits these two Bengali vowel signs; split, কে would match কো.
  '\u09C7\u09BE': '\u09CB',
  '\u09C7\u09D7': '\u09CC',
};
const LETTER_VARIANT_PATTERN = new RegExp(Object.keys(LETTER_VARIANTS).join('|'), 'g');

/** Uthmani ءَا is keyboard آ. */
const HAMZA_BEFORE_ALEF = /ء+(?=ا)/g;

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![\0-\u065F])\p{Nd}/gu;

/** Han and kana text has no spaces, so each of its characters counts as a word. */
const WORD_PATTERN =
  /[\u3040-\u9FFF]|(?:(?![\u3040-\u9FFF])[\p{L}\p{M}\p{N}]|['`\u2018\u2019\u00AD\u200C\u200D](?<=[\p{L}\p{M}].)(?=\p{L}))+/gu;
const SEGMENT_PATTERN = new RegExp(`${WORD_PATTERN.source}|[^]`, 'gu');

/** Unicode stores each script's digits consecutively, from 0 to 9. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Replaces the digits of any script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, toAsciiDigit);
}

function convertUthmaniSpelling(text: string): string {
  if (!UTHMANI_CHARACTER.test(text)) return text;
  return UTHMANI_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Folds case, marks, apostrophes, letter variants and digits. Spaces and punctuation remain. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase().replace(APOSTROPHES, '');
  const decomposedText = text.normalize('NFKD').toLowerCase();
  return normalizeDigits(
    convertUthmaniSpelling(decomposedText)
      .replace(IGNORED_CHARACTERS, '')
      .replace(APOSTROPHES, '')
      .replace(LETTER_VARIANT_PATTERN, (variant) => LETTER_VARIANTS[variant] ?? variant)
      .replace(HAMZA_BEFORE_ALEF, ''),
  );
}

/** Returns the normalized words of `text`, without punctuation. */
export function getNormalizedWords(text: string): string[] {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}

/** Like `getNormalizedWords`, with offsets. Words written as one, such as ﷺ, share a range. */
export function locateWords(text: string): NormalizedWord[] {
  return [...text.matchAll(WORD_PATTERN)].flatMap(({ 0: word, index: start }) =>
    getNormalizedWords(word).map((normalized) => ({ normalized, start, end: start + word.length })),
  );
}

/**
 * Returns the ranges of `text` that match one of `normalizedTerms`, in order and disjoint. A range
 * covers whole words, because a style change within an Arabic or Bengali word breaks its shaping.
 */
export function findMatchRanges(text: string, normalizedTerms: string[]): TextRange[] {
  const segments = [...text.matchAll(SEGMENT_PATTERN)].map(({ 0: segment, index: start }) => ({
    normalized: normalizeText(segment),
    start,
    end: start + segment.length,
  }));
  const normalizedText = segments.map(({ normalized }) => normalized).join('');
  const isMatched = new Uint8Array(normalizedText.length);
  for (const term of normalizedTerms.filter((candidate) => candidate !== '')) {
    let index = normalizedText.indexOf(term);
    for (; index !== -1; index = normalizedText.indexOf(term, index + term.length))
      isMatched.fill(1, index, index + term.length);
  }

  const ranges: TextRange[] = [];
  let offset = 0;
  for (const { normalized, start, end } of segments) {
    const hasMatch = isMatched.subarray(offset, offset + normalized.length).includes(1);
    offset += normalized.length;
    if (!hasMatch) continue;
    const previousRange = ranges.at(-1);
    if (previousRange?.end === start) previousRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
