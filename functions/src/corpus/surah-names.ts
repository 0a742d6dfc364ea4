import { SURAH_TABLE } from './surah-table';

type SpellingRules = [RegExp, string][];

const INDONESIAN_SPELLING: SpellingRules = [
  [/(s)h/gi, '$1y'],
  [/th(?!$)/g, 's'],
  [/dh-Dh/, 'z-Z'],
  [/aw/, 'au'],
  [/ay(?=[ls])/, 'ai'],
  [/^Al Imran/, 'Ali Imran'],
];

const URDU_SPELLING: SpellingRules = [
  [/[يى]/g, 'ی'],
  [/ك/g, 'ک'],
  [/[أإ]/g, 'ا'],
  [/[ةه]/g, 'ہ'],
];

const PERSIAN_SPELLING: SpellingRules = [...URDU_SPELLING, [/ہ/g, 'ه'], [/^ال(?!رحمن)/, '']];

function applySpelling(name: string, rules: SpellingRules): string {
  return rules.reduce((result, [pattern, letters]) => result.replace(pattern, letters), name);
}

/** Returns the name as readers of `language` write it; by default, the English transliteration. */
export function getSurahName(surahNumber: number, language: string): string {
  const row = SURAH_TABLE[surahNumber - 1];
  if (!row) throw new RangeError(`surahNumber must be in 1..114, received ${surahNumber}`);
  const [, english, arabic, turkish, bosnian, bengali] = row;
  const names: Record<string, string> = {
    ar: arabic,
    tr: turkish,
    bs: bosnian,
    bn: bengali,
    id: applySpelling(english, INDONESIAN_SPELLING),
    ur: applySpelling(arabic, URDU_SPELLING),
    fa: applySpelling(arabic, PERSIAN_SPELLING),
  };
  return names[language] ?? english;
}
