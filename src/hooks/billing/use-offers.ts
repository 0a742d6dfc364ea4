import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Offer } from '@/services/billing/billing-service';

import { useRuntime } from '../use-runtime';

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useRuntime().services;
  return useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
}
