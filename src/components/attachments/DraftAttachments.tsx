import type { ReactNode } from 'react';

// SEAM: chips at the top of the composer
export function DraftAttachments(): ReactNode {
  return null;
}
