import { findMatchRanges, normalizeText, type TextRange } from '@contracts/text-normalization';

import type { VerseRange } from '../corpus/verse-range';

/** The patterns match normalized text. */
const NAMED_VERSES: [RegExp, VerseRange][] = [
  [
    /a[yj][ae][th]?[ul -]{0,4}(?:[ae]l[ -]?)?k[ou]+rs[iye]|throne verse|verse of the throne|thronvers|verset du trone|اي[ته] ?الكرسي|আয\u09BCাতুল কুরস/g,
    { surahNumber: 2, firstVerse: 255, lastVerse: 255 },
  ],
  [
    /am[ae]n[ae](?:[ -]?a?r)?[ -]?r[ae]s[uo]+l|خواتيم (?:سوره )?البقره/g,
    { surahNumber: 2, firstVerse: 285, lastVerse: 286 },
  ],
  [
    /light verse|verse of light|lichtvers|verset de la lumiere|ayat an-nur|ايه النور/g,
    { surahNumber: 24, firstVerse: 35, lastVerse: 35 },
  ],
];

export function findNamedVerses(text: string): (TextRange & VerseRange)[] {
  const normalizedText = normalizeText(text);
  return NAMED_VERSES.flatMap(([pattern, verseRange]) => {
    const names = normalizedText.match(pattern);
    return names ? findMatchRanges(text, names).map((range) => ({ ...range, ...verseRange })) : [];
  });
}
