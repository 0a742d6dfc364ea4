import type { ReactNode } from 'react';

import { ErrorState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { useLegalDetails } from '@/hooks/account/use-legal-details';
import type { LegalDetails } from '@contracts/legal';

interface LegalDetailsLoaderProps {
  skeletonRowCount: number;
  children: (details: LegalDetails) => ReactNode;
}

/** Renders a text that names the operator or the AI providers, once the server has supplied them. */
export function LegalDetailsLoader({
  skeletonRowCount,
  children,
}: LegalDetailsLoaderProps): ReactNode {
  const { data, error, refetch } = useLegalDetails();
  if (data) return children(data);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <Skeleton rowCount={skeletonRowCount} />;
}
