import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useIsNarrowLayout } from '@/components/common/use-is-narrow-layout';
import { HistoryMenuButton } from '@/components/history/HistoryMenuButton';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useChatNavigation, useChatState } from '@/hooks/chat/use-chat';
import { useConversation } from '@/hooks/history/use-history';
import { useProject } from '@/hooks/projects/use-projects';

import { CreditPill } from './CreditPill';

function ChatTitle(): ReactNode {
  const { t } = useTranslation();
  const isTemporary = useChatState((state) => state.isTemporary);
  const conversation = useConversation(useChatState((state) => state.conversationId));
  const project = useProject(useChatState((state) => state.projectId));
  // The app's name is omitted where it would be truncated.
  const appName = useIsNarrowLayout() ? null : t('common.appName');
  const title = conversation?.title ?? (isTemporary ? t('temporaryChat.title') : appName);
  const lineProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: styles.text,
  };
  return (
    <View style={styles.titles}>
      {title !== null && (
        <View style={styles.line}>
          <AppText
            role="heading"
            weight="semibold"
            isContent={Boolean(conversation)}
            {...lineProps}
          >
            {title}
          </AppText>
        </View>
      )}
      {project && (
        <View style={styles.line}>
          <AppIcon name="folder-outline" size={14} color="primary" />
          <AppText variant="caption" weight="medium" color="primary" isContent {...lineProps}>
            {project.name}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function ChatTopBar(): ReactNode {
  const { t } = useTranslation();
  const { startNewChat, toggleTemporaryChat } = useChatNavigation();
  const isTemporary = useChatState((state) => state.isTemporary);
  return (
    <View style={styles.bar}>
      <HistoryMenuButton />
      <ChatTitle />
      <CreditPill />
      <IconButton
        role="switch"
        aria-checked={isTemporary}
        icon={isTemporary ? 'incognito-circle' : 'incognito'}
        size={isTemporary ? 32 : 24}
        color={isTemporary ? 'primary' : 'onSurface'}
        label={t('temporaryChat.title')}
        onPress={toggleTemporaryChat}
      />
      <IconButton icon="square-edit-outline" label={t('chat.newChat')} onPress={startNewChat} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  titles: { flex: 1, paddingStart: SPACING.xs, paddingEnd: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
