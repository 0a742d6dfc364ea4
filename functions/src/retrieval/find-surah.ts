import { UI_LANGUAGES } from '@contracts/languages';
import { getNormalizedWords } from '@contracts/text-normalization';

import { getSurahName } from '../corpus/surah-names';
import { SURAH_TABLE } from '../corpus/surah-table';

const ALTERNATIVE_NAMES: [surahNumber: number, name: string][] = [
  [1, 'حمد'],
  [3, 'Aal-e-Imran'],
  [9, 'براءة'],
  [17, 'Bani Israil'],
  [17, 'بنی اسرائیل'],
  [17, 'বনী ইসরাঈল'],
  [36, 'ياسين'],
  [36, 'یٰسین'],
  [40, 'مؤمن'],
  [76, 'Ad-Dahr'],
  [94, 'الانشراح'],
  [99, 'زلزال'],
  [111, 'لهب'],
  [112, 'توحید'],
];

export const LATIN_ARTICLE = /^[ae](?:[dlnrstz]|[dst]h|sy) /;

/** Folds the spellings of a name: Baqarah, Bakara and Bekare have one key. */
const PHONETIC_RULES: [RegExp, string][] = [
  [LATIN_ARTICLE, ''],
  [/^(?:ال(?! )|আ[লনতরশসযদ] )| |ء|\u09CD|\u09BC/g, ''],
  [/s?ch|sh|sy|th/g, 's'],
  [/kh/g, 'h'],
  [/gh/g, 'g'],
  [/dh/g, 'z'],
  [/q/g, 'k'],
  [/dj|dz|c/g, 'j'],
  [/ee|y/g, 'i'],
  [/[ovw]/g, 'u'],
  [/e/g, 'a'],
  [/ী/g, 'ি'],
  [/ূ/g, 'ু'],
  [/([a-z])\1+/g, '$1'],
  [/(?<=[aা])[hহ]$/, ''],
];

function getNameKey(normalizedName: string): string {
  return PHONETIC_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizedName,
  );
}

const NORMALIZED_NAMES = [
  ...ALTERNATIVE_NAMES,
  ...UI_LANGUAGES.toReversed().flatMap((language) =>
    SURAH_TABLE.map((_, index) => [index + 1, getSurahName(index + 1, language)] as const),
  ),
].map(([surahNumber, name]) => [getNormalizedWords(name).join(' '), surahNumber] as const);

const SURAH_BY_NAME = new Map(NORMALIZED_NAMES);
// Where two names share a key, the later entry wins, which is the English spelling.
const SURAH_BY_KEY = new Map(NORMALIZED_NAMES.map(([name, number]) => [getNameKey(name), number]));

/** `normalizedName` is normalized words, separated by spaces. */
export function findSurahNumber(normalizedName: string): number | null {
  return SURAH_BY_NAME.get(normalizedName) ?? SURAH_BY_KEY.get(getNameKey(normalizedName)) ?? null;
}
