import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import type { AttachFlow } from '@/hooks/attachments/use-attach-flow';

export function AttachSheet({ flow }: { flow: AttachFlow }): ReactNode {
  const { t } = useTranslation();
  const documentRow: ListRowProps = {
    icon: 'file-document-outline',
    title: t('attachments.document'),
    description: t(
      flow.canAttachMedia ? 'attachments.allFileTypes' : 'subscription.features.documents',
    ),
    onPress: flow.pickDocuments,
  };
  const mediaRows: ListRowProps[] = [
    {
      icon: 'image-multiple-outline',
      title: t('attachments.library'),
      description: t('attachments.libraryDescription'),
      onPress: flow.pickMedia,
    },
    {
      icon: 'camera-outline',
      title: t('attachments.camera'),
      description: t('attachments.cameraDescription'),
      onPress: flow.takePhoto,
    },
  ];
  const upgradeRow: ListRowProps = {
    icon: 'lock-outline',
    title: t('attachments.moreWithPlan', { plan: t('plans.tier3') }),
    description: t('subscription.features.media'),
    onPress: flow.openPlans,
  };
  const rows = flow.canAttachMedia ? [documentRow, ...mediaRows] : [documentRow, upgradeRow];

  return (
    <Sheet
      isOpen={flow.openOverlay === 'sheet'}
      onClose={flow.closeOverlay}
      title={t('attachments.attach')}
    >
      <Section>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </Section>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('attachments.limits')}
      </AppText>
    </Sheet>
  );
}
