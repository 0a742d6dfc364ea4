import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useSortedConversations } from '@/hooks/history/use-history';
import { useSyncStatus } from '@/hooks/history/use-sync-status';

import { CacheNotices } from './CacheNotices';
import { GroupedConversationList } from './ConversationList';
import { HistoryLinks } from './HistoryLinks';
import { SyncPlaceholder } from './SyncPlaceholder';

interface RecentConversationsProps {
  onOpened: () => void;
  onStartChat: () => void;
  onOpenScreen: (path: string) => void;
}

export function RecentConversations({
  onOpened,
  onStartChat,
  onOpenScreen,
}: RecentConversationsProps): ReactNode {
  const { t } = useTranslation();
  const conversations = useSortedConversations();
  const { synchronize } = useSyncStatus('conversations');

  useEffect(() => {
    synchronize();
  }, [synchronize]);

  return (
    <GroupedConversationList
      conversations={conversations}
      background="surface"
      onOpened={onOpened}
      header={
        <>
          <HistoryLinks onOpen={onOpenScreen} />
          <CacheNotices />
        </>
      }
      emptyState={
        <SyncPlaceholder collectionName="conversations">
          <EmptyState
            icon="forum-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{ label: t('history.askQuestion'), onPress: onStartChat }}
          />
        </SyncPlaceholder>
      }
    />
  );
}
