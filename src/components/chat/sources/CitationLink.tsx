import type { ReactNode } from 'react';

import { TextSpan } from '@/components/common/AppText';
import { openSourceSheet } from '@/hooks/sources/use-source-sheet';
import { formatSourceReference } from '@/i18n/source-labels';
import type { Source } from '@contracts/sources';

/** Bidirectional isolation keeps "2:1-5" in order in a paragraph of the other direction. */
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

interface CitationLinkProps {
  source: Source;
  language: string;
}

export function CitationLink({ source, language }: CitationLinkProps): ReactNode {
  // A number stays on the line of the name before it.
  const reference = formatSourceReference(source, language).replace(/ (?=\p{Nd})/gu, '\u00A0');
  return (
    <TextSpan
      role="link"
      weight="semibold"
      color="primary"
      onPress={() => openSourceSheet(source, language)}
    >
      {`${ISOLATE_START}(${reference})${ISOLATE_END}`}
    </TextSpan>
  );
}
