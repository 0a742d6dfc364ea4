import { expect, it, vi } from 'vitest';

import { processDueDocuments } from '@functions/firestore/process-due-documents';

import { startTestServer } from './support/test-server';

const { firestore } = await startTestServer();

it('attempts each due document once, across pages that keep failing', async () => {
  const query = firestore.collection('jobs');
  const dueTimes = { a: 0, b: 0, c: 0, d: 1, later: 2 };
  for (const [id, timeMs] of Object.entries(dueTimes)) {
    await query.doc(id).set({ dueAt: new Date(timeMs).toISOString() });
  }
  const processDocument = vi.fn().mockRejectedValue(new Error('Unavailable'));

  const job = { name: 'Job', query, timeField: 'dueAt', pageSize: 2 };
  await processDueDocuments(job, new Date(1), processDocument);

  expect(processDocument.mock.calls.map(([{ id }]) => id)).toEqual(['a', 'b', 'c', 'd']);
});
