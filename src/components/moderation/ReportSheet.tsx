import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Sheet } from '@/components/common/Sheet';
import { useReportTarget } from '@/hooks/moderation/use-report-action';
import { useReportForm } from '@/hooks/moderation/use-report-form';
import type { ReportTarget } from '@/services/moderation/report-target';

import { DiscardDialog } from './DiscardDialog';
import { CategoryField, CommentField, SourceField } from './ReportFields';
import { SubmitButton } from './SubmitButton';

function ReportForm({ target }: { target: ReportTarget }): ReactNode {
  const { t } = useTranslation();
  const { step, control, ...form } = useReportForm(target);
  return (
    <>
      <Sheet
        title={t('reports.sheetTitle')}
        isOpen={step === 'editing' || step === 'confirmingExchange'}
        onClose={form.requestClose}
      >
        <CategoryField control={control} />
        {target.sources.length > 0 && <SourceField control={control} sources={target.sources} />}
        <CommentField control={control} />
        <SubmitButton
          label={t('reports.send')}
          isSending={form.isSending}
          error={form.error}
          onPress={form.submitReport}
        />
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('reports.privacy')}
        </AppText>
      </Sheet>
      <ConfirmDialog
        isOpen={step === 'confirmingExchange'}
        onClose={form.resumeEditing}
        icon="incognito"
        title={t('reports.temporaryTitle')}
        message={t('reports.temporaryMessage')}
        confirmAction={{ label: t('reports.temporaryConfirm'), onPress: form.confirmExchange }}
      />
      <DiscardDialog
        isOpen={step === 'confirmingDiscard'}
        onKeep={form.resumeEditing}
        onDiscard={form.discardReport}
      />
    </>
  );
}

/** Mounted once. `useReportAction` opens it, each time with an empty form. */
export function ReportSheet(): ReactNode {
  const target = useReportTarget();
  return target && <ReportForm key={target.request.requestId} target={target} />;
}
