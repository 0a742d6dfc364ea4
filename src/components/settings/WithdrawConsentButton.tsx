import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useWithdrawConsent } from '@/hooks/account/use-consents';
import type { ConsentType } from '@contracts/consents';

export function WithdrawConsentButton({ type }: { type: ConsentType }): ReactNode {
  const { t } = useTranslation();
  const withdrawal = useWithdrawConsent();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function confirmWithdrawal(): void {
    closeDialog();
    withdrawal.mutate(type);
  }

  return (
    <>
      <Button
        label={t('consents.withdraw')}
        variant="outlined"
        isCompact
        isLoading={withdrawal.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        onClose={closeDialog}
        icon="shield-off-outline"
        isDestructive
        title={t('consents.withdrawTitle')}
        message={t(`consents.effects.${type}`)}
        confirmAction={{ label: t('consents.withdraw'), onPress: confirmWithdrawal }}
      />
    </>
  );
}
