import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';

const LINKS = [
  { path: '/projects', icon: 'folder-outline', labelKey: 'projects.title' },
  { path: '/saved-answers', icon: 'bookmark-outline', labelKey: 'savedAnswers.title' },
  { path: '/check-quote', icon: 'text-search', labelKey: 'library.checkQuoteTitle' },
  { path: '/car-mode', icon: 'car-outline', labelKey: 'voice.carModeTitle' },
] as const;

export function HistoryLinks({ onOpen }: { onOpen: (path: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {LINKS.map(({ path, icon, labelKey }) => (
        <Touchable
          key={path}
          aria-label={t(labelKey)}
          onPress={() => onOpen(path)}
          style={styles.link}
        >
          <AppIcon name={icon} color="primary" />
          <AppText weight="medium" style={styles.label}>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.block,
  },
  label: { flex: 1 },
});
