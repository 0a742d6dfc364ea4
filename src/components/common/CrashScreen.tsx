import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useRuntime } from '@/hooks/use-runtime';

import { ErrorState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

/** The error boundary's fallback. Chats and drafts live outside React, so a retry keeps them. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useRuntime().services;
  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);
  return (
    <ScreenFrame>
      <ErrorState error={error} onRetry={retry} />
    </ScreenFrame>
  );
}
