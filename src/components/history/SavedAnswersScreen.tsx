import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerCard } from '@/components/chat/message/AnswerCard';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SPACING } from '@/constants/layout';
import { useChatNavigation } from '@/hooks/chat/use-chat';
import { type SavedAnswer, useSavedAnswers } from '@/hooks/history/use-saved-answers';
import { useAppearance } from '@/hooks/use-appearance';
import { formatDate } from '@/i18n/format';
import { createTitle } from '@contracts/conversations';

import { returnToChat } from './return-to-chat';
import { ListSkeleton, SyncPlaceholder } from './SyncPlaceholder';

function SavedAnswerRow({ questionText, answer }: SavedAnswer): ReactNode {
  const { uiLanguage } = useAppearance();
  const { openConversation } = useChatNavigation();

  function openChat(): void {
    void openConversation(answer.conversationId, answer.id);
    returnToChat();
  }

  return (
    <View style={styles.row}>
      <ListRow
        isContent
        title={createTitle(questionText)}
        description={formatDate(answer.createdAt, uiLanguage)}
        onPress={openChat}
      />
      <AnswerCard key={answer.id} answer={answer} />
    </View>
  );
}

export function SavedAnswersScreen(): ReactNode {
  const { t } = useTranslation();
  const savedAnswers = useSavedAnswers();
  const hasAnswers = Boolean(savedAnswers?.length);
  return (
    <Screen title={t('savedAnswers.title')} isScrollable={!hasAnswers}>
      {!savedAnswers && <ListSkeleton />}
      {savedAnswers?.length === 0 && (
        <SyncPlaceholder collectionName="messages">
          <EmptyState
            icon="bookmark-outline"
            title={t('savedAnswers.emptyTitle')}
            message={t('savedAnswers.emptyMessage')}
            action={{ label: t('history.askQuestion'), onPress: returnToChat }}
          />
        </SyncPlaceholder>
      )}
      {hasAnswers && (
        <FlashList
          data={savedAnswers}
          keyExtractor={({ answer }) => answer.id}
          renderItem={({ item }) => <SavedAnswerRow {...item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
