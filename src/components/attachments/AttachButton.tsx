import type { ReactNode } from 'react';

// SEAM: start of the composer toolbar
export function AttachButton(): ReactNode {
  return null;
}
