import type { ReactNode } from 'react';

import type { NoticeType } from '@contracts/answer-tags';

// SEAM: a block of an answer
export function VerificationNotice(_props: { notice: NoticeType; language: string }): ReactNode {
  return null;
}
