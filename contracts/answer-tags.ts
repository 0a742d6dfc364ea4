/**
 * An answer's `text` is markdown with tags that the server has resolved.
 *
 * - `[[<source id>]]` cites an entry of the message's `sources`. As a paragraph of its own it is a
 *   source block; within a paragraph it is a link.
 * - `[[notice:<type>]]` is a finding of the quotation verifier, always as a paragraph of its own.
 */
import type { Source } from './sources';

const NOTICE_TYPES = [
  'verse_corrected',
  'verse_removed',
  'verse_not_verbatim',
  'hadith_not_found',
  'reference_invalid',
] as const;
export type NoticeType = (typeof NOTICE_TYPES)[number];

export type AnswerSegment =
  | { type: 'text'; text: string }
  | { type: 'source'; source: Source }
  | { type: 'notice'; notice: NoticeType };

const TAG_PATTERN = /\[\[([a-z]+:[a-z0-9_.:-]+)\]\]/g;

export function formatSourceTag(sourceId: string): string {
  return `[[${sourceId}]]`;
}

export function formatNoticeTag(notice: NoticeType): string {
  return `[[notice:${notice}]]`;
}

export function findTagIds(text: string): string[] {
  return text.match(TAG_PATTERN)?.map((tag) => tag.slice(2, -2)) ?? [];
}

export function replaceTags(text: string, getReplacement: (tagId: string) => string): string {
  return text.replace(TAG_PATTERN, (_tag, tagId: string) => getReplacement(tagId));
}

/** Splits `text` at its tags. A tag that names neither one of `sources` nor a notice is dropped. */
export function splitAtTags(text: string, sources: Source[]): AnswerSegment[] {
  // String.split() puts the pattern's capture group at the odd indexes.
  return text.split(TAG_PATTERN).flatMap((part, index): AnswerSegment[] => {
    if (index % 2 === 0) return part === '' ? [] : [{ type: 'text', text: part }];
    const source = sources.find(({ id }) => id === part);
    if (source) return [{ type: 'source', source }];
    const notice = NOTICE_TYPES.find((type) => part === `notice:${type}`);
    return notice ? [{ type: 'notice', notice }] : [];
  });
}
