import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';

interface UpgradePromptProps {
  isOpen: boolean;
  onClose: () => void;
  onOpenPlans: () => void;
}

export function UpgradePrompt({ isOpen, onClose, onOpenPlans }: UpgradePromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      icon="paperclip"
      title={t('attachments.upgradeTitle')}
      message={t('attachments.upgradeMessage')}
      cancelLabel={t('common.notNow')}
      confirmAction={{ label: t('subscription.seePlans'), onPress: onOpenPlans }}
    >
      <Section>
        <ListRow
          icon="file-document-outline"
          title={t('plans.tier2')}
          description={t('subscription.features.documents')}
        />
        <ListRow
          icon="image-multiple-outline"
          title={t('plans.tier3')}
          description={t('subscription.features.media')}
        />
      </Section>
    </ConfirmDialog>
  );
}
