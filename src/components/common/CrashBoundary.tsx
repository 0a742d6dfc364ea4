import { Component, type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useRuntime } from '@/hooks/use-runtime';

import { ErrorState } from './EmptyState';

/** Reports a render error and offers a retry. */
export function CrashState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { crashReporter } = useRuntime().services;
  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);
  return <ErrorState error={error} onRetry={onRetry} />;
}

interface CrashBoundaryState {
  error: Error | null;
}

/** An error boundary for content that a portal renders outside the router's boundary. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  override state: CrashBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): CrashBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashState error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
