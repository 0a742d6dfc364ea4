import { normalizeText } from '@contracts/text-normalization';

import { findExactNarration } from './matching/match-narrations';
import { matchVerses, type VerseMatch } from './matching/match-verses';
import { splitWords, type Word } from './matching/words';
import { findLastCue, type QuotationKind } from './quotation-cues';
import type { QuotationCandidate } from './quotation-scanner';
import { readAttribution } from './read-attribution';
import type { Corpus } from '../corpus/corpus';
import { formatVerseId, type VerseRange } from '../corpus/verse-range';

export interface Classification {
  kind: QuotationKind;
  isExact: boolean;
  /** The matching source or the nearest verses; null if the library has neither. */
  sourceId: string | null;
}

/** Fewer words without delimiters or attribution are a term or a name, such as آية الكرسي. */
const MIN_UNMARKED_WORD_COUNT = 4;
/** The share of its words that a text must have in common with a verse to count as that verse. */
const MIN_SHARE_IF_ATTRIBUTED = 0.3;
const MIN_SHARE_IF_UNATTRIBUTED = 0.75;
/** Excludes a match that consists of frequent words, such as يا أيها الذين آمنوا. */
const MIN_SCORE = 2.5;

/** Everyday phrases that are said without the intent to quote. */
const FORMULAS = normalizeText(
  [
    'أعوذ بالله من الشيطان الرجيم بسم الله الرحمن الرحيم',
    'والحمد لله رب العالمين',
    'أشهد أن لا إله إلا الله وحده',
    'لا حول ولا قوة إلا بالله',
    'إنا لله وإنا إليه راجعون',
  ].join('\n'),
);

const PERSIAN_OR_URDU_LETTER_PATTERN = /[پچژگٹڈڑںے]/;
const VOWEL_MARK_PATTERN = /[\u064B-\u0652]/g;

/** In a Persian or Urdu answer, text without vowel marks may be a translation, which is not checked. */
function isCertainlyArabic(wording: string, words: Word[], language: string): boolean {
  const isVowelled = (wording.match(VOWEL_MARK_PATTERN)?.length ?? 0) >= words.length;
  return isVowelled || !['fa', 'ur'].includes(language);
}

function classifyAsVerse({ isExact, range }: VerseMatch): Classification {
  return { kind: 'quran', isExact, sourceId: formatVerseId(range) };
}

function classifySupposedVerse(
  corpus: Corpus,
  words: Word[],
  citedRange?: VerseRange,
): Classification {
  const match = matchVerses(corpus, words, citedRange);
  const share = (match?.sharedWordCount ?? 0) / words.length;
  if (match && share >= MIN_SHARE_IF_UNATTRIBUTED) return classifyAsVerse(match);

  // A hadith qudsi is introduced with the same words as a verse.
  const narration = findExactNarration(corpus, words);
  if (narration) return { kind: 'hadith', isExact: true, sourceId: narration.sourceId };

  const isNearMiss = match && share >= MIN_SHARE_IF_ATTRIBUTED && match.score >= MIN_SCORE;
  return isNearMiss ? classifyAsVerse(match) : { kind: 'quran', isExact: false, sourceId: null };
}

/** Narrations differ in wording, so a near miss of a hadith is reported but never corrected. */
function classifySupposedHadith(corpus: Corpus, words: Word[]): Classification {
  const match = words.length >= MIN_UNMARKED_WORD_COUNT ? matchVerses(corpus, words) : null;
  if (match?.equalWordCount === words.length) return classifyAsVerse(match);
  const narration = findExactNarration(corpus, words);
  return { kind: 'hadith', isExact: narration !== null, sourceId: narration?.sourceId ?? null };
}

function classifyUnattributedText(corpus: Corpus, words: Word[]): Classification | null {
  if (words.length < MIN_UNMARKED_WORD_COUNT) return null;
  const match = matchVerses(corpus, words);
  if (match?.equalWordCount === words.length) return classifyAsVerse(match);

  const narration = findExactNarration(corpus, words);
  if (narration) return { kind: 'hadith', isExact: true, sourceId: narration.sourceId };

  const isNearMiss = match && match.equalWordCount / words.length >= MIN_SHARE_IF_UNATTRIBUTED;
  return isNearMiss ? classifyAsVerse(match) : null;
}

/** Checks `candidate` against the corpus. Returns null for ordinary prose. */
export function classifyQuotation(
  corpus: Corpus,
  candidate: QuotationCandidate,
  language: string,
): Classification | null {
  const { rawText, wording, isAlreadySent } = candidate;
  if (PERSIAN_OR_URDU_LETTER_PATTERN.test(wording)) return null;
  const words = splitWords(wording);
  const isDelimited = !isAlreadySent && !rawText.startsWith(wording);
  if (!isDelimited && words.length < MIN_UNMARKED_WORD_COUNT) return null;

  const { kind, citedRange } = readAttribution(candidate);
  if (isAlreadySent && kind !== 'quran') return null;
  const isFormula = FORMULAS.includes(words.map(({ normalized }) => normalized).join(' '));
  if (isFormula && kind !== 'quran') return null;
  // A clause that mentions a verse or a hadith is about it.
  const isMention = isAlreadySent && findLastCue(wording) !== null;
  if (kind === null || isMention || !isCertainlyArabic(wording, words, language))
    return classifyUnattributedText(corpus, words);
  return kind === 'quran'
    ? classifySupposedVerse(corpus, words, citedRange)
    : classifySupposedHadith(corpus, words);
}
