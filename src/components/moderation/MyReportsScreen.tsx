import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState, ErrorState } from '@/components/common/EmptyState';
import { ErrorText } from '@/components/common/ErrorText';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SPACING } from '@/constants/layout';
import { useOwnReports } from '@/hooks/moderation/use-own-reports';
import { getErrorCode } from '@contracts/errors';

import { ReportCard } from './ReportCard';

function ReportList(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnReports();
  if (query.isPending) return <Skeleton rowHeight={112} />;
  if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="flag-outline"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }

  const errorMessage = t(`errors.${getErrorCode(query.error)}`);
  return (
    <View style={styles.list}>
      {query.isRefetchError && <Banner icon="cloud-off-outline" message={errorMessage} />}
      {query.data.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
      {query.isFetchNextPageError && <ErrorText message={errorMessage} />}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('reports.showOlder')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

export function MyReportsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('reports.listTitle')}>
      <ReportList />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
