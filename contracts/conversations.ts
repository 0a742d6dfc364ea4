import { z } from 'zod';

import { replaceTags } from './answer-tags';
import { defineEndpoint, emptyBodySchema } from './endpoint';
import { stripMarkdown } from './strip-markdown';

export const MAX_TITLE_LENGTH = 80;
const MAX_PREVIEW_LENGTH = 120;

/**
 * The Firestore document also holds `updatedAt`, a server timestamp that serves as the sync cursor.
 * A deleted conversation stays as a tombstone: `deletedAt` is set and its texts are empty.
 */
export const conversationSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid().nullable(),
  title: z.string(),
  preview: z.string(),
  hasAttachments: z.boolean(),
  createdAt: z.iso.datetime(),
  lastMessageAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A conversation title or a project name as the user typed it. It needs one visible character. */
export const titleSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .regex(/[^\s\u200B-\u200F\u2060-\u2069]/)
  .max(MAX_TITLE_LENGTH);

/** Idempotent. It also accepts a conversation that has not reached the server. */
export const DELETE_CONVERSATION = defineEndpoint(
  '/conversations/delete',
  z.object({ conversationId: z.uuid() }),
  emptyBodySchema,
);

function truncateLine(text: string, maxLength: number): string {
  const line = collapseWhitespace(text);
  if (line.length <= maxLength) return line;
  // Drop the partial last word or, in text without spaces, a split surrogate pair.
  return `${line.slice(0, maxLength - 1).replace(/ \S{0,20}$|[\uD800-\uDBFF]$/, '')}…`;
}

export function createTitle(text: string): string {
  return truncateLine(text, MAX_TITLE_LENGTH);
}

export function createPreview(answerText: string): string {
  const text = stripMarkdown(replaceTags(answerText, () => ''));
  // A removed inline citation leaves a space before the punctuation.
  return truncateLine(text.replace(/ +([.,،۔।])/g, '$1'), MAX_PREVIEW_LENGTH);
}

/** Returns the conversation that `question` starts. */
export function createConversation(
  question: { conversationId: string; text: string; createdAt: string },
  projectId: string | null,
): Conversation {
  return {
    id: question.conversationId,
    projectId,
    title: createTitle(question.text),
    preview: '',
    hasAttachments: false,
    createdAt: question.createdAt,
    lastMessageAt: question.createdAt,
    deletedAt: null,
  };
}
