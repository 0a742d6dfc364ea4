import { z } from 'zod';

import { MAX_ATTACHMENTS_PER_MESSAGE } from './attachments';
import { conversationSchema } from './conversations';
import { defineEndpoint, emptyBodySchema } from './endpoint';
import { entitlementSchema } from './entitlement';
import { errorCodeSchema } from './errors';
import { uiLanguageSchema } from './languages';
import { finalStatusSchema, type Message, messageSchema } from './messages';
import { schoolSchema, sourceSchema } from './sources';

export const MAX_QUESTION_LENGTH = 8_000;
/** Bounds an answer that a client sends back. The output cap keeps real ones far shorter. */
export const MAX_ANSWER_LENGTH = 40_000;
export const MAX_EARLIER_MESSAGES = 10;

export const earlierMessageSchema = messageSchema.pick({ role: true, text: true, language: true });
export type EarlierMessage = z.infer<typeof earlierMessageSchema>;

// Swift's UUID is upper case; document IDs are lower case.
const idSchema = z.uuid().toLowerCase();

/** The body of `streamAnswer`. A retry repeats every ID except `requestId`. */
export const chatRequestSchema = z
  .object({
    requestId: idSchema,
    conversationId: idSchema,
    questionId: idSchema,
    answerId: idSchema,
    text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH, 'question_too_long'),
    uiLanguage: uiLanguageSchema,
    school: schoolSchema.nullable().default(null),
    projectId: idSchema.nullable().default(null),
    attachmentIds: z
      .array(idSchema)
      .max(MAX_ATTACHMENTS_PER_MESSAGE, 'attachment_count_exceeded')
      .default([]),
    /** Requests about 60 words for listening, returned as `spokenText` in the `end` event. */
    isSpoken: z.boolean().default(false),
    /** Present in a temporary chat, of which the server stores no context. */
    temporaryChat: z
      .object({
        earlierMessages: z
          .array(earlierMessageSchema.extend({ text: z.string().max(MAX_ANSWER_LENGTH) }))
          .max(MAX_EARLIER_MESSAGES),
        hasAttachments: z.boolean(),
      })
      .nullable()
      .default(null),
  })
  .refine(({ questionId, answerId }) => questionId !== answerId, { path: ['answerId'] });
export type ChatRequest = z.output<typeof chatRequestSchema>;

export const chatEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('start'),
    /** Null in a temporary chat. */
    conversation: conversationSchema.nullable(),
    question: messageSchema,
    answer: messageSchema,
  }),
  z.object({ type: z.literal('source'), source: sourceSchema }),
  z.object({ type: z.literal('delta'), text: z.string() }),
  z.object({ type: z.literal('followUps'), followUps: z.array(z.string()) }),
  z.object({
    type: z.literal('end'),
    status: finalStatusSchema,
    creditsCharged: z.int(),
    entitlement: entitlementSchema,
    spokenText: z.string().optional(),
  }),
  z.object({ type: z.literal('error'), code: errorCodeSchema }),
]);
export type ChatEvent = z.infer<typeof chatEventSchema>;

/** A `source` precedes the `delta` that cites it, and a `delta` never holds part of a tag. */
export type ContentEvent = Extract<ChatEvent, { type: 'source' | 'delta' | 'followUps' }>;

export function applyContentEvent(answer: Message, event: ContentEvent): Message {
  switch (event.type) {
    case 'source':
      return { ...answer, sources: [...answer.sources, event.source] };
    case 'delta':
      return { ...answer, text: answer.text + event.text };
    case 'followUps':
      return { ...answer, followUps: event.followUps };
  }
}

export const STOP_ANSWER = defineEndpoint(
  '/chat/stop',
  z.object({ requestId: idSchema }),
  emptyBodySchema,
);
