import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';

import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScreenFrame>
      <EmptyState
        icon="link-variant-off"
        title={t('common.pageNotFound')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </ScreenFrame>
  );
}
