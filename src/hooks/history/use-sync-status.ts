import type { CollectionName } from '@/services/history/remote-history';
import { AppError } from '@contracts/errors';

import { useIsOffline } from '../use-is-offline';
import { useRuntime } from '../use-runtime';
import { useHistoryState } from './use-history';

const OFFLINE_ERROR = new AppError('network_unavailable');

interface SyncStatus {
  /** The device has read the collection at least once, so an empty list is really empty. */
  hasSynchronized: boolean;
  /** What prevents a sync now, or null. */
  error: unknown;
  synchronize: () => void;
}

export function useSyncStatus(collectionName: CollectionName): SyncStatus {
  const { synchronize } = useRuntime().history;
  const isLoaded = useHistoryState((state) => state.isLoaded);
  const hasSynchronized = useHistoryState(({ checkpoints }) => collectionName in checkpoints);
  const syncError = useHistoryState((state) => state.syncError);
  const isOffline = useIsOffline();
  return { hasSynchronized, error: isOffline && isLoaded ? OFFLINE_ERROR : syncError, synchronize };
}
