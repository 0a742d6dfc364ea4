import { isFormula } from './formulas';
import { findExactNarration } from './matching/match-narrations';
import { hasQuranicVocabulary, matchVerses, type VerseMatch } from './matching/match-verses';
import { splitWords, type Word } from './matching/words';
import { findLastCue, type QuotationKind } from './quotation-cues';
import { ORNATE_PARENTHESIS_PATTERN, VOWEL_MARK_PATTERN } from './quotation-patterns';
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

/** Fewer words occur in too many verses, or are a term or a name such as آية الكرسي. */
const MIN_WORD_COUNTS = { delimited: 3, unmarked: 4 };
/** With this share of its words in one passage, a text is that passage even without an attribution. */
const MIN_CERTAIN_SHARE = 0.75;
/** A supposed verse is a near miss if its score plus `SHARE_FACTOR` times its share reaches this. */
const MIN_NEAR_MISS_EVIDENCE = 3.6;
const SHARE_FACTOR = 3;

const PERSIAN_OR_URDU_LETTER_PATTERN = /[پچژگٹڈڑںے]/;
/** Persian and Urdu write these forms of yeh, kaf and heh in nearly every sentence. */
const PERSIAN_LETTER_FORM_PATTERN = /[یکہھ]/;
const ARABIC_ARTICLE_PATTERN = /(?:^| )[وب]?ال(?!له)/;
const REFERENCE_START_PATTERN = /^(?:سورة|السورة|الآية|رواه|أخرجه|متفق|صحيح) /;

/** In a Persian or Urdu answer, text without vowel marks may be a translation, which is not checked. */
function isCertainlyArabic(wording: string, words: Word[], language: string): boolean {
  const isVowelled = (wording.match(VOWEL_MARK_PATTERN)?.length ?? 0) >= words.length;
  const hasArabicSpelling =
    ARABIC_ARTICLE_PATTERN.test(wording) && !PERSIAN_LETTER_FORM_PATTERN.test(wording);
  return isVowelled || hasArabicSpelling || !['fa', 'ur'].includes(language);
}

/** A reference may stand in the same brackets as a quotation. */
function isReference({ rawText, wording }: QuotationCandidate): boolean {
  if (ORNATE_PARENTHESIS_PATTERN.test(rawText) && !/\p{Nd}/u.test(rawText)) return false;
  const isShort = wording.split(' ').length < MIN_WORD_COUNTS.unmarked;
  return REFERENCE_START_PATTERN.test(wording) || (isShort && /^[({].*\p{Nd}/u.test(rawText));
}

function classifyAsVerse({ isExact, range }: VerseMatch): Classification {
  return { kind: 'quran', isExact, sourceId: formatVerseId(range) };
}

function classifySupposedVerse(
  corpus: Corpus,
  words: Word[],
  citedRange?: VerseRange,
): Classification {
  const match = matchVerses(corpus, words, { candidateCount: 6, citedRange });
  const share = (match?.sharedWordCount ?? 0) / words.length;
  if (match && share >= MIN_CERTAIN_SHARE) return classifyAsVerse(match);

  // A hadith qudsi is introduced with the same words as a verse.
  const narration = findExactNarration(corpus, words);
  if (narration) return { kind: 'hadith', isExact: true, sourceId: narration.sourceId };

  const isNearMiss = match && match.score + SHARE_FACTOR * share >= MIN_NEAR_MISS_EVIDENCE;
  return isNearMiss ? classifyAsVerse(match) : { kind: 'quran', isExact: false, sourceId: null };
}

/** Narrations differ in wording, so a near miss of a hadith is reported but never corrected. */
function classifySupposedHadith(corpus: Corpus, words: Word[]): Classification {
  const canBeVerse =
    words.length >= MIN_WORD_COUNTS.delimited && hasQuranicVocabulary(corpus, words);
  const match = canBeVerse ? matchVerses(corpus, words, { candidateCount: 1 }) : null;
  if (match?.equalWordCount === words.length) return classifyAsVerse(match);
  const narration = findExactNarration(corpus, words);
  return { kind: 'hadith', isExact: narration !== null, sourceId: narration?.sourceId ?? null };
}

function classifyUnattributedText(corpus: Corpus, words: Word[]): Classification | null {
  if (words.length < MIN_WORD_COUNTS.unmarked) return null;
  const match = matchVerses(corpus, words, { candidateCount: 3 });
  if (match?.equalWordCount === words.length) return classifyAsVerse(match);

  const narration = findExactNarration(corpus, words);
  if (narration) return { kind: 'hadith', isExact: true, sourceId: narration.sourceId };

  const isNearMiss = match && match.equalWordCount / words.length >= MIN_CERTAIN_SHARE;
  return isNearMiss ? classifyAsVerse(match) : null;
}

/** Checks `candidate` against the corpus. Returns null for ordinary prose. */
export function classifyQuotation(
  corpus: Corpus,
  candidate: QuotationCandidate,
  language: string,
): Classification | null {
  const { rawText, wording, isAlreadySent } = candidate;
  if (PERSIAN_OR_URDU_LETTER_PATTERN.test(wording) || isReference(candidate)) return null;
  const words = splitWords(wording);
  const isDelimited = !isAlreadySent && !rawText.startsWith(wording);
  if (!isDelimited && words.length < MIN_WORD_COUNTS.unmarked) return null;

  const { kind, citedRange } = readAttribution(candidate);
  if (isAlreadySent && kind !== 'quran') return null;
  if (kind !== 'quran' && isFormula(wording)) return null;
  const isIdentified = citedRange !== undefined || ORNATE_PARENTHESIS_PATTERN.test(rawText);
  if (kind === 'quran' && !isIdentified && words.length < MIN_WORD_COUNTS.delimited) return null;
  // A clause that mentions a verse or a hadith is about it.
  const isMention = isAlreadySent && findLastCue(wording) !== null;
  if (kind === null || isMention || !isCertainlyArabic(wording, words, language))
    return classifyUnattributedText(corpus, words);
  return kind === 'quran'
    ? classifySupposedVerse(corpus, words, citedRange)
    : classifySupposedHadith(corpus, words);
}
