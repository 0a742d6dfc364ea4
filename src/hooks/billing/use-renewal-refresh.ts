import { useEffect } from 'react';

import { reportUnexpectedError } from '@/services/crash-reports/crash-reporter';
import { isRenewalDue } from '@contracts/entitlement';

import { useCurrentTime } from '../use-current-time';
import { useRuntime } from '../use-runtime';
import { useAccount } from '../use-session';

/** Fetches the account when a paid period ends while the app is open. */
export function useRenewalRefresh(): void {
  const { session, services } = useRuntime();
  const account = useAccount();
  const now = useCurrentTime();
  const isDue = account !== null && isRenewalDue(account.entitlement, now);

  useEffect(() => {
    if (!isDue) return;
    session
      .refreshAccount()
      .catch((error: unknown) => reportUnexpectedError(services.crashReporter, error));
  }, [isDue, session, services]);
}
