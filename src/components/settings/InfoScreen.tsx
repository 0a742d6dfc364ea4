import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/common/AppIcon';
import { ListRow } from '@/components/common/ListRow';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { UsageNotices } from '@/components/onboarding/UsageNotices';
import { useAccessLevel, useAccount } from '@/hooks/use-session';
import { showToast } from '@/hooks/use-toast';

import { AppVersion } from './AppVersion';
import { ScreenIntro } from './ScreenIntro';

export function InfoScreen(): ReactNode {
  const { t } = useTranslation();
  const accountId = useAccount()?.user.id ?? '';
  const mayOpenLibrary = useAccessLevel() === 'full';

  async function copyAccountId(): Promise<void> {
    await setStringAsync(accountId);
    showToast(t('common.copied'));
  }

  return (
    <Screen title={t('info.title')}>
      <ScreenIntro title={t('common.appName')} text={t('info.about')}>
        <Logo size={60} />
      </ScreenIntro>
      <UsageNotices>
        <ListRow
          icon="school-outline"
          title={t('info.limits.title')}
          description={t('info.limits.text')}
        />
      </UsageNotices>
      <Section>
        <ListRow
          icon="bookshelf"
          title={t('library.sourcesTitle')}
          description={t('info.libraryText')}
          onPress={mayOpenLibrary ? () => router.navigate('/settings/sources') : undefined}
        />
        <ListRow
          icon="file-document-outline"
          title={t('legal.terms.title')}
          onPress={() => router.navigate('/legal/terms')}
        />
        <ListRow
          icon="lock-outline"
          title={t('legal.privacy.title')}
          onPress={() => router.navigate('/legal/privacy')}
        />
        <ListRow
          icon="card-account-details-outline"
          title={t('info.accountId')}
          description={accountId}
          trailing={<AppIcon name="content-copy" size={20} />}
          onPress={copyAccountId}
        />
      </Section>
      <AppVersion />
    </Screen>
  );
}
