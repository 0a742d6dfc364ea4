import type { ReactNode } from 'react';

import { sources as sourceLabels } from '@/i18n/locales/en.json';
import {
  type AnswerSegment,
  formatSourceTag,
  replaceTags,
  splitAtTags,
} from '@contracts/answer-tags';
import type { ReportedExchange } from '@contracts/moderation';
import { stripMarkdown } from '@contracts/strip-markdown';

import { ContentText } from './ContentText';
import { formatSourceTitle, SourceCard } from './SourceCard';
import { Banner } from './StateViews';

const CLIENT_SUPPLIED_NOTICE =
  'Temporary chat: the reporter’s device supplied this question and answer, so the server cannot confirm their wording. The source blocks come from the corpus. The model and corpus version are those at the time of the report.';

interface ExchangeViewProps {
  exchange: ReportedExchange;
  reportedSourceId: string | null;
}

function InlineSegment({ segment }: { segment: AnswerSegment }): ReactNode {
  if (segment.type === 'text') return segment.text;
  return (
    segment.type === 'source' && (
      <bdi className="citation">({formatSourceTitle(segment.source)})</bdi>
    )
  );
}

function AnswerBlock({
  block,
  exchange,
  reportedSourceId,
}: ExchangeViewProps & { block: string }): ReactNode {
  const segments = splitAtTags(block, exchange.sources);
  const onlySegment = segments.length === 1 ? segments[0] : undefined;
  if (onlySegment?.type === 'notice')
    return <Banner message={sourceLabels.notices[onlySegment.notice]} />;
  if (onlySegment?.type === 'source') {
    return <SourceCard source={onlySegment.source} reportedSourceId={reportedSourceId} />;
  }
  return (
    <ContentText text={replaceTags(block, () => ' ')} language={exchange.language}>
      {segments.map((segment, index) => (
        <InlineSegment key={index} segment={segment} />
      ))}
    </ContentText>
  );
}

export function ExchangeView({ exchange, reportedSourceId }: ExchangeViewProps): ReactNode {
  const { question, answer, language, sources, isClientSupplied } = exchange;
  const blocks = stripMarkdown(answer)
    .trim()
    .split(/\n\s*\n/)
    .map((block) => block.trim());
  const inlineSources = sources.filter(({ id }) => !blocks.includes(formatSourceTag(id)));
  return (
    <>
      <h3 className="section-title">Exchange</h3>
      {isClientSupplied && <Banner message={CLIENT_SUPPLIED_NOTICE} />}
      <ContentText className="question" text={question} language={language} />
      <div className="card stack">
        {answer === '' && (
          <p className="secondary">The server had stored no text for this answer.</p>
        )}
        {blocks.map((block, index) => (
          <AnswerBlock
            key={index}
            block={block}
            exchange={exchange}
            reportedSourceId={reportedSourceId}
          />
        ))}
      </div>
      {inlineSources.length > 0 && <h3 className="section-title">Cited within the text</h3>}
      {inlineSources.map((source) => (
        <SourceCard key={source.id} source={source} reportedSourceId={reportedSourceId} />
      ))}
    </>
  );
}
