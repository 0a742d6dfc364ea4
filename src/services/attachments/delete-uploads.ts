import { type Attachment, DELETE_ATTACHMENT } from '@contracts/attachments';

import type { CoreRuntime } from '../core-runtime';
import { reportUnexpectedError } from '../crash-reports/crash-reporter';

/** Never rejects: an upload that cannot be deleted now expires on the server within an hour. */
export async function deleteUploads(
  { api, services, session }: CoreRuntime,
  attachments: Attachment[],
): Promise<void> {
  if (!session.getSession()) return;
  await Promise.all(
    attachments.map(({ id }) => api.callEndpoint(DELETE_ATTACHMENT, { attachmentId: id })),
  ).catch((error: unknown) => reportUnexpectedError(services.crashReporter, error));
}
