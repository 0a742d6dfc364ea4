import type { ReactNode } from 'react';

import type { QueueFilter } from '@contracts/moderation';

import { formatRouteUrl } from '../hooks/use-route';
import { useSubmissionCount } from '../hooks/use-submissions';

interface FilterLinkProps {
  filter: QueueFilter;
  isCurrent: boolean;
  children: ReactNode;
}

/** A link to the submissions that match `filter`, with their number. */
export function FilterLink({ filter, isCurrent, children }: FilterLinkProps): ReactNode {
  const count = useSubmissionCount(filter);
  return (
    <a className="filter" href={formatRouteUrl(filter)} aria-current={isCurrent}>
      {children} <span className="count">{count?.toLocaleString('en') ?? '–'}</span>
    </a>
  );
}
