import { z } from 'zod';

import { titleSchema } from './conversations';
import { defineEndpoint, emptyBodySchema } from './endpoint';

/**
 * The Firestore document also holds `updatedAt`, a server timestamp that serves as the sync cursor.
 * A deleted project stays as a tombstone: `deletedAt` is set and `name` is empty.
 */
export const projectSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
});
export type Project = z.infer<typeof projectSchema>;

export const CREATE_PROJECT = defineEndpoint(
  '/projects/create',
  z.object({ name: titleSchema }),
  projectSchema,
);

export const RENAME_PROJECT = defineEndpoint(
  '/projects/rename',
  z.object({ projectId: z.uuid(), name: titleSchema }),
  projectSchema,
);

/** Keeps the project's conversations, and returns its tombstone. */
export const DELETE_PROJECT = defineEndpoint(
  '/projects/delete',
  z.object({ projectId: z.uuid() }),
  projectSchema,
);

/** A null `projectId` removes the conversation from its project. */
export const MOVE_CONVERSATION = defineEndpoint(
  '/conversations/move',
  z.object({ conversationId: z.uuid(), projectId: z.uuid().nullable() }),
  emptyBodySchema,
);
