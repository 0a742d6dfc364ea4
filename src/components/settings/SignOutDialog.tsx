import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useSignOut } from '@/hooks/account/use-sign-out';

interface SignOutDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutDialog({ isOpen, onClose }: SignOutDialogProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      icon="logout"
      title={t('settings.signOutTitle')}
      message={t('settings.signOutText')}
      confirmAction={{
        label: t('settings.signOut'),
        isLoading: signOut.isPending,
        onPress: () => signOut.mutate(undefined, { onSettled: onClose }),
      }}
    />
  );
}
