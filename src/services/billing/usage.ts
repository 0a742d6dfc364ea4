import dayjs from 'dayjs';

import { type DayUsage, GET_USAGE, MAX_USAGE_DAY_COUNT, type TimeRange } from '@contracts/billing';
import { MIN_CREDIT_BALANCE, SHORT_QUESTION_CREDITS } from '@contracts/credits';
import type { Entitlement } from '@contracts/entitlement';

import type { ApiClient } from '../api/api-client';

/** With fewer questions than this, their average cost says little about the next ones. */
const MIN_SAMPLE_QUESTION_COUNT = 5;

type Period = Pick<Entitlement, 'periodStart' | 'periodEnd'>;
export type UsageDay = TimeRange & DayUsage;

/** Splits the period into days of the device's time zone. The first begins at `periodStart`. */
export function splitPeriodIntoDays({ periodStart, periodEnd }: Period): TimeRange[] {
  const days: TimeRange[] = [];
  let start = dayjs(periodStart);
  while (start.isBefore(periodEnd)) {
    const end = start.add(1, 'day').startOf('day');
    days.push({ start: start.toISOString(), end: end.toISOString() });
    start = end;
  }
  return days.slice(-MAX_USAGE_DAY_COUNT);
}

export async function fetchUsageDays(api: ApiClient, period: Period): Promise<UsageDay[]> {
  const days = splitPeriodIntoDays(period);
  const startedDays = days.filter(({ start }) => !dayjs(start).isAfter(dayjs(), 'day'));
  const usage = await api.callEndpoint(GET_USAGE, { days: startedDays });
  return days.map((day, index) => ({ ...day, credits: 0, questionCount: 0, ...usage.days[index] }));
}

export function sumUsage(days: DayUsage[]): DayUsage {
  return {
    credits: days.reduce((sum, day) => sum + day.credits, 0),
    questionCount: days.reduce((sum, day) => sum + day.questionCount, 0),
  };
}

export function estimateQuestionCount(creditBalance: number, usage: DayUsage): number {
  if (creditBalance < MIN_CREDIT_BALANCE) return 0;
  const creditsPerQuestion =
    usage.questionCount >= MIN_SAMPLE_QUESTION_COUNT
      ? usage.credits / usage.questionCount
      : SHORT_QUESTION_CREDITS;
  return Math.max(1, Math.floor(creditBalance / creditsPerQuestion));
}
