import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  /** The label of the button that calls `onClose`. Defaults to "Cancel". */
  cancelLabel?: string;
  confirmAction: Omit<ButtonProps, 'variant'>;
}

export function ConfirmDialog({
  cancelLabel,
  confirmAction,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isDestructive, onClose } = dialogProps;
  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: cancelLabel ?? t('common.cancel'), variant: 'outlined', onPress: onClose },
        { ...confirmAction, variant: isDestructive ? 'danger' : 'primary' },
      ]}
    />
  );
}
