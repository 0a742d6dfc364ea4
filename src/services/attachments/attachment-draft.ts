import type { Attachment, AttachmentKind } from '@contracts/attachments';
import type { ErrorCode } from '@contracts/errors';

import type { PickedFile } from './file-picker';

export type UploadState =
  | { status: 'uploading'; progress: number }
  /** The server has the whole file and is reading it. */
  | { status: 'extracting' }
  | { status: 'ready'; attachment: Attachment }
  | { status: 'failed'; errorCode: ErrorCode; canRetry: boolean };

/** A file in the composer. */
export interface AttachmentDraft {
  id: string;
  file: PickedFile;
  /** Undefined for an unsupported type. */
  kind: AttachmentKind | undefined;
  upload: UploadState;
}

export function createProgressState(progress: number): UploadState {
  return progress < 1 ? { status: 'uploading', progress } : { status: 'extracting' };
}

export function createFailedState(errorCode: ErrorCode): UploadState {
  const isCausedByFile = errorCode.startsWith('attachment_') && errorCode !== 'attachment_expired';
  return { status: 'failed', errorCode, canRetry: !isCausedByFile };
}

export function getReadyAttachments(drafts: AttachmentDraft[]): Attachment[] {
  return drafts.flatMap(({ upload }) => (upload.status === 'ready' ? [upload.attachment] : []));
}
