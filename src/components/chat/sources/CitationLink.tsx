import type { ReactNode } from 'react';

import { TextSpan } from '@/components/common/AppText';
import { openSourceSheet } from '@/hooks/sources/use-source-sheet';
import { formatSourceReference, isolateDirection } from '@/i18n/source-labels';
import type { Source } from '@contracts/sources';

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
      {`(${isolateDirection(reference)})`}
    </TextSpan>
  );
}
