import { randomBytes, randomUUID } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Report } from '@contracts/moderation';
import { LIST_OWN_REPORTS, type ReportRequest, SUBMIT_REPORT } from '@contracts/submissions';
import { grantModeratorRole } from '@functions/moderation/moderator-role';
import { OPEN_REVIEW } from '@functions/moderation/store-submission';

import { createTestClient, type TestUser } from './test-user';
import { getLoopbackUrl, PORTS } from '../../dev/addresses';

export function createCredentials() {
  return { email: `staff-${randomUUID().slice(0, 8)}@example.test`, password: randomUUID() };
}

/** Grants the role to a new address and signs in to the Auth emulator with its password. */
export async function createModerator(backend: { auth: Auth; functionsBaseUrl: string }) {
  const credentials = createCredentials();
  await grantModeratorRole(backend.auth, credentials.email, credentials.password);
  const url = `${getLoopbackUrl(PORTS.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...credentials, returnSecureToken: true }),
  });
  const { idToken } = await response.json();
  return { ...credentials, ...createTestClient(backend, idToken) };
}

/** Returns a report on a temporary chat, which needs no stored answer. */
export function buildReportRequest(
  overrides: Partial<ReportRequest> = {},
  exchange: Partial<ReportRequest['temporaryExchange']> = {},
): ReportRequest {
  return {
    requestId: randomUUID(),
    messageId: randomUUID(),
    category: 'wrong',
    comment: '',
    sourceId: null,
    temporaryExchange: {
      question: 'What is sabr?',
      answer: 'Sabr is steadfastness.',
      language: 'en',
      sourceIds: [],
      ...exchange,
    },
    ...overrides,
  };
}

/** Returns the key under which the console finds the report. */
export async function submitReport(user: TestUser, request = buildReportRequest()) {
  await user.callEndpoint(SUBMIT_REPORT, request);
  const { items } = await user.callEndpoint(LIST_OWN_REPORTS, { cursor: null });
  return { queue: 'reports', id: items[0].id };
}

/** Writes one report per entry of `overrides`, without the rate limit. Returns their IDs. */
export async function seedReports(
  firestore: Firestore,
  overrides: Partial<Report & { uid: string }>[],
) {
  const batch = firestore.batch();
  const createdAt = new Date().toISOString();
  const ids = overrides.map((fields) => {
    const id = randomBytes(32).toString('hex');
    batch.set(firestore.collection('reports').doc(id), {
      ...OPEN_REVIEW,
      id,
      createdAt,
      category: 'wrong',
      comment: '',
      questionPreview: 'What is sabr?',
      ...fields,
    });
    return id;
  });
  await batch.commit();
  return ids;
}
