import type { ReactNode } from 'react';

// SEAM: above the composer; reads the draft and the last question
export function CrisisHelpCard(): ReactNode {
  return null;
}
