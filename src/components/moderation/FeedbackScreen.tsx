import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { useFeedbackForm } from '@/hooks/moderation/use-feedback-form';
import { useLeaveConfirmation } from '@/hooks/moderation/use-leave-confirmation';
import { useGoBack } from '@/hooks/use-go-back';
import { type FeedbackForm, MAX_FEEDBACK_LENGTH } from '@contracts/submissions';

import { DiscardDialog } from './DiscardDialog';
import { SubmitButton } from './SubmitButton';

function FeedbackField({ control }: { control: Control<FeedbackForm> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'text' });
  const errorMessage =
    fieldState.error?.type === 'too_big'
      ? t('submissions.tooLong', { limit: MAX_FEEDBACK_LENGTH })
      : t('feedback.required');
  return (
    <TextField
      multiline
      label={t('feedback.label')}
      value={field.value}
      onChangeText={field.onChange}
      characterLimit={MAX_FEEDBACK_LENGTH}
      errorMessage={fieldState.error && errorMessage}
    />
  );
}

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { control, hasUnsentText, isSending, isSent, error, submitFeedback } = useFeedbackForm();
  const leaveConfirmation = useLeaveConfirmation(hasUnsentText);

  if (isSent) {
    return (
      <Screen title={t('feedback.title')}>
        <EmptyState
          icon="check"
          title={t('feedback.sentTitle')}
          message={t('feedback.sentMessage')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('feedback.title')}
      footer={
        <SubmitButton
          label={t('feedback.send')}
          isSending={isSending}
          error={error}
          onPress={submitFeedback}
        />
      }
    >
      <AppText color="onSurfaceVariant">{t('feedback.intro')}</AppText>
      <FeedbackField control={control} />
      <Banner icon="shield-lock-outline" message={t('feedback.privacy')} />
      <DiscardDialog {...leaveConfirmation} />
    </Screen>
  );
}
