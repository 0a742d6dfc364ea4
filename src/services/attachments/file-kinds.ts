import { DOCUMENT_MIME_TYPES, getKindFromFileName } from '@contracts/attachment-formats';
import { type AttachmentKind, attachmentKindSchema } from '@contracts/attachments';
import { type Plan, PLANS } from '@contracts/plans';

import type { PickedFile } from './file-picker';

const { pdf, doc, docx, txt, xls, xlsx, ods, csv } = DOCUMENT_MIME_TYPES;

const PICKER_MIME_TYPES: Record<AttachmentKind, string[]> = {
  pdf: [pdf],
  word: [doc, docx],
  text: [txt, 'text/markdown'],
  // Android's name for CSV is text/comma-separated-values.
  sheet: [xls, xlsx, ods, csv, 'text/comma-separated-values', 'text/tab-separated-values'],
  image: ['image/*'],
  audio: ['audio/*'],
  video: ['video/*'],
};

export function getPickerMimeTypes(plan: Plan): string[] {
  return PLANS[plan].attachmentKinds.flatMap((kind) => PICKER_MIME_TYPES[kind]);
}

/** A file from a cloud drive may have no extension, so its MIME type counts too. */
export function getPickedFileKind({ name, mimeType = '' }: PickedFile): AttachmentKind | undefined {
  const matchingTypes = [mimeType, mimeType.replace(/\/.*/, '/*')];
  return (
    getKindFromFileName(name) ??
    attachmentKindSchema.options.find((kind) =>
      PICKER_MIME_TYPES[kind].some((type) => matchingTypes.includes(type)),
    )
  );
}
