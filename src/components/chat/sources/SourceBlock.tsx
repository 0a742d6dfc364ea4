import type { ReactNode } from 'react';

import type { Source } from '@contracts/sources';

// SEAM: language is the answer's
export function SourceBlock(_props: {
  source: Source;
  language: string;
  onLongPress?: () => void;
}): ReactNode {
  return null;
}
