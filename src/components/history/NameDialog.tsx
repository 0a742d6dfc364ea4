import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TextField } from '@/components/common/TextField';
import { MAX_TITLE_LENGTH, titleSchema } from '@contracts/conversations';
import { getErrorCode } from '@contracts/errors';

const formSchema = z.object({ name: titleSchema });

interface NameDialogProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** If it rejects, the dialog stays open and shows the error. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a conversation's title or a project's name. It is open while it is mounted. */
export function NameDialog({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
}: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const { mutate, isPending, error } = useMutation({ mutationFn: onSubmit, onSuccess: onClose });
  const submitForm = handleSubmit(({ name }) => {
    if (!isPending) mutate(name);
  });
  const requestErrorMessage = error ? t(`errors.${getErrorCode(error)}`) : undefined;

  return (
    <ConfirmDialog
      isOpen
      title={title}
      onShow={() => setFocus('name')}
      onClose={onClose}
      confirmAction={{ label: submitLabel, isLoading: isPending, onPress: submitForm }}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            selectTextOnFocus
            returnKeyType="done"
            label={t('history.nameLabel')}
            value={field.value}
            characterLimit={MAX_TITLE_LENGTH}
            errorMessage={
              fieldState.invalid
                ? t('history.nameInvalid', { limit: MAX_TITLE_LENGTH })
                : requestErrorMessage
            }
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
          />
        )}
      />
    </ConfirmDialog>
  );
}
