import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { formatError } from '../labels';
import { Icon, type IconName } from './Icon';

interface MessageStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ReactNode;
}

export function MessageState({ icon, title, message, action }: MessageStateProps): ReactNode {
  return (
    <div className="message-state">
      <span className="icon-tile">
        <Icon name={icon} />
      </span>
      <div>
        <h2>{title}</h2>
        <p className="secondary">{message}</p>
      </div>
      {action}
    </div>
  );
}

export function ErrorText({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <p className="error-text" role="alert">
      {message}
    </p>
  );
}

export function Banner({ message }: { message: string }): ReactNode {
  return (
    <p className="banner">
      <Icon name="info" />
      {message}
    </p>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a skeleton, an error with a retry, or the data of `query`. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.isSuccess) return children(query.data);
  if (query.isPending) {
    return (
      <div className="skeleton" role="progressbar" aria-label="Loading">
        <span />
        <span />
        <span />
      </div>
    );
  }
  return (
    <MessageState
      icon="alert"
      title="This could not be loaded"
      message={formatError(query.error)}
      action={
        <button
          className="button tonal"
          disabled={query.isFetching}
          onClick={() => query.refetch()}
        >
          Retry
        </button>
      }
    />
  );
}
