import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashState } from './CrashBoundary';
import { ScreenFrame } from './ScreenFrame';

/** The router's error fallback. Chats and drafts live outside React, so a retry keeps them. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScreenFrame>
      <CrashState error={error} onRetry={retry} />
    </ScreenFrame>
  );
}
