import type { ReactNode } from 'react';

import { QUEUES } from '@contracts/moderation';

import { FilterLink } from './FilterLink';
import { Brand, Icon } from './Icon';
import { QueueFilters } from './QueueFilters';
import { MessageState } from './StateViews';
import { SubmissionDetail } from './SubmissionDetail';
import { SubmissionList } from './SubmissionList';
import { useNoteDrafts } from '../hooks/use-note-drafts';
import { formatRouteUrl, useRoute } from '../hooks/use-route';
import { QUEUE_LABELS } from '../labels';

interface WorkspaceProps {
  email: string | null;
  signOutButton: ReactNode;
}

export function Workspace({ email, signOutButton }: WorkspaceProps): ReactNode {
  const { filter, selectedId } = useRoute();
  const getNoteDraft = useNoteDrafts();
  return (
    <div className="workspace">
      <header className="top-bar">
        <Brand />
        <nav className="tabs" aria-label="Queues">
          {QUEUES.map((queue) => (
            <FilterLink
              key={queue}
              filter={{ queue, status: 'open', category: null }}
              isCurrent={queue === filter.queue}
            >
              <Icon name={queue} />
              {QUEUE_LABELS[queue]}
            </FilterLink>
          ))}
        </nav>
        <span className="account secondary">{email}</span>
        {signOutButton}
      </header>
      <main className="panes" data-has-selection={selectedId !== null}>
        <section className="queue-pane" aria-label={QUEUE_LABELS[filter.queue]}>
          <QueueFilters filter={filter} />
          <SubmissionList key={formatRouteUrl(filter)} filter={filter} selectedId={selectedId} />
        </section>
        <section key={selectedId} className="detail-pane" aria-label="Details">
          {selectedId ? (
            <SubmissionDetail
              filter={filter}
              id={selectedId}
              noteDraft={getNoteDraft(selectedId)}
            />
          ) : (
            <MessageState
              icon={filter.queue}
              title="Nothing selected"
              message="Choose an entry to read and resolve it. Its author stays anonymous."
            />
          )}
        </section>
      </main>
    </div>
  );
}
