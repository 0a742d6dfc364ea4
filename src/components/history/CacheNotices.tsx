import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SPACING } from '@/constants/layout';
import { useHistoryState } from '@/hooks/history/use-history';
import { useSyncStatus } from '@/hooks/history/use-sync-status';
import { useIsOffline } from '@/hooks/use-is-offline';

/** Says when the conversations below it may be out of date or are not being stored. */
export function CacheNotices(): ReactNode {
  const { t } = useTranslation();
  const { hasSynchronized, error, synchronize } = useSyncStatus('conversations');
  const isStorageFull = useHistoryState((state) => state.isStorageFull);
  const isOffline = useIsOffline();
  const hasSyncFailed = hasSynchronized && error !== null && !isOffline;
  if (!hasSyncFailed && !isStorageFull) return null;
  return (
    <View style={styles.notices}>
      {isStorageFull && (
        <Banner icon="harddisk-remove" tone="error" message={t('history.storageFull')} />
      )}
      {hasSyncFailed && (
        <>
          <Banner icon="sync-alert" message={t('history.syncFailed')} />
          <Button
            variant="text"
            isCompact
            icon="refresh"
            label={t('common.retry')}
            onPress={synchronize}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.xs, paddingTop: SPACING.sm } });
