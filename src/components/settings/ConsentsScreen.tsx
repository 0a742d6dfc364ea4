import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { Screen } from '@/components/common/Screen';
import { AiConsentDialog } from '@/components/onboarding/AiConsentDialog';
import { CONSENT_TYPES, type ConsentType } from '@contracts/consents';

import { ConsentCard } from './ConsentCard';

export function ConsentsScreen(): ReactNode {
  const { t } = useTranslation();
  const [isAiDialogOpen, setIsAiDialogOpen] = useState(false);

  function requestConsent(type: ConsentType): void {
    if (type === 'ai_processing') setIsAiDialogOpen(true);
    else router.navigate('/consent');
  }

  return (
    <Screen title={t('consents.title')}>
      <OfflineNotice />
      <AppText color="onSurfaceVariant">{t('consents.intro')}</AppText>
      {CONSENT_TYPES.map((type) => (
        <ConsentCard key={type} type={type} onGrant={() => requestConsent(type)} />
      ))}
      <AiConsentDialog isOpen={isAiDialogOpen} onClose={() => setIsAiDialogOpen(false)} />
    </Screen>
  );
}
