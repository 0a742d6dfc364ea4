import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';

// SEAM
export function WelcomeScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
