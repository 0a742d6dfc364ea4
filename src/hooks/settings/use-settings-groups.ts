import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import { PROVIDER_NAMES } from '@/constants/identity-providers';
import { LANGUAGE_NAMES } from '@/constants/language-names';

import { usePlanStatus } from '../billing/use-plan-status';
import { useAccount } from '../use-session';
import { useSettings, useUiLanguage } from '../use-settings';

export type SettingsOverlay = 'language' | 'signOut';

export interface SettingsRow {
  icon: IconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  /** `route` is a key of `ROUTE_ACCESS`, which decides whether the row is shown. */
  target: { route: string } | { overlay: SettingsOverlay };
}

export function useSettingsGroups(): { title: string; rows: SettingsRow[] }[] {
  const { t } = useTranslation();
  const provider = useAccount()?.user.provider;
  const planStatus = usePlanStatus();
  const uiLanguage = useUiLanguage();
  const voiceId = useSettings((settings) => settings.voiceId);
  const school = useSettings((settings) => settings.school);

  return [
    {
      title: t('settings.groups.answers'),
      rows: [
        {
          icon: 'translate',
          title: t('settings.language'),
          description: LANGUAGE_NAMES[uiLanguage],
          target: { overlay: 'language' },
        },
        {
          icon: 'account-voice',
          title: t('voice.settingsTitle'),
          description: t(voiceId ? 'settings.chosenVoice' : 'settings.automaticVoice'),
          target: { route: 'settings/voice' },
        },
        {
          icon: 'scale-balance',
          title: t('library.schoolTitle'),
          description: t(`schools.${school ?? 'mainViews'}`),
          target: { route: 'settings/school' },
        },
      ],
    },
    {
      title: t('settings.groups.privacy'),
      rows: [
        {
          icon: 'shield-check-outline',
          title: t('consents.title'),
          target: { route: 'settings/consents' },
        },
        { icon: 'tray-arrow-down', title: t('export.title'), target: { route: 'settings/export' } },
        {
          icon: 'account-remove-outline',
          title: t('deletion.title'),
          isDestructive: true,
          target: { route: 'settings/delete-account' },
        },
      ],
    },
    {
      title: t('settings.groups.support'),
      rows: [
        { icon: 'hand-heart-outline', title: t('help.title'), target: { route: 'help' } },
        {
          icon: 'message-text-outline',
          title: t('feedback.title'),
          target: { route: 'settings/feedback' },
        },
        {
          icon: 'flag-outline',
          title: t('reports.listTitle'),
          target: { route: 'settings/reports' },
        },
        { icon: 'information-outline', title: t('info.title'), target: { route: 'settings/info' } },
      ],
    },
    {
      title: t('settings.groups.account'),
      rows: [
        {
          icon: 'star-four-points-outline',
          title: t('settings.subscription'),
          description: planStatus.title,
          target: { route: 'subscription' },
        },
        {
          icon: 'logout',
          title: t('settings.signOut'),
          description:
            provider && t('settings.signedInWith', { provider: PROVIDER_NAMES[provider] }),
          target: { overlay: 'signOut' },
        },
      ],
    },
  ];
}
