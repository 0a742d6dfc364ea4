import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/common/EmptyState';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { useExportJob } from '@/hooks/account/use-export';

import { ExportContents } from './ExportContents';
import { ExportStatusCard } from './ExportStatusCard';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: job, error, refetch } = useExportJob();
  if (job === undefined) {
    return (
      <Screen title={t('export.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton rowCount={2} rowHeight={240} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t('export.title')}>
      <OfflineNotice />
      <ExportStatusCard job={job} />
      <ExportContents />
    </Screen>
  );
}
