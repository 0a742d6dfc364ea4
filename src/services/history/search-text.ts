import { formatSourceText } from '@/i18n/source-labels';
import { replaceTags } from '@contracts/answer-tags';
import type { Message } from '@contracts/messages';
import { stripMarkdown } from '@contracts/strip-markdown';
import { getNormalizedWords, normalizeText } from '@contracts/text-normalization';

const VERSE_REFERENCE_PATTERN = /\d+:\d+/g;
const EXCERPT_WORDS = { beforeMatch: 3, total: 24 };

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

/** Returns one line of `text` that starts shortly before the first match of the longest term that occurs. */
export function createExcerpt(text: string, terms: string[]): string {
  const words = text.trim().split(/\s+/);
  const matchIndex = [...terms]
    .sort((first, second) => second.length - first.length)
    .map((term) => words.findIndex((word) => normalizeText(word).includes(term)))
    .find((index) => index !== -1);
  const start = Math.max(0, (matchIndex ?? 0) - EXCERPT_WORDS.beforeMatch);
  return `${start > 0 ? '…' : ''}${words.slice(start, start + EXCERPT_WORDS.total).join(' ')}`;
}
