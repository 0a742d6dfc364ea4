import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { usePlan } from '@/hooks/use-plan';
import type { PurchaseOutcome } from '@/services/billing/purchase-service';

interface PurchaseSuccessDialogProps {
  outcome: PurchaseOutcome | undefined;
  outlook: string;
  onClose: () => void;
}

export function PurchaseSuccessDialog({
  outcome,
  outlook,
  onClose,
}: PurchaseSuccessDialogProps): ReactNode {
  const { t } = useTranslation();
  const { plan } = usePlan();
  if (outcome !== 'subscribed' && outcome !== 'scheduled' && outcome !== 'restored') return null;
  return (
    <Dialog
      isOpen
      onClose={onClose}
      icon={outcome === 'scheduled' ? 'calendar-check-outline' : 'check-decagram-outline'}
      title={t(`subscription.outcomes.${outcome}`, { plan: t(`plans.${plan}`) })}
      message={outlook}
      actions={[{ label: t('common.done'), onPress: onClose }]}
    />
  );
}
