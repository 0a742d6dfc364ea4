import { formatSourceText } from '@/i18n/source-labels';
import { replaceTags } from '@contracts/answer-tags';
import type { Message } from '@contracts/messages';
import { stripMarkdown } from '@contracts/strip-markdown';
import { getNormalizedWords, normalizeText } from '@contracts/text-normalization';

const VERSE_REFERENCE_PATTERN = /\d+:\d+/g;
const EXCERPT_WORDS = { beforeMatch: 3, min: 7, max: 24 };

/** Returns the distinct normalized words of `query`. A verse reference such as 2:153 is one term. */
export function parseSearchTerms(query: string): string[] {
  // Persian compounds are typed with a zero-width non-joiner or with a space.
  const terms = query
    .split(/[\s\u200C]+/)
    .flatMap(
      (word) => normalizeText(word).match(VERSE_REFERENCE_PATTERN) ?? getNormalizedWords(word),
    );
  return [...new Set(terms)];
}

/** Returns the plain text of `message`, followed by its sources and its file names. */
export function getSearchableText({ role, text, sources, attachments, language }: Message): string {
  return [
    role === 'user' ? text : stripMarkdown(replaceTags(text, () => '')),
    ...sources.map((source) => formatSourceText(source, language)),
    ...attachments.map(({ name }) => name),
  ].join('\n');
}

/** Returns the line of `text` with the most terms, from shortly before its first match. */
export function createExcerpt(text: string, terms: string[]): string {
  function countTerms(part: string): number {
    const normalizedPart = normalizeText(part);
    return terms.filter((term) => normalizedPart.includes(term)).length;
  }

  const lines = text.split('\n');
  const termCounts = lines.map(countTerms);
  const line = lines[termCounts.indexOf(Math.max(...termCounts))] ?? '';
  const words = line.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) => countTerms(word) > 0);
  const start = Math.max(
    0,
    Math.min(matchIndex - EXCERPT_WORDS.beforeMatch, words.length - EXCERPT_WORDS.min),
  );
  return `${start > 0 ? '…' : ''}${words.slice(start, start + EXCERPT_WORDS.max).join(' ')}`;
}
