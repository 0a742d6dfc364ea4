import type { TextRange } from '@contracts/text-normalization';

import { findNamedVerses } from './named-verses';
import { type ReferenceToken, tokenizeReferences } from './reference-tokens';
import { getVerseCount, isValidVerseRange, type VerseRange } from '../corpus/verse-range';

export interface VerseReference extends TextRange, VerseRange {
  /** False for a verse that does not exist, such as 112:5. */
  isValid: boolean;
}

/** Patterns over the token types of reference-tokens.ts. An earlier pattern has precedence. */
const REFERENCE_PATTERNS = [
  // al-Baqarah 2:255, Bakara 2/255
  /[Nn]S?[:|]?(?<surah>#)[:/](?<first>#)(?:-(?<last>#)(?!:))?/dg,
  // 2:255, but not "at 5:30", "5:30 pm" or 1:20:30
  /(?<!t|#:)(?<surah>#):(?<first>#)(?:-(?<last>#)(?!:))?(?!t|:#)/dg,
  // Surah al-Baqarah, verse 255; Surah Yusuf 4; Sure 2, Vers 255
  /S(?<surah>[Nn#])[-:|]?o*(?:Vo*:?)?(?<first>#)(?:-(?<last>#))?/dg,
  // Bakara suresi 255. ayet; Yusuf, verse 4; 2. sure 255. ayet
  /(?<surah>[Nn]|#(?=S#V))(?:S|o*Vo*:?|SV|:|(?=#V))(?<first>#)(?:-(?<last>#))?/dg,
  // verse 255 of Surah al-Baqarah
  /Vo*(?<first>#)(?:-(?<last>#))?o*(?:S|(?=N))(?<surah>[Nn#])/dg,
  // 255. ajet sure El-Bekare
  /(?<first>#)(?:-(?<last>#))?Vo*S(?<surah>[Nn])/dg,
  // al-Baqarah 255; (Yusuf 4)
  /(?<surah>N|(?<=\|)n(?=#(?:-#)?\|))(?<first>#)(?:-(?<last>#))?/dg,
];

const SURAH_PATTERN = /(?<=S)[Nn]|[Nn](?=S(?![Nn]))/g;

/** In "Fajr is 5:30", the numbers are a time. The surah is "al-Fajr". */
const PRAYER_TIME_PATTERN =
  /(?<!al[- ])\b(?:fajr|[dz]h?uhr|asr|maghrib|isha|iftar|imsak)(?: is)? [12]?\d:[0-5]\d\b/gi;

function joinTypes(tokens: ReferenceToken[]): string {
  return tokens.map(({ type }) => type).join('');
}

function readMatch(match: RegExpExecArray, tokens: ReferenceToken[]): TextRange & VerseRange {
  const getValue = (group: string): number | undefined =>
    tokens[match.indices?.groups?.[group]?.[0] ?? -1]?.value;
  const firstVerse = getValue('first') ?? 0;
  return {
    start: tokens[match.index]?.start ?? 0,
    end: tokens[match.index + match[0].length - 1]?.end ?? 0,
    surahNumber: getValue('surah') ?? 0,
    firstVerse,
    lastVerse: getValue('last') ?? firstVerse,
  };
}

/** Returns the references to verses in `text`, in order, in any digit script or by name. */
export function findVerseReferences(text: string): VerseReference[] {
  const maskedText = text.replace(PRAYER_TIME_PATTERN, (time) => 'x'.repeat(time.length));
  const tokens = /\p{Nd}/u.test(text) ? tokenizeReferences(maskedText) : [];
  const types = joinTypes(tokens);
  const candidates = [
    ...REFERENCE_PATTERNS.flatMap((pattern) =>
      [...types.matchAll(pattern)].map((match) => readMatch(match, tokens)),
    ),
    ...findNamedVerses(text),
  ];

  const references: VerseReference[] = [];
  for (const candidate of candidates) {
    if (references.some(({ start, end }) => start < candidate.end && candidate.start < end))
      continue;
    references.push({ ...candidate, isValid: isValidVerseRange(candidate) });
  }
  return references.sort((first, second) => first.start - second.start);
}

/** Returns the surahs that `text` names as such ("Surah al-Ikhlas"), each as its whole range. */
export function findSurahReferences(text: string): VerseRange[] {
  const tokens = tokenizeReferences(text);
  return [...joinTypes(tokens).matchAll(SURAH_PATTERN)].map(({ index }) => {
    const surahNumber = tokens[index]?.value ?? 0;
    return { surahNumber, firstVerse: 1, lastVerse: getVerseCount(surahNumber) };
  });
}
