import { type AttachmentKind, attachmentKindSchema, MAX_ATTACHMENT_BYTES } from './attachments';
import { AppError } from './errors';
import { type Plan, PLANS } from './plans';

export const DOCUMENT_MIME_TYPES = {
  pdf: 'application/pdf',
  doc: 'application/msword',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xls: 'application/vnd.ms-excel',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ods: 'application/vnd.oasis.opendocument.spreadsheet',
  csv: 'text/csv',
  txt: 'text/plain',
};

const EXTENSION_PATTERNS: Record<AttachmentKind, RegExp> = {
  pdf: /\.pdf$/i,
  word: /\.docx?$/i,
  text: /\.(txt|text|md|markdown|srt|vtt)$/i,
  sheet: /\.(xlsx?|ods|csv|tsv)$/i,
  image: /\.(jpe?g|png|gif|webp|hei[cf])$/i,
  audio: /\.(mp3|m4a|aac|wav|aiff?|flac|og[ag]|opus)$/i,
  video: /\.(mp4|m4v|mov|webm|3gp|mpe?g|avi)$/i,
};

/** Returns the kind that the extension of `fileName` claims. Only the content proves it. */
export function getKindFromFileName(fileName: string): AttachmentKind | undefined {
  return attachmentKindSchema.options.find((kind) => EXTENSION_PATTERNS[kind].test(fileName));
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new AppError('attachment_empty');
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new AppError(
      'attachment_too_large',
      `sizeBytes must be at most ${MAX_ATTACHMENT_BYTES}, received ${sizeBytes}`,
    );
  }
}

export function assertPlanAllowsKind(plan: Plan, kind: AttachmentKind): void {
  if (!PLANS[plan].attachmentKinds.includes(kind)) {
    throw new AppError('upgrade_required', `Plan ${plan} does not allow the kind ${kind}`);
  }
}
