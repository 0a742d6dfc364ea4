import { findCues, findLastCue, hasOtherSpeaker, type QuotationKind } from './quotation-cues';
import { ORNATE_PARENTHESIS_PATTERN, VOWEL_MARK_PATTERN } from './quotation-patterns';
import type { QuotationCandidate } from './quotation-scanner';
import type { VerseRange } from '../corpus/verse-range';
import { findVerseReferences } from '../retrieval/verse-references';

/** What the surrounding text says about a quotation. */
interface Attribution {
  /** What the text is presented as; null if it is not presented as scripture. */
  kind: QuotationKind | null;
  citedRange?: VerseRange;
}

/** Markup, a list marker or a reference in braces between an introduction and its quotation. */
const TRAILING_MARKUP_PATTERN = /(?: ?\{[^{}]*\})?(?:[\s*_>,،"-]|\d\.)*$/;
const INTRODUCTION_END_PATTERN =
  /(?::|\p{Nd}\)?|الكريمة|تعالى|سبحانه|وجل|وسلم|ﷺ|قال|قول|قوله|حديث|says|said)$/u;
/** An earlier quotation also ends the sentence, so that its introduction does not count twice. */
const SENTENCE_BOUNDARY_PATTERN = /[.!?؟۔।]\s|\n|["»﴾}] ?[([][^()[\]]*[)\]]/;
const BLOCK_TAG_PATTERN = /\n[^]*\[\[/;
const REFERENCE_FORM_PATTERN = /[([]|\p{L} /u;

function readSuffixKind(suffix: string): QuotationKind | null {
  // A tag on a later line is a source block of its own.
  if (BLOCK_TAG_PATTERN.test(suffix) || !REFERENCE_FORM_PATTERN.test(suffix)) return null;
  return findCues(suffix)[0] ?? (findVerseReferences(suffix).length > 0 ? 'quran' : null);
}

/** Returns the sentence at the end of `precedingText` if it introduces a quotation, or else "". */
function readIntroduction(precedingText: string): string {
  const text = precedingText.replace(TRAILING_MARKUP_PATTERN, '').replace(VOWEL_MARK_PATTERN, '');
  const sentence = text.split(SENTENCE_BOUNDARY_PATTERN).at(-1) ?? '';
  return INTRODUCTION_END_PATTERN.test(sentence) ? sentence : '';
}

function readKind(
  { rawText, suffix }: QuotationCandidate,
  introduction: string,
): QuotationKind | null {
  // By convention, ornate parentheses enclose only the Qur'an, and braces usually do.
  if (ORNATE_PARENTHESIS_PATTERN.test(rawText)) return 'quran';
  const cue = findLastCue(introduction);
  if (/^(?:\{|<[a-z])/.test(rawText)) return readSuffixKind(suffix) ?? cue ?? 'quran';
  const isComment = cue === 'quran' && hasOtherSpeaker(introduction);
  return cue === null || isComment ? readSuffixKind(suffix) : cue;
}

export function readAttribution(candidate: QuotationCandidate): Attribution {
  const introduction = readIntroduction(candidate.precedingText);
  const kind = readKind(candidate, introduction);
  if (kind !== 'quran') return { kind };
  return { kind, citedRange: findVerseReferences(`${introduction}\n${candidate.suffix}`).at(-1) };
}

/** Returns the start of `suffix` that is the model's own reference, such as " (البقرة: 153)". */
export function readTypedReference(suffix: string): string {
  if (suffix.includes('[[') || readSuffixKind(suffix) === null) return '';
  return /^[^]*[\p{Nd})\]]/u.exec(suffix)?.[0] ?? '';
}
