import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { SPACING } from '@/constants/layout';
import { useSyncStatus } from '@/hooks/history/use-sync-status';
import type { CollectionName } from '@/services/history/remote-history';

interface SyncPlaceholderProps {
  collectionName: CollectionName;
  /** The empty state. */
  children: ReactNode;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton rowCount={rowCount} rowHeight={52} />
    </View>
  );
}

/** Until the device has read a collection once, an empty list is loading or has failed to load. */
export function SyncPlaceholder({ collectionName, children }: SyncPlaceholderProps): ReactNode {
  const { hasSynchronized, error, synchronize } = useSyncStatus(collectionName);
  if (hasSynchronized) return children;
  return error ? <ErrorState error={error} onRetry={synchronize} /> : <ListSkeleton />;
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.lg },
});
