import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';

// SEAM
export function LegalScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
