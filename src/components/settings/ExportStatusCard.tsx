import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useExportSharing, useRequestExport } from '@/hooks/account/use-export';
import { useUiLanguage } from '@/hooks/use-settings';
import { formatDate } from '@/i18n/format';
import type { ExportJob } from '@contracts/privacy';

const STATES = {
  none: { textKey: 'none', icon: 'tray-arrow-down' },
  queued: { textKey: 'running', icon: 'timer-sand' },
  running: { textKey: 'running', icon: 'timer-sand' },
  ready: { textKey: 'ready', icon: 'file-check-outline' },
  failed: { textKey: 'failed', icon: 'alert-circle-outline' },
} as const;

function ExportProgress({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('export.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <ProgressBar ratio={progress} />
      <AppText variant="secondary" color="onSurfaceVariant" isCentered>
        {t('settings.percent', { percent })}
      </AppText>
    </View>
  );
}

function RequestButton({
  label,
  isSecondary,
}: {
  label: string;
  isSecondary?: boolean;
}): ReactNode {
  const request = useRequestExport();
  return (
    <Button
      label={label}
      variant={isSecondary ? 'text' : 'primary'}
      isCompact={isSecondary}
      isLoading={request.isPending}
      onPress={request.mutate}
    />
  );
}

function ReadyActions({ job }: { job: ExportJob }): ReactNode {
  const { t } = useTranslation();
  const language = useUiLanguage();
  const { shareExport, downloadProgress } = useExportSharing();
  if (downloadProgress !== null) return <ExportProgress progress={downloadProgress} />;
  return (
    <>
      <Button
        label={t('export.share')}
        icon="share-variant-outline"
        onPress={() => shareExport(job)}
      />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('export.availability', {
          megabytes: Math.ceil(job.sizeBytes / 100_000) / 10,
          // The Bengali `LLL` pattern of dayjs has an untranslated "PM".
          date: formatDate(job.expiresAt, language, 'LL HH:mm'),
        })}
      </AppText>
      <RequestButton label={t('export.prepareAgain')} isSecondary />
    </>
  );
}

export function ExportStatusCard({ job }: { job: ExportJob | null }): ReactNode {
  const { t } = useTranslation();
  const { textKey, icon } = STATES[job?.status ?? 'none'];

  function renderActions(): ReactNode {
    if (!job) return <RequestButton label={t('export.prepare')} />;
    if (job.status === 'failed') return <RequestButton label={t('common.retry')} />;
    if (job.status === 'ready') return <ReadyActions job={job} />;
    return <ExportProgress progress={job.progress} />;
  }

  return (
    <Card>
      <View aria-live="polite">
        <EmptyState
          icon={icon}
          isError={job?.status === 'failed'}
          title={t(`export.${textKey}.title`)}
          message={t(`export.${textKey}.text`)}
        />
      </View>
      <View style={styles.actions}>{renderActions()}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 52, justifyContent: 'center', gap: SPACING.sm },
  actions: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
});
