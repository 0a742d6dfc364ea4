import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useHistorySearch } from '@/hooks/history/use-history-search';

import { ConversationList } from './ConversationList';
import type { SearchFieldProps } from './SearchField';
import { ListSkeleton, SyncPlaceholder } from './SyncPlaceholder';

export function SearchResults({
  query,
  onChangeQuery,
  onOpened,
}: SearchFieldProps & { onOpened: () => void }): ReactNode {
  const { t } = useTranslation();
  const { terms, results, isComplete } = useHistorySearch(query);
  const noMatchState = (
    <SyncPlaceholder collectionName="messages">
      <EmptyState
        icon="magnify"
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
        action={{ label: t('history.showAll'), onPress: () => onChangeQuery('') }}
      />
    </SyncPlaceholder>
  );
  return (
    <ConversationList
      items={results}
      terms={terms}
      background="surface"
      emptyState={isComplete ? noMatchState : undefined}
      footer={isComplete ? undefined : <ListSkeleton rowCount={2} />}
      onOpened={onOpened}
    />
  );
}
