import { Query } from 'firebase-admin/firestore';
import { expect, it, vi } from 'vitest';

import { getTimestampAfter, MINUTE_MS } from '@contracts/durations';
import { COUNT_SUBMISSIONS, LIST_SUBMISSIONS, PAGE_SIZE } from '@contracts/moderation';

import { createModerator, seedReports } from '../support/moderation';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const moderator = await createModerator(server.dependencies);

const OPEN_REPORT_COUNT = 10_000;
const BATCH_SIZE = 500;

for (let index = 0; index < OPEN_REPORT_COUNT; index += BATCH_SIZE) {
  await seedReports(server.firestore, Array(BATCH_SIZE).fill({}));
}
const simultaneousIds = await seedReports(
  server.firestore,
  Array(2 * PAGE_SIZE).fill({ status: 'resolved', category: 'other' }),
);
const [newestId] = await seedReports(server.firestore, [
  { status: 'resolved', createdAt: getTimestampAfter(new Date(), MINUTE_MS) },
]);

function listReports(status, category = null, cursor = null) {
  return moderator.callEndpoint(LIST_SUBMISSIONS, {
    filter: { queue: 'reports', status, category },
    cursor,
  });
}

it('reads only the documents of the requested page of 10,000 reports', async () => {
  const { nextCursor } = await listReports('open');
  const runQuery = vi.spyOn(Query.prototype, 'get');

  await listReports('open', null, nextCursor);

  expect(runQuery.mock.settledResults.map(({ value }) => value.size)).toEqual([PAGE_SIZE]);
});

it('lists the newest report first', async () => {
  const { items } = await listReports('resolved');

  expect(items[0].id).toBe(newestId);
});

it('lists each report of a category once when their times are equal', async () => {
  const firstPage = await listReports('resolved', 'other');
  const secondPage = await listReports('resolved', 'other', firstPage.nextCursor);

  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds.toSorted()).toEqual(simultaneousIds.toSorted());
});

it('returns no cursor with a full last page', async () => {
  const { nextCursor } = await listReports('resolved', 'other');

  const lastPage = await listReports('resolved', 'other', nextCursor);

  expect(lastPage.nextCursor).toBeNull();
});

it('counts by status and category', async () => {
  const { counts } = await moderator.callEndpoint(COUNT_SUBMISSIONS);

  expect(counts.filter(({ count }) => count > 0)).toMatchObject([
    { filter: { status: 'open', category: 'wrong' }, count: OPEN_REPORT_COUNT },
    { filter: { status: 'resolved', category: 'wrong' }, count: 1 },
    { filter: { status: 'resolved', category: 'other' }, count: simultaneousIds.length },
  ]);
});
