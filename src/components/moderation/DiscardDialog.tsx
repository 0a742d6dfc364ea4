import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { DiscardConfirmation } from '@/hooks/moderation/use-leave-confirmation';

export function DiscardDialog({ isOpen, onKeep, onDiscard }: DiscardConfirmation): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onKeep}
      icon="text-box-remove-outline"
      isDestructive
      title={t('submissions.discardTitle')}
      message={t('submissions.discardMessage')}
      cancelLabel={t('submissions.keepEditing')}
      confirmAction={{ label: t('submissions.discard'), onPress: onDiscard }}
    />
  );
}
