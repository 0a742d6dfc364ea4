import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { CONTENT_COLUMN, RADII, SPACING } from '@/constants/layout';
import { useAutoScroll } from '@/hooks/chat/use-auto-scroll';
import { useChatNavigation } from '@/hooks/chat/use-chat';
import { useAppearance } from '@/hooks/use-appearance';
import type { Message } from '@contracts/messages';

import { AnswerRow } from './message/AnswerRow';
import { QuestionBubble } from './message/QuestionBubble';

interface ChatTranscriptProps {
  messages: Message[];
  /** The message to open at; null opens at the end. */
  focusedMessageId: string | null;
}

export function ChatTranscript({ messages, focusedMessageId }: ChatTranscriptProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { loadEarlierMessages } = useChatNavigation();
  const listRef = useRef<FlashListRef<Message>>(null);
  const lastMessage = messages.at(-1);
  const focusedIndex = messages.findIndex(({ id }) => id === focusedMessageId);
  const { isFollowing, jumpToLatest, scrollProps } = useAutoScroll(
    listRef,
    lastMessage?.requestId,
    focusedIndex,
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="transcript"
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        renderItem={({ item }) => (
          // The key keeps a recycled row from inheriting an open sheet or an expanded source.
          <View key={item.id} style={styles.row}>
            {item.id === focusedMessageId && (
              <View style={[styles.focusMark, { backgroundColor: colors.primary }]} />
            )}
            {item.role === 'user' ? (
              <QuestionBubble question={item} />
            ) : (
              <AnswerRow message={item} isLast={item === lastMessage} />
            )}
          </View>
        )}
        onStartReached={isFollowing ? undefined : loadEarlierMessages}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'interactive'}
        {...scrollProps}
      />
      {!isFollowing && (
        <IconButton
          icon="arrow-down"
          label={t('chat.jumpToLatest')}
          color="onPrimaryContainer"
          background="primaryContainer"
          onPress={jumpToLatest}
          style={[styles.jumpButton, { boxShadow: `0 2px 8px ${colors.shadow}` }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  focusMark: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: SPACING.xl,
    start: SPACING.xs,
    width: 3,
    borderRadius: RADII.pill,
  },
  jumpButton: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
});
