import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { reportUnexpectedError } from '@/services/crash-reports/crash-reporter';
import { isConfirmationWord } from '@/services/privacy/confirmation-word';
import { getErrorCode } from '@contracts/errors';

import { useRuntime } from '../use-runtime';
import { showToast } from '../use-toast';

interface DeletionForm {
  expectedWord: string;
  typedWord: string;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  setTypedWord: (text: string) => void;
  submitDeletion: () => void;
}

export function useDeletionForm(): DeletionForm {
  const { t } = useTranslation();
  const { services, session } = useRuntime();
  const expectedWord = t('deletion.confirmationWord');
  const schema = z.object({
    word: z
      .string()
      .refine((word) => isConfirmationWord(word, expectedWord), t('deletion.confirmationMismatch')),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { word: '' },
  });
  const { field, fieldState, formState } = useController({ control, name: 'word' });

  // A toast would lie beneath the dialog.
  function showError(error: unknown): void {
    reportUnexpectedError(services.crashReporter, error);
    setError('word', { message: t(`errors.${getErrorCode(error)}`) });
  }

  return {
    expectedWord,
    typedWord: field.value,
    errorMessage: fieldState.error?.message,
    isSubmitting: formState.isSubmitting,
    setTypedWord: field.onChange,
    submitDeletion: handleSubmit(() =>
      session.deleteAccount().then(() => showToast(t('deletion.done')), showError),
    ),
  };
}
