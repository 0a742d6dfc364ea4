import { z } from 'zod';

import { conversationSchema } from '@contracts/conversations';

/** Keeps a page far below the 2 MB that Android can read in one row. */
export const MESSAGES_PER_PAGE = 20;

/** A conversation with what the device knows about its cached messages. */
export const cachedConversationSchema = conversationSchema.extend({
  messageCount: z.int(),
  savedAnswerCount: z.int(),
  /** Increases whenever the cached messages change. */
  revision: z.int(),
  /** False until a sync has delivered the conversation, so the server may not have it. */
  isOnServer: z.boolean(),
  /** Some cached messages were unreadable. The next sync restores them. */
  isIncomplete: z.boolean(),
});
export type CachedConversation = z.infer<typeof cachedConversationSchema>;

export function getPageCount({ messageCount }: Pick<CachedConversation, 'messageCount'>): number {
  return Math.ceil(messageCount / MESSAGES_PER_PAGE);
}

/** The `updatedAt` of the last document read. Its ID orders documents that share that time. */
const cursorSchema = z.object({ seconds: z.int(), nanoseconds: z.int(), documentId: z.string() });
export type Cursor = z.infer<typeof cursorSchema>;

export const checkpointsSchema = z.partialRecord(
  z.enum(['conversations', 'messages', 'projects']),
  z.object({
    cursor: cursorSchema.nullable(),
    /** Two consecutive syncs ended at `cursor`. */
    isConfirmed: z.boolean(),
  }),
);
export type Checkpoints = z.infer<typeof checkpointsSchema>;

export const lastChatSchema = z.object({
  conversationId: z.uuid(),
  projectId: z.uuid().nullable(),
});
export type LastChat = z.infer<typeof lastChatSchema>;
