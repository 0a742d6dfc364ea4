import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { useSignOut } from '@/hooks/account/use-sign-out';

interface SignOutDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutDialog({ isOpen, onClose }: SignOutDialogProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      icon="logout"
      title={t('settings.signOutTitle')}
      message={t('settings.signOutText')}
      actions={[
        { label: t('common.cancel'), variant: 'outlined', onPress: onClose },
        {
          label: t('settings.signOut'),
          isLoading: signOut.isPending,
          onPress: () => signOut.mutate(undefined, { onSettled: onClose }),
        },
      ]}
    />
  );
}
