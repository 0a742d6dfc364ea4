import { randomUUID } from 'node:crypto';

import { GET_EXPORT, GET_EXPORT_PART, REQUEST_EXPORT } from '@contracts/privacy';
import { CREATE_PROJECT } from '@contracts/projects';
import { SUBMIT_FEEDBACK } from '@contracts/submissions';
import { buildExport } from '@functions/privacy/build-export';

import { createSubscriber } from './store-customer';
import { buildTextFile } from '../../support/attachments/sample-files';
import { uploadSample } from '../../support/attachments/upload-sample';
import type { InProcessBackend } from '../../support/in-process-backend';
import { submitReport } from '../../support/moderation';
import type { TestUser } from '../../support/test-user';

/** Creates a subscriber who has used every feature that stores data. */
export async function createActiveUser(server: InProcessBackend) {
  const { user } = await createSubscriber(server, { tier: 'tier3' });
  const project = await user.callEndpoint(CREATE_PROJECT, { name: 'Ramadan' });
  const attachment = await uploadSample(server, user, buildTextFile('Notes on fasting'));
  await user.askQuestion({ projectId: project.id, attachmentIds: [attachment.id] });
  await submitReport(user);
  await user.callEndpoint(SUBMIT_FEEDBACK, { requestId: randomUUID(), text: 'Thank you' });
  return user;
}

/** Requests an export and runs its trigger. Returns the finished job. */
export async function runExport(server: InProcessBackend, user: TestUser) {
  const { id } = await user.callEndpoint(REQUEST_EXPORT);
  await buildExport(server.dependencies, user.uid, id);
  return user.callEndpoint(GET_EXPORT);
}

export async function exportAccount(server: InProcessBackend, user: TestUser) {
  const { id: exportId, partCount } = await runExport(server, user);
  const parts = await Promise.all(
    Array.from({ length: partCount }, (_, partIndex) =>
      user.callEndpoint(GET_EXPORT_PART, { exportId, partIndex }),
    ),
  );
  return JSON.parse(parts.map(({ text }) => text).join(''));
}
