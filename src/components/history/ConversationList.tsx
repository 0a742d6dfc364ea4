import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';
import { useDateGroups } from '@/hooks/history/use-history';
import { useAppearance } from '@/hooks/use-appearance';
import { formatDate } from '@/i18n/format';
import type { SearchResult } from '@/services/history/search-index';
import type { CachedConversation } from '@/storage/history/history-records';

import { ConversationRow, type SharedRowProps } from './ConversationRow';

/** A string is the heading of a date group. */
type ListItem = string | SearchResult;

interface ListProps extends SharedRowProps {
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

export function ConversationList({
  items,
  header,
  footer,
  emptyState,
  ...rowProps
}: ListProps & { items: ListItem[] }): ReactNode {
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const searchedText = rowProps.terms?.join(' ');

  useEffect(() => {
    if (searchedText) listRef.current?.scrollToTop({ animated: false });
  }, [searchedText]);

  function changeSwipedId(conversationId: string, isSwiped: boolean): void {
    if (isSwiped) setSwipedId(conversationId);
    else setSwipedId((currentId) => (currentId === conversationId ? null : currentId));
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.conversation.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <AppText
            role="heading"
            variant="caption"
            weight="semibold"
            color="onSurfaceVariant"
            style={styles.heading}
          >
            {item}
          </AppText>
        ) : (
          <ConversationRow
            {...item}
            {...rowProps}
            isSwiped={item.conversation.id === swipedId}
            onChangeSwiped={(isSwiped) => changeSwipedId(item.conversation.id, isSwiped)}
          />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      // A conversation that moves to the top must not take the scroll position with it.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => setSwipedId(null)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

export function GroupedConversationList({
  conversations,
  ...listProps
}: ListProps & { conversations: CachedConversation[] }): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useAppearance();
  const items = useDateGroups(conversations).flatMap((group): ListItem[] => [
    group.name === 'month'
      ? formatDate(group.start, uiLanguage, 'MMMM YYYY')
      : t(`history.groups.${group.name}`),
    ...group.conversations.map((conversation) => ({ conversation, match: null })),
  ]);
  return <ConversationList items={items} {...listProps} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  heading: { paddingHorizontal: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
