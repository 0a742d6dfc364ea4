import { getNormalizedWords, normalizeText, type TextRange } from '@contracts/text-normalization';

import { findSurahNumber, LATIN_ARTICLE } from './find-surah';

/**
 * Each type is one character, so that a regular expression can match a sequence of tokens.
 *
 * `S` "surah", `V` "verse", `o` "of" or another connector, `N` a surah's name, `n` a name that is
 * also an ordinary word, `#` a number, `t` a word that marks a time of day, `|` a bracket or an end
 * of the text, `x` anything else. `:`, `-` and `/` stand for themselves.
 */
type TokenType = 'S' | 'V' | 'o' | 'N' | 'n' | '#' | 't' | ':' | '-' | '/' | '|' | 'x';

export interface ReferenceToken extends TextRange {
  type: TokenType;
  /** The number, or the surah number of a name; otherwise 0. */
  value: number;
}

const KEYWORDS: [TokenType, string][] = [
  ['S', 'surah sura surat soorah sourate sure suresi suresinin suresinde suresindeki suri suru'],
  ['S', 'chapter qs سورة بسورة وسورة لسورة سورۂ سورت সূরা সুরা সূরার'],
  ['V', 'verse verses verset versets vers ayah aya ayat ayet ayeti ayette ayetin ayetinde ayetler'],
  ['V', 'ajet ajeta ajetu ajeti آية الآية الآيات الآيتان آیت آیات আয়াত আয়াতে আয়াতের'],
  ['o', 'of from in the de la du der aus iz dari ke ki no number nomor من في رقم از ی کی نمبر নং'],
  ['t', 'at until till around am pm um uhr saat sati jam pukul baje الساعة ساعت بجے টা টায়'],
];

const TYPE_BY_TEXT = new Map<string, TokenType>([
  ...KEYWORDS.toReversed().flatMap(([type, words]) =>
    getNormalizedWords(words).map((word) => [word, type] as const),
  ),
  ...[...'-–—‐'].map((dash) => [dash, '-'] as const),
  ...[...'()[]{}﴾﴿\n'].map((bracket) => [bracket, '|'] as const),
  [':', ':'],
  ['/', '/'],
]);

/** Surahs named after a person, a rite or a prayer time, or spelled like a word: "nur 3", "Asr 4". */
const AMBIGUOUS_SURAHS = [
  10, 11, 12, 13, 14, 19, 22, 24, 30, 34, 38, 47, 50, 52, 54, 61, 62, 65, 68, 71, 72, 75, 76, 87,
  89, 92, 93, 95, 97, 103, 105, 114,
];

const MAX_NAME_WORD_COUNT = 3;

/**
 * Commas, full stops and a hyphen within a name are left out. English "sure" is joined to the word
 * before it, which keeps it apart from the German, Turkish and Bosnian word for a surah.
 */
const TOKEN_PATTERN =
  /(?:i['’]?m|am|are|you|not|make|for) sure\b|\p{Nd}+|[\p{L}\p{M}]+(?:['’‘`][\p{L}\p{M}]+)*|(?<![\p{L}\p{M}])[-–—‐]|[:：/()[\]{}﴾﴿\n?؟!;]/giu;

interface Lexeme extends TextRange {
  normalized: string;
}

/** Returns the surah name that `lexemes` starts with, as one token. */
function readName(lexemes: Lexeme[]): ReferenceToken | null {
  for (let wordCount = lexemes.length; wordCount > 0; wordCount -= 1) {
    const words = lexemes.slice(0, wordCount);
    const name = words.map(({ normalized }) => normalized).join(' ');
    // Bengali attaches the genitive to the name.
    const value = TYPE_BY_TEXT.has(name)
      ? null
      : (findSurahNumber(name) ??
        (name.endsWith('র') ? findSurahNumber(name.replace(/ে?র$/, '')) : null));
    if (value === null) continue;
    const isAmbiguous = AMBIGUOUS_SURAHS.includes(value) && !LATIN_ARTICLE.test(name);
    const range = { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
    return { ...range, type: isAmbiguous ? 'n' : 'N', value };
  }
  return null;
}

function classifyLexeme({ normalized, start, end }: Lexeme): ReferenceToken {
  // A leading zero belongs to a time or a date.
  if (/^(0|[1-9]\d{0,2})$/.test(normalized))
    return { start, end, type: '#', value: Number(normalized) };
  return { start, end, type: TYPE_BY_TEXT.get(normalized) ?? 'x', value: 0 };
}

export function tokenizeReferences(text: string): ReferenceToken[] {
  const lexemes = [...text.matchAll(TOKEN_PATTERN)].map(({ 0: lexeme, index: start }) => ({
    // Without its cedilla, the Turkish name Şûrâ would read as "sura".
    normalized: normalizeText(lexeme.replace(/^ş(?=[uû]r)/i, 'sh')),
    start,
    end: start + lexeme.length,
  }));
  const plainTokens = lexemes.map(classifyLexeme);
  const tokens: ReferenceToken[] = [{ type: '|', value: 0, start: 0, end: 0 }];
  for (const [index, token] of plainTokens.entries()) {
    if (token.start < (tokens.at(-1)?.end ?? 0)) continue;
    // A name matters only near a number or the word "surah", and looking one up is the slow step.
    const canBeName = plainTokens
      .slice(Math.max(0, index - 3), index + 7)
      .some(({ type }) => type === '#' || type === 'S');
    const name = canBeName ? readName(lexemes.slice(index, index + MAX_NAME_WORD_COUNT)) : null;
    tokens.push(name ?? token);
  }
  return [...tokens, { type: '|', value: 0, start: text.length, end: text.length }];
}
