import type { ReactNode } from 'react';

// SEAM: replaces the composer while AI consent is withdrawn
export function AiConsentCard(): ReactNode {
  return null;
}
