import type { ReactNode } from 'react';

import { AppText } from './AppText';

export interface RowLabelsProps {
  title: string;
  description?: string;
  isDestructive?: boolean;
  /** The title is content, not a UI string. */
  isContent?: boolean;
  /** The title's language, where known. It implies `isContent`. */
  language?: string;
}

export function RowLabels({
  title,
  description,
  isDestructive,
  isContent,
  language,
}: RowLabelsProps): ReactNode {
  return (
    <>
      <AppText
        weight="medium"
        color={isDestructive ? 'error' : 'onSurface'}
        isContent={isContent}
        language={language}
        isAlignedWithUi
      >
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="secondary" color="onSurfaceVariant" isAlignedWithUi>
          {description}
        </AppText>
      )}
    </>
  );
}
