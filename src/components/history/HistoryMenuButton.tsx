import { useNavigation } from 'expo-router';
import type { DrawerNavigationProp } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { toggleHistoryColumn, useHistoryLayout } from '@/hooks/history/use-history-layout';

export function HistoryMenuButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<DrawerNavigationProp<{ index: undefined }>>();
  const { isTablet, isColumnVisible } = useHistoryLayout();
  return (
    <IconButton
      icon="menu"
      label={t(isColumnVisible ? 'history.closeMenu' : 'history.openMenu')}
      onPress={isTablet ? toggleHistoryColumn : navigation.openDrawer}
    />
  );
}
