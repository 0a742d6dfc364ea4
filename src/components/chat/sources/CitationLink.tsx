import type { ReactNode } from 'react';

import type { Source } from '@contracts/sources';

// SEAM: a TextSpan inside a paragraph
export function CitationLink(_props: { source: Source; language: string }): ReactNode {
  return null;
}
