import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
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
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      icon="paperclip"
      title={t('attachments.upgradeTitle')}
      message={t('attachments.upgradeMessage')}
      actions={[
        { label: t('common.notNow'), variant: 'text', onPress: onClose },
        { label: t('attachments.seePlans'), onPress: onOpenPlans },
      ]}
    >
      <Section>
        <ListRow
          icon="file-document-outline"
          title={t('plans.tier2')}
          description={t('attachments.documentTypes')}
        />
        <ListRow
          icon="image-multiple-outline"
          title={t('plans.tier3')}
          description={t('attachments.mediaTypes')}
        />
      </Section>
    </Dialog>
  );
}
