import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useRuntime } from '@/hooks/use-runtime';

import { CreditPill } from './CreditPill';

// SEAM: menu button, the conversation's title and the temporary toggle.
export function ChatTopBar(): ReactNode {
  const { t } = useTranslation();
  const { chat } = useRuntime();
  return (
    <View style={styles.bar}>
      <AppText
        role="heading"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {t('common.appName')}
      </AppText>
      <CreditPill />
      <IconButton
        icon="square-edit-outline"
        label={t('chat.newChat')}
        onPress={chat.startNewChat}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
