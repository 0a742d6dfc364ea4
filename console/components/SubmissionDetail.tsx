import type { ReactNode } from 'react';

import { reports } from '@/i18n/locales/en.json';
import type { QueueFilter, Report } from '@contracts/moderation';

import { ContentText } from './ContentText';
import { ExchangeView } from './ExchangeView';
import { Icon } from './Icon';
import { ReviewPanel } from './ReviewPanel';
import { QueryState } from './StateViews';
import type { NoteDraft } from '../hooks/use-note-drafts';
import { formatRouteUrl } from '../hooks/use-route';
import { useSubmission } from '../hooks/use-submissions';
import { formatLanguage, formatTime, STATUS_LABELS } from '../labels';

interface SummaryCardProps {
  userText: string;
  properties: Record<string, string | null>;
}

function SummaryCard({ userText, properties }: SummaryCardProps): ReactNode {
  return (
    <div className="card stack">
      {userText !== '' && (
        <div className="user-text">
          <p className="caption">The user wrote</p>
          <ContentText text={userText} />
        </div>
      )}
      <dl className="properties">
        {Object.entries(properties).map(([name, value]) => (
          <div key={name}>
            <dt className="caption">{name}</dt>
            <dd>{value ?? 'Not recorded'}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}

function ReportContent({ report }: { report: Report }): ReactNode {
  const { category, comment, createdAt, sourceId, exchange } = report;
  const properties = {
    Category: reports.categories[category],
    About: sourceId ?? reports.wholeAnswer,
    Received: formatTime(createdAt),
    Language: formatLanguage(exchange.language),
    Model: exchange.modelId,
    'Corpus version': exchange.corpusVersion,
  };
  return (
    <>
      <SummaryCard userText={comment} properties={properties} />
      <ExchangeView exchange={exchange} reportedSourceId={sourceId} />
    </>
  );
}

interface SubmissionDetailProps {
  filter: QueueFilter;
  id: string;
  noteDraft: NoteDraft;
}

export function SubmissionDetail({ filter, id, noteDraft }: SubmissionDetailProps): ReactNode {
  const query = useSubmission({ queue: filter.queue, id });
  return (
    <div className="detail stack">
      <a className="button text back" href={formatRouteUrl(filter)}>
        <Icon name="chevronLeft" /> Back to the list
      </a>
      <QueryState query={query}>
        {(submission) => (
          <>
            <div className="spread">
              <h2 className="title">{submission.queue === 'reports' ? 'Report' : 'Feedback'}</h2>
              <span className={`badge ${submission.status}`}>
                {STATUS_LABELS[submission.status]}
              </span>
            </div>
            {submission.queue === 'reports' ? (
              <ReportContent report={submission} />
            ) : (
              <SummaryCard
                userText={submission.text}
                properties={{
                  Received: formatTime(submission.createdAt),
                  'App language': formatLanguage(submission.uiLanguage),
                }}
              />
            )}
            <ReviewPanel submission={submission} noteDraft={noteDraft} />
          </>
        )}
      </QueryState>
    </div>
  );
}
