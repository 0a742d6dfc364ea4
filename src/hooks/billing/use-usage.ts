import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  estimateQuestionCount,
  fetchUsageDays,
  sumUsage,
  type UsageDay,
} from '@/services/billing/usage';
import type { DayUsage } from '@contracts/billing';
import type { Entitlement } from '@contracts/entitlement';

import { usePlan } from '../use-plan';
import { useRuntime } from '../use-runtime';

interface Usage {
  /** Undefined until loaded. */
  days: UsageDay[] | undefined;
  total: DayUsage;
  remainingQuestionCount: number;
  error: Error | null;
  reloadUsage: () => void;
}

export function useUsage({ periodStart, periodEnd, creditsUsed }: Entitlement): Usage {
  const { api } = useRuntime();
  const { creditBalance } = usePlan();
  const { data, error, refetch } = useQuery({
    queryKey: ['usage', periodStart, periodEnd, creditsUsed],
    queryFn: () => fetchUsageDays(api, { periodStart, periodEnd }),
    placeholderData: keepPreviousData,
  });
  const total = sumUsage(data ?? []);
  return {
    days: data,
    total,
    remainingQuestionCount: estimateQuestionCount(creditBalance, total),
    error,
    reloadUsage: () => void refetch(),
  };
}
