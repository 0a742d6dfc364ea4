import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { Auth, User } from 'firebase/auth';
import { type ReactNode, useState } from 'react';

import { type ApiClient, createApiClient } from '@/services/api/api-client';
import { MINUTE_MS } from '@contracts/durations';
import { getErrorCode } from '@contracts/errors';

import { Brand } from './Icon';
import { MessageState } from './StateViews';
import { Workspace } from './Workspace';
import { ApiContext } from '../hooks/use-submissions';

function createConsoleApi(auth: Auth, user: User): ApiClient {
  return createApiClient({
    // The page is <functions base URL>/serveWebPage/console.
    functionsBaseUrl: '..',
    fetch,
    auth: {
      getIdToken: (forceRefresh) => user.getIdToken(forceRefresh),
      signOut: () => auth.signOut(),
    },
  });
}

function createQueryClient(onForbidden: () => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (getErrorCode(error) === 'forbidden') onForbidden();
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchInterval: MINUTE_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Owns the cache of one signed-in user, and replaces the page once the server refuses them. */
export function ModeratorSession({ auth, user }: { auth: Auth; user: User }): ReactNode {
  const [isForbidden, setIsForbidden] = useState(false);
  const [api] = useState(() => createConsoleApi(auth, user));
  const [queryClient] = useState(() => createQueryClient(() => setIsForbidden(true)));
  const signOutButton = (
    <button className="button outlined" onClick={() => auth.signOut()}>
      Sign out
    </button>
  );

  if (isForbidden) {
    return (
      <main className="centered-page">
        <Brand />
        <div className="card dialog">
          <MessageState
            icon="lock"
            title="No moderator access"
            message={`${user.email} does not have the moderator role. Ask the operator to grant it, or use another account.`}
            action={signOutButton}
          />
        </div>
      </main>
    );
  }
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>
        <Workspace email={user.email} signOutButton={signOutButton} />
      </QueryClientProvider>
    </ApiContext>
  );
}
