import type { Page } from './attachment-content';
import {
  type AttachmentRecord,
  attachmentRecordSchema,
  readAttachmentContent,
} from './attachment-repository';
import type { AccountContext } from '../http/authenticate';

interface ExportedAttachment extends AttachmentRecord {
  pages?: Page[];
  jpegBase64?: string;
}

async function exportAttachment(
  context: AccountContext,
  record: AttachmentRecord,
): Promise<ExportedAttachment> {
  // Returning content that was never charged would make the export a free transcription service.
  if (record.answerCount === 0) return record;
  const content = await readAttachmentContent(context, record);
  return content.type === 'image'
    ? { ...record, jpegBase64: content.jpeg.toString('base64') }
    : { ...record, pages: content.pages };
}

/** Yields the files of saved chats one at a time. Unsent uploads and temporary chats are left out. */
export async function* exportAttachments(
  context: AccountContext,
): AsyncGenerator<ExportedAttachment> {
  const { docs } = await context.refs.attachments.where('expiresAt', '==', null).get();
  for (const snapshot of docs) {
    yield await exportAttachment(context, attachmentRecordSchema.parse(snapshot.data()));
  }
}
