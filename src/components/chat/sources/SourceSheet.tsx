import type { ReactNode } from 'react';

// SEAM: mounted once by RootNavigator
export function SourceSheet(): ReactNode {
  return null;
}
