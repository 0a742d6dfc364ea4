import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/common/ScreenFrame';
import { useAnswerAnnouncements } from '@/hooks/chat/use-answer-announcements';
import { useChatState } from '@/hooks/chat/use-chat';

import { ChatTopBar } from './ChatTopBar';
import { ChatTranscript } from './ChatTranscript';
import { ComposerArea } from './composer/ComposerArea';
import { StarterQuestions } from './StarterQuestions';

export function ChatScreen(): ReactNode {
  const conversationId = useChatState((state) => state.conversationId);
  const messages = useChatState((state) => state.messages);
  const hasMessages = messages.length > 0;
  useAnswerAnnouncements();

  return (
    <ScreenFrame>
      <ChatTopBar />
      <View style={styles.content}>
        {hasMessages ? (
          <ChatTranscript key={conversationId} messages={messages} />
        ) : (
          <StarterQuestions />
        )}
      </View>
      <ComposerArea hasMessages={hasMessages} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
