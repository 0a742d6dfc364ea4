import type { ReactNode } from 'react';

// SEAM: before Send in the composer toolbar
export function DictationButton(): ReactNode {
  return null;
}
