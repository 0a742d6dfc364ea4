import dayjs from 'dayjs';

import type { Conversation } from '@contracts/conversations';

/** Each group starts at local midnight, `dayCount` days ago. */
const RECENT_GROUPS = [
  { name: 'today', dayCount: 0 },
  { name: 'yesterday', dayCount: 1 },
  { name: 'previousWeek', dayCount: 7 },
  { name: 'previousMonth', dayCount: 30 },
] as const;

export interface DateGroup<Item> {
  /** `month` is the calendar month that begins at `start`. */
  name: (typeof RECENT_GROUPS)[number]['name'] | 'month';
  start: string;
  conversations: Item[];
}

/** Groups `conversations`, which are ordered newest first, by calendar date in the device's time zone. */
export function groupByDate<Item extends Conversation>(
  conversations: Item[],
  now: Date,
): DateGroup<Item>[] {
  const recentGroups = RECENT_GROUPS.map(({ name, dayCount }) => ({
    name,
    start: dayjs(now).subtract(dayCount, 'day').startOf('day').toISOString(),
  }));
  const groups: DateGroup<Item>[] = [];
  for (const conversation of conversations) {
    const { lastMessageAt } = conversation;
    const currentGroup = groups.at(-1);
    if (currentGroup && lastMessageAt >= currentGroup.start) {
      currentGroup.conversations.push(conversation);
      continue;
    }
    const monthGroup = {
      name: 'month',
      start: dayjs(lastMessageAt).startOf('month').toISOString(),
    } as const;
    const group = recentGroups.find(({ start }) => lastMessageAt >= start) ?? monthGroup;
    groups.push({ ...group, conversations: [conversation] });
  }
  return groups;
}
