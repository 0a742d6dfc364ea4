import { getNormalizedWords } from '@contracts/text-normalization';

/** By language: common words that look like a form of a glossary term, and are not. */
const FALSE_FRIENDS = new Map(
  Object.entries({
    en: 'interested interesting patients',
    de: 'fast weinen salat',
    tr: 'adam kanun kanuna kanunu sirke sona',
    bs: 'dugo pošto poslan takva umre umro umru vjerovatno vjerovatnoća',
    id: 'dua guna jalan berjalan lebar masa membuka terbuka',
    fr: 'alla marier mariée mariés récit récits',
    ar: 'الأمة وترك أجمعين',
    ur: 'آدمی خیر روز عمر قبل کہا مانا والد',
    fa: 'سحر سلیم',
    bn: 'ইশারা',
  }).map(([language, words]) => [language, new Set(getNormalizedWords(words))]),
);

export function isFalseFriend(normalizedWord: string, language: string): boolean {
  return FALSE_FRIENDS.get(language)?.has(normalizedWord) ?? false;
}
