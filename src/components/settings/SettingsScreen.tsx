import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { NoticeCard } from '@/components/onboarding/NoticeCard';
import { ROUTE_ACCESS } from '@/components/providers/route-access';
import {
  type SettingsOverlay,
  type SettingsRow,
  useSettingsGroups,
} from '@/hooks/settings/use-settings-groups';
import { useAccessLevel } from '@/hooks/use-session';

import { AppearanceSection } from './AppearanceSection';
import { AppVersion } from './AppVersion';
import { LanguageSheet } from './LanguageSheet';
import { SignOutDialog } from './SignOutDialog';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const accessLevel = useAccessLevel();
  const groups = useSettingsGroups();
  const [overlay, setOverlay] = useState<SettingsOverlay | null>(null);
  const isLimited = accessLevel === 'limited';

  function isRowAvailable({ target }: SettingsRow): boolean {
    return 'overlay' in target || (ROUTE_ACCESS[target.route] ?? []).includes(accessLevel);
  }

  function openTarget(target: SettingsRow['target']): void {
    if ('overlay' in target) setOverlay(target.overlay);
    else router.navigate(`/${target.route}`);
  }

  return (
    <Screen title={t('settings.title')} navigation={isLimited ? 'none' : 'back'}>
      {isLimited ? (
        <NoticeCard
          icon="shield-off-outline"
          title={t('settings.limitedTitle')}
          description={t('settings.limitedText')}
          actions={[{ label: t('consent.grant'), onPress: () => router.navigate('/consent') }]}
        />
      ) : (
        <AppearanceSection />
      )}
      {groups.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.filter(isRowAvailable).map(({ target, ...rowProps }) => (
            <ListRow key={rowProps.icon} {...rowProps} onPress={() => openTarget(target)} />
          ))}
        </Section>
      ))}
      <AppVersion />
      <LanguageSheet isOpen={overlay === 'language'} onClose={() => setOverlay(null)} />
      <SignOutDialog isOpen={overlay === 'signOut'} onClose={() => setOverlay(null)} />
    </Screen>
  );
}
