import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AiConsentDialog } from './AiConsentDialog';
import { NoticeCard } from './NoticeCard';

/** Shown in the chat while AI consent is withdrawn. It scrolls when the keyboard leaves too little room. */
export function AiConsentCard(): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
      <NoticeCard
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
