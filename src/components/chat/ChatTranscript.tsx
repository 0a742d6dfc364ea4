import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useAutoScroll } from '@/hooks/chat/use-auto-scroll';
import { useAppearance } from '@/hooks/use-appearance';
import type { Message } from '@contracts/messages';

import { AnswerRow } from './message/AnswerRow';
import { QuestionBubble } from './message/QuestionBubble';

export function ChatTranscript({ messages }: { messages: Message[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const listRef = useRef<FlashListRef<Message>>(null);
  const lastMessage = messages.at(-1);
  const { isFollowing, jumpToLatest, scrollProps } = useAutoScroll(listRef, lastMessage?.requestId);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="transcript"
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item.role === 'user' ? (
              <QuestionBubble question={item} />
            ) : (
              <AnswerRow message={item} isLast={item === lastMessage} />
            )}
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        {...scrollProps}
      />
      {!isFollowing && (
        <IconButton
          icon="arrow-down"
          label={t('chat.jumpToLatest')}
          background="surface"
          onPress={jumpToLatest}
          style={[
            styles.jumpButton,
            { borderColor: colors.outlineVariant, boxShadow: `0 2px 8px ${colors.shadow}` },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  jumpButton: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center', borderWidth: 1 },
});
