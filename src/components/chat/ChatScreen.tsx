import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/EmptyState';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { Skeleton } from '@/components/common/Skeleton';
import { ChatNotices } from '@/components/history/ChatNotices';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useAnswerAnnouncements } from '@/hooks/chat/use-answer-announcements';
import { useChatNavigation, useChatState } from '@/hooks/chat/use-chat';
import { useHistoryState } from '@/hooks/history/use-history';

import { ChatTopBar } from './ChatTopBar';
import { ChatTranscript } from './ChatTranscript';
import { ComposerArea } from './composer/ComposerArea';
import { StarterQuestions } from './StarterQuestions';

function ChatContent(): ReactNode {
  const { openConversation } = useChatNavigation();
  const conversationId = useChatState((state) => state.conversationId);
  const messages = useChatState((state) => state.messages);
  const focusedMessageId = useChatState((state) => state.focusedMessageId);
  const isLoading = useChatState((state) => state.isLoading);
  const loadError = useChatState((state) => state.loadError);
  // The history decides which chat a launch opens.
  const isHistoryLoaded = useHistoryState((state) => state.isLoaded);

  if (messages.length > 0) {
    return (
      <ChatTranscript
        key={`${conversationId}/${focusedMessageId}`}
        messages={messages}
        focusedMessageId={focusedMessageId}
      />
    );
  }
  if (loadError)
    return <ErrorState error={loadError} onRetry={() => openConversation(conversationId)} />;
  if (isLoading || !isHistoryLoaded) {
    return (
      <View style={styles.skeleton}>
        <Skeleton rowCount={2} rowHeight={120} />
      </View>
    );
  }
  return <StarterQuestions />;
}

export function ChatScreen(): ReactNode {
  const hasMessages = useChatState((state) => state.messages.length > 0);
  useAnswerAnnouncements();

  return (
    <ScreenFrame>
      <ChatTopBar />
      <ChatNotices />
      <View style={styles.content}>
        <ChatContent />
      </View>
      <ComposerArea hasMessages={hasMessages} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
  skeleton: { ...CONTENT_COLUMN, padding: SPACING.md },
});
