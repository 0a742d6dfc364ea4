import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { type FeedbackForm, feedbackFormSchema, SUBMIT_FEEDBACK } from '@contracts/submissions';

import { useRuntime } from '../use-runtime';

interface FeedbackFormState {
  control: Control<FeedbackForm>;
  hasUnsentText: boolean;
  isSending: boolean;
  isSent: boolean;
  error: Error | null;
  submitFeedback: () => void;
}

export function useFeedbackForm(): FeedbackFormState {
  const { api } = useRuntime();
  const [requestId] = useState(randomUUID);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { text: '' },
  });
  const hasText = useWatch({ control, compute: ({ text }) => text.trim() !== '' });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (form: FeedbackForm) => api.callEndpoint(SUBMIT_FEEDBACK, { ...form, requestId }),
  });
  return {
    control,
    hasUnsentText: hasText && !isSuccess,
    isSending: isPending,
    isSent: isSuccess,
    error,
    submitFeedback: handleSubmit((form) => mutate(form)),
  };
}
