import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import { useDeletionForm } from '@/hooks/account/use-deletion-form';

/** Mount it only while it is open, so that the word is typed anew each time. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useDeletionForm();
  const inputRef = useRef<TextInput>(null);
  return (
    <Dialog
      isOpen
      onShow={() => inputRef.current?.focus()}
      onClose={onClose}
      title={t('deletion.title')}
      actions={[
        {
          label: t('common.cancel'),
          variant: 'outlined',
          isDisabled: form.isSubmitting,
          onPress: onClose,
        },
        {
          label: t('common.delete'),
          variant: 'danger',
          isLoading: form.isSubmitting,
          onPress: form.submitDeletion,
        },
      ]}
    >
      <TextField
        ref={inputRef}
        label={t('deletion.confirmationLabel', { word: form.expectedWord })}
        value={form.typedWord}
        errorMessage={form.errorMessage}
        onChangeText={form.setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
