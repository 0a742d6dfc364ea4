import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import type { AttachFlow } from '@/hooks/attachments/use-attach-flow';

export function AttachSheet({ flow }: { flow: AttachFlow }): ReactNode {
  const { t } = useTranslation();
  const documentRow: ListRowProps = {
    icon: 'file-document-outline',
    title: t('attachments.document'),
    description: t(flow.canAttachMedia ? 'attachments.allFileTypes' : 'attachments.documentTypes'),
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
    description: t('attachments.mediaTypes'),
    onPress: flow.openPlans,
  };
  const rows = flow.canAttachMedia ? [documentRow, ...mediaRows] : [documentRow, upgradeRow];

  return (
    <Sheet
      isOpen={flow.openOverlay === 'sheet'}
      onClose={flow.closeOverlay}
      title={t('attachments.attach')}
    >
      {rows.map((row) => (
        <Card key={row.title}>
          <ListRow {...row} />
        </Card>
      ))}
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('attachments.limits')}
      </AppText>
    </Sheet>
  );
}
