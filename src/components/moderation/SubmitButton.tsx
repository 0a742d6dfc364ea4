import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { useIsOffline } from '@/hooks/use-is-offline';
import { getErrorCode } from '@contracts/errors';

interface SubmitButtonProps {
  label: string;
  isSending: boolean;
  error: Error | null;
  onPress: () => void;
}

/** A form's send button, below the reason why sending failed or is unavailable. */
export function SubmitButton({ label, isSending, error, onPress }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      <OfflineNotice />
      {!isOffline && error && <ErrorText message={t(`errors.${getErrorCode(error)}`)} />}
      <Button label={label} isLoading={isSending} isDisabled={isOffline} onPress={onPress} />
    </>
  );
}
