import { groupByDate } from './date-groups';
import { buildConversation } from '../../../tests/support/builders';

/** A timestamp without an offset is in the local time zone. */
const NOW = new Date('2026-03-15T00:10');

function groupTimes(...localTimes: string[]) {
  const conversations = localTimes.map((time) =>
    buildConversation({ lastMessageAt: new Date(time).toISOString() }),
  );
  return groupByDate(conversations, NOW);
}

it.each([
  ['2026-03-15T09:00', 'today'],
  ['2026-03-15T00:00', 'today'],
  ['2026-03-14T23:59', 'yesterday'],
  ['2026-03-13T23:59', 'previousWeek'],
  ['2026-03-08T00:00', 'previousWeek'],
  ['2026-03-07T23:59', 'previousMonth'],
  ['2026-02-12T23:59', 'month'],
])('puts %s into the group %s shortly after midnight on 15 March', (localTime, name) => {
  expect(groupTimes(localTime)).toMatchObject([{ name }]);
});

it('groups older conversations by calendar month', () => {
  const groups = groupTimes('2026-01-31T23:59', '2026-01-01T00:00', '2025-01-20T12:00');

  expect(groups.map(({ conversations }) => conversations.length)).toEqual([2, 1]);
});
