import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AiConsentDialog } from './AiConsentDialog';
import { NoticeCard } from './NoticeCard';

/** Replaces the composer while AI consent is withdrawn. */
export function AiConsentCard(): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <ScrollView bounces={false}>
      <NoticeCard
        icon="shield-off-outline"
        title={t('consent.askingPaused')}
        description={t('consent.askingPausedText')}
        actions={[
          { label: t('consent.grant'), onPress: () => setIsDialogOpen(true) },
          { label: t('help.title'), variant: 'outlined', onPress: () => router.navigate('/help') },
        ]}
      />
      <AiConsentDialog isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </ScrollView>
  );
}
