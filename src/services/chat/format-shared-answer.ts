import { i18n } from '@/i18n';
import { formatNotice, formatSourceReference, formatSourceText } from '@/i18n/source-labels';
import { type AnswerSegment, splitAtTags } from '@contracts/answer-tags';
import type { Message } from '@contracts/messages';
import { stripMarkdown } from '@contracts/strip-markdown';

function formatSegment(segment: AnswerSegment, isBlock: boolean, language: string): string {
  switch (segment.type) {
    case 'text':
      return segment.text;
    case 'notice':
      return formatNotice(segment.notice, language);
    case 'source':
      return isBlock
        ? formatSourceText(segment.source, language)
        : `(${formatSourceReference(segment.source, language)})`;
  }
}

/** Returns the answer as plain text. It ends with the AI label in its own language, then in English. */
export function formatSharedAnswer({ text, sources, language }: Message): string {
  const lines = stripMarkdown(text.trim())
    .split('\n')
    .map((line) => {
      const segments = splitAtTags(line, sources);
      return segments
        .map((segment) => formatSegment(segment, segments.length === 1, language))
        .join('');
    });
  const labels = new Set([language, 'en'].map((lng) => i18n.t('chat.aiLabel', { lng })));
  return [...lines, '', ...labels].join('\n');
}
