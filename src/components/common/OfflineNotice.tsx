import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/use-is-offline';

import { Banner } from './Banner';

/** Says, while the device is offline, that the screen's action needs a connection. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return <Banner isAnnounced icon="cloud-off-outline" message={t('errors.network_unavailable')} />;
}
