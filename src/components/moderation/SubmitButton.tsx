import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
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
      {isOffline && <Banner icon="cloud-off-outline" message={t('errors.network_unavailable')} />}
      {!isOffline && error && <ErrorText message={t(`errors.${getErrorCode(error)}`)} />}
      <Button label={label} isLoading={isSending} isDisabled={isOffline} onPress={onPress} />
    </>
  );
}
