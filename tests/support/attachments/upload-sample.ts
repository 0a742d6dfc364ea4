import { type Attachment, FILE_NAME_HEADER } from '@contracts/attachments';
import { AppError } from '@contracts/errors';

import type { SampleFile } from './sample-files';
import type { Backend } from '../test-user';

/** Uploads as the app does. A refusal rejects with an `AppError`. */
export async function uploadSample(
  { functionsBaseUrl }: Backend,
  { idToken }: { idToken: string },
  { name, bytes }: SampleFile,
): Promise<Attachment> {
  const response = await fetch(`${functionsBaseUrl}/uploadAttachment`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${idToken}`,
      'Content-Type': 'application/octet-stream',
      [FILE_NAME_HEADER]: encodeURIComponent(name),
    },
    body: new Uint8Array(bytes),
  });
  const result = await response.json();
  if (result.code) throw new AppError(result.code, result.message);
  return result;
}
