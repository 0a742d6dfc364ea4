import type { ReactNode } from 'react';

// SEAM: outside the app's sheet provider, so use Dialog or a provider of your own.
export function DevelopmentSignIn(): ReactNode {
  return null;
}
