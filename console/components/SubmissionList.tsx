import { type ReactNode, useState } from 'react';

import { reports } from '@/i18n/locales/en.json';
import { PAGE_SIZE, type SubmissionSummary } from '@contracts/moderation';
import type { PageCursor, ReviewStatus } from '@contracts/submissions';

import { ContentText } from './ContentText';
import { Icon } from './Icon';
import { MessageState, QueryState } from './StateViews';
import { formatRouteUrl, type Route } from '../hooks/use-route';
import { useSubmissionCount, useSubmissionPage } from '../hooks/use-submissions';
import { formatLanguage, formatTime } from '../labels';

const EMPTY_STATES: Record<ReviewStatus, { title: string; message: string }> = {
  open: { title: 'All caught up', message: 'Nothing here is waiting for review.' },
  resolved: { title: 'Nothing resolved', message: 'Entries appear here once they are resolved.' },
};

function SubmissionRow({
  item,
  filter,
  selectedId,
}: Route & { item: SubmissionSummary }): ReactNode {
  const isReport = 'category' in item;
  return (
    <a className="row" href={formatRouteUrl(filter, item.id)} aria-current={item.id === selectedId}>
      <div className="spread">
        {isReport ? (
          <span className={`badge ${item.category}`}>{reports.categories[item.category]}</span>
        ) : (
          <span className="badge">{formatLanguage(item.uiLanguage)}</span>
        )}
        <span className="caption">{formatTime(item.createdAt)}</span>
      </div>
      {isReport && <ContentText className="row-title" text={item.questionPreview} />}
      <ContentText className="row-text" text={isReport ? item.comment : item.text} />
    </a>
  );
}

export function SubmissionList({ filter, selectedId }: Route): ReactNode {
  // One cursor for each page up to the current one.
  const [cursors, setCursors] = useState<PageCursor[]>([null]);
  const query = useSubmissionPage(filter, cursors.at(-1) ?? null);
  const submissionCount = useSubmissionCount(filter) ?? 0;
  const nextCursor = query.data?.nextCursor ?? null;
  const pageNumber = cursors.length;
  const pageCount = Math.max(pageNumber, Math.ceil(submissionCount / PAGE_SIZE));

  return (
    <>
      <div key={pageNumber} className="rows">
        <QueryState query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <MessageState icon="check" {...EMPTY_STATES[filter.status]} />
            ) : (
              <ul>
                {items.map((item) => (
                  <li key={item.id}>
                    <SubmissionRow item={item} filter={filter} selectedId={selectedId} />
                  </li>
                ))}
              </ul>
            )
          }
        </QueryState>
      </div>
      <nav className="pager spread" aria-label="Pages">
        <button
          className="button text"
          disabled={pageNumber === 1}
          onClick={() => setCursors(cursors.slice(0, -1))}
        >
          <Icon name="chevronLeft" /> Newer
        </button>
        <span className="caption" role="status">
          Page {pageNumber} of {pageCount}
        </span>
        <button
          className="button text"
          disabled={!nextCursor}
          onClick={() => setCursors([...cursors, nextCursor])}
        >
          Older <Icon name="chevronRight" />
        </button>
      </nav>
    </>
  );
}
