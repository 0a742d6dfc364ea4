import type { ReactNode } from 'react';

import { getTextDirection } from '@contracts/text-direction';

interface ContentTextProps {
  text: string;
  language?: string;
  className?: string;
  /** Rendered instead of `text`, which still sets the direction. */
  children?: ReactNode;
}

/** A paragraph of a user, the model or the corpus, in the direction of most of its words. */
export function ContentText({ text, language, className, children }: ContentTextProps): ReactNode {
  if (text === '') return null;
  return (
    <p dir={getTextDirection(text)} lang={language} className={className}>
      {children ?? text}
    </p>
  );
}
