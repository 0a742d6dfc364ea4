import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import type { DiscardConfirmation } from '@/hooks/moderation/use-leave-confirmation';

export function DiscardDialog({ isOpen, onKeep, onDiscard }: DiscardConfirmation): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={isOpen}
      onClose={onKeep}
      icon="text-box-remove-outline"
      isDestructive
      title={t('submissions.discardTitle')}
      message={t('submissions.discardMessage')}
      actions={[
        { label: t('submissions.keepEditing'), variant: 'outlined', onPress: onKeep },
        { label: t('submissions.discard'), variant: 'danger', onPress: onDiscard },
      ]}
    />
  );
}
