import type { ReactNode } from 'react';

import type { Attachment } from '@contracts/attachments';

// SEAM: above a question bubble
export function SentAttachments(_props: { attachments: Attachment[] }): ReactNode {
  return null;
}
