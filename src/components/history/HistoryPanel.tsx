import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Logo } from '@/components/common/Logo';
import { PlanSummary } from '@/components/subscription/PlanSummary';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useChatNavigation } from '@/hooks/chat/use-chat';
import { useAppearance } from '@/hooks/use-appearance';

import { RecentConversations } from './RecentConversations';
import { SearchField, type SearchFieldProps } from './SearchField';
import { SearchResults } from './SearchResults';

interface HistoryPanelProps extends SearchFieldProps {
  /** Called when the user opens a chat or a screen. */
  onNavigate?: () => void;
}

/** The content of the phone's drawer and of the tablet's first column. */
export function HistoryPanel({ onNavigate, ...searchProps }: HistoryPanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors, direction } = useAppearance();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { startNewChat } = useChatNavigation();
  const isSearching = searchProps.query.trim() !== '';
  const insets = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingStart: direction === 'rtl' ? right : left,
  };

  function leavePanel(): void {
    Keyboard.dismiss();
    onNavigate?.();
  }

  function startChat(): void {
    startNewChat();
    leavePanel();
  }

  function openScreen(path: string): void {
    leavePanel();
    router.navigate(path);
  }

  return (
    <View
      role="navigation"
      aria-label={t('history.title')}
      style={[styles.fill, insets, { backgroundColor: colors.surface }]}
    >
      <View style={styles.header}>
        <Logo size={30} />
        <AppText
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.fill}
        >
          {t('common.appName')}
        </AppText>
        <IconButton icon="square-edit-outline" label={t('chat.newChat')} onPress={startChat} />
      </View>
      <SearchField {...searchProps} />
      {isSearching ? (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SearchResults {...searchProps} onOpened={leavePanel} />
        </KeyboardAvoidingView>
      ) : (
        <>
          <RecentConversations
            onOpened={leavePanel}
            onStartChat={startChat}
            onOpenScreen={openScreen}
          />
          <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
            <PlanSummary />
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => openScreen('/settings')}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    paddingStart: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
});
