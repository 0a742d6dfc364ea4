import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useRuntime } from '@/hooks/use-runtime';
import { useShowError } from '@/hooks/use-show-error';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { ScreenIntro } from './ScreenIntro';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useRuntime().services;
  const showError = useShowError();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          label={t('deletion.confirm')}
          variant="danger"
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <OfflineNotice />
      <ScreenIntro title={t('deletion.warningTitle')} text={t('deletion.warningText')}>
        <IconTile icon="account-remove-outline" isLarge isDestructive />
      </ScreenIntro>
      <Banner icon="alert-outline" tone="error" message={t('deletion.storeHint')} />
      <Section title={t('consent.renewalTitle')}>
        <ListRow
          icon="storefront-outline"
          title={t('subscription.actions.manage')}
          onPress={() => billing.openSubscriptionManagement().catch(showError)}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('export.title')}
          onPress={() => router.navigate('/settings/export')}
        />
      </Section>
      {isDialogOpen && <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
