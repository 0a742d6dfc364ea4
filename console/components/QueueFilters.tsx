import type { ReactNode } from 'react';

import { reports } from '@/i18n/locales/en.json';
import type { QueueFilter } from '@contracts/moderation';
import { REPORT_CATEGORIES, REVIEW_STATUSES } from '@contracts/submissions';

import { STATUS_LABELS } from '../labels';
import { FilterLink } from './FilterLink';

export function QueueFilters({ filter }: { filter: QueueFilter }): ReactNode {
  return (
    <div className="queue-filters">
      <nav className="segments" aria-label="Status">
        {REVIEW_STATUSES.map((status) => (
          <FilterLink
            key={status}
            filter={{ ...filter, status }}
            isCurrent={status === filter.status}
          >
            {STATUS_LABELS[status]}
          </FilterLink>
        ))}
      </nav>
      {filter.queue === 'reports' && (
        <nav className="chips" aria-label="Category">
          {[null, ...REPORT_CATEGORIES].map((category) => (
            <FilterLink
              key={category}
              filter={{ ...filter, category }}
              isCurrent={category === filter.category}
            >
              {category ? reports.categories[category] : 'All'}
            </FilterLink>
          ))}
        </nav>
      )}
    </div>
  );
}
