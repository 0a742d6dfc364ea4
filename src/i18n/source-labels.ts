import type { NoticeType } from '@contracts/answer-tags';
import type { Source } from '@contracts/sources';

// SEAM: the short reference, such as "Al-Baqarah 2:153".
export function formatSourceReference(source: Source, _language: string): string {
  return source.id;
}

// SEAM: plain text for copying: Arabic, translation, reference and attribution.
export function formatSourceText(source: Source, _language: string): string {
  return source.id;
}

export function formatNotice(notice: NoticeType, _language: string): string {
  return notice;
}
