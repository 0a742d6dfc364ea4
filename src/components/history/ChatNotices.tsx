import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useChatState } from '@/hooks/chat/use-chat';
import { useConversation } from '@/hooks/history/use-history';
import { useIsOffline } from '@/hooks/use-is-offline';

/** The banners between the chat's header and its messages. */
export function ChatNotices(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isTemporary = useChatState((state) => state.isTemporary);
  const wasDeleted = useChatState(
    (state) => state.replacesDeletedChat && state.messages.length === 0,
  );
  const conversation = useConversation(useChatState((state) => state.conversationId));
  const notices = [
    { isShown: isOffline, icon: 'cloud-off-outline', message: t('history.offline') },
    {
      isShown: isOffline && conversation?.isIncomplete,
      icon: 'sync-alert',
      message: t('history.incomplete'),
    },
    { isShown: isTemporary, icon: 'incognito', message: t('temporaryChat.banner') },
    { isShown: wasDeleted, icon: 'trash-can-outline', message: t('history.deletedElsewhere') },
  ] as const;

  return notices
    .filter(({ isShown }) => isShown)
    .map(({ icon, message }) => (
      <View key={icon} style={styles.notice}>
        <Banner
          isAnnounced
          icon={icon}
          message={message}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      </View>
    ));
}

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
