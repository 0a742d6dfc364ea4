import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';

export function AppVersion(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="onSurfaceVariant" isCentered>
      {t('info.version', { version: Constants.expoConfig?.version })}
    </AppText>
  );
}
