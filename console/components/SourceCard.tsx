import type { ReactNode } from 'react';

import { schools } from '@/i18n/locales/en.json';
import { getSourceName } from '@contracts/source-references';
import type { QuranSource, Source } from '@contracts/sources';

import { ContentText } from './ContentText';

export function formatSourceTitle(source: Source): string {
  if (source.kind !== 'file') return getSourceName(source);
  return source.pageNumber === null ? 'Attached file' : `Attached file, page ${source.pageNumber}`;
}

function joinVerses({ verses }: QuranSource): string {
  return verses
    .map(({ arabic, number }) => `${arabic}\u00A0\u06DD${number.toLocaleString('ar-EG')}`)
    .join(' ');
}

function SourceText({ source }: { source: Source }): ReactNode {
  switch (source.kind) {
    case 'quran':
      return <ContentText className="scripture" language="ar" text={joinVerses(source)} />;
    case 'hadith':
      return <ContentText language="ar" text={source.arabic} />;
    case 'dua':
      return (
        <>
          <ContentText className="scripture" language="ar" text={source.arabic} />
          <ContentText className="secondary" text={source.transliteration ?? ''} />
          <ContentText className="caption" text={source.reference} />
        </>
      );
    case 'fiqh':
      return source.positions.map((position) => (
        <div key={position.text}>
          <span className="badge accent">
            {position.schools.map((school) => schools[school]).join(' · ')}
          </span>
          <ContentText language={source.language} text={position.text} />
        </div>
      ));
    case 'term':
      return <ContentText language={source.language} text={source.definition} />;
    case 'file':
      return (
        <p className="secondary">A report includes neither the name nor the content of a file.</p>
      );
  }
}

interface SourceCardProps {
  source: Source;
  reportedSourceId: string | null;
}

export function SourceCard({ source, reportedSourceId }: SourceCardProps): ReactNode {
  const isReported = source.id === reportedSourceId;
  return (
    <figure className={`source ${source.kind}`} data-is-reported={isReported}>
      <figcaption>
        <bdi>{formatSourceTitle(source)}</bdi>
        {source.kind === 'hadith' && <bdi className="badge accent">{source.grade}</bdi>}
        {isReported && <span className="badge wrong">Reported</span>}
        <code className="caption">{source.id}</code>
      </figcaption>
      <SourceText source={source} />
      {'translation' in source && source.translation && (
        <ContentText className="translation" {...source.translation} />
      )}
      {'attribution' in source && <ContentText className="caption" text={source.attribution} />}
    </figure>
  );
}
