import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReportTarget } from '@/services/moderation/report-target';
import { type ReportForm, reportFormSchema, SUBMIT_REPORT } from '@contracts/submissions';

import { useRuntime } from '../use-runtime';
import { showToast } from '../use-toast';

type ReportStep = 'editing' | 'confirmingExchange' | 'confirmingDiscard' | 'closed';

interface ReportFormState {
  step: ReportStep;
  control: Control<ReportForm>;
  isSending: boolean;
  error: Error | null;
  /** Validates the form and sends it; in a temporary chat it asks first. */
  submitReport: () => void;
  confirmExchange: () => void;
  /** Closes the sheet; with a typed comment it asks first. */
  requestClose: () => void;
  resumeEditing: () => void;
  discardReport: () => void;
}

export function useReportForm({ request }: ReportTarget): ReportFormState {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [step, setStep] = useState<ReportStep>('editing');
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { sourceId: null, comment: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (form: ReportForm) => api.callEndpoint(SUBMIT_REPORT, { ...request, ...form }),
    // The sheet shows the error, and may have been closed during the request.
    onError: () => setStep('editing'),
    onSuccess() {
      setStep('closed');
      showToast(t('reports.sent'), {
        label: t('reports.view'),
        onPress: () => router.navigate('/settings/reports'),
      });
    },
  });

  return {
    step,
    control,
    isSending: isPending,
    error,
    submitReport: handleSubmit((form) =>
      request.temporaryExchange ? setStep('confirmingExchange') : mutate(form),
    ),
    confirmExchange() {
      setStep('editing');
      mutate(getValues());
    },
    requestClose: () => setStep(getValues('comment').trim() ? 'confirmingDiscard' : 'closed'),
    resumeEditing: () => setStep('editing'),
    discardReport: () => setStep('closed'),
  };
}
