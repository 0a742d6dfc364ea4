import type { ReactNode } from 'react';

// SEAM: mounted once by RootNavigator
export function ReportSheet(): ReactNode {
  return null;
}
