const MAX_BROKEN_WORD_RATIO = 0.15;
const MAX_FRAGMENT_LINE_RATIO = 0.2;
const MAX_UNRELIABLE_CHARACTER_RATIO = 0.2;
/** A scan's text layer holds at most a page number or the scanner's watermark. */
const MIN_LENGTH_BESIDE_IMAGE = 100;

const WORD = /\S+/g;
const LINE = /.+/g;
const CHARACTER = /./g;
/** A word that starts with a vowel mark, or has a glyph without a Unicode mapping. */
const BROKEN_WORD = /(?<!\S)[\u064B-\u0652]|[\0-\x08\x0E-\x1F\uE000-\uEFFF\uFFFD]\S*/g;
/** Nastaliq has no common baseline, so PDFium puts single letters on lines of their own. */
const FRAGMENT_LINE = /^[\u0621-\u064A\u0671-\u06D3]{1,2}$/gm;
/** Arabic vowel marks and Bengali letters come out in glyph order, with spaces inside words. */
const UNRELIABLE_CHARACTER = /[\u064B-\u0652\u0980-\u09E3]/g;
/** Spellings that arise only when the lam-alef ligature is reversed, which turns لا into ال. */
const REVERSED_LAM_ALEF = /ا[اأإآ]ل|(?<!\S)ال(?!\S)|(?<!\S)و?هللا/;
/** The reversed ligature of لله, alone or in الله. */
const REVERSED_ALLAH_LIGATURE = /(?<=ا|(?<!\p{L})[وف]?)هلل(?!ا)/gu;

const ARABIC_PRESENTATION_FORMS = /[\uFB50-\uFDEF\uFE70-\uFEFC]+/g;
/** PDFium's markers for a hyphen at the end of a line. */
const LINE_END_HYPHEN = /[\x02\uFFFE]/g;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Undoes the artifacts of a text layer that can be undone without ambiguity. */
export function repairPageText(rawText: string): string {
  const text = rawText
    .replaceAll('\r\n', '\n')
    .replace(LINE_END_HYPHEN, '')
    .replace(ARABIC_PRESENTATION_FORMS, (forms) => forms.normalize('NFKC'));
  const hasReversedLigature = text.includes('هلل') && !text.includes('لله');
  return hasReversedLigature ? text.replace(REVERSED_ALLAH_LIGATURE, 'لله') : text;
}

function exceedsRatio(
  text: string,
  faultPattern: RegExp,
  unitPattern: RegExp,
  maxRatio: number,
): boolean {
  const faultCount = countMatches(text, faultPattern);
  return faultCount > 0 && faultCount > countMatches(text, unitPattern) * maxRatio;
}

export function isTextGarbled(text: string): boolean {
  return (
    exceedsRatio(text, BROKEN_WORD, WORD, MAX_BROKEN_WORD_RATIO) ||
    exceedsRatio(text, FRAGMENT_LINE, LINE, MAX_FRAGMENT_LINE_RATIO) ||
    exceedsRatio(text, UNRELIABLE_CHARACTER, CHARACTER, MAX_UNRELIABLE_CHARACTER_RATIO) ||
    REVERSED_LAM_ALEF.test(text)
  );
}

/** Returns true when a page shows content that its text layer lacks: a scan, or text drawn as outlines. */
export function isTextMissing(text: string, getObjectTypes: () => string[]): boolean {
  if (!/[\p{L}\p{N}]/u.test(text)) return getObjectTypes().length > 0;
  if (text.length >= MIN_LENGTH_BESIDE_IMAGE) return false;
  // A form object is a container, in which some scanners wrap the image.
  return getObjectTypes().some((type) => type === 'image' || type === 'form');
}
