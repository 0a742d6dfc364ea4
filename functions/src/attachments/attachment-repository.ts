import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { type Attachment, ATTACHMENT_LIFETIME_MS, attachmentSchema } from '@contracts/attachments';
import { getTimestampAfter } from '@contracts/durations';
import { AppError } from '@contracts/errors';

import { type AttachmentContent, pageSchema } from './attachment-content';
import { runAccountTransaction } from '../firestore/account-transaction';
import type { AccountContext } from '../http/authenticate';

/** A Firestore document holds at most 1 MiB. */
const SEGMENT_BYTE_COUNT = 900_000;

export const attachmentRecordSchema = attachmentSchema.extend({
  /** The path of the collection whose documents hold the extracted content. */
  storageKey: z.string(),
  segmentCount: z.int(),
  /** These three are null until the file is sent. `messageId` names the question. */
  conversationId: z.uuid().nullable(),
  messageId: z.uuid().nullable(),
  /** The file's number in citation tags, counted from 1 within its conversation. */
  fileNumber: z.int().nullable(),
  /** How many charged answers received the whole content. The first one paid for the file. */
  answerCount: z.int(),
  /** True when the user stopped the file's latest answer before anything was charged. */
  isCancelled: z.boolean(),
  createdAt: z.iso.datetime(),
  /** Null for a file of a saved chat. */
  expiresAt: z.iso.datetime().nullable(),
});
export type AttachmentRecord = z.infer<typeof attachmentRecordSchema>;

function getSegmentRefs(
  { firestore }: AccountContext,
  { storageKey, segmentCount }: AttachmentRecord,
): DocumentReference[] {
  return Array.from({ length: segmentCount }, (_, index) =>
    firestore.doc(`${storageKey}/${index}`),
  );
}

export async function saveAttachment(
  context: AccountContext,
  attachment: Attachment,
  content: AttachmentContent,
): Promise<void> {
  const now = context.getCurrentTime();
  const recordRef = context.refs.attachments.doc(attachment.id);
  const bytes =
    content.type === 'image' ? content.jpeg : Buffer.from(JSON.stringify(content.pages));
  const record: AttachmentRecord = {
    ...attachment,
    storageKey: recordRef.collection('attachmentSegments').path,
    segmentCount: Math.ceil(bytes.length / SEGMENT_BYTE_COUNT),
    conversationId: null,
    messageId: null,
    fileNumber: null,
    answerCount: 0,
    isCancelled: false,
    createdAt: now.toISOString(),
    expiresAt: getTimestampAfter(now, ATTACHMENT_LIFETIME_MS),
  };
  await runAccountTransaction(context, async (transaction) => {
    transaction.create(recordRef, record);
    getSegmentRefs(context, record).forEach((segmentRef, index) => {
      const start = index * SEGMENT_BYTE_COUNT;
      transaction.create(segmentRef, { bytes: bytes.subarray(start, start + SEGMENT_BYTE_COUNT) });
    });
  });
}

export async function readAttachmentContent(
  context: AccountContext,
  record: AttachmentRecord,
): Promise<AttachmentContent> {
  const segments = await context.firestore.getAll(...getSegmentRefs(context, record));
  if (segments.some(({ exists }) => !exists)) {
    throw new AppError('attachment_expired', `Attachment ${record.id} is deleted`);
  }
  const bytes = Buffer.concat(segments.map((segment) => segment.get('bytes')));
  if (record.kind === 'image') return { type: 'image', jpeg: bytes };
  return { type: 'text', pages: z.array(pageSchema).parse(JSON.parse(bytes.toString())) };
}
