import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useGrantConsents } from '@/hooks/account/use-consents';
import { useLegalDetails } from '@/hooks/account/use-legal-details';

import { LegalDetailsLoader } from './LegalDetailsLoader';

interface AiConsentDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Asks again for a withdrawn AI consent, with its full statement. */
export function AiConsentDialog({ isOpen, onClose }: AiConsentDialogProps): ReactNode {
  const { t } = useTranslation();
  const isStatementShown = useLegalDetails().data !== undefined;
  const grant = useGrantConsents();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      icon="earth"
      title={t('consents.aiProcessing')}
      cancelLabel={t('common.notNow')}
      confirmAction={{
        label: t('consent.agree'),
        isDisabled: !isStatementShown,
        isLoading: grant.isPending,
        onPress: () => grant.mutate(['ai_processing'], { onSettled: onClose }),
      }}
    >
      <LegalDetailsLoader skeletonRowCount={1}>
        {(details) => (
          <AppText color="onSurfaceVariant" isCentered>
            {t('consent.statements.ai_processing', details)}
          </AppText>
        )}
      </LegalDetailsLoader>
    </ConfirmDialog>
  );
}
